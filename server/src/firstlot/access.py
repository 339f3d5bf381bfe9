"""Resolves the caller's membership of the stable that a request names."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Query, Request
from sqlalchemy import Select, select
from sqlalchemy.orm import Session, joinedload

from firstlot.accounts.tokens import CurrentToken
from firstlot.kit.codes import generate_id
from firstlot.kit.database import Database
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.kit.events import publish_event
from firstlot.kit.schemas import Id
from firstlot.memberships.models import HorseAssignment, Membership
from firstlot.memberships.schemas import Role
from firstlot.stables.models import Stable


@dataclass(frozen=True)
class AccessChanged:
    """What a member may read has changed, or the membership has ended."""

    stable_id: str
    membership_id: str


@dataclass(frozen=True)
class Access:
    stable: Stable
    membership: Membership

    @property
    def role(self) -> Role:
        return self.membership.role

    def require_active(self) -> None:
        if self.membership.status != "active":
            raise ApiError(ErrorCode.MEMBERSHIP_REVOKED, "The membership has been revoked")

    def require_role(self, *roles: Role) -> None:
        self.require_active()
        if self.role not in roles:
            raise ApiError(ErrorCode.FORBIDDEN, f"The role must be {' or '.join(roles)}")

    def require_trainer_or_rider(self, rider_id: str | None) -> None:
        if self.role != "trainer" and rider_id != self.membership.id:
            raise ApiError(ErrorCode.FORBIDDEN, "A jockey can write only their own records")

    def select_assigned_horse_ids(self) -> Select[str]:
        return select(HorseAssignment.horse_id).where(
            HorseAssignment.membership_id == self.membership.id
        )


def lock_stable(db: Session, stable_id: str) -> Stable | None:
    """Serialize the stable's writes, so that revisions commit in order and checks cannot race."""
    return db.get(Stable, stable_id, with_for_update={"key_share": True}, populate_existing=True)


def load_access(db: Session, user_id: str, stable_id: str, *, is_write: bool = False) -> Access:
    """Return the user's membership, which may be revoked: follow with `require_role`."""
    if is_write:
        lock_stable(db, stable_id)
    membership = db.scalar(
        select(Membership)
        .options(joinedload(Membership.stable, innerjoin=True))
        .where(Membership.stable_id == stable_id, Membership.user_id == user_id)
        .order_by(Membership.status != "active")
    )
    if membership is None:
        raise ApiError(ErrorCode.STABLE_NOT_FOUND, f"Stable {stable_id} was not found")
    return Access(membership.stable, membership)


def reset_access(db: Session, membership: Membership) -> None:
    """Make the member's phones discard their records and sync again from the start."""
    membership.sync_epoch = generate_id()
    publish_event(db, AccessChanged(membership.stable_id, membership.id))


def _get_access(
    request: Request,
    db: Database,
    token: CurrentToken,
    stable_id: Annotated[Id, Query(alias="stableId")],
) -> Access:
    return load_access(db, token.user_id, stable_id, is_write=request.method != "GET")


_UncheckedAccess = Annotated[Access, Depends(_get_access)]


async def _require_member(access: _UncheckedAccess) -> Access:
    access.require_active()
    return access


async def _require_staff(access: _UncheckedAccess) -> Access:
    access.require_role("trainer", "jockey")
    return access


async def _require_trainer(access: _UncheckedAccess) -> Access:
    access.require_role("trainer")
    return access


async def _require_staff_or_revoked_jockey(access: _UncheckedAccess) -> Access:
    if access.membership.upload_cutoff_at is None:
        access.require_role("trainer", "jockey")
    return access


MemberAccess = Annotated[Access, Depends(_require_member)]
StaffAccess = Annotated[Access, Depends(_require_staff)]
TrainerAccess = Annotated[Access, Depends(_require_trainer)]
UploadAccess = Annotated[Access, Depends(_require_staff_or_revoked_jockey)]
