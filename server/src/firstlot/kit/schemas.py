"""The base model and the field types that all API schemas share."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from fastapi import Path
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 80
MAX_NOTES_LENGTH = 10_000
# A phone whose clock has been reset records at the Unix epoch, which is 1969 west of Greenwich.
MIN_YEAR = 1969
MAX_YEAR = 2100


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class UpdateSchema(Schema):
    """A PATCH body. Its fields are declared with `optional_field()`."""

    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True)


def optional_field() -> Any:
    """Declare a field that may be omitted, and that accepts `null` only if its type does."""
    return Field(default_factory=lambda: None)


def _validate_text(value: str) -> str:
    if "\x00" in value:
        raise ValueError("Text must not contain a NUL character")
    return value


def _collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def _validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"The year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


# PostgreSQL cannot store NUL. Pydantic rejects lone surrogates in any constrained string.
STORABLE_TEXT = AfterValidator(_validate_text)
SINGLE_LINE = BeforeValidator(_collapse_whitespace)

Id = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{21}$")]
PathId = Annotated[Id, Path(alias="id")]
Name = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), SINGLE_LINE, STORABLE_TEXT
]
Notes = Annotated[str, StringConstraints(max_length=MAX_NOTES_LENGTH), STORABLE_TEXT]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Timestamp = Annotated[
    AwareDatetime, AfterValidator(_validate_year), AfterValidator(_convert_to_utc)
]
LocalDate = Annotated[date, AfterValidator(_validate_year)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class SyncedSchema(Schema):
    id: str
    revision: int = Field(description="Increases with every change to the record.")
