"""Two server processes and a Redis server of the test's own. Run with `pytest -m redis`."""

import socket
import subprocess
from contextlib import ExitStack
from tempfile import TemporaryDirectory

import pytest

from dev.live_bodies import create_progress
from dev.server_process import start_server

pytestmark = pytest.mark.redis


@pytest.fixture(scope="module")
def redis_url():
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with (
        TemporaryDirectory() as directory,
        subprocess.Popen(command, cwd=directory, stdout=subprocess.PIPE, text=True) as process,
    ):
        try:
            assert any("Ready to accept connections" in line for line in process.stdout)
            yield f"redis://127.0.0.1:{port}"
        finally:
            process.terminate()


@pytest.fixture(scope="module")
def server_urls(shared_client, redis_url):
    settings = shared_client.app.state.settings
    environment = {
        "FIRSTLOT_REDIS_URL": redis_url,
        "FIRSTLOT_SIGNING_SECRET": settings.signing_secret.get_secret_value(),
        # Leaves the test's jobs, such as invite e-mails, to the app under `api`.
        "FIRSTLOT_JOB_POLL_INTERVAL_S": "3600",
    }
    with ExitStack() as stack:
        yield [
            stack.enter_context(start_server(settings.database_url, environment)).url
            for _ in range(2)
        ]


@pytest.fixture
def rider(connect, jockey, server_urls):
    return connect(jockey, "publish", server_urls[0])


def test_metrics_reach_a_viewer_on_another_process(connect, trainer, horse_id, server_urls, rider):
    viewer = connect(trainer, "view", server_urls[1])
    viewer.receive_state()

    session_id = rider.start_session(horse_id)["sessionId"]

    assert viewer.receive_state()["sessions"][0]["sessionId"] == session_id


def test_another_process_replays_the_latest_state(connect, trainer, horse_id, server_urls, rider):
    rider.send_metrics(rider.start_session(horse_id, create_progress())["sessionId"], elapsed_s=7)

    [session] = connect(trainer, "view", server_urls[1]).receive_state()["sessions"]

    assert (session["readings"]["elapsedS"], session["progress"]) == (7, create_progress())


def test_another_process_omits_a_stopped_session(connect, trainer, horse_id, server_urls, rider):
    rider.send_event("session:stop", rider.start_session(horse_id))

    assert connect(trainer, "view", server_urls[1]).receive_state()["sessions"] == []


def test_another_process_knows_whose_session_it_is(connect, trainer, horse_id, server_urls, rider):
    start = rider.start_session(horse_id)

    error = connect(trainer, "publish", server_urls[1]).send_event("session:start", start)

    assert error == "forbidden"


def test_revocation_by_another_process_disconnects_the_rider(trainer, jockey, rider):
    trainer.revoke(jockey)

    assert rider.wait_for_disconnect()
