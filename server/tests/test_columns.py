import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import ValidationError

from dev.session_bodies import encode_deltas
from firstlot.sessions.columns import (
    MAX_ROW_COUNT,
    HeartRateColumns,
    LocationColumns,
    RecordingColumns,
    compress_columns,
    decode_column,
    decompress_columns,
)

MAX_LAT_E7 = 900_000_000
MAX_LON_E7 = 1_800_000_000

location_rows = st.lists(
    st.tuples(
        st.integers(0, 2**31 - 1),
        st.integers(-MAX_LAT_E7, MAX_LAT_E7),
        st.integers(-MAX_LON_E7, MAX_LON_E7),
        st.integers(-1, 10_000),
        st.integers(0, 100_000),
    ),
    max_size=20,
)


def encode_locations(rows):
    return {
        name: encode_deltas(row[index] for row in rows)
        for index, name in enumerate(LocationColumns.model_fields)
    }


@given(location_rows)
def test_stored_locations_decode_to_the_same_rows(rows):
    samples = {"locations": encode_locations(rows), "heartRates": {"timeMs": "", "bpm": ""}}
    stored = compress_columns(RecordingColumns(samples=samples, stride_events=[]))

    columns = decompress_columns(stored).samples.locations.model_dump().values()

    assert list(zip(*map(decode_column, columns), strict=True)) == rows


@given(location_rows, st.integers(1, MAX_LAT_E7), st.sampled_from([-1, 1]))
def test_latitude_beyond_a_pole_is_refused(rows, excess, sign):
    columns = encode_locations([*rows, (0, sign * (MAX_LAT_E7 + excess), 0, 0, 0)])

    with pytest.raises(ValidationError, match="Decoded values must be between"):
        LocationColumns.model_validate(columns)


@given(location_rows, st.sampled_from(list(LocationColumns.model_fields)))
def test_columns_of_unequal_length_are_refused(rows, name):
    columns = encode_locations(rows)
    columns[name] += ",0" if rows else "0"

    with pytest.raises(ValidationError, match="same length"):
        LocationColumns.model_validate(columns)


@pytest.mark.parametrize("value", [2**53 + 2, -(10**400)])
def test_integer_that_javascript_cannot_hold_is_refused(value):
    with pytest.raises(ValidationError, match="pattern"):
        HeartRateColumns(time_ms="0", bpm=str(value))


@pytest.mark.parametrize("column", ["1,", ",1", "1,,2", "01", "1.5", "1e3", "[1]", "NaN"])
def test_malformed_column_is_refused(column):
    with pytest.raises(ValidationError, match="pattern"):
        HeartRateColumns(time_ms=column, bpm=column)


def test_too_many_rows_are_refused():
    column = encode_deltas([0] * (MAX_ROW_COUNT + 1))

    with pytest.raises(ValidationError, match="at most"):
        HeartRateColumns(time_ms=column, bpm=column)
