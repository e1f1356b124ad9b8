from sahul.core.scheduler import ScheduledTask
from sahul.jobs.alerts import store_pending_job_alerts
from sahul.jobs.service import close_expired_jobs

TASKS = [ScheduledTask(close_expired_jobs), ScheduledTask(store_pending_job_alerts)]
