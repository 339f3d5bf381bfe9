from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from firstlot.kit.schemas import (
    MAX_YEAR,
    SINGLE_LINE,
    STORABLE_TEXT,
    Id,
    Name,
    Notes,
    Schema,
    SyncedSchema,
    UpdateSchema,
    optional_field,
)

MAX_HORSE_NAME_LENGTH = 40
MIN_FOAL_YEAR = 1970

HorseName = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_HORSE_NAME_LENGTH),
    SINGLE_LINE,
    STORABLE_TEXT,
]
FoalYear = Annotated[int, Field(ge=MIN_FOAL_YEAR, le=MAX_YEAR)]
Sex = Literal["colt", "filly", "gelding", "mare", "horse", "rig"]
Hemisphere = Literal["northern", "southern"]


class Horse(SyncedSchema):
    """A jockey gets no notes, owners or other riders, and no profile of an unassigned horse."""

    name: str
    foal_year: int | None
    foaling_hemisphere: Hemisphere
    sex: Sex | None
    colour: str | None
    notes: str
    is_resting: bool
    archived: bool
    is_read_only: bool = Field(description="The horse is over the plan's limit.")
    is_history_visible: bool = Field(description="The caller gets all its sessions and readings.")
    owner_ids: list[str]
    rider_ids: list[str]
    created_at: datetime


class HorseCreate(Schema):
    id: Id
    name: HorseName
    foal_year: FoalYear | None = None
    foaling_hemisphere: Hemisphere | None = Field(
        default=None, description="Defaults to that of the stable's country."
    )
    sex: Sex | None = None
    colour: Name | None = None
    notes: Notes = ""
    is_resting: bool = False
    archived: bool = False


class HorseUpdate(UpdateSchema):
    name: HorseName = optional_field()
    foal_year: FoalYear | None = optional_field()
    foaling_hemisphere: Hemisphere = optional_field()
    sex: Sex | None = optional_field()
    colour: Name | None = optional_field()
    notes: Notes = optional_field()
    is_resting: bool = optional_field()
    archived: bool = optional_field()
