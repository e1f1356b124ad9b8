import re
from datetime import timedelta

import pytest

from sahul.applications.models import Application
from sahul.jobs.models import Job
from sahul.support.models import Ticket
from tests.admin.console import create_ticket, record_cash_payment


@pytest.fixture
async def booking(factory, worker, seeker):
    job = await factory.create_job(seeker)
    return await factory.create_booking(job, worker, marks=["present"])


async def delete_account(user):
    assert (await user.client.delete("/me")).status_code == 204


async def get_booking(user, booking):
    return (await user.client.get(f"/bookings/{booking.id}")).json()


async def test_deleted_user_loses_the_session_and_shows_as_former_user(worker, seeker, booking):
    await delete_account(worker)

    assert (await worker.client.get("/me")).status_code == 401
    shown_booking = await get_booking(seeker, booking)
    assert (shown_booking["workerName"], shown_booking["otherPartyPhone"]) == ("Former user", None)


async def test_same_number_signs_up_again_as_a_new_account(client, runtime, worker):
    await delete_account(worker)

    await client.post("/auth/otp/request", json={"phone": worker.phone})
    code = re.search(r"\d{6}", runtime.adapters.sms.messages[-1].text)[0]
    response = await client.post("/auth/otp/verify", json={"phone": worker.phone, "code": code})

    user = response.json()["user"]
    assert user["id"] != str(worker.id)
    assert (user["role"], user["name"]) == (None, None)


async def test_account_without_a_profile_can_be_deleted(factory):
    user = await factory.create_user()

    await delete_account(user)

    assert (await user.client.get("/me")).status_code == 401


async def test_preview_warns_both_sides_about_unpaid_wages(worker, seeker, booking):
    worker_preview = (await worker.client.get("/me/deletion-preview")).json()
    seeker_preview = (await seeker.client.get("/me/deletion-preview")).json()

    assert worker_preview == {"receivableAmount": 80_000, "payableAmount": 0, "walletBalance": 0}
    assert seeker_preview == {"receivableAmount": 0, "payableAmount": 80_000, "walletBalance": 0}


async def test_worker_deletion_ends_bookings_and_applications(
    factory, worker, seeker, booking, fetch_all
):
    later_job = await factory.create_job(seeker, start_date=factory.today + timedelta(days=10))
    later_booking = await factory.create_booking(later_job, worker)
    application = await factory.create_application(await factory.create_job(seeker), worker)

    await delete_account(worker)

    assert (await get_booking(seeker, booking))["status"] == "completed"
    assert (await get_booking(seeker, later_booking))["status"] == "cancelled"
    [withdrawn_application] = await fetch_all(Application, Application.status == "withdrawn")
    assert withdrawn_application.id == application.id
    assert (await seeker.client.get("/workers")).json()["items"] == []


async def test_seeker_deletion_closes_jobs_and_disputes_only_unpaid_bookings(
    factory, worker, seeker, booking, fetch_all
):
    await factory.create_booking(await factory.create_job(seeker), await factory.create_worker())

    await delete_account(seeker)

    assert {job.status for job in await fetch_all(Job)} == {"closed"}
    assert len(await fetch_all(Ticket)) == 1
    [ticket] = (await worker.client.get("/tickets")).json()["items"]
    assert (ticket["reason"], ticket["record"]["amountDue"]) == ("seeker_deleted", 80_000)


async def test_payments_receipts_and_attendance_stay(worker, seeker, booking):
    payment_id = await record_cash_payment(seeker, booking)
    receipt_no = (await worker.client.post(f"/payments/{payment_id}/confirm")).json()["receiptNo"]

    await delete_account(seeker)

    payment = (await worker.client.get(f"/payments/{payment_id}")).json()
    assert (payment["receiptNo"], payment["seekerName"]) == (receipt_no, "Former user")
    assert (await get_booking(worker, booking))["presentDays"] == 1


async def test_questions_close_but_disputes_stay_open(worker, booking, fetch_all):
    await create_ticket(worker)
    await create_ticket(worker, bookingId=booking.id)

    await delete_account(worker)

    statuses = {ticket.kind: ticket.status for ticket in await fetch_all(Ticket)}
    assert statuses == {"question": "closed", "dispute": "open"}


async def test_agent_cannot_delete_their_account(factory):
    agent = await factory.create_agent()

    assert (await agent.client.delete("/me")).status_code == 403
