import asyncio

from fastapi import APIRouter

from sahul.auth.dependencies import CurrentWorker
from sahul.core.dependencies import RequestContext, RequestPage
from sahul.core.schemas import Page
from sahul.core.translation import get_request_language
from sahul.payments.receipt_router import PdfResponse
from sahul.rewards import ledger, progress
from sahul.rewards.schemas import ProgressResponse, RewardResponse, WalletResponse, WorkHistoryItem
from sahul.rewards.work_record import get_work_record, render_work_record

router = APIRouter(tags=["rewards"])


@router.get("/me/progress")
async def get_worker_progress(context: RequestContext, worker: CurrentWorker) -> ProgressResponse:
    return await progress.get_progress(context, worker.id)


@router.get("/me/work-history")
async def list_own_work_history(
    context: RequestContext, worker: CurrentWorker, page: RequestPage
) -> Page[WorkHistoryItem]:
    return await progress.list_work_history(context, worker.id, page)


@router.get("/me/work-record.pdf", response_class=PdfResponse)
async def download_work_record(context: RequestContext, worker: CurrentWorker) -> PdfResponse:
    record = await get_work_record(context, worker.id)
    # Returns the connection to the pool for the time that rendering takes.
    await context.commit()
    content = await asyncio.to_thread(render_work_record, record, get_request_language())
    disposition = 'attachment; filename="work-record.pdf"'
    return PdfResponse(content, headers={"Content-Disposition": disposition})


@router.get("/me/wallet")
async def get_wallet(context: RequestContext, worker: CurrentWorker) -> WalletResponse:
    return await ledger.get_wallet(context, worker.id)


@router.get("/rewards")
async def list_rewards(
    context: RequestContext, worker: CurrentWorker, page: RequestPage
) -> Page[RewardResponse]:
    return await ledger.list_rewards(context, worker.id, page)
