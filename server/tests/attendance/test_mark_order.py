from datetime import timedelta
from random import Random

import pytest

from sahul.attendance.models import Attendance, AttendanceChange, Mark
from tests.attendance.helpers import build_mark, get_amount_due, get_march_time, put_marks

DAY_PAY = {"present": 80_000, "half": 40_000, "absent": 0}


async def test_a_late_mark_cannot_undo_a_newer_correction(seeker, booking, clock):
    queued_mark = build_mark(booking, "present", clock.now)
    clock.advance_time(hours=1)
    await put_marks(seeker, build_mark(booking, "half", clock.now))

    [result] = await put_marks(seeker, queued_mark)

    assert (result["status"], result["mark"]) == ("superseded", "half")


async def test_a_replayed_mark_is_logged_once(seeker, booking, clock, fetch_all):
    mark = build_mark(booking, "present", clock.now)
    await put_marks(seeker, mark)

    [result] = await put_marks(seeker, mark)

    assert result["status"] == "applied"
    assert len(await fetch_all(AttendanceChange)) == 1


async def test_a_mark_from_a_fast_clock_does_not_block_a_correction(seeker, booking, clock):
    future_mark = build_mark(booking, "present", clock.now + timedelta(days=365))
    await put_marks(seeker, future_mark)
    clock.advance_time(minutes=1)
    await put_marks(seeker, build_mark(booking, "absent", clock.now))
    clock.advance_time(minutes=1)

    [replay_result] = await put_marks(seeker, future_mark)

    assert replay_result["mark"] == "absent"


async def test_a_phone_with_a_slow_clock_can_correct_a_mark(seeker, booking, clock):
    await put_marks(seeker, build_mark(booking, "present", clock.now))
    clock.advance_time(minutes=1)
    device_time = clock.now - timedelta(days=3)

    [result] = await put_marks(
        seeker, build_mark(booking, "half", device_time), sent_at=device_time
    )

    assert result["mark"] == "half"


async def test_a_slow_request_does_not_swap_two_marks_from_one_phone(seeker, booking, clock):
    first_mark = build_mark(booking, "present", clock.now)
    second_mark = build_mark(booking, "half", clock.now + timedelta(seconds=1))
    sent_at = clock.now
    clock.advance_time(seconds=12)
    await put_marks(seeker, first_mark, sent_at=sent_at)

    [result] = await put_marks(seeker, second_mark, sent_at=clock.now)

    assert result["mark"] == "half"


@pytest.mark.parametrize("seed", range(5))
async def test_any_delivery_order_with_replays_keeps_the_latest_made_mark(
    factory, seeker, job, clock, fetch_all, seed
):
    """Three phones, two with wrong clocks, drop requests and resend after lost responses."""
    random = Random(seed)
    bookings = [await factory.create_booking(job, await factory.create_worker()) for _ in range(2)]
    clock_errors = [timedelta(0), timedelta(hours=-30), timedelta(days=400)]
    expected_marks = {}
    unsent_batches = []
    for index in range(15):
        made_at = get_march_time(3) + timedelta(minutes=index)
        clock_error = random.choice(clock_errors)
        day = get_march_time(random.randint(1, 3)).date()
        batch = []
        for booking in random.sample(bookings, random.randint(1, 2)):
            expected_marks[booking.id, day] = mark = random.choice(list(Mark))
            batch.append(build_mark(booking, mark, made_at + clock_error, day))
        unsent_batches.append((batch, clock_error))

    clock.set_time(get_march_time(3, 12))
    while unsent_batches:
        batch, clock_error = random.choice(unsent_batches)
        outcome = random.choice(["request dropped", "response lost", "acknowledged"])
        sent_at = clock.now + clock_error
        clock.advance_time(seconds=random.uniform(0, 15))
        if outcome != "request dropped":
            await put_marks(seeker, *batch, sent_at=sent_at)
        if outcome == "acknowledged":
            unsent_batches.remove((batch, clock_error))

    rows = await fetch_all(Attendance)
    assert {(row.booking_id, row.date): row.mark for row in rows} == expected_marks
    changes = await fetch_all(AttendanceChange)
    assert len({(row.booking_id, row.date, row.device_marked_at) for row in changes}) == len(
        changes
    )
    for booking in bookings:
        expected_amount = sum(DAY_PAY[row.mark] for row in rows if row.booking_id == booking.id)
        assert await get_amount_due(seeker, booking) == expected_amount
