import asyncio
from uuid import uuid4

import pytest

from sahul.core.errors import ConflictError, InvalidInputError
from sahul.core.pagination import PageQuery
from sahul.rewards.ledger import list_reward_evidence
from sahul.rewards.wallet import record_payout
from tests.rewards.helpers import (
    complete_booking,
    correct_mark,
    create_payment,
    get_wallet,
    list_rewards,
    rate_booking,
)


@pytest.fixture(autouse=True)
async def booking(factory, seeker, worker):
    """Earns a cashback of ₹16."""
    booking = await complete_booking(factory, seeker, worker, ["present"] * 2)
    await create_payment(factory, booking, 160_000)
    await rate_booking(seeker, booking, 5)
    return booking


@pytest.fixture
def pay_out(runtime, worker):
    async def record_in_transaction(amount, payout_id=None):
        async with runtime.open_context() as context:
            return await record_payout(context, worker.id, amount, payout_id)

    return record_in_transaction


async def test_payout_lowers_the_balance_and_shows_in_the_ledger(pay_out, worker):
    await pay_out(1_000)

    assert (await get_wallet(worker))["balance"] == 600
    assert [entry["type"] for entry in await list_rewards(worker)] == ["payout", "cashback"]


@pytest.mark.parametrize(("amount", "error"), [(1_601, ConflictError), (0, InvalidInputError)])
async def test_payout_outside_the_balance_is_refused(pay_out, amount, error):
    with pytest.raises(error):
        await pay_out(amount)


async def test_concurrent_payouts_cannot_overdraw(pay_out, worker):
    await asyncio.gather(*(pay_out(1_600) for _ in range(3)), return_exceptions=True)

    assert (await get_wallet(worker))["paidOutAmount"] == 1_600


async def test_payout_with_the_same_id_is_recorded_once(pay_out, worker):
    payout_id = uuid4()

    await pay_out(1_600, payout_id)
    await pay_out(1_600, payout_id)

    assert (await get_wallet(worker))["paidOutAmount"] == 1_600


async def test_balance_stays_at_zero_when_paid_out_cashback_falls(
    factory, booking, pay_out, worker
):
    await pay_out(1_600)

    await correct_mark(factory, booking, 0, "absent")

    assert (await get_wallet(worker))["balance"] == 0


async def test_evidence_names_the_seeker_the_rate_and_the_method(runtime, pay_out, worker):
    await pay_out(100)

    async with runtime.open_context() as context:
        payout, cashback = (await list_reward_evidence(context, worker.id, PageQuery())).items

    assert payout.source is None
    assert cashback.source.seeker_name == "Vikram Patil"
    assert (cashback.source.rate_per_day, cashback.source.payment_methods) == (80_000, ["cash"])
