import asyncio
from uuid import uuid4

import pytest

from sahul.jobs.models import Job
from sahul.notifications.models import Notification
from tests.jobs.support import build_job_body, list_alerted_ids

KOTHRUD_PIN_CODE = "411038"
CHINCHWAD_PIN_CODE = "411019"


@pytest.fixture
async def site(factory, seeker):
    return await factory.create_site(seeker)


async def test_posted_job_is_open_with_the_given_terms(seeker, site):
    body = build_job_body(site)

    response = await seeker.client.post("/jobs", json=body)

    assert response.status_code == 201
    expected = body | {"status": "open", "featured": False, "slotsLeft": 2}
    assert expected.items() <= response.json().items()


async def test_new_job_alerts_available_workers_of_its_skill_within_10_km(
    factory, seeker, site, runtime, fetch_all
):
    nearby = await factory.create_worker(pin_code=KOTHRUD_PIN_CODE)
    unverified = await factory.create_worker(verification="pending")
    await factory.create_worker(pin_code=CHINCHWAD_PIN_CODE)
    await factory.create_worker(skill="karigar")
    await factory.create_worker(available=False)

    await seeker.client.post("/jobs", json=build_job_body(site))
    await runtime.wait_for_background_tasks()

    assert await list_alerted_ids(fetch_all, "job_posted") == sorted([nearby.id, unverified.id])


async def test_nearby_helper_gets_a_push_about_a_new_helper_job(factory, seeker, site, client):
    worker = await factory.create_worker(pin_code=KOTHRUD_PIN_CODE, push_token="phone-1")

    job = (await seeker.client.post("/jobs", json=build_job_body(site))).json()

    [push] = (await client.get("/dev/pushes", params={"phone": worker.phone})).json()["items"]
    assert push["title"] == "New Helper job near you"
    assert push["body"] == "₹800 a day at Riverside Towers, from 2 Mar"
    assert push["link"] == f"/jobs/{job['id']}"


async def test_alerts_that_a_crash_left_pending_are_stored_once(
    factory, seeker, worker, clock, run_tasks, fetch_all
):
    await factory.create_job(seeker, is_alert_pending=True)

    await run_tasks()
    clock.advance_time(minutes=1)
    await run_tasks()

    assert await list_alerted_ids(fetch_all, "job_posted") == [worker.id]


@pytest.mark.usefixtures("worker")
async def test_job_cancelled_before_its_alerts_are_stored_alerts_nobody(
    factory, seeker, run_tasks, fetch_all
):
    await factory.create_job(seeker, is_alert_pending=True, status="cancelled")

    await run_tasks()

    assert await fetch_all(Notification) == []


async def test_retried_post_makes_one_job_and_one_alert(seeker, worker, site, runtime, fetch_all):
    body = build_job_body(site, id=str(uuid4()))

    responses = await asyncio.gather(*(seeker.client.post("/jobs", json=body) for _ in range(3)))
    await runtime.wait_for_background_tasks()

    assert [response.json()["id"] for response in responses] == [body["id"]] * 3
    assert await list_alerted_ids(fetch_all, "job_posted") == [worker.id]


async def test_id_of_another_seekers_job_is_a_conflict(factory, seeker, site):
    other_job = await factory.create_job(await factory.create_seeker())

    response = await seeker.client.post("/jobs", json=build_job_body(site, id=str(other_job.id)))

    assert response.status_code == 409


@pytest.mark.parametrize(
    ("field", "value", "message"),
    [
        ("slots", 0, "Enter from 1 to 200 workers."),
        ("slots", 201, "Enter from 1 to 200 workers."),
        ("ratePerDay", 9_900, "Enter a daily rate from ₹100 to ₹20,000."),
        ("startDate", "2027-02-28", "Choose today or a later date."),
        ("endDate", "2027-03-01", "The last day cannot be before the first day."),
        ("endDate", "2037-03-01", "A job can last at most 5 years."),
        ("description", "x" * 4001, "Use at most 4000 characters."),
    ],
    ids=lambda value: str(value)[:12],
)
async def test_bad_field_gets_its_own_message_and_stores_nothing(
    seeker, site, fetch_all, field, value, message
):
    response = await seeker.client.post("/jobs", json=build_job_body(site, **{field: value}))

    assert response.status_code == 422
    assert response.json()["fields"] == {field: message}
    assert await fetch_all(Job) == []


async def test_seeker_cannot_feature_a_job_by_posting_the_flag(seeker, site):
    response = await seeker.client.post("/jobs", json=build_job_body(site, featured=True))

    assert response.json()["featured"] is False


async def test_job_cannot_be_posted_at_another_seekers_site(factory, site):
    other_seeker = await factory.create_seeker()

    response = await other_seeker.client.post("/jobs", json=build_job_body(site))

    assert response.status_code == 404


async def test_worker_cannot_post_a_job(worker, site):
    response = await worker.client.post("/jobs", json=build_job_body(site))

    assert response.status_code == 403
