from typing import Any
from uuid import UUID

from sqlalchemy import Row, case, select

from sahul.bookings.models import Booking, BookingStatus
from sahul.chat.models import Message, Thread, ThreadMember
from sahul.chat.schemas import MessageResponse, ThreadPeer, ThreadResponse
from sahul.chat.threads import get_thread, match_block
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.jobs.models import Job
from sahul.sites.models import Site
from sahul.users.models import User

_BOOKING_ID = (
    select(Booking.id)
    .where(
        Booking.job_id == Thread.job_id,
        Booking.worker_id == Thread.worker_id,
        Booking.status != BookingStatus.CANCELLED,
    )
    .order_by(Booking.start_date.desc())
    .limit(1)
    .scalar_subquery()
)
_BLOCKED_BY = case(
    (match_block(ThreadMember.user_id, ThreadMember.peer_id), "me"),
    (match_block(ThreadMember.peer_id, ThreadMember.user_id), "peer"),
)
_THREAD_QUERY = (
    select(
        Thread,
        Message,
        ThreadMember.peer_id,
        ThreadMember.unread_count,
        User.display_name,
        User.phone,
        User.deleted_at,
        Job.role,
        Site.name.label("site_name"),
        _BOOKING_ID.label("booking_id"),
        _BLOCKED_BY.label("blocked_by"),
    )
    .select_from(ThreadMember)
    .join(Thread, Thread.id == ThreadMember.thread_id)
    .join(User, User.id == ThreadMember.peer_id)
    .join(Job, Job.id == Thread.job_id)
    .join(Site, Site.id == Job.site_id)
    .outerjoin(
        Message, (Message.thread_id == Thread.id) & (Message.sequence == Thread.last_sequence)
    )
)


def _build_thread(row: Row[*tuple[Any, ...]]) -> ThreadResponse:
    return ThreadResponse(
        id=row.Thread.id,
        job_id=row.Thread.job_id,
        worker_id=row.Thread.worker_id,
        booking_id=row.booking_id,
        role=row.role,
        site_name=row.site_name,
        peer=ThreadPeer(
            id=row.peer_id,
            name=row.display_name,
            phone=row.phone if row.booking_id else None,
            is_deleted=row.deleted_at is not None,
        ),
        blocked_by=row.blocked_by,
        can_send=not row.blocked_by and not row.deleted_at,
        unread_count=row.unread_count,
        last_message=row.Message,
    )


async def describe_thread(context: Context, user_id: UUID, thread_id: UUID) -> ThreadResponse:
    statement = _THREAD_QUERY.where(
        ThreadMember.user_id == user_id, ThreadMember.thread_id == thread_id
    )
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError
    return _build_thread(row)


async def list_threads(context: Context, user_id: UUID, page: PageQuery) -> Page[ThreadResponse]:
    statement = _THREAD_QUERY.where(
        ThreadMember.user_id == user_id, ThreadMember.last_message_at.is_not(None)
    )
    rows, next_cursor = await fetch_page(
        context.session, statement, page, ThreadMember.last_message_at, ThreadMember.thread_id
    )
    return Page(items=[_build_thread(row) for row in rows], next_cursor=next_cursor)


async def list_messages(
    context: Context, user_id: UUID, thread_id: UUID, page: PageQuery
) -> Page[MessageResponse]:
    await get_thread(context, user_id, thread_id)
    statement = select(Message).where(Message.thread_id == thread_id)
    rows, next_cursor = await fetch_page(context.session, statement, page, Message.sequence)
    items = [MessageResponse.model_validate(row.Message) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
