from typing import Annotated, Literal

from pydantic import Field

from firstlot.kit.schemas import Id, Name, Schema, SyncedSchema, UpdateSchema, optional_field

SensorType = Literal["hr", "motion"]
Limb = Literal["LF", "RF", "LH", "RH"]
BatteryPercent = Annotated[int, Field(ge=0, le=100)]


class Sensor(SyncedSchema):
    serial_number: str
    type: SensorType
    model: str
    limb: Limb | None
    name: str
    last_battery: int | None
    sensor_set_id: str | None


class SensorCreate(Schema):
    id: Id
    serial_number: Name
    type: SensorType
    model: Name
    limb: Limb | None = None
    name: Name
    last_battery: BatteryPercent | None = None
    sensor_set_id: Id | None = None


class SensorUpdate(UpdateSchema):
    limb: Limb | None = optional_field()
    name: Name = optional_field()
    last_battery: BatteryPercent | None = optional_field()
    sensor_set_id: Id | None = optional_field()
