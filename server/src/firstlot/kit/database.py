"""Connections, and the one transaction of each request."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import Annotated, TypeVar

from anyio import CancelScope, to_thread
from fastapi import BackgroundTasks, Depends, Request
from pydantic_core import from_json, to_json
from sqlalchemy import Engine, create_engine
from sqlalchemy.orm import Session

from firstlot.kit.events import EventBus, pop_events

ResultT = TypeVar("ResultT")

# Below the 40 worker threads, so that a transaction that holds a lock can always get a thread.
MAX_TRANSACTION_COUNT = 15
IDLE_CONNECTION_COUNT = 5
CONNECT_TIMEOUT_S = 5
# The timeout releases the locks of a process that has frozen or lost its network.
CONNECTION_OPTIONS = "-c timezone=UTC -c idle_in_transaction_session_timeout=60s"


def create_database_engine(database_url: str, *, max_overflow: int = 0) -> Engine:
    return create_engine(
        database_url,
        pool_size=IDLE_CONNECTION_COUNT,
        max_overflow=max_overflow,
        pool_pre_ping=True,
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_S, "options": CONNECTION_OPTIONS},
    )


class ConnectionPool:
    def __init__(self, database_url: str) -> None:
        self.engine = create_database_engine(
            database_url, max_overflow=MAX_TRANSACTION_COUNT - IDLE_CONNECTION_COUNT
        )
        self._semaphore = asyncio.Semaphore(MAX_TRANSACTION_COUNT)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Session]:
        """Wait on the event loop for a free connection; commit unless the block raises."""
        async with self._semaphore:
            db = Session(self.engine, expire_on_commit=False)
            try:
                yield db
                await to_thread.run_sync(db.commit)
            except BaseException:
                with CancelScope(shield=True):
                    await to_thread.run_sync(db.close)
                raise

    async def run_transaction(self, function: Callable[[Session], ResultT]) -> ResultT:
        """Run `function` in a worker thread, for jobs and other code outside a request."""

        def run_and_commit() -> ResultT:
            with Session(self.engine, expire_on_commit=False) as db, db.begin():
                return function(db)

        async with self._semaphore:
            return await to_thread.run_sync(run_and_commit)


async def _get_database(request: Request, tasks: BackgroundTasks) -> AsyncIterator[Session]:
    pool: ConnectionPool = request.app.state.pool
    event_bus: EventBus = request.app.state.event_bus
    async with pool.begin_transaction() as db:
        yield db
    if events := pop_events(db):
        tasks.add_task(event_bus.dispatch_events, events)


# The function scope commits before the response is sent, so a failed commit is never a 2xx.
Database = Annotated[Session, Depends(_get_database, scope="function")]
