"""Checks the weather parser against saved Open-Meteo responses.

Usage: `python -m dev.validate_weather DIRECTORY`. Every hour of every file must give the values
that are read here, independently of the parser, or be refused when a value is missing.
Prints one JSON row per file, for `npm run validate`.
"""

import argparse
import json
import math
import sys
from datetime import UTC, datetime, timedelta, timezone
from pathlib import Path

from firstlot.kit.models import JsonObject
from firstlot.weather.open_meteo import WeatherDataError, parse_weather

REQUIRED_VARIABLES = ("temperature_2m", "wind_speed_10m", "wind_direction_10m")
UNITS_PER_MS = {"m/s": 1, "km/h": 3.6, "kn": 1.943844, "mp/h": 2.236936}
TOLERANCE = 0.006

Values = tuple[float, float, float]


def _read_expected_hours(content: bytes) -> dict[datetime, Values | None]:
    try:
        body: JsonObject = json.loads(content)
        hourly = body["hourly"]
    except (ValueError, KeyError):
        return {datetime.now(UTC): None}
    zone = timezone(timedelta(seconds=body["utc_offset_seconds"]))
    hours: dict[datetime, Values | None] = {}
    for index, value in enumerate(hourly["time"]):
        if isinstance(value, int):
            time = datetime.fromtimestamp(value, UTC)
        else:
            time = datetime.fromisoformat(value).replace(tzinfo=zone)
        values = [hourly[name][index] if name in hourly else None for name in REQUIRED_VARIABLES]
        hours[time] = None
        if None not in values:
            temp_c, wind_speed, wind_deg = (float(value or 0) for value in values)
            wind_unit = body["hourly_units"]["wind_speed_10m"]
            hours[time] = (temp_c, wind_speed / UNITS_PER_MS[wind_unit], wind_deg)
    return hours


def _is_parsed_correctly(content: bytes, time: datetime, expected: Values | None) -> bool:
    try:
        weather = parse_weather(content, time)
    except WeatherDataError:
        return expected is None
    actual = (weather.temp_c, weather.wind_ms, weather.wind_deg)
    return expected is not None and math.dist(actual, expected) < TOLERANCE


def _check_file(path: Path) -> JsonObject:
    content = path.read_bytes()
    hours = _read_expected_hours(content)
    wrong_count = sum(not _is_parsed_correctly(content, *hour) for hour in hours.items())
    complete_count = sum(values is not None for values in hours.values())
    return {
        "name": path.name,
        "measured": (
            f"{wrong_count} wrong of {complete_count} complete "
            f"and {len(hours) - complete_count} incomplete hours"
        ),
        "target": "0 wrong",
        "isPassed": wrong_count == 0,
    }


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.validate_weather")
    parser.add_argument("directory", type=Path)
    directory: Path = parser.parse_args().directory
    paths = sorted([*directory.glob("*.json"), *directory.glob("*.txt")])
    if not paths:
        sys.exit(f"{directory} has no .json or .txt file")
    print(json.dumps([_check_file(path) for path in paths], indent=2))


if __name__ == "__main__":
    main()
