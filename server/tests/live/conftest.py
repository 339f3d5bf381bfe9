import socket

import pytest
import uvicorn

from tests.live.phone import LivePhone


@pytest.fixture(scope="package")
def live_url(shared_client):
    """Serve the app on a loopback port, on the event loop that already runs its lifespan."""
    server = uvicorn.Server(uvicorn.Config(shared_client.app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        serving = shared_client.portal.start_task_soon(server.serve, [listener])
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        serving.result()


@pytest.fixture
def connect(api, live_url):
    phones = []

    def connect_phone(actor, mode, url=live_url, **auth_overrides):
        phone = LivePhone(api.client.portal)
        phones.append(phone)
        auth = {"token": actor.token, "stableId": actor.stable_id, "mode": mode}
        phone.connect(url, auth | auth_overrides)
        return phone

    yield connect_phone
    for phone in phones:
        phone.disconnect()


@pytest.fixture
def rider(connect, jockey):
    return connect(jockey, "publish")


@pytest.fixture
def viewer(connect, trainer):
    """The trainer's phone, after the initial replay."""
    phone = connect(trainer, "view")
    phone.receive_state()
    return phone
