"""The frozen content of a report. The app's `src/metrics/report` computes it."""

from typing import Annotated, Literal

from pydantic import ConfigDict, Field

from firstlot.horses.schemas import FoalYear, Hemisphere, HorseName, Sex
from firstlot.kit.schemas import LocalDate, Name, Notes, Schema
from firstlot.stables.schemas import UnitSystem
from firstlot.tracks.schemas import Surface

MAX_POINT_COUNT = 2_000
MAX_TIME_COUNT = 5
MAX_NOTE_COUNT = 10
MAX_VALUE = 10**9

SectionKind = Literal["speed", "recovery", "bests", "sectionals", "load", "symmetry", "notes"]
TrendVerdict = Literal["improved", "declined", "level", "insufficient"]
Amount = Annotated[float, Field(ge=0, le=MAX_VALUE)]
Count = Annotated[int, Field(ge=0, le=MAX_VALUE)]


class ClosedSchema(Schema):
    """Refuses unknown fields, so that a snapshot cannot carry a coordinate or a rider's name."""

    model_config = ConfigDict(extra="forbid")


class ReportPoint(ClosedSchema):
    date: LocalDate
    value: Amount


ReportPoints = Annotated[list[ReportPoint], Field(max_length=MAX_POINT_COUNT, fail_fast=True)]


class ReportTrendLine(ClosedSchema):
    from_: ReportPoint = Field(alias="from")
    to: ReportPoint


class SpeedSection(ClosedSchema):
    kind: Literal["speed"]
    verdict: TrendVerdict
    surface: Surface | None
    points: ReportPoints
    line: ReportTrendLine | None


class ReportHeartRates(ClosedSchema):
    s30: Count | None
    s60: Count | None
    s120: Count | None
    s240: Count | None


class ReportRecoveryCurve(ClosedSchema):
    peak_hr: Count | None
    heart_rates: ReportHeartRates


class RecoverySection(ClosedSchema):
    kind: Literal["recovery"]
    verdict: TrendVerdict
    session_count: Count
    earliest: ReportRecoveryCurve | None
    latest: ReportRecoveryCurve | None


class ReportBest(ClosedSchema):
    distance_m: Amount
    time_s: Amount
    date: LocalDate
    gain_s: Amount | None


class BestsSection(ClosedSchema):
    kind: Literal["bests"]
    verdict: Literal["improved", "unimproved", "first", "insufficient"]
    bests: list[ReportBest] = Field(max_length=MAX_TIME_COUNT)


class ReportFinish(ClosedSchema):
    date: LocalDate
    closing_time_s: Amount
    splits_s: list[Amount] = Field(max_length=MAX_TIME_COUNT)


class SectionalsSection(ClosedSchema):
    kind: Literal["sectionals"]
    verdict: TrendVerdict
    finish: ReportFinish | None


class ReportInterval(ClosedSchema):
    start_date: LocalDate
    day_count: Count
    duration_ms: Count


class LoadSection(ClosedSchema):
    kind: Literal["load"]
    session_count: Count
    measured_session_count: Count
    training_day_count: Count
    distance_m: Amount | None
    intervals: list[ReportInterval] = Field(max_length=MAX_POINT_COUNT, fail_fast=True)


class SymmetrySection(ClosedSchema):
    kind: Literal["symmetry"]
    verdict: Literal["flagged", "flaggedEarlier", "unflagged", "insufficient"]
    flagged_count: Count
    points: ReportPoints


class ReportNote(ClosedSchema):
    date: LocalDate
    text: Notes


class NotesSection(ClosedSchema):
    kind: Literal["notes"]
    total_count: Count
    notes: list[ReportNote] = Field(max_length=MAX_NOTE_COUNT)


SectionContent = Annotated[
    SpeedSection
    | RecoverySection
    | BestsSection
    | SectionalsSection
    | LoadSection
    | SymmetrySection
    | NotesSection,
    Field(discriminator="kind"),
]


class ReportHorse(ClosedSchema):
    name: HorseName
    foal_year: FoalYear | None
    foaling_hemisphere: Hemisphere
    sex: Sex | None
    colour: Name | None


class ReportSnapshot(ClosedSchema):
    stable_name: Name
    horse: ReportHorse
    units: UnitSystem
    contents: list[SectionContent] = Field(fail_fast=True)
