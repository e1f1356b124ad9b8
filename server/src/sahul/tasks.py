"""All scheduled tasks, in the order in which they run."""

from datetime import time

from sahul.attendance import tasks as attendance
from sahul.auth import tasks as auth
from sahul.bookings import tasks as bookings
from sahul.chat import tasks as chat
from sahul.core.rate_limits import delete_expired_windows
from sahul.core.scheduler import ScheduledTask, delete_old_runs
from sahul.jobs import tasks as jobs
from sahul.notifications import tasks as notifications
from sahul.payments import tasks as payments
from sahul.purchases import tasks as purchases
from sahul.support import tasks as support

TASKS = [
    *bookings.TASKS,
    *jobs.TASKS,
    *attendance.TASKS,
    *payments.TASKS,
    *purchases.TASKS,
    *support.TASKS,
    *chat.TASKS,
    *notifications.TASKS,
    *auth.TASKS,
    ScheduledTask(delete_expired_windows, daily_at=time(3)),
    ScheduledTask(delete_old_runs, daily_at=time(3)),
]
