from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from firstlot.kit.models import JsonObject, Model


class Job(Model):
    """Deferred work. The row exists until the work has succeeded or expired."""

    __tablename__ = "jobs"

    id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[str]
    payload: Mapped[JsonObject]
    attempt_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime | None]
    # The recipient of a mail. The payload holds personal data, so it is deleted with them.
    user_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    membership_id: Mapped[str | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), index=True
    )
