from datetime import timedelta

import jwt
import pytest
from sqlalchemy import select, update

from firstlot.kit.models import get_current_time
from firstlot.models import Model, User
from tests.support.actor import Actor, get_error, get_json
from tests.support.api import PASSWORD

NEW_PASSWORD = "a different password"


def sign_up(api, email="trainer@example.com", password=PASSWORD):
    body = {"email": email, "password": password, "displayName": "Demo Trainer"}
    return api.client.post("/auth/signup", json=body)


class TestSignUp:
    def test_returns_a_working_token(self, api):
        token = get_json(sign_up(api))["token"]

        account = get_json(Actor(api.client, token).get("/account"))

        assert account["user"]["email"] == "trainer@example.com"

    def test_stores_an_argon2_hash(self, api, db):
        sign_up(api)

        assert db.scalar(select(User.password_hash)).startswith("$argon2id$")

    def test_refuses_a_taken_email_in_any_case(self, api, trainer):
        assert get_error(sign_up(api, f" {trainer.email.upper()} ")) == "email_taken email"

    def test_refuses_a_short_password_without_echoing_it(self, api):
        response = sign_up(api, password="s3cr3t")

        assert get_error(response) == "validation_failed password"
        assert "s3cr3t" not in response.text


class TestLogIn:
    def test_ignores_case_and_surrounding_spaces(self, api, trainer):
        memberships = get_json(api.log_in(f" {trainer.email.upper()} "))["memberships"]

        assert [item["stableId"] for item in memberships] == [trainer.stable_id]

    def test_ignores_the_unicode_form_of_the_password(self, api):
        sign_up(api, password="caf\u00e9 au lait")

        assert api.log_in("trainer@example.com", "cafe\u0301 au lait").status_code == 200

    def test_answers_a_wrong_password_like_an_unknown_email(self, api, trainer):
        wrong_password = api.log_in(trainer.email, "wrong")
        unknown_email = api.log_in("unknown@example.com")

        assert get_error(wrong_password) == "invalid_credentials"
        assert wrong_password.json() == unknown_email.json()


class TestTokens:
    def test_logout_revokes_the_token(self, trainer):
        trainer.post("/auth/logout")

        assert get_error(trainer.get("/account")) == "unauthorized"

    def test_logout_keeps_other_phones_signed_in(self, api, trainer):
        other_phone = Actor(api.client, get_json(api.log_in(trainer.email))["token"])

        trainer.post("/auth/logout")

        assert other_phone.get("/account").status_code == 200

    def test_refuses_another_signature(self, api, trainer):
        claims = jwt.decode(trainer.token, options={"verify_signature": False})
        token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"), algorithm="HS256")

        assert get_error(Actor(api.client, token).get("/account")) == "unauthorized"

    def test_refuses_an_expired_token(self, api, settings):
        settings.token_lifetime_days = -1

        assert get_error(api.create_user().get("/account")) == "unauthorized"


class TestPasswordReset:
    @pytest.fixture
    def code(self, api, trainer):
        api.client.post("/auth/password-reset", json={"email": trainer.email})
        return api.get_code(trainer.email)

    def confirm_reset(self, user, code):
        body = {"email": user.email, "code": code, "password": NEW_PASSWORD}
        return user.post("/auth/password-reset/confirm", body)

    def test_sets_the_password(self, api, trainer, code):
        self.confirm_reset(trainer, f" {code.lower()} ")

        assert api.log_in(trainer.email, NEW_PASSWORD).status_code == 200

    def test_revokes_existing_tokens(self, trainer, code):
        self.confirm_reset(trainer, code)

        assert get_error(trainer.get("/account")) == "unauthorized"

    def test_code_works_once(self, trainer, code):
        self.confirm_reset(trainer, code)

        assert get_error(self.confirm_reset(trainer, code)) == "invalid_code code"

    def test_code_expires(self, db, trainer, code):
        expired_at = get_current_time() - timedelta(seconds=1)
        db.execute(update(User).values(reset_code_expires_at=expired_at))

        assert get_error(self.confirm_reset(trainer, code)) == "invalid_code code"

    def test_code_does_not_reset_another_account(self, api, code):
        assert get_error(self.confirm_reset(api.create_user(), code)) == "invalid_code code"

    def test_unknown_email_succeeds_without_mail(self, api, fakes):
        response = api.client.post("/auth/password-reset", json={"email": "unknown@example.com"})

        assert response.status_code == 204
        assert fakes.mailer.list_messages() == []


def test_new_display_name_reaches_the_riders_sessions(trainer, jockey, horse_id):
    jockey.create_session(horse_id)
    page = trainer.sync()

    jockey.patch("/account", {"displayName": "Renamed Rider"})

    assert trainer.sync(page)["sessions"][0]["riderName"] == "Renamed Rider"


class TestAccountDeletion:
    def test_trainer_leaves_no_rows(self, api, trainer, horse_id):
        trainer.create_session(horse_id)
        trainer.invite("rider@example.com", horse_ids=[horse_id])

        trainer.delete("/account")

        tables = {table.name for table in Model.metadata.sorted_tables if api.count_rows(table)}
        assert tables == {"rate_limit_counters"}

    def test_trainer_leaves_no_files(self, settings, trainer, horse_id):
        directory = settings.file_directory / trainer.stable_id
        (directory / horse_id).mkdir(parents=True)

        trainer.delete("/account")

        assert not directory.exists()

    def test_members_lose_the_trainers_stable(self, trainer, jockey):
        trainer.delete("/account")

        assert get_error(jockey.get("/sync")) == "stable_not_found"

    def test_riders_sessions_stay_without_their_name(self, trainer, jockey, horse_id):
        jockey.create_session(horse_id)
        page = trainer.sync()

        jockey.delete("/account")

        [session] = trainer.sync(page)["sessions"]
        assert (session["riderId"], session["riderName"]) == (None, None)

    def test_owner_leaves_the_team_and_their_horse(self, trainer, owner):
        page = trainer.sync()

        owner.delete("/account")

        changes = trainer.sync(page)
        assert changes["deletions"] == [{"collection": "memberships", "id": owner.membership_id}]
        assert changes["horses"][0]["ownerIds"] == []
