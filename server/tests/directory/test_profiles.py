from datetime import timedelta
from unittest.mock import AsyncMock

from sahul.core.sockets import get_user_room
from sahul.directory.models import AvailabilityUpdate, Follow
from sahul.directory.service import erase_user_data
from sahul.ratings.models import Rating


async def complete_booking(factory, seeker, worker, days_ago, marks=("present",)):
    start_date = factory.today - timedelta(days=days_ago)
    job = await factory.create_job(seeker, start_date=start_date, status="closed")
    return await factory.create_booking(job, worker, marks)


async def test_a_workers_profile_holds_no_contact_details(seeker, worker):
    response = await seeker.client.get(f"/workers/{worker.id}")

    assert (response.json()["name"], response.json()["dailyRate"]) == ("Meena Devi", 80_000)
    assert worker.phone not in response.text
    assert not response.json().keys() & {"phone", "upiId", "pinCode", "lat"}


async def test_history_lists_the_bookings_that_were_worked(factory, seeker, worker):
    rated = await complete_booking(factory, seeker, worker, 30, ["present", "half"])
    await complete_booking(factory, seeker, worker, 20, ["absent"])
    await complete_booking(factory, seeker, worker, 10)
    await factory.insert_row(
        Rating,
        booking_id=rated.id,
        from_user_id=seeker.id,
        to_user_id=worker.id,
        stars=4,
        created_at=factory.now,
    )

    history = (await seeker.client.get(f"/workers/{worker.id}/history")).json()["items"]

    assert [(entry["days"], entry["stars"]) for entry in history] == [(1, None), (1.5, 4)]


async def test_past_workers_appear_once_with_the_latest_first(factory, seeker, worker):
    await complete_booking(factory, seeker, worker, 30)
    await complete_booking(factory, seeker, await factory.create_worker("Suresh Yadav"), 20)
    await complete_booking(factory, seeker, worker, 10)
    await complete_booking(factory, await factory.create_seeker(), worker, 5)

    workers = (await seeker.client.get("/me/past-workers")).json()["items"]

    assert [(past["name"], past["hiredCount"]) for past in workers] == [
        ("Meena Devi", 2),
        ("Suresh Yadav", 1),
    ]


async def test_a_past_worker_is_offered_the_open_job_of_their_role(factory, seeker, worker):
    await complete_booking(factory, seeker, worker, 10)
    job = await factory.create_job(seeker)
    await factory.create_job(seeker, role="foreman")

    [past] = (await seeker.client.get("/me/past-workers")).json()["items"]

    assert past["rehireJob"]["id"] == str(job.id)


async def test_a_past_worker_is_offered_no_job_that_overlaps_a_booking(factory, seeker, worker):
    await complete_booking(factory, seeker, worker, 10)
    await factory.create_job(seeker)
    await factory.create_booking(await factory.create_job(await factory.create_seeker()), worker)

    [past] = (await seeker.client.get("/me/past-workers")).json()["items"]

    assert past["rehireJob"] is None


async def test_following_twice_then_unfollowing_leaves_no_follow(seeker, worker):
    path = f"/seekers/{seeker.id}"
    await worker.client.put(f"{path}/follow")
    await worker.client.put(f"{path}/follow")
    assert (await worker.client.get(path)).json()["isFollowing"] is True

    await worker.client.delete(f"{path}/follow")

    assert (await worker.client.get(path)).json()["isFollowing"] is False


async def test_only_a_seeker_can_be_followed(factory, worker):
    other_worker = await factory.create_worker()

    assert (await worker.client.put(f"/seekers/{other_worker.id}/follow")).status_code == 404


async def test_a_change_of_availability_reaches_only_seekers_applied_to(
    factory, seeker, worker, runtime, monkeypatch
):
    for _ in range(2):
        await factory.create_application(await factory.create_job(seeker), worker)
    await factory.create_job(await factory.create_seeker())
    emit = AsyncMock()
    monkeypatch.setattr(runtime.sockets, "emit", emit)

    for _ in range(2):
        response = await worker.client.put("/me/availability", json={"available": False})
    await runtime.wait_for_background_tasks()

    [call] = [call for call in emit.call_args_list if call.args[0] == "availability:changed"]
    assert response.json()["workerProfile"]["available"] is False
    assert (call.args[1]["workerId"], call.args[1]["available"]) == (str(worker.id), False)
    assert call.kwargs["to"] == [get_user_room(seeker.id)]


async def test_erasing_a_user_removes_follows_and_availability_updates(
    factory, seeker, worker, runtime, fetch_all
):
    await factory.create_application(await factory.create_job(seeker), worker)
    await worker.client.put(f"/seekers/{seeker.id}/follow")
    await worker.client.put("/me/availability", json={"available": False})

    async with runtime.open_context() as context:
        await erase_user_data(context, worker.id)

    assert [*await fetch_all(Follow), *await fetch_all(AvailabilityUpdate)] == []
