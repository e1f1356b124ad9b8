"""Reads that build the responses about tickets."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, case, select

from sahul.bookings.access import match_party
from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.core.translation import get_request_language
from sahul.payments.models import Payment
from sahul.sites.models import Site
from sahul.support.models import Ticket, TicketMessage
from sahul.support.schemas import DisputedRecord, TicketMessageResponse, TicketResponse
from sahul.support.subjects import get_subject
from sahul.users.models import User

_RECORD_COLUMNS = (
    Site.name.label("site_name"),
    User.display_name.label("other_party_name"),
    Booking.amount_due,
    Payment.amount.label("payment_amount"),
)


def _match_other_party(user_id: UUID) -> ColumnElement[bool]:
    is_worker = Booking.worker_id == user_id
    return User.id == case((is_worker, Booking.seeker_id), else_=Booking.worker_id)


def _select_tickets(user_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(Ticket, *_RECORD_COLUMNS)
        .outerjoin(Booking, Booking.id == Ticket.booking_id)
        .outerjoin(Site, Site.id == Booking.site_id)
        .outerjoin(User, _match_other_party(user_id))
        .outerjoin(Payment, Payment.id == Ticket.payment_id)
        .where(Ticket.user_id == user_id)
    )


async def get_disputed_record(
    context: Context, user_id: UUID, booking_id: UUID, payment_id: UUID | None
) -> DisputedRecord:
    statement = (
        select(*_RECORD_COLUMNS)
        .select_from(Booking)
        .join(Site, Site.id == Booking.site_id)
        .join(User, _match_other_party(user_id))
        .outerjoin(Payment, and_(Payment.booking_id == Booking.id, Payment.id == payment_id))
        .where(Booking.id == booking_id, match_party(user_id))
    )
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError
    return DisputedRecord.model_validate(row)


def _build_ticket(row: Row[*tuple[Any, ...]]) -> TicketResponse:
    ticket: Ticket = row.Ticket
    return TicketResponse(
        id=ticket.id,
        user_id=ticket.user_id,
        kind=ticket.kind,
        status=ticket.status,
        subject=get_subject(get_request_language(), ticket),
        body=ticket.body,
        reason=ticket.reason,
        booking_id=ticket.booking_id,
        payment_id=ticket.payment_id,
        date=ticket.date,
        record=DisputedRecord.model_validate(row) if ticket.booking_id else None,
        created_at=ticket.created_at,
        updated_at=ticket.updated_at,
    )


async def get_ticket(context: Context, user_id: UUID, ticket_id: UUID) -> TicketResponse:
    statement = _select_tickets(user_id).where(Ticket.id == ticket_id)
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError
    return _build_ticket(row)


async def list_tickets(context: Context, user_id: UUID, page: PageQuery) -> Page[TicketResponse]:
    rows, next_cursor = await fetch_page(
        context.session, _select_tickets(user_id), page, Ticket.updated_at, Ticket.id
    )
    return Page(items=[_build_ticket(row) for row in rows], next_cursor=next_cursor)


async def list_messages(
    context: Context, user_id: UUID, ticket_id: UUID, page: PageQuery
) -> Page[TicketMessageResponse]:
    """List the messages after the ticket's own `body`, newest first."""
    await get_ticket(context, user_id, ticket_id)
    statement = select(TicketMessage).where(TicketMessage.ticket_id == ticket_id)
    rows, next_cursor = await fetch_page(context.session, statement, page, TicketMessage.sequence)
    items = [TicketMessageResponse.model_validate(row.TicketMessage) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
