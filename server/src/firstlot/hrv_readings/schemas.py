from datetime import date, datetime

from pydantic import Field

from firstlot.kit.schemas import Id, LocalDate, Schema, SyncedSchema, Timestamp

MAX_RMSSD_MS = 5_000
MAX_MEAN_HR = 300


class HrvReading(SyncedSchema):
    horse_id: str
    date: date
    measured_at: datetime
    rmssd_ms: float
    mean_hr: float | None


class HrvReadingCreate(Schema):
    id: Id
    horse_id: Id
    date: LocalDate
    measured_at: Timestamp
    rmssd_ms: float = Field(ge=0, le=MAX_RMSSD_MS)
    mean_hr: float | None = Field(default=None, gt=0, le=MAX_MEAN_HR)
