from datetime import time

from sahul.core.scheduler import ScheduledTask
from sahul.notifications.inbox import delete_old_notifications

TASKS = [ScheduledTask(delete_old_notifications, daily_at=time(3))]
