from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.core.rate_limits import consume_rate_limit
from sahul.jobs.alerts import describe_job
from sahul.jobs.models import Invitation, Job
from sahul.jobs.slots import lock_job, require_open_slot
from sahul.notifications.models import Category
from sahul.notifications.service import notify_users
from sahul.users.models import WorkerProfile


async def invite_worker(context: Context, seeker_id: UUID, job_id: UUID, worker_id: UUID) -> None:
    """Ask a worker to apply. A repeated invitation sends no second alert."""
    job = await lock_job(context, job_id, Job.seeker_id == seeker_id)
    require_open_slot(context, job)
    worker_pin_code = select(WorkerProfile.pin_code).where(WorkerProfile.user_id == worker_id)
    if await context.session.scalar(worker_pin_code) is None:
        raise NotFoundError(field="workerId")
    await consume_rate_limit(context, "invitation", seeker_id)

    is_new = await context.session.scalar(
        insert(Invitation)
        .values(job_id=job_id, worker_id=worker_id, created_at=context.now)
        .on_conflict_do_nothing()
        .returning(Invitation.job_id)
    )
    if is_new:
        await notify_users(
            context,
            [worker_id],
            Category.JOBS,
            "job_invitation",
            link=f"/jobs/{job_id}",
            actor_id=seeker_id,
            **await describe_job(context, job),
        )
        context.publish_change([worker_id], "jobs")
