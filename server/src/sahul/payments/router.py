from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from sahul.auth.dependencies import CurrentMember, CurrentSeeker, CurrentWorker
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.schemas import Page
from sahul.payments import confirmation, provider, receipt_router, service, wage_queries
from sahul.payments.ledger_queries import fetch_ledger_page
from sahul.payments.queries import fetch_payment_page, get_payment_response
from sahul.payments.schemas import (
    BookingWages,
    Earnings,
    LedgerEntry,
    PaymentGroup,
    PaymentRequest,
    PaymentResponse,
    PayRunPreview,
    PayRunRequest,
    PayRunResponse,
    WageBalance,
    WageOverview,
)

router = APIRouter(tags=["payments"])
router.include_router(receipt_router.router)

SiteFilter = Annotated[UUID | None, Query(alias="siteId")]


@router.post("/payments", status_code=201)
async def create_payment(
    context: RequestContext, seeker: CurrentSeeker, body: PaymentRequest
) -> PaymentResponse:
    payment = await service.create_payment(context, seeker.id, body)
    return await get_payment_response(context, seeker, payment.id)


@router.get("/payments")
async def list_payments(
    context: RequestContext,
    user: CurrentMember,
    page: RequestPage,
    group: PaymentGroup | None = None,
    site_id: SiteFilter = None,
) -> Page[PaymentResponse]:
    return await fetch_payment_page(context, user, page, group, site_id)


@router.get("/payments/{id}")
async def get_payment(
    context: RequestContext, user: CurrentMember, payment_id: PathId
) -> PaymentResponse:
    return await get_payment_response(context, user, payment_id)


@router.post("/payments/{id}/confirm")
async def confirm_payment(
    context: RequestContext, worker: CurrentWorker, payment_id: PathId
) -> PaymentResponse:
    await confirmation.confirm_payment(context, worker.id, payment_id)
    return await get_payment_response(context, worker, payment_id)


@router.post("/payments/{id}/deny")
async def deny_payment(
    context: RequestContext, worker: CurrentWorker, payment_id: PathId
) -> PaymentResponse:
    await confirmation.deny_payment(context, worker.id, payment_id)
    return await get_payment_response(context, worker, payment_id)


@router.post("/payments/{id}/cancel")
async def cancel_payment(
    context: RequestContext, seeker: CurrentSeeker, payment_id: PathId
) -> PaymentResponse:
    await confirmation.cancel_payment(context, seeker.id, payment_id)
    return await get_payment_response(context, seeker, payment_id)


@router.post("/webhooks/payments", status_code=204)
async def receive_payment_webhook(context: RequestContext, request: Request) -> None:
    """Takes `{providerRef, status}`, signed as Standard Webhooks specifies."""
    await provider.handle_webhook(context, await request.body(), request.headers)


@router.get("/sites/{id}/pay-run")
async def preview_pay_run(
    context: RequestContext, seeker: CurrentSeeker, site_id: PathId
) -> PayRunPreview:
    return await wage_queries.build_pay_run_preview(context, seeker.id, site_id)


@router.post("/pay-runs", status_code=201)
async def create_pay_run(
    context: RequestContext, seeker: CurrentSeeker, body: PayRunRequest
) -> PayRunResponse:
    return await service.create_pay_run(context, seeker.id, body)


@router.get("/wages")
async def get_wage_overview(context: RequestContext, seeker: CurrentSeeker) -> WageOverview:
    return await wage_queries.build_wage_overview(context, seeker.id)


@router.get("/wages/due")
async def list_due_wages(
    context: RequestContext, user: CurrentMember, page: RequestPage, site_id: SiteFilter = None
) -> Page[WageBalance]:
    return await wage_queries.fetch_due_page(context, user, page, site_id)


@router.get("/earnings")
async def get_earnings(context: RequestContext, worker: CurrentWorker) -> Earnings:
    return await wage_queries.sum_earnings(context, worker.id)


@router.get("/bookings/{id}/wages")
async def get_booking_wages(
    context: RequestContext, user: CurrentMember, booking_id: PathId
) -> BookingWages:
    return await wage_queries.get_wages(context, user, booking_id)


@router.get("/bookings/{id}/ledger")
async def list_ledger_entries(
    context: RequestContext, user: CurrentMember, booking_id: PathId, page: RequestPage
) -> Page[LedgerEntry]:
    return await fetch_ledger_page(context, user.id, booking_id, page)
