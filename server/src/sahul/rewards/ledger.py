"""Reads of a worker's wallet and its entries."""

from typing import Any
from uuid import UUID

from sqlalchemy import Text, cast, distinct, func, select

from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.core.translation import get_request_language, translate
from sahul.payments.models import Payment, PaymentStatus
from sahul.rewards import rules
from sahul.rewards.models import Reward, RewardType
from sahul.rewards.schemas import (
    NextBonus,
    RewardEvidence,
    RewardResponse,
    RewardSource,
    WalletResponse,
)
from sahul.rewards.standing import LAST_PAID_MILESTONE
from sahul.rewards.wallet import get_wallet_totals
from sahul.sites.models import Site
from sahul.users.models import User, WorkerProfile

_ENTRY_QUERY = (
    select(Reward, Site.name.label("site_name"))
    .outerjoin(Booking, Booking.id == Reward.booking_id)
    .outerjoin(Site, Site.id == Booking.site_id)
)

_PAYMENT_METHODS = (
    select(func.array_agg(distinct(cast(Payment.method, Text))))
    .where(Payment.booking_id == Booking.id, Payment.status == PaymentStatus.PAID)
    .scalar_subquery()
)


async def get_wallet(context: Context, worker_id: UUID) -> WalletResponse:
    totals = await get_wallet_totals(context, worker_id)
    result = await context.session.execute(
        select(WorkerProfile.completed_days, WorkerProfile.m_rating, LAST_PAID_MILESTONE).where(
            WorkerProfile.user_id == worker_id
        )
    )
    completed_days, m_rating, last_paid_milestone = result.one()
    milestone_days = last_paid_milestone + rules.BONUS_INTERVAL_DAYS
    return WalletResponse(
        balance=totals.balance,
        cashback_amount=totals.cashback_amount,
        bonus_amount=totals.bonus_amount,
        paid_out_amount=totals.paid_out_amount,
        cashback_percent=rules.CASHBACK_PERCENT,
        next_bonus=NextBonus(
            amount=rules.BONUS_AMOUNT,
            milestone_days=milestone_days,
            interval_days=rules.BONUS_INTERVAL_DAYS,
            missing_days=max(milestone_days - completed_days, 0),
            min_rating=rules.BONUS_MIN_RATING,
            is_rating_met=m_rating >= rules.BONUS_MIN_RATING,
        ),
    )


def _describe_reward(reward: Reward, site_name: str | None) -> str:
    language = get_request_language()
    if reward.type == RewardType.PAYOUT:
        return translate(language, "rewards.payout")
    if reward.type == RewardType.BONUS:
        return translate(language, "rewards.bonus", days=reward.milestone_days)
    return translate(
        language,
        "rewards.cashbackAdjusted" if reward.revision else "rewards.cashback",
        percent=rules.CASHBACK_PERCENT,
        amount=reward.wage_amount,
        site=site_name,
    )


def _build_reward(row: Any) -> RewardResponse:
    reward = row.Reward
    return RewardResponse(
        id=reward.id,
        worker_id=reward.worker_id,
        type=reward.type,
        amount=reward.amount,
        reason=_describe_reward(reward, row.site_name),
        booking_id=reward.booking_id,
        created_at=reward.created_at,
    )


async def list_rewards(context: Context, worker_id: UUID, page: PageQuery) -> Page[RewardResponse]:
    statement = _ENTRY_QUERY.where(Reward.worker_id == worker_id)
    rows, cursor = await fetch_page(context.session, statement, page, Reward.sequence_number)
    return Page(items=[_build_reward(row) for row in rows], next_cursor=cursor)


def _build_source(row: Any) -> RewardSource | None:
    if row.Booking is None:
        return None
    return RewardSource(
        booking_id=row.Booking.id,
        seeker_id=row.Booking.seeker_id,
        seeker_name=row.display_name,
        rate_per_day=row.Booking.rate_per_day,
        worked_days=row.Booking.worked_days,
        payment_methods=row.payment_methods or [],
    )


async def list_reward_evidence(
    context: Context, worker_id: UUID, page: PageQuery
) -> Page[RewardEvidence]:
    """List the entries with what an agent needs to spot invented wages, newest first."""
    statement = (
        _ENTRY_QUERY.add_columns(
            Booking, User.display_name, _PAYMENT_METHODS.label("payment_methods")
        )
        .outerjoin(User, User.id == Booking.seeker_id)
        .where(Reward.worker_id == worker_id)
    )
    rows, cursor = await fetch_page(context.session, statement, page, Reward.sequence_number)
    items = [RewardEvidence(**dict(_build_reward(row)), source=_build_source(row)) for row in rows]
    return Page(items=items, next_cursor=cursor)
