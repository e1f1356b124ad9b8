import datetime as dt
from uuid import UUID, uuid4

from pydantic import Field

from sahul.core.schemas import Schema
from sahul.core.types import Date, DisplayName, OptionalLine, OptionalText, Text
from sahul.support.models import DisputeReason, TicketKind, TicketStatus


class TicketRequest(Schema):
    """`bookingId` or `paymentId` makes the ticket a dispute. Only `redeem` needs no `body`."""

    id: UUID = Field(default_factory=uuid4)
    kind: TicketKind = TicketKind.QUESTION
    subject: OptionalLine | None = None
    body: OptionalText | None = None
    booking_id: UUID | None = None
    payment_id: UUID | None = None
    date: Date | None = None


class TicketMessageRequest(Schema):
    id: UUID = Field(default_factory=uuid4)
    body: Text


class DisputedRecord(Schema):
    site_name: str
    other_party_name: DisplayName
    amount_due: int
    payment_amount: int | None


class TicketResponse(Schema):
    id: UUID
    user_id: UUID
    kind: TicketKind
    status: TicketStatus
    subject: str
    body: str | None
    reason: DisputeReason | None
    booking_id: UUID | None
    payment_id: UUID | None
    date: dt.date | None
    record: DisputedRecord | None
    created_at: dt.datetime
    updated_at: dt.datetime


class TicketMessageResponse(Schema):
    id: UUID
    is_from_agent: bool
    body: str | None
    created_at: dt.datetime
