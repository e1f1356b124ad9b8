"""SQL expressions over a worker's history. The subqueries correlate with `WorkerProfile`."""

from sqlalchemy import exists, func, select

from sahul.bookings.models import Booking, BookingStatus
from sahul.rewards.models import Reward
from sahul.users.models import WorkerProfile

_IS_OWN_COMPLETED_BOOKING = (Booking.worker_id == WorkerProfile.user_id) & (
    Booking.status == BookingStatus.COMPLETED
)

# A booking on which the worker never came is no part of their record.
IS_WORKED_BOOKING = (Booking.status == BookingStatus.COMPLETED) & (Booking.earned_amount > 0)

COMPLETED_DAYS = (
    select(func.coalesce(func.sum(2 * Booking.present_days + Booking.half_days), 0) // 2)
    .where(_IS_OWN_COMPLETED_BOOKING)
    .scalar_subquery()
)

HAS_LED_TEAM = exists().where(_IS_OWN_COMPLETED_BOOKING, Booking.is_team_lead)

LAST_PAID_MILESTONE = (
    select(func.coalesce(func.max(Reward.milestone_days), 0))
    .where(Reward.worker_id == WorkerProfile.user_id)
    .scalar_subquery()
)
