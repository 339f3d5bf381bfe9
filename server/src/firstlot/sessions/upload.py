"""Stores a new session. A recording is accepted whenever its horse exists."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from firstlot.access import Access
from firstlot.horses.service import get_referenced_horse, require_writable_horse
from firstlot.kit.models import get_current_time
from firstlot.memberships.models import Membership
from firstlot.sessions import schemas
from firstlot.sessions.columns import (
    DEGREE_SCALE,
    FORMAT_VERSION,
    RecordingColumns,
    compress_columns,
    decode_column,
)
from firstlot.sessions.models import SessionRecording, WorkSession
from firstlot.sessions.service import select_visible_sessions, set_rider
from firstlot.sync.records import find_created_record, resolve_reference, save_record
from firstlot.tracks.models import Track
from firstlot.tracks.schemas import Coordinate
from firstlot.weather.service import apply_weather, request_weather

RECORDING_FIELDS = {"breakdown", "dropouts", "stop_time_ms", "samples", "stride_events"}


def _create_recording(body: schemas.SessionCreate) -> SessionRecording | None:
    if body.samples is None:
        return None
    columns = RecordingColumns(samples=body.samples, stride_events=body.stride_events)
    return SessionRecording(
        dropouts=[dropout.model_dump() for dropout in body.dropouts],
        stop_time_ms=body.stop_time_ms,
        format_version=FORMAT_VERSION,
        compressed_columns=compress_columns(columns),
    )


def _get_start_position(body: schemas.SessionCreate) -> Coordinate | None:
    if body.samples is None or not body.samples.locations.time_ms:
        return None
    locations = body.samples.locations
    return Coordinate(
        lat=decode_column(locations.lat_e7)[0] / DEGREE_SCALE,
        lon=decode_column(locations.lon_e7)[0] / DEGREE_SCALE,
    )


def _resolve_rider_id(db: Session, access: Access, rider_id: str | None) -> str | None:
    """A jockey's session defaults to their membership, which also replaces their earlier one."""
    if access.role != "jockey":
        return rider_id
    rider = db.get(Membership, rider_id) if rider_id else None
    is_caller = rider is None or rider.user_id == access.membership.user_id
    return access.membership.id if is_caller else rider_id


def _store_session(db: Session, access: Access, body: schemas.SessionCreate) -> WorkSession:
    horse = get_referenced_horse(db, access, body.horse_id)
    if body.entry_method == "manual":
        require_writable_horse(horse)
    session = WorkSession(**body.model_dump(exclude={"metrics", "sent_at", *RECORDING_FIELDS}))
    session.track_id = resolve_reference(db, access, Track, body.track_id)
    session.recording = _create_recording(body)
    set_rider(db, access, session, _resolve_rider_id(db, access, body.rider_id))
    apply_weather(session, body.metrics, body.breakdown)
    request_weather(db, session, _get_start_position(body))
    save_record(db, access.stable, session)
    return session


def _get_earliest_start_time(body: schemas.SessionCreate) -> datetime:
    """Return `started_at`, corrected if the phone's clock is ahead of the server's."""
    clock_error = body.sent_at - get_current_time() if body.sent_at else timedelta()
    return body.started_at - max(clock_error, timedelta())


def create_session(
    db: Session, access: Access, body: schemas.SessionCreate
) -> schemas.SessionSummary:
    cutoff_time = access.membership.upload_cutoff_at
    if cutoff_time is None or _get_earliest_start_time(body) >= cutoff_time:
        access.require_active()
    session = find_created_record(db, access, WorkSession, select_visible_sessions(access), body.id)
    if session is None:
        session = _store_session(db, access, body)
    elif cutoff_time is not None:
        # A revoked jockey's retry is acknowledged without the notes written since.
        return schemas.SessionSummary.model_validate(session).model_copy(
            update={"notes": body.notes}
        )
    return schemas.SessionSummary.model_validate(session)
