"""Opens threads, and loads them for their two sides."""

from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, exists, or_, select
from sqlalchemy.dialects.postgresql import insert

from sahul.applications.models import Application
from sahul.auth.service import Principal
from sahul.chat.models import Block, Thread, ThreadMember
from sahul.chat.schemas import ThreadRequest
from sahul.core.context import Context
from sahul.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from sahul.core.rate_limits import consume_rate_limit
from sahul.jobs.models import Job, JobStatus
from sahul.users.models import Role, User, WorkerProfile

UserId = UUID | SQLColumnExpression[UUID]


def match_block(blocker_id: UserId, blocked_id: UserId) -> Exists:
    return exists().where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)


def get_thread_link(thread_id: UUID) -> str:
    return f"/threads/{thread_id}"


def _require_member(thread: Thread | None, user_id: UUID) -> Thread:
    if thread is None or user_id not in (thread.worker_id, thread.seeker_id):
        raise NotFoundError
    return thread


async def get_thread(context: Context, user_id: UUID, thread_id: UUID) -> Thread:
    return _require_member(await context.session.get(Thread, thread_id), user_id)


async def lock_thread(context: Context, user_id: UUID, thread_id: UUID) -> Thread:
    thread = await context.session.get(
        Thread, thread_id, with_for_update={"key_share": True}, populate_existing=True
    )
    return _require_member(thread, user_id)


async def check_can_send(context: Context, thread: Thread, sender_id: UUID) -> None:
    peer_id = thread.get_peer_id(sender_id)
    statement = select(
        User.deleted_at, or_(match_block(sender_id, peer_id), match_block(peer_id, sender_id))
    ).where(User.id == peer_id)
    peer_deleted_at, is_blocked = (await context.session.execute(statement)).one()
    if peer_deleted_at:
        raise ForbiddenError("chat_peer_deleted")
    if is_blocked:
        raise ForbiddenError("chat_blocked")


def _resolve_worker_id(user: Principal, job: Job, requested_id: UUID | None) -> UUID:
    if user.role == Role.WORKER:
        if requested_id not in (None, user.id):
            raise NotFoundError
        return user.id
    if job.seeker_id != user.id:
        raise NotFoundError
    if requested_id is None:
        raise InvalidInputError("field_required", field="workerId")
    return requested_id


async def _check_can_start(context: Context, job: Job, worker_id: UUID) -> None:
    has_applied = exists().where(Application.job_id == job.id, Application.worker_id == worker_id)
    statement = select(has_applied).where(WorkerProfile.user_id == worker_id)
    worker_has_applied = await context.session.scalar(statement)
    if worker_has_applied is None:
        raise NotFoundError
    if job.status not in (JobStatus.OPEN, JobStatus.FILLED) and not worker_has_applied:
        raise ConflictError("chat_job_closed")


async def open_thread(context: Context, user: Principal, request: ThreadRequest) -> UUID:
    """Return the id of the thread of the job and the worker, creating it if there is none."""
    job = await context.session.get(Job, request.job_id)
    if job is None:
        raise NotFoundError
    worker_id = _resolve_worker_id(user, job, request.worker_id)
    existing_id = select(Thread.id).where(Thread.job_id == job.id, Thread.worker_id == worker_id)
    if thread_id := await context.session.scalar(existing_id):
        return thread_id

    await _check_can_start(context, job, worker_id)
    await consume_rate_limit(context, "message", user.id)
    thread_id = await context.session.scalar(
        insert(Thread)
        .values(job_id=job.id, worker_id=worker_id, seeker_id=job.seeker_id, created_at=context.now)
        .on_conflict_do_nothing()
        .returning(Thread.id)
    )
    if thread_id is None:
        return (await context.session.scalars(existing_id)).one()
    context.session.add_all(
        ThreadMember(thread_id=thread_id, user_id=user_id, peer_id=peer_id)
        for user_id, peer_id in ((worker_id, job.seeker_id), (job.seeker_id, worker_id))
    )
    return thread_id
