from datetime import datetime
from typing import Literal

from pydantic import Field

from firstlot.kit.codes import Code
from firstlot.kit.schemas import Email, Id, Schema, SyncedSchema

MAX_INVITES_PER_REQUEST = 50
MAX_HORSES_PER_INVITE = 500

Role = Literal["trainer", "jockey", "owner"]
MembershipStatus = Literal["invited", "active", "revoked"]


class Membership(SyncedSchema):
    """A person's role in a stable. Rider and owner ids are membership ids."""

    email: str
    display_name: str | None = Field(description="`null` until the invite is redeemed.")
    role: Role
    status: MembershipStatus
    horse_ids: list[str] = Field(description="An owner's horses, or those assigned to a jockey.")
    invite_expires_at: datetime | None


class AccountMembership(Schema):
    id: str
    stable_id: str
    stable_name: str
    role: Role


class InviteRequest(Schema):
    emails: list[Email] = Field(min_length=1, max_length=MAX_INVITES_PER_REQUEST)
    role: Literal["jockey", "owner"]
    horse_ids: list[Id] = Field(default_factory=list, max_length=MAX_HORSES_PER_INVITE)


class InviteRedemption(Schema):
    code: Code
