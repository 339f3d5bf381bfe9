"""Reads and writes that all synced records share. A write needs the lock of `lock_stable`."""

from collections.abc import Mapping
from typing import TypeVar

from sqlalchemy import ColumnElement, Select, delete, false, insert, literal, select, update
from sqlalchemy.orm import Session

from firstlot.access import Access
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.kit.models import HorseRecordModel, Model, SyncedModel
from firstlot.stables.models import Stable
from firstlot.sync.models import Tombstone

RecordT = TypeVar("RecordT", bound=SyncedModel)

STAFF_COLLECTIONS = ("horses", "tracks", "sensors", "sensorSets")


def select_staff_records(access: Access, model: type[RecordT]) -> Select[RecordT]:
    """Select the stable's rows of `model` for a trainer or jockey, and none for an owner."""
    query = select(model).where(model.stable_id == access.stable.id)
    return query.where(false()) if access.role == "owner" else query


def is_jockey_record(
    access: Access, model: type[HorseRecordModel] | type[Tombstone]
) -> ColumnElement[bool]:
    """Match the caller's own rows, and those of the horses assigned to them."""
    is_own = model.rider_id == access.membership.id
    return is_own | model.horse_id.in_(access.select_assigned_horse_ids())


def select_visible_tombstones(access: Access) -> Select[Tombstone]:
    """An owner gets none: their phones learn of a lost report through `reset_access`."""
    query = select(Tombstone).where(Tombstone.stable_id == access.stable.id)
    if access.role == "jockey":
        is_shared = Tombstone.collection.in_(STAFF_COLLECTIONS)
        return query.where(is_shared | is_jockey_record(access, Tombstone))
    return query if access.role == "trainer" else query.where(false())


def create_deleted_error(record_id: str) -> ApiError:
    return ApiError(ErrorCode.RECORD_DELETED, f"Record {record_id} was deleted or replaced")


def find_undeleted_record(
    db: Session, access: Access, model: type[RecordT], visible: Select[RecordT], record_id: str
) -> RecordT | None:
    """Return the record from `visible`, or `None` if it was deleted. Otherwise raise a 404."""
    record = db.scalar(visible.where(model.id == record_id))
    if record is not None:
        return record
    tombstones = select_visible_tombstones(access).filter_by(
        collection=model.collection, id=record_id
    )
    if db.scalar(tombstones) is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Record {record_id} was not found")
    return None


def get_record(
    db: Session, access: Access, model: type[RecordT], visible: Select[RecordT], record_id: str
) -> RecordT:
    record = find_undeleted_record(db, access, model, visible, record_id)
    if record is None:
        raise create_deleted_error(record_id)
    return record


def find_created_record(
    db: Session, access: Access, model: type[RecordT], visible: Select[RecordT], record_id: str
) -> RecordT | None:
    """Return the record that an earlier attempt created, or `None` if `record_id` is unused."""
    if db.get(Tombstone, (access.stable.id, model.collection, record_id)) is not None:
        raise create_deleted_error(record_id)
    if db.get(model, record_id) is None:
        return None
    record = db.scalar(visible.where(model.id == record_id))
    if record is None:
        raise ApiError(ErrorCode.ID_CONFLICT, "The id is already in use", field="id")
    return record


def resolve_reference(
    db: Session, access: Access, model: type[SyncedModel], record_id: str | None
) -> str | None:
    """Return `record_id` if the stable has that record, which another phone may have deleted."""
    if record_id is None:
        return None
    query = select(model.id).where(model.id == record_id, model.stable_id == access.stable.id)
    return db.scalar(query)


def apply_changes(record: Model, changes: Mapping[str, object]) -> None:
    for name, value in changes.items():
        setattr(record, name, value)


def save_record(db: Session, stable: Stable, record: SyncedModel) -> None:
    """Store a new or changed record under the next revision."""
    record.stable_id = stable.id
    record.revision = stable.increment_revision()
    db.add(record)
    db.flush()


def update_records(
    db: Session,
    stable: Stable,
    model: type[SyncedModel],
    condition: ColumnElement[bool],
    **changes: object,
) -> None:
    statement = update(model).where(model.stable_id == stable.id, condition)
    db.execute(statement.values(revision=stable.increment_revision(), **changes))


def delete_records(
    db: Session, stable: Stable, model: type[SyncedModel], condition: ColumnElement[bool]
) -> None:
    """Delete the matching rows and leave a tombstone for each."""
    condition = (model.stable_id == stable.id) & condition
    columns = select(
        model.stable_id,
        model.id,
        literal(model.collection).label("collection"),
        literal(stable.increment_revision()).label("revision"),
    ).where(condition)
    if issubclass(model, HorseRecordModel):
        columns = columns.add_columns(model.horse_id, model.rider_id)
    db.execute(insert(Tombstone).from_select(columns.selected_columns.keys(), columns))
    db.execute(delete(model).where(condition))
