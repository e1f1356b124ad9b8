from sahul.core.scheduler import ScheduledTask

TASKS: list[ScheduledTask] = []
