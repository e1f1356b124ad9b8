from sahul.core.scheduler import ScheduledTask
from sahul.support.mail import request_ticket_mails

TASKS = [ScheduledTask(request_ticket_mails)]
