from collections.abc import Sequence, Set

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, selectinload

from firstlot.access import Access, lock_stable, reset_access
from firstlot.accounts.models import User
from firstlot.horses.models import Horse
from firstlot.horses.service import select_visible_horses
from firstlot.hrv_readings.models import HrvReading
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.kit.models import get_current_time
from firstlot.mail.service import delete_unsent_mail
from firstlot.memberships import schemas
from firstlot.memberships.models import HorseAssignment, Membership
from firstlot.reports.recipients import remove_recipient
from firstlot.sessions.models import WorkSession
from firstlot.sync.records import delete_records, get_record, save_record, update_records


def select_visible_memberships(access: Access) -> Select[Membership]:
    query = select(Membership).where(Membership.stable_id == access.stable.id)
    return query if access.role == "trainer" else query.where(Membership.id == access.membership.id)


def list_memberships(
    db: Session, access: Access, since_revision: int = 0
) -> list[schemas.Membership]:
    query = (
        select_visible_memberships(access)
        .options(selectinload(Membership.assignments))
        .where(Membership.revision > since_revision)
        .order_by(Membership.created_at)
    )
    return [schemas.Membership.model_validate(membership) for membership in db.scalars(query)]


def get_managed_membership(db: Session, access: Access, membership_id: str) -> Membership:
    membership = get_record(
        db, access, Membership, select_visible_memberships(access), membership_id
    )
    if membership.role == "trainer":
        raise ApiError(ErrorCode.FORBIDDEN, "The trainer's membership cannot be changed")
    return membership


def lock_user_memberships(db: Session, user: User) -> Sequence[Membership]:
    """Lock all the user's stables, in id order to avoid deadlocks, and return the memberships."""
    query = select(Membership).where(Membership.user_id == user.id).order_by(Membership.stable_id)
    for stable_id in db.scalars(query.with_only_columns(Membership.stable_id)).all():
        lock_stable(db, stable_id)
    return db.scalars(query.execution_options(populate_existing=True)).all()


def set_display_name(db: Session, membership: Membership, display_name: str) -> None:
    membership.display_name = display_name
    save_record(db, membership.stable, membership)
    is_own = WorkSession.rider_id == membership.id
    update_records(db, membership.stable, WorkSession, is_own, rider_name=display_name)


def set_horses(db: Session, membership: Membership, horse_ids: Set[str]) -> None:
    changed_ids = horse_ids ^ set(membership.horse_ids)
    if not changed_ids:
        return
    kept = [item for item in membership.assignments if item.horse_id in horse_ids]
    added = [HorseAssignment(horse_id=horse_id) for horse_id in horse_ids & changed_ids]
    membership.assignments = kept + added
    remove_recipient(db, membership, changed_ids - horse_ids)
    reset_access(db, membership)
    save_record(db, membership.stable, membership)
    update_records(db, membership.stable, Horse, Horse.id.in_(changed_ids))


def assign_horse(
    db: Session, access: Access, membership_id: str, horse_id: str
) -> schemas.Membership:
    membership = get_managed_membership(db, access, membership_id)
    if membership.status == "revoked":
        raise ApiError(ErrorCode.FORBIDDEN, "A revoked member cannot be assigned a horse")
    horse = get_record(db, access, Horse, select_visible_horses(access), horse_id)
    set_horses(db, membership, {*membership.horse_ids, horse.id})
    return schemas.Membership.model_validate(membership)


def unassign_horse(
    db: Session, access: Access, membership_id: str, horse_id: str
) -> schemas.Membership:
    membership = get_managed_membership(db, access, membership_id)
    set_horses(db, membership, set(membership.horse_ids) - {horse_id})
    return schemas.Membership.model_validate(membership)


def revoke_membership(db: Session, access: Access, membership_id: str) -> schemas.Membership:
    membership = get_managed_membership(db, access, membership_id)
    if membership.status == "active" and membership.role == "jockey":
        membership.upload_cutoff_at = get_current_time()
    membership.status = "revoked"
    membership.invite_code_digest = None
    membership.invite_expires_at = None
    delete_unsent_mail(db, membership)
    set_horses(db, membership, set())
    reset_access(db, membership)
    save_record(db, access.stable, membership)
    return schemas.Membership.model_validate(membership)


def anonymize_history(db: Session, membership: Membership) -> None:
    """Remove the member as the rider of their sessions and HRV readings."""
    stable = membership.stable
    is_own_session = WorkSession.rider_id == membership.id
    update_records(db, stable, WorkSession, is_own_session, rider_id=None, rider_name=None)
    update_records(db, stable, HrvReading, HrvReading.rider_id == membership.id, rider_id=None)


def delete_membership(db: Session, membership: Membership) -> None:
    """Remove a deleted account from a stable. Its sessions stay, without a rider."""
    set_horses(db, membership, set())
    anonymize_history(db, membership)
    delete_records(db, membership.stable, Membership, Membership.id == membership.id)
