"""Parses the hourly block of an Open-Meteo response."""

from datetime import UTC, datetime, timedelta
from typing import Literal

from pydantic import BaseModel, ConfigDict, ValidationError

from firstlot.weather.schemas import Weather

HOURLY_VARIABLES = "temperature_2m,relative_humidity_2m,wind_speed_10m,wind_direction_10m"
MAX_TIME_DIFFERENCE = timedelta(minutes=30)

WindUnit = Literal["m/s", "km/h", "kn", "mp/h"]
MS_PER_WIND_UNIT: dict[WindUnit, float] = {
    "m/s": 1,
    "km/h": 1 / 3.6,
    "kn": 1852 / 3600,
    "mp/h": 0.44704,
}


class WeatherDataError(Exception):
    """The response has no usable weather for the requested time."""


class _Units(BaseModel):
    temperature_2m: Literal["°C"]
    wind_speed_10m: WindUnit


class _Hourly(BaseModel):
    model_config = ConfigDict(allow_inf_nan=False)

    time: list[datetime]
    temperature_2m: list[float | None]
    relative_humidity_2m: list[float | None] = []
    wind_speed_10m: list[float | None]
    wind_direction_10m: list[float | None]


class _Response(BaseModel):
    utc_offset_seconds: int
    hourly_units: _Units
    hourly: _Hourly


def _convert_to_utc(time: datetime, utc_offset_s: int) -> datetime:
    """Unix times parse as UTC. ISO times are local, and have no offset suffix."""
    return time if time.tzinfo else time.replace(tzinfo=UTC) - timedelta(seconds=utc_offset_s)


def _get_value(values: list[float | None], index: int) -> float | None:
    return values[index] if index < len(values) else None


def parse_weather(content: bytes, time: datetime) -> Weather:
    """Return the weather of the hour nearest to `time`."""
    try:
        response = _Response.model_validate_json(content)
    except ValidationError as error:
        raise WeatherDataError("The body lacks hourly temperature or wind") from error
    hourly = response.hourly
    differences = [
        abs(_convert_to_utc(hour, response.utc_offset_seconds) - time) for hour in hourly.time
    ]
    if not differences or min(differences) > MAX_TIME_DIFFERENCE:
        raise WeatherDataError("The response does not cover the requested time")
    index = differences.index(min(differences))

    temp_c = _get_value(hourly.temperature_2m, index)
    wind_speed = _get_value(hourly.wind_speed_10m, index)
    wind_deg = _get_value(hourly.wind_direction_10m, index)
    if temp_c is None or wind_speed is None or wind_deg is None:
        raise WeatherDataError("Temperature or wind is null at the requested time")
    return Weather(
        temp_c=temp_c,
        humidity=_get_value(hourly.relative_humidity_2m, index),
        wind_ms=round(wind_speed * MS_PER_WIND_UNIT[response.hourly_units.wind_speed_10m], 2),
        wind_deg=wind_deg,
    )
