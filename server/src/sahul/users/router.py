from fastapi import APIRouter, UploadFile

from sahul.auth.dependencies import CurrentUser, CurrentWorker
from sahul.core.dependencies import RequestContext
from sahul.core.types import MAX_PHOTO_BODY_BYTES
from sahul.users import service, verification
from sahul.users.queries import get_account
from sahul.users.schemas import (
    PreferencesRequest,
    PushTokenRequest,
    SeekerProfileRequest,
    UserResponse,
    WorkerProfileRequest,
)

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(context: RequestContext, user: CurrentUser) -> UserResponse:
    return await get_account(context, user.id)


@router.patch("/me")
async def update_preferences(
    context: RequestContext, user: CurrentUser, body: PreferencesRequest
) -> UserResponse:
    await service.save_preferences(context, user.id, body)
    return await get_account(context, user.id)


@router.put("/me/worker-profile")
async def save_worker_profile(
    context: RequestContext, user: CurrentUser, body: WorkerProfileRequest
) -> UserResponse:
    await service.save_worker_profile(context, user.id, body)
    return await get_account(context, user.id)


@router.put("/me/seeker-profile")
async def save_seeker_profile(
    context: RequestContext, user: CurrentUser, body: SeekerProfileRequest
) -> UserResponse:
    await service.save_seeker_profile(context, user.id, body)
    return await get_account(context, user.id)


@router.put("/me/id-photo", max_body_size=MAX_PHOTO_BODY_BYTES)
async def save_id_photo(
    context: RequestContext, worker: CurrentWorker, file: UploadFile
) -> UserResponse:
    await verification.save_id_photo(context, worker.id, await file.read())
    return await get_account(context, worker.id)


@router.put("/me/push-token", status_code=204)
async def register_push_token(
    context: RequestContext, user: CurrentUser, body: PushTokenRequest
) -> None:
    await service.register_push_token(context, user.id, body)
