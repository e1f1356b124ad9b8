from datetime import time
from itertools import islice

from sqlalchemy import func, select

from sahul.bookings.access import lock_bookings
from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.scheduler import ScheduledTask
from sahul.notifications.models import Category
from sahul.notifications.service import Alert, store_alerts
from sahul.payments.confirmation import dispute_unconfirmed_payments
from sahul.payments.models import WagePunctuality
from sahul.payments.provider import reconcile_pending_payments
from sahul.payments.punctuality import update_punctuality
from sahul.payments.wage_queries import match_overdue
from sahul.users.models import User

BATCH_SIZE = 500


async def send_late_payment_reminders(context: Context) -> None:
    """Send each person one reminder, with the total of their overdue bookings."""
    sides = (
        (Booking.worker_id, "wages_overdue_to_worker", "/earnings"),
        (Booking.seeker_id, "wages_overdue_by_seeker", "/seeker/payments"),
    )
    for user_column, kind, link in sides:
        totals = await context.session.execute(
            select(user_column, func.sum(Booking.amount_due))
            .join(User, User.id == user_column)
            .where(match_overdue(context), User.deleted_at.is_(None))
            .group_by(user_column)
        )
        alerts = [
            (user_id, Alert(Category.PAYMENTS, kind, link, parameters={"amount": int(amount)}))
            for user_id, amount in totals
        ]
        await store_alerts(context, alerts)


async def count_late_bookings(context: Context) -> None:
    """A booking becomes late with no change to it, so no settlement would record that."""
    booking_ids = iter(
        await context.session.scalars(
            select(Booking.id)
            .outerjoin(WagePunctuality)
            .where(match_overdue(context), WagePunctuality.is_on_time.is_(None))
        )
    )
    while batch := list(islice(booking_ids, BATCH_SIZE)):
        bookings = await lock_bookings(context, batch)
        await update_punctuality(context, list(bookings.values()))
        # Profiles are locked after bookings, so their locks must end before the next batch.
        await context.commit()


TASKS = [
    ScheduledTask(reconcile_pending_payments),
    ScheduledTask(dispute_unconfirmed_payments),
    ScheduledTask(count_late_bookings, daily_at=time(0, 1)),
    ScheduledTask(send_late_payment_reminders, daily_at=time(8)),
]
