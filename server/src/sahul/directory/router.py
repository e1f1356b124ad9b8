from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sahul.auth.dependencies import CurrentMember, CurrentSeeker, CurrentWorker
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.schemas import Page
from sahul.directory import queries, search, service
from sahul.directory.schemas import (
    AvailabilityRequest,
    HistoryEntry,
    NearbyWorker,
    PastWorker,
    SeekerCard,
    WorkerCard,
)
from sahul.geo.schemas import PinCode
from sahul.users.models import Role, Skill
from sahul.users.queries import get_account
from sahul.users.schemas import UserResponse

router = APIRouter(tags=["directory"])


@router.get("/workers")
async def search_workers(
    context: RequestContext,
    seeker: CurrentSeeker,
    page: RequestPage,
    skill: Annotated[Skill | None, Query(description="Other skills come last.")] = None,
    min_rating: Annotated[float, Query(alias="minRating", ge=0, le=5)] = 0,
    radius_km: Annotated[int, Query(alias="radiusKm", ge=1, le=50)] = 10,
    available_only: Annotated[bool, Query(alias="availableOnly")] = False,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    pin_code: Annotated[PinCode | None, Query(alias="pinCode")] = None,
) -> Page[NearbyWorker]:
    filters = search.WorkerFilters(skill, min_rating, radius_km, available_only, site_id, pin_code)
    return await search.search_workers(context, seeker.id, filters, page)


@router.get("/me/past-workers")
async def list_past_workers(
    context: RequestContext, seeker: CurrentSeeker, page: RequestPage
) -> Page[PastWorker]:
    return await queries.list_past_workers(context, seeker.id, page)


@router.get("/workers/{id}")
async def get_worker(
    context: RequestContext, seeker: CurrentSeeker, worker_id: PathId
) -> WorkerCard:
    return await queries.get_worker_card(context, seeker.id, worker_id)


@router.get("/workers/{id}/history")
async def list_worker_history(
    context: RequestContext, _: CurrentSeeker, worker_id: PathId, page: RequestPage
) -> Page[HistoryEntry]:
    return await queries.list_worker_history(context, worker_id, page)


@router.get("/seekers/{id}")
async def get_seeker(context: RequestContext, user: CurrentMember, seeker_id: PathId) -> SeekerCard:
    is_worker = user.role == Role.WORKER
    return await queries.get_seeker_card(context, user.id, seeker_id, is_worker=is_worker)


@router.put("/seekers/{id}/follow", status_code=204)
async def follow_seeker(context: RequestContext, worker: CurrentWorker, seeker_id: PathId) -> None:
    await service.follow_seeker(context, worker.id, seeker_id)


@router.delete("/seekers/{id}/follow", status_code=204)
async def unfollow_seeker(
    context: RequestContext, worker: CurrentWorker, seeker_id: PathId
) -> None:
    await service.unfollow_seeker(context, worker.id, seeker_id)


@router.put("/me/availability")
async def set_availability(
    context: RequestContext, worker: CurrentWorker, body: AvailabilityRequest
) -> UserResponse:
    await service.set_availability(context, worker.id, body.available)
    return await get_account(context, worker.id)
