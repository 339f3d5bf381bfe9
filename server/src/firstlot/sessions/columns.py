"""A recording as columns, which is how it travels and is stored.

Every column is delta-encoded: the first element is a value, and each later element is the
difference from the previous value. The suffix `E<n>` marks a value multiplied by 10^n and rounded.
"""

import math
import zlib
from contextlib import suppress
from itertools import accumulate
from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from firstlot.kit.schemas import Schema
from firstlot.sensors.schemas import Limb
from firstlot.sessions.analysis import LOAD_CURVE_POINT_COUNT

FORMAT_VERSION = 1
COMPRESSION_LEVEL = 1
MAX_ROW_COUNT = 200_000
DEGREE_SCALE = 10**7
MAX_SAFE_INTEGER = 2**53 - 1


def _validate_magnitude(deltas: list[int]) -> list[int]:
    """Keep every element exact in JavaScript.

    The Euclidean norm bounds all elements, at a quarter of the cost of checking each one.
    """
    with suppress(OverflowError):
        if math.hypot(*deltas) <= MAX_SAFE_INTEGER:
            return deltas
    raise ValueError(f"The magnitude of the elements must be at most {MAX_SAFE_INTEGER}")


Column = Annotated[
    list[int], Field(max_length=MAX_ROW_COUNT, fail_fast=True), AfterValidator(_validate_magnitude)
]


def _require_range(minimum: int, maximum: int) -> AfterValidator:
    def validate_range(deltas: list[int]) -> list[int]:
        values = list(accumulate(deltas))
        if values and (min(values) < minimum or max(values) > maximum):
            raise ValueError(f"Decoded values must be between {minimum} and {maximum}")
        return deltas

    return AfterValidator(validate_range)


def _require_equal_lengths(*columns: list[int]) -> None:
    if len({len(column) for column in columns}) > 1:
        raise ValueError("All columns must have the same length")


class LocationColumns(Schema):
    """Delta-encoded columns of equal length."""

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
    """Delta-encoded columns of equal length."""

    time_ms: Column
    bpm: Column

    @model_validator(mode="after")
    def validate_lengths(self) -> Self:
        _require_equal_lengths(self.time_ms, self.bpm)
        return self


class StrideColumns(Schema):
    """The strides of one limb, as delta-encoded columns of equal length."""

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
    return zlib.compress(columns.model_dump_json().encode(), COMPRESSION_LEVEL)


def decompress_columns(data: bytes) -> RecordingColumns:
    return RecordingColumns.model_validate_json(zlib.decompress(data))
