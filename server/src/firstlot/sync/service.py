"""Builds sync pages with a constant number of queries.

The stable's revision is read before its records. A change that commits in between is therefore
sent again on the next page, and never missed.
"""

from collections.abc import Sequence

from sqlalchemy import Select, tuple_
from sqlalchemy.orm import Session

from firstlot.access import Access
from firstlot.horses.service import list_horses
from firstlot.hrv_readings.models import HrvReading
from firstlot.hrv_readings.schemas import HrvReading as HrvReadingSchema
from firstlot.hrv_readings.service import select_visible_hrv_readings
from firstlot.memberships.schemas import Membership
from firstlot.memberships.service import list_memberships
from firstlot.reports.service import list_reports
from firstlot.sensor_sets.service import list_sensor_sets
from firstlot.sensors.service import list_sensors
from firstlot.sessions.models import WorkSession
from firstlot.sessions.schemas import SessionSummary
from firstlot.sessions.service import select_visible_sessions
from firstlot.stables.service import serialize_stable
from firstlot.sync.cursor import (
    Cursor,
    Position,
    create_complete_cursor,
    decode_cursor,
    encode_cursor,
    get_position_after,
)
from firstlot.sync.models import Tombstone
from firstlot.sync.records import RecordT, select_visible_tombstones
from firstlot.sync.schemas import Deletion, SyncPage
from firstlot.tracks.service import list_tracks


def _read_page(
    db: Session,
    access: Access,
    model: type[RecordT],
    visible: Select[RecordT],
    position: Position,
    page_size: int,
) -> tuple[Sequence[RecordT], Position]:
    records = db.scalars(
        visible.where(tuple_(model.revision, model.id) > position)
        .order_by(model.revision, model.id)
        .limit(page_size)
    ).all()
    if len(records) < page_size:
        return records, get_position_after(access.stable.revision)
    return records, Position(records[-1].revision, records[-1].id)


def _list_deletions(db: Session, access: Access, since_revision: int) -> list[Deletion]:
    query = select_visible_tombstones(access).where(Tombstone.revision > since_revision)
    return [Deletion.model_validate(tombstone) for tombstone in db.scalars(query)]


def _add_changes(
    db: Session, access: Access, page: SyncPage, cursor: Cursor, page_size: int
) -> None:
    page.horses = list_horses(db, access, cursor.revision)
    page.tracks = list_tracks(db, access, cursor.revision)
    page.sensors = list_sensors(db, access, cursor.revision)
    page.sensor_sets = list_sensor_sets(db, access, cursor.revision)
    page.memberships = list_memberships(db, access, cursor.revision)
    page.reports = list_reports(db, access, cursor.revision)

    sessions, session_position = _read_page(
        db, access, WorkSession, select_visible_sessions(access), cursor.sessions, page_size
    )
    readings, reading_position = _read_page(
        db, access, HrvReading, select_visible_hrv_readings(access), cursor.hrv_readings, page_size
    )
    page.sessions = [SessionSummary.model_validate(session) for session in sessions]
    page.hrv_readings = [HrvReadingSchema.model_validate(reading) for reading in readings]
    if not page.is_reset:
        page.deletions = _list_deletions(db, access, cursor.revision)

    page.has_more = page_size in (len(sessions), len(readings))
    page.cursor = encode_cursor(
        Cursor(cursor.epoch, access.stable.revision, session_position, reading_position)
    )


def get_sync_page(db: Session, access: Access, since: str, page_size: int) -> SyncPage:
    epoch, revision = access.membership.sync_epoch, access.stable.revision
    cursor = decode_cursor(since)
    # A cursor is ahead of the stable after the database has been restored from a backup.
    if cursor is not None and (cursor.epoch != epoch or cursor.revision > revision):
        cursor = None
    page = SyncPage(
        cursor=since,
        has_more=False,
        is_reset=cursor is None,
        stable=serialize_stable(access),
        membership=Membership.model_validate(access.membership),
        horses=[],
        tracks=[],
        sensors=[],
        sensor_sets=[],
        memberships=[],
        sessions=[],
        hrv_readings=[],
        reports=[],
        deletions=[],
    )
    if cursor != create_complete_cursor(epoch, revision):
        _add_changes(db, access, page, cursor or create_complete_cursor(epoch, 0), page_size)
    return page
