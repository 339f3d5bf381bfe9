import pytest

from firstlot.kit.codes import generate_id
from tests.support.actor import create_sensor_body, create_sensor_set_body, get_ids, get_json


class TestPairingOnTwoPhones:
    @pytest.fixture
    def first_sensor(self, trainer):
        body = create_sensor_body(serialNumber="174630000192", limb="LF")
        return get_json(trainer.post("/sensors", body))

    @pytest.fixture
    def second_body(self, jockey, first_sensor):
        body = create_sensor_body(serialNumber=first_sensor["serialNumber"], name="Second name")
        get_json(jockey.post("/sensors", body))
        return body

    def test_merges_into_the_first_record(self, trainer, first_sensor, second_body):
        [sensor] = trainer.sync()["sensors"]

        assert (sensor["id"], sensor["name"], sensor["limb"]) == (
            first_sensor["id"],
            "Second name",
            "LF",
        )

    def test_retry_does_not_undo_a_later_change(self, trainer, jockey, first_sensor, second_body):
        trainer.patch(f"/sensors/{first_sensor['id']}", {"name": "Later name"})

        assert get_json(jockey.post("/sensors", second_body))["name"] == "Later name"

    def test_update_under_the_second_id_is_forwarded(self, jockey, first_sensor, second_body):
        sensor = get_json(jockey.patch(f"/sensors/{second_body['id']}", {"limb": "RH"}))

        assert (sensor["id"], sensor["limb"]) == (first_sensor["id"], "RH")

    def test_deletion_under_the_second_id_is_forwarded(self, jockey, second_body):
        jockey.delete(f"/sensors/{second_body['id']}")

        assert jockey.sync()["sensors"] == []


def test_forgotten_sensor_can_be_paired_again(trainer):
    first = get_json(trainer.post("/sensors", create_sensor_body(serialNumber="A1")))
    trainer.delete(f"/sensors/{first['id']}")

    second = get_json(trainer.post("/sensors", create_sensor_body(serialNumber="A1")))

    assert get_ids(trainer.sync()["sensors"]) == {second["id"]}


def test_unknown_sensor_set_is_stored_as_null(trainer):
    sensor = get_json(trainer.post("/sensors", create_sensor_body(sensorSetId=generate_id())))

    assert sensor["sensorSetId"] is None


def test_deleting_a_set_keeps_its_sensors(trainer):
    sensor_set = get_json(trainer.post("/sensor-sets", create_sensor_set_body()))
    trainer.post("/sensors", create_sensor_body(sensorSetId=sensor_set["id"]))
    page = trainer.sync()

    trainer.delete(f"/sensor-sets/{sensor_set['id']}")

    assert [sensor["sensorSetId"] for sensor in trainer.sync(page)["sensors"]] == [None]
