from datetime import timedelta
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import delete

from sahul.geo.distance import calculate_distance_meters
from sahul.geo.service import get_pin_area
from sahul.jobs.models import DurationType, Job
from sahul.jobs.service import move_site_jobs
from sahul.users.models import Skill

HOME = get_pin_area("411001")
M_RATING = 4.5

# A coarse grid makes jobs share points, as they do at one site, so that pages split ties. The
# offsets differ in size, so that no two points are equally far to within rounding.
job_columns = st.fixed_dictionaries(
    {
        "lat": st.sampled_from([HOME.lat + offset for offset in (0, 0.03, -0.08, 0.2)]),
        "lng": st.sampled_from([HOME.lng + offset for offset in (0, -0.02, 0.07, 0.45)]),
        "role": st.sampled_from(Skill),
        "duration_type": st.sampled_from(DurationType),
        "featured": st.booleans(),
        "status": st.sampled_from(["open", "open", "open", "filled", "closed"]),
    }
)
feed_filters = st.fixed_dictionaries(
    {"radiusKm": st.sampled_from([5, 10, 25, 50]), "limit": st.integers(1, 6)},
    optional={
        "role": st.sampled_from([skill.value for skill in Skill]),
        "durationType": st.sampled_from([duration.value for duration in DurationType]),
    },
)


async def list_all_jobs(worker, **filters):
    page = (await worker.client.get("/jobs", params=filters)).json()
    if page["nextCursor"] is None:
        return page["items"]
    assert len(page["items"]) == filters["limit"]
    return page["items"] + await list_all_jobs(worker, **filters | {"cursor": page["nextCursor"]})


def rank_by_formula(jobs, filters):
    """Return the id and score of each matching job, for a helper."""
    ranking = []
    for job in jobs:
        distance_km = calculate_distance_meters(HOME.lat, HOME.lng, job.lat, job.lng) / 1000
        if (
            job.status == "open"
            and distance_km <= filters["radiusKm"]
            and filters.get("role") in (None, job.role)
            and filters.get("durationType") in (None, job.duration_type)
        ):
            is_match = job.role == "helper"
            score = (
                0.5 * is_match + 0.3 * (1 - distance_km / filters["radiusKm"]) + 0.2 * M_RATING / 5
            )
            ranking.append((not is_match, not job.featured, -score, str(job.id)))
    return [(job_id, pytest.approx(-score, abs=1e-4)) for *_, score, job_id in sorted(ranking)]


@pytest.fixture
async def rated_worker(factory):
    return await factory.create_worker(m_rating=M_RATING)


@pytest.fixture
async def shared_columns(factory, seeker):
    return {
        "site_id": (await factory.create_site(seeker)).id,
        "seeker_id": seeker.id,
        "slots": 1,
        "start_date": factory.today,
        "end_date": factory.today,
        "rate_per_day": 80_000,
        "description": "",
        "created_at": factory.now,
    }


@given(rows=st.lists(job_columns, min_size=10, max_size=40), filters=feed_filters)
async def test_order_scores_and_paging_equal_the_formula(
    runtime, rated_worker, shared_columns, rows, filters
):
    jobs = [Job(id=uuid4(), **shared_columns, **columns) for columns in rows]
    async with runtime.open_context() as context:
        await context.session.execute(delete(Job))
        context.session.add_all(jobs)

    items = await list_all_jobs(rated_worker, **filters)

    assert [(job["id"], job["matchScore"]) for job in items] == rank_by_formula(jobs, filters)


async def test_new_worker_with_no_job_nearby_gets_an_empty_feed(factory, seeker, worker):
    await factory.create_job(seeker, await factory.create_site(seeker, "400001"))

    assert (await worker.client.get("/jobs")).json() == {"items": [], "nextCursor": None}


async def test_default_radius_is_10_km(factory, seeker, worker):
    inside = await factory.create_job(seeker, lat=HOME.lat + 0.0899)
    await factory.create_job(seeker, lat=HOME.lat + 0.09)

    assert [job["id"] for job in await list_all_jobs(worker)] == [str(inside.id)]


async def test_pin_code_moves_the_search(factory, seeker, worker):
    await factory.create_job(seeker)
    mumbai_job = await factory.create_job(seeker, await factory.create_site(seeker, "400001"))

    [job] = await list_all_jobs(worker, pinCode="४०० ००१")

    assert (job["id"], job["distanceKm"]) == (str(mumbai_job.id), 0)


async def test_job_that_has_ended_leaves_the_feed_before_it_is_closed(factory, seeker, worker):
    await factory.create_job(seeker, start_date=factory.today - timedelta(days=5))

    assert await list_all_jobs(worker) == []


async def test_job_follows_its_site(factory, seeker, worker, runtime):
    site = await factory.create_site(seeker, "400001")
    await factory.create_job(seeker, site)
    site.lat, site.lng = HOME.lat, HOME.lng

    async with runtime.open_context() as context:
        await move_site_jobs(context, site)

    assert len(await list_all_jobs(worker)) == 1


async def test_feed_marks_only_the_workers_own_pending_application(factory, seeker, worker):
    await factory.create_application(await factory.create_job(seeker), worker)

    assert (await list_all_jobs(worker))[0]["hasApplied"] is True
    assert (await list_all_jobs(await factory.create_worker()))[0]["hasApplied"] is False


@pytest.mark.parametrize(
    ("field", "value"),
    [("radiusKm", "5000"), ("role", "pilot"), ("pinCode", "000000"), ("cursor", "e30=")],
)
async def test_bad_filter_is_refused_by_name(worker, field, value):
    response = await worker.client.get("/jobs", params={field: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]
