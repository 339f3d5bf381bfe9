from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import update

from firstlot.kit.models import get_current_time
from firstlot.models import Membership
from tests.support.actor import create_hrv_body, get_error, get_json

EMAIL = "invited@example.com"


def redeem_code(user, code):
    return user.post("/invites/redeem", {"code": code})


@pytest.fixture
def invite(trainer):
    return trainer.invite(EMAIL)


class TestInvite:
    def test_mails_each_distinct_address_its_own_code(self, trainer, fakes):
        emails = ["a@example.com", " A@Example.com ", "b@example.com"]

        trainer.post("/memberships", {"emails": emails, "role": "owner"})

        messages = fakes.mailer.list_messages()
        assert sorted(message.to for message in messages) == ["a@example.com", "b@example.com"]
        assert messages[0].code != messages[1].code

    def test_names_the_address_that_is_already_a_member(self, trainer, jockey):
        body = {"emails": [EMAIL, jockey.email], "role": "owner"}

        assert get_error(trainer.post("/memberships", body)) == "already_member emails.1"

    def test_refused_request_mails_nobody(self, trainer, jockey, fakes):
        trainer.post("/memberships", {"emails": [EMAIL, jockey.email], "role": "owner"})

        assert fakes.mailer.list_messages(EMAIL) == []

    def test_retry_keeps_one_membership(self, trainer, invite):
        assert trainer.invite(EMAIL)["id"] == invite["id"]

    def test_change_of_role_reaches_the_horse(self, trainer, horse_id):
        invite = trainer.invite(EMAIL, "jockey", [horse_id])
        page = trainer.sync()

        trainer.invite(EMAIL, "owner", [horse_id])

        [horse] = trainer.sync(page)["horses"]
        assert (horse["riderIds"], horse["ownerIds"]) == ([], [invite["id"]])

    def test_refuses_another_stables_horse(self, api, horse_id):
        body = {"emails": [EMAIL], "role": "owner", "horseIds": [horse_id]}

        response = api.create_trainer().post("/memberships", body)

        assert get_error(response) == "horse_not_found horseIds"

    def test_resend_invalidates_the_previous_code(self, api, trainer, invite):
        previous_code = api.get_code(EMAIL)

        trainer.post(f"/memberships/{invite['id']}/resend")

        assert get_error(redeem_code(api.create_user(), previous_code)) == "invalid_code code"

    def test_resend_refuses_an_active_member(self, trainer, jockey):
        response = trainer.post(f"/memberships/{jockey.membership_id}/resend")

        assert get_error(response) == "invite_not_pending"


@pytest.mark.usefixtures("invite")
class TestRedeem:
    def test_ignores_case_spaces_and_dashes(self, api, trainer):
        code = f" {api.get_code(EMAIL).lower().replace('-', ' ')} "

        membership = get_json(redeem_code(api.create_user(), code))

        assert (membership["stableId"], membership["role"]) == (trainer.stable_id, "jockey")

    def test_code_works_once_under_concurrent_requests(self, api):
        users, code = [api.create_user() for _ in range(5)], api.get_code(EMAIL)

        with ThreadPoolExecutor() as executor:
            responses = list(executor.map(lambda user: redeem_code(user, code), users))

        assert sum(response.is_success for response in responses) == 1

    def test_retry_after_a_lost_response_succeeds(self, api, invite):
        user, code = api.create_user(), api.get_code(EMAIL)
        redeem_code(user, code)

        assert get_json(redeem_code(user, code))["id"] == invite["id"]

    def test_code_expires(self, api, db):
        db.execute(update(Membership).values(invite_expires_at=get_current_time()))

        assert get_error(redeem_code(api.create_user(), api.get_code(EMAIL))) == "invalid_code code"

    def test_refuses_an_existing_member(self, api, trainer):
        assert get_error(redeem_code(trainer, api.get_code(EMAIL))) == "already_member code"

    def test_person_can_belong_to_several_stables(self, api):
        other_trainer = api.create_trainer()

        redeem_code(other_trainer, api.get_code(EMAIL))

        memberships = get_json(other_trainer.get("/account"))["memberships"]
        assert {membership["role"] for membership in memberships} == {"trainer", "jockey"}


class TestRevoke:
    def test_invalidates_a_pending_code(self, api, trainer, invite):
        trainer.post(f"/memberships/{invite['id']}/revoke")

        assert get_error(redeem_code(api.create_user(), api.get_code(EMAIL))) == "invalid_code code"

    def test_removes_the_stable_from_the_account(self, trainer, jockey):
        trainer.revoke(jockey)

        assert get_json(jockey.get("/account"))["memberships"] == []

    def test_removes_the_member_from_their_horses(self, trainer, owner):
        page = trainer.sync()

        trainer.revoke(owner)

        assert trainer.sync(page)["horses"][0]["ownerIds"] == []

    def test_refuses_the_trainer(self, trainer):
        response = trainer.post(f"/memberships/{trainer.membership_id}/revoke")

        assert get_error(response) == "forbidden"

    def test_new_invite_gives_no_access_before_it_is_redeemed(self, trainer, jockey):
        trainer.revoke(jockey)

        trainer.invite(jockey.email)

        assert get_error(jockey.get("/sync")) == "membership_revoked"

    def test_returning_jockey_regains_their_sessions(self, api, trainer, jockey, horse_id):
        session = jockey.create_session(horse_id)
        trainer.revoke(jockey)
        trainer.invite(jockey.email)

        redeem_code(jockey, api.get_code(jockey.email))

        assert jockey.get(f"/sessions/{session['id']}").status_code == 200

    def test_another_account_does_not_inherit_the_history(self, api, trainer, jockey, horse_id):
        jockey.create_session(horse_id)
        jockey.post("/hrv-readings", create_hrv_body(horse_id))
        trainer.revoke(jockey)
        trainer.invite(jockey.email)
        successor = api.create_user()
        successor.stable_id = trainer.stable_id

        redeem_code(successor, api.get_code(jockey.email))

        page = successor.sync()
        assert (page["sessions"], page["hrvReadings"]) == ([], [])

    def test_jockey_who_rejoins_by_another_address_can_upload(self, api, trainer, jockey, horse_id):
        trainer.revoke(jockey)
        invite = trainer.invite(EMAIL)
        redeem_code(jockey, api.get_code(EMAIL))

        session = jockey.create_session(horse_id, riderId=jockey.membership_id)

        assert session["riderId"] == invite["id"]


def test_assigning_a_horse_twice_lists_it_once(trainer, jockey, horse_id):
    trainer.assign_horse(jockey, horse_id)

    assert trainer.assign_horse(jockey, horse_id)["horseIds"] == [horse_id]
