"""What every record that can be created offline must survive."""

import pytest

from dev.session_bodies import create_recorded_body
from tests.support.actor import (
    create_horse_body,
    create_hrv_body,
    create_sensor_body,
    create_sensor_set_body,
    create_track_body,
    get_error,
    get_ids,
    get_json,
)

BODY_FACTORIES = {
    "/horses": lambda _: create_horse_body(),
    "/tracks": lambda _: create_track_body(),
    "/sensors": lambda _: create_sensor_body(),
    "/sensor-sets": lambda _: create_sensor_set_body(),
    "/sessions": create_recorded_body,
    "/hrv-readings": create_hrv_body,
}
all_paths = pytest.mark.parametrize("path", BODY_FACTORIES)


@pytest.fixture
def body(trainer, horse_id, path):
    body = BODY_FACTORIES[path](horse_id)
    get_json(trainer.post(path, body))
    return body


@all_paths
def test_retried_create_changes_nothing(trainer, path, body):
    page = trainer.sync()

    assert get_json(trainer.post(path, body))["id"] == body["id"]
    assert trainer.sync(page)["cursor"] == page["cursor"]


@all_paths
def test_create_retried_after_deletion_does_not_restore_the_record(trainer, path, body):
    trainer.delete(f"{path}/{body['id']}")

    assert get_error(trainer.post(path, body)) == "record_deleted"


@all_paths
def test_retried_deletion_succeeds(trainer, path, body):
    trainer.delete(f"{path}/{body['id']}")

    assert trainer.delete(f"{path}/{body['id']}").status_code == 204


@all_paths
def test_deletion_reaches_other_phones(trainer, path, body):
    page = trainer.sync()

    trainer.delete(f"{path}/{body['id']}")

    assert get_ids(trainer.sync(page)["deletions"]) == {body["id"]}


@pytest.mark.parametrize("path", sorted(BODY_FACTORIES.keys() - {"/hrv-readings"}))
def test_deletion_wins_over_an_update(trainer, path, body):
    trainer.delete(f"{path}/{body['id']}")

    assert get_error(trainer.patch(f"{path}/{body['id']}", {})) == "record_deleted"


@all_paths
def test_another_stable_cannot_take_the_id(api, path, body):
    assert get_error(api.create_trainer().post(path, body)) == "id_conflict id"
