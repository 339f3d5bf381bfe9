"""In-process events, delivered only after the transaction that published them has committed."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Awaitable, Callable
from typing import Any, TypeVar

from sqlalchemy.orm import Session

EventT = TypeVar("EventT")

logger = logging.getLogger(__name__)


def publish_event(db: Session, event: object) -> None:
    db.info.setdefault("events", []).append(event)


def pop_events(db: Session) -> list[object]:
    events: list[object] = db.info.pop("events", [])
    return events


class EventBus:
    def __init__(self) -> None:
        self._handlers: dict[type, list[Callable[[Any], Awaitable[None]]]] = defaultdict(list)

    def subscribe(
        self, event_type: type[EventT], handler: Callable[[EventT], Awaitable[None]]
    ) -> None:
        self._handlers[event_type].append(handler)

    async def dispatch_events(self, events: list[object]) -> None:
        """Run the handlers concurrently, so that a slow or failing one affects no other."""
        calls = [handler(event) for event in events for handler in self._handlers[type(event)]]
        for result in await asyncio.gather(*calls, return_exceptions=True):
            if isinstance(result, Exception):
                logger.error("Event handler failed", exc_info=result)
