from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from fastapi import APIRouter, Request, Response
from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from sahul.admin.models import AuditEntry
from sahul.admin.pages.audit_log import select_entries
from sahul.admin.pages.reports import IS_UNRESOLVED
from sahul.admin.pages.verifications import IS_WAITING
from sahul.admin.rendering import render_page
from sahul.chat.models import ChatReport
from sahul.core.context import Context
from sahul.core.dependencies import RequestContext
from sahul.support.models import Ticket, TicketKind, TicketStatus
from sahul.users.models import WorkerProfile

router = APIRouter()

OVERDUE_AGE = timedelta(hours=24)
RECENT_ENTRY_COUNT = 8


@dataclass(frozen=True)
class Queue:
    section: str
    size: int
    oldest_at: datetime | None
    is_overdue: bool


async def _measure_queue(
    context: Context,
    section: str,
    queued_at: SQLColumnExpression[Any],
    *conditions: ColumnElement[bool],
) -> Queue:
    statement = select(func.count(), func.min(queued_at)).where(*conditions)
    size, oldest_at = (await context.session.execute(statement)).one()
    return Queue(section, size, oldest_at, size > 0 and context.now - oldest_at > OVERDUE_AGE)


async def _measure_ticket_queue(context: Context, section: str, kind: TicketKind) -> Queue:
    is_open = Ticket.status == TicketStatus.OPEN
    return await _measure_queue(context, section, Ticket.updated_at, Ticket.kind == kind, is_open)


@router.get("/")
async def show_overview(request: Request, context: RequestContext) -> Response:
    queues = [
        await _measure_queue(context, "verifications", WorkerProfile.id_submitted_at, IS_WAITING),
        await _measure_ticket_queue(context, "disputes", TicketKind.DISPUTE),
        await _measure_ticket_queue(context, "tickets", TicketKind.QUESTION),
        await _measure_ticket_queue(context, "payouts", TicketKind.REDEEM),
        await _measure_queue(context, "reports", ChatReport.created_at, IS_UNRESOLVED),
    ]
    recent_entries = await context.session.execute(
        select_entries().order_by(AuditEntry.id.desc()).limit(RECENT_ENTRY_COUNT)
    )
    return render_page(request, "overview.html", queues=queues, entries=recent_entries.all())
