"""Tries every route as every identity."""

from dataclasses import replace
from functools import cached_property

import pytest

from dev.session_bodies import create_recorded_body
from firstlot.api import create_api
from tests.support.actor import (
    Actor,
    create_horse_body,
    create_hrv_body,
    create_sensor_body,
    create_sensor_set_body,
    create_stable_body,
    create_track_body,
    get_json,
)
from tests.support.api import PASSWORD
from tests.support.reports import IMAGE_FILES, READ_RECEIPT, create_report_body

IDENTITIES = ("trainer", "jockey", "owner", "revoked", "other_trainer", "signed_out")

# The expected status for each identity. OK is any 2xx.
OK = 200
PUBLIC = (OK, OK, OK, OK, OK, OK)
SIGNED_IN = (OK, OK, OK, OK, OK, 401)
MEMBERS = (OK, OK, OK, 403, 404, 401)
STAFF = (OK, OK, 403, 403, 404, 401)
TRAINER = (OK, 403, 403, 403, 404, 401)
# The trainer's record of a horse that is not assigned to the jockey.
TRAINER_RECORD = (OK, 404, 403, 403, 404, 401)
REPORT_READERS = (OK, 403, OK, 403, 404, 401)
REPORT_RECIPIENT = (403, 404, OK, 403, 404, 401)


class Scene:
    """A stable whose records are created on first use."""

    def __init__(self, api, trainer):
        self.api = api
        self.trainer = trainer

    def create_record(self, path, body):
        return get_json(self.trainer.post(path, body))["id"]

    @cached_property
    def horse_id(self):
        return self.trainer.create_horse()["id"]

    @cached_property
    def owner(self):
        return self.api.create_member(self.trainer, "owner", [self.horse_id])

    def create_report_body(self):
        return create_report_body(self.horse_id, [self.owner.membership_id])

    def create_report_with_image(self):
        report_id = self.create_record("/reports", self.create_report_body())
        get_json(self.trainer.request("PUT", f"/reports/{report_id}/image", files=IMAGE_FILES))
        return report_id

    def create_actor(self, identity):
        if identity == "trainer":
            return self.trainer
        if identity == "signed_out":
            return Actor(self.api.client, stable_id=self.trainer.stable_id)
        if identity == "other_trainer":
            return replace(self.api.create_trainer(), stable_id=self.trainer.stable_id)
        if identity == "owner":
            return self.owner
        member = self.api.create_member(self.trainer, "jockey")
        if identity == "revoked":
            self.trainer.revoke(member)
        return member

    def create_path(self, template):
        create_id = {
            "stables": lambda: self.trainer.stable_id,
            "memberships": lambda: self.trainer.invite("invited@example.com")["id"],
            "horses": lambda: self.horse_id,
            "tracks": lambda: self.create_record("/tracks", create_track_body()),
            "sensors": lambda: self.create_record("/sensors", create_sensor_body()),
            "sensor-sets": lambda: self.create_record("/sensor-sets", create_sensor_set_body()),
            "sessions": lambda: self.trainer.create_session(self.horse_id)["id"],
            "reports": self.create_report_with_image,
            "hrv-readings": lambda: self.create_record(
                "/hrv-readings", create_hrv_body(self.horse_id)
            ),
        }
        if "{id}" not in template:
            return template
        return template.format(id=create_id[template.split("/")[1]](), horseId=self.horse_id)

    def create_credentials(self):
        return {"email": self.api.create_user().email, "password": PASSWORD}

    def create_reset_confirmation(self):
        credentials = self.create_credentials()
        self.api.client.post("/auth/password-reset", json=credentials)
        return credentials | {"code": self.api.get_code(credentials["email"])}

    def create_redemption(self):
        self.api.create_trainer().invite("invited@example.com")
        return {"code": self.api.get_code("invited@example.com")}

    def create_future_session_body(self):
        times = {"startedAt": "2099-01-01T06:00:00Z", "endedAt": "2099-01-01T06:30:00Z"}
        return create_recorded_body(self.horse_id) | times


NEW_ACCOUNT = {"email": "new@example.com", "password": PASSWORD, "displayName": "Demo User"}

# Route: the expected statuses, and the body or a function from the scene to the body.
ACCESS_TABLE = {
    "GET /health": (PUBLIC, None),
    "GET /plans": (PUBLIC, None),
    "POST /auth/signup": (PUBLIC, NEW_ACCOUNT),
    "POST /auth/login": (PUBLIC, Scene.create_credentials),
    "POST /auth/password-reset": (PUBLIC, {"email": "new@example.com"}),
    "POST /auth/password-reset/confirm": (PUBLIC, Scene.create_reset_confirmation),
    "POST /auth/logout": (SIGNED_IN, None),
    "GET /account": (SIGNED_IN, None),
    "PATCH /account": (SIGNED_IN, {"displayName": "Renamed"}),
    "DELETE /account": (SIGNED_IN, None),
    "POST /stables": (SIGNED_IN, create_stable_body()),
    "PATCH /stables/{id}": (TRAINER, {"name": "Renamed"}),
    "POST /invites/redeem": (SIGNED_IN, Scene.create_redemption),
    "GET /memberships": (TRAINER, None),
    "POST /memberships": (TRAINER, {"emails": ["new@example.com"], "role": "owner"}),
    "POST /memberships/{id}/resend": (TRAINER, None),
    "POST /memberships/{id}/revoke": (TRAINER, None),
    "PUT /memberships/{id}/horses/{horseId}": (TRAINER, None),
    "DELETE /memberships/{id}/horses/{horseId}": (TRAINER, None),
    "GET /horses": (STAFF, None),
    "POST /horses": (TRAINER, create_horse_body()),
    "PATCH /horses/{id}": (TRAINER, {"name": "Renamed"}),
    "DELETE /horses/{id}": (TRAINER, None),
    "GET /tracks": (STAFF, None),
    "POST /tracks": (TRAINER, create_track_body()),
    "PATCH /tracks/{id}": (TRAINER, {"name": "Renamed"}),
    "DELETE /tracks/{id}": (TRAINER, None),
    "GET /sensors": (STAFF, None),
    "POST /sensors": (STAFF, create_sensor_body()),
    "PATCH /sensors/{id}": (STAFF, {"name": "Renamed"}),
    "DELETE /sensors/{id}": (STAFF, None),
    "GET /sensor-sets": (STAFF, None),
    "POST /sensor-sets": (STAFF, create_sensor_set_body()),
    "PATCH /sensor-sets/{id}": (STAFF, {"name": "Renamed"}),
    "DELETE /sensor-sets/{id}": (STAFF, None),
    "POST /sessions": (STAFF, Scene.create_future_session_body),
    "GET /sessions/{id}": (TRAINER_RECORD, None),
    "PATCH /sessions/{id}": (TRAINER_RECORD, {"notes": "Changed"}),
    "DELETE /sessions/{id}": (TRAINER_RECORD, None),
    "POST /hrv-readings": (STAFF, lambda scene: create_hrv_body(scene.horse_id)),
    "DELETE /hrv-readings/{id}": (TRAINER_RECORD, None),
    "GET /reports": (REPORT_READERS, None),
    "POST /reports": (TRAINER, Scene.create_report_body),
    "DELETE /reports/{id}": (TRAINER, None),
    "PUT /reports/{id}/read-receipt": (REPORT_RECIPIENT, READ_RECEIPT),
    "PUT /reports/{id}/image": (TRAINER, IMAGE_FILES),
    "GET /reports/{id}/image": (REPORT_READERS, None),
    "POST /plans/purchases": (TRAINER, {"receipt": "fake:hobby:active"}),
    "PUT /plans/active-horses": (TRAINER, lambda scene: {"horseIds": [scene.horse_id]}),
    "GET /sync": (MEMBERS, None),
}


def send_request(scene, actor, route):
    method, template = route.split()
    _, body = ACCESS_TABLE[route]
    path = scene.create_path(template)
    if body is IMAGE_FILES:
        return actor.request(method, path, files=body)
    return actor.request(method, path, body(scene) if callable(body) else body)


def test_every_route_has_a_row():
    paths = create_api().openapi()["paths"]

    routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert routes == set(ACCESS_TABLE)


@pytest.mark.parametrize("route", ACCESS_TABLE)
@pytest.mark.parametrize("identity", IDENTITIES)
def test_route_gives_identity_the_expected_status(api, trainer, route, identity):
    scene = Scene(api, trainer)
    expected_statuses, _ = ACCESS_TABLE[route]

    response = send_request(scene, scene.create_actor(identity), route)

    status = OK if response.is_success else response.status_code
    assert status == expected_statuses[IDENTITIES.index(identity)], response.text


@pytest.mark.parametrize("route", [route for route in ACCESS_TABLE if "{id}" in route])
def test_record_cannot_be_reached_through_another_stable(api, trainer, route):
    response = send_request(Scene(api, trainer), api.create_trainer(), route)

    assert response.status_code == 404
