import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from sahul.core.clock import get_start_of_day
from sahul.notifications.models import Notification
from sahul.ratings.models import Rating
from tests.rewards.helpers import complete_booking, get_profile, rate_booking


@pytest.fixture
async def booking(factory, seeker, worker):
    return await complete_booking(factory, seeker, worker)


async def test_each_side_rates_the_other(booking, seeker, worker):
    from_worker = await rate_booking(worker, booking, 4, comment=" समय पर पैसा ")
    from_seeker = await rate_booking(seeker, booking, 5)

    assert from_worker.status_code == from_seeker.status_code == 201
    expected = {"fromUser": str(worker.id), "toUser": str(seeker.id), "comment": "समय पर पैसा"}
    assert from_worker.json().items() >= expected.items()
    assert (await get_profile(worker))["mRating"] == 5
    assert (await seeker.client.get("/me")).json()["seekerProfile"]["seekerRating"] == 4


async def test_second_rating_by_the_same_side_is_rejected(booking, worker, fetch_all):
    await rate_booking(worker, booking, 5)

    response = await rate_booking(worker, booking, 1)

    assert (response.status_code, response.json()["code"]) == (409, "already_rated")
    assert [rating.stars for rating in await fetch_all(Rating)] == [5]


async def test_retry_with_the_same_id_returns_the_rating_and_counts_once(booking, seeker, worker):
    rating_id = str(uuid4())

    responses = [await rate_booking(seeker, booking, 4, id=rating_id) for _ in range(2)]

    assert [response.json()["id"] for response in responses] == [rating_id, rating_id]
    assert (await get_profile(worker))["ratingCount"] == 1


async def test_id_of_another_rating_is_a_conflict(booking, seeker, worker):
    rating_id = (await rate_booking(seeker, booking, 4)).json()["id"]

    assert (await rate_booking(worker, booking, 4, id=rating_id)).status_code == 409


async def test_concurrent_ratings_of_one_booking_store_one(booking, seeker):
    responses = await asyncio.gather(*(rate_booking(seeker, booking, 5) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_concurrent_ratings_of_one_seeker_all_count(factory, seeker):
    workers = [await factory.create_worker() for _ in range(5)]
    bookings = [await complete_booking(factory, seeker, worker) for worker in workers]

    await asyncio.gather(*map(rate_booking, workers, bookings, [1, 2, 3, 4, 5]))

    profile = (await seeker.client.get("/me")).json()["seekerProfile"]
    assert (profile["seekerRating"], profile["ratingCount"]) == (3, 5)


@pytest.mark.parametrize("status", ["upcoming", "active", "cancelled"])
async def test_booking_that_is_not_completed_cannot_be_rated(factory, seeker, worker, status):
    booking = await factory.create_booking(await factory.create_job(seeker), worker, status=status)

    assert (await rate_booking(worker, booking, 5)).json()["code"] == "rating_not_open"


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 201), (0, 409)])
async def test_window_closes_14_days_after_completion(
    booking, worker, clock, offset_seconds, expected_status
):
    closing_time = get_start_of_day(booking.end_date + timedelta(days=15))
    clock.set_time(closing_time + timedelta(seconds=offset_seconds))

    assert (await rate_booking(worker, booking, 5)).status_code == expected_status


@pytest.mark.parametrize("stars", [0, 6, 4.5, True, "many", None])
async def test_stars_outside_one_to_five_are_refused(booking, worker, stars):
    response = await rate_booking(worker, booking, stars)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["stars"])


async def test_another_users_booking_is_not_found(factory, booking):
    other_seeker = await factory.create_seeker()

    assert (await rate_booking(other_seeker, booking, 1)).status_code == 404
    assert (await other_seeker.client.get(f"/bookings/{booking.id}/ratings")).status_code == 404


async def test_rated_user_is_notified(booking, seeker, worker, fetch_all):
    await rate_booking(worker, booking, 4)

    [notification] = await fetch_all(Notification, Notification.kind == "rating_received")
    assert (notification.user_id, notification.link) == (seeker.id, f"/reviews/{seeker.id}")


async def test_crew_is_rated_in_one_request_with_a_result_each(factory, seeker, worker, booking):
    other_worker = await factory.create_worker()
    other_booking = await complete_booking(factory, seeker, other_worker)
    requests = [(booking.id, 5), (uuid4(), 3), (other_booking.id, 3), (booking.id, 1)]

    response = await seeker.client.post(
        "/ratings",
        json={"ratings": [{"bookingId": str(id_), "stars": stars} for id_, stars in requests]},
    )

    codes = [result["error"] and result["error"]["code"] for result in response.json()["results"]]
    assert codes == [None, "not_found", None, "already_rated"]
    assert [(await get_profile(each))["mRating"] for each in (worker, other_worker)] == [5, 3]
