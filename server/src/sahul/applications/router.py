from fastapi import APIRouter

from sahul.applications import hiring, queries, service
from sahul.applications.models import ApplicationStatus
from sahul.applications.schemas import (
    Applicant,
    ApplicationRequest,
    ApplicationResponse,
    OwnApplication,
)
from sahul.auth.dependencies import CurrentSeeker, CurrentWorker
from sahul.bookings.queries import get_booking_detail
from sahul.bookings.schemas import BookingDetail
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.schemas import Page

router = APIRouter(tags=["applications"])


@router.post("/jobs/{id}/applications", status_code=201)
async def apply_to_job(
    context: RequestContext,
    worker: CurrentWorker,
    job_id: PathId,
    body: ApplicationRequest | None = None,
) -> ApplicationResponse:
    request = body or ApplicationRequest()
    application = await service.apply_to_job(context, worker.id, job_id, request)
    return ApplicationResponse.model_validate(application)


@router.get("/jobs/{id}/applications")
async def list_applicants(
    context: RequestContext,
    seeker: CurrentSeeker,
    job_id: PathId,
    page: RequestPage,
    status: ApplicationStatus = ApplicationStatus.PENDING,
) -> Page[Applicant]:
    return await queries.list_applicants(context, seeker.id, job_id, status, page)


@router.get("/applications")
async def list_own_applications(
    context: RequestContext,
    worker: CurrentWorker,
    page: RequestPage,
    status: ApplicationStatus | None = None,
) -> Page[OwnApplication]:
    return await queries.list_own_applications(context, worker.id, status, page)


@router.post("/applications/{id}/accept", status_code=201)
async def accept_application(
    context: RequestContext, seeker: CurrentSeeker, application_id: PathId
) -> BookingDetail:
    booking_id = await hiring.accept_application(context, seeker.id, application_id)
    return await get_booking_detail(context, seeker.id, booking_id)


@router.post("/applications/{id}/reject")
async def reject_application(
    context: RequestContext, seeker: CurrentSeeker, application_id: PathId
) -> ApplicationResponse:
    application = await service.reject_application(context, seeker.id, application_id)
    return ApplicationResponse.model_validate(application)


@router.post("/applications/{id}/withdraw")
async def withdraw_application(
    context: RequestContext, worker: CurrentWorker, application_id: PathId
) -> ApplicationResponse:
    application = await service.withdraw_application(context, worker.id, application_id)
    return ApplicationResponse.model_validate(application)
