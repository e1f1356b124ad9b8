import asyncio
from uuid import UUID, uuid4

import pytest

from sahul.core.errors import ConflictError
from sahul.payments.confirmation import correct_payment_status
from sahul.payments.models import Payment, PaymentStatus
from sahul.support.models import Ticket
from tests.payments.helpers import (
    create_payment,
    get_payment,
    get_wages,
    list_alert_kinds,
    pay_and_confirm,
    post_payment,
)


@pytest.mark.parametrize("method", ["cash", "upi"])
async def test_a_record_is_pending_until_the_worker_confirms_it(
    seeker, worker, booking, fetch_all, method
):
    payment = await create_payment(seeker, booking, method=method)
    wages = await get_wages(worker, booking)
    assert (wages["amountDue"], wages["pendingAmount"]) == (360_000, 360_000)
    assert await list_alert_kinds(fetch_all, worker) == ["payment_recorded"]

    paid = (await worker.client.post(f"/payments/{payment['id']}/confirm")).json()

    assert (paid["status"], paid["method"]) == ("paid", method)
    assert (await get_wages(seeker, booking))["amountDue"] == 0


async def test_only_the_payee_can_confirm(factory, seeker, booking):
    path = f"/payments/{(await create_payment(seeker, booking, method='cash'))['id']}/confirm"

    assert (await seeker.client.post(path)).status_code == 403
    assert (await (await factory.create_worker()).client.post(path)).status_code == 404


async def test_a_checkout_cannot_be_confirmed_or_cancelled_by_hand(seeker, worker, booking):
    path = f"/payments/{(await create_payment(seeker, booking))['id']}"

    assert (await worker.client.post(f"{path}/confirm")).status_code == 409
    assert (await seeker.client.post(f"{path}/cancel")).status_code == 409


async def test_denying_a_record_fails_it_and_opens_one_dispute(seeker, worker, booking, fetch_all):
    payment = await create_payment(seeker, booking, method="cash")

    for _ in range(2):
        response = await worker.client.post(f"/payments/{payment['id']}/deny")

    assert (response.json()["status"], response.json()["failureReason"]) == ("failed", "denied")
    assert [ticket.reason for ticket in await fetch_all(Ticket)] == ["cash_not_received"]
    assert await list_alert_kinds(fetch_all, seeker) == ["payment_denied"]


async def test_silence_opens_a_dispute_after_three_days_and_never_confirms(
    seeker, booking, clock, run_tasks, fetch_all
):
    payment = await create_payment(seeker, booking, method="cash")
    clock.advance_time(days=2, hours=23)
    await run_tasks()
    assert await fetch_all(Ticket) == []

    for _ in range(2):
        clock.advance_time(hours=1)
        await run_tasks()

    assert [ticket.reason for ticket in await fetch_all(Ticket)] == ["cash_unconfirmed"]
    assert (await get_payment(seeker, payment))["status"] == "pending"


async def test_of_a_simultaneous_confirm_and_cancel_one_wins(seeker, worker, booking):
    path = f"/payments/{(await create_payment(seeker, booking, method='cash'))['id']}"

    responses = await asyncio.gather(
        worker.client.post(f"{path}/confirm"), seeker.client.post(f"{path}/cancel")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_retries_with_one_id_record_a_part_payment_once(seeker, booking, fetch_all):
    fields = {"id": str(uuid4()), "method": "cash", "amount": 50_000}

    await asyncio.gather(*(create_payment(seeker, booking, **fields) for _ in range(5)))

    assert [payment.amount for payment in await fetch_all(Payment)] == [50_000]


async def test_two_phones_cannot_both_record_the_amount_due(seeker, booking):
    responses = await asyncio.gather(
        *(post_payment(seeker, booking, method="cash", amount=360_000) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_the_id_of_another_bookings_payment_is_a_conflict(factory, job, seeker, booking):
    payment = await create_payment(seeker, booking, method="cash")
    other_booking = await factory.create_booking(job, await factory.create_worker(), ["present"])

    response = await post_payment(seeker, other_booking, id=payment["id"], method="cash")

    assert response.status_code == 409


async def test_an_id_that_is_reused_for_another_amount_is_a_conflict(seeker, booking):
    payment = await create_payment(seeker, booking, method="cash", amount=50_000)

    response = await post_payment(seeker, booking, id=payment["id"], method="cash", amount=60_000)

    assert response.json()["code"] == "payment_id_in_use"


async def test_an_advance_is_set_against_later_days(factory, seeker, worker, booking, clock):
    await pay_and_confirm(seeker, worker, booking, amount=410_000, allowAdvance=True)
    assert (await get_wages(worker, booking))["advanceAmount"] == 50_000

    clock.advance_time(days=1)
    mark = {"bookingId": str(booking.id), "date": str(factory.today), "mark": "present"}
    await seeker.client.put("/attendance", json={"marks": [mark | {"markedAt": str(factory.now)}]})

    wages = await get_wages(worker, booking)
    assert (wages["advanceAmount"], wages["amountDue"]) == (0, 30_000)


async def test_paid_plus_pending_cannot_pass_the_full_value(seeker, booking):
    await create_payment(seeker, booking, method="cash")

    response = await post_payment(seeker, booking, method="upi", amount=440_001, allowAdvance=True)

    assert response.json()["fields"] == {"amount": "You can pay at most ₹4,400 more for this work."}


@pytest.mark.parametrize("amount", [0, -100, 10.5, "abc", 2**40])
async def test_an_invalid_amount_is_refused_under_its_field(seeker, booking, amount):
    response = await post_payment(seeker, booking, method="cash", amount=amount)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["amount"]


async def correct_status(runtime, payment, status):
    async with runtime.open_context() as context:
        await correct_payment_status(context, UUID(payment["id"]), status)


async def test_an_agent_voids_and_restores_a_record_under_one_receipt_number(
    runtime, seeker, worker, booking
):
    payment = await pay_and_confirm(seeker, worker, booking)

    await correct_status(runtime, payment, PaymentStatus.FAILED)
    assert (await get_wages(worker, booking))["amountDue"] == 360_000

    await correct_status(runtime, payment, PaymentStatus.PAID)
    assert await get_payment(worker, payment) == payment


async def test_an_agent_cannot_overrule_the_payment_service(runtime, seeker, booking):
    payment = await create_payment(seeker, booking)

    with pytest.raises(ConflictError):
        await correct_status(runtime, payment, PaymentStatus.PAID)
