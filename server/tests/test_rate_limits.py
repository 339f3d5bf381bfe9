from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from firstlot.app import create_app
from firstlot.kit.models import get_current_time
from firstlot.models import RateLimitCounter
from tests.support.actor import get_error
from tests.support.api import PASSWORD


@pytest.fixture(autouse=True)
def lower_limits(settings):
    settings.rate_limit_per_account = 2
    settings.rate_limit_per_client = 3
    settings.rate_limit_invites = 2


@pytest.fixture
def locked_user(api):
    user = api.create_user()
    for _ in range(2):
        api.log_in(user.email, "wrong")
    return user


def test_failed_logins_lock_the_account(api, locked_user):
    response = api.log_in(locked_user.email)

    assert get_error(response) == "rate_limited"
    assert int(response.headers["Retry-After"]) > 0


def test_limit_holds_in_another_process(settings, fakes, locked_user):
    with TestClient(create_app(settings, fakes.create_services())) as client:
        body = {"email": locked_user.email, "password": PASSWORD}
        response = client.post("/auth/login", json=body)

    assert get_error(response) == "rate_limited"


def test_limit_ends_with_its_window(api, db, locked_user):
    db.execute(update(RateLimitCounter).values(expires_at=get_current_time()))

    assert api.log_in(locked_user.email).status_code == 200


def test_password_reset_unlocks_the_account(api, locked_user):
    body = {"email": locked_user.email, "password": PASSWORD}
    api.client.post("/auth/password-reset", json=body)
    code = api.get_code(locked_user.email)
    api.client.post("/auth/password-reset/confirm", json=body | {"code": code})

    assert api.log_in(locked_user.email).status_code == 200


def test_team_signs_in_behind_one_address(api):
    statuses = [api.log_in(api.create_user().email).status_code for _ in range(4)]

    assert statuses == [200] * 4


def test_one_client_is_limited_across_accounts(api):
    statuses = [api.log_in(f"user{index}@example.com").status_code for index in range(4)]

    assert statuses == [401, 401, 401, 429]


@pytest.mark.parametrize(
    "path", ["/auth/password-reset", "/auth/password-reset/confirm", "/invites/redeem"]
)
def test_concurrent_attempts_are_limited(api, path):
    user = api.create_user()
    body = {"email": user.email, "code": "AAAA-AAAA", "password": PASSWORD}

    with ThreadPoolExecutor() as executor:
        statuses = list(executor.map(lambda _: user.post(path, body).status_code, range(6)))

    assert statuses.count(429) == 4


def test_invites_are_counted_per_address(trainer):
    body = {"emails": [f"owner{index}@example.com" for index in range(3)], "role": "owner"}

    assert get_error(trainer.post("/memberships", body)) == "rate_limited"
