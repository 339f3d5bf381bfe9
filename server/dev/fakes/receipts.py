from pydantic import TypeAdapter, ValidationError

from firstlot.plans.receipts import VerifiedPurchase

_purchase_adapter = TypeAdapter(VerifiedPurchase)


class FakeReceiptVerifier:
    """Accepts the receipts of the app's fake store: `fake:<plan>:<status>[:<purchase id>]`."""

    def verify_receipt(self, receipt: str, stable_id: str) -> VerifiedPurchase | None:
        fields = dict(zip(("store", "plan", "status"), receipt.split(":"), strict=False))
        if fields["store"] != "fake":
            return None
        try:
            return _purchase_adapter.validate_python(fields)
        except ValidationError:
            return None
