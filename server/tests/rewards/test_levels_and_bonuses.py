import asyncio

import pytest
from sqlalchemy import update

from sahul.bookings.models import Booking
from sahul.notifications.models import Notification
from tests.rewards.helpers import (
    complete_booking,
    correct_mark,
    create_rated_worker,
    get_profile,
    get_wallet,
    list_rewards,
    rate_booking,
    settle_booking,
)


async def test_completed_days_floor_the_sum_over_completed_bookings(factory, seeker, worker):
    await complete_booking(factory, seeker, worker, ["present", "half", "absent"])
    await complete_booking(factory, seeker, worker, ["half", "half", "half", "half"])
    await factory.create_booking(await factory.create_job(seeker), worker, ["present"])

    assert (await get_profile(worker))["completedDays"] == 3


@pytest.mark.parametrize(("last_mark", "expected"), [("half", "worker"), ("present", "supervisor")])
async def test_100_days_at_rating_4_3_reach_supervisor(factory, seeker, last_mark, expected):
    worker = await create_rated_worker(factory, [5] * 3 + [4] * 7)

    await complete_booking(factory, seeker, worker, ["present"] * 99 + [last_mark])

    assert (await get_profile(worker))["level"] == expected


@pytest.mark.parametrize(
    ("earlier_stars", "expected"),
    [([4] * 4, "supervisor"), ([5] * 4 + [4] * 21, "worker")],
    ids=["mean of exactly 4.2", "mean of 4.19 that would round to 4.2"],
)
async def test_rating_promotes_on_the_unrounded_mean(factory, seeker, earlier_stars, expected):
    worker = await create_rated_worker(factory, earlier_stars)
    booking = await complete_booking(factory, seeker, worker, ["present"] * 100)

    await rate_booking(seeker, booking, 5)

    assert (await get_profile(worker))["level"] == expected


@pytest.mark.parametrize(("is_team_lead", "expected"), [(False, "supervisor"), (True, "manager")])
async def test_manager_needs_a_completed_booking_as_lead(factory, seeker, is_team_lead, expected):
    worker = await create_rated_worker(factory, [5])
    await factory.create_booking(await factory.create_job(seeker), worker, is_team_lead=True)

    await complete_booking(factory, seeker, worker, ["present"] * 300, is_team_lead=is_team_lead)

    assert (await get_profile(worker))["level"] == expected


async def test_level_and_bonuses_survive_a_correction_and_a_low_rating(factory, seeker, fetch_all):
    worker = await create_rated_worker(factory, [5])
    booking = await complete_booking(factory, seeker, worker, ["present"] * 100)

    await correct_mark(factory, booking, 0, "absent")
    await rate_booking(seeker, booking, 1)

    profile = await get_profile(worker)
    assert (profile["level"], profile["completedDays"]) == ("supervisor", 99)
    assert (await get_wallet(worker))["balance"] == 80_000
    assert len(await fetch_all(Notification, Notification.kind == "level_reached")) == 1


async def test_milestone_crossed_twice_pays_once(factory, seeker):
    worker = await create_rated_worker(factory, [4])
    booking = await complete_booking(factory, seeker, worker, ["present"] * 24 + ["half"])
    assert await list_rewards(worker) == []

    for mark in ("present", "absent", "present"):
        await correct_mark(factory, booking, 24, mark)

    [bonus] = await list_rewards(worker)
    assert (bonus["type"], bonus["amount"]) == ("bonus", 20_000)
    assert bonus["reason"] == "25 days of work completed"


async def test_bonus_waits_until_the_rating_reaches_four(factory, seeker):
    worker = await create_rated_worker(factory, [3])
    booking = await complete_booking(factory, seeker, worker, ["present"] * 25)
    next_bonus = (await get_wallet(worker))["nextBonus"]
    assert (next_bonus["missingDays"], next_bonus["isRatingMet"]) == (0, False)

    await rate_booking(seeker, booking, 5)

    wallet = await get_wallet(worker)
    assert (wallet["bonusAmount"], wallet["nextBonus"]["missingDays"]) == (20_000, 25)


async def test_concurrent_completions_of_one_worker_all_count(factory, seeker):
    worker = await create_rated_worker(factory, [5])
    bookings = [
        await complete_booking(factory, seeker, worker, ["present"] * 13, status="active")
        for _ in range(4)
    ]
    completion = update(Booking).values(status="completed", completed_at=factory.now)

    await asyncio.gather(
        *(settle_booking(factory, each, completion.filter_by(id=each.id)) for each in bookings)
    )

    assert (await get_profile(worker))["completedDays"] == 52
    assert [entry["amount"] for entry in await list_rewards(worker)] == [20_000, 20_000]
