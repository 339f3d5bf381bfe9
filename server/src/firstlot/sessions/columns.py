"""A recording as columns, which is how it travels and is stored.

A column is a string of comma-separated integers. The first is a value, and each later one is the
difference from the previous value. The suffix `E<n>` marks a value multiplied by 10^n and rounded.

A string is validated by one pattern match. A JSON array would need a Python integer for each of a
session's 200,000 elements, which doubles the time of an upload.
"""

from itertools import accumulate
from typing import Annotated, Self

import zstandard
from pydantic import AfterValidator, Field, model_validator
from pydantic_core import from_json

from firstlot.kit.schemas import Schema
from firstlot.sensors.schemas import Limb
from firstlot.sessions.analysis import LOAD_CURVE_POINT_COUNT

FORMAT_VERSION = 1
COMPRESSION_LEVEL = 1
MAX_ROW_COUNT = 200_000
DEGREE_SCALE = 10**7
# With at most 10 digits, the sum of `MAX_ROW_COUNT` elements is exact in JavaScript.
INTEGER_PATTERN = "(0|-?[1-9][0-9]{0,9})"


def _count_rows(column: str) -> int:
    return column.count(",") + 1 if column else 0


def _validate_row_count(column: str) -> str:
    if _count_rows(column) > MAX_ROW_COUNT:
        raise ValueError(f"A column must have at most {MAX_ROW_COUNT} elements")
    return column


Column = Annotated[
    str,
    Field(pattern=f"^({INTEGER_PATTERN}(,{INTEGER_PATTERN})*)?$"),
    AfterValidator(_validate_row_count),
]


def decode_column(column: str) -> list[int]:
    return list(accumulate(from_json(f"[{column}]")))


def _require_range(minimum: int, maximum: int) -> AfterValidator:
    def validate_range(column: str) -> str:
        values = decode_column(column)
        if values and (min(values) < minimum or max(values) > maximum):
            raise ValueError(f"Decoded values must be between {minimum} and {maximum}")
        return column

    return AfterValidator(validate_range)


def _require_equal_lengths(*columns: str) -> None:
    if len({_count_rows(column) for column in columns}) > 1:
        raise ValueError("All columns must have the same length")


class LocationColumns(Schema):
    """Columns of equal length, each a string of comma-separated integer deltas."""

    time_ms: Column
    lat_e7: Annotated[Column, _require_range(-90 * DEGREE_SCALE, 90 * DEGREE_SCALE)]
    lon_e7: Annotated[Column, _require_range(-180 * DEGREE_SCALE, 180 * DEGREE_SCALE)]
    speed_ms_e2: Column = Field(description="A decoded value of -1 is a missing speed.")
    accuracy_m_e1: Column

    @model_validator(mode="after")
    def validate_lengths(self) -> Self:
        _require_equal_lengths(
            self.time_ms, self.lat_e7, self.lon_e7, self.speed_ms_e2, self.accuracy_m_e1
        )
        return self


class HeartRateColumns(Schema):
    """Columns of equal length, each a string of comma-separated integer deltas."""

    time_ms: Column
    bpm: Column

    @model_validator(mode="after")
    def validate_lengths(self) -> Self:
        _require_equal_lengths(self.time_ms, self.bpm)
        return self


class StrideColumns(Schema):
    """The strides of one limb, as strings of comma-separated integer deltas, of equal length."""

    limb: Limb
    time_ms: Column
    contact_ms_e1: Column
    peak_load_g_e2: Column
    is_saturated: Column = Field(description="Decoded values are 0 and 1.")
    load_curve: list[Column] = Field(
        min_length=LOAD_CURVE_POINT_COUNT,
        max_length=LOAD_CURVE_POINT_COUNT,
        description="One column for each of the 16 points of the curve.",
    )

    @model_validator(mode="after")
    def validate_lengths(self) -> Self:
        _require_equal_lengths(
            self.time_ms,
            self.contact_ms_e1,
            self.peak_load_g_e2,
            self.is_saturated,
            *self.load_curve,
        )
        return self


class SampleColumns(Schema):
    locations: LocationColumns
    heart_rates: HeartRateColumns


class RecordingColumns(Schema):
    samples: SampleColumns
    stride_events: list[StrideColumns]


def compress_columns(columns: RecordingColumns) -> bytes:
    return zstandard.compress(columns.model_dump_json().encode(), COMPRESSION_LEVEL)


def decompress_columns(data: bytes) -> RecordingColumns:
    return RecordingColumns.model_validate_json(zstandard.decompress(data))
