from fastapi import APIRouter

from sahul.auth.dependencies import CurrentSeeker
from sahul.core.dependencies import RequestContext
from sahul.dashboard.queries import build_dashboard
from sahul.dashboard.schemas import Dashboard

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(context: RequestContext, seeker: CurrentSeeker) -> Dashboard:
    return await build_dashboard(context, seeker.id)
