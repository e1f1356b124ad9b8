from datetime import date

import pytest

from tests.rewards.helpers import complete_booking, create_rated_worker, rate_booking


async def get_progress(worker):
    return (await worker.client.get("/me/progress")).json()


async def get_unlocked_kinds(worker):
    achievements = (await get_progress(worker))["achievements"]
    return {achievement["kind"] for achievement in achievements if achievement["isUnlocked"]}


async def test_new_worker_starts_at_the_first_step_with_everything_locked(worker):
    progress = await get_progress(worker)

    assert [step["isReached"] for step in progress["ladder"]] == [True, False, False, False]
    assert [each["isUnlocked"] for each in progress["achievements"]] == [False] * 9
    assert (progress["wallet"]["balance"], progress["recentWork"]) == (0, [])


async def test_ladder_says_what_is_missing_for_each_step(factory, seeker):
    worker = await create_rated_worker(factory, [5, 4])
    await complete_booking(factory, seeker, worker, ["present"] * 82)

    ladder = (await get_progress(worker))["ladder"]

    assert [(step["missingDays"], step["isRatingMet"]) for step in ladder[1:]] == [
        (18, True),
        (218, True),
        (918, False),
    ]


async def test_earnings_count_in_the_month_of_each_day(factory, seeker, worker):
    job = await factory.create_job(seeker, start_date=date(2027, 2, 26))
    await factory.create_booking(job, worker, ["present", "absent", "present", "half"])

    progress = await get_progress(worker)

    assert progress["monthlyEarnings"][0] == {"month": "2026-10-01", "amount": 0}
    assert [month["amount"] for month in progress["monthlyEarnings"][-2:]] == [160_000, 40_000]
    assert progress["amountDue"] == 200_000


async def test_history_lists_worked_bookings_newest_first(factory, seeker, worker):
    newest = await complete_booking(factory, seeker, worker, ["present", "half"])
    await complete_booking(factory, seeker, worker, ["absent"])
    await complete_booking(factory, seeker, worker)
    await rate_booking(seeker, newest, 4)
    await rate_booking(worker, newest, 1)

    items = (await worker.client.get("/me/work-history")).json()["items"]

    assert [(item["workedDays"], item["stars"]) for item in items] == [(1.5, 4), (1, None)]


@pytest.mark.parametrize(
    ("kind", "locked_marks", "unlocked_marks"),
    [
        ("first_job", ["absent"], ["half"]),
        ("fifty_days", ["present"] * 49, ["present"] * 50),
        ("hundred_days", ["present"] * 99, ["present"] * 100),
        ("full_attendance", ["present"] * 5, ["present"] * 6),
        ("full_attendance", ["present"] * 6 + ["half"], ["present"] * 7),
        ("lakh_earned", ["present"] * 124 + ["half"], ["present"] * 125),
    ],
)
async def test_achievement_thresholds(factory, seeker, worker, kind, locked_marks, unlocked_marks):
    other_worker = await factory.create_worker()
    await complete_booking(factory, seeker, worker, locked_marks)
    await complete_booking(factory, seeker, other_worker, unlocked_marks)

    assert kind not in await get_unlocked_kinds(worker)
    assert kind in await get_unlocked_kinds(other_worker)


async def test_hired_again_needs_the_same_seeker_twice(factory, seeker, worker):
    await complete_booking(factory, seeker, worker)
    await complete_booking(factory, await factory.create_seeker(), worker)
    assert await get_unlocked_kinds(worker) == {"first_job"}

    await complete_booking(factory, seeker, worker)

    assert await get_unlocked_kinds(worker) == {"first_job", "hired_again"}


async def test_tenth_job_unlocks_ten_jobs(factory, seeker, worker):
    for _ in range(9):
        await complete_booking(factory, seeker, worker)
    assert "ten_jobs" not in await get_unlocked_kinds(worker)

    await complete_booking(factory, seeker, worker)

    assert "ten_jobs" in await get_unlocked_kinds(worker)


async def test_five_stars_as_lead_unlock_two_achievements(factory, seeker, worker):
    booking = await complete_booking(factory, seeker, worker, is_team_lead=True)

    await rate_booking(seeker, booking, 5)

    assert await get_unlocked_kinds(worker) == {"first_job", "five_stars", "team_lead"}


@pytest.mark.parametrize("path", ["/me/progress", "/me/work-history", "/me/wallet", "/rewards"])
async def test_seeker_has_no_progress(seeker, path):
    assert (await seeker.client.get(path)).status_code == 403
