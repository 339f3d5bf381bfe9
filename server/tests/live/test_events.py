import pytest

from dev.live_bodies import create_metrics_body, create_progress, create_start_body
from firstlot.live import store


def test_viewer_receives_the_metrics_with_names(trainer, rider, viewer):
    horse = trainer.create_horse(name="Midnight Ledger")

    start = rider.start_session(horse["id"])

    [session] = viewer.receive_state()["sessions"]
    assert session["readings"] == create_metrics_body(start["sessionId"])["readings"]
    assert (session["horseName"], session["riderName"]) == ("Midnight Ledger", "Demo Jockey")


@pytest.mark.parametrize(("role", "expected"), [("trainer", "Chosen"), ("jockey", "Demo Jockey")])
def test_only_a_trainer_names_the_rider(request, connect, horse_id, viewer, role, expected):
    phone = connect(request.getfixturevalue(role), "publish")
    start = create_start_body(horse_id) | {"riderName": "Chosen"}

    phone.send_event("session:start", start)
    phone.send_metrics(start["sessionId"])

    assert viewer.receive_state()["sessions"][0]["riderName"] == expected


def test_update_omits_unchanged_progress(horse_id, rider, viewer):
    session_id = rider.start_session(horse_id, create_progress())["sessionId"]

    rider.send_metrics(session_id)

    assert viewer.drain_states()[-1]["sessions"][0]["progress"] is None


def test_stop_reaches_the_viewer(horse_id, rider, viewer):
    session_id = rider.start_session(horse_id)["sessionId"]

    rider.send_event("session:stop", {"sessionId": session_id})

    assert viewer.drain_states()[-1]["endedSessionIds"] == [session_id]


def test_second_session_on_a_connection_ends_the_first(connect, trainer, horse_id, rider):
    rider.start_session(horse_id)

    second_id = rider.start_session(horse_id)["sessionId"]

    replay = connect(trainer, "view").receive_state()
    assert [session["sessionId"] for session in replay["sessions"]] == [second_id]


def test_other_stables_receive_nothing(api, connect, horse_id, rider):
    other_viewer = connect(api.create_trainer(), "view")

    rider.start_session(horse_id)

    assert [state["sessions"] for state in other_viewer.drain_states()] == [[]]


def test_riders_receive_nothing(api, connect, trainer, horse_id, rider):
    other_rider = connect(api.create_member(trainer, "jockey"), "publish")

    rider.start_session(horse_id)

    assert other_rider.drain_states() == []


class TestReplay:
    def test_holds_only_the_latest_readings(self, connect, trainer, horse_id, rider):
        session_id = rider.start_session(horse_id)["sessionId"]
        for elapsed_s in (2, 3, 4):
            rider.send_metrics(session_id, elapsed_s)

        [replay] = connect(trainer, "view").drain_states()

        assert [session["readings"]["elapsedS"] for session in replay["sessions"]] == [4]

    def test_holds_the_last_progress(self, connect, trainer, horse_id, rider):
        rider.send_metrics(rider.start_session(horse_id, create_progress())["sessionId"])

        [session] = connect(trainer, "view").receive_state()["sessions"]

        assert session["progress"] == create_progress()

    def test_holds_a_session_whose_rider_lost_signal(self, connect, trainer, horse_id, rider):
        rider.start_session(horse_id)
        rider.disconnect()

        assert len(connect(trainer, "view").receive_state()["sessions"]) == 1

    def test_omits_a_stopped_session(self, connect, trainer, horse_id, rider):
        rider.send_event("session:stop", rider.start_session(horse_id))

        assert connect(trainer, "view").receive_state()["sessions"] == []

    def test_omits_an_expired_session(self, monkeypatch, connect, trainer, horse_id, rider):
        rider.start_session(horse_id)
        monkeypatch.setattr(store, "EXPIRY_S", 0)

        assert connect(trainer, "view").receive_state()["sessions"] == []


class TestOwnership:
    @pytest.mark.parametrize("event", ["session:start", "session:metrics", "session:stop"])
    def test_another_rider_is_refused(self, api, connect, trainer, horse_id, rider, event):
        start = rider.start_session(horse_id)
        other_rider = connect(api.create_member(trainer, "jockey"), "publish")

        payload = start | create_metrics_body(start["sessionId"])

        assert other_rider.send_event(event, payload) == "forbidden"

    def test_rider_resumes_on_a_new_connection(self, connect, jockey, horse_id, rider):
        start = rider.start_session(horse_id)
        reconnected_rider = connect(jockey, "publish")

        reconnected_rider.send_event("session:start", start)

        assert reconnected_rider.send_metrics(start["sessionId"]) is None

    def test_horse_of_another_stable_is_refused(self, api, rider):
        start = create_start_body(api.create_trainer().create_horse()["id"])

        assert rider.send_event("session:start", start) == "horse_not_found"


class TestValidation:
    @pytest.mark.parametrize("heart_rate", [-1, "fast", float("nan")])
    def test_invalid_reading_names_its_field(self, horse_id, rider, heart_rate):
        body = create_metrics_body(rider.start_session(horse_id)["sessionId"])
        body["readings"]["heartRate"] = heart_rate

        assert rider.send_event("session:metrics", body) == "validation_failed readings.heartRate"

    @pytest.mark.parametrize("payload", [None, "text", [1], {}])
    def test_malformed_payload_is_refused(self, rider, payload):
        assert rider.send_event("session:start", payload).startswith("validation_failed")

    def test_oversized_trace_is_refused(self, horse_id, rider):
        progress = create_progress()
        progress["trace"] *= 2

        error = rider.send_metrics(rider.start_session(horse_id)["sessionId"], progress=progress)

        assert error == "validation_failed progress.trace"
