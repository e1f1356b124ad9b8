"""The payment rules that need no database."""

from datetime import date, datetime, timedelta

from sahul.bookings.models import Booking, BookingStatus
from sahul.core.clock import count_days, get_india_date, get_start_of_day
from sahul.core.errors import ConflictError
from sahul.payments.models import Payment, PaymentMethod, PaymentStatus

GRACE_PERIOD = timedelta(days=3)
CONFIRMATION_PERIOD = timedelta(days=3)

# A provider's report applies only if it ranks higher, so the order of webhooks does not matter.
_PROVIDER_STATUS_ORDER = (
    PaymentStatus.PENDING,
    PaymentStatus.FAILED,
    PaymentStatus.PAID,
    PaymentStatus.REFUNDED,
)


def supersedes_status(reported: PaymentStatus, current: PaymentStatus) -> bool:
    return _PROVIDER_STATUS_ORDER.index(reported) > _PROVIDER_STATUS_ORDER.index(current)


def is_awaiting_worker(payment: Payment) -> bool:
    return payment.status == PaymentStatus.PENDING and payment.method != PaymentMethod.APP


def has_started(booking: Booking, today: date) -> bool:
    return booking.status != BookingStatus.CANCELLED and booking.start_date <= today


def get_payable_amount(booking: Booking) -> int:
    """Return the amount due less what is pending."""
    return max(booking.amount_due - booking.pending_amount, 0)


def get_payment_limit(booking: Booking) -> int:
    """Return the largest new payment that keeps paid plus pending within the full value."""
    full_value = booking.rate_per_day * count_days(booking.start_date, booking.end_date)
    return max(full_value - booking.paid_amount - booking.pending_amount, 0)


def resolve_amount(booking: Booking, amount: int | None, *, allow_advance: bool) -> int:
    """Return the amount of a new payment; `None` asks for the payable amount."""
    payable_amount = get_payable_amount(booking)
    if amount is None:
        if payable_amount == 0:
            raise ConflictError("nothing_to_pay")
        return payable_amount
    if amount > (limit := get_payment_limit(booking)):
        raise ConflictError("payment_above_limit", field="amount", amount=limit)
    # An advance must be intended, or two phones that both pay the amount due would pay it twice.
    if amount > payable_amount and not allow_advance:
        raise ConflictError("amount_due_changed")
    return amount


def get_overdue_cutoff(today: date) -> datetime:
    """Unpaid wages are overdue on a booking that completed before the returned moment."""
    return get_start_of_day(today - GRACE_PERIOD + timedelta(days=1))


def count_overdue_days(booking: Booking, today: date) -> int:
    if booking.completed_at is None or booking.amount_due == 0:
        return 0
    return max(count_days(get_india_date(booking.completed_at) + GRACE_PERIOD, today), 0)


def format_receipt_number(day: date, number: int) -> str:
    return f"RCPT-{day:%Y%m%d}-{number:05}"
