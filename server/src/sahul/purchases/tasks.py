from sahul.core.scheduler import ScheduledTask
from sahul.purchases.service import expire_boosts

TASKS = [ScheduledTask(expire_boosts)]
