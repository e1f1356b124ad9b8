from datetime import timedelta

from sahul.geo.service import get_pin_area
from sahul.jobs.models import Job
from sahul.sites.models import ProgressUpdate, Site, Team
from sahul.sites.service import erase_user_data


async def test_moving_the_pin_confirms_the_site_and_moves_its_jobs(factory, seeker, fetch_all):
    site = await factory.create_site(seeker, is_position_confirmed=False)
    await factory.create_job(seeker, site)

    response = await seeker.client.patch(f"/sites/{site.id}", json={"lat": 18.5, "lng": 73.9})

    [job] = await fetch_all(Job)
    assert response.json()["isPositionConfirmed"] is True
    assert (job.lat, job.lng) == (18.5, 73.9)


async def test_a_new_pin_code_resets_the_position(factory, seeker):
    site = await factory.create_site(seeker)

    changed = (await seeker.client.patch(f"/sites/{site.id}", json={"pinCode": "411014"})).json()

    assert (changed["lat"], changed["isPositionConfirmed"]) == (get_pin_area("411014").lat, False)


async def test_renaming_keeps_the_confirmed_position(factory, seeker):
    site = await factory.create_site(seeker, lat=18.5)
    body = {"name": "Tower B", "pinCode": site.pin_code}

    changed = (await seeker.client.patch(f"/sites/{site.id}", json=body)).json()

    assert (changed["name"], changed["lat"], changed["isPositionConfirmed"]) == (
        "Tower B",
        18.5,
        True,
    )


async def test_another_seekers_site_is_not_found(factory, seeker):
    site = await factory.create_site(await factory.create_seeker())

    assert (await seeker.client.get(f"/sites/{site.id}")).status_code == 404
    assert (await seeker.client.patch(f"/sites/{site.id}", json={"name": "x"})).status_code == 404


async def test_labour_cost_sums_the_days_worked_at_each_rate(factory, seeker):
    site = await factory.create_site(seeker)
    start_date = factory.today - timedelta(days=3)
    helper_job = await factory.create_job(seeker, site, start_date=start_date, rate_per_day=75_500)
    karigar_job = await factory.create_job(seeker, site, start_date=start_date, role="karigar")
    marks = ["present", "half", "absent"]
    await factory.create_booking(helper_job, await factory.create_worker(), marks)
    await factory.create_booking(karigar_job, await factory.create_worker(), ["present"])

    detail = (await seeker.client.get(f"/sites/{site.id}")).json()

    assert detail["labourCost"] == {
        "amount": 193_250,
        "lines": [
            {"role": "helper", "ratePerDay": 75_500, "days": 1.5, "amount": 113_250},
            {"role": "karigar", "ratePerDay": 80_000, "days": 1, "amount": 80_000},
        ],
    }


async def test_the_headcount_covers_only_todays_bookings(factory, seeker):
    job = await factory.create_job(seeker)
    for marks in (["present"], ["half"], ["absent"], []):
        await factory.create_booking(job, await factory.create_worker(), marks)
    await factory.create_booking(job, await factory.create_worker(), status="cancelled")
    await factory.create_booking(job, await factory.create_worker(), start_date=job.end_date)

    detail = (await seeker.client.get(f"/sites/{job.site_id}")).json()

    assert detail["headcount"] == {"bookedCount": 4, "presentCount": 2, "unmarkedCount": 1}


async def test_erasing_a_seeker_removes_what_identifies_the_sites(
    factory, seeker, runtime, fetch_all
):
    site = await factory.create_site(seeker, lat=18.5)
    await factory.create_job(seeker, site)
    await seeker.client.post("/teams", json={"siteId": str(site.id), "name": "Patil crew"})
    await seeker.client.post(f"/sites/{site.id}/progress-updates", json={"pct": 5, "note": "Slab"})

    async with runtime.open_context() as context:
        await erase_user_data(context, seeker.id)

    [erased], [job] = await fetch_all(Site), await fetch_all(Job)
    [team], [update] = await fetch_all(Team), await fetch_all(ProgressUpdate)
    assert (erased.name, erased.address, team.name, update.note) == ("—", "", "—", "")
    assert erased.lat == job.lat == get_pin_area(site.pin_code).lat
