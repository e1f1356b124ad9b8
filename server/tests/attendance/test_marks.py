import asyncio
from datetime import date, timedelta

import pytest
from sqlalchemy import event

from sahul.attendance.models import Attendance, AttendanceChange, Mark
from sahul.attendance.service import correct_attendance
from sahul.notifications.models import Notification
from tests.attendance.helpers import (
    build_mark,
    get_amount_due,
    get_calendar_days,
    get_march_time,
    put_marks,
)


async def test_half_a_day_at_an_odd_rate_is_due_to_the_paisa(factory, seeker, worker, clock):
    job = await factory.create_job(seeker, rate_per_day=75_500)
    booking = await factory.create_booking(job, worker)

    await put_marks(seeker, build_mark(booking, "half", clock.now))

    assert await get_amount_due(worker, booking) == 37_750


async def test_a_queued_mark_for_the_last_day_counts_after_completion(
    seeker, booking, clock, run_tasks
):
    queued_mark = build_mark(booking, "present", get_march_time(5), date(2027, 3, 5))
    clock.set_time(get_march_time(6))
    await run_tasks()

    [result] = await put_marks(seeker, queued_mark)

    assert result["status"] == "applied"
    assert await get_amount_due(seeker, booking) == 80_000


async def test_a_rejected_mark_does_not_stop_the_others(factory, seeker, booking, clock):
    other_job = await factory.create_job(await factory.create_seeker())
    other_booking = await factory.create_booking(other_job, await factory.create_worker())

    results = await put_marks(
        seeker,
        build_mark(booking, "present", clock.now, date(2027, 3, 2)),
        build_mark(booking, "present", clock.now, date(2027, 2, 28)),
        build_mark(other_booking, "present", clock.now),
        build_mark(booking, "present", clock.now),
    )

    assert [(result["status"], result["code"]) for result in results] == [
        ("rejected", "attendance_date_in_future"),
        ("rejected", "attendance_date_outside_booking"),
        ("rejected", "not_found"),
        ("applied", None),
    ]
    assert "from 1 Mar to 5 Mar" in results[1]["message"]
    assert await get_amount_due(seeker, booking) == 80_000


async def test_an_empty_batch_has_no_results(seeker):
    assert await put_marks(seeker) == []


async def test_a_worker_cannot_mark_attendance(worker, booking, clock):
    body = {"marks": [build_mark(booking, "present", clock.now)]}

    assert (await worker.client.put("/attendance", json=body)).status_code == 403


async def test_a_cancelled_booking_cannot_be_marked(factory, seeker, worker, job, clock):
    booking = await factory.create_booking(job, worker, status="cancelled")

    [result] = await put_marks(seeker, build_mark(booking, "present", clock.now))

    assert result["code"] == "booking_cancelled"


async def test_concurrent_batches_leave_one_row_with_the_latest_mark(
    seeker, booking, clock, fetch_all
):
    marks = [
        build_mark(booking, mark, clock.now - timedelta(minutes=age))
        for age, mark in enumerate(["half", "present", "absent", "present"])
    ]

    await asyncio.gather(*(put_marks(seeker, mark) for mark in marks))

    assert [row.mark for row in await fetch_all(Attendance)] == ["half"]


@pytest.mark.parametrize(("day", "expected_code"), [(8, None), (9, "attendance_lowering_closed")])
async def test_pay_can_be_lowered_for_seven_days(seeker, booking, clock, day, expected_code):
    await put_marks(seeker, build_mark(booking, "present", clock.now))
    clock.set_time(get_march_time(day, 23, 59))

    [result] = await put_marks(seeker, build_mark(booking, "half", clock.now))

    assert result["code"] == expected_code


async def test_a_backdated_mark_does_not_reopen_the_lowering_window(seeker, booking, clock):
    await put_marks(seeker, build_mark(booking, "present", clock.now))
    clock.set_time(get_march_time(9))

    [result] = await put_marks(seeker, build_mark(booking, "absent", get_march_time(2)))

    assert (result["status"], result["mark"]) == ("rejected", "present")


@pytest.mark.parametrize(("day", "expected_code"), [(19, None), (20, "attendance_closed")])
async def test_pay_can_be_raised_until_fourteen_days_after_completion(
    seeker, booking, clock, day, expected_code
):
    await put_marks(seeker, build_mark(booking, "half", clock.now))
    clock.set_time(get_march_time(day))

    [result] = await put_marks(seeker, build_mark(booking, "present", clock.now))

    assert result["code"] == expected_code


async def test_the_worker_is_notified_only_when_a_mark_lowers_pay(
    seeker, worker, booking, clock, fetch_all
):
    for mark in ("absent", "present", "present", "half"):
        clock.advance_time(minutes=1)
        await put_marks(seeker, build_mark(booking, mark, clock.now))

    [notification] = await fetch_all(Notification, Notification.user_id == worker.id)
    assert (notification.kind, notification.parameters["mark"]) == ("mark_lowered", "half")
    assert notification.link == f"/bookings/{booking.id}/attendance?date=2027-03-01"


async def test_an_agent_corrects_a_day_after_the_windows_have_closed(
    factory, seeker, worker, booking, clock, runtime, fetch_all
):
    agent = await factory.create_agent()
    await put_marks(seeker, build_mark(booking, "absent", clock.now))
    clock.advance_time(days=60)

    async with runtime.open_context() as context:
        await correct_attendance(context, agent.id, booking.id, date(2027, 3, 1), Mark.PRESENT)

    assert await get_amount_due(worker, booking) == 80_000
    assert (await get_calendar_days(worker, booking))[0]["changes"][-1]["source"] == "agent"
    notifications = await fetch_all(Notification, Notification.kind == "mark_corrected")
    assert {row.user_id for row in notifications} == {worker.id, seeker.id}


async def test_the_statement_count_does_not_grow_with_the_batch(
    factory, seeker, job, clock, runtime, fetch_all
):
    bookings = [
        await factory.create_booking(job, await factory.create_worker(), ["present"] * (index % 2))
        for index in range(14)
    ]
    clock.advance_time(minutes=1)
    engine = runtime.database.engine.sync_engine

    async def count_statements(batch):
        statements = []

        def record_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", record_statement)
        await put_marks(seeker, *(build_mark(booking, "half", clock.now) for booking in batch))
        event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    assert await count_statements(bookings[:2]) == await count_statements(bookings[2:])
    assert len(await fetch_all(AttendanceChange)) == 14
