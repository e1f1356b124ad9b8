from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field, computed_field

from sahul.chat.models import ReportReason
from sahul.core.schemas import Schema
from sahul.core.types import MAX_INT32, DisplayName, OptionalText
from sahul.users.models import Skill


class ThreadRequest(Schema):
    job_id: UUID
    worker_id: UUID | None = Field(default=None, description="Required from a seeker.")


class MessageRequest(Schema):
    id: UUID = Field(default_factory=uuid4)
    body: OptionalText = ""
    photo_id: UUID | None = None


class SocketMessageRequest(MessageRequest):
    thread_id: UUID


class ReadRequest(Schema):
    sequence: int = Field(ge=1, le=MAX_INT32, description="The newest message that was shown.")


class ChatReportRequest(Schema):
    id: UUID = Field(default_factory=uuid4)
    reason: ReportReason
    note: OptionalText = ""


class MessageResponse(Schema):
    id: UUID
    thread_id: UUID
    sequence: int
    sender_id: UUID
    body: str
    photo_id: UUID | None
    sent_at: datetime
    read_at: datetime | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def photo_path(self) -> str | None:
        """The API path that serves the photo."""
        return f"/chat-photos/{self.photo_id}" if self.photo_id else None


class ReadReceipt(Schema):
    thread_id: UUID
    reader_id: UUID
    sequence: int
    read_at: datetime


class ThreadPeer(Schema):
    id: UUID
    name: DisplayName
    phone: str | None = Field(description="Set once the worker is booked for the job.")
    is_deleted: bool


class ThreadResponse(Schema):
    id: UUID
    job_id: UUID
    worker_id: UUID
    booking_id: UUID | None
    role: Skill
    site_name: str
    peer: ThreadPeer
    blocked_by: Literal["me", "peer"] | None
    can_send: bool
    unread_count: int
    last_message: MessageResponse | None


class ChatPhotoResponse(Schema):
    id: UUID


class ChatReportResponse(Schema):
    id: UUID
    reason: ReportReason
    created_at: datetime
