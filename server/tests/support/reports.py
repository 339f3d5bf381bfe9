from base64 import b64decode

from firstlot.kit.codes import generate_id
from tests.support.actor import get_json

ONE_PIXEL_PNG = b64decode(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=="
)
IMAGE_FILES = {"image": ("report.png", ONE_PIXEL_PNG, "image/png")}
READ_RECEIPT = {"openedAt": "2026-03-04T08:00:00Z"}


def create_bests_section():
    best = {"distanceM": 200, "timeS": 11.5, "date": "2026-03-03", "gainS": 0.3}
    return {"kind": "bests", "verdict": "improved", "bests": [best]}


def create_notes_section():
    return {"kind": "notes", "totalCount": 1, "notes": [{"date": "2026-03-03", "text": "Keen"}]}


def create_report_body(horse_id, owner_ids, contents=None, **fields):
    contents = contents or [create_bests_section()]
    horse = {"name": "Harbour Light", "foalYear": 2022, "foalingHemisphere": "southern"}
    return {
        "id": generate_id(),
        "horseId": horse_id,
        "from": "2026-02-01",
        "to": "2026-03-03",
        "sections": [content["kind"] for content in contents],
        "ownerIds": owner_ids,
        "snapshot": {
            "stableName": "Demo Stable",
            "horse": horse | {"sex": "filly", "colour": "bay"},
            "units": "metric",
            "contents": contents,
        },
    } | fields


def publish_report(trainer, horse_id, owners, **fields):
    body = create_report_body(horse_id, [owner.membership_id for owner in owners], **fields)
    return get_json(trainer.post("/reports", body))
