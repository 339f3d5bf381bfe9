from datetime import datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from firstlot.kit.codes import generate_id
from firstlot.kit.models import Model, SyncedModel, get_current_time
from firstlot.memberships.schemas import MembershipStatus, Role
from firstlot.stables.models import Stable


class HorseAssignment(Model):
    """Links an owner to a horse that they own, or a jockey to one whose history they may read."""

    __tablename__ = "horse_assignments"

    membership_id: Mapped[str] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    horse_id: Mapped[str] = mapped_column(
        ForeignKey("horses.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Membership(SyncedModel):
    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("stable_id", "email"),
        Index(
            None, "stable_id", "user_id", unique=True, postgresql_where=text("status = 'active'")
        ),
    )
    collection = "memberships"

    user_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # The address that was invited, which can differ from that of the account.
    email: Mapped[str]
    display_name: Mapped[str | None]
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    invite_code_digest: Mapped[str | None] = mapped_column(unique=True)
    invite_expires_at: Mapped[datetime | None]
    # Set when an active jockey is revoked: sessions started before it can still be uploaded.
    upload_cutoff_at: Mapped[datetime | None]
    # Part of every sync cursor. Replacing it makes the member's phones sync from the start.
    sync_epoch: Mapped[str] = mapped_column(default=generate_id)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    stable: Mapped[Stable] = relationship()
    assignments: Mapped[list[HorseAssignment]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def horse_ids(self) -> list[str]:
        return sorted(assignment.horse_id for assignment in self.assignments)

    @property
    def stable_name(self) -> str:
        return self.stable.name
