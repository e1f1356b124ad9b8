"""Brings completed days, levels, bonuses and cashback up to date with completed bookings."""

from collections import Counter
from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import func, insert, select, update

from sahul.bookings.models import Booking, BookingStatus
from sahul.core.context import Context
from sahul.core.id_arrays import match_any_id
from sahul.notifications.models import Category
from sahul.notifications.service import Alert, store_alerts
from sahul.ratings.models import Rating
from sahul.rewards import rules
from sahul.rewards.models import Reward, RewardType
from sahul.rewards.standing import COMPLETED_DAYS, HAS_LED_TEAM, LAST_PAID_MILESTONE
from sahul.rewards.wallet import lock_wallets
from sahul.users.models import Level, WorkerProfile

RewardValues = dict[str, Any]


async def _calculate_cashback_entries(
    context: Context, bookings: dict[UUID, Booking]
) -> list[RewardValues]:
    """Return the entries that make each booking's cashback add up to what it is owed."""
    is_cashback = (Reward.booking_id == Rating.booking_id) & (Reward.type == RewardType.CASHBACK)
    statement = (
        select(Rating.booking_id, func.count(Reward.id), func.coalesce(func.sum(Reward.amount), 0))
        .join(Booking, (Booking.id == Rating.booking_id) & (Booking.worker_id == Rating.to_user_id))
        .outerjoin(Reward, is_cashback)
        .where(match_any_id(Rating.booking_id, bookings), Rating.stars >= rules.CASHBACK_MIN_STARS)
        .group_by(Rating.booking_id)
    )
    entries = []
    for booking_id, entry_count, credited_amount in await context.session.execute(statement):
        booking = bookings[booking_id]
        wage_amount = min(booking.earned_amount, booking.paid_amount)
        if amount := rules.calculate_cashback(wage_amount) - int(credited_amount):
            entries.append(
                {
                    "worker_id": booking.worker_id,
                    "booking_id": booking_id,
                    "type": RewardType.CASHBACK,
                    "amount": amount,
                    "revision": entry_count,
                    "wage_amount": wage_amount,
                    "milestone_days": None,
                }
            )
    return entries


def _build_bonus_entry(booking: Booking, milestone_days: int) -> RewardValues:
    return {
        "worker_id": booking.worker_id,
        "booking_id": booking.id,
        "type": RewardType.BONUS,
        "amount": rules.BONUS_AMOUNT,
        "revision": None,
        "wage_amount": None,
        "milestone_days": milestone_days,
    }


async def _update_standings(
    context: Context, bookings: Collection[Booking]
) -> tuple[dict[UUID, Level], list[RewardValues]]:
    """Store completed days and levels. Return the new levels and the bonus entries that are due."""
    bookings_by_worker = {booking.worker_id: booking for booking in bookings}
    statement = select(
        WorkerProfile.user_id,
        WorkerProfile.level,
        WorkerProfile.m_rating,
        WorkerProfile.completed_days.label("stored_days"),
        COMPLETED_DAYS.label("completed_days"),
        HAS_LED_TEAM.label("has_led_team"),
        LAST_PAID_MILESTONE.label("last_paid_milestone"),
    ).where(match_any_id(WorkerProfile.user_id, bookings_by_worker))

    changes, new_levels, bonus_entries = [], {}, []
    for row in await context.session.execute(statement):
        standing = rules.Standing(row.completed_days, row.m_rating, row.has_led_team)
        level = rules.calculate_level(row.level, standing)
        if level != row.level:
            new_levels[row.user_id] = level
        if level != row.level or row.completed_days != row.stored_days:
            changes.append(
                {"user_id": row.user_id, "level": level, "completed_days": row.completed_days}
            )
        bonus_entries += [
            _build_bonus_entry(bookings_by_worker[row.user_id], milestone_days)
            for milestone_days in rules.list_due_milestones(row.last_paid_milestone, standing)
        ]
    if changes:
        await context.session.execute(update(WorkerProfile), changes)
    return new_levels, bonus_entries


def _build_alerts(
    new_levels: dict[UUID, Level], entries: Sequence[RewardValues]
) -> list[tuple[UUID, Alert]]:
    """One alert per new level, and one per worker and type of reward that raised the balance."""
    totals: Counter[tuple[UUID, RewardType]] = Counter()
    for entry in entries:
        totals[entry["worker_id"], entry["type"]] += entry["amount"]
    reward_alerts = [
        (worker_id, Alert(Category.REWARDS, f"{type_}_earned", "/wallet", None, {"amount": amount}))
        for (worker_id, type_), amount in totals.items()
        if amount > 0
    ]
    level_alerts = [
        (
            worker_id,
            Alert(Category.REWARDS, "level_reached", "/worker/progress", None, {"level": level}),
        )
        for worker_id, level in new_levels.items()
    ]
    return reward_alerts + level_alerts


async def accrue_rewards(context: Context, bookings: Collection[Booking]) -> None:
    """Idempotent. `bookings` must be locked, with current totals; only completed ones count."""
    completed = {each.id: each for each in bookings if each.status == BookingStatus.COMPLETED}
    if not completed:
        return
    worker_ids = {booking.worker_id for booking in completed.values()}
    await lock_wallets(context, worker_ids)

    new_levels, bonus_entries = await _update_standings(context, completed.values())
    entries = await _calculate_cashback_entries(context, completed) + bonus_entries
    if entries:
        # Without `render_nulls`, rows whose NULL columns differ take separate statements.
        statement = insert(Reward).values(created_at=context.now)
        await context.session.execute(statement.execution_options(render_nulls=True), entries)
    await store_alerts(context, _build_alerts(new_levels, entries))
    context.publish_change(worker_ids, "me")
