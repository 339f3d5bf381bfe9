"""Schemathesis, seeded and short, against the dev entry on loopback."""

import httpx
import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.database import SERVER_DIRECTORY, create_temporary_database
from dev.server_process import create_horse, sign_up_trainer, start_server
from dev.session_bodies import create_recorded_body
from tests.support.actor import create_sensor_body, create_sensor_set_body, create_track_body

EXAMPLE_COUNT = 10
TIMEOUT_S = 60
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

config = schemathesis.Config.from_dict(
    {"generation": {"deterministic": True}, "phases": {"coverage": {"enabled": False}}}
)
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)


@pytest.fixture(scope="module")
def server():
    with create_temporary_database() as database_url, start_server(database_url) as server:
        yield server


@pytest.fixture
def client(server):
    """A new trainer for each operation, since some of them revoke the token."""
    with httpx.Client(base_url=server.url, timeout=TIMEOUT_S) as client:
        sign_up_trainer(client)
        yield client


@pytest.fixture
def record_ids(client):
    """Existing ids by resource, so that generated requests get past the lookups."""
    horse_id = create_horse(client)
    bodies = {
        "tracks": create_track_body(),
        "sensors": create_sensor_body(),
        "sensor-sets": create_sensor_set_body(),
        "sessions": create_recorded_body(horse_id),
    }
    for resource, body in bodies.items():
        client.post(f"/{resource}", json=body).raise_for_status()
    invite = client.post("/memberships", json={"emails": ["a@example.com"], "role": "jockey"})
    return {resource: body["id"] for resource, body in bodies.items()} | {
        "horses": horse_id,
        "stables": client.params["stableId"],
        "memberships": invite.json()[0]["id"],
    }


@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_conforms_to_the_schema(case, server, client, record_ids):
    resource = case.path.split("/")[1]
    if "{id}" in case.path and resource in record_ids:
        case.path_parameters["id"] = record_ids[resource]
    if isinstance(case.body, dict) and "horseId" in case.body:
        case.body["horseId"] = record_ids["horses"]

    response = case.call(
        base_url=server.url,
        headers={"Authorization": client.headers["Authorization"]},
        params={"stableId": record_ids["stables"]},
        timeout=TIMEOUT_S,
    )

    case.validate_response(response, checks=CHECKS)
