from datetime import date, datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from firstlot.kit.schemas import STORABLE_TEXT, Id, LocalDate, Schema, SyncedSchema, Timestamp
from firstlot.reports.snapshot import ReportSnapshot, SectionKind

MAX_COMMENT_LENGTH = 1_000
MAX_OWNER_COUNT = 500

Comment = Annotated[str, StringConstraints(max_length=MAX_COMMENT_LENGTH), STORABLE_TEXT]


class ReportRecipient(Schema):
    owner_id: str
    opened_at: datetime | None


class Report(SyncedSchema):
    stable_id: str
    horse_id: str
    from_: date = Field(alias="from")
    to: date
    sections: list[SectionKind]
    comment: str
    snapshot: ReportSnapshot
    published_at: datetime
    has_image: bool
    is_unread: bool = Field(description="The caller is an owner who has not opened the report.")
    recipients: list[ReportRecipient] | None = Field(description="`null` for an owner.")


class ReportCreate(Schema):
    id: Id
    horse_id: Id
    from_: LocalDate = Field(alias="from")
    to: LocalDate
    sections: list[SectionKind] = Field(min_length=1, fail_fast=True)
    owner_ids: list[Id] = Field(min_length=1, max_length=MAX_OWNER_COUNT, fail_fast=True)
    comment: Comment = ""
    snapshot: ReportSnapshot


class ReadReceipt(Schema):
    opened_at: Timestamp = Field(description="Earlier than now if the phone was offline.")
