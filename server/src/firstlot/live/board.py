"""Applies riders' events to the store and tells the stable's viewers."""

import time

from firstlot.kit.database import ConnectionPool
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.live.batcher import Broadcast, UpdateBatcher
from firstlot.live.clients import LiveClient, get_horse_name
from firstlot.live.schemas import LiveMetricsMessage, LiveStart, LiveStateMessage, LiveStop
from firstlot.live.store import LiveRecord, LiveStore, load_current_records


def _require_rider(client: LiveClient, record: LiveRecord) -> None:
    if record.rider_id != client.membership_id:
        message = f"Session {record.start.session_id} belongs to another rider"
        raise ApiError(ErrorCode.FORBIDDEN, message)


class LiveBoard:
    def __init__(self, pool: ConnectionPool, store: LiveStore, broadcast: Broadcast) -> None:
        self._pool = pool
        self._store = store
        self._broadcast = broadcast
        self._batcher = UpdateBatcher(broadcast)

    async def build_replay(self, stable_id: str) -> LiveStateMessage:
        sessions = [
            record.build_session(record.readings, record.progress)
            for record in await load_current_records(self._store, stable_id)
            if record.readings is not None
        ]
        return LiveStateMessage(is_replay=True, sessions=sessions, ended_session_ids=[])

    async def start_session(self, client: LiveClient, start: LiveStart) -> None:
        horse_name = await self._pool.run_transaction(
            lambda db: get_horse_name(db, client.stable_id, start.horse_id)
        )
        records = await load_current_records(self._store, client.stable_id)
        record = next((item for item in records if item.start.session_id == start.session_id), None)
        if record is not None:
            _require_rider(client, record)
        else:
            chosen_name = start.rider_name if client.is_trainer else None
            record = LiveRecord(
                start=start,
                rider_id=client.membership_id,
                rider_name=chosen_name or client.display_name,
                horse_name=horse_name,
                updated_at_s=time.time(),
            )
            await self._store.save_record(client.stable_id, record)

        previous_record, client.record = client.record, record
        if previous_record is not None and previous_record.start.session_id != start.session_id:
            await self._end_session(client.stable_id, previous_record.start.session_id)

    async def update_session(self, client: LiveClient, metrics: LiveMetricsMessage) -> None:
        record = client.record
        if record is None or record.start.session_id != metrics.session_id:
            message = f"Session {metrics.session_id} was not started on this connection"
            raise ApiError(ErrorCode.FORBIDDEN, message)
        record.readings = metrics.readings
        record.progress = metrics.progress or record.progress
        record.updated_at_s = time.time()
        await self._store.save_record(client.stable_id, record)

        session = record.build_session(metrics.readings, metrics.progress)
        await self._batcher.send_update(client.stable_id, session)

    async def stop_session(self, client: LiveClient, stop: LiveStop) -> None:
        record = await self._store.get_record(client.stable_id, stop.session_id)
        if record is None:
            return
        _require_rider(client, record)
        if client.record is not None and client.record.start.session_id == stop.session_id:
            client.record = None
        await self._end_session(client.stable_id, stop.session_id)

    async def _end_session(self, stable_id: str, session_id: str) -> None:
        await self._store.delete_record(stable_id, session_id)
        state = LiveStateMessage(is_replay=False, sessions=[], ended_session_ids=[session_id])
        await self._broadcast(stable_id, state)
