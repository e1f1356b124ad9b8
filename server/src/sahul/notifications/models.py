from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base


class Category(StrEnum):
    JOBS = auto()
    WORK = auto()
    PAYMENTS = auto()
    CHAT = auto()
    REWARDS = auto()
    SUPPORT = auto()


class Notification(Base):
    """Stored as a message key and parameters, and rendered in the recipient's language.

    The actor's name is joined when it is rendered, so deleting an account leaves no name here.
    """

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(
            "ix_notifications_chat", "user_id", "link", postgresql_where=text("category = 'chat'")
        ),
        Index(None, "created_at", postgresql_using="brin"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    actor_id: Mapped[UUID | None] = mapped_column(index=True)
    category: Mapped[Category]
    kind: Mapped[str]
    parameters: Mapped[dict[str, Any]]
    link: Mapped[str]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class Delivery(Base):
    """A notification that is not delivered yet.

    A table of its own, so that delivering rewrites no row or index of the far larger one.
    """

    __tablename__ = "notification_deliveries"

    # No foreign key, so deleting a notification never waits for a delivery; that one is dropped.
    notification_id: Mapped[UUID] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(server_default="0")
