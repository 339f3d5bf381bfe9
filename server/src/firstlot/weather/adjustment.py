"""Converts times to what they would be in still air at 15 °C."""

import math
from collections.abc import Sequence
from statistics import fmean

from firstlot.sessions.analysis import SessionBreakdown, SessionMetrics, TimedDistance
from firstlot.weather.schemas import Weather

FRACTION_PER_HEADWIND_MS = 0.004
FRACTION_PER_DEGREE_C = 0.0005
REFERENCE_TEMP_C = 15
MAX_FRACTION = 0.03
TIME_DECIMAL_PLACES = 3


def _compute_fraction(weather: Weather, bearing_deg: float) -> float:
    headwind_ms = weather.wind_ms * math.cos(math.radians(weather.wind_deg - bearing_deg))
    wind_fraction = FRACTION_PER_HEADWIND_MS * headwind_ms
    temperature_fraction = FRACTION_PER_DEGREE_C * (weather.temp_c - REFERENCE_TEMP_C)
    return max(-MAX_FRACTION, min(MAX_FRACTION, wind_fraction + temperature_fraction))


def adjust_time(raw_s: float, bearings_deg: Sequence[float], weather: Weather | None) -> float:
    """`bearings_deg` has one bearing for each equal part of the distance."""
    if weather is None or not bearings_deg:
        return raw_s
    fraction = fmean(_compute_fraction(weather, bearing) for bearing in bearings_deg)
    return round(raw_s * (1 - fraction), TIME_DECIMAL_PLACES)


def _adjust_timed_distances(times: list[TimedDistance], weather: Weather | None) -> None:
    for time in times:
        time.adjusted_s = adjust_time(time.raw_s, time.bearings_deg, weather)


def adjust_metrics(metrics: SessionMetrics, weather: Weather | None) -> None:
    """Overwrite every `adjusted_s` in place."""
    _adjust_timed_distances(metrics.closing_times + metrics.bests, weather)


def adjust_breakdown(breakdown: SessionBreakdown, weather: Weather | None) -> None:
    """Overwrite every `adjusted_s` in place."""
    for sectional in breakdown.sectionals + breakdown.furlong_sectionals:
        sectional.adjusted_s = adjust_time(sectional.raw_s, [sectional.bearing_deg], weather)
    for effort in breakdown.efforts:
        _adjust_timed_distances(effort.closing_times, weather)
