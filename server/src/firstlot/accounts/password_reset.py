import hmac
from datetime import timedelta

from sqlalchemy.orm import Session

from firstlot.accounts.models import User
from firstlot.accounts.passwords import hash_password
from firstlot.accounts.schemas import PasswordResetConfirmation
from firstlot.accounts.service import lock_user
from firstlot.accounts.tokens import revoke_user_tokens
from firstlot.kit.codes import compute_digest, generate_code
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.kit.models import get_current_time
from firstlot.mail.service import enqueue_mail
from firstlot.mail.templates import create_password_reset_mail
from firstlot.settings import Settings

RESET_CODE_LIFETIME = timedelta(minutes=30)


def send_reset_code(db: Session, settings: Settings, email: str) -> None:
    user = lock_user(db, email)
    if user is None:
        return
    code = generate_code()
    user.reset_code_digest = compute_digest(settings.signing_secret, code)
    user.reset_code_expires_at = get_current_time() + RESET_CODE_LIFETIME
    mail = create_password_reset_mail(to=user.email, code=code, lifetime=RESET_CODE_LIFETIME)
    enqueue_mail(db, user, mail, expires_at=user.reset_code_expires_at)


def _is_code_valid(user: User, code_digest: str) -> bool:
    return (
        user.reset_code_digest is not None
        and user.reset_code_expires_at is not None
        and user.reset_code_expires_at > get_current_time()
        and hmac.compare_digest(user.reset_code_digest, code_digest)
    )


def reset_password(db: Session, settings: Settings, body: PasswordResetConfirmation) -> User:
    user = lock_user(db, body.email)
    if user is None or not _is_code_valid(user, compute_digest(settings.signing_secret, body.code)):
        raise ApiError(ErrorCode.INVALID_CODE, "The code is invalid or has expired", field="code")
    user.password_hash = hash_password(body.password)
    user.reset_code_digest = None
    user.reset_code_expires_at = None
    revoke_user_tokens(db, user)
    return user
