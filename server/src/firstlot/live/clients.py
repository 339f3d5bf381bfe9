"""Who is behind a connection, and whether they still have access."""

from collections.abc import Mapping
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from firstlot.access import load_access
from firstlot.accounts.models import AuthToken
from firstlot.accounts.tokens import authenticate_token
from firstlot.horses.models import Horse
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.kit.models import get_current_time
from firstlot.live.schemas import LiveAuth
from firstlot.live.store import LiveRecord
from firstlot.memberships.models import Membership
from firstlot.settings import Settings


@dataclass
class LiveClient:
    token_id: str
    stable_id: str
    membership_id: str
    display_name: str | None
    is_trainer: bool
    is_viewer: bool
    # The session that this connection has announced.
    record: LiveRecord | None = None


def authenticate_client(db: Session, settings: Settings, auth: LiveAuth) -> LiveClient:
    token = authenticate_token(db, settings, auth.token)
    access = load_access(db, token.user_id, auth.stable_id)
    is_viewer = auth.mode == "view"
    if is_viewer:
        access.require_role("trainer")
    else:
        access.require_role("trainer", "jockey")
    return LiveClient(
        token_id=token.id,
        stable_id=auth.stable_id,
        membership_id=access.membership.id,
        display_name=access.membership.display_name,
        is_trainer=access.role == "trainer",
        is_viewer=is_viewer,
    )


def find_revoked_sids(db: Session, clients: Mapping[str, LiveClient]) -> list[str]:
    """Return the keys of the `clients` whose token or membership is no longer valid."""
    statement = (
        select(AuthToken.id, Membership.id)
        .join(Membership, Membership.user_id == AuthToken.user_id)
        .where(
            AuthToken.id.in_({client.token_id for client in clients.values()}),
            AuthToken.expires_at > get_current_time(),
            Membership.status == "active",
        )
    )
    valid_pairs = {(token_id, membership_id) for token_id, membership_id in db.execute(statement)}
    return [
        sid
        for sid, client in clients.items()
        if (client.token_id, client.membership_id) not in valid_pairs
    ]


def get_horse_name(db: Session, stable_id: str, horse_id: str) -> str:
    name = db.scalar(select(Horse.name).where(Horse.id == horse_id, Horse.stable_id == stable_id))
    if name is None:
        raise ApiError(ErrorCode.HORSE_NOT_FOUND, f"Horse {horse_id} was not found")
    return name
