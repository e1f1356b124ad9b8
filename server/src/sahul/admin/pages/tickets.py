from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response
from sqlalchemy import select

from sahul.admin.audit import record_ticket_action
from sahul.admin.models import AuditAction
from sahul.admin.rendering import redirect_to, render_page
from sahul.admin.security import CurrentAgent
from sahul.core.context import Context
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.errors import NotFoundError
from sahul.core.pagination import PageQuery, fetch_page
from sahul.support import service
from sahul.support.models import Ticket, TicketKind, TicketMessage, TicketStatus
from sahul.support.schemas import TicketMessageRequest
from sahul.users.models import User

router = APIRouter()

SECTION_BY_KIND = {
    TicketKind.QUESTION: "tickets",
    TicketKind.DISPUTE: "disputes",
    TicketKind.REDEEM: "payouts",
}


class ReplyForm(TicketMessageRequest):
    closes_ticket: bool = False


async def render_ticket_list(
    request: Request, context: Context, kind: TicketKind, status: TicketStatus, page: PageQuery
) -> Response:
    statement = select(Ticket, User).join(User).where(Ticket.kind == kind, Ticket.status == status)
    # Open tickets are a queue, oldest first. The others are a history.
    descending = status != TicketStatus.OPEN
    rows, next_cursor = await fetch_page(
        context.session, statement, page, Ticket.updated_at, Ticket.id, descending=descending
    )
    return render_page(
        request,
        "tickets.html",
        section=SECTION_BY_KIND[kind],
        rows=rows,
        next_cursor=next_cursor,
        statuses=list(TicketStatus),
        selected_status=status,
    )


async def get_ticket(context: Context, ticket_id: UUID, kind: TicketKind | None = None) -> Ticket:
    ticket = await context.session.get(Ticket, ticket_id)
    if ticket is None or kind not in (None, ticket.kind):
        raise NotFoundError
    return ticket


async def load_conversation(context: Context, ticket: Ticket, page: PageQuery) -> dict[str, Any]:
    """Return the values of the template `parts/conversation.html`."""
    statement = select(TicketMessage, User).join(User).where(TicketMessage.ticket_id == ticket.id)
    messages, next_cursor = await fetch_page(
        context.session, statement, page, TicketMessage.sequence
    )
    return {
        "ticket": ticket,
        "user": await context.session.get_one(User, ticket.user_id),
        "messages": messages[::-1],
        "next_cursor": next_cursor,
    }


def redirect_to_ticket(ticket: Ticket, done_action: AuditAction | None = None) -> Response:
    return redirect_to(f"/{SECTION_BY_KIND[ticket.kind]}/{ticket.id}", done_action)


@router.get("/tickets")
async def list_questions(
    request: Request,
    context: RequestContext,
    page: RequestPage,
    status: TicketStatus = TicketStatus.OPEN,
) -> Response:
    return await render_ticket_list(request, context, TicketKind.QUESTION, status, page)


@router.get("/tickets/{id}")
async def show_ticket(
    request: Request, context: RequestContext, ticket_id: PathId, page: RequestPage
) -> Response:
    ticket = await get_ticket(context, ticket_id)
    if ticket.kind != TicketKind.QUESTION:
        return redirect_to_ticket(ticket)
    return render_page(request, "ticket.html", **await load_conversation(context, ticket, page))


@router.post("/tickets/{id}/replies")
async def reply_to_ticket(
    context: RequestContext,
    agent: CurrentAgent,
    ticket_id: PathId,
    form: Annotated[ReplyForm, Form()],
) -> Response:
    ticket = await service.lock_ticket_and_user(context, ticket_id)
    status = TicketStatus.CLOSED if form.closes_ticket else TicketStatus.ANSWERED
    action = AuditAction.TICKET_CLOSED if form.closes_ticket else AuditAction.TICKET_ANSWERED
    await service.add_agent_reply(context, agent.id, ticket, form, status)
    record_ticket_action(context, agent.id, action, ticket)
    return redirect_to_ticket(ticket, action)


@router.post("/tickets/{id}/close")
async def close_ticket(context: RequestContext, agent: CurrentAgent, ticket_id: PathId) -> Response:
    ticket = await service.lock_ticket(context, ticket_id)
    service.set_ticket_status(context, ticket, TicketStatus.CLOSED)
    action = AuditAction.TICKET_CLOSED
    record_ticket_action(context, agent.id, action, ticket)
    return redirect_to(f"/{SECTION_BY_KIND[ticket.kind]}", action)
