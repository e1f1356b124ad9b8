from datetime import date

import pytest

from sahul.bookings import tasks
from sahul.bookings.models import Booking
from sahul.notifications.models import Notification
from tests.attendance.helpers import get_march_time


@pytest.fixture
async def job(factory, seeker):
    """Runs from 2 to 6 March."""
    return await factory.create_job(seeker, start_date=date(2027, 3, 2))


async def test_a_booking_is_active_from_its_start_date_through_its_end_date(
    factory, job, worker, clock, run_tasks, fetch_all
):
    await factory.create_booking(job, worker)
    statuses = []

    for day, hour, minute in [(1, 23, 59), (2, 0, 0), (6, 23, 59), (7, 0, 0)]:
        clock.set_time(get_march_time(day, hour, minute))
        await run_tasks()
        statuses.append((await fetch_all(Booking))[0].status)

    assert statuses == ["upcoming", "active", "active", "completed"]


async def test_bookings_complete_at_their_own_end_after_a_long_outage(
    factory, job, clock, run_tasks, fetch_all, monkeypatch
):
    monkeypatch.setattr(tasks, "BATCH_SIZE", 2)
    for _ in range(3):
        await factory.create_booking(job, await factory.create_worker())
    clock.set_time(get_march_time(25))

    await run_tasks()

    outcomes = [(row.status, row.completed_at) for row in await fetch_all(Booking)]
    assert outcomes == [("completed", get_march_time(7, 0))] * 3


async def test_both_sides_are_reminded_once_the_evening_before(
    factory, job, seeker, worker, clock, run_tasks, fetch_all
):
    await factory.create_booking(job, worker)
    await factory.create_booking(job, await factory.create_worker())
    clock.set_time(get_march_time(1, 17, 59))
    await run_tasks()
    assert await fetch_all(Notification) == []

    for minute in (0, 30):
        clock.set_time(get_march_time(1, 18, minute))
        await run_tasks()

    [worker_alert] = await fetch_all(Notification, Notification.user_id == worker.id)
    [seeker_alert] = await fetch_all(Notification, Notification.user_id == seeker.id)
    assert worker_alert.kind == "booking_starts"
    assert (seeker_alert.kind, seeker_alert.parameters) == ("crew_booking_starts", {"count": 2})


async def test_completion_is_announced_in_the_morning(
    factory, job, worker, clock, run_tasks, fetch_all
):
    await factory.create_booking(job, worker)
    alert_counts = []

    for hour in (0, 8):
        clock.set_time(get_march_time(7, hour))
        await run_tasks()
        alert_counts.append(
            len(await fetch_all(Notification, Notification.kind.endswith("booking_completed")))
        )

    assert alert_counts == [0, 2]
