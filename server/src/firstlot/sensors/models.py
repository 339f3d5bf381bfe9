from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from firstlot.kit.models import SyncedModel
from firstlot.sensors.schemas import Limb, SensorType


class Sensor(SyncedModel):
    __tablename__ = "sensors"
    __table_args__ = (UniqueConstraint("stable_id", "serial_number"),)
    collection = "sensors"

    serial_number: Mapped[str]
    type: Mapped[SensorType]
    model: Mapped[str]
    limb: Mapped[Limb | None]
    name: Mapped[str]
    last_battery: Mapped[int | None]
    sensor_set_id: Mapped[str | None] = mapped_column(
        ForeignKey("sensor_sets.id", ondelete="SET NULL"), index=True
    )
