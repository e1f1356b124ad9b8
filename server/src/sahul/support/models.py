import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey


class TicketKind(StrEnum):
    QUESTION = auto()
    DISPUTE = auto()
    REDEEM = auto()


class TicketStatus(StrEnum):
    OPEN = auto()
    ANSWERED = auto()
    CLOSED = auto()


class DisputeReason(StrEnum):
    ATTENDANCE_WRONG = auto()
    PAYMENT_WRONG = auto()
    BOOKING_WRONG = auto()
    CASH_NOT_RECEIVED = auto()
    CASH_UNCONFIRMED = auto()
    SEEKER_DELETED = auto()


class Ticket(Base):
    __tablename__ = "tickets"
    __table_args__ = (
        CheckConstraint("(kind = 'dispute') = (booking_id IS NOT NULL)", name="dispute_booking"),
        Index(None, "user_id", "updated_at", "id"),
        Index(None, "kind", "status", "updated_at", "id"),
        Index(None, "mail_due_at", postgresql_where=text("mail_due_at IS NOT NULL")),
        Index(
            "uq_tickets_automatic_dispute",
            "booking_id",
            "user_id",
            "reason",
            "payment_id",
            "date",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("is_automatic"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[TicketKind]
    status: Mapped[TicketStatus] = mapped_column(server_default=TicketStatus.OPEN)
    # NULL when the user wrote none, and after the user's deletion.
    subject: Mapped[str | None]
    body: Mapped[str | None]
    reason: Mapped[DisputeReason | None]
    is_automatic: Mapped[bool] = mapped_column(server_default="false")
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"), index=True)
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    date: Mapped[dt.date | None]
    created_at: Mapped[dt.datetime]
    # The last change of status. For an open ticket, that is when it began to wait for an agent.
    updated_at: Mapped[dt.datetime]
    # NULL once the ticket is mailed to the support address.
    mail_due_at: Mapped[dt.datetime | None]


class TicketMessage(Base):
    __tablename__ = "ticket_messages"
    __table_args__ = (Index(None, "ticket_id", "sequence"),)

    id: Mapped[UuidPrimaryKey]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    is_from_agent: Mapped[bool]
    # NULL after the deletion of the ticket's user.
    body: Mapped[str | None]
    created_at: Mapped[dt.datetime]
