"""Tickets and their conversations."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update

from sahul.bookings.access import get_booking
from sahul.core.context import Context
from sahul.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from sahul.core.idempotency import insert_once
from sahul.core.rate_limits import consume_rate_limit
from sahul.notifications.models import Category
from sahul.notifications.service import notify_users
from sahul.payments.models import Payment
from sahul.rewards.wallet import get_wallet_totals
from sahul.support.mail import get_mail_due_time, request_ticket_mails
from sahul.support.models import DisputeReason, Ticket, TicketKind, TicketMessage, TicketStatus
from sahul.support.schemas import TicketMessageRequest, TicketRequest
from sahul.users.models import Role, User
from sahul.users.service import lock_user


async def lock_ticket(
    context: Context, ticket_id: UUID, *conditions: ColumnElement[bool]
) -> Ticket:
    ticket = await context.session.scalar(
        select(Ticket).where(Ticket.id == ticket_id, *conditions).with_for_update(key_share=True)
    )
    if ticket is None:
        raise NotFoundError
    return ticket


async def lock_ticket_and_user(
    context: Context, ticket_id: UUID, *conditions: ColumnElement[bool]
) -> Ticket:
    """Lock the user first, so that no text is added during or after the user's deletion."""
    user_id = await context.session.scalar(select(Ticket.user_id).where(Ticket.id == ticket_id))
    if user_id is None:
        raise NotFoundError
    await lock_user(context, user_id)
    return await lock_ticket(context, ticket_id, *conditions)


def set_ticket_status(context: Context, ticket: Ticket, status: TicketStatus) -> None:
    # A second message from the user must not move a waiting ticket to the back of the queue.
    if not ticket.status == status == TicketStatus.OPEN:
        ticket.updated_at = context.now
    ticket.status = status
    context.publish_change([ticket.user_id], "tickets")


async def _resolve_disputed_record(
    context: Context, user_id: UUID, request: TicketRequest
) -> dict[str, Any]:
    """Return the columns of a dispute about the record that `request` names."""
    booking_id = request.booking_id
    reason = DisputeReason.ATTENDANCE_WRONG if request.date else DisputeReason.BOOKING_WRONG
    if request.payment_id:
        payment = await context.session.get(Payment, request.payment_id)
        if payment is None or booking_id not in (None, payment.booking_id):
            raise NotFoundError
        booking_id, reason = payment.booking_id, DisputeReason.PAYMENT_WRONG
    if booking_id is None:
        raise InvalidInputError("field_required", field="bookingId")

    booking = await get_booking(context, user_id, booking_id)
    if request.date and not booking.start_date <= request.date <= booking.end_date:
        raise InvalidInputError("dispute_date_outside_booking", field="date")
    return {
        "kind": TicketKind.DISPUTE,
        "reason": reason,
        "booking_id": booking_id,
        "payment_id": request.payment_id,
        "date": request.date,
    }


async def _check_can_redeem(context: Context, user: User, ticket_id: UUID) -> None:
    if user.role != Role.WORKER:
        raise ForbiddenError("wrong_role")
    has_other_request = exists().where(
        Ticket.user_id == user.id,
        Ticket.id != ticket_id,
        Ticket.kind == TicketKind.REDEEM,
        Ticket.status != TicketStatus.CLOSED,
    )
    if await context.session.scalar(select(has_other_request)):
        raise ConflictError("redeem_already_requested")
    if (await get_wallet_totals(context, user.id)).balance == 0:
        raise ConflictError("redeem_wallet_empty")


async def create_ticket(context: Context, user_id: UUID, request: TicketRequest) -> None:
    user = await lock_user(context, user_id)
    await consume_rate_limit(context, "ticket", user_id)
    columns: dict[str, Any] = {"kind": request.kind}
    if request.kind == TicketKind.REDEEM:
        await _check_can_redeem(context, user, request.id)
    elif not request.body:
        raise InvalidInputError("field_required", field="body")
    elif request.kind == TicketKind.DISPUTE or request.booking_id or request.payment_id:
        columns = await _resolve_disputed_record(context, user_id, request)

    await insert_once(
        context,
        Ticket,
        request.id,
        {"user_id": user_id},
        subject=request.subject or None,
        body=request.body or None,
        created_at=context.now,
        updated_at=context.now,
        mail_due_at=get_mail_due_time(context),
        **columns,
    )
    await request_ticket_mails(context)


async def _store_message(
    context: Context, ticket: Ticket, sender_id: UUID, request: TicketMessageRequest
) -> tuple[TicketMessage, bool]:
    return await insert_once(
        context,
        TicketMessage,
        request.id,
        {"ticket_id": ticket.id, "sender_id": sender_id},
        is_from_agent=sender_id != ticket.user_id,
        body=request.body,
        created_at=context.now,
    )


async def add_user_message(
    context: Context, user_id: UUID, ticket_id: UUID, request: TicketMessageRequest
) -> TicketMessage:
    """Return the ticket to the agents' queue, also when it was closed."""
    await lock_user(context, user_id)
    ticket = await lock_ticket(context, ticket_id, Ticket.user_id == user_id)
    message, is_new = await _store_message(context, ticket, user_id, request)
    if is_new:
        await consume_rate_limit(context, "message", user_id)
        set_ticket_status(context, ticket, TicketStatus.OPEN)
    return message


async def add_agent_reply(
    context: Context,
    agent_id: UUID,
    ticket: Ticket,
    request: TicketMessageRequest,
    status: TicketStatus,
) -> None:
    """The caller must have loaded `ticket` with `lock_ticket_and_user`."""
    _, is_new = await _store_message(context, ticket, agent_id, request)
    if is_new:
        set_ticket_status(context, ticket, status)
        await notify_users(
            context,
            [ticket.user_id],
            Category.SUPPORT,
            "ticket_answered",
            link=f"/support/{ticket.id}",
        )


async def close_ticket(context: Context, user_id: UUID, ticket_id: UUID) -> None:
    ticket = await lock_ticket(context, ticket_id, Ticket.user_id == user_id)
    set_ticket_status(context, ticket, TicketStatus.CLOSED)


async def erase_user_data(context: Context, user_id: UUID) -> None:
    """Erase the text of the user's tickets, with the replies, which may quote it.

    A dispute stays open because it also concerns the other side of the booking.
    """
    is_own = Ticket.user_id == user_id
    await context.session.execute(update(Ticket).where(is_own).values(subject=None, body=None))
    await context.session.execute(
        update(Ticket)
        .where(is_own, Ticket.kind != TicketKind.DISPUTE)
        .values(status=TicketStatus.CLOSED, mail_due_at=None)
    )
    await context.session.execute(
        update(TicketMessage)
        .where(TicketMessage.ticket_id.in_(select(Ticket.id).where(is_own)))
        .values(body=None)
    )
