from datetime import UTC, datetime

import httpx
from pydantic import SecretStr

from firstlot.tracks.schemas import Coordinate
from firstlot.weather.open_meteo import HOURLY_VARIABLES, MAX_TIME_DIFFERENCE, parse_weather
from firstlot.weather.schemas import Weather

TIMEOUT_S = 10


class WeatherClient:
    def __init__(
        self,
        url: str,
        *,
        api_key: SecretStr | None = None,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self._url = url
        self._client = httpx.AsyncClient(
            params={"apikey": api_key.get_secret_value()} if api_key else None,
            timeout=TIMEOUT_S,
            transport=transport,
        )

    async def fetch_weather(self, position: Coordinate, time: datetime) -> Weather | None:
        """Return `None` if the date is outside the service's range. Raise if a retry may help."""
        nearest_hour_date = (time + MAX_TIME_DIFFERENCE).astimezone(UTC).date().isoformat()
        response = await self._client.get(
            self._url,
            params={
                "latitude": position.lat,
                "longitude": position.lon,
                "hourly": HOURLY_VARIABLES,
                "wind_speed_unit": "ms",
                "timezone": "GMT",
                "timeformat": "unixtime",
                "start_date": nearest_hour_date,
                "end_date": nearest_hour_date,
            },
        )
        # A wrong API key is also a 400, and must be retried once the operator has corrected it.
        if response.status_code == httpx.codes.BAD_REQUEST and "_date" in response.text:
            return None
        return parse_weather(response.raise_for_status().content, time)

    async def close(self) -> None:
        await self._client.aclose()
