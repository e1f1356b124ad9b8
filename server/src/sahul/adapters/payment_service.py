from dataclasses import dataclass
from typing import Any, Literal, Protocol, TypeVar
from urllib.parse import quote
from uuid import UUID

import httpx
from pydantic import BaseModel, Field, HttpUrl, ValidationError

# Shorter than the app's 15 s, so that the user gets our answer instead of a timeout.
TIMEOUT_SECONDS = 10.0

ProviderStatus = Literal["pending", "paid", "failed", "refunded"]
ResponseT = TypeVar("ResponseT", bound=BaseModel)


@dataclass(frozen=True)
class Payee:
    id: UUID
    name: str
    upi_id: str | None


@dataclass(frozen=True)
class ProviderPayment:
    provider_ref: str
    checkout_url: str


class PaymentServiceError(Exception):
    """The call has no known outcome: the payment may or may not exist at the service."""


class PaymentService(Protocol):
    async def create_payment(self, payment_id: UUID, amount: int, payee: Payee) -> ProviderPayment:
        """Start a payment of `amount` paise. Repeating `payment_id` returns the same payment."""

    async def get_status(self, provider_ref: str) -> ProviderStatus:
        """Return the status of the payment `provider_ref`."""


class _CreateResponse(BaseModel):
    provider_ref: str = Field(alias="providerRef", min_length=1)
    checkout_url: HttpUrl = Field(alias="checkoutUrl")


class _StatusResponse(BaseModel):
    status: ProviderStatus


class HttpPaymentService:
    """The client of the contract in docs/services.md, at the base address `url`."""

    def __init__(self, url: str, api_key: str) -> None:
        self._client = httpx.AsyncClient(
            base_url=url, timeout=TIMEOUT_SECONDS, headers={"Authorization": f"Bearer {api_key}"}
        )

    async def create_payment(self, payment_id: UUID, amount: int, payee: Payee) -> ProviderPayment:
        created = await self._send_request(
            _CreateResponse,
            "POST",
            "/payments",
            headers={"Idempotency-Key": str(payment_id)},
            json={
                "amount": amount,
                "currency": "INR",
                "payee": {"id": str(payee.id), "name": payee.name, "upiId": payee.upi_id},
            },
        )
        return ProviderPayment(created.provider_ref, str(created.checkout_url))

    async def get_status(self, provider_ref: str) -> ProviderStatus:
        path = f"/payments/{quote(provider_ref, safe='')}"
        return (await self._send_request(_StatusResponse, "GET", path)).status

    async def close(self) -> None:
        await self._client.aclose()

    async def _send_request(
        self, response_type: type[ResponseT], method: str, path: str, **options: Any
    ) -> ResponseT:
        try:
            response = await self._client.request(method, path, **options)
            if not response.is_success:
                raise PaymentServiceError(
                    f"{method} {path} answered with status {response.status_code}"
                )
            return response_type.model_validate_json(response.content)
        except (httpx.HTTPError, ValidationError) as error:
            # The cause can quote the response, and with it the payee.
            raise PaymentServiceError(
                f"{method} {path} failed with {type(error).__name__}"
            ) from None
