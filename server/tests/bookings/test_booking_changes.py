import asyncio
from datetime import date

import pytest

from sahul.bookings.models import Booking
from sahul.bookings.service import end_user_bookings
from sahul.jobs.models import Job
from sahul.notifications.models import Notification


async def accept_worker(factory, seeker, worker, **job_columns):
    job = await factory.create_job(seeker, **job_columns)
    application = await factory.create_application(job, worker)
    return await seeker.client.post(f"/applications/{application.id}/accept")


async def test_overlapping_dates_are_blocked_with_a_message_that_names_them(
    factory, seeker, worker
):
    await factory.create_booking(await factory.create_job(seeker), worker)

    response = await accept_worker(
        factory, seeker, worker, start_date=date(2027, 3, 3), end_date=date(2027, 3, 4)
    )

    assert response.status_code == 409
    assert response.json()["code"] == "booking_overlap"
    assert "from 1 Mar to 5 Mar" in response.json()["message"]


async def test_a_booking_can_start_the_day_after_another_ends(factory, seeker, worker):
    await factory.create_booking(await factory.create_job(seeker), worker)

    response = await accept_worker(factory, seeker, worker, start_date=date(2027, 3, 6))

    assert response.json()["status"] == "upcoming"


async def test_a_booking_for_a_started_job_begins_today(factory, seeker, worker):
    response = await accept_worker(factory, seeker, worker, start_date=date(2027, 2, 27))

    assert (response.json()["startDate"], response.json()["status"]) == ("2027-03-01", "active")


@pytest.mark.parametrize("acting_side", ["worker", "seeker"])
async def test_cancelling_reopens_the_slot_and_tells_the_other_side(
    factory, seeker, worker, fetch_all, acting_side
):
    job = await factory.create_job(seeker, slots=1, status="filled", start_date=date(2027, 3, 2))
    booking = await factory.create_booking(job, worker)
    actor, other_party = (worker, seeker) if acting_side == "worker" else (seeker, worker)

    body = (await actor.client.post(f"/bookings/{booking.id}/cancel")).json()

    assert (body["status"], body["actions"]) == ("cancelled", [])
    [job] = await fetch_all(Job)
    assert (job.status, job.booked_count) == ("open", 0)
    [notification] = await fetch_all(Notification)
    assert (notification.user_id, notification.kind) == (other_party.id, "booking_cancelled")


@pytest.mark.parametrize(("action", "start_day"), [("cancel", 2), ("close", 1)])
async def test_both_sides_ending_at_once_release_one_slot(
    factory, seeker, worker, fetch_all, action, start_day
):
    job = await factory.create_job(seeker, start_date=date(2027, 3, start_day))
    booking = await factory.create_booking(job, worker)
    await factory.create_booking(job, await factory.create_worker())

    responses = await asyncio.gather(
        *(actor.client.post(f"/bookings/{booking.id}/{action}") for actor in (seeker, worker))
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert (await fetch_all(Job))[0].booked_count == 1


@pytest.mark.parametrize(
    ("action", "start_date", "expected_code"),
    [
        ("cancel", date(2027, 3, 1), "booking_started"),
        ("cancel", date(2027, 2, 1), "booking_finished"),
        ("close", date(2027, 3, 2), "booking_not_started"),
    ],
)
async def test_an_action_at_the_wrong_time_is_refused(
    factory, seeker, worker, action, start_date, expected_code
):
    job = await factory.create_job(seeker, start_date=start_date)
    booking = await factory.create_booking(job, worker)

    response = await worker.client.post(f"/bookings/{booking.id}/{action}")

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


@pytest.mark.parametrize("action", ["cancel", "close"])
async def test_a_stranger_cannot_end_a_booking(factory, seeker, worker, action):
    booking = await factory.create_booking(await factory.create_job(seeker), worker)
    stranger = await factory.create_seeker()

    assert (await stranger.client.post(f"/bookings/{booking.id}/{action}")).status_code == 404


async def test_leaving_keeps_the_wages_due_and_frees_the_later_dates(factory, seeker, worker):
    booking = await factory.create_booking(await factory.create_job(seeker), worker, ["present"])

    body = (await worker.client.post(f"/bookings/{booking.id}/close")).json()

    assert (body["status"], body["endDate"]) == ("completed", "2027-03-01")
    assert body["amountDue"] == 80_000
    assert (await accept_worker(factory, seeker, worker, start_date=date(2027, 3, 2))).is_success


@pytest.mark.parametrize(("side", "expected_booked_count"), [("worker", 0), ("seeker", 1)])
async def test_ending_a_users_bookings_closes_active_and_cancels_upcoming_ones(
    factory, seeker, worker, runtime, fetch_all, side, expected_booked_count
):
    for start_date in (date(2027, 2, 28), date(2027, 3, 10)):
        await factory.create_booking(
            await factory.create_job(seeker, start_date=start_date), worker
        )

    async with runtime.open_context() as context:
        await end_user_bookings(context, worker.id if side == "worker" else seeker.id)

    assert {(row.status, row.end_date) for row in await fetch_all(Booking)} == {
        ("completed", date(2027, 3, 1)),
        ("cancelled", date(2027, 3, 14)),
    }
    assert {job.booked_count for job in await fetch_all(Job)} == {expected_booked_count}
