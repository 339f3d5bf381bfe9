import pytest
from hypothesis import given
from hypothesis import strategies as st

from firstlot.weather.adjustment import adjust_time
from firstlot.weather.schemas import Weather

ROUNDING_S = 0.0006

times = st.floats(5, 200)
bearings = st.floats(0, 360)
wind_speeds = st.floats(0, 60)


def create_weather(wind_ms=0, wind_deg=0, temp_c=15):
    return Weather(temp_c=temp_c, humidity=None, wind_ms=wind_ms, wind_deg=wind_deg)


@pytest.mark.parametrize(
    ("weather", "expected"),
    [
        pytest.param(create_weather(5, 90, 25), 11.70, id="headwind and heat"),
        pytest.param(create_weather(10, 270, 5), 12.36, id="capped tailwind and cold"),
        pytest.param(create_weather(8, 360, 15), 12.00, id="crosswind"),
        pytest.param(None, 12.00, id="missing weather"),
    ],
)
def test_adjusts_12_s_run_eastward(weather, expected):
    assert adjust_time(12, [90], weather) == expected


@given(times, st.lists(bearings, max_size=5), wind_speeds, bearings, st.floats(-40, 55))
def test_adjustment_is_at_most_3_percent(raw_s, bearings_deg, wind_ms, wind_deg, temp_c):
    adjusted_s = adjust_time(raw_s, bearings_deg, create_weather(wind_ms, wind_deg, temp_c))

    assert abs(adjusted_s - raw_s) <= 0.03 * raw_s + ROUNDING_S


@given(times, bearings, wind_speeds, wind_speeds)
def test_stronger_headwind_never_gives_a_slower_time(raw_s, bearing, wind_ms, extra_wind_ms):
    weaker = adjust_time(raw_s, [bearing], create_weather(wind_ms, bearing))
    stronger = adjust_time(raw_s, [bearing], create_weather(wind_ms + extra_wind_ms, bearing))

    assert stronger <= weaker


@given(times, bearings, wind_speeds, bearings)
def test_wind_cancels_over_opposite_bearings(raw_s, bearing, wind_ms, wind_deg):
    adjusted_s = adjust_time(raw_s, [bearing, bearing + 180], create_weather(wind_ms, wind_deg))

    assert adjusted_s == pytest.approx(raw_s, abs=ROUNDING_S)
