import asyncio

import pytest

from tests.chat.helpers import get_thread, open_thread, send_message


async def test_both_sides_opening_at_once_share_one_thread(worker, seeker, job):
    body = {"jobId": str(job.id), "workerId": str(worker.id)}

    responses = await asyncio.gather(
        *(user.client.post("/threads", json=body) for user in [worker, seeker] * 3)
    )

    assert {response.status_code for response in responses} == {201}
    assert len({response.json()["id"] for response in responses}) == 1


async def test_a_user_cannot_open_a_thread_between_two_others(factory, worker, job):
    body = {"jobId": str(job.id), "workerId": str(worker.id)}

    for stranger in (await factory.create_seeker(), await factory.create_worker()):
        assert (await stranger.client.post("/threads", json=body)).status_code == 404


async def test_a_seeker_must_name_a_worker(seeker, job):
    missing = await seeker.client.post("/threads", json={"jobId": str(job.id)})
    not_a_worker = await seeker.client.post(
        "/threads", json={"jobId": str(job.id), "workerId": str(seeker.id)}
    )

    assert list(missing.json()["fields"]) == ["workerId"]
    assert not_a_worker.status_code == 404


async def test_a_closed_job_starts_a_thread_only_with_an_applicant(factory, worker, seeker):
    job = await factory.create_job(seeker, status="closed")
    body = {"jobId": str(job.id)}
    refusal = await worker.client.post("/threads", json=body)
    await factory.create_application(job, worker, status="rejected")

    assert refusal.json()["code"] == "chat_job_closed"
    assert (await worker.client.post("/threads", json=body)).status_code == 201


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("GET", "/messages", None),
        ("POST", "/messages", {"body": "Hello"}),
        ("POST", "/read", {"sequence": 1}),
        ("PUT", "/block", None),
        ("DELETE", "/block", None),
        ("POST", "/reports", {"reason": "spam"}),
    ],
)
async def test_a_third_user_cannot_reach_a_thread(factory, thread_id, method, suffix, body):
    stranger = await factory.create_worker()

    response = await stranger.client.request(method, f"/threads/{thread_id}{suffix}", json=body)

    assert response.status_code == 404


async def test_phone_numbers_are_shown_only_once_booked(factory, worker, seeker, job, thread_id):
    await factory.create_booking(job, worker, status="cancelled")
    assert (await get_thread(worker, thread_id))["peer"]["phone"] is None

    await factory.create_booking(job, worker)

    assert (await get_thread(worker, thread_id))["peer"]["phone"] == seeker.phone
    assert (await get_thread(seeker, thread_id))["peer"]["phone"] == worker.phone


async def test_the_list_has_threads_with_messages_latest_first(factory, seeker, job, clock):
    first, second, silent = [await factory.create_worker(name) for name in ("A", "B", "C")]
    await open_thread(silent, job)
    for sender, body in ((first, "one"), (second, "two"), (first, "three")):
        clock.advance_time(minutes=1)
        await send_message(sender, await open_thread(sender, job), body)

    threads = (await seeker.client.get("/threads")).json()["items"]

    assert [
        (thread["peer"]["name"], thread["lastMessage"]["body"], thread["unreadCount"])
        for thread in threads
    ] == [("A", "three", 2), ("B", "two", 1)]
