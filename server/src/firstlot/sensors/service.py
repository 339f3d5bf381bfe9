from typing import Any

from sqlalchemy import Select
from sqlalchemy.orm import Session

from firstlot.access import Access
from firstlot.sensor_sets.models import SensorSet
from firstlot.sensors import schemas
from firstlot.sensors.models import Sensor
from firstlot.sync.models import Tombstone
from firstlot.sync.records import (
    apply_changes,
    delete_records,
    find_created_record,
    find_undeleted_record,
    get_record,
    resolve_reference,
    save_record,
    select_staff_records,
)


def select_visible_sensors(access: Access) -> Select[Sensor]:
    return select_staff_records(access, Sensor)


def list_sensors(db: Session, access: Access, since_revision: int = 0) -> list[schemas.Sensor]:
    query = select_visible_sensors(access).where(Sensor.revision > since_revision)
    return [
        schemas.Sensor.model_validate(sensor) for sensor in db.scalars(query.order_by(Sensor.name))
    ]


def _resolve_sensor_id(db: Session, access: Access, sensor_id: str) -> str:
    """Return the id of the sensor that `sensor_id` was merged into, or else `sensor_id`."""
    tombstone = db.get(Tombstone, (access.stable.id, Sensor.collection, sensor_id))
    return tombstone.replacement_id if tombstone and tombstone.replacement_id else sensor_id


def _save_sensor(db: Session, access: Access, sensor: Sensor, changes: dict[str, Any]) -> None:
    if set_id := changes.get("sensor_set_id"):
        changes = {**changes, "sensor_set_id": resolve_reference(db, access, SensorSet, set_id)}
    apply_changes(sensor, changes)
    save_record(db, access.stable, sensor)


def create_sensor(db: Session, access: Access, body: schemas.SensorCreate) -> schemas.Sensor:
    visible = select_visible_sensors(access)
    sensor = find_created_record(
        db, access, Sensor, visible, _resolve_sensor_id(db, access, body.id)
    )
    if sensor is not None:
        return schemas.Sensor.model_validate(sensor)

    # Two phones can pair the same sensor offline, each under an id of its own.
    same_serial = visible.where(Sensor.serial_number == body.serial_number)
    sensor = db.scalar(same_serial) or Sensor(id=body.id)
    _save_sensor(db, access, sensor, body.model_dump(exclude={"id"}, exclude_none=True))
    if sensor.id != body.id:
        db.add(
            Tombstone(
                stable_id=access.stable.id,
                collection=Sensor.collection,
                id=body.id,
                revision=sensor.revision,
                replacement_id=sensor.id,
            )
        )
    return schemas.Sensor.model_validate(sensor)


def update_sensor(
    db: Session, access: Access, sensor_id: str, body: schemas.SensorUpdate
) -> schemas.Sensor:
    sensor_id = _resolve_sensor_id(db, access, sensor_id)
    sensor = get_record(db, access, Sensor, select_visible_sensors(access), sensor_id)
    _save_sensor(db, access, sensor, body.get_changes())
    return schemas.Sensor.model_validate(sensor)


def delete_sensor(db: Session, access: Access, sensor_id: str) -> None:
    sensor_id = _resolve_sensor_id(db, access, sensor_id)
    if find_undeleted_record(db, access, Sensor, select_visible_sensors(access), sensor_id):
        delete_records(db, access.stable, Sensor, Sensor.id == sensor_id)
