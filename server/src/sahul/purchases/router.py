from fastapi import APIRouter

from sahul.auth.dependencies import CurrentMember, CurrentSeeker
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.schemas import Page
from sahul.purchases import queries, service
from sahul.purchases.schemas import (
    PurchaseListItem,
    PurchaseRequest,
    PurchaseResponse,
    PurchaseTargetRequest,
    StoreResponse,
)

router = APIRouter(tags=["purchases"])


@router.get("/store")
async def get_store(context: RequestContext, user: CurrentMember) -> StoreResponse:
    return await queries.get_store(context, user)


@router.post("/purchases", status_code=201)
async def record_purchase(
    context: RequestContext, user: CurrentMember, body: PurchaseRequest
) -> PurchaseResponse:
    return PurchaseResponse.model_validate(await service.record_purchase(context, user, body))


@router.get("/purchases")
async def list_purchases(
    context: RequestContext, user: CurrentMember, page: RequestPage
) -> Page[PurchaseListItem]:
    return await queries.list_purchases(context, user.id, page)


@router.put("/purchases/{id}/target")
async def assign_purchase(
    context: RequestContext, seeker: CurrentSeeker, purchase_id: PathId, body: PurchaseTargetRequest
) -> PurchaseResponse:
    purchase = await service.assign_purchase(context, seeker.id, purchase_id, body.target_id)
    return PurchaseResponse.model_validate(purchase)
