from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey

# A literal, so that a prepared statement can use the partial index.
HAS_UNREAD_MESSAGES = text("unread_count > 0")


class ReportReason(StrEnum):
    ABUSE = auto()
    FRAUD = auto()
    SPAM = auto()
    OTHER = auto()


class Thread(Base):
    """Its row lock serializes the changes to its members and messages."""

    __tablename__ = "threads"
    __table_args__ = (UniqueConstraint("job_id", "worker_id"),)

    id: Mapped[UuidPrimaryKey]
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    seeker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    last_sequence: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]

    def get_peer_id(self, user_id: UUID) -> UUID:
        return self.seeker_id if user_id == self.worker_id else self.worker_id


class ThreadMember(Base):
    """One side's view of a thread."""

    __tablename__ = "thread_members"
    __table_args__ = (
        Index(None, "user_id", "last_message_at", "thread_id"),
        Index("ix_thread_members_unread", "user_id", postgresql_where=text("unread_count > 0")),
    )

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    peer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    unread_count: Mapped[int] = mapped_column(server_default="0")
    # NULL keeps a thread without messages out of the list.
    last_message_at: Mapped[datetime | None]


class ChatPhoto(Base):
    __tablename__ = "chat_photos"
    __table_args__ = (
        Index("ix_chat_photos_unsent", "created_at", postgresql_where=text("NOT is_sent")),
    )

    id: Mapped[UuidPrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    path: Mapped[str]
    is_sent: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]


class Message(Base):
    """A message of a deleted user has neither body nor photo."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        Index("ix_messages_unread", "thread_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "photo_id", postgresql_where=text("photo_id IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    # Counts from 1 within the thread, without gaps, so that the app can detect a missed message.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    body: Mapped[str]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("chat_photos.id"))
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


class Block(Base):
    """Stops messages both ways, in all threads of the two users."""

    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime]


class ChatReport(Base):
    __tablename__ = "chat_reports"
    __table_args__ = (
        Index(
            "ix_chat_reports_open", "created_at", "id", postgresql_where=text("resolved_at IS NULL")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reported_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[ReportReason]
    note: Mapped[str]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
    resolved_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    resolution: Mapped[str | None]
