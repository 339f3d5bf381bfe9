import gzip
import json
import tracemalloc

import pytest

from dev.session_bodies import create_recorded_body
from firstlot.api import MAX_BODY_BYTES
from firstlot.sessions.router import MAX_SESSION_BODY_BYTES
from tests.support.actor import create_horse_body, create_track_body, get_error

JSON_HEADERS = {"Content-Type": "application/json"}
GZIP_HEADERS = JSON_HEADERS | {"Content-Encoding": "gzip"}
UNSTORABLE_TEXTS = pytest.mark.parametrize("text", ["a\x00b", "a\ud800b"], ids=["nul", "surrogate"])


def post_unchecked(actor, path, body):
    """Send values that the client's own JSON encoder refuses."""
    return actor.post(path, content=json.dumps(body), headers=JSON_HEADERS)


@UNSTORABLE_TEXTS
@pytest.mark.parametrize("field", ["id", "name", "colour", "notes", "sex"])
def test_unstorable_text_names_the_horse_field(trainer, field, text):
    response = post_unchecked(trainer, "/horses", create_horse_body(**{field: text}))

    assert get_error(response) == f"validation_failed {field}"


@UNSTORABLE_TEXTS
@pytest.mark.parametrize("field", ["email", "password", "displayName"])
def test_unstorable_text_names_the_account_field(trainer, field, text):
    body = {"email": "a@example.com", "password": "long enough", "displayName": "Demo User"}

    response = post_unchecked(trainer, "/auth/signup", body | {field: text + body[field]})

    assert get_error(response) == f"validation_failed {field}"


@UNSTORABLE_TEXTS
def test_unstorable_text_names_the_session_field(trainer, horse_id, text):
    body = create_recorded_body(horse_id) | {"notes": text}

    assert get_error(post_unchecked(trainer, "/sessions", body)) == "validation_failed notes"


@UNSTORABLE_TEXTS
def test_unstorable_text_in_a_code_is_refused(trainer, text):
    assert post_unchecked(trainer, "/invites/redeem", {"code": text}).status_code == 422


@UNSTORABLE_TEXTS
def test_unstorable_text_in_a_union_tag_is_refused(trainer, text):
    response = post_unchecked(trainer, "/tracks", create_track_body(outline={"kind": text}))

    assert get_error(response) == "validation_failed outline"


@pytest.mark.parametrize("value", [float("nan"), float("inf"), -1, 10**400, "fast"])
def test_bad_number_names_its_path(trainer, horse_id, value):
    body = create_recorded_body(horse_id)
    body["metrics"]["bests"][1]["rawS"] = value

    response = post_unchecked(trainer, "/sessions", body)

    assert get_error(response) == "validation_failed metrics.bests.1.rawS"


@pytest.mark.parametrize(
    "value", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00", "2026-03-02T19:10:00"]
)
def test_bad_timestamp_names_its_field(trainer, horse_id, value):
    response = trainer.post("/sessions", create_recorded_body(horse_id) | {"startedAt": value})

    assert get_error(response) == "validation_failed startedAt"


def test_long_notes_name_their_field(trainer):
    response = trainer.post("/horses", create_horse_body(notes="x" * 10_001))

    assert get_error(response) == "validation_failed notes"


def test_markup_and_unicode_stay_text(trainer):
    notes = "<b>'; DROP TABLE horses; --\n=1+1 🐎 Zoë"

    assert trainer.create_horse(notes=notes)["notes"] == notes


@pytest.mark.parametrize("content", [b"", b"{", b"[]", b"\xff\xfe\x00", b"[" * 100_000])
def test_malformed_json_is_refused(trainer, content):
    response = trainer.post("/horses", content=content, headers=JSON_HEADERS)

    assert get_error(response) in {"bad_request", "validation_failed body"}


@pytest.mark.parametrize("content", [b"", b"not gzip", gzip.compress(b"{}" * 1000, mtime=0)[:-10]])
def test_malformed_gzip_is_refused(trainer, content):
    response = trainer.post("/sessions", content=content, headers=GZIP_HEADERS)

    assert get_error(response) == "bad_request"


@pytest.mark.parametrize(
    ("path", "limit"), [("/auth/login", MAX_BODY_BYTES), ("/sessions", MAX_SESSION_BODY_BYTES)]
)
def test_oversized_body_is_refused(trainer, path, limit):
    response = trainer.post(path, content=b" " * (limit + 1), headers=JSON_HEADERS)

    assert get_error(response) == "body_too_large"


def test_gzip_bomb_is_refused_without_being_expanded(trainer):
    content = gzip.compress(bytes(10 * MAX_SESSION_BODY_BYTES), compresslevel=1)

    tracemalloc.start()
    response = trainer.post("/sessions", content=content, headers=GZIP_HEADERS)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert get_error(response) == "body_too_large"
    assert peak_bytes < 2 * MAX_SESSION_BODY_BYTES


def test_unknown_route_has_the_error_body(trainer):
    assert get_error(trainer.get("/unknown")) == "not_found"
