from fastapi import APIRouter

from sahul.auth.dependencies import CurrentMember, CurrentSeeker
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.schemas import Page
from sahul.sites import progress, queries, service, team_router
from sahul.sites.schemas import (
    ProgressRequest,
    ProgressResponse,
    SiteChangeRequest,
    SiteDetail,
    SiteProgress,
    SiteRequest,
    SiteResponse,
    SiteSummary,
)

router = APIRouter(tags=["sites"])
router.include_router(team_router.router)


@router.post("/sites", status_code=201)
async def create_site(
    context: RequestContext, seeker: CurrentSeeker, body: SiteRequest
) -> SiteResponse:
    return SiteResponse.model_validate(await service.create_site(context, seeker.id, body))


@router.get("/sites")
async def list_sites(
    context: RequestContext, seeker: CurrentSeeker, page: RequestPage
) -> Page[SiteSummary]:
    return await queries.list_sites(context, seeker.id, page)


@router.get("/sites/{id}")
async def get_site(context: RequestContext, seeker: CurrentSeeker, site_id: PathId) -> SiteDetail:
    return await queries.get_site_detail(context, seeker.id, site_id)


@router.patch("/sites/{id}")
async def update_site(
    context: RequestContext, seeker: CurrentSeeker, site_id: PathId, body: SiteChangeRequest
) -> SiteResponse:
    return SiteResponse.model_validate(await service.update_site(context, seeker.id, site_id, body))


@router.get("/sites/{id}/progress")
async def get_site_progress(
    context: RequestContext, user: CurrentMember, site_id: PathId
) -> SiteProgress:
    return await progress.get_site_progress(context, user.id, site_id)


@router.post("/sites/{id}/progress-updates", status_code=201)
async def post_progress_update(
    context: RequestContext, seeker: CurrentSeeker, site_id: PathId, body: ProgressRequest
) -> ProgressResponse:
    return await progress.post_update(context, seeker.id, site_id, body)


@router.get("/sites/{id}/progress-updates")
async def list_progress_updates(
    context: RequestContext, user: CurrentMember, site_id: PathId, page: RequestPage
) -> Page[ProgressResponse]:
    return await progress.list_updates(context, user.id, site_id, page)
