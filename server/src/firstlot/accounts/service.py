from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from firstlot.accounts import schemas
from firstlot.accounts.models import User
from firstlot.accounts.passwords import hash_password, verify_password
from firstlot.accounts.tokens import issue_token
from firstlot.kit.codes import generate_id
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.memberships.models import Membership
from firstlot.memberships.schemas import AccountMembership
from firstlot.memberships.service import lock_user_memberships, set_display_name
from firstlot.settings import Settings


def lock_user(db: Session, email: str) -> User | None:
    """Lock the row, so that a login cannot outlive a concurrent password reset."""
    return db.scalar(select(User).where(User.email == email).with_for_update(key_share=True))


def get_account(db: Session, user: User) -> schemas.Account:
    memberships = db.scalars(
        select(Membership)
        .options(joinedload(Membership.stable))
        .where(Membership.user_id == user.id, Membership.status == "active")
        .order_by(Membership.created_at)
    )
    return schemas.Account(
        user=schemas.User.model_validate(user),
        memberships=[AccountMembership.model_validate(membership) for membership in memberships],
    )


def create_auth_response(db: Session, settings: Settings, user: User) -> schemas.AuthResponse:
    account = get_account(db, user)
    return schemas.AuthResponse(
        token=issue_token(db, settings, user), user=account.user, memberships=account.memberships
    )


def sign_up(db: Session, settings: Settings, body: schemas.SignUpRequest) -> schemas.AuthResponse:
    user = db.scalar(
        insert(User)
        .values(
            id=generate_id(),
            email=body.email,
            display_name=body.display_name,
            password_hash=hash_password(body.password),
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "An account has this e-mail address", field="email")
    return create_auth_response(db, settings, user)


def log_in(db: Session, settings: Settings, body: schemas.LoginRequest) -> schemas.AuthResponse:
    user = lock_user(db, body.email)
    is_valid = verify_password(body.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "The e-mail address or password is incorrect")
    return create_auth_response(db, settings, user)


def update_account(db: Session, user: User, body: schemas.AccountUpdate) -> schemas.Account:
    user.display_name = body.display_name
    for membership in lock_user_memberships(db, user):
        set_display_name(db, membership, body.display_name)
    return get_account(db, user)
