import datetime

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from firstlot.kit.models import HorseRecordModel


class HrvReading(HorseRecordModel):
    """`rider_id` is the member who took the reading."""

    __tablename__ = "hrv_readings"
    __table_args__ = (
        UniqueConstraint("horse_id", "date"),
        Index(None, "stable_id", "revision", "id"),
    )
    collection = "hrvReadings"

    date: Mapped[datetime.date]
    measured_at: Mapped[datetime.datetime]
    rmssd_ms: Mapped[float]
    mean_hr: Mapped[float | None]
