"""Follows and workers' availability."""

from uuid import UUID

from sqlalchemy import delete, literal, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from sahul.applications.models import Application
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.directory.models import AvailabilityUpdate, Follow
from sahul.directory.schemas import AvailabilityChange
from sahul.jobs.models import Job
from sahul.users.models import Role, User, WorkerProfile


async def follow_seeker(context: Context, worker_id: UUID, seeker_id: UUID) -> None:
    seeker = await context.session.get(User, seeker_id)
    if seeker is None or seeker.role != Role.SEEKER or seeker.deleted_at:
        raise NotFoundError
    await context.session.execute(
        insert(Follow)
        .values(seeker_id=seeker_id, worker_id=worker_id, created_at=context.now)
        .on_conflict_do_nothing()
    )


async def unfollow_seeker(context: Context, worker_id: UUID, seeker_id: UUID) -> None:
    await context.session.execute(
        delete(Follow).where(Follow.seeker_id == seeker_id, Follow.worker_id == worker_id)
    )


async def set_availability(context: Context, worker_id: UUID, available: bool) -> None:
    changed_id = await context.session.scalar(
        update(WorkerProfile)
        .where(WorkerProfile.user_id == worker_id, WorkerProfile.available != available)
        .values(available=available, availability_changed_at=context.now)
        .returning(WorkerProfile.user_id)
    )
    if changed_id is None:
        return

    # Every booking has an application, so this also finds the seekers whom the worker worked for.
    recipients = (
        select(Application.worker_id, Job.seeker_id, literal(context.now))
        .join(Job, Job.id == Application.job_id)
        .where(Application.worker_id == worker_id)
        .distinct()
    )
    statement = (
        insert(AvailabilityUpdate)
        .from_select(["worker_id", "seeker_id", "changed_at"], recipients)
        .on_conflict_do_update(
            index_elements=["worker_id", "seeker_id"], set_={"changed_at": context.now}
        )
        .returning(AvailabilityUpdate.seeker_id)
    )
    seeker_ids = (await context.session.scalars(statement)).all()
    change = AvailabilityChange(worker_id=worker_id, available=available, changed_at=context.now)
    context.emit_event("availability:changed", seeker_ids, change)
    context.publish_change([worker_id], "me")


async def erase_user_data(context: Context, user_id: UUID) -> None:
    for model in (Follow, AvailabilityUpdate):
        await context.session.execute(
            delete(model).where(or_(model.worker_id == user_id, model.seeker_id == user_id))
        )
