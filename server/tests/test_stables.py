from dataclasses import replace

from tests.support.actor import create_stable_body, create_track_body, get_error, get_json


def test_new_stable_has_its_default_track_and_the_free_plan(api):
    user, body = api.create_user(), create_stable_body()

    user.post("/stables", body)

    page = replace(user, stable_id=body["id"]).sync()
    assert page["stable"]["defaultTrackId"] == page["tracks"][0]["id"]
    assert page["stable"]["entitlement"] == {
        "plan": "free",
        "planStatus": "active",
        "horseLimit": 1,
    }


def test_retried_create_returns_the_same_membership(api):
    user, body = api.create_user(), create_stable_body()

    first, second = (get_json(user.post("/stables", body)) for _ in range(2))

    assert first == second


def test_create_refuses_the_id_of_another_stable(api, trainer):
    response = api.create_user().post("/stables", create_stable_body(id=trainer.stable_id))

    assert get_error(response) == "id_conflict id"


def test_update_reaches_members(trainer, jockey):
    page = jockey.sync()

    trainer.patch(f"/stables/{trainer.stable_id}", {"units": "imperial"})

    assert jockey.sync(page)["stable"]["units"] == "imperial"


def test_update_cannot_set_the_plan(trainer):
    stable = get_json(trainer.patch(f"/stables/{trainer.stable_id}", {"plan": "large"}))

    assert stable["entitlement"]["plan"] == "small"


def test_deleting_the_default_track_clears_it(trainer):
    trainer.delete(f"/tracks/{trainer.sync()['stable']['defaultTrackId']}")

    assert trainer.sync()["stable"]["defaultTrackId"] is None


def test_track_keeps_its_outline_and_finish_line(trainer):
    start, end = {"lat": -33.9, "lon": 151.2}, {"lat": -33.8, "lon": 151.3}
    geometry = {
        "outline": {"kind": "recorded", "points": [start, end]},
        "finishLine": {"from": start, "to": end},
    }
    body = create_track_body(outline={"kind": "oval", "lengthM": 2000, "headingDeg": 90})
    trainer.post("/tracks", body)

    track = get_json(trainer.patch(f"/tracks/{body['id']}", geometry))

    assert geometry.items() <= track.items()
