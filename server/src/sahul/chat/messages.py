"""Sending and reading messages."""

from uuid import UUID

from sqlalchemy import case, update

from sahul.chat import photos
from sahul.chat.models import Message, Thread, ThreadMember
from sahul.chat.schemas import MessageRequest, MessageResponse, ReadReceipt
from sahul.chat.threads import check_can_send, get_thread_link, lock_thread
from sahul.core.context import Context
from sahul.core.errors import InvalidInputError
from sahul.core.idempotency import insert_once
from sahul.core.rate_limits import consume_rate_limit
from sahul.notifications.inbox import delete_chat_alert, mark_chat_alert_read
from sahul.notifications.models import Category
from sahul.notifications.service import notify_users

MAX_PREVIEW_LENGTH = 140


async def _alert_recipient(context: Context, recipient_id: UUID, message: Message) -> None:
    """Replace the thread's previous alert, so that a conversation takes one row in the list."""
    link = get_thread_link(message.thread_id)
    await delete_chat_alert(context, recipient_id, link)
    is_cut = len(message.body) > MAX_PREVIEW_LENGTH
    await notify_users(
        context,
        [recipient_id],
        Category.CHAT,
        "chat_message" if message.body else "chat_photo",
        link=link,
        actor_id=message.sender_id,
        text=message.body[:MAX_PREVIEW_LENGTH] + ("…" if is_cut else ""),
    )


async def _append_message(
    context: Context, thread: Thread, sender_id: UUID, request: MessageRequest
) -> Message:
    thread.last_sequence += 1
    message, _ = await insert_once(
        context,
        Message,
        request.id,
        {"sender_id": sender_id, "thread_id": thread.id},
        sequence=thread.last_sequence,
        body=request.body,
        photo_id=request.photo_id,
        sent_at=context.now,
    )
    unread_increment = case((ThreadMember.user_id == sender_id, 0), else_=1)
    await context.session.execute(
        update(ThreadMember)
        .where(ThreadMember.thread_id == thread.id)
        .values(
            last_message_at=context.now, unread_count=ThreadMember.unread_count + unread_increment
        )
    )
    return message


async def send_message(
    context: Context, sender_id: UUID, thread_id: UUID, request: MessageRequest
) -> MessageResponse:
    """Store and announce a message. A repeated `request.id` returns the stored one."""
    if not request.body and not request.photo_id:
        raise InvalidInputError("chat_message_empty", field="body")
    await consume_rate_limit(context, "message", sender_id)
    thread = await lock_thread(context, sender_id, thread_id)
    duplicate = await context.session.get(Message, request.id)
    if duplicate and (duplicate.sender_id, duplicate.thread_id) == (sender_id, thread_id):
        return MessageResponse.model_validate(duplicate)

    await check_can_send(context, thread, sender_id)
    if request.photo_id:
        await photos.mark_photo_sent(context, sender_id, thread_id, request.photo_id)
    message = await _append_message(context, thread, sender_id, request)
    await _alert_recipient(context, thread.get_peer_id(sender_id), message)
    response = MessageResponse.model_validate(message)
    context.emit_event("message:new", [thread.worker_id, thread.seeker_id], response)
    return response


async def mark_messages_read(
    context: Context, reader_id: UUID, thread_id: UUID, sequence: int
) -> None:
    """Mark the other side's messages up to `sequence` as read."""
    thread = await lock_thread(context, reader_id, thread_id)
    statement = (
        update(Message)
        .where(
            Message.thread_id == thread_id,
            Message.read_at.is_(None),
            Message.sender_id != reader_id,
            Message.sequence <= sequence,
        )
        .values(read_at=context.now)
        .returning(Message.sequence)
    )
    read_sequences = (await context.session.scalars(statement)).all()
    if not read_sequences:
        return

    member = await context.session.get_one(ThreadMember, (thread_id, reader_id))
    member.unread_count -= len(read_sequences)
    if member.unread_count == 0:
        await mark_chat_alert_read(context, reader_id, get_thread_link(thread_id))
    receipt = ReadReceipt(
        thread_id=thread_id, reader_id=reader_id, sequence=max(read_sequences), read_at=context.now
    )
    context.emit_event("message:read", [thread.worker_id, thread.seeker_id], receipt)
