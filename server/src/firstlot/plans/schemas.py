from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from firstlot.kit.schemas import Id, Schema

MAX_RECEIPT_LENGTH = 100_000

PlanId = Literal["free", "hobby", "small", "medium", "large"]
PlanStatus = Literal["active", "past_due", "cancelled"]

HORSE_LIMITS: dict[PlanId, int] = {"free": 1, "hobby": 3, "small": 10, "medium": 30, "large": 100}


class Plan(Schema):
    id: PlanId
    horse_limit: int


class Entitlement(Schema):
    plan: PlanId
    plan_status: PlanStatus
    horse_limit: int = Field(description="The limit in force: the free one when cancelled.")


class PurchaseRequest(Schema):
    receipt: Annotated[str, StringConstraints(min_length=1, max_length=MAX_RECEIPT_LENGTH)]


class ActiveHorsesUpdate(Schema):
    horse_ids: list[Id] = Field(max_length=max(HORSE_LIMITS.values()))
