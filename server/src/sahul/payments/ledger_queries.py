"""A booking's marks and payments as one list with a running balance."""

from uuid import UUID

from sqlalchemy import (
    Date,
    DateTime,
    case,
    cast,
    func,
    null,
    select,
    type_coerce,
)

from sahul.attendance.models import Attendance, Mark
from sahul.bookings.access import get_booking
from sahul.core.clock import INDIA
from sahul.core.context import Context
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.payments.models import Payment, PaymentStatus
from sahul.payments.schemas import LedgerEntry


async def fetch_ledger_page(
    context: Context, user_id: UUID, booking_id: UUID, page: PageQuery
) -> Page[LedgerEntry]:
    booking = await get_booking(context, user_id, booking_id)
    wage = case(
        (Attendance.mark == Mark.PRESENT, booking.rate_per_day),
        (Attendance.mark == Mark.HALF, booking.rate_per_day // 2),
        else_=0,
    )
    marks = select(
        Attendance.id,
        Attendance.date,
        # A day's mark sorts before that day's payments.
        func.timezone(INDIA.key, cast(Attendance.date, DateTime)).label("occurred_at"),
        Attendance.mark,
        cast(null(), Payment.method.type).label("method"),
        cast(null(), Payment.status.type).label("status"),
        cast(null(), Payment.failure_reason.type).label("failure_reason"),
        wage.label("amount"),
        wage.label("balance_change"),
    ).where(Attendance.booking_id == booking.id, Attendance.mark.is_not(None))
    payments = select(
        Payment.id,
        cast(func.timezone(INDIA.key, Payment.created_at), Date),
        Payment.created_at,
        null(),
        Payment.method,
        Payment.status,
        Payment.failure_reason,
        Payment.amount,
        case((Payment.status == PaymentStatus.PAID, -Payment.amount), else_=0),
    ).where(Payment.booking_id == booking.id, Payment.status != PaymentStatus.CREATED)

    entries = marks.union_all(payments).subquery()
    balance = func.sum(entries.c.balance_change).over(
        order_by=(entries.c.occurred_at, entries.c.id)
    )
    ledger = select(entries, balance.label("balance")).subquery()
    occurred_at = type_coerce(ledger.c.occurred_at, Payment.created_at.type)
    rows, cursor = await fetch_page(context.session, select(ledger), page, occurred_at, ledger.c.id)
    return Page(items=[LedgerEntry.model_validate(row) for row in rows], next_cursor=cursor)
