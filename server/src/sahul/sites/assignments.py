"""The site at which a booking works on a date."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select

from sahul.bookings.models import Booking, BookingStatus
from sahul.sites.models import Reassignment

CURRENT_STATUSES = (BookingStatus.UPCOMING, BookingStatus.ACTIVE)


def select_assigned_site_id(day: date | SQLColumnExpression[date]) -> ColumnElement[UUID]:
    """For a statement that selects from `Booking`. An attendance row's own site overrides it."""
    earlier_site_id = (
        select(Reassignment.from_site_id)
        .where(Reassignment.booking_id == Booking.id, Reassignment.effective_date > day)
        .order_by(Reassignment.effective_date)
        .limit(1)
        .correlate_except(Reassignment)
        .scalar_subquery()
    )
    return func.coalesce(earlier_site_id, Booking.site_id)


def match_current_booking(today: date) -> ColumnElement[bool]:
    # The date bound lets the (…, end_date) indexes skip finished bookings.
    return and_(Booking.end_date >= today, Booking.status.in_(CURRENT_STATUSES))
