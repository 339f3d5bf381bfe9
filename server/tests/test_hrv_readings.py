import pytest

from firstlot.kit.codes import generate_id
from tests.support.actor import create_hrv_body, get_error, get_ids, get_json


@pytest.fixture
def reading(trainer, horse_id):
    return get_json(trainer.post("/hrv-readings", create_hrv_body(horse_id)))


def test_newer_reading_replaces_that_of_the_same_date(trainer, horse_id, reading):
    page = trainer.sync()
    newer = create_hrv_body(horse_id, measuredAt="2026-03-02T18:30:00Z")

    trainer.post("/hrv-readings", newer)

    changes = trainer.sync(page)
    assert get_ids(changes["hrvReadings"]) == {newer["id"]}
    assert get_ids(changes["deletions"]) == {reading["id"]}


def test_older_reading_that_syncs_late_is_dropped(trainer, horse_id, reading):
    older = create_hrv_body(horse_id, measuredAt="2026-03-02T17:30:00Z")

    assert get_error(trainer.post("/hrv-readings", older)) == "record_deleted"
    assert get_ids(trainer.sync()["hrvReadings"]) == {reading["id"]}


def test_reading_of_another_date_is_added(trainer, horse_id, reading):
    trainer.post("/hrv-readings", create_hrv_body(horse_id, date="2026-03-04"))

    assert len(trainer.sync()["hrvReadings"]) == 2


def test_reading_of_a_missing_horse_is_refused(trainer):
    response = trainer.post("/hrv-readings", create_hrv_body(generate_id()))

    assert get_error(response) == "horse_not_found horseId"


def test_jockey_cannot_delete_the_trainers_reading(trainer, jockey, horse_id, reading):
    trainer.assign_horse(jockey, horse_id)

    assert get_error(jockey.delete(f"/hrv-readings/{reading['id']}")) == "forbidden"
