from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query, UploadFile
from fastapi.responses import FileResponse

from sahul.auth.dependencies import CurrentMember
from sahul.chat import messages, moderation, photos, queries, threads
from sahul.chat.schemas import (
    ChatPhotoResponse,
    ChatReportRequest,
    ChatReportResponse,
    MessageRequest,
    MessageResponse,
    ReadRequest,
    ThreadRequest,
    ThreadResponse,
)
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.schemas import Page
from sahul.core.types import MAX_PHOTO_BODY_BYTES

router = APIRouter(tags=["chat"])


@router.get("/threads")
async def list_threads(
    context: RequestContext, user: CurrentMember, page: RequestPage
) -> Page[ThreadResponse]:
    return await queries.list_threads(context, user.id, page)


@router.post("/threads", status_code=201)
async def open_thread(
    context: RequestContext, user: CurrentMember, body: ThreadRequest
) -> ThreadResponse:
    thread_id = await threads.open_thread(context, user, body)
    return await queries.describe_thread(context, user.id, thread_id)


@router.get("/threads/{id}")
async def get_thread(
    context: RequestContext, user: CurrentMember, thread_id: PathId
) -> ThreadResponse:
    return await queries.describe_thread(context, user.id, thread_id)


@router.get("/threads/{id}/messages")
async def list_messages(
    context: RequestContext, user: CurrentMember, thread_id: PathId, page: RequestPage
) -> Page[MessageResponse]:
    return await queries.list_messages(context, user.id, thread_id, page)


@router.post("/threads/{id}/messages", status_code=201)
async def send_message(
    context: RequestContext, user: CurrentMember, thread_id: PathId, body: MessageRequest
) -> MessageResponse:
    """The same as the socket event `message:send`."""
    return await messages.send_message(context, user.id, thread_id, body)


@router.post("/threads/{id}/read", status_code=204)
async def mark_messages_read(
    context: RequestContext, user: CurrentMember, thread_id: PathId, body: ReadRequest
) -> None:
    await messages.mark_messages_read(context, user.id, thread_id, body.sequence)


@router.post("/threads/{id}/photos", status_code=201, max_body_size=MAX_PHOTO_BODY_BYTES)
async def upload_chat_photo(
    context: RequestContext,
    user: CurrentMember,
    thread_id: PathId,
    file: UploadFile,
    client_id: Annotated[UUID | None, Query(alias="photoId")] = None,
) -> ChatPhotoResponse:
    photo_id = client_id or uuid4()
    await photos.upload_photo(context, user.id, thread_id, photo_id, await file.read())
    return ChatPhotoResponse(id=photo_id)


@router.get(
    "/chat-photos/{id}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_chat_photo(
    context: RequestContext, user: CurrentMember, photo_id: PathId
) -> FileResponse:
    path = await photos.get_photo_file(context, user.id, photo_id)
    headers = {"Cache-Control": "private, max-age=604800", "Vary": "Authorization"}
    return FileResponse(path, media_type="image/jpeg", headers=headers)


@router.put("/threads/{id}/block", status_code=204)
async def block_peer(context: RequestContext, user: CurrentMember, thread_id: PathId) -> None:
    await moderation.block_peer(context, user.id, thread_id)


@router.delete("/threads/{id}/block", status_code=204)
async def unblock_peer(context: RequestContext, user: CurrentMember, thread_id: PathId) -> None:
    await moderation.unblock_peer(context, user.id, thread_id)


@router.post("/threads/{id}/reports", status_code=201)
async def report_peer(
    context: RequestContext, user: CurrentMember, thread_id: PathId, body: ChatReportRequest
) -> ChatReportResponse:
    report = await moderation.report_peer(context, user.id, thread_id, body)
    return ChatReportResponse.model_validate(report)
