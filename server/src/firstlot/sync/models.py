from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from firstlot.kit.models import Model
from firstlot.sync.schemas import Collection


class Tombstone(Model):
    """A deleted record's id. It reaches phones, and stops a retried create from restoring it."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "stable_id", "revision"),)

    stable_id: Mapped[str] = mapped_column(
        ForeignKey("stables.id", ondelete="CASCADE"), primary_key=True
    )
    collection: Mapped[Collection] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    # The horse and rider of a session or HRV reading decide which jockeys learn of its deletion.
    horse_id: Mapped[str | None]
    rider_id: Mapped[str | None]
    # The record that this one was merged into.
    replacement_id: Mapped[str | None]
