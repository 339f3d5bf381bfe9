import asyncio

from dev.live_bodies import create_metrics_body, create_start_body
from firstlot.kit.codes import generate_id
from firstlot.live.batcher import UpdateBatcher
from firstlot.live.schemas import LiveMetricsMessage, LiveStart
from firstlot.live.store import LiveRecord


def create_session():
    start = LiveStart.model_validate(create_start_body(generate_id()))
    metrics = LiveMetricsMessage.model_validate(create_metrics_body(start.session_id, 1, None))
    record = LiveRecord(
        start=start, rider_id=generate_id(), rider_name="Rider", horse_name="Horse", updated_at_s=0
    )
    return record.build_session(metrics.readings, None)


def test_simultaneous_updates_share_one_message_per_stable():
    first, second, third = (create_session() for _ in range(3))
    messages = []

    async def broadcast(stable_id, state):
        messages.append((stable_id, state.sessions))

    async def send_updates():
        batcher = UpdateBatcher(broadcast)
        await asyncio.gather(
            batcher.send_update("a", first),
            batcher.send_update("b", second),
            batcher.send_update("a", third),
        )

    asyncio.run(send_updates())

    assert dict(messages) == {"a": [first, third], "b": [second]}
