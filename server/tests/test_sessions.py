import gzip
import json
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.session_bodies import create_manual_body, create_recorded_body
from firstlot.kit.models import get_current_time
from firstlot.models import SessionRecording
from tests.support.actor import create_track_body, get_error, get_json

GZIP_HEADERS = {"Content-Type": "application/json", "Content-Encoding": "gzip"}
MAX_REFERENCE_BYTES = 250_000
TRIM = {"startTimeMs": 10_000, "endTimeMs": 100_000}


def compress_body(body):
    return gzip.compress(json.dumps(body, separators=(",", ":")).encode(), compresslevel=6)


def create_trim_body():
    analysis = create_recorded_body("", duration_s=90)
    return {"trim": TRIM, "metrics": analysis["metrics"], "breakdown": analysis["breakdown"]}


@pytest.fixture
def body(horse_id):
    return create_recorded_body(horse_id)


class TestUpload:
    def test_details_return_the_recording_unchanged(self, trainer, body):
        trainer.post("/sessions", content=compress_body(body), headers=GZIP_HEADERS)

        details = get_json(trainer.get(f"/sessions/{body['id']}"))

        for field in ("samples", "strideEvents", "dropouts", "stopTimeMs", "startedAt"):
            assert details[field] == body[field]

    def test_concurrent_retries_store_one_session(self, trainer, body):
        with ThreadPoolExecutor() as executor:
            responses = list(executor.map(lambda _: trainer.post("/sessions", body), range(6)))

        assert {response.status_code for response in responses} == {201}
        assert len(trainer.sync()["sessions"]) == 1

    def test_reference_session_is_under_250_kb(self, db, trainer, horse_id):
        content = compress_body(create_recorded_body(horse_id, duration_s=30 * 60))

        get_json(trainer.post("/sessions", content=content, headers=GZIP_HEADERS))

        stored_bytes = db.scalar(select(func.length(SessionRecording.compressed_columns)))
        assert max(len(content), stored_bytes) < MAX_REFERENCE_BYTES

    def test_four_hour_session_with_four_limbs_fits(self, trainer, horse_id):
        # Twice the duration gives the stride count of four hours at a gallop.
        content = compress_body(create_recorded_body(horse_id, duration_s=2 * 4 * 3600))

        assert trainer.post("/sessions", content=content, headers=GZIP_HEADERS).status_code == 201

    def test_accepts_a_session_whose_track_was_deleted(self, trainer, horse_id):
        track = get_json(trainer.post("/tracks", create_track_body()))
        trainer.delete(f"/tracks/{track['id']}")

        assert trainer.create_session(horse_id, trackId=track["id"])["trackId"] is None

    def test_accepts_a_session_whose_rider_was_deleted(self, trainer, jockey, horse_id):
        jockey.delete("/account")

        assert trainer.create_session(horse_id, riderId=jockey.membership_id)["riderId"] is None

    def test_accepts_a_session_of_a_phone_whose_clock_was_reset(self, trainer, body):
        times = {"startedAt": "1970-01-01T00:05:00Z", "endedAt": "1970-01-01T00:15:00Z"}

        response = trainer.post("/sessions", body | times | {"localDate": "1969-12-31"})

        assert response.status_code == 201

    def test_drops_a_rider_of_another_stable(self, api, trainer, horse_id):
        session = trainer.create_session(horse_id, riderId=api.create_trainer().membership_id)

        assert session["riderName"] is None

    def test_deleted_horse_has_a_distinct_error(self, trainer, horse_id, body):
        trainer.delete(f"/horses/{horse_id}")

        assert get_error(trainer.post("/sessions", body)) == "horse_not_found horseId"

    def test_refused_session_can_be_sent_for_another_horse(self, trainer, horse_id, body):
        trainer.delete(f"/horses/{horse_id}")
        trainer.post("/sessions", body)

        response = trainer.post("/sessions", body | {"horseId": trainer.create_horse()["id"]})

        assert response.status_code == 201

    def test_refuses_a_session_under_60_s(self, trainer, horse_id):
        response = trainer.post("/sessions", create_recorded_body(horse_id, duration_s=59))

        assert get_error(response) == "validation_failed metrics"

    def test_recording_needs_samples(self, trainer, body):
        response = trainer.post("/sessions", body | {"samples": None})

        assert get_error(response) == "validation_failed samples"


class TestManualEntry:
    def test_has_no_recording(self, trainer, horse_id):
        session = get_json(trainer.post("/sessions", create_manual_body(horse_id)))

        details = get_json(trainer.get(f"/sessions/{session['id']}"))

        assert (details["samples"], details["breakdown"]) == (None, None)

    def test_needs_an_intensity(self, trainer, horse_id):
        response = trainer.post("/sessions", create_manual_body(horse_id) | {"gapIntensity": None})

        assert get_error(response) == "validation_failed gapIntensity"

    def test_cannot_be_trimmed(self, trainer, horse_id):
        session = get_json(trainer.post("/sessions", create_manual_body(horse_id)))

        response = trainer.patch(f"/sessions/{session['id']}", create_trim_body())

        assert get_error(response) == "validation_failed trim"


class TestCorrections:
    @pytest.fixture
    def path(self, trainer, body):
        return f"/sessions/{get_json(trainer.post('/sessions', body))['id']}"

    def test_moves_to_another_horse(self, trainer, path):
        other_id = trainer.create_horse()["id"]

        assert get_json(trainer.patch(path, {"horseId": other_id}))["horseId"] == other_id

    def test_cannot_move_to_another_stable(self, api, trainer, path):
        response = trainer.patch(path, {"horseId": api.create_trainer().create_horse()["id"]})

        assert get_error(response) == "horse_not_found horseId"

    def test_changes_to_different_fields_are_both_kept(self, trainer, path):
        trainer.patch(path, {"notes": "Pulled up well"})

        session = get_json(trainer.patch(path, {"trackCondition": "soft5"}))

        assert (session["notes"], session["trackCondition"]) == ("Pulled up well", "soft5")

    def test_trim_replaces_the_analysis_and_keeps_the_recording(self, trainer, path, body):
        trainer.patch(path, create_trim_body())

        details = get_json(trainer.get(path))

        assert (details["trim"], details["metrics"]["durationMs"]) == (TRIM, 90_000)
        assert len(details["breakdown"]["sectionals"]) == 1
        assert details["samples"] == body["samples"]

    def test_trim_needs_a_new_analysis(self, trainer, path):
        assert get_error(trainer.patch(path, {"trim": TRIM})) == "validation_failed breakdown"


class TestJockey:
    def test_is_the_rider_by_default(self, jockey, horse_id):
        assert jockey.create_session(horse_id)["riderName"] == "Demo Jockey"

    def test_cannot_name_another_rider(self, trainer, jockey, body):
        response = jockey.post("/sessions", body | {"riderId": trainer.membership_id})

        assert get_error(response) == "forbidden"

    def test_can_edit_their_own_session(self, jockey, horse_id):
        path = f"/sessions/{jockey.create_session(horse_id)['id']}"

        assert jockey.patch(path, {"notes": "Hung left"}).status_code == 200

    @pytest.mark.parametrize("method", ["PATCH", "DELETE"])
    def test_cannot_change_another_riders_session(self, trainer, jockey, horse_id, method):
        trainer.assign_horse(jockey, horse_id)
        path = f"/sessions/{trainer.create_session(horse_id)['id']}"

        assert get_error(jockey.request(method, path, {"notes": "Changed"})) == "forbidden"

    def test_cannot_read_a_session_by_repeating_its_id(self, trainer, jockey, body):
        trainer.post("/sessions", body)

        assert get_error(jockey.post("/sessions", body)) == "id_conflict id"

    def test_can_upload_a_session_started_before_revocation(self, trainer, jockey, body):
        trainer.revoke(jockey)

        assert jockey.post("/sessions", body).status_code == 201

    def test_can_upload_after_revocation_with_a_clock_that_is_ahead(self, trainer, jockey, body):
        started_at = get_current_time() + timedelta(days=1)
        ended_at = (started_at + timedelta(minutes=10)).isoformat()
        times = {"startedAt": started_at.isoformat(), "endedAt": ended_at, "sentAt": ended_at}
        trainer.revoke(jockey)

        assert jockey.post("/sessions", body | times).status_code == 201

    def test_retry_after_revocation_does_not_reveal_new_notes(self, trainer, jockey, body):
        jockey.post("/sessions", body)
        trainer.revoke(jockey)
        trainer.patch(f"/sessions/{body['id']}", {"notes": "Private"})

        assert get_json(jockey.post("/sessions", body))["notes"] == ""


def test_revoked_owner_cannot_upload(trainer, owner, body):
    trainer.revoke(owner)

    assert get_error(owner.post("/sessions", body)) == "membership_revoked"
