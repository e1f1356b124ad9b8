from fastapi import APIRouter

from sahul.auth.dependencies import CurrentSeeker
from sahul.core.dependencies import RequestContext, RequestPage
from sahul.core.schemas import Page
from sahul.sites import queries, service
from sahul.sites.schemas import SiteRequest, SiteResponse

router = APIRouter(tags=["sites"])


@router.post("/sites", status_code=201)
async def create_site(
    context: RequestContext, seeker: CurrentSeeker, body: SiteRequest
) -> SiteResponse:
    return SiteResponse.model_validate(await service.create_site(context, seeker.id, body))


@router.get("/sites")
async def list_sites(
    context: RequestContext, seeker: CurrentSeeker, page: RequestPage
) -> Page[SiteResponse]:
    return await queries.list_sites(context, seeker.id, page)
