import asyncio
from dataclasses import replace
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from sahul.jobs.models import Job
from sahul.purchases.models import Purchase
from sahul.users.models import WorkerProfile


def create_receipt(product="priority_listing"):
    return f"fake-receipt:{product}:{uuid4()}"


async def send_receipt(user, receipt, job=None):
    body = {"receipt": receipt, "targetId": job and str(job.id)}
    return await user.client.post("/purchases", json=body)


async def feature_job(seeker, job):
    return await send_receipt(seeker, create_receipt("featured_job"), job)


async def get_store(user):
    return (await user.client.get("/store")).json()


async def get_priority_end(worker):
    [boost] = (await get_store(worker))["runningBoosts"]
    return datetime.fromisoformat(boost["expiresAt"])


async def test_priority_listing_lasts_seven_days(worker, clock, run_tasks, fetch_all):
    response = await send_receipt(worker, create_receipt())
    assert (response.status_code, response.json()["status"]) == (201, "paid")

    clock.advance_time(days=7, seconds=-1)
    await run_tasks()
    assert len(await fetch_all(WorkerProfile, WorkerProfile.is_priority)) == 1

    clock.advance_time(seconds=1)
    await run_tasks()
    assert await fetch_all(WorkerProfile, WorkerProfile.is_priority) == []
    assert (await worker.client.get("/purchases")).json()["items"][0]["isExpired"]


async def test_featured_job_lasts_seven_days(factory, seeker, clock, run_tasks, fetch_all):
    job = await factory.create_job(seeker, end_date=factory.today + timedelta(days=30))
    await feature_job(seeker, job)

    clock.advance_time(days=7, seconds=-1)
    await run_tasks()
    assert len(await fetch_all(Job, Job.featured)) == 1

    clock.advance_time(seconds=1)
    await run_tasks()
    assert await fetch_all(Job, Job.featured) == []


@pytest.mark.parametrize(("elapsed_days", "expected_days"), [(2, 12), (9, 7)])
async def test_buying_again_adds_seven_days_to_what_is_left(
    worker, clock, elapsed_days, expected_days
):
    await send_receipt(worker, create_receipt())
    clock.advance_time(days=elapsed_days)

    await send_receipt(worker, create_receipt())

    assert await get_priority_end(worker) == clock.now + timedelta(days=expected_days)


async def test_concurrent_purchases_both_count(worker, clock):
    await asyncio.gather(*(send_receipt(worker, create_receipt()) for _ in range(2)))

    assert await get_priority_end(worker) == clock.now + timedelta(days=14)


async def test_receipt_sent_repeatedly_is_accepted_once(worker, clock):
    receipt = create_receipt()

    responses = await asyncio.gather(*(send_receipt(worker, receipt) for _ in range(3)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert await get_priority_end(worker) == clock.now + timedelta(days=7)


async def test_receipt_of_another_user_is_refused(factory, worker):
    receipt = create_receipt()
    await send_receipt(worker, receipt)

    response = await send_receipt(await factory.create_worker(), receipt)

    assert response.json()["code"] == "receipt_used"


@pytest.mark.parametrize(
    ("receipt", "expected"), [("made-up", 422), ("", 422), ("fake-receipt:featured_job:1", 403)]
)
async def test_unverified_or_mismatched_receipt_records_nothing(
    worker, fetch_all, receipt, expected
):
    assert (await send_receipt(worker, receipt)).status_code == expected
    assert await fetch_all(Purchase) == []


async def test_receipt_stays_usable_after_a_wrong_target(factory, seeker):
    receipt = create_receipt("featured_job")
    other_job = await factory.create_job(await factory.create_seeker())

    statuses = [
        (await send_receipt(seeker, receipt, job)).status_code
        for job in (None, other_job, await factory.create_job(seeker))
    ]

    assert statuses == [422, 404, 201]


async def test_boost_for_a_closed_job_waits_and_starts_once_on_another(factory, seeker, fetch_all):
    closed_job = await factory.create_job(seeker, status="closed")
    open_job, second_open_job = [await factory.create_job(seeker) for _ in range(2)]
    purchase = (await feature_job(seeker, closed_job)).json()
    assert (await get_store(seeker))["pendingPurchaseIds"] == [purchase["id"]]

    path = f"/purchases/{purchase['id']}/target"
    statuses = [
        (await seeker.client.put(path, json={"targetId": str(job.id)})).status_code
        for job in (closed_job, open_job, open_job, second_open_job)
    ]

    assert statuses == [409, 200, 200, 409]
    [featured_job] = await fetch_all(Job, Job.featured)
    assert featured_job.id == open_job.id
    assert featured_job.featured_until == factory.now + timedelta(days=7)


async def test_without_billing_boosts_are_not_on_sale(runtime, worker):
    runtime.adapters = replace(runtime.adapters, billing=None)

    assert not (await get_store(worker))["isOnSale"]
    assert (await send_receipt(worker, create_receipt())).json()["code"] == "boosts_not_on_sale"


async def list_ids(user, path):
    return [item["id"] for item in (await user.client.get(path)).json()["items"]]


async def test_featured_job_leads_its_skill_until_it_expires(
    factory, seeker, worker, clock, run_tasks
):
    end_date = factory.today + timedelta(days=30)
    far_site = await factory.create_site(seeker, pin_code="411004")
    near_job = await factory.create_job(seeker, end_date=end_date)
    far_job = await factory.create_job(seeker, far_site, end_date=end_date)
    other_skill_job = await factory.create_job(seeker, role="foreman", end_date=end_date)
    near_id, far_id, other_skill_id = (str(job.id) for job in (near_job, far_job, other_skill_job))

    await feature_job(seeker, far_job)
    await feature_job(seeker, other_skill_job)
    assert await list_ids(worker, "/jobs") == [far_id, near_id, other_skill_id]

    clock.advance_time(days=7)
    await run_tasks()
    assert await list_ids(worker, "/jobs") == [near_id, far_id, other_skill_id]


async def test_priority_worker_leads_the_search_until_it_expires(factory, seeker, clock, run_tasks):
    best = await factory.create_worker(m_rating=5, rating_count=1)
    buyer = await factory.create_worker(m_rating=3, rating_count=1)

    await send_receipt(buyer, create_receipt())
    assert await list_ids(seeker, "/workers?skill=helper") == [str(buyer.id), str(best.id)]

    clock.advance_time(days=7)
    await run_tasks()
    assert await list_ids(seeker, "/workers?skill=helper") == [str(best.id), str(buyer.id)]
