"""The payloads of the Socket.IO events."""

from typing import Annotated, Literal

from pydantic import Field

from firstlot.kit.errors import ErrorBody
from firstlot.kit.schemas import Id, Latitude, Longitude, Schema
from firstlot.sensors.schemas import Limb
from firstlot.sessions.analysis import (
    MAX_TIMED_DISTANCES,
    Count,
    Magnitude,
    RecoveryHeartRates,
    Sectional,
    TimeMs,
)

MAX_TOKEN_LENGTH = 1_000
MAX_TRACE_POINTS = 250
MAX_SECTIONALS = 30
MAX_SENSORS = 5
# An invited rider is named by their e-mail address.
MAX_RIDER_NAME_LENGTH = 254

RecentSectionals = Annotated[list[Sectional], Field(max_length=MAX_SECTIONALS)]


class LiveAuth(Schema):
    """The `auth` of a connection. Riders and trainers may publish; only trainers may view."""

    token: str = Field(max_length=MAX_TOKEN_LENGTH)
    stable_id: Id
    mode: Literal["publish", "view"]


class LivePoint(Schema):
    time_ms: TimeMs
    lat: Latitude
    lon: Longitude
    speed_ms: Magnitude
    gap_count: Count = Field(description="Differs between two points that a GPS gap separates.")


class LiveLostSensor(Schema):
    limb: Limb | None = Field(description="Null for the girth sensor.")
    since_time_ms: TimeMs


class LiveClosingTime(Schema):
    distance_m: Magnitude
    raw_s: Magnitude
    is_estimated: bool


class LiveReadings(Schema):
    """What changes every second."""

    phase: Literal["live", "recovering"]
    elapsed_s: Count
    recovery_remaining_s: Count | None
    heart_rate: Magnitude | None
    peak_hr: Magnitude | None
    distance_m: Magnitude | None
    speed_ms: Magnitude | None
    top_speed_ms: Magnitude | None
    recovery_hr: RecoveryHeartRates | None
    position: LivePoint | None
    closing_times: list[LiveClosingTime] = Field(max_length=MAX_TIMED_DISTANCES)
    lost_sensors: list[LiveLostSensor] = Field(max_length=MAX_SENSORS)


class LiveProgress(Schema):
    """The larger part of a session's state, which is sent less often."""

    trace: list[LivePoint] = Field(max_length=MAX_TRACE_POINTS)
    sectionals: RecentSectionals
    furlong_sectionals: RecentSectionals


class LiveStart(Schema):
    """`session:start`: announces a session, again on every connection."""

    session_id: Id
    horse_id: Id
    track_id: Id | None
    rider_name: str | None = Field(
        default=None,
        max_length=MAX_RIDER_NAME_LENGTH,
        description="The rider whom a trainer records. A jockey is shown under their own name.",
    )


class LiveMetricsMessage(Schema):
    """`session:metrics`."""

    session_id: Id
    readings: LiveReadings
    progress: LiveProgress | None = Field(description="Null keeps the previous value.")


class LiveStop(Schema):
    """`session:stop`: the session has been completed or discarded."""

    session_id: Id


class LiveAck(Schema):
    """The acknowledgement of each of the phone's events."""

    error: ErrorBody | None


class LiveSession(LiveStart):
    horse_name: str
    rider_name: str | None
    readings: LiveReadings
    progress: LiveProgress | None = Field(description="Null keeps the previous value.")
    age_ms: int = Field(description="The time since the server received `readings`.")


class LiveStateMessage(Schema):
    """`session:state`."""

    is_replay: bool = Field(description="True when `sessions` replaces all that the viewer holds.")
    sessions: list[LiveSession]
    ended_session_ids: list[str]
