from datetime import datetime

from sahul.bookings.models import Booking
from sahul.core.clock import INDIA
from sahul.jobs.service import close_seeker_jobs
from tests.jobs.support import MARCH_10, get_job, list_alerted_ids


async def test_closing_rejects_pending_applications_and_keeps_bookings(
    factory, seeker, worker, fetch_all
):
    job = await factory.create_job(seeker, start_date=MARCH_10)
    await factory.create_application(job, worker)
    await factory.create_booking(job, await factory.create_worker())

    closed = (await seeker.client.post(f"/jobs/{job.id}/close")).json()

    assert (closed["status"], closed["actions"]) == ("closed", ["repost"])
    assert closed["applicationCounts"]["rejected"] == 1
    assert await list_alerted_ids(fetch_all, "job_closed") == [worker.id]
    assert [booking.status for booking in await fetch_all(Booking)] == ["upcoming"]


async def test_cancelling_cancels_upcoming_bookings_only(factory, seeker, worker, fetch_all):
    job = await factory.create_job(seeker)
    active = await factory.create_booking(job, worker)
    upcoming = await factory.create_booking(
        job, await factory.create_worker(), start_date=job.end_date
    )

    cancelled = (await seeker.client.post(f"/jobs/{job.id}/cancel")).json()

    assert (cancelled["status"], cancelled["bookedCount"]) == ("cancelled", 1)
    statuses = {booking.id: booking.status for booking in await fetch_all(Booking)}
    assert statuses == {active.id: "active", upcoming.id: "cancelled"}


async def test_job_closes_when_its_last_day_has_ended_in_india(
    factory, seeker, worker, clock, run_tasks
):
    job = await factory.create_job(seeker, status="filled")
    await factory.create_application(job, worker)

    clock.set_time(datetime(2027, 3, 5, 23, 59, tzinfo=INDIA))
    await run_tasks()
    assert (await get_job(seeker, job))["status"] == "filled"

    clock.advance_time(minutes=1)
    await run_tasks()
    closed = await get_job(seeker, job)
    assert (closed["status"], closed["applicationCounts"]["rejected"]) == ("closed", 1)


async def test_closing_a_seekers_jobs_leaves_those_of_others(factory, seeker, worker, runtime):
    own_job = await factory.create_job(seeker)
    other_job = await factory.create_job(await factory.create_seeker())

    async with runtime.open_context() as context:
        await close_seeker_jobs(context, seeker.id)

    assert (await get_job(worker, own_job))["status"] == "closed"
    assert (await get_job(worker, other_job))["status"] == "open"
