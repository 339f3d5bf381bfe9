from pydantic import Field

from firstlot.kit.schemas import Schema


class Weather(Schema):
    temp_c: float
    humidity: float | None = Field(description="Relative humidity in percent.")
    wind_ms: float
    wind_deg: float = Field(description="The direction that the wind comes from.")
