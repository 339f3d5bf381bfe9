from dataclasses import dataclass
from typing import Protocol

from firstlot.plans.schemas import PlanId, PlanStatus


@dataclass(frozen=True)
class VerifiedPurchase:
    plan: PlanId
    status: PlanStatus


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str, stable_id: str) -> VerifiedPurchase | None:
        """Return the subscription's current state, as the store reports it.

        Return `None` if `receipt` is not genuine or was not bought for `stable_id`. The call holds
        the stable's write lock, so it needs a timeout of a few seconds.
        """
