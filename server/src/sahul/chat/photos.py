"""Photos are uploaded first, then named by a message."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, delete, update

from sahul.chat.models import ChatPhoto
from sahul.chat.threads import check_can_send, get_thread
from sahul.core.context import Context
from sahul.core.errors import ConflictError, NotFoundError
from sahul.core.idempotency import insert_once
from sahul.core.photos import delete_file_after_commit, store_photo

UNSENT_RETENTION = timedelta(days=1)


async def upload_photo(
    context: Context, uploader_id: UUID, thread_id: UUID, photo_id: UUID, data: bytes
) -> None:
    """Store `data` as `photo_id`, unless an earlier attempt has."""
    thread = await get_thread(context, uploader_id, thread_id)
    await check_can_send(context, thread, uploader_id)
    path = await store_photo(context, uploader_id, "chat", data)
    owner = {"uploader_id": uploader_id, "thread_id": thread_id}
    try:
        _, is_new = await insert_once(
            context, ChatPhoto, photo_id, owner, path=path, created_at=context.now
        )
    except ConflictError:
        await context.runtime.files.delete_file(path)
        raise
    if not is_new:
        delete_file_after_commit(context, path)


async def mark_photo_sent(
    context: Context, sender_id: UUID, thread_id: UUID, photo_id: UUID
) -> None:
    statement = (
        update(ChatPhoto)
        .where(
            ChatPhoto.id == photo_id,
            ChatPhoto.uploader_id == sender_id,
            ChatPhoto.thread_id == thread_id,
        )
        .values(is_sent=True)
        .returning(ChatPhoto.id)
    )
    if not await context.session.scalar(statement):
        raise NotFoundError(field="photoId")


async def get_photo_file(context: Context, user_id: UUID, photo_id: UUID) -> Path:
    photo = await context.session.get(ChatPhoto, photo_id)
    if photo is None:
        raise NotFoundError
    await get_thread(context, user_id, photo.thread_id)
    return context.runtime.files.get_path(photo.path)


async def delete_photos(context: Context, *conditions: ColumnElement[bool]) -> None:
    statement = delete(ChatPhoto).where(*conditions).returning(ChatPhoto.path)
    for path in await context.session.scalars(statement):
        delete_file_after_commit(context, path)


async def delete_unsent_chat_photos(context: Context) -> None:
    await delete_photos(
        context, ~ChatPhoto.is_sent, ChatPhoto.created_at < context.now - UNSENT_RETENTION
    )
