import asyncio
from datetime import UTC, datetime

import httpx
import pytest
from pydantic import SecretStr

from firstlot.tracks.schemas import Coordinate
from firstlot.weather.client import WeatherClient
from firstlot.weather.open_meteo import WeatherDataError

TIME = datetime(2026, 3, 2, 19, 40, tzinfo=UTC)


def create_response(wind_unit="m/s", utc_offset_s=0, **hourly):
    body = {
        "utc_offset_seconds": utc_offset_s,
        "hourly_units": {"temperature_2m": "°C", "wind_speed_10m": wind_unit},
        "hourly": {
            "time": ["2026-03-02T19:00", "2026-03-02T20:00"],
            "temperature_2m": [17.0, 18.0],
            "relative_humidity_2m": [70, 65],
            "wind_speed_10m": [9.0, 36.0],
            "wind_direction_10m": [350, 360],
        }
        | hourly,
    }
    return httpx.Response(200, json=body)


def fetch_weather(response, time=TIME, requests=None):
    def respond(request):
        if requests is not None:
            requests.append(request)
        return response

    client = WeatherClient(
        "http://weather.invalid", api_key=SecretStr("key"), transport=httpx.MockTransport(respond)
    )
    return asyncio.run(client.fetch_weather(Coordinate(lat=-33.9, lon=151.23), time))


def test_reads_the_nearest_hour():
    weather = fetch_weather(create_response())

    assert dict(weather) == {"temp_c": 18, "humidity": 65, "wind_ms": 36, "wind_deg": 360}


@pytest.mark.parametrize(("unit", "expected"), [("km/h", 10), ("kn", 18.52), ("mp/h", 16.09)])
def test_converts_wind_to_metres_per_second(unit, expected):
    assert fetch_weather(create_response(unit)).wind_ms == expected


def test_applies_the_utc_offset_to_local_times():
    response = create_response(utc_offset_s=34_200, time=["2026-03-03T05:00", "2026-03-03T06:00"])

    assert fetch_weather(response).temp_c == 17


def test_humidity_is_optional():
    assert fetch_weather(create_response(relative_humidity_2m=[None, None])).humidity is None


def test_requests_the_date_of_the_nearest_hour_with_the_api_key():
    requests = []
    response = create_response(time=["2026-03-03T00:00", "2026-03-03T01:00"])

    fetch_weather(response, datetime(2026, 3, 2, 23, 45, tzinfo=UTC), requests)

    params = requests[0].url.params
    assert (params["start_date"], params["apikey"]) == ("2026-03-03", "key")


@pytest.mark.parametrize(
    "response",
    [
        pytest.param(create_response(temperature_2m=[17.0, None]), id="null value"),
        pytest.param(create_response(wind_direction_10m=[350]), id="short column"),
        pytest.param(create_response(time=["2026-03-01T19:00"]), id="other date"),
        pytest.param(create_response("furlongs"), id="unknown unit"),
        pytest.param(httpx.Response(200, json={"utc_offset_seconds": 0}), id="no hourly block"),
        pytest.param(httpx.Response(200, text='{"latitude":nan}'), id="invalid JSON"),
    ],
)
def test_unusable_data_raises_for_a_retry(response):
    with pytest.raises(WeatherDataError):
        fetch_weather(response)


@pytest.mark.parametrize("status", [400, 429, 503])
def test_service_error_raises_for_a_retry(status):
    with pytest.raises(httpx.HTTPStatusError):
        fetch_weather(httpx.Response(status, json={"error": True, "reason": "Refused"}))


def test_date_out_of_range_has_no_weather():
    body = {"error": True, "reason": "Parameter 'start_date' is out of allowed range"}

    assert fetch_weather(httpx.Response(400, json=body)) is None
