import asyncio
import json
from dataclasses import replace
from datetime import timedelta
from itertools import permutations
from uuid import uuid4

import pytest

from dev.payment_router import sign_webhook
from sahul.adapters.payment_service import PaymentServiceError
from sahul.payments.models import Payment, Receipt
from tests.payments.helpers import (
    create_payment,
    get_payment,
    get_wages,
    list_alert_kinds,
    post_payment,
    send_outcome,
)


async def test_a_successful_payment_shows_its_receipt_number_to_both_sides(
    client, seeker, worker, booking, fetch_all
):
    payment = await create_payment(seeker, booking)
    await send_outcome(client, payment, "succeed")

    for actor in (seeker, worker):
        paid = await get_payment(actor, payment)
        assert (paid["status"], paid["amount"]) == ("paid", 360_000)
        assert paid["receiptNo"] == "RCPT-20270301-00001"
    assert (await get_wages(worker, booking))["amountDue"] == 0
    assert await list_alert_kinds(fetch_all, worker) == ["payment_received"]


async def test_half_a_day_at_an_odd_rate_is_paid_to_the_paisa(factory, job, seeker, worker):
    booking = await factory.create_booking(job, worker, marks=["half"], rate_per_day=75_500)

    assert (await create_payment(seeker, booking))["amount"] == 37_750


async def test_a_failed_payment_stays_due_and_notifies_the_seeker(
    client, seeker, booking, fetch_all
):
    await send_outcome(client, await create_payment(seeker, booking), "fail")

    wages = await get_wages(seeker, booking)
    assert (wages["amountDue"], wages["pendingAmount"]) == (360_000, 0)
    assert await list_alert_kinds(fetch_all, seeker) == ["payment_failed"]


async def test_a_refund_restores_the_amount_due(client, seeker, booking):
    payment = await create_payment(seeker, booking)
    await send_outcome(client, payment, "succeed")
    await send_outcome(client, payment, "refund")

    assert (await get_wages(seeker, booking))["amountDue"] == 360_000


async def test_a_timeout_leaves_the_payment_pending(client, seeker, booking, clock, run_tasks):
    payment = await create_payment(seeker, booking)
    await send_outcome(client, payment, "timeout")
    clock.advance_time(hours=1)
    await run_tasks()

    assert (await get_payment(seeker, payment))["status"] == "pending"


async def test_reconciliation_finds_a_success_whose_webhook_was_lost(
    client, seeker, booking, clock, run_tasks
):
    payment = await create_payment(seeker, booking)
    clock.advance_time(minutes=3)
    await run_tasks()
    await send_outcome(client, payment, "succeed_without_webhook")
    clock.advance_time(minutes=3)
    await run_tasks()

    assert (await get_payment(seeker, payment))["status"] == "paid"


@pytest.mark.parametrize(
    ("outcomes", "expected_status"),
    [(order, "paid") for order in permutations(["succeed", "fail"])]
    + [(order, "refunded") for order in permutations(["succeed", "fail", "refund"])],
)
async def test_the_order_of_webhooks_does_not_matter(
    client, seeker, booking, outcomes, expected_status
):
    payment = await create_payment(seeker, booking)
    for outcome in outcomes:
        await send_outcome(client, payment, outcome)

    assert (await get_payment(seeker, payment))["status"] == expected_status


async def test_simultaneous_copies_of_a_webhook_issue_one_receipt(
    client, runtime, seeker, worker, booking, fetch_all
):
    payment = await create_payment(seeker, booking)
    body = json.dumps({"providerRef": payment["providerRef"], "status": "paid"})
    headers = sign_webhook(runtime.settings.payment_webhook_secret.get_secret_value(), body)

    responses = await asyncio.gather(
        *(client.post("/webhooks/payments", content=body, headers=headers) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [204] * 4
    assert len(await fetch_all(Receipt)) == 1
    assert await list_alert_kinds(fetch_all, worker) == ["payment_received"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"webhook-signature": "v1,AAAA"},
        {"webhook-signature": "malformed"},
        {"webhook-signature": ""},
        {"webhook-timestamp": "1000"},
        {"webhook-timestamp": "1e999"},
    ],
)
async def test_a_webhook_without_a_valid_signature_is_refused(
    client, runtime, seeker, booking, overrides
):
    payment = await create_payment(seeker, booking)
    body = json.dumps({"providerRef": payment["providerRef"], "status": "paid"})
    headers = sign_webhook(runtime.settings.payment_webhook_secret.get_secret_value(), body)

    response = await client.post("/webhooks/payments", content=body, headers=headers | overrides)

    assert response.status_code == 401
    assert (await get_payment(seeker, payment))["status"] == "pending"


@pytest.mark.parametrize("has_client_ids", [False, True])
async def test_concurrent_taps_open_one_checkout(seeker, booking, fetch_all, has_client_ids):
    payments = await asyncio.gather(
        *(
            create_payment(seeker, booking, id=str(uuid4()) if has_client_ids else None)
            for _ in range(8)
        )
    )

    assert len({payment["providerRef"] for payment in payments}) == 1
    assert len(await fetch_all(Payment)) == 1


async def test_a_checkout_and_cash_at_once_cover_the_wages_once(seeker, booking):
    await asyncio.gather(
        post_payment(seeker, booking), post_payment(seeker, booking, method="cash")
    )

    assert (await get_wages(seeker, booking))["pendingAmount"] == 360_000


async def test_a_retry_after_an_outage_repeats_the_idempotency_key(
    runtime, seeker, booking, monkeypatch
):
    payment_ids = []

    async def fail_to_create(payment_id, amount, payee):
        payment_ids.append(str(payment_id))
        raise PaymentServiceError("timeout")

    with monkeypatch.context() as patch:
        patch.setattr(runtime.adapters.payment_service, "create_payment", fail_to_create)
        response = await post_payment(seeker, booking)

    assert response.status_code == 503
    assert (await get_wages(seeker, booking))["pendingAmount"] == 0
    assert [(await create_payment(seeker, booking))["id"]] == payment_ids


async def test_without_a_payment_service_only_cash_and_upi_are_offered(
    runtime, seeker, booking, fetch_all
):
    runtime.adapters = replace(runtime.adapters, payment_service=None)

    assert (await get_wages(seeker, booking))["methods"] == ["upi", "cash"]
    assert (await post_payment(seeker, booking)).json()["code"] == "payment_service_missing"
    assert await fetch_all(Payment) == []


async def test_a_settled_booking_has_nothing_to_pay(client, seeker, booking):
    await send_outcome(client, await create_payment(seeker, booking), "succeed")

    assert (await post_payment(seeker, booking)).json()["code"] == "nothing_to_pay"


async def test_a_booking_cannot_be_paid_before_it_starts(factory, seeker, worker):
    job = await factory.create_job(seeker, start_date=factory.today + timedelta(days=1))
    booking = await factory.create_booking(job, worker)

    response = await post_payment(seeker, booking, amount=100, allowAdvance=True)

    assert response.json()["code"] == "payment_before_start"


async def test_only_the_bookings_seeker_can_pay(factory, worker, booking):
    assert (await post_payment(worker, booking)).status_code == 403
    assert (await post_payment(await factory.create_seeker(), booking)).status_code == 404


async def test_the_checkout_page_applies_the_chosen_outcome(client, seeker, booking):
    payment = await create_payment(seeker, booking)
    path = f"/dev/checkout/{payment['providerRef']}"

    assert "₹3,600" in (await client.get(path)).text
    await client.post(path, data={"outcome": "succeed"})
    assert (await get_payment(seeker, payment))["status"] == "paid"
