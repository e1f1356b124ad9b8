"""Keeps the totals on a booking equal to its attendance and payment rows."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import func, select, tuple_, update

from sahul.attendance.models import Attendance, Mark
from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.id_arrays import match_any_id
from sahul.core.row_arrays import unnest_rows
from sahul.payments.models import Payment, PaymentStatus

_DAY_COUNTS = select(
    *(func.count().filter(Attendance.mark == mark) for mark in (Mark.PRESENT, Mark.HALF))
).where(Attendance.booking_id == Booking.id)

_PAYMENT_SUMS = select(
    *(
        func.coalesce(func.sum(Payment.amount).filter(Payment.status == status), 0)
        for status in (PaymentStatus.PAID, PaymentStatus.PENDING)
    )
).where(Payment.booking_id == Booking.id)

# Each pair is assigned from one subquery, which reads the booking's rows once.
_TOTALS = {
    tuple_(Booking.present_days, Booking.half_days): _DAY_COUNTS.scalar_subquery(),
    tuple_(Booking.paid_amount, Booking.pending_amount): _PAYMENT_SUMS.scalar_subquery(),
}


async def recalculate_totals(context: Context, booking_ids: Collection[UUID]) -> Sequence[Booking]:
    """The caller must have locked the bookings before it changed their rows."""
    statement = (
        update(Booking)
        .where(match_any_id(Booking.id, booking_ids))
        .values(_TOTALS)
        .returning(Booking)
        .execution_options(populate_existing=True, synchronize_session=False)
    )
    return (await context.session.scalars(statement)).all()


async def add_pending_amounts(context: Context, amounts: Mapping[UUID, int]) -> None:
    """Count new pending payments, whose `amounts` are keyed by the id of a locked booking."""
    rows = unnest_rows(
        Booking, [{"id": id_, "pending_amount": amount} for id_, amount in amounts.items()]
    )
    await context.session.execute(
        update(Booking)
        .where(Booking.id == rows.c.id)
        .values(pending_amount=Booking.pending_amount + rows.c.pending_amount)
        .execution_options(synchronize_session=False)
    )
