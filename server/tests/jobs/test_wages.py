from datetime import date, timedelta

import pytest

from sahul.jobs.wages import save_reference_rate
from sahul.users.models import Skill
from tests.jobs.support import get_job


@pytest.fixture
async def site(factory, seeker):
    return await factory.create_site(seeker)


async def book_at_rates(factory, job, rupee_rates, **columns):
    for rupees in rupee_rates:
        worker = await factory.create_worker()
        await factory.create_booking(job, worker, rate_per_day=rupees * 100, **columns)


async def get_wage_guide(seeker, site):
    parameters = {"role": "helper", "siteId": str(site.id)}
    return (await seeker.client.get("/wage-guide", params=parameters)).json()


async def test_local_rates_are_the_middle_half_of_nearby_bookings(factory, seeker, site):
    await book_at_rates(factory, await factory.create_job(seeker), [500, 600, 700, 800, 2000])

    guide = await get_wage_guide(seeker, site)

    assert guide["localRates"] == {"low": 60_000, "high": 80_000}
    assert guide["suggestedRate"] == 60_000


async def test_far_old_cancelled_and_other_skill_bookings_do_not_reach_the_minimum_of_five(
    factory, seeker, site
):
    job = await factory.create_job(seeker)
    far_job = await factory.create_job(seeker, await factory.create_site(seeker, "400001"))
    await book_at_rates(factory, job, [500, 600, 700, 800])
    await book_at_rates(factory, far_job, [900])
    await book_at_rates(factory, job, [900], created_at=factory.now - timedelta(days=91))
    await book_at_rates(factory, job, [900], status="cancelled")
    await book_at_rates(factory, job, [900], role="karigar")

    assert await get_wage_guide(seeker, site) == {
        "referenceRate": 56_500,
        "referenceDate": "2026-10-01",
        "localRates": None,
        "suggestedRate": 56_500,
    }


async def test_guide_of_another_seekers_site_is_not_found(factory, site):
    assert (await get_wage_guide(await factory.create_seeker(), site))["code"] == "not_found"


@pytest.mark.parametrize(
    ("role", "reference_rate"),
    [("helper", 56_500), ("karigar", 79_400), ("foreman", 93_300), ("supervisor", 93_300)],
)
async def test_fair_wage_badge_starts_at_the_reference_rate(
    factory, seeker, worker, role, reference_rate
):
    fair_job = await factory.create_job(seeker, role=role, rate_per_day=reference_rate)
    low_job = await factory.create_job(seeker, role=role, rate_per_day=reference_rate - 100)

    assert (await get_job(worker, fair_job))["isFairWage"] is True
    assert (await get_job(worker, low_job))["isFairWage"] is False


async def test_updated_reference_rate_changes_the_guide_and_the_badge(
    factory, seeker, worker, site, runtime
):
    await factory.create_job(seeker, site, rate_per_day=60_000)

    async with runtime.open_context() as context:
        await save_reference_rate(context, Skill.HELPER, 61_000, date(2027, 2, 1))

    guide = await get_wage_guide(seeker, site)
    assert (guide["referenceRate"], guide["referenceDate"]) == (61_000, "2027-02-01")
    [job] = (await worker.client.get("/jobs")).json()["items"]
    assert job["isFairWage"] is False
