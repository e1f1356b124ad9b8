from uuid import uuid4

import pytest

from sahul.adapters import payment_service
from sahul.adapters.payment_service import (
    HttpPaymentService,
    Payee,
    PaymentServiceError,
    ProviderPayment,
)

PAYMENT_ID = uuid4()
PAYEE = Payee(uuid4(), "रमेश यादव", "ramesh@upi")


@pytest.fixture
async def service(httpserver):
    service = HttpPaymentService(httpserver.url_for("/v1"), "api-key")
    yield service
    await service.close()


async def test_creates_a_payment_with_its_id_as_the_idempotency_key(httpserver, service):
    httpserver.expect_request(
        "/v1/payments",
        method="POST",
        headers={"Authorization": "Bearer api-key", "Idempotency-Key": str(PAYMENT_ID)},
        json={
            "amount": 360_000,
            "currency": "INR",
            "payee": {"id": str(PAYEE.id), "name": "रमेश यादव", "upiId": "ramesh@upi"},
        },
    ).respond_with_json({"providerRef": "pay_1", "checkoutUrl": "https://pay.example/1"}, 201)

    payment = await service.create_payment(PAYMENT_ID, 360_000, PAYEE)

    assert payment == ProviderPayment("pay_1", "https://pay.example/1")


@pytest.mark.parametrize("status", ["pending", "paid", "failed", "refunded"])
async def test_returns_the_status(httpserver, service, status):
    httpserver.expect_request("/v1/payments/pay_1").respond_with_json({"status": status})

    assert await service.get_status("pay_1") == status


async def test_escapes_the_provider_ref_in_the_path(httpserver, service):
    httpserver.expect_request("/v1/payments/pay?1#a").respond_with_json({"status": "paid"})

    assert await service.get_status("pay?1#a") == "paid"


async def test_raises_on_an_unknown_status(httpserver, service):
    httpserver.expect_request("/v1/payments/pay_1").respond_with_json({"status": "settled"})

    with pytest.raises(PaymentServiceError):
        await service.get_status("pay_1")


async def test_raises_on_a_checkout_url_that_is_not_a_web_page(httpserver, service):
    httpserver.expect_request("/v1/payments").respond_with_json(
        {"providerRef": "pay_1", "checkoutUrl": "file:///checkout"}
    )

    with pytest.raises(PaymentServiceError):
        await service.create_payment(PAYMENT_ID, 100, PAYEE)


async def test_a_refusal_names_the_status_and_not_the_payee(httpserver, service):
    httpserver.expect_request("/v1/payments").respond_with_json({"error": PAYEE.upi_id}, 422)

    with pytest.raises(PaymentServiceError, match=r"^POST /payments answered with status 422$"):
        await service.create_payment(PAYMENT_ID, 100, PAYEE)


async def test_raises_when_the_service_never_answers(silent_port, monkeypatch):
    monkeypatch.setattr(payment_service, "TIMEOUT_SECONDS", 0.01)
    service = HttpPaymentService(f"http://127.0.0.1:{silent_port}", "api-key")

    with pytest.raises(PaymentServiceError, match="Timeout"):
        await service.get_status("pay_1")
    await service.close()
