from sqlalchemy import Select
from sqlalchemy.orm import Session

from firstlot.access import Access
from firstlot.sessions.models import WorkSession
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
from firstlot.tracks import schemas
from firstlot.tracks.models import Track


def select_visible_tracks(access: Access) -> Select[Track]:
    return select_staff_records(access, Track)


def list_tracks(db: Session, access: Access, since_revision: int = 0) -> list[schemas.Track]:
    query = select_visible_tracks(access).where(Track.revision > since_revision)
    return [schemas.Track.model_validate(track) for track in db.scalars(query.order_by(Track.name))]


def create_track(db: Session, access: Access, body: schemas.TrackCreate) -> schemas.Track:
    track = find_created_record(db, access, Track, select_visible_tracks(access), body.id)
    if track is None:
        track = Track(**body.model_dump())
        save_record(db, access.stable, track)
    return schemas.Track.model_validate(track)


def update_track(
    db: Session, access: Access, track_id: str, body: schemas.TrackUpdate
) -> schemas.Track:
    track = get_record(db, access, Track, select_visible_tracks(access), track_id)
    apply_changes(track, body.get_changes())
    save_record(db, access.stable, track)
    return schemas.Track.model_validate(track)


def delete_track(db: Session, access: Access, track_id: str) -> None:
    if find_undeleted_record(db, access, Track, select_visible_tracks(access), track_id) is None:
        return
    stable = access.stable
    if stable.default_track_id == track_id:
        stable.default_track_id = None
    update_records(db, stable, WorkSession, WorkSession.track_id == track_id, track_id=None)
    delete_records(db, stable, Track, Track.id == track_id)
