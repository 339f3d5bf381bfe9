"""The latest state of each live session: in Redis when several processes share it."""

import time
from collections import defaultdict
from typing import Protocol

from pydantic import BaseModel
from redis.asyncio import Redis

from firstlot.live.schemas import LiveProgress, LiveReadings, LiveSession, LiveStart

EXPIRY_S = 300
REDIS_TIMEOUT_S = 2


class LiveRecord(BaseModel):
    start: LiveStart
    rider_id: str
    rider_name: str | None
    horse_name: str
    readings: LiveReadings | None = None
    progress: LiveProgress | None = None
    updated_at_s: float

    @property
    def age_s(self) -> float:
        return max(0, time.time() - self.updated_at_s)

    def build_session(self, readings: LiveReadings, progress: LiveProgress | None) -> LiveSession:
        return LiveSession(
            session_id=self.start.session_id,
            horse_id=self.start.horse_id,
            track_id=self.start.track_id,
            horse_name=self.horse_name,
            rider_name=self.rider_name,
            readings=readings,
            progress=progress,
            age_ms=round(self.age_s * 1000),
        )


class LiveStore(Protocol):
    async def get_records(self, stable_id: str) -> list[LiveRecord]: ...

    async def get_record(self, stable_id: str, session_id: str) -> LiveRecord | None: ...

    async def save_record(self, stable_id: str, record: LiveRecord) -> None: ...

    async def delete_record(self, stable_id: str, session_id: str) -> None: ...

    async def close(self) -> None: ...


class MemoryLiveStore:
    def __init__(self) -> None:
        self._records: dict[str, dict[str, LiveRecord]] = defaultdict(dict)

    async def get_records(self, stable_id: str) -> list[LiveRecord]:
        return list(self._records[stable_id].values())

    async def get_record(self, stable_id: str, session_id: str) -> LiveRecord | None:
        return self._records[stable_id].get(session_id)

    async def save_record(self, stable_id: str, record: LiveRecord) -> None:
        self._records[stable_id][record.start.session_id] = record

    async def delete_record(self, stable_id: str, session_id: str) -> None:
        self._records[stable_id].pop(session_id, None)

    async def close(self) -> None:
        self._records.clear()


class RedisLiveStore:
    """One hash per stable, with a field per session."""

    def __init__(self, url: str) -> None:
        self._redis = Redis.from_url(
            url, socket_timeout=REDIS_TIMEOUT_S, socket_connect_timeout=REDIS_TIMEOUT_S
        )

    async def get_records(self, stable_id: str) -> list[LiveRecord]:
        values = await self._redis.hvals(_get_key(stable_id))
        return [LiveRecord.model_validate_json(value) for value in values]

    async def get_record(self, stable_id: str, session_id: str) -> LiveRecord | None:
        value = await self._redis.hget(_get_key(stable_id), session_id)
        return None if value is None else LiveRecord.model_validate_json(value)

    async def save_record(self, stable_id: str, record: LiveRecord) -> None:
        key = _get_key(stable_id)
        async with self._redis.pipeline() as pipeline:
            pipeline.hset(key, record.start.session_id, record.model_dump_json())
            pipeline.expire(key, EXPIRY_S)
            await pipeline.execute()

    async def delete_record(self, stable_id: str, session_id: str) -> None:
        await self._redis.hdel(_get_key(stable_id), session_id)

    async def close(self) -> None:
        await self._redis.aclose()


def _get_key(stable_id: str) -> str:
    return f"firstlot:live:{stable_id}"


async def load_current_records(store: LiveStore, stable_id: str) -> list[LiveRecord]:
    """Return the records that have not expired, and delete the others."""
    current_records = []
    for record in await store.get_records(stable_id):
        if record.age_s < EXPIRY_S:
            current_records.append(record)
        else:
            await store.delete_record(stable_id, record.start.session_id)
    return current_records
