from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from firstlot.kit.models import Model


class RateLimitCounter(Model):
    __tablename__ = "rate_limit_counters"

    # A digest, so that the table holds no e-mail or network address.
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
