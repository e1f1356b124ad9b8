from sahul.dashboard.queries import SECTION_LENGTH


async def get_dashboard(seeker):
    return (await seeker.client.get("/dashboard")).json()


async def test_a_new_seeker_sees_nothing_of_other_seekers(factory, seeker, worker):
    await factory.create_booking(
        await factory.create_job(await factory.create_seeker()), worker, ["present"]
    )

    dashboard = await get_dashboard(seeker)

    assert (dashboard["siteCount"], dashboard["hasPostedJob"], dashboard["hasHired"]) == (
        0,
        False,
        False,
    )
    assert (dashboard["wages"]["amountDue"], dashboard["headcount"]["bookedCount"]) == (0, 0)


async def test_attendance_and_wages_add_up_over_sites(factory, seeker):
    for marks in (["present"], ["half"], []):
        job = await factory.create_job(seeker)
        await factory.create_booking(job, await factory.create_worker(), marks)

    dashboard = await get_dashboard(seeker)

    assert dashboard["headcount"] == {"bookedCount": 3, "presentCount": 2, "unmarkedCount": 1}
    assert dashboard["wages"]["amountDue"] == 120_000


async def test_open_jobs_count_only_pending_applicants(factory, seeker, worker):
    await factory.create_job(seeker)
    job = await factory.create_job(seeker)
    await factory.create_application(job, worker)
    await factory.create_application(job, await factory.create_worker(), status="rejected")
    await factory.create_application(await factory.create_job(seeker, status="filled"), worker)

    dashboard = await get_dashboard(seeker)

    assert (dashboard["openJobCount"], dashboard["applicantCount"]) == (2, 1)
    assert [overview["applicantCount"] for overview in dashboard["openJobs"]] == [1, 0]


async def test_a_site_with_workers_today_stays_above_newer_sites(factory, seeker, worker, clock):
    job = await factory.create_job(seeker)
    await factory.create_booking(job, worker)
    clock.advance_time(hours=1)
    for _ in range(SECTION_LENGTH):
        await factory.create_site(seeker)

    dashboard = await get_dashboard(seeker)

    assert dashboard["sites"][0]["id"] == str(job.site_id)
    assert (len(dashboard["sites"]), dashboard["siteCount"]) == (SECTION_LENGTH, SECTION_LENGTH + 1)


async def test_an_availability_update_shows_for_a_week(factory, seeker, worker, clock):
    await factory.create_application(await factory.create_job(seeker), worker)
    for available in (False, True):
        await worker.client.put("/me/availability", json={"available": available})

    [update] = (await get_dashboard(seeker))["availabilityUpdates"]
    clock.advance_time(days=7)

    assert (update["name"], update["available"]) == ("Meena Devi", True)
    assert (await get_dashboard(seeker))["availabilityUpdates"] == []
