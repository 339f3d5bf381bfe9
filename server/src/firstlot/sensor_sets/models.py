from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from firstlot.kit.models import SyncedModel


class SensorSet(SyncedModel):
    __tablename__ = "sensor_sets"
    __table_args__ = (Index(None, "stable_id", "revision"),)
    collection = "sensorSets"

    name: Mapped[str]
