from sahul.ratings.service import erase_user_data
from tests.rewards.helpers import complete_booking, rate_booking


async def list_pending_ids(user):
    page = (await user.client.get("/ratings/pending")).json()
    assert page["totalCount"] == len(page["items"])
    return [item["bookingId"] for item in page["items"]]


async def test_completed_booking_waits_for_each_side_until_it_rates(factory, seeker, worker):
    booking = await complete_booking(factory, seeker, worker)
    await factory.create_booking(await factory.create_job(seeker), worker)

    await rate_booking(seeker, booking, 5)

    assert await list_pending_ids(seeker) == []
    assert await list_pending_ids(worker) == [str(booking.id)]


async def test_booking_stops_waiting_when_its_window_closes(factory, seeker, worker, clock):
    booking = await complete_booking(factory, seeker, worker)

    clock.advance_time(days=13)
    assert await list_pending_ids(seeker) == [str(booking.id)]
    clock.advance_time(days=1)
    assert await list_pending_ids(seeker) == []


async def test_pending_count_covers_all_pages(factory, seeker, worker):
    for _ in range(3):
        await complete_booking(factory, seeker, worker)

    first = (await seeker.client.get("/ratings/pending?limit=2")).json()
    second = await seeker.client.get("/ratings/pending", params={"cursor": first["nextCursor"]})

    assert (first["totalCount"], len(first["items"]), len(second.json()["items"])) == (3, 2, 1)


async def test_booking_shows_the_given_and_the_received_rating(factory, seeker, worker):
    booking = await complete_booking(factory, seeker, worker, ["present", "half"])
    await rate_booking(seeker, booking, 4)

    as_worker = (await worker.client.get(f"/bookings/{booking.id}/ratings")).json()
    as_seeker = (await seeker.client.get(f"/bookings/{booking.id}/ratings")).json()

    assert (as_worker["canRate"], as_worker["received"]["stars"]) == (True, 4)
    assert (as_seeker["canRate"], as_seeker["given"]["stars"]) == (False, 4)
    assert (as_seeker["name"], as_seeker["workedDays"]) == ("Meena Devi", 1.5)


async def test_summary_has_mean_distribution_and_latest_reviews(factory, seeker, worker, clock):
    for stars in (5, 5, 2, 4):
        await rate_booking(seeker, await complete_booking(factory, seeker, worker), stars)
        clock.advance_time(minutes=1)

    summary = (await seeker.client.get(f"/users/{worker.id}/rating-summary")).json()

    assert (summary["mean"], summary["ratingCount"]) == (4, 4)
    assert [row["ratingCount"] for row in summary["distribution"]] == [2, 1, 0, 1, 0]
    assert [review["stars"] for review in summary["latestReviews"]] == [4, 2, 5]


async def test_reviews_of_a_worker_are_hidden_from_other_workers(factory, worker):
    other_worker = await factory.create_worker()

    assert (await worker.client.get(f"/users/{worker.id}/ratings")).status_code == 200
    assert (await other_worker.client.get(f"/users/{worker.id}/ratings")).status_code == 404


async def test_erasure_removes_own_comments_and_keeps_stars(factory, seeker, worker, runtime):
    booking = await complete_booking(factory, seeker, worker)
    await rate_booking(worker, booking, 2, comment="Paid late")
    await rate_booking(seeker, booking, 5, comment="Neat work")

    async with runtime.open_context() as context:
        await erase_user_data(context, worker.id)

    [written] = (await seeker.client.get(f"/users/{seeker.id}/ratings")).json()["items"]
    [received] = (await seeker.client.get(f"/users/{worker.id}/ratings")).json()["items"]
    assert (written["stars"], written["comment"], received["comment"]) == (2, None, "Neat work")
