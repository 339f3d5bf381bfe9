import re
import unicodedata
from pathlib import Path

from sqlalchemy import Select
from sqlalchemy.orm import Session, selectinload

from firstlot.access import Access, reset_access
from firstlot.files import enqueue_file_deletion
from firstlot.horses import schemas
from firstlot.horses.models import Horse
from firstlot.hrv_readings.models import HrvReading
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.plans.service import apply_horse_limit, require_horse_capacity
from firstlot.reports.models import Report
from firstlot.sessions.models import WorkSession
from firstlot.sync.records import (
    apply_changes,
    delete_records,
    find_created_record,
    find_undeleted_record,
    get_record,
    save_record,
    select_staff_records,
)

# iOS types a curly apostrophe where Android types a straight one.
CURLY_APOSTROPHES = re.compile("[\u2018\u2019]")


def select_visible_horses(access: Access) -> Select[Horse]:
    return select_staff_records(access, Horse)


def serialize_horse(access: Access, horse: Horse) -> schemas.Horse:
    is_trainer = access.role == "trainer"
    members = [member for member in horse.members if is_trainer or member is access.membership]
    is_history_visible = is_trainer or bool(members)
    return schemas.Horse(
        id=horse.id,
        revision=horse.revision,
        name=horse.name,
        foal_year=horse.foal_year if is_history_visible else None,
        foaling_hemisphere=horse.foaling_hemisphere,
        sex=horse.sex if is_history_visible else None,
        colour=horse.colour if is_history_visible else None,
        notes=horse.notes if is_trainer else "",
        is_resting=horse.is_resting,
        archived=horse.archived,
        is_read_only=horse.is_read_only,
        is_history_visible=is_history_visible,
        owner_ids=[member.id for member in members if member.role == "owner"],
        rider_ids=[member.id for member in members if member.role == "jockey"],
        created_at=horse.created_at,
    )


def list_horses(db: Session, access: Access, since_revision: int = 0) -> list[schemas.Horse]:
    query = (
        select_visible_horses(access)
        .options(selectinload(Horse.members))
        .where(Horse.revision > since_revision)
        .order_by(Horse.created_at)
    )
    return [serialize_horse(access, horse) for horse in db.scalars(query)]


def get_referenced_horse(
    db: Session, access: Access, horse_id: str, field: str = "horseId"
) -> Horse:
    """Return the horse that a body names. The error code lets the app offer another horse."""
    horse = db.scalar(select_visible_horses(access).where(Horse.id == horse_id))
    if horse is None:
        raise ApiError(ErrorCode.HORSE_NOT_FOUND, f"Horse {horse_id} was not found", field=field)
    return horse


def require_writable_horse(horse: Horse) -> None:
    if horse.is_read_only:
        raise ApiError(ErrorCode.HORSE_READ_ONLY, f"Horse {horse.id} is over the plan's limit")


def _reserve_name(db: Session, access: Access, horse: Horse, name: str) -> None:
    normalized_name = CURLY_APOSTROPHES.sub("'", unicodedata.normalize("NFKC", name).casefold())
    duplicates = select_visible_horses(access).where(
        Horse.normalized_name == normalized_name, Horse.id != horse.id
    )
    if db.scalar(duplicates) is not None:
        raise ApiError(ErrorCode.DUPLICATE_NAME, "Another horse has this name", field="name")
    horse.normalized_name = normalized_name


def create_horse(db: Session, access: Access, body: schemas.HorseCreate) -> schemas.Horse:
    horse = find_created_record(db, access, Horse, select_visible_horses(access), body.id)
    if horse is None:
        horse = Horse(**body.model_dump())
        if body.foaling_hemisphere is None:
            horse.foaling_hemisphere = "southern" if access.stable.country == "AU" else "northern"
        _reserve_name(db, access, horse, body.name)
        if not body.archived:
            require_horse_capacity(db, access.stable)
        save_record(db, access.stable, horse)
    return serialize_horse(access, horse)


def update_horse(
    db: Session, access: Access, horse_id: str, body: schemas.HorseUpdate
) -> schemas.Horse:
    horse = get_record(db, access, Horse, select_visible_horses(access), horse_id)
    changes = body.get_changes()
    if not body.archived:
        require_writable_horse(horse)
    if "name" in changes:
        _reserve_name(db, access, horse, body.name)
    if horse.archived and body.archived is False:
        require_horse_capacity(db, access.stable)
    apply_changes(horse, changes)
    save_record(db, access.stable, horse)
    if "archived" in changes:
        apply_horse_limit(db, access.stable)
    return serialize_horse(access, horse)


def delete_horse(db: Session, access: Access, horse_id: str) -> None:
    horse = find_undeleted_record(db, access, Horse, select_visible_horses(access), horse_id)
    if horse is None:
        return
    stable = access.stable
    for member in horse.members:
        reset_access(db, member)
        save_record(db, stable, member)
    delete_records(db, stable, WorkSession, WorkSession.horse_id == horse_id)
    delete_records(db, stable, HrvReading, HrvReading.horse_id == horse_id)
    delete_records(db, stable, Report, Report.horse_id == horse_id)
    delete_records(db, stable, Horse, Horse.id == horse_id)
    enqueue_file_deletion(db, Path(stable.id, horse_id))
    apply_horse_limit(db, stable)
