"""The period in which a completed booking can be rated."""

from datetime import date, timedelta

from sahul.bookings.models import Booking, BookingStatus
from sahul.core.errors import ConflictError

RATING_WINDOW = timedelta(days=14)


def get_last_rating_date(booking: Booking) -> date:
    # Closing a booking early moves `end_date`, so it is always the date of completion.
    return booking.end_date + RATING_WINDOW


def find_window_error(booking: Booking, today: date) -> ConflictError | None:
    if booking.status != BookingStatus.COMPLETED:
        return ConflictError("rating_not_open")
    if today > get_last_rating_date(booking):
        return ConflictError("rating_closed")
    return None
