from datetime import datetime
from uuid import UUID

from pydantic import Field

from sahul.core.schemas import Schema
from sahul.notifications.models import Category

MAX_UNREAD_COUNT = 100


class NotificationContent(Schema):
    """The payload of `notification:new`. It has no id, since one event serves many recipients."""

    category: Category
    kind: str
    title: str
    body: str
    link: str


class NotificationResponse(NotificationContent):
    id: UUID
    created_at: datetime
    read_at: datetime | None


class UnreadCounts(Schema):
    notifications: int = Field(description=f"Counted up to {MAX_UNREAD_COUNT}.")
    messages: int
