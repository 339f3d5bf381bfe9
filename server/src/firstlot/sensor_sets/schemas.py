from firstlot.kit.schemas import Id, Name, Schema, SyncedSchema, UpdateSchema, optional_field


class SensorSet(SyncedSchema):
    name: str


class SensorSetCreate(Schema):
    id: Id
    name: Name


class SensorSetUpdate(UpdateSchema):
    name: Name = optional_field()
