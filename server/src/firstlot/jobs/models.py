from datetime import datetime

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
