from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from firstlot.access import Access, reset_access
from firstlot.horses.service import get_referenced_horse
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.memberships.models import HorseAssignment, Membership
from firstlot.sessions import schemas
from firstlot.sessions.columns import decompress_columns
from firstlot.sessions.models import WorkSession
from firstlot.sync.records import (
    apply_changes,
    delete_records,
    find_undeleted_record,
    get_record,
    is_jockey_record,
    resolve_reference,
    save_record,
    select_staff_records,
)
from firstlot.tracks.models import Track
from firstlot.weather.service import apply_weather


def select_visible_sessions(access: Access) -> Select[WorkSession]:
    query = select_staff_records(access, WorkSession)
    return query.where(is_jockey_record(access, WorkSession)) if access.role == "jockey" else query


def get_session_details(db: Session, access: Access, session_id: str) -> schemas.SessionDetails:
    session = get_record(db, access, WorkSession, select_visible_sessions(access), session_id)
    summary = dict(schemas.SessionSummary.model_validate(session))
    recording = session.recording
    if recording is None:
        return schemas.SessionDetails(
            **summary,
            breakdown=None,
            dropouts=[],
            stop_time_ms=None,
            samples=None,
            stride_events=[],
        )
    return schemas.SessionDetails.model_validate(
        {
            **summary,
            **dict(decompress_columns(recording.compressed_columns)),
            "breakdown": recording.breakdown,
            "dropouts": recording.dropouts,
            "stop_time_ms": recording.stop_time_ms,
        }
    )


def set_rider(db: Session, access: Access, session: WorkSession, rider_id: str | None) -> None:
    """A rider whose account has been deleted is stored as `None`."""
    access.require_trainer_or_rider(rider_id)
    rider = db.get(Membership, rider_id) if rider_id else None
    if rider is not None and (rider.stable_id != access.stable.id or rider.role == "owner"):
        rider = None
    session.rider_id = rider.id if rider else None
    session.rider_name = rider.display_name if rider else None


def _get_reading_jockeys(db: Session, session: WorkSession) -> set[Membership]:
    assigned_ids = select(HorseAssignment.membership_id).filter_by(horse_id=session.horse_id)
    can_read = (Membership.id == session.rider_id) | Membership.id.in_(assigned_ids)
    return set(db.scalars(select(Membership).where(Membership.role == "jockey", can_read)))


def _reassign_session(
    db: Session, access: Access, session: WorkSession, body: schemas.SessionUpdate
) -> None:
    previous_readers = _get_reading_jockeys(db, session)
    if "horse_id" in body.model_fields_set:
        session.horse_id = get_referenced_horse(db, access, body.horse_id).id
    if "rider_id" in body.model_fields_set:
        set_rider(db, access, session, body.rider_id)
    for jockey in previous_readers - _get_reading_jockeys(db, session):
        reset_access(db, jockey)


def _validate_update(session: WorkSession, body: schemas.SessionUpdate) -> None:
    fields = body.model_fields_set
    if session.entry_method == "manual":
        if "gap_intensity" in fields and body.gap_intensity is None:
            message = "A manual entry needs an intensity"
            raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="gapIntensity")
        if body.trim or body.breakdown:
            message = "A manual entry has no trim or breakdown"
            raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="trim")
    elif fields & {"trim", "metrics", "breakdown"} and (
        missing := {"metrics", "breakdown"} - fields
    ):
        message = "A new analysis needs both metrics and breakdown"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field=min(missing))


def update_session(
    db: Session, access: Access, session_id: str, body: schemas.SessionUpdate
) -> schemas.SessionSummary:
    session = get_record(db, access, WorkSession, select_visible_sessions(access), session_id)
    access.require_trainer_or_rider(session.rider_id)
    _validate_update(session, body)
    fields = body.model_fields_set
    if fields & {"horse_id", "rider_id"}:
        _reassign_session(db, access, session, body)
    if "track_id" in fields:
        session.track_id = resolve_reference(db, access, Track, body.track_id)
    if "metrics" in fields:
        apply_weather(session, body.metrics, body.breakdown)
    plain_fields = {"work_type", "track_condition", "notes", "gap_intensity", "trim"}
    apply_changes(session, body.model_dump(include=fields & plain_fields))
    save_record(db, access.stable, session)
    return schemas.SessionSummary.model_validate(session)


def delete_session(db: Session, access: Access, session_id: str) -> None:
    visible = select_visible_sessions(access)
    session = find_undeleted_record(db, access, WorkSession, visible, session_id)
    if session is not None:
        access.require_trainer_or_rider(session.rider_id)
        delete_records(db, access.stable, WorkSession, WorkSession.id == session_id)
