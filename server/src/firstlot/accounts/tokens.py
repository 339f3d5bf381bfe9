"""Bearer tokens: signed, and also stored so that they can be revoked."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import delete
from sqlalchemy.orm import Session

from firstlot.accounts.models import AuthToken, User
from firstlot.kit.codes import generate_id
from firstlot.kit.database import Database
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.kit.events import publish_event
from firstlot.kit.models import get_current_time
from firstlot.settings import AppSettings, Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokensRevoked:
    token_ids: list[str]


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.signing_secret.get_secret_value(), ALGORITHM)


def _create_unauthorized_error() -> ApiError:
    return ApiError(
        ErrorCode.UNAUTHORIZED,
        "The bearer token is missing, invalid, expired or revoked",
        headers={"WWW-Authenticate": "Bearer"},
    )


def issue_token(db: Session, settings: Settings, user: User) -> str:
    now = get_current_time()
    db.execute(delete(AuthToken).where(AuthToken.user_id == user.id, AuthToken.expires_at < now))
    token = AuthToken(
        id=generate_id(), user=user, expires_at=now + timedelta(days=settings.token_lifetime_days)
    )
    db.add(token)
    claims = {"jti": token.id, "sub": user.id, "exp": token.expires_at}
    return jwt.encode(claims, _load_key(settings), algorithm=ALGORITHM)


def authenticate_token(db: Session, settings: Settings, encoded_token: str) -> AuthToken:
    try:
        claims = jwt.decode(encoded_token, _load_key(settings), algorithms=[ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise _create_unauthorized_error() from error
    token = db.get(AuthToken, claims["jti"])
    if token is None:
        raise _create_unauthorized_error()
    return token


def revoke_token(db: Session, token: AuthToken) -> None:
    db.execute(delete(AuthToken).where(AuthToken.id == token.id))
    publish_event(db, TokensRevoked([token.id]))


def revoke_user_tokens(db: Session, user: User) -> None:
    statement = delete(AuthToken).where(AuthToken.user_id == user.id).returning(AuthToken.id)
    publish_event(db, TokensRevoked(list(db.scalars(statement))))


def _get_current_token(
    db: Database,
    settings: AppSettings,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> AuthToken:
    if credentials is None:
        raise _create_unauthorized_error()
    return authenticate_token(db, settings, credentials.credentials)


CurrentToken = Annotated[AuthToken, Depends(_get_current_token)]
