from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from dev.session_bodies import create_manual_body, create_recorded_body
from firstlot.app import create_app
from firstlot.models import Job
from firstlot.weather.schemas import Weather
from tests.support.actor import get_json


@pytest.fixture
def body(fakes, horse_id):
    """The first sectional and best are 12 s into a 5 m/s headwind at 25 °C: 11.7 s adjusted."""
    fakes.weather.fixed_weather = Weather(temp_c=25, humidity=50, wind_ms=5, wind_deg=360)
    body = create_recorded_body(horse_id)
    body["metrics"]["bests"][0] |= {"rawS": 12, "adjustedS": 1, "bearingsDeg": [0]}
    body["breakdown"]["efforts"][0]["closingTimes"][0] |= {"rawS": 12, "bearingsDeg": [0]}
    return body


def get_adjusted_times(trainer, body):
    details = get_json(trainer.get(f"/sessions/{body['id']}"))
    breakdown = details["breakdown"]
    times = [
        details["metrics"]["bests"],
        breakdown["sectionals"],
        breakdown["furlongSectionals"],
        breakdown["efforts"][0]["closingTimes"],
    ]
    return details["weatherStatus"], {items[0]["adjustedS"] for items in times}


def test_upload_adjusts_every_kind_of_time(trainer, body):
    trainer.post("/sessions", body)

    assert get_adjusted_times(trainer, body) == ("adjusted", {11.7})


def test_lookup_sends_a_rounded_position(trainer, fakes, body):
    trainer.post("/sessions", body)

    params = fakes.weather.last_request.url.params
    assert (params["latitude"], params["longitude"]) == ("-33.91", "151.23")


def test_trim_is_adjusted_again(trainer, body):
    trainer.post("/sessions", body)
    trim = {"startTimeMs": 0, "endTimeMs": 90_000}

    changes = {"trim": trim, "metrics": body["metrics"], "breakdown": body["breakdown"]}
    get_json(trainer.patch(f"/sessions/{body['id']}", changes))

    assert get_adjusted_times(trainer, body) == ("adjusted", {11.7})


@pytest.mark.parametrize("mode", ["fail", "hang"])
def test_failed_lookup_leaves_raw_times(settings, trainer, fakes, body, mode):
    settings.job_timeout_s = 0.1
    fakes.weather.mode = mode

    trainer.post("/sessions", body)

    assert get_adjusted_times(trainer, body) == ("pending", {12})


def test_retried_lookup_reaches_phones(api, trainer, fakes, body):
    fakes.weather.mode = "fail"
    trainer.post("/sessions", body)
    page = trainer.sync()
    fakes.weather.mode = "ok"

    api.retry_jobs()

    assert trainer.sync(page)["sessions"][0]["weather"]["windMs"] == 5


def test_lookup_ends_when_the_session_is_deleted(api, trainer, fakes, body):
    fakes.weather.mode = "fail"
    trainer.post("/sessions", body)
    trainer.delete(f"/sessions/{body['id']}")

    api.retry_jobs()

    assert api.count_rows(Job) == 0


def test_session_without_a_position_has_no_weather(trainer, horse_id):
    session = get_json(trainer.post("/sessions", create_manual_body(horse_id)))

    assert session["weatherStatus"] == "unavailable"


def test_server_without_a_weather_service_leaves_raw_times(settings, fakes, trainer, body):
    services = replace(fakes.create_services(), weather_client=None)

    with TestClient(create_app(settings, services)) as client:
        replace(trainer, client=client).post("/sessions", body)

    assert get_adjusted_times(trainer, body) == ("unavailable", {12})
