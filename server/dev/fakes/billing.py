import re

from sahul.adapters.billing import VerifiedReceipt

_RECEIPT = re.compile(r"fake-receipt:(priority_listing|featured_job):([0-9a-zA-Z-]+)")


class FakeBillingVerifier:
    """Accepts the receipts that the app's billing fake issues."""

    async def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        match = _RECEIPT.fullmatch(receipt)
        return VerifiedReceipt(transaction_id=match[2], product=match[1]) if match else None
