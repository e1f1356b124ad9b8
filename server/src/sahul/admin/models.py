from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base


class AuditAction(StrEnum):
    SIGNED_IN = auto()
    ID_PHOTO_VIEWED = auto()
    ID_APPROVED = auto()
    ID_REJECTED = auto()
    TICKET_ANSWERED = auto()
    TICKET_CLOSED = auto()
    CHAT_VIEWED = auto()
    ATTENDANCE_CORRECTED = auto()
    PAYMENT_CORRECTED = auto()
    PAYOUT_RECORDED = auto()
    PAYOUT_REFUSED = auto()
    REPORT_RESOLVED = auto()
    USER_LOOKED_UP = auto()
    USER_SUSPENDED = auto()
    SUSPENSION_LIFTED = auto()
    WAGE_RATE_UPDATED = auto()


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "user_id", "id"), Index(None, "action", "id"))

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[AuditAction]
    # The user whom the action concerns.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    ticket_id: Mapped[UUID | None] = mapped_column(ForeignKey("tickets.id"), index=True)
    # What changed, written by the server. It never holds a name or a phone number.
    detail: Mapped[str | None]
    # The agent's own words.
    reason: Mapped[str | None]
    created_at: Mapped[datetime]
