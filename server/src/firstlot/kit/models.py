from datetime import UTC, datetime
from typing import Any, ClassVar, Literal

from sqlalchemy import BigInteger, DateTime, ForeignKey, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

JsonObject = dict[str, Any]


def get_current_time() -> datetime:
    return datetime.now(UTC)


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        Literal: Text,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB,
    }


class SyncedModel(Model):
    """A record of one stable that reaches phones through `/sync`."""

    __abstract__ = True

    # The name of the record's list in a sync page.
    collection: ClassVar[str]

    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    stable_id: Mapped[str] = mapped_column(
        ForeignKey("stables.id", ondelete="CASCADE"), sort_order=-1
    )
    revision: Mapped[int] = mapped_column(BigInteger, sort_order=-1)


class HorseRecordModel(SyncedModel):
    """Part of a horse's history: the trainer, its rider and the horse's jockeys can read it."""

    __abstract__ = True

    horse_id: Mapped[str] = mapped_column(ForeignKey("horses.id", ondelete="CASCADE"), index=True)
    rider_id: Mapped[str | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL"), index=True
    )
