import asyncio

from sahul.core.context import Runtime
from sahul.core.scheduler import run_due_tasks
from sahul.notifications.models import Notification
from sahul.payments.tasks import TASKS
from sahul.users.models import SeekerProfile
from tests.payments.helpers import (
    create_completed_booking,
    create_payment,
    list_alert_kinds,
    pay_and_confirm,
    send_outcome,
)

IS_REMINDER = Notification.kind.startswith("wages_overdue")


async def test_two_processes_send_one_reminder_per_person(
    factory, runtime, seeker, worker, fetch_all
):
    await create_completed_booking(factory, seeker, days_ago=3, worker=worker)
    other_runtime = Runtime(runtime.settings, runtime.adapters)

    failures = await asyncio.gather(
        run_due_tasks(runtime, TASKS), run_due_tasks(other_runtime, TASKS)
    )
    await other_runtime.wait_for_background_tasks()
    await other_runtime.database.engine.dispose()

    assert failures == [[], []]
    assert await list_alert_kinds(fetch_all, worker) == ["wages_overdue_to_worker"]
    assert await list_alert_kinds(fetch_all, seeker) == ["wages_overdue_by_seeker"]


async def test_reminders_run_daily_from_the_third_day_until_nothing_is_due(
    factory, seeker, worker, clock, run_tasks, fetch_all
):
    booking = await create_completed_booking(factory, seeker, days_ago=2, worker=worker)
    reminder_counts = []

    for day_index in range(4):
        if day_index == 3:
            await pay_and_confirm(seeker, worker, booking)
        await run_tasks()
        reminder_counts.append(len(await fetch_all(Notification, IS_REMINDER)))
        clock.advance_time(days=1)

    assert reminder_counts == [0, 2, 4, 4]


async def test_a_seeker_gets_one_reminder_for_all_overdue_wages(
    factory, seeker, run_tasks, fetch_all
):
    for days_ago in (3, 9):
        await create_completed_booking(factory, seeker, days_ago)

    await run_tasks()

    reminders = await fetch_all(Notification, IS_REMINDER, Notification.user_id == seeker.id)
    assert [reminder.parameters for reminder in reminders] == [{"amount": 160_000}]


async def pay_bookings_on_time(factory, client, seeker, count):
    payments = []
    for _ in range(count):
        booking = await create_completed_booking(factory, seeker, days_ago=1)
        payments.append(await create_payment(seeker, booking))
        await send_outcome(client, payments[-1], "succeed")
    return payments


async def get_record(fetch_all):
    (profile,) = await fetch_all(SeekerProfile)
    return profile.on_time_percent, profile.pays_on_time


async def test_the_record_shows_from_three_bookings_that_earned_wages(
    factory, client, seeker, fetch_all
):
    await pay_bookings_on_time(factory, client, seeker, 2)
    await create_completed_booking(factory, seeker, days_ago=9, marks=["absent"])
    assert await get_record(fetch_all) == (None, False)

    await pay_bookings_on_time(factory, client, seeker, 1)

    assert await get_record(fetch_all) == (100, True)


async def test_an_unpaid_booking_counts_as_late_once_three_days_have_passed(
    factory, client, seeker, clock, run_tasks, fetch_all
):
    await pay_bookings_on_time(factory, client, seeker, 3)
    await create_completed_booking(factory, seeker, days_ago=2)
    assert await get_record(fetch_all) == (100, True)

    clock.advance_time(days=1)
    await run_tasks()

    assert await get_record(fetch_all) == (75, False)


async def test_cash_counts_from_when_it_was_recorded(
    factory, client, seeker, worker, clock, run_tasks, fetch_all
):
    await pay_bookings_on_time(factory, client, seeker, 2)
    booking = await create_completed_booking(factory, seeker, days_ago=2, worker=worker)
    payment = await create_payment(seeker, booking, method="cash")
    clock.advance_time(days=5)
    await run_tasks()

    await worker.client.post(f"/payments/{payment['id']}/confirm")

    assert await get_record(fetch_all) == (100, True)


async def test_a_refund_takes_a_booking_off_the_record(factory, client, seeker, clock, fetch_all):
    payments = await pay_bookings_on_time(factory, client, seeker, 3)
    clock.advance_time(days=3)

    await send_outcome(client, payments[0], "refund")

    assert await get_record(fetch_all) == (66, False)
