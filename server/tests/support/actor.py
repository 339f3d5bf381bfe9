from dataclasses import dataclass

from dev.session_bodies import create_recorded_body
from firstlot.kit.codes import generate_id


def get_json(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def get_error(response):
    """Return the error code, followed by the name of each refused field."""
    assert response.is_error, response.text
    body = response.json()
    return " ".join([body["code"], *(error["field"] for error in body["fieldErrors"])])


def get_ids(records):
    return {record["id"] for record in records}


def create_stable_body(**fields):
    track = {"id": generate_id(), "name": "Course proper", "surface": "turf"}
    body = {"id": generate_id(), "name": "Demo Stable", "country": "AU", "units": "metric"}
    return body | {"defaultTrack": track} | fields


def create_horse_body(**fields):
    return {"id": generate_id(), "name": generate_id()} | fields


def create_track_body(**fields):
    return {"id": generate_id(), "name": "Sand ring", "surface": "sand"} | fields


def create_sensor_set_body(**fields):
    return {"id": generate_id(), "name": "Red kit"} | fields


def create_sensor_body(**fields):
    body = {"id": generate_id(), "serialNumber": generate_id(), "name": "Fetlock"}
    return body | {"type": "motion", "model": "movesense"} | fields


def create_hrv_body(horse_id, **fields):
    body = {"id": generate_id(), "horseId": horse_id, "date": "2026-03-03", "rmssdMs": 56.5}
    return body | {"measuredAt": "2026-03-02T18:00:00Z"} | fields


@dataclass
class Actor:
    """One user's phone: adds their token and stable to each request."""

    client: object
    token: str | None = None
    email: str | None = None
    stable_id: str | None = None
    membership_id: str | None = None

    def request(self, method, path, body=None, *, params=None, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        stable = {"stableId": self.stable_id} if self.stable_id else {}
        return self.client.request(
            method,
            path,
            json=body,
            params=stable | (params or {}),
            headers=authorization | (headers or {}),
            **options,
        )

    def get(self, path, **params):
        return self.request("GET", path, params=params)

    def post(self, path, body=None, **options):
        return self.request("POST", path, body, **options)

    def put(self, path, body=None):
        return self.request("PUT", path, body)

    def patch(self, path, body):
        return self.request("PATCH", path, body)

    def delete(self, path):
        return self.request("DELETE", path)

    def sync(self, previous_page=None):
        return get_json(self.get("/sync", since=previous_page["cursor"] if previous_page else ""))

    def create_horse(self, **fields):
        return get_json(self.post("/horses", create_horse_body(**fields)))

    def create_session(self, horse_id, **fields):
        return get_json(self.post("/sessions", create_recorded_body(horse_id) | fields))

    def set_plan(self, plan, status="active"):
        return get_json(self.post("/plans/purchases", {"receipt": f"fake:{plan}:{status}"}))

    def invite(self, email, role="jockey", horse_ids=()):
        body = {"emails": [email], "role": role, "horseIds": list(horse_ids)}
        return get_json(self.post("/memberships", body))[0]

    def assign_horse(self, member, horse_id):
        return get_json(self.put(f"/memberships/{member.membership_id}/horses/{horse_id}"))

    def revoke(self, member):
        return get_json(self.post(f"/memberships/{member.membership_id}/revoke"))
