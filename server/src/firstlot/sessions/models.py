from datetime import date, datetime

from sqlalchemy import ForeignKey, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column, relationship

from firstlot.kit.models import HorseRecordModel, JsonObject, Model
from firstlot.sessions.schemas import (
    EntryMethod,
    Intensity,
    TrackCondition,
    WeatherStatus,
    WorkType,
)


class SessionRecording(Model):
    """The large parts of a recorded session, which no list query reads."""

    __tablename__ = "session_recordings"

    session_id: Mapped[str] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    breakdown: Mapped[JsonObject]
    dropouts: Mapped[list[JsonObject]]
    stop_time_ms: Mapped[int]
    format_version: Mapped[int] = mapped_column(SmallInteger)
    compressed_columns: Mapped[bytes] = mapped_column(deferred=True)


class WorkSession(HorseRecordModel):
    """A session of the API. The prefix tells it from SQLAlchemy's `Session`."""

    __tablename__ = "sessions"
    __table_args__ = (Index(None, "stable_id", "revision", "id"),)
    collection = "sessions"

    rider_name: Mapped[str | None]
    track_id: Mapped[str | None] = mapped_column(
        ForeignKey("tracks.id", ondelete="SET NULL"), index=True
    )
    state: Mapped[str]
    entry_method: Mapped[EntryMethod]
    work_type: Mapped[WorkType]
    track_condition: Mapped[TrackCondition | None]
    notes: Mapped[str]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
    local_date: Mapped[date]
    utc_offset_minutes: Mapped[int]
    trim: Mapped[JsonObject | None]
    gap_intensity: Mapped[Intensity | None] = mapped_column(SmallInteger)
    metrics: Mapped[JsonObject]
    weather: Mapped[JsonObject | None]
    weather_status: Mapped[WeatherStatus]
    # The rounded position that is sent to the weather service.
    weather_lat: Mapped[float | None]
    weather_lon: Mapped[float | None]

    recording: Mapped[SessionRecording | None] = relationship(passive_deletes=True)
