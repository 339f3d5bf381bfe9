from fastapi import APIRouter

from firstlot.access import load_access
from firstlot.accounts.tokens import CurrentToken
from firstlot.kit.database import Database
from firstlot.kit.schemas import PathId
from firstlot.memberships.schemas import AccountMembership
from firstlot.stables import schemas, service

router = APIRouter(prefix="/stables", tags=["stables"])


@router.post("", status_code=201)
def create_stable(
    db: Database, token: CurrentToken, body: schemas.StableCreate
) -> AccountMembership:
    return service.create_stable(db, token.user, body)


@router.patch("/{id}")
def update_stable(
    db: Database, token: CurrentToken, stable_id: PathId, body: schemas.StableUpdate
) -> schemas.Stable:
    access = load_access(db, token.user_id, stable_id, is_write=True)
    access.require_role("trainer")
    return service.update_stable(db, access, body)
