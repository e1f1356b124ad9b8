"""Notifications about a booking."""

from collections.abc import Iterable
from uuid import UUID

from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.notifications.models import Category
from sahul.notifications.service import Alert, store_alerts


def build_booking_alert(booking: Booking, kind: str, actor_id: UUID) -> tuple[UUID, Alert]:
    """Address an alert about `actor_id` to the other side of `booking`."""
    recipient_id = booking.seeker_id if actor_id == booking.worker_id else booking.worker_id
    parameters = {"start_date": booking.start_date, "end_date": booking.end_date}
    return recipient_id, Alert(Category.WORK, kind, f"/bookings/{booking.id}", actor_id, parameters)


async def notify_other_side(
    context: Context, bookings: Iterable[Booking], kind: str, actor_id: UUID
) -> None:
    await store_alerts(
        context, [build_booking_alert(booking, kind, actor_id) for booking in bookings]
    )
