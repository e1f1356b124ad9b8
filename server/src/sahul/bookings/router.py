from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sahul.auth.dependencies import CurrentMember
from sahul.bookings import queries, service
from sahul.bookings.schemas import BookingDetail, BookingPeriod, BookingSummary
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.schemas import Page

router = APIRouter(tags=["bookings"])


@router.get("/bookings")
async def list_bookings(
    context: RequestContext,
    user: CurrentMember,
    page: RequestPage,
    period: BookingPeriod | None = None,
    job_id: Annotated[UUID | None, Query(alias="jobId")] = None,
) -> Page[BookingSummary]:
    return await queries.list_bookings(context, user, page, period, job_id)


@router.get("/bookings/{id}")
async def get_booking(
    context: RequestContext, user: CurrentMember, booking_id: PathId
) -> BookingDetail:
    return await queries.get_booking_detail(context, user.id, booking_id)


@router.post("/bookings/{id}/cancel")
async def cancel_booking(
    context: RequestContext, user: CurrentMember, booking_id: PathId
) -> BookingDetail:
    await service.cancel_booking(context, user.id, booking_id)
    return await queries.get_booking_detail(context, user.id, booking_id)


@router.post("/bookings/{id}/close")
async def close_booking(
    context: RequestContext, user: CurrentMember, booking_id: PathId
) -> BookingDetail:
    await service.close_booking(context, user.id, booking_id)
    return await queries.get_booking_detail(context, user.id, booking_id)
