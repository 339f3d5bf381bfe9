from datetime import date, datetime

from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from firstlot.kit.models import JsonObject, Model, SyncedModel, get_current_time
from firstlot.reports.snapshot import SectionKind


class ReportRecipient(Model):
    """An owner's access to a report. It ends when the owner is taken off the horse."""

    __tablename__ = "report_recipients"

    report_id: Mapped[str] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    owner_id: Mapped[str] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    opened_at: Mapped[datetime | None]


class Report(SyncedModel):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "stable_id", "revision"),)
    collection = "reports"

    horse_id: Mapped[str] = mapped_column(ForeignKey("horses.id", ondelete="CASCADE"), index=True)
    from_date: Mapped[date]
    to_date: Mapped[date]
    sections: Mapped[list[SectionKind]] = mapped_column(ARRAY(Text))
    comment: Mapped[str]
    snapshot: Mapped[JsonObject]
    published_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Relative to the file directory.
    image_path: Mapped[str | None]

    recipients: Mapped[list[ReportRecipient]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=ReportRecipient.owner_id
    )
