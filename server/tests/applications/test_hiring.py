import asyncio
from datetime import date

import pytest

from sahul.applications.models import Application
from sahul.bookings.models import Booking
from tests.jobs.support import MARCH_10, get_job, list_alerted_ids


@pytest.fixture
async def job(factory, seeker):
    return await factory.create_job(seeker, start_date=MARCH_10, slots=2)


async def create_applications(factory, job, application_count):
    workers = [await factory.create_worker() for _ in range(application_count)]
    return [await factory.create_application(job, worker) for worker in workers]


async def accept_application(seeker, application):
    return await seeker.client.post(f"/applications/{application.id}/accept")


async def test_accept_books_the_worker_on_the_jobs_terms(factory, seeker, worker, job, fetch_all):
    application = await factory.create_application(job, worker)

    booking = (await accept_application(seeker, application)).json()

    expected = {"status": "upcoming", "startDate": "2027-03-10", "ratePerDay": 80_000}
    assert expected.items() <= booking.items()
    assert (await get_job(seeker, job))["slotsLeft"] == 1
    assert await list_alerted_ids(fetch_all, "application_accepted") == [worker.id]


async def test_two_accepts_fill_a_two_slot_job_and_others_stay_pending(factory, seeker, job):
    first, second, third = await create_applications(factory, job, 3)

    await accept_application(seeker, first)
    await accept_application(seeker, second)

    assert (await accept_application(seeker, third)).json()["code"] == "job_filled"
    detail = await get_job(seeker, job)
    assert (detail["status"], detail["applicationCounts"]["pending"]) == ("filled", 1)


async def test_accepting_an_overlap_is_blocked_with_a_message(factory, seeker, worker):
    await factory.create_booking(await factory.create_job(seeker), worker)
    job = await factory.create_job(seeker, start_date=date(2027, 3, 3), end_date=date(2027, 3, 4))

    response = await accept_application(seeker, await factory.create_application(job, worker))

    assert (response.status_code, response.json()["code"]) == (409, "booking_overlap")
    assert "1 Mar" in response.json()["message"]
    detail = await get_job(seeker, job)
    assert (detail["bookedCount"], detail["applicationCounts"]["pending"]) == (0, 1)


async def test_concurrent_accepts_never_overbook(factory, seeker, job, fetch_all):
    applications = await create_applications(factory, job, 8)

    responses = await asyncio.gather(*(accept_application(seeker, item) for item in applications))

    assert sorted(response.status_code for response in responses) == [201] * 2 + [409] * 6
    assert len(await fetch_all(Booking)) == 2


async def test_concurrent_accepts_of_one_worker_make_one_booking(factory, seeker, worker):
    jobs = [await factory.create_job(seeker) for _ in range(6)]
    applications = [await factory.create_application(job, worker) for job in jobs]

    responses = await asyncio.gather(*(accept_application(seeker, item) for item in applications))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5


async def test_repeated_accept_returns_the_same_booking(factory, seeker, worker, job):
    application = await factory.create_application(job, worker)

    responses = await asyncio.gather(*(accept_application(seeker, application) for _ in range(3)))

    assert len({response.json()["id"] for response in responses}) == 1
    assert (await get_job(seeker, job))["bookedCount"] == 1


async def test_only_one_of_a_concurrent_accept_and_withdrawal_succeeds(
    factory, seeker, worker, job, fetch_all
):
    application = await factory.create_application(job, worker)

    accepted, withdrawn = await asyncio.gather(
        accept_application(seeker, application),
        worker.client.post(f"/applications/{application.id}/withdraw"),
    )

    assert accepted.is_success != withdrawn.is_success
    assert len(await fetch_all(Booking)) == accepted.is_success


async def test_worker_who_is_no_longer_verified_cannot_be_accepted(factory, seeker, job):
    worker = await factory.create_worker(verification="pending")

    response = await accept_application(seeker, await factory.create_application(job, worker))

    assert response.json()["code"] == "worker_not_verified"


async def test_reject_tells_the_worker_once(factory, seeker, worker, job, fetch_all):
    application = await factory.create_application(job, worker)

    for _ in range(2):
        response = await seeker.client.post(f"/applications/{application.id}/reject")
        assert response.json()["status"] == "rejected"

    assert await list_alerted_ids(fetch_all, "application_rejected") == [worker.id]


@pytest.mark.parametrize("decision", ["accept", "reject"])
async def test_only_the_jobs_seeker_decides(factory, worker, job, fetch_all, decision):
    application = await factory.create_application(job, worker)
    path = f"/applications/{application.id}/{decision}"

    assert (await (await factory.create_seeker()).client.post(path)).status_code == 404
    assert (await worker.client.post(path)).status_code == 403
    assert [row.status for row in await fetch_all(Application)] == ["pending"]


async def test_applicants_are_paged_by_skill_then_priority_then_rating(factory, seeker, job):
    profiles = [
        {"name": "Priority", "is_priority": True, "m_rating": 3.0},
        {"name": "Top rated", "m_rating": 4.9},
        {"name": "Unrated"},
        {"name": "Other priority", "skill": "karigar", "is_priority": True},
        {"name": "Other top rated", "skill": "foreman", "m_rating": 5.0},
    ]
    for profile in reversed(profiles):
        await factory.create_application(job, await factory.create_worker(**profile))
    path = f"/jobs/{job.id}/applications"

    first = (await seeker.client.get(path, params={"limit": 2})).json()
    second = (await seeker.client.get(path, params={"cursor": first["nextCursor"]})).json()

    items = first["items"] + second["items"]
    assert [item["name"] for item in items] == [profile["name"] for profile in profiles]
    assert [item["isSkillMatch"] for item in items] == [True, True, True, False, False]


async def test_applicant_shows_completed_work_for_this_seeker_only(factory, seeker, worker, job):
    for employer, month in ((seeker, 1), (await factory.create_seeker(), 2)):
        past_job = await factory.create_job(employer, start_date=date(2027, month, 1))
        await factory.create_booking(past_job, worker)
    await factory.create_application(job, worker)

    [applicant] = (await seeker.client.get(f"/jobs/{job.id}/applications")).json()["items"]

    assert (applicant["workedForYouCount"], applicant["hasOverlap"]) == (1, False)
    assert "phone" not in applicant
