from typing import Annotated

from fastapi import APIRouter, Path

from firstlot.access import TrainerAccess
from firstlot.accounts.tokens import CurrentToken
from firstlot.kit.database import Database
from firstlot.kit.schemas import Id, PathId
from firstlot.memberships import invites, schemas, service
from firstlot.rate_limits.service import RequestRateLimiter
from firstlot.settings import AppSettings

PathHorseId = Annotated[Id, Path(alias="horseId")]

router = APIRouter(tags=["memberships"])


@router.get("/memberships")
def list_memberships(db: Database, access: TrainerAccess) -> list[schemas.Membership]:
    return service.list_memberships(db, access)


@router.post("/memberships", status_code=201)
def invite_members(
    db: Database,
    settings: AppSettings,
    limiter: RequestRateLimiter,
    access: TrainerAccess,
    body: schemas.InviteRequest,
) -> list[schemas.Membership]:
    """E-mail a code to each address. An address that is invited or revoked is invited again."""
    limiter.count_invites(access.stable.trainer_id, len(body.emails))
    return invites.invite_members(db, settings, access, body)


@router.post("/memberships/{id}/resend")
def resend_invite(
    db: Database,
    settings: AppSettings,
    limiter: RequestRateLimiter,
    access: TrainerAccess,
    membership_id: PathId,
) -> schemas.Membership:
    """E-mail a new code, which replaces the previous one."""
    limiter.count_invites(access.stable.trainer_id, 1)
    return invites.resend_invite(db, settings, access, membership_id)


@router.post("/memberships/{id}/revoke")
def revoke_membership(
    db: Database, access: TrainerAccess, membership_id: PathId
) -> schemas.Membership:
    return service.revoke_membership(db, access, membership_id)


@router.put("/memberships/{id}/horses/{horseId}")
def assign_horse(
    db: Database, access: TrainerAccess, membership_id: PathId, horse_id: PathHorseId
) -> schemas.Membership:
    return service.assign_horse(db, access, membership_id, horse_id)


@router.delete("/memberships/{id}/horses/{horseId}")
def unassign_horse(
    db: Database, access: TrainerAccess, membership_id: PathId, horse_id: PathHorseId
) -> schemas.Membership:
    return service.unassign_horse(db, access, membership_id, horse_id)


@router.post("/invites/redeem")
def redeem_invite(
    db: Database,
    settings: AppSettings,
    limiter: RequestRateLimiter,
    token: CurrentToken,
    body: schemas.InviteRedemption,
) -> schemas.AccountMembership:
    with limiter.count_failure("invite_redemption", token.user_id):
        return invites.redeem_invite(db, settings, token.user, body.code)
