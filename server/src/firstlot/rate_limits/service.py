"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated, Literal

from fastapi import Depends, Request
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from firstlot.kit.codes import compute_digest
from firstlot.kit.database import create_database_engine
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.kit.models import get_current_time
from firstlot.rate_limits.models import RateLimitCounter as Counter
from firstlot.settings import AppSettings, Settings

Action = Literal["signup", "login", "reset_request", "reset_confirmation", "invite_redemption"]


class RateLimitStore:
    """Uses connections of its own, because a count must outlive the rollback of its request."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self.engine = create_database_engine(settings.database_url).execution_options(
            isolation_level="AUTOCOMMIT"
        )

    def increment_counter(self, name: str, limit: int, amount: int = 1) -> None:
        """Raise `rate_limited` if the counter then exceeds `limit`."""
        now = get_current_time()
        window = timedelta(seconds=self._settings.rate_limit_window_s)
        statement = (
            insert(Counter)
            .values(key=self._get_key(name), attempt_count=amount, expires_at=now + window)
            .on_conflict_do_update(
                index_elements=[Counter.key],
                set_={"attempt_count": Counter.attempt_count + amount},
            )
            .returning(Counter.attempt_count, Counter.expires_at)
        )
        with self.engine.connect() as connection:
            connection.execute(delete(Counter).where(Counter.expires_at <= now))
            attempt_count, expires_at = connection.execute(statement).one()
        if attempt_count > limit:
            retry_after_s = math.ceil((expires_at - now).total_seconds())
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"Too many attempts; retry in {retry_after_s} s",
                headers={"Retry-After": str(retry_after_s)},
            )

    def decrement_counter(self, name: str) -> None:
        statement = update(Counter).where(Counter.key == self._get_key(name))
        with self.engine.connect() as connection:
            connection.execute(statement.values(attempt_count=Counter.attempt_count - 1))

    def delete_counter(self, name: str) -> None:
        with self.engine.connect() as connection:
            connection.execute(delete(Counter).where(Counter.key == self._get_key(name)))

    def _get_key(self, name: str) -> str:
        return compute_digest(self._settings.signing_secret, name)


@dataclass(frozen=True)
class RateLimiter:
    store: RateLimitStore
    settings: Settings
    client_address: str

    def count_attempt(self, action: Action, account: str) -> None:
        self.store.increment_counter(
            self._get_client_counter(action), self.settings.rate_limit_per_client
        )
        self.store.increment_counter(
            self._get_account_counter(action, account), self.settings.rate_limit_per_account
        )

    @contextmanager
    def count_failure(self, action: Action, account: str) -> Iterator[None]:
        """Count the block only if it raises, so a team can sign in behind one address.

        The attempt is counted first and refunded afterwards, which also limits concurrent guesses.
        """
        self.count_attempt(action, account)
        yield
        self.store.decrement_counter(self._get_client_counter(action))
        self.store.decrement_counter(self._get_account_counter(action, account))

    def count_invites(self, user_id: str, invite_count: int) -> None:
        self.store.increment_counter(
            f"invite:account:{user_id}", self.settings.rate_limit_invites, invite_count
        )

    def clear_account(self, action: Action, account: str) -> None:
        self.store.delete_counter(self._get_account_counter(action, account))

    def _get_client_counter(self, action: Action) -> str:
        return f"{action}:client:{self.client_address}"

    def _get_account_counter(self, action: Action, account: str) -> str:
        return f"{action}:account:{account}"


async def _get_rate_limiter(request: Request, settings: AppSettings) -> RateLimiter:
    client_address = request.client.host if request.client else "unknown"
    return RateLimiter(request.app.state.rate_limit_store, settings, client_address)


RequestRateLimiter = Annotated[RateLimiter, Depends(_get_rate_limiter)]
