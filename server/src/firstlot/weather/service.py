from sqlalchemy.orm import Session

from firstlot.access import lock_stable
from firstlot.jobs.service import enqueue_job
from firstlot.kit.database import ConnectionPool
from firstlot.kit.models import JsonObject
from firstlot.sessions.analysis import SessionBreakdown, SessionMetrics
from firstlot.sessions.models import WorkSession
from firstlot.sync.records import save_record
from firstlot.tracks.schemas import Coordinate
from firstlot.weather.adjustment import adjust_breakdown, adjust_metrics
from firstlot.weather.client import WeatherClient
from firstlot.weather.schemas import Weather

FETCH_WEATHER_JOB = "fetch_weather"
# About 1 km: finer than any weather model, and too coarse to locate a rider.
POSITION_DECIMAL_PLACES = 2


def apply_weather(
    session: WorkSession, metrics: SessionMetrics, breakdown: SessionBreakdown | None
) -> None:
    """Store an analysis in `session`, with its times adjusted for the session's weather."""
    weather = Weather.model_validate(session.weather) if session.weather else None
    adjust_metrics(metrics, weather)
    session.metrics = metrics.model_dump()
    if breakdown is not None and session.recording is not None:
        adjust_breakdown(breakdown, weather)
        session.recording.breakdown = breakdown.model_dump()


def request_weather(db: Session, session: WorkSession, position: Coordinate | None) -> None:
    if position is None:
        session.weather_status = "unavailable"
        return
    session.weather_status = "pending"
    session.weather_lat = round(position.lat, POSITION_DECIMAL_PLACES)
    session.weather_lon = round(position.lon, POSITION_DECIMAL_PLACES)
    enqueue_job(db, FETCH_WEATHER_JOB, {"session_id": session.id})


def _store_weather(db: Session, stable_id: str, session_id: str, weather: Weather | None) -> None:
    stable = lock_stable(db, stable_id)
    session = db.get(WorkSession, session_id)
    if stable is None or session is None or session.recording is None:
        return
    session.weather = weather.model_dump() if weather else None
    session.weather_status = "adjusted" if weather else "unavailable"
    apply_weather(
        session,
        SessionMetrics.model_validate(session.metrics),
        SessionBreakdown.model_validate(session.recording.breakdown),
    )
    save_record(db, stable, session)


async def fetch_session_weather(
    pool: ConnectionPool, client: WeatherClient | None, payload: JsonObject
) -> None:
    session = await pool.run_transaction(lambda db: db.get(WorkSession, payload["session_id"]))
    if session is None or session.weather_status != "pending":
        return
    weather = None
    if client is not None and session.weather_lat is not None and session.weather_lon is not None:
        position = Coordinate(lat=session.weather_lat, lon=session.weather_lon)
        weather = await client.fetch_weather(position, session.started_at)
    await pool.run_transaction(
        lambda db: _store_weather(db, session.stable_id, session.id, weather)
    )
