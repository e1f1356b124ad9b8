from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class VerifiedReceipt:
    transaction_id: str
    """Unique per purchase, so that a receipt is accepted once."""
    product: str


class BillingVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedReceipt | None:
        """Return what the app store says was bought, or None if `receipt` is not genuine."""
