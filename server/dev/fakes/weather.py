import math
import random
from datetime import UTC, datetime

import httpx

from dev.fakes.faults import FaultMode, hang_forever
from firstlot.weather.client import WeatherClient
from firstlot.weather.schemas import Weather

HOURS_PER_DAY = 24
SECONDS_PER_HOUR = 3600
WARMEST_SOLAR_HOUR = 15


def _generate_weather(date: str, hour: int, longitude: float) -> Weather:
    """Return weather that is repeatable, differs between dates and is never calm."""
    generator = random.Random(date)
    solar_hour = hour + longitude * HOURS_PER_DAY / 360
    warmth = math.cos((solar_hour - WARMEST_SOLAR_HOUR) * math.tau / HOURS_PER_DAY)
    return Weather(
        temp_c=round(generator.uniform(12, 24) + 5 * warmth, 1),
        humidity=round(generator.uniform(50, 75) - 15 * warmth),
        wind_ms=round(generator.uniform(2, 7), 1),
        wind_deg=generator.randint(1, 360),
    )


class FakeWeatherService:
    """Answers in the Open-Meteo format, so the real client and parser run."""

    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self.mode: FaultMode = "ok"
        self.fixed_weather: Weather | None = None
        self.last_request: httpx.Request | None = None

    def create_client(self) -> WeatherClient:
        return WeatherClient(
            "http://weather.invalid/v1/forecast", transport=httpx.MockTransport(self._respond)
        )

    async def _respond(self, request: httpx.Request) -> httpx.Response:
        self.last_request = request
        if self.mode == "hang":
            await hang_forever()
        if self.mode == "fail":
            return httpx.Response(503, json={"error": True, "reason": "The service is overloaded"})
        date, longitude = request.url.params["start_date"], float(request.url.params["longitude"])
        midnight = int(datetime.fromisoformat(date).replace(tzinfo=UTC).timestamp())
        hours = [
            self.fixed_weather or _generate_weather(date, hour, longitude)
            for hour in range(HOURS_PER_DAY)
        ]
        body = {
            "utc_offset_seconds": 0,
            "hourly_units": {
                "time": "unixtime",
                "temperature_2m": "°C",
                "relative_humidity_2m": "%",
                "wind_speed_10m": "m/s",
                "wind_direction_10m": "°",
            },
            "hourly": {
                "time": [midnight + hour * SECONDS_PER_HOUR for hour in range(HOURS_PER_DAY)],
                "temperature_2m": [weather.temp_c for weather in hours],
                "relative_humidity_2m": [weather.humidity for weather in hours],
                "wind_speed_10m": [weather.wind_ms for weather in hours],
                "wind_direction_10m": [weather.wind_deg for weather in hours],
            },
        }
        return httpx.Response(200, json=body)
