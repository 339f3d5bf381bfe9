from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from firstlot.kit.models import JsonObject, SyncedModel
from firstlot.tracks.schemas import Surface


class Track(SyncedModel):
    __tablename__ = "tracks"
    __table_args__ = (Index(None, "stable_id", "revision"),)
    collection = "tracks"

    name: Mapped[str]
    surface: Mapped[Surface]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    outline: Mapped[JsonObject | None]
    finish_line: Mapped[JsonObject | None]
