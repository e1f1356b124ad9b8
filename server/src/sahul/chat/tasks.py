from datetime import time

from sahul.chat.photos import delete_unsent_chat_photos
from sahul.core.scheduler import ScheduledTask

TASKS = [ScheduledTask(delete_unsent_chat_photos, daily_at=time(3))]
