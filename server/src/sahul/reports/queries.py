"""The rows of a site's registers for a period. A day or a payment keeps the site it had."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select, union

from sahul.attendance.models import Attendance, Mark
from sahul.bookings.models import Booking, BookingStatus
from sahul.core.clock import count_days, get_start_of_day
from sahul.core.context import Context
from sahul.core.errors import InvalidInputError
from sahul.payments.models import Payment, PaymentStatus
from sahul.sites.access import get_site
from sahul.users.models import User

MAX_PERIOD_DAYS = 92


@dataclass(frozen=True)
class ReportRow:
    """One booking. A worker who was booked twice in the period has two rows."""

    booking: Booking
    worker_name: str | None
    marks: dict[date, Mark]
    payments: list[Payment]

    def count_marks(self, mark: Mark) -> int:
        return list(self.marks.values()).count(mark)

    def sum_payments(self, status: PaymentStatus) -> int:
        return sum(payment.amount for payment in self.payments if payment.status == status)


@dataclass(frozen=True)
class SiteReport:
    site_name: str
    start_date: date
    end_date: date
    rows: list[ReportRow]


async def load_site_report(
    context: Context, seeker_id: UUID, site_id: UUID, start_date: date, end_date: date
) -> SiteReport:
    site = await get_site(context, seeker_id, site_id)
    if not 1 <= count_days(start_date, end_date) <= MAX_PERIOD_DAYS:
        raise InvalidInputError("report_period_invalid", field="endDate", days=MAX_PERIOD_DAYS)

    is_period_mark = (Attendance.site_id == site.id) & Attendance.date.between(start_date, end_date)
    marks: dict[UUID, dict[date, Mark]] = defaultdict(dict)
    for booking_id, day, mark in await context.session.execute(
        select(Attendance.booking_id, Attendance.date, Attendance.mark).where(is_period_mark)
    ):
        if mark is not None:
            marks[booking_id][day] = mark

    is_period_payment = (
        (Payment.site_id == site.id)
        & (Payment.created_at >= get_start_of_day(start_date))
        & (Payment.created_at < get_start_of_day(end_date + timedelta(days=1)))
        & Payment.status.in_((PaymentStatus.PAID, PaymentStatus.PENDING))
    )
    payments: dict[UUID, list[Payment]] = defaultdict(list)
    for payment in await context.session.scalars(
        select(Payment).where(is_period_payment).order_by(Payment.created_at)
    ):
        payments[payment.booking_id].append(payment)

    booking_ids = union(
        select(Attendance.booking_id).where(is_period_mark),
        select(Payment.booking_id).where(is_period_payment),
        select(Booking.id).where(
            Booking.site_id == site.id,
            Booking.status != BookingStatus.CANCELLED,
            Booking.end_date >= start_date,
            Booking.start_date <= end_date,
        ),
    )
    bookings = await context.session.execute(
        select(Booking, User.display_name)
        .join(User, User.id == Booking.worker_id)
        .where(Booking.id.in_(booking_ids))
        .order_by(User.display_name, Booking.start_date, Booking.id)
    )
    rows = [
        ReportRow(booking, name, marks[booking.id], payments[booking.id])
        for booking, name in bookings
    ]
    return SiteReport(site.name, start_date, end_date, rows)
