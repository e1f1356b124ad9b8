import pytest

from sahul.applications.models import Application
from sahul.bookings.models import Booking
from tests.jobs.support import MARCH_10, get_job, list_alerted_ids


@pytest.fixture
async def job(factory, seeker):
    return await factory.create_job(seeker, start_date=MARCH_10, slots=2)


async def edit_job(seeker, job, **fields):
    return await seeker.client.patch(f"/jobs/{job.id}", json=fields)


@pytest.mark.parametrize(
    "change",
    [
        {"ratePerDay": 70_000},
        {"startDate": "2027-03-11"},
        {"endDate": "2027-03-20"},
        {"role": "karigar"},
    ],
)
async def test_new_terms_withdraw_pending_applications_and_ask_the_workers_again(
    factory, seeker, worker, job, fetch_all, change
):
    await factory.create_application(job, worker)

    response = await edit_job(seeker, job, **change)

    assert change.items() <= response.json().items()
    assert [row.status for row in await fetch_all(Application)] == ["withdrawn"]
    assert await list_alerted_ids(fetch_all, "job_changed") == [worker.id]


async def test_new_site_moves_the_job_and_withdraws_pending_applications(
    factory, seeker, worker, job
):
    await factory.create_application(job, worker)
    site = await factory.create_site(seeker, pin_code="400001")

    edited = (await edit_job(seeker, job, siteId=str(site.id))).json()

    assert (edited["lat"], edited["lng"]) == (site.lat, site.lng)
    assert edited["applicationCounts"]["withdrawn"] == 1


@pytest.mark.parametrize(
    "change",
    [
        {"ratePerDay": 90_000},
        {"slots": 5},
        {"description": "Bring gloves"},
        {"durationType": "project"},
        {"role": "helper", "startDate": "2027-03-10", "ratePerDay": 80_000},
    ],
)
async def test_other_edits_keep_pending_applications(factory, seeker, worker, job, change):
    await factory.create_application(job, worker)

    response = await edit_job(seeker, job, **change)

    assert response.json()["applicationCounts"]["pending"] == 1


async def test_edit_that_must_keep_applications_is_refused_with_their_count(
    factory, seeker, worker, job, fetch_all
):
    await factory.create_application(job, worker)

    response = await edit_job(seeker, job, ratePerDay=70_000, keepApplications=True)

    assert response.json()["message"].startswith("1 worker applied on the old terms")
    unchanged = await get_job(seeker, job)
    assert (unchanged["ratePerDay"], unchanged["applicationCounts"]["pending"]) == (80_000, 1)
    assert await list_alerted_ids(fetch_all, "job_changed") == []


@pytest.mark.usefixtures("worker")
async def test_edit_does_not_alert_nearby_workers_again(seeker, job, run_tasks, fetch_all):
    await edit_job(seeker, job, ratePerDay=90_000)
    await run_tasks()

    assert await list_alerted_ids(fetch_all, "job_posted") == []


async def test_edit_leaves_bookings_on_their_own_terms(factory, seeker, worker, job, fetch_all):
    await factory.create_booking(job, worker)

    await edit_job(seeker, job, ratePerDay=70_000, endDate="2027-03-11")

    [booking] = await fetch_all(Booking)
    assert (booking.rate_per_day, booking.end_date) == (80_000, job.end_date)


async def test_slots_cannot_go_below_the_number_booked(factory, seeker, job):
    for _ in range(2):
        await factory.create_booking(job, await factory.create_worker())

    response = await edit_job(seeker, job, slots=1)

    assert response.json()["fields"] == {"slots": "You have already hired 2. Enter 2 or more."}


async def test_status_follows_an_edit_of_the_slots(factory, seeker, worker, job):
    await factory.create_booking(job, worker)

    assert (await edit_job(seeker, job, slots=1)).json()["status"] == "filled"
    assert (await edit_job(seeker, job, slots=3)).json()["status"] == "open"


async def test_started_job_can_be_edited_with_its_past_start_date(seeker, job, clock):
    clock.advance_time(days=11)

    response = await edit_job(seeker, job, startDate="2027-03-10", endDate="2027-03-31")

    assert response.json()["endDate"] == "2027-03-31"


async def test_closed_job_cannot_be_edited(seeker, job):
    await seeker.client.post(f"/jobs/{job.id}/close")

    assert (await edit_job(seeker, job, slots=5)).json()["code"] == "job_closed"


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("PATCH", ""), ("POST", "/close"), ("POST", "/cancel"), ("GET", "/applications")],
)
async def test_another_seekers_job_is_not_found(factory, job, method, suffix):
    other_seeker = await factory.create_seeker()

    response = await other_seeker.client.request(method, f"/jobs/{job.id}{suffix}", json={})

    assert response.status_code == 404
