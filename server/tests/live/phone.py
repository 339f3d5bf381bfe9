from functools import partial
from queue import SimpleQueue
from threading import Event

import socketio

from dev.live_bodies import create_metrics_body, create_start_body

TIMEOUT_S = 10


class LivePhone:
    """A blocking Socket.IO client. Its network calls run on the event loop of `portal`."""

    def __init__(self, portal):
        self._portal = portal
        self._states = SimpleQueue()
        self._disconnected = Event()
        self.refusal = None
        self._client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self._client.on("session:state", self._states.put)
        self._client.on("disconnect", lambda _reason: self._disconnected.set())
        self._client.on("connect_error", self._store_refusal)

    def _store_refusal(self, error):
        self.refusal = error["message"]

    def connect(self, url, auth):
        options = {"auth": auth, "transports": ["websocket"], "wait_timeout": TIMEOUT_S}
        try:
            self._portal.call(partial(self._client.connect, url, **options))
        except socketio.exceptions.ConnectionError:
            assert self.refusal is not None

    def disconnect(self):
        self._portal.call(self._client.disconnect)

    def send_event(self, event, payload):
        """Return the error code and each refused field, or `None` when the event is accepted."""
        ack = self._portal.call(partial(self._client.call, event, payload, timeout=TIMEOUT_S))
        if (body := ack["error"]) is None:
            return None
        return " ".join([body["code"], *(item["field"] for item in body["fieldErrors"])])

    def send_metrics(self, session_id, elapsed_s=1, progress=None):
        body = create_metrics_body(session_id, elapsed_s, progress)
        return self.send_event("session:metrics", body)

    def start_session(self, horse_id, progress=None):
        """Announce a session, send its first metrics, and return the `session:start` payload."""
        start = create_start_body(horse_id)
        assert self.send_event("session:start", start) is None
        assert self.send_metrics(start["sessionId"], progress=progress) is None
        return start

    def receive_state(self):
        return self._states.get(timeout=TIMEOUT_S)

    def drain_states(self):
        """Return every state sent so far. An acknowledgement arrives after all of them."""
        self.send_event("session:stop", None)
        return [self._states.get() for _ in range(self._states.qsize())]

    def wait_for_disconnect(self):
        return self._disconnected.wait(TIMEOUT_S)
