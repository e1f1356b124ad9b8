"""A chat, which agents may read only when it is reported or its booking is disputed."""

from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response
from fastapi.responses import FileResponse
from sqlalchemy import exists, or_, select

from sahul.admin.audit import record_action
from sahul.admin.models import AuditAction
from sahul.bookings.models import Booking
from sahul.chat.models import ChatPhoto, ChatReport, Message, Thread
from sahul.core.context import Context
from sahul.core.dependencies import PathId, RequestContext
from sahul.core.errors import NotFoundError
from sahul.core.pagination import PageQuery, fetch_page
from sahul.support.models import Ticket
from sahul.users.models import User

router = APIRouter()


def parse_chat_page(
    cursor: Annotated[str | None, Query(alias="chatCursor", max_length=500)] = None,
) -> PageQuery:
    return PageQuery(cursor)


ChatPage = Annotated[PageQuery, Depends(parse_chat_page)]


async def load_chat(
    context: Context, agent_id: UUID, thread_id: UUID | None, user_id: UUID, page: PageQuery
) -> dict[str, Any]:
    """Return the values of the template `parts/chat.html`, and log the view under `user_id`."""
    statement = select(Message, User).join(User).where(Message.thread_id == thread_id)
    messages, next_cursor = await fetch_page(context.session, statement, page, Message.sequence)
    if messages:
        record_action(context, agent_id, AuditAction.CHAT_VIEWED, user_id=user_id)
    return {"chat_messages": messages[::-1], "next_chat_cursor": next_cursor}


@router.get("/chat-photos/{id}")
async def get_chat_photo(context: RequestContext, photo_id: PathId) -> Response:
    is_reported = exists().where(ChatReport.thread_id == Thread.id)
    is_disputed = exists().where(
        Booking.job_id == Thread.job_id,
        Booking.worker_id == Thread.worker_id,
        Ticket.booking_id == Booking.id,
    )
    key = await context.session.scalar(
        select(ChatPhoto.path)
        .join(Thread)
        .where(ChatPhoto.id == photo_id, or_(is_reported, is_disputed))
    )
    if key is None:
        raise NotFoundError
    return FileResponse(context.runtime.files.get_path(key), media_type="image/jpeg")
