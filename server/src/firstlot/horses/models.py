from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from firstlot.horses.schemas import Hemisphere, Sex
from firstlot.kit.models import SyncedModel, get_current_time
from firstlot.memberships.models import Membership


class Horse(SyncedModel):
    __tablename__ = "horses"
    __table_args__ = (UniqueConstraint("stable_id", "normalized_name"),)
    collection = "horses"

    name: Mapped[str]
    normalized_name: Mapped[str]
    foal_year: Mapped[int | None]
    foaling_hemisphere: Mapped[Hemisphere]
    sex: Mapped[Sex | None]
    colour: Mapped[str | None]
    notes: Mapped[str]
    is_resting: Mapped[bool]
    archived: Mapped[bool]
    is_read_only: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    members: Mapped[list[Membership]] = relationship(
        secondary="horse_assignments", order_by=Membership.created_at, viewonly=True
    )
