from fastapi import APIRouter

from firstlot.access import StaffAccess
from firstlot.hrv_readings import schemas, service
from firstlot.kit.database import Database
from firstlot.kit.schemas import PathId

router = APIRouter(prefix="/hrv-readings", tags=["hrv-readings"])


@router.post("", status_code=201)
def create_hrv_reading(
    db: Database, access: StaffAccess, body: schemas.HrvReadingCreate
) -> schemas.HrvReading:
    """Replace the horse's reading of that date. If that one is newer: `record_deleted`."""
    return service.create_hrv_reading(db, access, body)


@router.delete("/{id}", status_code=204)
def delete_hrv_reading(db: Database, access: StaffAccess, reading_id: PathId) -> None:
    service.delete_hrv_reading(db, access, reading_id)
