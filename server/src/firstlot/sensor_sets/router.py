from fastapi import APIRouter

from firstlot.access import StaffAccess
from firstlot.kit.database import Database
from firstlot.kit.schemas import PathId
from firstlot.sensor_sets import schemas, service

router = APIRouter(prefix="/sensor-sets", tags=["sensor-sets"])


@router.get("")
def list_sensor_sets(db: Database, access: StaffAccess) -> list[schemas.SensorSet]:
    return service.list_sensor_sets(db, access)


@router.post("", status_code=201)
def create_sensor_set(
    db: Database, access: StaffAccess, body: schemas.SensorSetCreate
) -> schemas.SensorSet:
    return service.create_sensor_set(db, access, body)


@router.patch("/{id}")
def update_sensor_set(
    db: Database, access: StaffAccess, sensor_set_id: PathId, body: schemas.SensorSetUpdate
) -> schemas.SensorSet:
    return service.update_sensor_set(db, access, sensor_set_id, body)


@router.delete("/{id}", status_code=204)
def delete_sensor_set(db: Database, access: StaffAccess, sensor_set_id: PathId) -> None:
    service.delete_sensor_set(db, access, sensor_set_id)
