"""What a booking allows on a date. The dates decide, since `status` follows them by a task."""

from datetime import date

from sahul.bookings.models import UNFINISHED_STATUSES, Booking
from sahul.bookings.schemas import BookingAction


def list_allowed_actions(booking: Booking, today: date) -> list[BookingAction]:
    if booking.status not in UNFINISHED_STATUSES or booking.end_date < today:
        return []
    return [BookingAction.CANCEL if today < booking.start_date else BookingAction.CLOSE]
