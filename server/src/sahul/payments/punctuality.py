"""The seeker's "Pays on time" record, kept as counters so that no change reads the history."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, func, select

from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.id_arrays import match_any_id
from sahul.core.row_arrays import build_bulk_insert
from sahul.payments.models import Payment, PaymentMethod, PaymentStatus, WagePunctuality
from sahul.payments.rules import GRACE_PERIOD
from sahul.users.models import SeekerProfile

MIN_BOOKING_COUNT = 3

_DEADLINE = Booking.completed_at + GRACE_PERIOD
# Confirmed cash counts from when it was recorded: the worker's delay is not the seeker's.
_EFFECTIVE_AT = case(
    (Payment.method == PaymentMethod.APP, Payment.paid_at), else_=Payment.created_at
)
_TIMELY_AMOUNT = (
    select(func.coalesce(func.sum(Payment.amount), 0))
    .where(
        Payment.booking_id == Booking.id,
        Payment.status == PaymentStatus.PAID,
        _EFFECTIVE_AT <= _DEADLINE,
    )
    .scalar_subquery()
)


async def _update_profiles(context: Context, changes: dict[UUID, Counter[bool | None]]) -> None:
    """`changes` holds, per seeker id, the change in the number of bookings of each outcome."""
    profiles = await context.session.scalars(
        select(SeekerProfile)
        .where(match_any_id(SeekerProfile.user_id, changes))
        .order_by(SeekerProfile.user_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    for profile in profiles:
        profile.on_time_booking_count += changes[profile.user_id][True]
        profile.late_booking_count += changes[profile.user_id][False]
        booking_count = profile.on_time_booking_count + profile.late_booking_count
        profile.on_time_percent = (
            100 * profile.on_time_booking_count // booking_count
            if booking_count >= MIN_BOOKING_COUNT
            else None
        )


async def update_punctuality(context: Context, bookings: Sequence[Booking]) -> None:
    """Idempotent. The caller must hold the locks of `bookings`, whose totals are current."""
    completed_ids = [booking.id for booking in bookings if booking.completed_at]
    if not completed_ids:
        return
    outcome = case(
        (Booking.earned_amount == 0, None),
        (Booking.earned_amount <= _TIMELY_AMOUNT, True),
        (context.now > _DEADLINE, False),
    )
    result = await context.session.execute(
        select(Booking.id, Booking.seeker_id, WagePunctuality.is_on_time, outcome)
        .outerjoin(WagePunctuality)
        .where(match_any_id(Booking.id, completed_ids))
    )
    rows = []
    changes: dict[UUID, Counter[bool | None]] = defaultdict(Counter)
    for booking_id, seeker_id, old_outcome, new_outcome in result:
        if new_outcome != old_outcome:
            rows.append({"booking_id": booking_id, "is_on_time": new_outcome})
            changes[seeker_id][old_outcome] -= 1
            changes[seeker_id][new_outcome] += 1
    if not rows:
        return

    statement = build_bulk_insert(WagePunctuality, rows)
    await context.session.execute(
        statement.on_conflict_do_update(
            index_elements=["booking_id"], set_={"is_on_time": statement.excluded.is_on_time}
        )
    )
    await _update_profiles(context, changes)
