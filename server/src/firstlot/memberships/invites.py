from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from firstlot.access import Access, lock_stable, reset_access
from firstlot.accounts.models import User
from firstlot.horses.service import get_referenced_horse
from firstlot.kit.codes import compute_digest, generate_code, generate_id
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.kit.models import get_current_time
from firstlot.mail.service import enqueue_mail
from firstlot.mail.templates import create_invite_mail
from firstlot.memberships import schemas
from firstlot.memberships.models import Membership
from firstlot.memberships.service import (
    anonymize_history,
    get_managed_membership,
    select_visible_memberships,
    set_display_name,
    set_horses,
)
from firstlot.settings import Settings
from firstlot.sync.records import save_record

INVITE_LIFETIME = timedelta(days=14)


def _send_invite(db: Session, settings: Settings, access: Access, membership: Membership) -> None:
    code = generate_code()
    membership.status = "invited"
    membership.invite_code_digest = compute_digest(settings.signing_secret, code)
    membership.invite_expires_at = get_current_time() + INVITE_LIFETIME
    save_record(db, access.stable, membership)
    mail = create_invite_mail(
        to=membership.email,
        trainer_name=access.membership.display_name or access.membership.email,
        stable_name=access.stable.name,
        role=membership.role,
        code=code,
        lifetime=INVITE_LIFETIME,
    )
    enqueue_mail(db, membership, mail, expires_at=membership.invite_expires_at)


def invite_members(
    db: Session, settings: Settings, access: Access, body: schemas.InviteRequest
) -> list[schemas.Membership]:
    horse_ids = {
        get_referenced_horse(db, access, horse_id, "horseIds").id for horse_id in body.horse_ids
    }
    invited = []
    for email in dict.fromkeys(body.emails):
        same_email = select_visible_memberships(access).where(Membership.email == email)
        membership = db.scalar(same_email) or Membership(id=generate_id(), email=email)
        if membership.status == "active":
            field = f"emails.{body.emails.index(email)}"
            raise ApiError(ErrorCode.ALREADY_MEMBER, f"{email} is already a member", field=field)
        kept_horse_ids = set(membership.horse_ids)
        if membership.role != body.role:
            membership.role = body.role
            membership.upload_cutoff_at = None
            kept_horse_ids = set()
        _send_invite(db, settings, access, membership)
        # A change of role moves the member between `ownerIds` and `riderIds`, so it starts empty.
        set_horses(db, membership, kept_horse_ids)
        set_horses(db, membership, kept_horse_ids | horse_ids)
        invited.append(schemas.Membership.model_validate(membership))
    return invited


def resend_invite(
    db: Session, settings: Settings, access: Access, membership_id: str
) -> schemas.Membership:
    membership = get_managed_membership(db, access, membership_id)
    if membership.status != "invited":
        raise ApiError(ErrorCode.INVITE_NOT_PENDING, f"The membership is {membership.status}")
    _send_invite(db, settings, access, membership)
    return schemas.Membership.model_validate(membership)


def _lock_invite(db: Session, code_digest: str) -> Membership | None:
    query = select(Membership).where(
        Membership.invite_code_digest == code_digest,
        Membership.invite_expires_at > get_current_time(),
    )
    stable_id = db.scalar(query.with_only_columns(Membership.stable_id))
    if stable_id is None:
        return None
    lock_stable(db, stable_id)
    # Another request may have used the code while this one waited for the lock.
    return db.scalar(query)


def redeem_invite(
    db: Session, settings: Settings, user: User, code: str
) -> schemas.AccountMembership:
    """The code is the credential, so the account's address need not be the invited one."""
    code_digest = compute_digest(settings.signing_secret, code)
    # A redeemed code keeps its digest, so that a retry after a lost response succeeds.
    redeemed_membership = db.scalar(
        select(Membership).filter_by(
            invite_code_digest=code_digest, user_id=user.id, status="active"
        )
    )
    if redeemed_membership is not None:
        return schemas.AccountMembership.model_validate(redeemed_membership)

    membership = _lock_invite(db, code_digest)
    if membership is None:
        raise ApiError(ErrorCode.INVALID_CODE, "The code is invalid or has expired", field="code")
    active_membership = select(Membership).filter_by(
        stable_id=membership.stable_id, user_id=user.id, status="active"
    )
    if db.scalar(active_membership) is not None:
        message = "The account is already a member of this stable"
        raise ApiError(ErrorCode.ALREADY_MEMBER, message, field="code")
    if membership.user_id not in (None, user.id):
        # A former member's address was invited again, and another account has the code.
        anonymize_history(db, membership)
    membership.user_id = user.id
    membership.status = "active"
    membership.invite_expires_at = None
    membership.upload_cutoff_at = None
    reset_access(db, membership)
    set_display_name(db, membership, user.display_name)
    return schemas.AccountMembership.model_validate(membership)
