from typing import Annotated, Literal

from pydantic import Field

from firstlot.kit.schemas import (
    Id,
    Latitude,
    Longitude,
    Name,
    Schema,
    SyncedSchema,
    UpdateSchema,
    optional_field,
)

MAX_OUTLINE_POINTS = 5_000
MAX_OUTLINE_LENGTH_M = 20_000

Surface = Literal["turf", "dirt", "synthetic", "sand"]


class Coordinate(Schema):
    lat: Latitude
    lon: Longitude


class FinishLine(Schema):
    from_: Coordinate = Field(alias="from")
    to: Coordinate


class BundledOutline(Schema):
    kind: Literal["oval", "straight"]
    length_m: float = Field(gt=0, le=MAX_OUTLINE_LENGTH_M)
    heading_deg: float = Field(ge=0, le=360)


class RecordedOutline(Schema):
    kind: Literal["recorded"]
    points: list[Coordinate] = Field(min_length=2, max_length=MAX_OUTLINE_POINTS, fail_fast=True)


Outline = Annotated[BundledOutline | RecordedOutline, Field(discriminator="kind")]


class Track(SyncedSchema):
    name: str
    surface: Surface
    lat: float | None
    lon: float | None
    outline: Outline | None
    finish_line: FinishLine | None


class TrackCreate(Schema):
    id: Id
    name: Name
    surface: Surface
    lat: Latitude | None = None
    lon: Longitude | None = None
    outline: Outline | None = None
    finish_line: FinishLine | None = None


class TrackUpdate(UpdateSchema):
    name: Name = optional_field()
    surface: Surface = optional_field()
    lat: Latitude | None = optional_field()
    lon: Longitude | None = optional_field()
    outline: Outline | None = optional_field()
    finish_line: FinishLine | None = optional_field()
