"""Imports every model, so that the metadata is complete for migrations and commands."""

from firstlot.accounts.models import AuthToken, User
from firstlot.horses.models import Horse
from firstlot.hrv_readings.models import HrvReading
from firstlot.jobs.models import Job
from firstlot.kit.models import Model
from firstlot.memberships.models import HorseAssignment, Membership
from firstlot.rate_limits.models import RateLimitCounter
from firstlot.reports.models import Report, ReportRecipient
from firstlot.sensor_sets.models import SensorSet
from firstlot.sensors.models import Sensor
from firstlot.sessions.models import SessionRecording, WorkSession
from firstlot.stables.models import Stable
from firstlot.sync.models import Tombstone
from firstlot.tracks.models import Track

__all__ = [
    "AuthToken",
    "Horse",
    "HorseAssignment",
    "HrvReading",
    "Job",
    "Membership",
    "Model",
    "RateLimitCounter",
    "Report",
    "ReportRecipient",
    "Sensor",
    "SensorSet",
    "SessionRecording",
    "Stable",
    "Tombstone",
    "Track",
    "User",
    "WorkSession",
]
