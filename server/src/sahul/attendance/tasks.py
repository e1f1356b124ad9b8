from datetime import time

from sqlalchemy import func, select

from sahul.attendance.models import Attendance
from sahul.bookings.models import Booking, BookingStatus
from sahul.core.context import Context
from sahul.core.scheduler import ScheduledTask
from sahul.notifications.models import Category
from sahul.notifications.service import Alert, store_alerts


async def remind_of_unmarked_workers(context: Context) -> None:
    today = context.today
    unmarked_counts = await context.session.execute(
        select(Booking.seeker_id, func.count())
        .outerjoin(Attendance, (Attendance.booking_id == Booking.id) & (Attendance.date == today))
        .where(
            # A booking that was closed today still has today to be marked.
            Booking.status.in_([BookingStatus.ACTIVE, BookingStatus.COMPLETED]),
            Booking.start_date <= today,
            Booking.end_date >= today,
            Attendance.mark.is_(None),
        )
        .group_by(Booking.seeker_id)
    )
    link = f"/seeker/attendance?date={today}"
    await store_alerts(
        context,
        [
            (
                seeker_id,
                Alert(Category.WORK, "day_unmarked", link, None, {"count": count, "date": today}),
            )
            for seeker_id, count in unmarked_counts
        ],
    )


TASKS = [ScheduledTask(remind_of_unmarked_workers, daily_at=time(19))]
