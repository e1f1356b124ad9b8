import asyncio

import pytest

from sahul.rewards.models import Reward
from tests.admin.console import create_ticket


@pytest.fixture
async def ticket_id(factory, worker, booking):
    await factory.insert_row(
        Reward,
        worker_id=worker.id,
        booking_id=booking.id,
        type="bonus",
        amount=20_000,
        milestone_days=25,
        created_at=factory.now,
    )
    return await create_ticket(worker, kind="redeem")


async def get_balance(worker):
    return (await worker.client.get("/me/wallet")).json()["balance"]


async def get_reply(worker, ticket_id):
    [message] = (await worker.client.get(f"/tickets/{ticket_id}/messages")).json()["items"]
    return message["body"]


async def test_empty_wallet_cannot_be_redeemed(worker):
    response = await worker.client.post("/tickets", json={"kind": "redeem"})

    assert response.json()["code"] == "redeem_wallet_empty"


async def test_second_request_waits_for_the_first(worker, ticket_id):
    response = await worker.client.post("/tickets", json={"kind": "redeem"})

    assert response.json()["code"] == "redeem_already_requested"


async def test_agent_sees_the_employer_and_rate_behind_a_reward(console, ticket_id):
    page = (await console.get(f"/payouts/{ticket_id}")).text

    assert "Vikram Patil" in page
    assert "₹800 a day" in page


@pytest.mark.parametrize("amount", ["150.50", "₹ 150.5", "१५०.५०"])
async def test_payout_lowers_the_balance_and_tells_the_worker(console, worker, ticket_id, amount):
    await console.submit_form(f"/payouts/{ticket_id}/record", amount=amount, reference="UTR 42")

    assert await get_balance(worker) == 4_950
    assert await get_reply(worker, ticket_id) == "We have sent you ₹150.50. Reference: UTR 42"


@pytest.mark.parametrize("amount", ["201", "0", "-50", "1.234", "ten", "9" * 30])
async def test_impossible_amount_leaves_the_balance(console, worker, ticket_id, amount):
    path = f"/payouts/{ticket_id}/record"

    response = await console.submit_form(path, amount=amount, reference="UTR 42")

    assert response.is_client_error
    assert await get_balance(worker) == 20_000


async def test_two_agents_at_once_record_one_payout(console, worker, ticket_id):
    path = f"/payouts/{ticket_id}/record"

    await asyncio.gather(*(console.submit_form(path, amount="50", reference=n) for n in "AB"))

    assert await get_balance(worker) == 15_000


async def test_refusal_keeps_the_balance_and_gives_its_reason(console, worker, ticket_id):
    await console.submit_form(f"/payouts/{ticket_id}/refuse", reason="The wages were not real")

    assert await get_balance(worker) == 20_000
    assert await get_reply(worker, ticket_id) == "The wages were not real"
