from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from dev.session_bodies import create_manual_body, create_recorded_body
from firstlot.app import create_app
from firstlot.cli import main
from tests.support.actor import create_horse_body, get_error, get_json


def get_writable_names(trainer):
    horses = trainer.sync()["horses"]
    return [horse["name"] for horse in horses if not (horse["isReadOnly"] or horse["archived"])]


def test_lists_the_five_tiers(api):
    limits = {plan["id"]: plan["horseLimit"] for plan in get_json(api.client.get("/plans"))}

    assert limits == {"free": 1, "hobby": 3, "small": 10, "medium": 30, "large": 100}


class TestHorseLimit:
    @pytest.fixture(autouse=True)
    def use_free_plan(self, trainer, horse_id):
        trainer.set_plan("free")

    def test_refuses_a_horse_over_the_limit(self, trainer):
        assert get_error(trainer.post("/horses", create_horse_body())) == "horse_limit_reached"

    def test_accepts_a_retried_create_at_the_limit(self, trainer, horse_id):
        assert trainer.post("/horses", create_horse_body(id=horse_id)).status_code == 201

    def test_ignores_archived_horses(self, trainer, horse_id):
        trainer.patch(f"/horses/{horse_id}", {"archived": True})

        assert trainer.post("/horses", create_horse_body()).status_code == 201

    def test_refuses_to_unarchive_over_the_limit(self, trainer):
        horse = trainer.create_horse(archived=True)

        response = trainer.patch(f"/horses/{horse['id']}", {"archived": False})

        assert get_error(response) == "horse_limit_reached"

    def test_holds_under_concurrent_requests(self, trainer):
        trainer.set_plan("hobby")
        # More requests than the server has threads or connections.
        bodies = [create_horse_body() for _ in range(60)]

        with ThreadPoolExecutor(len(bodies)) as executor:
            responses = list(executor.map(lambda body: trainer.post("/horses", body), bodies))

        assert sorted(response.status_code for response in responses) == [201] * 2 + [409] * 58


class TestDowngrade:
    @pytest.fixture(autouse=True)
    def horse_ids(self, trainer):
        horse_ids = {name: trainer.create_horse(name=name)["id"] for name in ("C", "B", "A")}
        trainer.set_plan("free")
        return horse_ids

    def test_keeps_the_earliest_horse_writable(self, trainer):
        assert get_writable_names(trainer) == ["C"]

    def test_trainer_chooses_the_writable_horses(self, trainer, horse_ids):
        trainer.put("/plans/active-horses", {"horseIds": [horse_ids["A"]]})

        assert get_writable_names(trainer) == ["A"]

    def test_choice_survives_a_restored_purchase(self, trainer, horse_ids):
        trainer.put("/plans/active-horses", {"horseIds": [horse_ids["A"]]})

        trainer.set_plan("free")

        assert get_writable_names(trainer) == ["A"]

    def test_choice_cannot_exceed_the_limit(self, trainer, horse_ids):
        response = trainer.put("/plans/active-horses", {"horseIds": list(horse_ids.values())})

        assert get_error(response) == "horse_limit_reached horseIds"

    def test_archiving_makes_the_next_horse_writable(self, trainer, horse_ids):
        trainer.patch(f"/horses/{horse_ids['C']}", {"archived": True})

        assert get_writable_names(trainer) == ["B"]

    def test_upgrade_reaches_phones(self, trainer):
        page = trainer.sync()

        trainer.set_plan("hobby")

        assert [horse["isReadOnly"] for horse in trainer.sync(page)["horses"]] == [False, False]

    def test_read_only_horse_cannot_be_edited(self, trainer, horse_ids):
        response = trainer.patch(f"/horses/{horse_ids['A']}", {"notes": "Changed"})

        assert get_error(response) == "horse_read_only"

    def test_read_only_horse_can_be_archived(self, trainer, horse_ids):
        assert get_json(trainer.patch(f"/horses/{horse_ids['A']}", {"archived": True}))["archived"]

    def test_read_only_horse_accepts_a_recording(self, trainer, horse_ids):
        assert trainer.post("/sessions", create_recorded_body(horse_ids["A"])).status_code == 201

    def test_read_only_horse_refuses_a_manual_entry(self, trainer, horse_ids):
        response = trainer.post("/sessions", create_manual_body(horse_ids["A"]))

        assert get_error(response) == "horse_read_only"


@pytest.mark.parametrize(("status", "expected"), [("past_due", 30), ("cancelled", 1)])
def test_status_sets_the_horse_limit(trainer, status, expected):
    assert trainer.set_plan("medium", status)["horseLimit"] == expected


def test_refuses_a_receipt_that_the_store_does_not_confirm(trainer):
    response = trainer.post("/plans/purchases", {"receipt": "forged:large:active"})

    assert get_error(response) == "invalid_receipt receipt"


def test_refuses_purchases_without_a_verifier(settings, fakes, trainer):
    services = replace(fakes.create_services(), receipt_verifier=None)

    with TestClient(create_app(settings, services)) as client:
        body = {"receipt": "fake:large:active"}
        response = replace(trainer, client=client).post("/plans/purchases", body)

    assert get_error(response) == "purchase_unavailable"


class TestOperatorCommands:
    @pytest.fixture(autouse=True)
    def set_database_url(self, monkeypatch, database_url):
        monkeypatch.setenv("DATABASE_URL", database_url)

    def test_list_stables_prints_the_id(self, trainer, capsys):
        main(["list-stables", "--", trainer.email])

        assert capsys.readouterr().out == f"{trainer.stable_id}\tsmall\tactive\tDemo Stable\n"

    def test_set_plan_changes_the_limit(self, trainer):
        main(["set-plan", "large", f"--stable={trainer.stable_id}"])

        assert trainer.sync()["stable"]["entitlement"]["horseLimit"] == 100

    def test_reset_sync_invalidates_cursors(self, trainer):
        page = trainer.sync()

        main(["reset-sync"])

        assert trainer.sync(page)["isReset"]
