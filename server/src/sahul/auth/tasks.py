from datetime import time

from sahul.auth.otp import delete_old_challenges
from sahul.auth.service import revoke_expired_sessions
from sahul.core.scheduler import ScheduledTask

TASKS = [
    ScheduledTask(delete_old_challenges, daily_at=time(3)),
    ScheduledTask(revoke_expired_sessions, daily_at=time(3)),
]
