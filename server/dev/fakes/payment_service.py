from uuid import UUID

from sahul.adapters.payment_service import Payee, ProviderPayment


class FakePaymentService:
    def __init__(self, public_url: str) -> None:
        self.public_url = public_url
        self.statuses: dict[str, str] = {}

    async def create_payment(self, payment_id: UUID, amount: int, payee: Payee) -> ProviderPayment:
        provider_ref = f"fake_{payment_id.hex}"
        self.statuses.setdefault(provider_ref, "pending")
        return ProviderPayment(provider_ref, f"{self.public_url}/dev/checkout/{provider_ref}")

    async def get_status(self, provider_ref: str) -> str:
        return self.statuses.get(provider_ref, "pending")
