from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from firstlot.kit.schemas import (
    Id,
    LocalDate,
    Notes,
    Schema,
    SyncedSchema,
    Timestamp,
    UpdateSchema,
    optional_field,
)
from firstlot.sessions.analysis import Count, Dropout, SessionBreakdown, SessionMetrics, TimeRange
from firstlot.sessions.columns import SampleColumns, StrideColumns
from firstlot.weather.schemas import Weather

MIN_DURATION_MS = 60_000
MAX_DROPOUTS = 20_000
MAX_UTC_OFFSET_MINUTES = 18 * 60

EntryMethod = Literal["recorded", "manual"]
WorkType = Literal["gallop", "canter", "trot", "swim", "treadmill", "trial", "race", "other"]
WeatherStatus = Literal["pending", "adjusted", "unavailable"]
Intensity = Literal[1, 2, 3, 4]
TrackCondition = Literal[
    # Australia
    "firm1",
    "firm2",
    "good3",
    "good4",
    "soft5",
    "soft6",
    "soft7",
    "heavy8",
    "heavy9",
    "heavy10",
    # UK turf
    "firm",
    "goodToFirm",
    "good",
    "goodToSoft",
    "soft",
    "heavy",
    # UK all-weather
    "fast",
    "standardToFast",
    "standard",
    "standardToSlow",
    "slow",
]


def _validate_duration(metrics: SessionMetrics) -> SessionMetrics:
    if metrics.duration_ms < MIN_DURATION_MS:
        raise ValueError(f"durationMs must be at least {MIN_DURATION_MS}")
    return metrics


def _validate_trim(trim: TimeRange) -> TimeRange:
    if not 0 <= trim.start_time_ms < trim.end_time_ms:
        raise ValueError("startTimeMs must be at least 0 and less than endTimeMs")
    return trim


UploadedMetrics = Annotated[SessionMetrics, AfterValidator(_validate_duration)]
Trim = Annotated[TimeRange, AfterValidator(_validate_trim)]


class SessionSummary(SyncedSchema):
    horse_id: str
    rider_id: str | None = Field(description="A membership id.")
    rider_name: str | None
    track_id: str | None
    state: Literal["complete"]
    entry_method: EntryMethod
    work_type: WorkType
    track_condition: TrackCondition | None
    notes: str
    started_at: datetime
    ended_at: datetime
    local_date: date
    utc_offset_minutes: int
    trim: TimeRange | None
    gap_intensity: Intensity | None
    metrics: SessionMetrics
    weather: Weather | None
    weather_status: WeatherStatus


class SessionDetails(SessionSummary):
    """A manual entry has `null` or an empty list in each field that the summary lacks."""

    breakdown: SessionBreakdown | None
    dropouts: list[Dropout]
    stop_time_ms: int | None
    samples: SampleColumns | None
    stride_events: list[StrideColumns]


class SessionCreate(Schema):
    """A recorded session needs `breakdown`, `stopTimeMs` and `samples`.

    A manual entry needs `gapIntensity`.
    """

    id: Id
    horse_id: Id
    rider_id: Id | None = Field(default=None, description="A jockey can name only themselves.")
    track_id: Id | None = None
    state: Literal["complete"] = "complete"
    entry_method: EntryMethod
    work_type: WorkType
    track_condition: TrackCondition | None = None
    notes: Notes = ""
    started_at: Timestamp
    ended_at: Timestamp
    sent_at: Timestamp | None = Field(
        default=None, description="The phone's time at the upload, which shows its clock's error."
    )
    local_date: LocalDate
    utc_offset_minutes: int = Field(ge=-MAX_UTC_OFFSET_MINUTES, le=MAX_UTC_OFFSET_MINUTES)
    trim: Trim | None = None
    gap_intensity: Intensity | None = Field(default=None, validate_default=True)
    metrics: UploadedMetrics
    breakdown: SessionBreakdown | None = Field(default=None, validate_default=True)
    dropouts: list[Dropout] = Field(default_factory=list, max_length=MAX_DROPOUTS, fail_fast=True)
    stop_time_ms: Count | None = Field(default=None, validate_default=True)
    samples: SampleColumns | None = Field(default=None, validate_default=True)
    stride_events: list[StrideColumns] = Field(default_factory=list, max_length=4)

    @field_validator("ended_at")
    @classmethod
    def validate_order(cls, ended_at: datetime, info: ValidationInfo) -> datetime:
        if ended_at < info.data.get("started_at", ended_at):
            raise ValueError("endedAt must not be before startedAt")
        return ended_at

    @field_validator("gap_intensity")
    @classmethod
    def require_for_manual_entry(cls, value: object, info: ValidationInfo) -> object:
        if value is None and info.data.get("entry_method") == "manual":
            raise ValueError("Field required when entryMethod is manual")
        return value

    @field_validator("breakdown", "stop_time_ms", "samples")
    @classmethod
    def require_for_recording(cls, value: object, info: ValidationInfo) -> object:
        entry_method = info.data.get("entry_method")
        if value is None and entry_method == "recorded":
            raise ValueError("Field required when entryMethod is recorded")
        if value is not None and entry_method == "manual":
            raise ValueError("Field must be null when entryMethod is manual")
        return value


class SessionUpdate(UpdateSchema):
    """On a recorded session, `metrics` and `breakdown` change together, and `trim` needs both."""

    horse_id: Id = optional_field()
    rider_id: Id | None = optional_field()
    track_id: Id | None = optional_field()
    work_type: WorkType = optional_field()
    track_condition: TrackCondition | None = optional_field()
    notes: Notes = optional_field()
    gap_intensity: Intensity | None = optional_field()
    trim: Trim | None = optional_field()
    metrics: UploadedMetrics = optional_field()
    breakdown: SessionBreakdown = optional_field()
