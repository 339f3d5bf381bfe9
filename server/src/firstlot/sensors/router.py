from fastapi import APIRouter

from firstlot.access import StaffAccess
from firstlot.kit.database import Database
from firstlot.kit.schemas import PathId
from firstlot.sensors import schemas, service

router = APIRouter(prefix="/sensors", tags=["sensors"])


@router.get("")
def list_sensors(db: Database, access: StaffAccess) -> list[schemas.Sensor]:
    return service.list_sensors(db, access)


@router.post("", status_code=201)
def create_sensor(db: Database, access: StaffAccess, body: schemas.SensorCreate) -> schemas.Sensor:
    """Pair a sensor. A known `serialNumber` updates that sensor, which keeps its own `id`."""
    return service.create_sensor(db, access, body)


@router.patch("/{id}")
def update_sensor(
    db: Database, access: StaffAccess, sensor_id: PathId, body: schemas.SensorUpdate
) -> schemas.Sensor:
    return service.update_sensor(db, access, sensor_id, body)


@router.delete("/{id}", status_code=204)
def delete_sensor(db: Database, access: StaffAccess, sensor_id: PathId) -> None:
    service.delete_sensor(db, access, sensor_id)
