from datetime import timedelta

import pytest
from sqlalchemy import update

from firstlot.accounts.models import AuthToken
from firstlot.kit.models import get_current_time


@pytest.mark.parametrize(
    ("role", "mode", "expected_refusal"),
    [
        ("trainer", "view", None),
        ("trainer", "publish", None),
        ("jockey", "publish", None),
        ("jockey", "view", "forbidden"),
        ("owner", "publish", "forbidden"),
        ("owner", "view", "forbidden"),
    ],
)
def test_role_decides_which_modes_are_allowed(request, connect, role, mode, expected_refusal):
    assert connect(request.getfixturevalue(role), mode).refusal == expected_refusal


@pytest.mark.parametrize(
    ("auth_overrides", "expected_refusal"),
    [
        ({"token": "not-a-token"}, "unauthorized"),
        ({"token": None}, "validation_failed"),
        ({"stableId": "short"}, "validation_failed"),
    ],
)
def test_invalid_auth_is_refused(connect, trainer, auth_overrides, expected_refusal):
    assert connect(trainer, "view", **auth_overrides).refusal == expected_refusal


def test_trainer_cannot_view_another_stable(api, connect, trainer):
    phone = connect(api.create_trainer(), "view", stableId=trainer.stable_id)

    assert phone.refusal == "stable_not_found"


def test_revoked_rider_cannot_connect(connect, trainer, jockey):
    trainer.revoke(jockey)

    assert connect(jockey, "publish").refusal == "membership_revoked"


def test_revocation_disconnects_the_rider(trainer, jockey, rider):
    trainer.revoke(jockey)

    assert rider.wait_for_disconnect()


def test_logout_disconnects_the_viewer(trainer, viewer):
    trainer.post("/auth/logout")

    assert viewer.wait_for_disconnect()


def test_logout_leaves_other_users_connected(trainer, horse_id, rider):
    session_id = rider.start_session(horse_id)["sessionId"]

    trainer.post("/auth/logout")

    assert rider.send_metrics(session_id) is None


def test_token_expiry_disconnects_the_viewer(db, viewer):
    db.execute(update(AuthToken).values(expires_at=get_current_time() - timedelta(seconds=1)))

    assert viewer.wait_for_disconnect()
