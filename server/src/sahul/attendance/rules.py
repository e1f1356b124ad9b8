"""Which dates of a booking can be marked, and until when."""

from datetime import date, timedelta

from sahul.attendance.models import Mark
from sahul.bookings.models import Booking, BookingStatus
from sahul.core.errors import ConflictError, DomainError, InvalidInputError

LOWERING_WINDOW = timedelta(days=7)
MARKING_WINDOW = timedelta(days=14)

_PAID_HALF_DAYS = {None: 0, Mark.ABSENT: 0, Mark.HALF: 1, Mark.PRESENT: 2}


def is_pay_lowered(previous_mark: Mark | None, mark: Mark | None) -> bool:
    return _PAID_HALF_DAYS[mark] < _PAID_HALF_DAYS[previous_mark]


def check_work_date(booking: Booking, day: date, today: date) -> None:
    if booking.status == BookingStatus.CANCELLED:
        raise ConflictError("booking_cancelled")
    if day > today:
        raise InvalidInputError("attendance_date_in_future", field="date")
    if not booking.start_date <= day <= booking.end_date:
        raise InvalidInputError(
            "attendance_date_outside_booking",
            field="date",
            start_date=booking.start_date,
            end_date=booking.end_date,
        )


def find_window_error(
    end_date: date, day: date, previous_mark: Mark | None, mark: Mark, today: date
) -> DomainError | None:
    """Return why the seeker can no longer set `mark` on a booking that ends on `end_date`."""
    if today > end_date + MARKING_WINDOW:
        return ConflictError("attendance_closed")
    if today > day + LOWERING_WINDOW and is_pay_lowered(previous_mark, mark):
        return ConflictError("attendance_lowering_closed")
    return None


def list_locked_marks(
    end_date: date, day: date, current_mark: Mark | None, today: date
) -> list[Mark]:
    return [mark for mark in Mark if find_window_error(end_date, day, current_mark, mark, today)]
