from sqlalchemy import Select
from sqlalchemy.orm import Session

from firstlot.access import Access
from firstlot.sensor_sets import schemas
from firstlot.sensor_sets.models import SensorSet
from firstlot.sensors.models import Sensor
from firstlot.sync.records import (
    apply_changes,
    delete_records,
    find_created_record,
    find_undeleted_record,
    get_record,
    save_record,
    select_staff_records,
    update_records,
)


def select_visible_sensor_sets(access: Access) -> Select[SensorSet]:
    return select_staff_records(access, SensorSet)


def list_sensor_sets(
    db: Session, access: Access, since_revision: int = 0
) -> list[schemas.SensorSet]:
    query = select_visible_sensor_sets(access).where(SensorSet.revision > since_revision)
    return [
        schemas.SensorSet.model_validate(sensor_set)
        for sensor_set in db.scalars(query.order_by(SensorSet.name))
    ]


def create_sensor_set(
    db: Session, access: Access, body: schemas.SensorSetCreate
) -> schemas.SensorSet:
    sensor_set = find_created_record(
        db, access, SensorSet, select_visible_sensor_sets(access), body.id
    )
    if sensor_set is None:
        sensor_set = SensorSet(**body.model_dump())
        save_record(db, access.stable, sensor_set)
    return schemas.SensorSet.model_validate(sensor_set)


def update_sensor_set(
    db: Session, access: Access, sensor_set_id: str, body: schemas.SensorSetUpdate
) -> schemas.SensorSet:
    sensor_set = get_record(
        db, access, SensorSet, select_visible_sensor_sets(access), sensor_set_id
    )
    apply_changes(sensor_set, body.get_changes())
    save_record(db, access.stable, sensor_set)
    return schemas.SensorSet.model_validate(sensor_set)


def delete_sensor_set(db: Session, access: Access, sensor_set_id: str) -> None:
    visible = select_visible_sensor_sets(access)
    if find_undeleted_record(db, access, SensorSet, visible, sensor_set_id) is None:
        return
    is_in_set = Sensor.sensor_set_id == sensor_set_id
    update_records(db, access.stable, Sensor, is_in_set, sensor_set_id=None)
    delete_records(db, access.stable, SensorSet, SensorSet.id == sensor_set_id)
