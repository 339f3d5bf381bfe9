"""Faults against a real server process, while phones upload."""

import time
from concurrent.futures import ThreadPoolExecutor, as_completed

import httpx
import pytest
from sqlalchemy import text

from dev.server_process import create_horse, sign_up_trainer, start_server
from dev.session_bodies import create_recorded_body
from tests.support.actor import get_ids

UPLOAD_COUNT = 24
PHONE_COUNT = 6
TIMEOUT_S = 60
POLL_INTERVAL_S = 0.1
FAST_RETRIES = {"FIRSTLOT_JOB_TIMEOUT_S": "1", "FIRSTLOT_JOB_POLL_INTERVAL_S": "0.1"}


@pytest.fixture
def server(database_url):
    with start_server(database_url, FAST_RETRIES) as server:
        yield server


@pytest.fixture
def client(server):
    with httpx.Client(base_url=server.url, timeout=TIMEOUT_S) as client:
        sign_up_trainer(client)
        yield client


@pytest.fixture
def bodies(client):
    horse_id = create_horse(client)
    return [create_recorded_body(horse_id, seed=seed) for seed in range(UPLOAD_COUNT)]


def upload_sessions(client, bodies, inject_fault=None):
    """Return the acknowledged ids. `inject_fault` runs after every third response."""

    def upload_session(body):
        try:
            response = client.post("/sessions", json=body)
        except httpx.TransportError:
            return None
        assert response.status_code in {201, 503}, response.text
        return body["id"] if response.is_success else None

    with ThreadPoolExecutor(PHONE_COUNT) as executor:
        uploads = [executor.submit(upload_session, body) for body in bodies]
        for count, _ in enumerate(as_completed(uploads), start=1):
            if inject_fault and count % 3 == 0:
                inject_fault()
    return {upload.result() for upload in uploads} - {None}


def list_sessions(client):
    return client.get("/sync").raise_for_status().json()["sessions"]


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_S
    while not condition():
        assert time.monotonic() < deadline, f"The condition is still false after {TIMEOUT_S} s"
        time.sleep(POLL_INTERVAL_S)


def assert_uploads_recover(client, bodies, acknowledged_ids):
    assert acknowledged_ids <= get_ids(list_sessions(client))
    upload_sessions(client, bodies)
    assert sorted(item["id"] for item in list_sessions(client)) == sorted(get_ids(bodies))
    wait_until(lambda: {item["weatherStatus"] for item in list_sessions(client)} == {"adjusted"})


def test_killed_server_loses_no_session_or_weather_lookup(database_url, server, client, bodies):
    client.put("/dev/faults", json={"weather": "hang"})

    acknowledged_ids = upload_sessions(client, bodies, server.process.kill)

    assert 0 < len(acknowledged_ids) < UPLOAD_COUNT
    with start_server(database_url, FAST_RETRIES) as restarted:
        client.base_url = restarted.url
        assert_uploads_recover(client, bodies, acknowledged_ids)


def test_terminated_database_connections_lose_no_session(engine, db, client, bodies):
    def terminate_connections():
        db.execute(
            text(
                "SELECT pg_terminate_backend(pid, 1000) FROM pg_stat_activity "
                "WHERE datname = current_database() AND pid <> pg_backend_pid()"
            )
        )

    acknowledged_ids = upload_sessions(client, bodies, terminate_connections)

    assert_uploads_recover(client, bodies, acknowledged_ids)


def test_hanging_services_do_not_block_requests(client, bodies):
    client.put("/dev/faults", json={"weather": "hang", "mail": "hang"})
    emails = [f"owner{index}@example.com" for index in range(50)]
    client.post("/memberships", json={"emails": emails, "role": "owner"}).raise_for_status()

    assert upload_sessions(client, bodies) == get_ids(bodies)
