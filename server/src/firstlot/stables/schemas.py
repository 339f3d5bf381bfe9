from typing import Literal

from pydantic import Field

from firstlot.kit.schemas import Id, Name, Schema, UpdateSchema, optional_field
from firstlot.plans.schemas import Entitlement
from firstlot.tracks.schemas import TrackCreate

Country = Literal["AU", "UK", "other"]
UnitSystem = Literal["metric", "imperial"]


class Stable(Schema):
    id: str
    name: str
    country: Country
    units: UnitSystem
    default_track_id: str | None
    entitlement: Entitlement | None = Field(description="`null` for everyone but the trainer.")


class StableCreate(Schema):
    id: Id
    name: Name
    country: Country
    units: UnitSystem
    default_track: TrackCreate


class StableUpdate(UpdateSchema):
    name: Name = optional_field()
    country: Country = optional_field()
    units: UnitSystem = optional_field()
    default_track_id: Id | None = optional_field()
