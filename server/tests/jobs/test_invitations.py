from tests.jobs.support import get_job, list_alerted_ids


async def invite_worker(seeker, job, worker):
    body = {"workerId": str(worker.id)}
    return await seeker.client.post(f"/jobs/{job.id}/invitations", json=body)


async def test_invited_worker_sees_the_invitation_and_can_apply(factory, seeker, worker):
    job = await factory.create_job(seeker)

    response = await invite_worker(seeker, job, worker)

    assert response.status_code == 201
    detail = await get_job(worker, job)
    assert (detail["workerView"]["isInvited"], detail["actions"]) == (True, ["apply"])


async def test_repeated_invitation_alerts_once(factory, seeker, worker, fetch_all):
    job = await factory.create_job(seeker)

    await invite_worker(seeker, job, worker)
    await invite_worker(seeker, job, worker)

    assert await list_alerted_ids(fetch_all, "job_invitation") == [worker.id]


async def test_filled_job_takes_no_invitation(factory, seeker, worker):
    job = await factory.create_job(seeker, status="filled")

    assert (await invite_worker(seeker, job, worker)).json()["code"] == "job_filled"


async def test_only_a_worker_can_be_invited(factory, seeker):
    job = await factory.create_job(seeker)

    assert (await invite_worker(seeker, job, await factory.create_seeker())).status_code == 404


async def test_only_the_jobs_seeker_can_invite(factory, seeker, worker):
    job = await factory.create_job(await factory.create_seeker())

    assert (await invite_worker(seeker, job, worker)).status_code == 404
