import asyncio
from itertools import permutations

import pytest

from sahul.notifications.models import Notification
from tests.rewards.helpers import (
    complete_booking,
    correct_mark,
    create_payment,
    get_wallet,
    list_rewards,
    rate_booking,
    set_payment_status,
    settle_booking,
)

MARKS = ["present"] * 4 + ["half"]
EARNED_AMOUNT = 360_000
EVENT_ORDERS = [
    order
    for order in permutations(["rating", "payment", "refund", "correction"])
    if order.index("payment") < order.index("refund")
]


@pytest.fixture
async def booking(factory, seeker, worker):
    return await complete_booking(factory, seeker, worker, MARKS)


@pytest.mark.parametrize(("stars", "expected"), [(4, 0), (5, 3_600)])
async def test_cashback_needs_five_stars(factory, booking, seeker, worker, stars, expected):
    await create_payment(factory, booking, EARNED_AMOUNT)

    await rate_booking(seeker, booking, stars)

    assert (await get_wallet(worker))["balance"] == expected


async def test_stars_that_the_worker_gives_earn_nothing(factory, booking, worker):
    await rate_booking(worker, booking, 5)
    await create_payment(factory, booking, EARNED_AMOUNT)

    assert await list_rewards(worker) == []


@pytest.mark.parametrize(("paid_amount", "expected"), [(100_000, 1_000), (400_000, 3_600)])
async def test_cashback_is_a_share_of_the_lesser_of_earned_and_paid(
    factory, booking, seeker, worker, paid_amount, expected
):
    await rate_booking(seeker, booking, 5)
    await create_payment(factory, booking, paid_amount)

    assert (await get_wallet(worker))["balance"] == expected


async def test_refund_adds_an_adjusting_entry_with_its_reason(factory, booking, seeker, worker):
    await create_payment(factory, booking, 200_000)
    payment = await create_payment(factory, booking, 160_000)
    await rate_booking(seeker, booking, 5)

    await set_payment_status(factory, booking, payment, "refunded")

    assert [(entry["amount"], entry["reason"]) for entry in await list_rewards(worker)] == [
        (-1_600, "Adjusted to 1% of ₹2,000 for work at Riverside Towers"),
        (3_600, "1% of ₹3,600 for five-star work at Riverside Towers"),
    ]


@pytest.mark.parametrize("order", EVENT_ORDERS, ids="-".join)
async def test_cashback_is_the_same_in_any_order_of_events(factory, booking, seeker, worker, order):
    await create_payment(factory, booking, 300_000)
    payment = await create_payment(factory, booking, 60_000, status="failed")
    events = {
        "rating": lambda: rate_booking(seeker, booking, 5),
        "payment": lambda: set_payment_status(factory, booking, payment, "paid"),
        "refund": lambda: set_payment_status(factory, booking, payment, "refunded"),
        "correction": lambda: correct_mark(factory, booking, 0, "absent"),
    }

    for name in order:
        await events[name]()

    assert (await get_wallet(worker))["balance"] == 2_800


async def test_repeated_settlement_adds_no_entry_and_no_alert(
    factory, booking, seeker, worker, fetch_all
):
    await create_payment(factory, booking, EARNED_AMOUNT)

    await asyncio.gather(
        rate_booking(seeker, booking, 5), *(settle_booking(factory, booking) for _ in range(5))
    )
    await settle_booking(factory, booking)

    assert [entry["amount"] for entry in await list_rewards(worker)] == [3_600]
    assert len(await fetch_all(Notification, Notification.kind == "cashback_earned")) == 1


async def test_repeated_paid_webhook_earns_one_cashback(booking, seeker, worker, client):
    await rate_booking(seeker, booking, 5)
    payment = (await seeker.client.post("/payments", json={"bookingId": str(booking.id)})).json()
    path = f"/dev/payments/{payment['providerRef']}"

    await asyncio.gather(*(client.post(path, json={"outcome": "succeed"}) for _ in range(3)))

    assert [entry["amount"] for entry in await list_rewards(worker)] == [3_600]
