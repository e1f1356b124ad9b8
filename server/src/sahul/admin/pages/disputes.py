import datetime as dt
from typing import Annotated, Any, Literal
from uuid import UUID

from fastapi import APIRouter, Form, Query, Request, Response
from sqlalchemy import select

from sahul.admin.audit import record_ticket_action
from sahul.admin.errors import ConsoleError
from sahul.admin.labels import get_label
from sahul.admin.models import AuditAction, AuditEntry
from sahul.admin.pages import tickets
from sahul.admin.pages.audit_log import select_entries
from sahul.admin.pages.chats import ChatPage, load_chat
from sahul.admin.rendering import format_day, render_page
from sahul.admin.security import CurrentAgent
from sahul.attendance.models import Attendance, AttendanceChange, Mark
from sahul.attendance.service import correct_attendance
from sahul.bookings.access import lock_bookings
from sahul.bookings.models import Booking
from sahul.chat.models import Thread
from sahul.core.context import Context
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.errors import NotFoundError
from sahul.core.schemas import Schema
from sahul.core.translation import format_money
from sahul.core.types import Date, Text
from sahul.payments.confirmation import correct_payment_status
from sahul.payments.models import Payment, PaymentStatus
from sahul.sites.models import Site
from sahul.support.models import Ticket, TicketKind, TicketStatus
from sahul.users.models import User

router = APIRouter(prefix="/disputes")

WINDOW_DAY_COUNT = 10
CORRECTIONS = (AuditAction.ATTENDANCE_CORRECTED, AuditAction.PAYMENT_CORRECTED)


class AttendanceCorrection(Schema):
    date: Date
    mark: Mark
    reason: Text


class PaymentCorrection(Schema):
    payment_id: UUID
    status: Literal[PaymentStatus.PAID, PaymentStatus.FAILED]
    reason: Text


async def _load_attendance(context: Context, booking: Booking, day: dt.date) -> dict[str, Any]:
    """Load the window that holds `day`. Windows count from the booking's first day."""
    last_day = min(booking.end_date, context.today)
    day_index = max((min(day, last_day) - booking.start_date).days, 0)
    first_day = booking.start_date + dt.timedelta(day_index - day_index % WINDOW_DAY_COUNT)
    window = [first_day + dt.timedelta(offset) for offset in range(WINDOW_DAY_COUNT)]
    days = [window_day for window_day in window if window_day <= last_day]

    rows = await context.session.scalars(
        select(Attendance).where(Attendance.booking_id == booking.id, Attendance.date.in_(days))
    )
    changes = await context.session.scalars(
        select(AttendanceChange)
        .where(AttendanceChange.booking_id == booking.id, AttendanceChange.date.in_(days))
        .order_by(AttendanceChange.id)
    )
    return {
        "days": days,
        "attendance_by_date": {row.date: row for row in rows},
        "changes": changes.all(),
        "earlier_day": first_day - dt.timedelta(1) if first_day > booking.start_date else None,
        "later_day": window[-1] + dt.timedelta(1) if window[-1] < last_day else None,
    }


@router.get("")
async def list_disputes(
    request: Request,
    context: RequestContext,
    page: RequestPage,
    status: TicketStatus = TicketStatus.OPEN,
) -> Response:
    return await tickets.render_ticket_list(request, context, TicketKind.DISPUTE, status, page)


@router.get("/{id}")
async def show_dispute(
    request: Request,
    context: RequestContext,
    agent: CurrentAgent,
    ticket_id: PathId,
    page: RequestPage,
    chat_page: ChatPage,
    day: Annotated[Date | None, Query()] = None,
) -> Response:
    session = context.session
    ticket = await tickets.get_ticket(context, ticket_id, TicketKind.DISPUTE)
    booking = await session.get_one(Booking, ticket.booking_id)
    thread_id = await session.scalar(
        select(Thread.id).filter_by(job_id=booking.job_id, worker_id=booking.worker_id)
    )
    payments = await session.scalars(
        select(Payment).where(Payment.booking_id == booking.id).order_by(Payment.created_at.desc())
    )
    corrections = await session.execute(
        select_entries()
        .join(Ticket, Ticket.id == AuditEntry.ticket_id)
        .where(Ticket.booking_id == booking.id, AuditEntry.action.in_(CORRECTIONS))
        .order_by(AuditEntry.id.desc())
    )
    return render_page(
        request,
        "dispute.html",
        booking=booking,
        site=await session.get_one(Site, booking.site_id),
        worker=await session.get_one(User, booking.worker_id),
        seeker=await session.get_one(User, booking.seeker_id),
        payments=payments.all(),
        entries=corrections.all(),
        marks=list(Mark),
        **await _load_attendance(context, booking, day or ticket.date or context.today),
        **await tickets.load_conversation(context, ticket, page),
        **await load_chat(context, agent.id, thread_id, ticket.user_id, chat_page),
    )


@router.post("/{id}/attendance")
async def correct_day(
    context: RequestContext,
    agent: CurrentAgent,
    ticket_id: PathId,
    form: Annotated[AttendanceCorrection, Form()],
) -> Response:
    ticket = await tickets.get_ticket(context, ticket_id, TicketKind.DISPUTE)
    booking = await context.session.get_one(Booking, ticket.booking_id)
    previous_mark = await correct_attendance(context, agent.id, booking.id, form.date, form.mark)
    if previous_mark == form.mark:
        raise ConsoleError(f"That day is already marked {get_label(form.mark)}.")
    change = f"{get_label(previous_mark or 'not_marked')} → {get_label(form.mark)}"
    detail = f"{format_day(form.date)}: {change}"
    action = AuditAction.ATTENDANCE_CORRECTED
    record_ticket_action(context, agent.id, action, ticket, detail=detail, reason=form.reason)
    context.publish_change([ticket.user_id], "tickets")
    return tickets.redirect_to_ticket(ticket, action)


@router.post("/{id}/payment")
async def correct_payment(
    context: RequestContext,
    agent: CurrentAgent,
    ticket_id: PathId,
    form: Annotated[PaymentCorrection, Form()],
) -> Response:
    ticket = await tickets.get_ticket(context, ticket_id, TicketKind.DISPUTE)
    booking = await context.session.get_one(Booking, ticket.booking_id)
    await lock_bookings(context, [booking.id])
    payment = await context.session.get(Payment, form.payment_id)
    if payment is None or payment.booking_id != booking.id:
        raise NotFoundError
    if payment.status == form.status:
        raise ConsoleError(f"That payment is already {form.status}.")

    change = f"{get_label(payment.status)} → {get_label(form.status)}"
    detail = f"{format_money(payment.amount)} ({get_label(payment.method)}): {change}"
    await correct_payment_status(context, payment.id, form.status)
    action = AuditAction.PAYMENT_CORRECTED
    record_ticket_action(context, agent.id, action, ticket, detail=detail, reason=form.reason)
    context.publish_change([ticket.user_id], "tickets")
    return tickets.redirect_to_ticket(ticket, action)
