import pytest

from tests.support.actor import create_horse_body, create_hrv_body, get_error, get_json


@pytest.mark.parametrize("name", ["sea mist", "  SEA  Mist "])
def test_name_is_unique_ignoring_case_and_spaces(trainer, name):
    trainer.create_horse(name="Sea Mist")

    response = trainer.post("/horses", create_horse_body(name=name))

    assert get_error(response) == "duplicate_name name"


@pytest.mark.parametrize("name", ["Zo\u00eb\u2019s Gift", "Zoe\u0308's Gift"])
def test_name_is_unique_across_keyboards(trainer, name):
    trainer.create_horse(name="Zo\u00eb's Gift")

    response = trainer.post("/horses", create_horse_body(name=name))

    assert get_error(response) == "duplicate_name name"


def test_rename_refuses_a_duplicate(trainer, horse_id):
    trainer.create_horse(name="Sea Mist")

    response = trainer.patch(f"/horses/{horse_id}", {"name": "Sea Mist"})

    assert get_error(response) == "duplicate_name name"


def test_rename_can_change_only_the_case(trainer):
    horse = trainer.create_horse(name="sea mist")

    renamed = get_json(trainer.patch(f"/horses/{horse['id']}", {"name": "Sea Mist"}))

    assert renamed["name"] == "Sea Mist"


def test_another_stable_can_use_the_name(api, trainer):
    trainer.create_horse(name="Sea Mist")

    assert api.create_trainer().create_horse(name="Sea Mist")["name"] == "Sea Mist"


@pytest.mark.parametrize("name", ["", "   ", "x" * 41, None])
def test_name_has_1_to_40_characters(trainer, horse_id, name):
    response = trainer.patch(f"/horses/{horse_id}", {"name": name})

    assert get_error(response) == "validation_failed name"


@pytest.mark.parametrize(("country", "expected"), [("AU", "southern"), ("UK", "northern")])
def test_hemisphere_defaults_from_the_country(trainer, country, expected):
    trainer.patch(f"/stables/{trainer.stable_id}", {"country": country})

    assert trainer.create_horse()["foalingHemisphere"] == expected


def test_update_changes_only_the_fields_sent(trainer):
    horse = trainer.create_horse(sex="filly", colour="bay")

    updated = get_json(trainer.patch(f"/horses/{horse['id']}", {"colour": None}))

    assert (updated["sex"], updated["colour"]) == ("filly", None)


def test_deletion_removes_sessions_and_readings(trainer, horse_id):
    session = trainer.create_session(horse_id)
    reading = get_json(trainer.post("/hrv-readings", create_hrv_body(horse_id)))
    page = trainer.sync()

    trainer.delete(f"/horses/{horse_id}")

    deletions = {item["collection"]: item["id"] for item in trainer.sync(page)["deletions"]}
    assert deletions == {
        "horses": horse_id,
        "sessions": session["id"],
        "hrvReadings": reading["id"],
    }


def test_deletion_removes_files(settings, trainer, horse_id):
    directory = settings.file_directory / trainer.stable_id / horse_id
    directory.mkdir(parents=True)

    trainer.delete(f"/horses/{horse_id}")

    assert not directory.exists()
