import pytest

from sahul.notifications.models import Notification
from sahul.payments.models import Payment
from sahul.support.disputes import Dispute, open_disputes
from sahul.support.models import DisputeReason, Ticket


@pytest.fixture
async def booking(factory, worker, seeker):
    return await factory.create_booking(await factory.create_job(seeker), worker, marks=["half"])


async def create_cash_payment(factory, booking):
    return await factory.insert_row(
        Payment,
        booking_id=booking.id,
        worker_id=booking.worker_id,
        seeker_id=booking.seeker_id,
        site_id=booking.site_id,
        amount=30_000,
        method="cash",
        status="pending",
        created_at=factory.now,
    )


async def post_dispute(user, **fields):
    body = {"body": "This is wrong"} | {name: str(value) for name, value in fields.items()}
    return await user.client.post("/tickets", json=body)


async def test_disputed_day_carries_its_record(worker, booking):
    ticket = (await post_dispute(worker, bookingId=booking.id, date="2027-03-01")).json()

    assert (ticket["kind"], ticket["subject"]) == ("dispute", "Attendance is wrong")
    assert ticket["record"] == {
        "siteName": "Riverside Towers",
        "otherPartyName": "Vikram Patil",
        "amountDue": 40_000,
        "paymentAmount": None,
    }


async def test_disputed_payment_implies_its_booking(factory, seeker, booking):
    payment = await create_cash_payment(factory, booking)

    ticket = (await post_dispute(seeker, paymentId=payment.id)).json()

    assert (ticket["reason"], ticket["bookingId"]) == ("payment_wrong", str(booking.id))
    assert ticket["record"]["paymentAmount"] == 30_000


async def test_day_outside_the_booking_cannot_be_disputed(worker, booking):
    response = await post_dispute(worker, bookingId=booking.id, date="2027-03-06")

    assert response.json()["code"] == "dispute_date_outside_booking"


async def test_stranger_cannot_dispute_a_booking(factory, booking):
    response = await post_dispute(await factory.create_worker(), bookingId=booking.id)

    assert response.status_code == 404


async def test_payment_of_another_booking_cannot_be_attached(factory, worker, seeker, booking):
    other_booking = await factory.create_booking(
        await factory.create_job(seeker), await factory.create_worker()
    )
    payment = await create_cash_payment(factory, other_booking)

    response = await post_dispute(worker, bookingId=booking.id, paymentId=payment.id)

    assert response.status_code == 404


async def test_automatic_dispute_is_opened_and_announced_once(runtime, worker, booking, fetch_all):
    for _ in range(2):
        async with runtime.open_context() as context:
            await open_disputes(
                context, [Dispute(worker.id, booking.id, DisputeReason.SEEKER_DELETED)]
            )

    [ticket] = await fetch_all(Ticket)
    [notification] = await fetch_all(Notification, Notification.kind == "dispute_opened")
    assert notification.link == f"/support/{ticket.id}"
