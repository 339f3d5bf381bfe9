from fastapi import APIRouter

from firstlot.access import StaffAccess, TrainerAccess
from firstlot.kit.database import Database
from firstlot.kit.schemas import PathId
from firstlot.tracks import schemas, service

router = APIRouter(prefix="/tracks", tags=["tracks"])


@router.get("")
def list_tracks(db: Database, access: StaffAccess) -> list[schemas.Track]:
    return service.list_tracks(db, access)


@router.post("", status_code=201)
def create_track(db: Database, access: TrainerAccess, body: schemas.TrackCreate) -> schemas.Track:
    return service.create_track(db, access, body)


@router.patch("/{id}")
def update_track(
    db: Database, access: TrainerAccess, track_id: PathId, body: schemas.TrackUpdate
) -> schemas.Track:
    return service.update_track(db, access, track_id, body)


@router.delete("/{id}", status_code=204)
def delete_track(db: Database, access: TrainerAccess, track_id: PathId) -> None:
    service.delete_track(db, access, track_id)
