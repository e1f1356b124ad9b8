from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sahul.auth.dependencies import CurrentMember, CurrentSeeker, CurrentWorker
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.schemas import Page
from sahul.geo.schemas import PinCode
from sahul.jobs import cancellation, feed, invitations, queries, service, wages
from sahul.jobs.detail import get_job_detail
from sahul.jobs.models import DurationType
from sahul.jobs.schemas import (
    FeedJob,
    InvitationRequest,
    InvitationResponse,
    JobCreateRequest,
    JobDetail,
    JobGroup,
    JobSummary,
    JobUpdateRequest,
    OwnJob,
    RadiusKm,
    WageGuide,
)
from sahul.users.models import Skill

router = APIRouter(tags=["jobs"])

OriginPinCode = Annotated[
    PinCode | None,
    Query(alias="pinCode", description="Where distances start; by default the worker's own."),
]


@router.get("/jobs")
async def list_jobs(
    context: RequestContext,
    worker: CurrentWorker,
    page: RequestPage,
    radius_km: Annotated[RadiusKm, Query(alias="radiusKm")] = RadiusKm.TEN,
    role: Skill | None = None,
    duration_type: Annotated[DurationType | None, Query(alias="durationType")] = None,
    pin_code: OriginPinCode = None,
) -> Page[FeedJob]:
    filters = feed.FeedFilters(radius_km, role, duration_type, pin_code)
    return await feed.list_feed_jobs(context, worker, filters, page)


@router.post("/jobs", status_code=201)
async def post_job(
    context: RequestContext, seeker: CurrentSeeker, body: JobCreateRequest
) -> JobDetail:
    job_id = await service.post_job(context, seeker.id, body)
    return await get_job_detail(context, seeker, job_id)


@router.get("/jobs/{id}")
async def get_job(
    context: RequestContext, user: CurrentMember, job_id: PathId, pin_code: OriginPinCode = None
) -> JobDetail:
    return await get_job_detail(context, user, job_id, pin_code)


@router.patch("/jobs/{id}")
async def update_job(
    context: RequestContext, seeker: CurrentSeeker, job_id: PathId, body: JobUpdateRequest
) -> JobDetail:
    await service.update_job(context, seeker.id, job_id, body)
    return await get_job_detail(context, seeker, job_id)


@router.post("/jobs/{id}/close")
async def close_job(context: RequestContext, seeker: CurrentSeeker, job_id: PathId) -> JobDetail:
    await service.close_job(context, seeker.id, job_id)
    return await get_job_detail(context, seeker, job_id)


@router.post("/jobs/{id}/cancel")
async def cancel_job(context: RequestContext, seeker: CurrentSeeker, job_id: PathId) -> JobDetail:
    await cancellation.cancel_job(context, seeker.id, job_id)
    return await get_job_detail(context, seeker, job_id)


@router.post("/jobs/{id}/invitations", status_code=201)
async def invite_worker(
    context: RequestContext, seeker: CurrentSeeker, job_id: PathId, body: InvitationRequest
) -> InvitationResponse:
    await invitations.invite_worker(context, seeker.id, job_id, body.worker_id)
    return InvitationResponse(job_id=job_id, worker_id=body.worker_id)


@router.get("/me/jobs")
async def list_own_jobs(
    context: RequestContext,
    seeker: CurrentSeeker,
    page: RequestPage,
    group: JobGroup = JobGroup.OPEN,
) -> Page[OwnJob]:
    return await queries.list_own_jobs(context, seeker.id, group, page)


@router.get("/seekers/{id}/jobs")
async def list_seeker_jobs(
    context: RequestContext, _: CurrentWorker, seeker_id: PathId, page: RequestPage
) -> Page[JobSummary]:
    return await queries.list_open_jobs(context, seeker_id, page)


@router.get("/wage-guide")
async def get_wage_guide(
    context: RequestContext,
    seeker: CurrentSeeker,
    role: Skill,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
) -> WageGuide:
    return await wages.get_wage_guide(context, seeker.id, site_id, role)
