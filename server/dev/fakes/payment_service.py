from uuid import UUID

from sahul.adapters.payment_service import Payee, ProviderPayment, ProviderStatus


class FakePaymentService:
    """Holds each payment's status until `dev.payment_router` sets an outcome."""

    def __init__(self, public_url: str) -> None:
        self.public_url = public_url
        self.statuses: dict[str, ProviderStatus] = {}

    async def create_payment(self, payment_id: UUID, amount: int, payee: Payee) -> ProviderPayment:
        provider_ref = f"fake_{payment_id.hex}"
        self.statuses.setdefault(provider_ref, "pending")
        return ProviderPayment(provider_ref, f"{self.public_url}/dev/checkout/{provider_ref}")

    async def get_status(self, provider_ref: str) -> ProviderStatus:
        return self.statuses.get(provider_ref, "pending")
