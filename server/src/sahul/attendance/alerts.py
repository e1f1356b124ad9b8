"""Notifications about one day of a booking."""

from datetime import date
from typing import Any
from uuid import UUID

from sahul.bookings.models import Booking
from sahul.notifications.models import Category
from sahul.notifications.service import Alert


def build_day_alert(
    booking: Booking, day: date, kind: str, actor_id: UUID | None, **parameters: Any
) -> Alert:
    link = f"/bookings/{booking.id}/attendance?date={day}"
    return Alert(Category.WORK, kind, link, actor_id, {"date": day, **parameters})
