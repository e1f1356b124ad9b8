from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Request, Response

from sahul.admin.audit import record_ticket_action
from sahul.admin.errors import ConsoleError
from sahul.admin.forms import RupeeAmount
from sahul.admin.models import AuditAction
from sahul.admin.pages import tickets
from sahul.admin.rendering import render_page
from sahul.admin.security import CurrentAgent
from sahul.core.context import Context
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.pagination import PageQuery
from sahul.core.schemas import Schema
from sahul.core.translation import format_money, translate
from sahul.core.types import Line, Text
from sahul.rewards.ledger import list_reward_evidence
from sahul.rewards.wallet import get_wallet_totals, record_payout
from sahul.support import service
from sahul.support.models import Ticket, TicketKind, TicketStatus
from sahul.support.schemas import TicketMessageRequest
from sahul.users.models import User, WorkerProfile

router = APIRouter(prefix="/payouts")


class PayoutForm(Schema):
    amount: RupeeAmount
    reference: Line


async def _lock_undecided_request(context: Context, ticket_id: UUID) -> Ticket:
    ticket = await service.lock_ticket_and_user(
        context, ticket_id, Ticket.kind == TicketKind.REDEEM
    )
    if ticket.status == TicketStatus.CLOSED:
        raise ConsoleError("This request is already closed. Reload this page.")
    return ticket


async def _close_with_reply(context: Context, agent: User, ticket: Ticket, body: str) -> None:
    reply = TicketMessageRequest(body=body)
    await service.add_agent_reply(context, agent.id, ticket, reply, TicketStatus.CLOSED)


@router.get("")
async def list_payout_requests(
    request: Request,
    context: RequestContext,
    page: RequestPage,
    status: TicketStatus = TicketStatus.OPEN,
) -> Response:
    return await tickets.render_ticket_list(request, context, TicketKind.REDEEM, status, page)


@router.get("/{id}")
async def show_payout_request(
    request: Request,
    context: RequestContext,
    ticket_id: PathId,
    page: RequestPage,
    reward_cursor: Annotated[str | None, Query(alias="rewardCursor", max_length=500)] = None,
) -> Response:
    ticket = await tickets.get_ticket(context, ticket_id, TicketKind.REDEEM)
    return render_page(
        request,
        "payout.html",
        profile=await context.session.get_one(WorkerProfile, ticket.user_id),
        wallet=await get_wallet_totals(context, ticket.user_id),
        rewards=await list_reward_evidence(context, ticket.user_id, PageQuery(reward_cursor)),
        **await tickets.load_conversation(context, ticket, page),
    )


@router.post("/{id}/record")
async def record_reward_payout(
    context: RequestContext,
    agent: CurrentAgent,
    ticket_id: PathId,
    form: Annotated[PayoutForm, Form()],
) -> Response:
    ticket = await _lock_undecided_request(context, ticket_id)
    await record_payout(context, ticket.user_id, form.amount)
    worker = await context.session.get_one(User, ticket.user_id)
    body = translate(worker.language, "tickets.payoutSent", **dict(form))
    await _close_with_reply(context, agent, ticket, body)
    action, detail = AuditAction.PAYOUT_RECORDED, format_money(form.amount)
    record_ticket_action(context, agent.id, action, ticket, detail=detail, reason=form.reference)
    return tickets.redirect_to_ticket(ticket, action)


@router.post("/{id}/refuse")
async def refuse_reward_payout(
    context: RequestContext, agent: CurrentAgent, ticket_id: PathId, reason: Annotated[Text, Form()]
) -> Response:
    ticket = await _lock_undecided_request(context, ticket_id)
    await _close_with_reply(context, agent, ticket, reason)
    record_ticket_action(context, agent.id, AuditAction.PAYOUT_REFUSED, ticket, reason=reason)
    return tickets.redirect_to_ticket(ticket, AuditAction.PAYOUT_REFUSED)
