from typing import Literal

from pydantic import Field

from firstlot.horses.schemas import Horse
from firstlot.hrv_readings.schemas import HrvReading
from firstlot.kit.schemas import Schema
from firstlot.memberships.schemas import Membership
from firstlot.reports.schemas import Report
from firstlot.sensor_sets.schemas import SensorSet
from firstlot.sensors.schemas import Sensor
from firstlot.sessions.schemas import SessionSummary
from firstlot.stables.schemas import Stable
from firstlot.tracks.schemas import Track

Collection = Literal[
    "horses", "tracks", "sensors", "sensorSets", "memberships", "sessions", "hrvReadings", "reports"
]


class Deletion(Schema):
    collection: Collection
    id: str


class SyncPage(Schema):
    """The changes since a cursor. Apply the records first, then the deletions."""

    cursor: str
    has_more: bool
    is_reset: bool = Field(description="Discard all stored records before applying this page.")
    stable: Stable
    membership: Membership = Field(description="The caller's own membership.")
    horses: list[Horse]
    tracks: list[Track]
    sensors: list[Sensor]
    sensor_sets: list[SensorSet]
    memberships: list[Membership]
    sessions: list[SessionSummary]
    hrv_readings: list[HrvReading]
    reports: list[Report]
    deletions: list[Deletion]
