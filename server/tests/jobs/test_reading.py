from datetime import date

from tests.jobs.support import MARCH_10, get_job


async def test_worker_sees_the_site_the_seeker_and_the_total(factory, worker):
    seeker = await factory.create_seeker(org_name="Patil Builders", on_time_percent=96)
    job = await factory.create_job(seeker, start_date=MARCH_10)

    detail = await get_job(worker, job)

    assert (detail["siteName"], detail["distanceKm"]) == ("Riverside Towers", 0)
    assert (detail["seeker"]["name"], detail["seeker"]["paysOnTime"]) == ("Patil Builders", True)
    assert (detail["dayCount"], detail["totalPerWorker"]) == (5, 400_000)
    assert (detail["actions"], detail["applicationCounts"]) == (["prebook"], None)


async def test_total_of_a_started_job_counts_the_remaining_days(factory, seeker, worker, clock):
    job = await factory.create_job(seeker)
    clock.advance_time(days=3)

    assert (await get_job(worker, job))["totalPerWorker"] == 160_000


async def test_pending_applicant_can_only_withdraw(factory, seeker, worker):
    job = await factory.create_job(seeker)
    await factory.create_application(job, worker, status="withdrawn")
    application = await factory.create_application(job, worker)

    detail = await get_job(worker, job)

    assert detail["actions"] == ["withdraw"]
    assert detail["workerView"]["applicationId"] == str(application.id)


async def test_booked_worker_gets_the_booking_and_no_action(factory, seeker, worker):
    job = await factory.create_job(seeker)
    booking = await factory.create_booking(job, worker)

    detail = await get_job(worker, job)

    assert detail["actions"] == []
    assert detail["workerView"]["bookingId"] == str(booking.id)
    assert detail["workerView"]["hasOverlap"] is False


async def test_worker_is_warned_of_another_booking_on_the_dates(factory, seeker, worker):
    await factory.create_booking(await factory.create_job(seeker), worker)
    overlapping_job = await factory.create_job(seeker, start_date=date(2027, 3, 5))
    later_job = await factory.create_job(seeker, start_date=date(2027, 3, 6))

    assert (await get_job(worker, overlapping_job))["workerView"]["hasOverlap"] is True
    assert (await get_job(worker, later_job))["workerView"]["hasOverlap"] is False


async def test_seekers_jobs_are_grouped_by_status(factory, seeker):
    for status in ("open", "filled", "closed", "cancelled"):
        await factory.create_job(seeker, status=status)
    await factory.create_job(await factory.create_seeker())

    async def list_statuses(group):
        page = (await seeker.client.get("/me/jobs", params={"group": group})).json()
        return sorted(job["status"] for job in page["items"])

    assert await list_statuses("open") == ["open"]
    assert await list_statuses("filled") == ["filled"]
    assert await list_statuses("past") == ["cancelled", "closed"]


async def test_seekers_job_counts_its_pending_applicants(factory, seeker, worker):
    job = await factory.create_job(seeker)
    await factory.create_application(job, worker, status="rejected")
    await factory.create_application(job, worker)

    [item] = (await seeker.client.get("/me/jobs")).json()["items"]

    assert item["applicantCount"] == 1


async def test_worker_sees_only_a_seekers_open_jobs(factory, seeker, worker):
    open_job = await factory.create_job(seeker)
    await factory.create_job(seeker, status="filled")

    page = (await worker.client.get(f"/seekers/{seeker.id}/jobs")).json()

    assert [job["id"] for job in page["items"]] == [str(open_job.id)]
