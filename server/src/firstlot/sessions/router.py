from fastapi import APIRouter

from firstlot.access import StaffAccess, UploadAccess
from firstlot.kit.database import Database
from firstlot.kit.fast_json import FastJsonRoute
from firstlot.kit.schemas import PathId
from firstlot.sessions import schemas, service, upload

MAX_SESSION_BODY_BYTES = 16 * 1024 * 1024

router = APIRouter(prefix="/sessions", tags=["sessions"], route_class=FastJsonRoute)


@router.post("", status_code=201, max_body_size=MAX_SESSION_BODY_BYTES)
def create_session(
    db: Database, access: UploadAccess, body: schemas.SessionCreate
) -> schemas.SessionSummary:
    """Upload a session. The body may be sent with `Content-Encoding: gzip`."""
    return upload.create_session(db, access, body)


@router.get("/{id}")
def get_session(db: Database, access: StaffAccess, session_id: PathId) -> schemas.SessionDetails:
    return service.get_session_details(db, access, session_id)


@router.patch("/{id}")
def update_session(
    db: Database, access: StaffAccess, session_id: PathId, body: schemas.SessionUpdate
) -> schemas.SessionSummary:
    return service.update_session(db, access, session_id, body)


@router.delete("/{id}", status_code=204)
def delete_session(db: Database, access: StaffAccess, session_id: PathId) -> None:
    service.delete_session(db, access, session_id)
