import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from sahul.bookings.models import Booking
from sahul.notifications.models import Notification
from sahul.sites.assignments import select_assigned_site_id


async def create_team(seeker, site_id, *bookings, name="Masonry"):
    team = (await seeker.client.post("/teams", json={"siteId": str(site_id), "name": name})).json()
    if bookings:
        await add_members(seeker, team["id"], *bookings)
    return team["id"]


async def add_members(seeker, team_id, *bookings):
    body = {"bookingIds": [str(booking.id) for booking in bookings]}
    return await seeker.client.post(f"/teams/{team_id}/members", json=body)


async def choose_lead(seeker, team_id, booking):
    body = {"leadBookingId": booking and str(booking.id)}
    return await seeker.client.patch(f"/teams/{team_id}", json=body)


async def get_team(seeker, team_id):
    return (await seeker.client.get(f"/teams/{team_id}")).json()


@pytest.fixture
async def job(factory, seeker):
    return await factory.create_job(seeker)


@pytest.fixture
async def booking(factory, job, worker):
    return await factory.create_booking(job, worker)


@pytest.fixture
async def other_booking(factory, job):
    return await factory.create_booking(job, await factory.create_worker("Suresh Yadav"))


async def test_a_team_lists_its_lead_first(seeker, job, booking, other_booking):
    team_id = await create_team(seeker, job.site_id, booking, other_booking)

    team = (await choose_lead(seeker, team_id, other_booking)).json()

    assert [member["name"] for member in team["members"]] == ["Suresh Yadav", "Meena Devi"]
    assert (team["memberCount"], team["leadName"]) == (2, "Suresh Yadav")


async def test_concurrent_choices_leave_one_lead(seeker, job, booking, other_booking, fetch_all):
    team_id = await create_team(seeker, job.site_id, booking, other_booking)

    await asyncio.gather(*(choose_lead(seeker, team_id, lead) for lead in (booking, other_booking)))

    assert len(await fetch_all(Booking, Booking.is_team_lead)) == 1


async def test_the_lead_must_be_a_member(seeker, job, booking):
    team_id = await create_team(seeker, job.site_id)

    assert (await choose_lead(seeker, team_id, booking)).json()["code"] == "lead_not_member"


async def test_renaming_keeps_the_lead(seeker, job, booking):
    team_id = await create_team(seeker, job.site_id, booking)
    await choose_lead(seeker, team_id, booking)

    team = (await seeker.client.patch(f"/teams/{team_id}", json={"name": "Plaster"})).json()

    assert (team["name"], team["leadName"]) == ("Plaster", "Meena Devi")


async def test_a_removed_lead_is_unassigned_and_leads_nothing(seeker, job, booking, fetch_all):
    team_id = await create_team(seeker, job.site_id, booking)
    await choose_lead(seeker, team_id, booking)

    await seeker.client.delete(f"/teams/{team_id}/members/{booking.id}")

    [stored] = await fetch_all(Booking)
    assert (stored.team_id, stored.is_team_lead) == (None, False)


async def test_deleting_a_team_keeps_a_completed_leads_credit(
    factory, seeker, job, worker, fetch_all
):
    team_id = await create_team(seeker, job.site_id)
    await factory.create_booking(
        job, worker, status="completed", team_id=team_id, is_team_lead=True
    )

    response = await seeker.client.delete(f"/teams/{team_id}")

    [stored] = await fetch_all(Booking)
    assert response.status_code == 204
    assert (stored.team_id, stored.is_team_lead) == (None, True)


async def test_an_ended_booking_cannot_join(factory, seeker, job, worker):
    booking = await factory.create_booking(job, worker, status="cancelled")

    response = await add_members(seeker, await create_team(seeker, job.site_id), booking)

    assert response.json()["code"] == "member_booking_ended"


async def test_another_seekers_team_and_booking_are_not_found(factory, seeker, job, booking):
    stranger = await factory.create_seeker()
    own_team_id = await create_team(stranger, (await factory.create_site(stranger)).id)
    team_id = await create_team(seeker, job.site_id)

    responses = [
        await stranger.client.post("/teams", json={"siteId": str(job.site_id), "name": "x"}),
        await stranger.client.get(f"/teams/{team_id}"),
        await stranger.client.get(f"/teams/{team_id}/candidates"),
        await stranger.client.delete(f"/teams/{team_id}"),
        await choose_lead(stranger, team_id, None),
        await add_members(stranger, own_team_id, booking),
    ]

    assert {response.status_code for response in responses} == {404}


async def test_candidates_start_with_the_sites_unassigned_workers(
    factory, seeker, job, booking, other_booking
):
    await create_team(seeker, job.site_id, booking, name="Plaster")
    await factory.create_booking(
        await factory.create_job(seeker), await factory.create_worker("Ali")
    )
    path = f"/teams/{await create_team(seeker, job.site_id)}/candidates"

    first = (await seeker.client.get(path, params={"limit": 2})).json()
    second = (await seeker.client.get(path, params={"cursor": first["nextCursor"]})).json()

    names = [candidate["name"] for candidate in first["items"] + second["items"]]
    assert names == ["Suresh Yadav", "Meena Devi", "Ali"]


async def test_teams_can_be_listed_for_one_site(factory, seeker, job):
    await create_team(seeker, job.site_id)
    await create_team(seeker, (await factory.create_site(seeker)).id, name="Plaster")

    teams = (await seeker.client.get("/teams", params={"siteId": str(job.site_id)})).json()

    assert [team["name"] for team in teams["items"]] == ["Masonry"]


async def test_a_reassigned_worker_is_told_the_new_site(factory, seeker, booking, fetch_all):
    site = await factory.create_site(seeker, name="Kothrud Heights")

    await create_team(seeker, site.id, booking)

    [stored], [alert] = await fetch_all(Booking), await fetch_all(Notification)
    assert stored.site_id == site.id
    assert (alert.user_id, alert.parameters) == (booking.worker_id, {"site": "Kothrud Heights"})


async def test_each_date_keeps_its_site_through_several_moves(
    factory, seeker, booking, clock, runtime
):
    second, third, fourth = [await factory.create_site(seeker) for _ in range(3)]
    clock.advance_time(days=1)
    await create_team(seeker, second.id, booking)
    clock.advance_time(days=1)
    await create_team(seeker, third.id, booking)
    await create_team(seeker, fourth.id, booking)

    async with runtime.open_context() as context:
        site_ids = [
            await context.session.scalar(
                select(select_assigned_site_id(booking.start_date + timedelta(days=offset)))
            )
            for offset in range(3)
        ]

    assert site_ids == [booking.site_id, second.id, fourth.id]


async def test_reassignment_keeps_the_booked_rate_and_the_site_of_past_days(
    factory, seeker, job, booking, clock
):
    async def mark_present(day):
        mark = {
            "bookingId": str(booking.id),
            "date": day.isoformat(),
            "mark": "present",
            "markedAt": factory.now.isoformat(),
        }
        (await seeker.client.put("/attendance", json={"marks": [mark]})).raise_for_status()

    async def get_labour_cost(site_id):
        return (await seeker.client.get(f"/sites/{site_id}")).json()["labourCost"]["amount"]

    new_site = await factory.create_site(seeker)
    await mark_present(factory.today)
    clock.advance_time(days=2)
    (await seeker.client.patch(f"/jobs/{job.id}", json={"ratePerDay": 70_000})).raise_for_status()

    await create_team(seeker, new_site.id, booking)
    await mark_present(factory.today - timedelta(days=1))
    await mark_present(factory.today)

    assert (await seeker.client.get(f"/bookings/{booking.id}")).json()["amountDue"] == 240_000
    assert await get_labour_cost(job.site_id) == 160_000
    assert await get_labour_cost(new_site.id) == 80_000
