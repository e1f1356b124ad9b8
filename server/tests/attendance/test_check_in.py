import asyncio
from datetime import UTC, date, datetime, timedelta

import pytest

from sahul.attendance.check_in import erase_check_in_coordinates
from sahul.attendance.models import Attendance
from sahul.notifications.models import Notification
from tests.attendance.helpers import (
    build_mark,
    get_amount_due,
    get_calendar_days,
    get_march_time,
    post_check_in,
    put_marks,
)


async def test_a_check_in_at_the_site_counts_as_present(worker, booking, site, clock):
    response = await post_check_in(worker, booking, site, clock.now, distance_meters=299)

    assert response.json()["mark"] == "present"
    assert await get_amount_due(worker, booking) == 80_000


async def test_a_check_in_after_midnight_in_india_is_filed_under_the_india_date(
    worker, booking, site, clock
):
    clock.set_time(datetime(2027, 2, 28, 18, 40, tzinfo=UTC))

    body = (await post_check_in(worker, booking, site, clock.now)).json()

    assert (body["date"], body["mark"]) == ("2027-03-01", "present")


async def test_concurrent_check_ins_earn_one_day(worker, booking, site, clock, fetch_all):
    responses = await asyncio.gather(
        *(post_check_in(worker, booking, site, clock.now) for _ in range(4))
    )

    assert [response.status_code for response in responses] == [200] * 4
    assert len(await fetch_all(Attendance)) == 1
    assert await get_amount_due(worker, booking) == 80_000


@pytest.mark.parametrize(
    ("fields", "expected_code", "expected_text"),
    [
        ({"distance_meters": 300.5}, "check_in_too_far", "301 m from the site"),
        ({"distance_meters": 2400}, "check_in_too_far", "2.4 km from the site"),
        ({"accuracyMeters": 101}, "check_in_weak_fix", "GPS signal is weak"),
        ({"isMocked": True}, "check_in_mocked", "fake location"),
    ],
)
async def test_a_fix_that_proves_nothing_is_refused_with_its_cause(
    worker, booking, site, clock, fetch_all, fields, expected_code, expected_text
):
    body = (await post_check_in(worker, booking, site, clock.now, **fields)).json()

    assert body["code"] == expected_code
    assert expected_text in body["message"]
    assert await fetch_all(Attendance) == []


async def test_check_in_is_off_until_the_site_position_is_confirmed(factory, seeker, worker, clock):
    site = await factory.create_site(seeker, is_position_confirmed=False)
    booking = await factory.create_booking(await factory.create_job(seeker, site), worker)

    response = await post_check_in(worker, booking, site, clock.now)

    assert response.json()["code"] == "check_in_site_unconfirmed"


async def test_only_the_booked_worker_can_check_in(factory, seeker, booking, site, clock):
    stranger = await factory.create_worker()

    assert (await post_check_in(stranger, booking, site, clock.now)).status_code == 404
    assert (await post_check_in(seeker, booking, site, clock.now)).status_code == 403


async def test_a_check_in_that_arrives_on_a_later_date_counts_once_confirmed(
    seeker, worker, booking, site, clock, fetch_all
):
    clock.set_time(get_march_time(2))

    body = (await post_check_in(worker, booking, site, get_march_time(1))).json()

    assert (body["date"], body["mark"]) == ("2027-03-01", None)
    assert await get_amount_due(worker, booking) == 0
    [notification] = await fetch_all(Notification, Notification.user_id == seeker.id)
    assert notification.kind == "check_in_late"

    await put_marks(seeker, build_mark(booking, "present", clock.now))

    assert await get_amount_due(worker, booking) == 80_000


async def test_a_check_in_older_than_48_hours_is_refused(worker, booking, site, clock):
    clock.set_time(get_march_time(3, 9, 1))

    response = await post_check_in(worker, booking, site, get_march_time(1))

    assert response.json()["code"] == "check_in_expired"


async def test_a_phone_with_a_slow_clock_checks_in_for_today(worker, booking, site, clock):
    device_time = clock.now - timedelta(days=30)

    response = await post_check_in(
        worker, booking, site, device_time, sentAt=device_time.isoformat()
    )

    assert (response.json()["date"], response.json()["mark"]) == ("2027-03-01", "present")


async def test_a_future_capture_time_cannot_claim_a_later_day(worker, booking, site):
    response = await post_check_in(worker, booking, site, get_march_time(4))

    assert response.json()["date"] == "2027-03-01"


async def test_a_check_in_does_not_change_the_seekers_mark(seeker, worker, booking, site, clock):
    await put_marks(seeker, build_mark(booking, "half", clock.now))
    clock.advance_time(hours=1)

    body = (await post_check_in(worker, booking, site, clock.now)).json()

    assert body["mark"] == "half"
    assert body["checkInAt"] is not None


async def test_a_seekers_mark_made_before_the_check_in_still_wins(
    seeker, worker, booking, site, clock
):
    await post_check_in(worker, booking, site, clock.now)

    await put_marks(seeker, build_mark(booking, "absent", get_march_time(1, 8)))

    [day] = await get_calendar_days(worker, booking)
    assert (day["mark"], day["checkInDistanceMeters"]) == ("absent", 40)


async def test_erasing_coordinates_keeps_the_day(worker, booking, site, clock, runtime, fetch_all):
    await post_check_in(worker, booking, site, clock.now)

    async with runtime.open_context() as context:
        await erase_check_in_coordinates(context, worker.id)

    [row] = await fetch_all(Attendance)
    assert (row.check_in_lat, row.check_in_lng) == (None, None)
    assert (row.date, row.mark) == (date(2027, 3, 1), "present")


async def test_the_schedule_holds_todays_check_in_and_the_next_bookings(
    factory, seeker, worker, booking, site, clock
):
    next_job = await factory.create_job(seeker, start_date=date(2027, 3, 8))
    next_booking = await factory.create_booking(next_job, worker)
    await post_check_in(worker, booking, site, clock.now)

    body = (await worker.client.get("/me/schedule")).json()

    assert [item["id"] for item in body["bookings"]] == [str(booking.id), str(next_booking.id)]
    assert body["todayAttendance"]["mark"] == "present"


async def test_a_worker_cannot_check_in_after_the_booking_was_closed(
    seeker, worker, booking, site, clock
):
    await seeker.client.post(f"/bookings/{booking.id}/close")
    clock.advance_time(minutes=5)

    response = await post_check_in(worker, booking, site, clock.now)

    assert response.json()["code"] == "booking_finished"
