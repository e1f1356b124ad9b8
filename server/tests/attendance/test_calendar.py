from datetime import date

import pytest

from tests.attendance.helpers import build_mark, get_calendar_days, post_check_in, put_marks


async def test_both_sides_see_who_changed_what(seeker, worker, booking, site, clock):
    await post_check_in(worker, booking, site, clock.now)
    for mark in ("present", "half"):
        clock.advance_time(hours=1)
        await put_marks(seeker, build_mark(booking, mark, clock.now))

    [day] = await get_calendar_days(worker, booking)

    assert [(item["source"], item["authorName"], item["mark"]) for item in day["changes"]] == [
        ("check_in", "Meena Devi", "present"),
        ("seeker", "Vikram Patil", "half"),
    ]
    assert await get_calendar_days(seeker, booking) == [day]


@pytest.mark.parametrize(
    ("month", "expected_days"),
    [
        ("2027-01", []),
        ("2027-02", [("2027-02-27", "half"), ("2027-02-28", None)]),
        ("2027-03", [("2027-03-01", None)]),
    ],
)
async def test_a_month_holds_the_booked_dates_up_to_today(
    factory, seeker, worker, month, expected_days
):
    job = await factory.create_job(seeker, start_date=date(2027, 2, 27))
    booking = await factory.create_booking(job, worker, ["half"])

    days = await get_calendar_days(worker, booking, month=month)

    assert [(day["date"], day["mark"]) for day in days] == expected_days


async def test_an_invalid_month_is_refused(worker, booking):
    response = await worker.client.get(f"/bookings/{booking.id}/attendance?month=2027-13")

    assert response.status_code == 422


async def test_another_users_calendar_is_not_found(factory, booking):
    stranger = await factory.create_worker()

    assert (await stranger.client.get(f"/bookings/{booking.id}/attendance")).status_code == 404
