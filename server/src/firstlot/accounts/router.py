from fastapi import APIRouter

from firstlot.accounts import deletion, password_reset, schemas, service, tokens
from firstlot.accounts.tokens import CurrentToken
from firstlot.kit.database import Database
from firstlot.rate_limits.service import RequestRateLimiter
from firstlot.settings import AppSettings

router = APIRouter(tags=["accounts"])


@router.post("/auth/signup", status_code=201)
def sign_up(
    db: Database, settings: AppSettings, limiter: RequestRateLimiter, body: schemas.SignUpRequest
) -> schemas.AuthResponse:
    limiter.count_attempt("signup", body.email)
    return service.sign_up(db, settings, body)


@router.post("/auth/login")
def log_in(
    db: Database, settings: AppSettings, limiter: RequestRateLimiter, body: schemas.LoginRequest
) -> schemas.AuthResponse:
    with limiter.count_failure("login", body.email):
        return service.log_in(db, settings, body)


@router.post("/auth/logout", status_code=204)
def log_out(db: Database, token: CurrentToken) -> None:
    tokens.revoke_token(db, token)


@router.post("/auth/password-reset", status_code=204)
def request_password_reset(
    db: Database,
    settings: AppSettings,
    limiter: RequestRateLimiter,
    body: schemas.PasswordResetRequest,
) -> None:
    """E-mail a code. The response is the same whether or not the account exists."""
    limiter.count_attempt("reset_request", body.email)
    password_reset.send_reset_code(db, settings, body.email)


@router.post("/auth/password-reset/confirm")
def confirm_password_reset(
    db: Database,
    settings: AppSettings,
    limiter: RequestRateLimiter,
    body: schemas.PasswordResetConfirmation,
) -> schemas.AuthResponse:
    """Set the password, revoke every token of the account and issue a new one."""
    with limiter.count_failure("reset_confirmation", body.email):
        user = password_reset.reset_password(db, settings, body)
    limiter.clear_account("login", body.email)
    return service.create_auth_response(db, settings, user)


@router.get("/account")
def get_account(db: Database, token: CurrentToken) -> schemas.Account:
    return service.get_account(db, token.user)


@router.patch("/account")
def update_account(
    db: Database, token: CurrentToken, body: schemas.AccountUpdate
) -> schemas.Account:
    return service.update_account(db, token.user, body)


@router.delete("/account", status_code=204)
def delete_account(db: Database, token: CurrentToken) -> None:
    """Delete the account and the stables that it trains. Sessions elsewhere lose their rider."""
    deletion.delete_account(db, token.user)
