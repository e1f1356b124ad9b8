import pytest

from sahul.admin.models import AuditEntry
from tests.admin.console import create_ticket, record_cash_payment, send_chat


async def get_amount_due(user, booking):
    return (await user.client.get(f"/bookings/{booking.id}")).json()["amountDue"]


@pytest.mark.parametrize(("closes", "status"), [("false", "answered"), ("true", "closed")])
async def test_reply_reaches_the_user_with_an_alert(console, worker, closes, status):
    path = f"/tickets/{await create_ticket(worker)}"

    response = await console.submit_form(f"{path}/replies", body="Try now", closesTicket=closes)

    assert "Try now" in response.text
    assert (await worker.client.get(path)).json()["status"] == status
    [message] = (await worker.client.get(f"{path}/messages")).json()["items"]
    assert (message["body"], message["isFromAgent"]) == ("Try now", True)
    [alert] = (await worker.client.get("/notifications")).json()["items"]
    assert alert["title"] == "Support has replied"


async def test_mailed_link_of_a_dispute_shows_all_its_evidence(console, worker, seeker, booking):
    await record_cash_payment(seeker, booking)
    await send_chat(seeker, booking, "You left at noon")
    ticket_id = await create_ticket(worker, bookingId=booking.id, date="2027-03-01")

    page = (await console.get(f"/tickets/{ticket_id}")).text

    for evidence in ("Half day", "No check-in", "₹400 · Cash", "You left at noon", "Please help"):
        assert evidence in page


async def test_long_booking_opens_at_the_disputed_day(console, factory, clock, worker, seeker):
    job = await factory.create_job(seeker, end_date=factory.today.replace(month=6))
    booking = await factory.create_booking(job, worker)
    clock.advance_time(days=60)
    ticket_id = await create_ticket(worker, bookingId=booking.id, date="2027-03-25")

    page = (await console.get(f"/disputes/{ticket_id}")).text

    assert "Thu, 25 Mar" in page
    assert 'href="?day=2027-03-20"' in page
    assert 'href="?day=2027-03-31"' in page


async def test_late_correction_changes_the_amount_due_and_is_logged(
    console, clock, worker, booking, fetch_all
):
    clock.advance_time(days=40)
    ticket_id = await create_ticket(worker, bookingId=booking.id, date="2027-03-01")

    await console.submit_form(
        f"/disputes/{ticket_id}/attendance", date="2027-03-01", mark="present", reason="Both agree"
    )

    assert await get_amount_due(worker, booking) == 80_000
    [entry] = await fetch_all(AuditEntry)
    assert (entry.detail, entry.reason) == ("1 Mar 2027: Half day → Present", "Both agree")


async def test_correction_needs_a_reason(console, worker, booking):
    ticket_id = await create_ticket(worker, bookingId=booking.id)

    response = await console.submit_form(
        f"/disputes/{ticket_id}/attendance", date="2027-03-01", mark="present", reason=" "
    )

    assert "Reason: Please fill this in." in response.text
    assert await get_amount_due(worker, booking) == 40_000


async def test_denied_cash_can_be_ruled_paid(console, worker, seeker, booking):
    payment_id = await record_cash_payment(seeker, booking)
    await worker.client.post(f"/payments/{payment_id}/deny")
    [ticket] = (await worker.client.get("/tickets")).json()["items"]

    response = await console.submit_form(
        f"/disputes/{ticket['id']}/payment", paymentId=payment_id, status="paid", reason="Signed"
    )

    assert "₹400 (Cash): Failed → Paid" in response.text
    assert await get_amount_due(worker, booking) == 0


async def test_payment_of_another_booking_cannot_be_corrected(
    console, factory, worker, seeker, booking
):
    other_booking = await factory.create_booking(
        await factory.create_job(seeker), await factory.create_worker(), marks=["present"]
    )
    payment_id = await record_cash_payment(seeker, other_booking)
    ticket_id = await create_ticket(worker, bookingId=booking.id)

    response = await console.submit_form(
        f"/disputes/{ticket_id}/payment", paymentId=payment_id, status="paid", reason="Signed"
    )

    assert response.status_code == 404


async def test_chat_photo_is_private_until_there_is_a_complaint(console, worker, booking):
    _, photo_id = await send_chat(worker, booking, "The wall")
    assert (await console.get(f"/chat-photos/{photo_id}")).status_code == 404

    await create_ticket(worker, bookingId=booking.id)

    assert (await console.get(f"/chat-photos/{photo_id}")).status_code == 200


async def test_reply_to_a_user_who_has_since_deleted_the_account_is_refused(console, worker):
    ticket_id = await create_ticket(worker)
    await worker.client.delete("/me")

    response = await console.submit_form(f"/tickets/{ticket_id}/replies", body="Hello Meena")

    assert response.status_code == 404
