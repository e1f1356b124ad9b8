"""The balance of a worker's rewards, and payouts from it."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from sahul.core.context import Context
from sahul.core.errors import ConflictError, InvalidInputError
from sahul.core.id_arrays import match_any_id
from sahul.core.idempotency import insert_once
from sahul.notifications.models import Category
from sahul.notifications.service import notify_users
from sahul.rewards.models import Reward, RewardType
from sahul.users.models import WorkerProfile


@dataclass(frozen=True)
class WalletTotals:
    cashback_amount: int
    bonus_amount: int
    paid_out_amount: int

    @property
    def balance(self) -> int:
        # Cashback that falls after its payout is set against later rewards, and never owed.
        return max(self.cashback_amount + self.bonus_amount - self.paid_out_amount, 0)


async def lock_wallets(context: Context, worker_ids: Collection[UUID]) -> None:
    """A worker's profile row serializes the writes to that worker's rewards."""
    await context.session.execute(
        select(WorkerProfile.user_id)
        .where(match_any_id(WorkerProfile.user_id, worker_ids))
        .order_by(WorkerProfile.user_id)
        .with_for_update(key_share=True)
    )


async def get_wallet_totals(context: Context, worker_id: UUID) -> WalletTotals:
    rows = await context.session.execute(
        select(Reward.type, func.sum(Reward.amount))
        .where(Reward.worker_id == worker_id)
        .group_by(Reward.type)
    )
    totals = {reward_type: int(amount) for reward_type, amount in rows}
    return WalletTotals(
        cashback_amount=totals.get(RewardType.CASHBACK, 0),
        bonus_amount=totals.get(RewardType.BONUS, 0),
        paid_out_amount=-totals.get(RewardType.PAYOUT, 0),
    )


async def record_payout(
    context: Context, worker_id: UUID, amount: int, payout_id: UUID | None = None
) -> Reward:
    """Lower the balance by `amount` paise and tell the worker. A `payout_id` is recorded once."""
    if amount <= 0:
        raise InvalidInputError("number_too_small", field="amount", ge=1)
    await lock_wallets(context, [worker_id])
    balance = (await get_wallet_totals(context, worker_id)).balance
    is_retry = payout_id is not None and await context.session.get(Reward, payout_id) is not None
    if amount > balance and not is_retry:
        raise ConflictError("payout_exceeds_balance", field="amount", amount=balance)

    payout, is_new = await insert_once(
        context,
        Reward,
        payout_id,
        {"worker_id": worker_id},
        type=RewardType.PAYOUT,
        amount=-amount,
        created_at=context.now,
    )
    if is_new:
        await notify_users(
            context, [worker_id], Category.REWARDS, "payout_made", link="/wallet", amount=amount
        )
        context.publish_change([worker_id], "rewards")
    return payout
