"""Keeps the totals on a booking equal to its attendance and payment rows."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ScalarSelect, func, select, update

from sahul.attendance.models import Attendance, Mark
from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.id_arrays import match_any_id
from sahul.payments.models import Payment, PaymentStatus


def _count_days(mark: Mark) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(Attendance.booking_id == Booking.id, Attendance.mark == mark)
        .scalar_subquery()
    )


def _sum_payments(status: PaymentStatus) -> ScalarSelect[int]:
    return (
        select(func.coalesce(func.sum(Payment.amount), 0))
        .where(Payment.booking_id == Booking.id, Payment.status == status)
        .scalar_subquery()
    )


async def recalculate_totals(context: Context, booking_ids: Collection[UUID]) -> Sequence[Booking]:
    """The caller must have locked the bookings before it changed their rows."""
    statement = (
        update(Booking)
        .where(match_any_id(Booking.id, booking_ids))
        .values(
            present_days=_count_days(Mark.PRESENT),
            half_days=_count_days(Mark.HALF),
            paid_amount=_sum_payments(PaymentStatus.PAID),
            pending_amount=_sum_payments(PaymentStatus.PENDING),
        )
        .returning(Booking)
        .execution_options(populate_existing=True, synchronize_session=False)
    )
    return (await context.session.scalars(statement)).all()
