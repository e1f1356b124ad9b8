from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sahul.account.router import router as account_router
from sahul.auth.dependencies import CurrentMember
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.schemas import Page
from sahul.support import queries, service
from sahul.support.schemas import (
    DisputedRecord,
    TicketMessageRequest,
    TicketMessageResponse,
    TicketRequest,
    TicketResponse,
)

router = APIRouter(tags=["support"])
router.include_router(account_router)


@router.get("/tickets")
async def list_tickets(
    context: RequestContext, user: CurrentMember, page: RequestPage
) -> Page[TicketResponse]:
    return await queries.list_tickets(context, user.id, page)


@router.post("/tickets", status_code=201)
async def create_ticket(
    context: RequestContext, user: CurrentMember, body: TicketRequest
) -> TicketResponse:
    await service.create_ticket(context, user.id, body)
    return await queries.get_ticket(context, user.id, body.id)


@router.get("/tickets/{id}")
async def get_ticket(
    context: RequestContext, user: CurrentMember, ticket_id: PathId
) -> TicketResponse:
    return await queries.get_ticket(context, user.id, ticket_id)


@router.post("/tickets/{id}/close")
async def close_ticket(
    context: RequestContext, user: CurrentMember, ticket_id: PathId
) -> TicketResponse:
    await service.close_ticket(context, user.id, ticket_id)
    return await queries.get_ticket(context, user.id, ticket_id)


@router.get("/tickets/{id}/messages")
async def list_ticket_messages(
    context: RequestContext, user: CurrentMember, ticket_id: PathId, page: RequestPage
) -> Page[TicketMessageResponse]:
    return await queries.list_messages(context, user.id, ticket_id, page)


@router.post("/tickets/{id}/messages", status_code=201)
async def create_ticket_message(
    context: RequestContext, user: CurrentMember, ticket_id: PathId, body: TicketMessageRequest
) -> TicketMessageResponse:
    message = await service.add_user_message(context, user.id, ticket_id, body)
    return TicketMessageResponse.model_validate(message)


@router.get("/bookings/{id}/disputed-record")
async def get_disputed_record(
    context: RequestContext,
    user: CurrentMember,
    booking_id: PathId,
    payment_id: Annotated[UUID | None, Query(alias="paymentId")] = None,
) -> DisputedRecord:
    """Show the record that a new dispute about this booking would carry."""
    return await queries.get_disputed_record(context, user.id, booking_id, payment_id)
