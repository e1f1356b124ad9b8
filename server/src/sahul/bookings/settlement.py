"""Everything that follows from a change to a booking's days, payments, rating or status."""

from collections.abc import Collection
from uuid import UUID

from sahul.bookings.ledger import recalculate_totals
from sahul.core.context import Context
from sahul.payments.punctuality import update_punctuality
from sahul.rewards.accrual import accrue_rewards


async def settle_bookings(context: Context, booking_ids: Collection[UUID]) -> None:
    """Idempotent. The caller must hold the locks of the bookings."""
    if not booking_ids:
        return
    bookings = await recalculate_totals(context, booking_ids)
    await accrue_rewards(context, bookings)
    await update_punctuality(context, bookings)
    user_ids = [id_ for booking in bookings for id_ in (booking.worker_id, booking.seeker_id)]
    context.publish_change(
        user_ids, "bookings", "attendance", "payments", "dashboard", "sites", "ratings", "rewards"
    )
