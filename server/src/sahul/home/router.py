from fastapi import APIRouter

from sahul.attendance.queries import get_schedule
from sahul.auth.dependencies import CurrentWorker
from sahul.core.dependencies import RequestContext
from sahul.core.pagination import PageQuery
from sahul.home.schemas import HomeResponse
from sahul.notifications.queries import count_unread
from sahul.payments.queries import fetch_payment_page
from sahul.ratings.queries import list_pending_ratings
from sahul.users.queries import get_account

router = APIRouter(tags=["home"])


@router.get("/me/home")
async def get_home(context: RequestContext, worker: CurrentWorker) -> HomeResponse:
    """Everything but the job feed that a worker's app reads at start-up, in one round trip."""
    return HomeResponse(
        user=await get_account(context, worker.id),
        unread_counts=await count_unread(context, worker.id),
        schedule=await get_schedule(context, worker),
        pending_ratings=await list_pending_ratings(context, worker, PageQuery(limit=1)),
        pending_payments=await fetch_payment_page(context, worker, PageQuery(), "pending", None),
    )
