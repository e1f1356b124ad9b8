from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sahul.attendance import queries, roster, service
from sahul.attendance.check_in import record_check_in
from sahul.attendance.schemas import (
    CalendarResponse,
    CheckInRequest,
    DayRecord,
    MarksRequest,
    MarksResponse,
    RosterResponse,
    ScheduleResponse,
)
from sahul.auth.dependencies import CurrentMember, CurrentSeeker, CurrentWorker
from sahul.core.dependencies import PathId, RequestContext
from sahul.core.types import Date

router = APIRouter(tags=["attendance"])


@router.get("/attendance")
async def get_roster(
    context: RequestContext,
    seeker: CurrentSeeker,
    day: Annotated[Date | None, Query(alias="date")] = None,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
) -> RosterResponse:
    return await roster.get_roster(context, seeker.id, day or context.today, site_id)


@router.put("/attendance")
async def mark_attendance(
    context: RequestContext, seeker: CurrentSeeker, body: MarksRequest
) -> MarksResponse:
    return MarksResponse(results=await service.apply_marks(context, seeker.id, body))


@router.get("/bookings/{id}/attendance")
async def get_attendance_calendar(
    context: RequestContext,
    user: CurrentMember,
    booking_id: PathId,
    month: Annotated[str | None, Query(pattern=r"^2[01][0-9]{2}-(0[1-9]|1[0-2])$")] = None,
) -> CalendarResponse:
    first_date = date.fromisoformat(f"{month}-01") if month else None
    return await queries.get_calendar(context, user.id, booking_id, first_date)


@router.post("/bookings/{id}/check-in")
async def check_in(
    context: RequestContext, worker: CurrentWorker, booking_id: PathId, body: CheckInRequest
) -> DayRecord:
    return DayRecord.model_validate(await record_check_in(context, worker.id, booking_id, body))


@router.get("/me/schedule")
async def get_schedule(context: RequestContext, worker: CurrentWorker) -> ScheduleResponse:
    return await queries.get_schedule(context, worker)
