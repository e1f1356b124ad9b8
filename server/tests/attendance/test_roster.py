from datetime import date

from sahul.notifications.models import Notification
from sahul.sites.models import Team
from tests.attendance.helpers import (
    build_mark,
    get_amount_due,
    get_calendar_days,
    get_march_time,
    post_check_in,
    put_marks,
)


async def get_roster(seeker, **parameters):
    return (await seeker.client.get("/attendance", params=parameters)).json()


async def reassign_to_new_site(factory, seeker, booking):
    site = await factory.create_site(seeker, pin_code="411038", name="Kothrud Heights")
    team = await factory.insert_row(Team, site_id=site.id, name="Tiling", created_at=factory.now)
    body = {"bookingIds": [str(booking.id)]}
    (await seeker.client.post(f"/teams/{team.id}/members", json=body)).raise_for_status()
    return site


async def test_the_roster_lists_teams_with_their_lead_first_and_the_unassigned_last(
    factory, seeker, site, job
):
    team = await factory.insert_row(Team, site_id=site.id, name="Masonry", created_at=factory.now)
    for name, columns in [
        ("Anil", {}),
        ("Bina", {"team_id": team.id}),
        ("Chandu", {"team_id": team.id, "is_team_lead": True}),
        ("Cancelled", {"status": "cancelled"}),
        ("Later", {"start_date": date(2027, 3, 2)}),
    ]:
        await factory.create_booking(job, await factory.create_worker(name), **columns)

    entries = (await get_roster(seeker))["entries"]

    assert [(entry["workerName"], entry["teamName"]) for entry in entries] == [
        ("Chandu", "Masonry"),
        ("Bina", "Masonry"),
        ("Anil", None),
    ]


async def test_the_roster_shows_check_in_evidence(seeker, worker, booking, site, clock):
    await post_check_in(worker, booking, site, clock.now)

    [entry] = (await get_roster(seeker))["entries"]

    assert (entry["mark"], entry["checkInDistanceMeters"]) == ("present", 40)


async def test_the_roster_names_the_marks_that_are_locked(seeker, booking, clock):
    await put_marks(seeker, build_mark(booking, "half", clock.now))
    clock.set_time(get_march_time(9))

    [entry] = (await get_roster(seeker, date="2027-03-01"))["entries"]

    assert entry["lockedMarks"] == ["absent"]


async def test_another_seekers_site_has_an_empty_roster(factory, booking, site):
    roster = await get_roster(await factory.create_seeker(), siteId=str(site.id))

    assert (roster["sites"], roster["entries"]) == ([], [])


async def test_the_booked_rate_survives_a_job_edit_and_a_reassignment(
    factory, seeker, job, booking, clock
):
    clock.set_time(get_march_time(2))
    await put_marks(
        seeker, *(build_mark(booking, "present", clock.now, date(2027, 3, day)) for day in (1, 2))
    )
    (await seeker.client.patch(f"/jobs/{job.id}", json={"ratePerDay": 70_000})).raise_for_status()
    clock.set_time(get_march_time(3))
    await reassign_to_new_site(factory, seeker, booking)

    await put_marks(seeker, build_mark(booking, "present", clock.now, date(2027, 3, 3)))

    assert await get_amount_due(seeker, booking) == 240_000


async def test_after_a_reassignment_past_days_keep_their_site_and_check_in_moves(
    factory, seeker, worker, booking, site, clock
):
    clock.set_time(get_march_time(2))
    new_site = await reassign_to_new_site(factory, seeker, booking)

    old_site_response = await post_check_in(worker, booking, site, clock.now)
    await post_check_in(worker, booking, new_site, clock.now)
    past_roster = await get_roster(seeker, date="2027-03-01")
    await put_marks(seeker, build_mark(booking, "present", clock.now))

    assert old_site_response.json()["code"] == "check_in_too_far"
    assert [item["name"] for item in past_roster["sites"]] == ["Riverside Towers"]
    site_names = [day["siteName"] for day in await get_calendar_days(worker, booking)]
    assert site_names == ["Riverside Towers", "Kothrud Heights"]


async def test_the_seeker_is_reminded_of_unmarked_workers_in_the_evening(
    factory, seeker, job, booking, clock, run_tasks, fetch_all
):
    await factory.create_booking(job, await factory.create_worker())
    await factory.create_booking(job, await factory.create_worker(), ["absent"])
    clock.set_time(get_march_time(1, 19))

    await run_tasks()

    [notification] = await fetch_all(Notification)
    assert (notification.user_id, notification.kind) == (seeker.id, "day_unmarked")
    assert notification.parameters["count"] == 2
