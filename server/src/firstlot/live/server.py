"""The Socket.IO server: connections, validation and revocation."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Any, TypeVar

import socketio
from fastapi import FastAPI
from pydantic import ValidationError
from redis.exceptions import RedisError
from sqlalchemy.exc import SQLAlchemyError

from firstlot.access import AccessChanged
from firstlot.accounts.tokens import TokensRevoked
from firstlot.kit.database import ConnectionPool
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.kit.events import EventBus
from firstlot.kit.schemas import Schema
from firstlot.live.board import LiveBoard
from firstlot.live.clients import LiveClient, authenticate_client, find_revoked_sids
from firstlot.live.schemas import (
    LiveAck,
    LiveAuth,
    LiveMetricsMessage,
    LiveStart,
    LiveStateMessage,
    LiveStop,
)
from firstlot.live.store import LiveStore, MemoryLiveStore, RedisLiveStore
from firstlot.settings import Settings

PayloadT = TypeVar("PayloadT", bound=Schema)

STATE_EVENT = "session:state"
MAX_MESSAGE_BYTES = 100_000
PING_INTERVAL_S = 10
PING_TIMEOUT_S = 10
# The longest time that a connection outlives a revocation made by another process.
ACCESS_CHECK_INTERVAL_S = 1

logger = logging.getLogger(__name__)


@contextmanager
def _convert_errors() -> Iterator[None]:
    """Raise invalid payloads and outages as `ApiError`, without echoing the payload."""
    try:
        yield
    except ValidationError as error:
        first_error = error.errors()[0]
        field = ".".join(map(str, first_error["loc"]))
        raise ApiError(ErrorCode.VALIDATION_FAILED, first_error["msg"], field=field) from error
    except (SQLAlchemyError, RedisError) as error:
        logger.warning("Live event failed", exc_info=error)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The event can be retried") from error


def _serialize_payload(payload: Schema) -> dict[str, Any]:
    return payload.model_dump(mode="json", by_alias=True)


def _get_viewer_room(stable_id: str) -> str:
    return f"viewers:{stable_id}"


class LiveServer:
    def __init__(self, settings: Settings, pool: ConnectionPool, event_bus: EventBus) -> None:
        redis_url = settings.redis_url
        self._settings = settings
        self._pool = pool
        self._clients: dict[str, LiveClient] = {}
        self._store: LiveStore = RedisLiveStore(redis_url) if redis_url else MemoryLiveStore()
        self._board = LiveBoard(pool, self._store, self._broadcast_state)
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=socketio.AsyncRedisManager(redis_url) if redis_url else None,
            transports=["websocket"],
            # Disables the origin check, which protects cookies. The token is in the payload.
            cors_allowed_origins=[],
            # Handles each connection's events in order, one at a time.
            async_handlers=False,
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            ping_interval=PING_INTERVAL_S,
            ping_timeout=PING_TIMEOUT_S,
        )
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self._add_handler("session:start", LiveStart, self._board.start_session)
        self._add_handler("session:metrics", LiveMetricsMessage, self._board.update_session)
        self._add_handler("session:stop", LiveStop, self._board.stop_session)
        event_bus.subscribe(TokensRevoked, lambda _: self._disconnect_revoked_clients())
        event_bus.subscribe(AccessChanged, lambda _: self._disconnect_revoked_clients())

    def add_route(self, app: FastAPI) -> None:
        app.router.add_websocket_route("/socket.io/", socketio.ASGIApp(self._server))

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        access_checks = asyncio.create_task(self._poll_access())
        try:
            yield
        finally:
            access_checks.cancel()
            await self._server.shutdown()
            await self._store.close()

    def _add_handler(
        self,
        event: str,
        payload_type: type[PayloadT],
        apply_payload: Callable[[LiveClient, PayloadT], Awaitable[None]],
    ) -> None:
        async def handle_event(sid: str, payload: object = None, *_: object) -> dict[str, Any]:
            try:
                with _convert_errors():
                    await apply_payload(self._clients[sid], payload_type.model_validate(payload))
            except ApiError as error:
                return _serialize_payload(LiveAck(error=error.body))
            return _serialize_payload(LiveAck(error=None))

        self._server.on(event, handle_event)

    async def _handle_connect(self, sid: str, _environ: object, payload: object) -> None:
        try:
            with _convert_errors():
                auth = LiveAuth.model_validate(payload)
                client = await self._pool.run_transaction(
                    lambda db: authenticate_client(db, self._settings, auth)
                )
                if client.is_viewer:
                    await self._add_viewer(sid, client.stable_id)
        except ApiError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.body.code) from error
        self._clients[sid] = client

    async def _add_viewer(self, sid: str, stable_id: str) -> None:
        await self._server.enter_room(sid, _get_viewer_room(stable_id))
        replay = await self._board.build_replay(stable_id)
        await self._server.emit(STATE_EVENT, _serialize_payload(replay), to=sid, ignore_queue=True)

    async def _handle_disconnect(self, sid: str, _reason: str) -> None:
        self._clients.pop(sid, None)

    async def _broadcast_state(self, stable_id: str, state: LiveStateMessage) -> None:
        room = _get_viewer_room(stable_id)
        await self._server.emit(STATE_EVENT, _serialize_payload(state), to=room)

    async def _disconnect_revoked_clients(self) -> None:
        clients = dict(self._clients)
        if not clients:
            return
        for sid in await self._pool.run_transaction(lambda db: find_revoked_sids(db, clients)):
            await self._server.disconnect(sid, ignore_queue=True)

    async def _poll_access(self) -> None:
        while True:
            await asyncio.sleep(ACCESS_CHECK_INTERVAL_S)
            try:
                await self._disconnect_revoked_clients()
            except Exception:
                # The loop must survive any failure, or revoked clients would stay connected.
                logger.exception("Live access check failed")
