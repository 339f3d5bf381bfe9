"""Combines the updates that arrive close together into one message per viewer."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from firstlot.live.schemas import LiveSession, LiveStateMessage

# Sends a message to every viewer of the stable with the given id.
Broadcast = Callable[[str, LiveStateMessage], Awaitable[None]]

BATCH_INTERVAL_S = 0.03


@dataclass(frozen=True)
class _Batch:
    sessions: list[LiveSession]
    sending: asyncio.Task[None]


class UpdateBatcher:
    def __init__(self, broadcast: Broadcast) -> None:
        self._broadcast = broadcast
        self._open_batches: dict[str, _Batch] = {}

    async def send_update(self, stable_id: str, session: LiveSession) -> None:
        """Return once the update is broadcast, so that the rider's next event follows it."""
        if stable_id not in self._open_batches:
            sending = asyncio.create_task(self._send_batch(stable_id))
            self._open_batches[stable_id] = _Batch([], sending)
        batch = self._open_batches[stable_id]
        batch.sessions.append(session)
        # One rider's disconnection must not cancel the updates of the others.
        await asyncio.shield(batch.sending)

    async def _send_batch(self, stable_id: str) -> None:
        await asyncio.sleep(BATCH_INTERVAL_S)
        sessions = self._open_batches.pop(stable_id).sessions
        state = LiveStateMessage(is_replay=False, sessions=sessions, ended_session_ids=[])
        await self._broadcast(stable_id, state)
