from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from firstlot.access import Access
from firstlot.horses.service import get_referenced_horse
from firstlot.hrv_readings import schemas
from firstlot.hrv_readings.models import HrvReading
from firstlot.sync.records import (
    create_deleted_error,
    delete_records,
    find_created_record,
    find_undeleted_record,
    is_jockey_record,
    save_record,
    select_staff_records,
)


def select_visible_hrv_readings(access: Access) -> Select[HrvReading]:
    query = select_staff_records(access, HrvReading)
    return query.where(is_jockey_record(access, HrvReading)) if access.role == "jockey" else query


def _delete_older_reading(db: Session, access: Access, body: schemas.HrvReadingCreate) -> None:
    current = db.scalar(select(HrvReading).filter_by(horse_id=body.horse_id, date=body.date))
    if current is None:
        return
    if current.measured_at > body.measured_at:
        raise create_deleted_error(body.id)
    delete_records(db, access.stable, HrvReading, HrvReading.id == current.id)


def create_hrv_reading(
    db: Session, access: Access, body: schemas.HrvReadingCreate
) -> schemas.HrvReading:
    visible = select_visible_hrv_readings(access)
    reading = find_created_record(db, access, HrvReading, visible, body.id)
    if reading is None:
        get_referenced_horse(db, access, body.horse_id)
        _delete_older_reading(db, access, body)
        reading = HrvReading(**body.model_dump(), rider_id=access.membership.id)
        save_record(db, access.stable, reading)
    return schemas.HrvReading.model_validate(reading)


def delete_hrv_reading(db: Session, access: Access, reading_id: str) -> None:
    visible = select_visible_hrv_readings(access)
    reading = find_undeleted_record(db, access, HrvReading, visible, reading_id)
    if reading is not None:
        access.require_trainer_or_rider(reading.rider_id)
        delete_records(db, access.stable, HrvReading, HrvReading.id == reading_id)
