"""The figures that the phone computes. The shapes mirror `src/metrics/types.ts` in the app."""

from typing import Annotated, Literal

from pydantic import Field

from firstlot.kit.schemas import Name, Schema
from firstlot.sensors.schemas import Limb

MAX_TIME_MS = 2**31 - 1
MAX_MAGNITUDE = 1e9
MAX_SECTIONALS = 5_000
MAX_EFFORTS = 1_000
MAX_TIMED_DISTANCES = 20
MAX_RINGS = 100
LOAD_CURVE_POINT_COUNT = 16

# The bounds are wide on purpose: an implausible figure must not cost the user a recording.
TimeMs = Annotated[int, Field(ge=-MAX_TIME_MS, le=MAX_TIME_MS)]
Count = Annotated[int, Field(ge=0, le=MAX_TIME_MS)]
Magnitude = Annotated[float, Field(ge=0, le=MAX_MAGNITUDE)]
# The adjustment can exceed any `raw_s` by 3%.
AdjustedTime = Annotated[float, Field(ge=0, le=2 * MAX_MAGNITUDE)]
Ring = Annotated[list[float], Field(max_length=LOAD_CURVE_POINT_COUNT)]


class TimeRange(Schema):
    start_time_ms: TimeMs
    end_time_ms: TimeMs


class Dropout(Schema):
    sensor_id: Name
    limb: Limb | None
    from_: TimeMs = Field(alias="from")
    to: TimeMs


class Sectional(Schema):
    index: Count
    distance_m: Magnitude
    end_time_ms: TimeMs
    raw_s: Magnitude
    adjusted_s: AdjustedTime
    bearing_deg: float = Field(ge=-360, le=360)
    is_estimated: bool


class TimedDistance(Schema):
    distance_m: Magnitude
    raw_s: Magnitude
    adjusted_s: AdjustedTime
    bearings_deg: list[Annotated[int, Field(ge=-360, le=360)]] = Field(
        max_length=MAX_TIMED_DISTANCES
    )
    is_estimated: bool


TimedDistances = Annotated[list[TimedDistance], Field(max_length=MAX_TIMED_DISTANCES)]


class Effort(TimeRange):
    finish_time_ms: TimeMs
    start_distance_m: Magnitude
    distance_m: Magnitude
    top_speed_ms: Magnitude
    closing_times: TimedDistances


class RecoveryHeartRates(Schema):
    s30: Magnitude | None
    s60: Magnitude | None
    s120: Magnitude | None
    s240: Magnitude | None


class SymmetryComparison(Schema):
    pair: Literal["fore", "hind"]
    measure: Literal["contact", "load"]
    left: Magnitude
    right: Magnitude
    index_percent: Magnitude


class LimbFingerprint(Schema):
    limb: Limb
    contact_ms: Magnitude
    peak_load_g: Magnitude
    is_saturated: bool
    rings: list[Ring] = Field(max_length=MAX_RINGS)


class SymmetryAssessment(Schema):
    basis: Literal["trot", "trotBeforeEffort", "trotAfterEffort", "gallop"]
    stride_count: Count
    index_percent: Magnitude
    affected_limb: Limb
    comparisons: list[SymmetryComparison] = Field(max_length=4)
    fingerprints: list[LimbFingerprint] = Field(max_length=4)


class SessionMetrics(Schema):
    metrics_version: Count
    duration_ms: Count
    distance_m: Magnitude | None
    top_speed_ms: Magnitude | None
    fast_work_distance_m: Magnitude | None
    peak_hr: Magnitude | None
    load: Magnitude | None
    heart_rate_gap_ms: Count
    is_load_incomplete: bool
    recovery_hr: RecoveryHeartRates
    recovery_score: Annotated[float, Field(ge=0, le=100)] | None
    recovery_origin: Literal["stop", "hardWorkEnd"] | None
    symmetry_index: Magnitude | None
    symmetry_limb: Limb | None
    v200_ms: Magnitude | None
    stride_length_at15_m: Magnitude | None
    longest_stride_m: Magnitude | None
    fastest_effort_distance_m: Magnitude | None
    fastest_effort_duration_s: Magnitude | None
    closing_times: TimedDistances
    bests: TimedDistances


class SessionBreakdown(Schema):
    sectionals: list[Sectional] = Field(max_length=MAX_SECTIONALS, fail_fast=True)
    furlong_sectionals: list[Sectional] = Field(max_length=MAX_SECTIONALS, fail_fast=True)
    efforts: list[Effort] = Field(max_length=MAX_EFFORTS, fail_fast=True)
    fastest_effort_index: Count | None
    recovery_origin_time_ms: TimeMs | None
    recovery_hr_after_stop: RecoveryHeartRates | None
    symmetry: SymmetryAssessment | None
