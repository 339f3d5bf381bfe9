from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from firstlot.kit.models import Model, get_current_time
from firstlot.plans.schemas import HORSE_LIMITS, PlanId, PlanStatus
from firstlot.stables.schemas import Country, UnitSystem


class Stable(Model):
    __tablename__ = "stables"

    id: Mapped[str] = mapped_column(primary_key=True)
    trainer_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    country: Mapped[Country]
    units: Mapped[UnitSystem]
    # No foreign key, which would form a cycle with `tracks`. Deleting the track clears it.
    default_track_id: Mapped[str | None]
    plan: Mapped[PlanId] = mapped_column(default="free")
    plan_status: Mapped[PlanStatus] = mapped_column(default="active")
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def horse_limit(self) -> int:
        return HORSE_LIMITS["free" if self.plan_status == "cancelled" else self.plan]

    def increment_revision(self) -> int:
        """Return the revision for a change. The transaction must hold the lock on this row."""
        self.revision += 1
        return self.revision
