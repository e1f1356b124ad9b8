import asyncio
from datetime import datetime
from uuid import uuid4

import pytest

from sahul.applications.models import Application
from sahul.applications.service import withdraw_worker_applications
from sahul.core.clock import INDIA
from tests.jobs.support import MARCH_10, get_job, list_alerted_ids


@pytest.fixture
async def job(factory, seeker):
    return await factory.create_job(seeker, start_date=MARCH_10)


async def apply_to_job(worker, job, **body):
    return await worker.client.post(f"/jobs/{job.id}/applications", json=body or None)


@pytest.mark.parametrize(
    ("now", "expected_kind"),
    [
        (datetime(2027, 3, 7, 23, 59, 59, tzinfo=INDIA), "prebook"),
        (datetime(2027, 3, 8, tzinfo=INDIA), "apply"),
        (datetime(2027, 3, 14, 23, tzinfo=INDIA), "apply"),
    ],
)
async def test_kind_is_apply_from_48_hours_before_the_start(worker, job, clock, now, expected_kind):
    clock.set_time(now)

    response = await apply_to_job(worker, job)

    assert response.status_code == 201
    assert (response.json()["kind"], response.json()["status"]) == (expected_kind, "pending")


async def test_application_alerts_the_seeker(seeker, worker, job, fetch_all):
    await apply_to_job(worker, job)

    assert await list_alerted_ids(fetch_all, "application_received") == [seeker.id]


@pytest.mark.parametrize("verification", ["pending", "rejected"])
async def test_unverified_worker_is_told_verification_pending_and_nothing_is_created(
    factory, job, fetch_all, verification
):
    worker = await factory.create_worker(verification=verification)

    response = await apply_to_job(worker, job)

    assert (response.status_code, response.json()["message"]) == (403, "Verification pending")
    assert await fetch_all(Application) == []


async def test_worker_of_another_skill_may_apply(factory, job):
    foreman = await factory.create_worker(skill="foreman")

    assert (await apply_to_job(foreman, job)).status_code == 201


async def test_concurrent_applications_by_one_worker_make_one(worker, job):
    responses = await asyncio.gather(*(apply_to_job(worker, job) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_retry_with_the_same_id_returns_the_application(worker, job):
    application_id = str(uuid4())

    first = await apply_to_job(worker, job, id=application_id)
    second = await apply_to_job(worker, job, id=application_id)

    assert (second.status_code, second.json()) == (201, first.json())


async def test_id_of_another_workers_application_is_a_conflict(factory, worker, job):
    other = await factory.create_application(job, await factory.create_worker())

    assert (await apply_to_job(worker, job, id=str(other.id))).status_code == 409


async def test_application_on_outdated_terms_is_refused(seeker, worker, job):
    seen_version = (await get_job(worker, job))["termsVersion"]
    await seeker.client.patch(f"/jobs/{job.id}", json={"ratePerDay": 70_000})

    response = await apply_to_job(worker, job, termsVersion=seen_version)

    assert response.json()["code"] == "job_terms_changed"


@pytest.mark.parametrize(
    ("status", "code"),
    [("filled", "job_filled"), ("closed", "job_closed"), ("cancelled", "job_closed")],
)
async def test_only_an_open_job_takes_applications(factory, seeker, worker, status, code):
    job = await factory.create_job(seeker, status=status)

    assert (await apply_to_job(worker, job)).json()["code"] == code


async def test_job_takes_no_application_after_its_last_day(worker, job, clock):
    clock.set_time(datetime(2027, 3, 15, tzinfo=INDIA))

    assert (await apply_to_job(worker, job)).json()["code"] == "job_closed"


async def test_booked_worker_cannot_apply_to_the_same_job(factory, worker, job):
    await factory.create_booking(job, worker)

    assert (await apply_to_job(worker, job)).json()["code"] == "already_booked"


async def test_worker_can_withdraw_and_apply_again(factory, worker, job):
    application = await factory.create_application(job, worker)

    response = await worker.client.post(f"/applications/{application.id}/withdraw")

    assert response.json()["status"] == "withdrawn"
    assert (await apply_to_job(worker, job)).status_code == 201


async def test_accepted_application_cannot_be_withdrawn(factory, worker, job):
    application = await factory.create_application(job, worker, status="accepted")

    response = await worker.client.post(f"/applications/{application.id}/withdraw")

    assert response.json()["code"] == "application_accepted"


async def test_another_workers_application_is_not_found(factory, worker, job):
    application = await factory.create_application(job, await factory.create_worker())

    response = await worker.client.post(f"/applications/{application.id}/withdraw")

    assert response.status_code == 404


async def test_withdrawing_all_of_a_workers_applications_leaves_the_others(
    factory, worker, job, runtime, fetch_all
):
    own = await factory.create_application(job, worker)
    other = await factory.create_application(job, await factory.create_worker())

    async with runtime.open_context() as context:
        await withdraw_worker_applications(context, worker.id)

    statuses = {row.id: row.status for row in await fetch_all(Application)}
    assert statuses == {own.id: "withdrawn", other.id: "pending"}


async def test_worker_lists_own_applications_newest_first_with_their_jobs(
    factory, worker, job, clock
):
    await factory.create_application(job, worker, status="rejected")
    await factory.create_application(job, await factory.create_worker())
    clock.advance_time(hours=1)
    await factory.create_application(job, worker)

    items = (await worker.client.get("/applications")).json()["items"]

    assert [item["status"] for item in items] == ["pending", "rejected"]
    assert (items[0]["job"]["id"], items[0]["job"]["siteName"]) == (str(job.id), "Riverside Towers")
