"""A job's slots. The lock on the job's row serialises every change to them."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from sahul.core.context import Context
from sahul.core.errors import ConflictError, NotFoundError
from sahul.jobs.models import LIVE_STATUSES, Job, JobStatus


async def lock_job(context: Context, job_id: UUID, *conditions: ColumnElement[bool]) -> Job:
    job = await context.session.scalar(
        select(Job)
        .where(Job.id == job_id, *conditions)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if job is None:
        raise NotFoundError
    return job


def is_job_live(context: Context, job: Job) -> bool:
    # The date is checked too, because the closing task runs only once a minute.
    return job.status in LIVE_STATUSES and job.end_date >= context.today


def has_open_slot(context: Context, job: Job) -> bool:
    return is_job_live(context, job) and job.status == JobStatus.OPEN


def require_live_job(context: Context, job: Job) -> None:
    if not is_job_live(context, job):
        raise ConflictError("job_closed")


def require_open_slot(context: Context, job: Job) -> None:
    require_live_job(context, job)
    if not has_open_slot(context, job):
        raise ConflictError("job_filled")


def update_fill_status(job: Job) -> None:
    if job.status in LIVE_STATUSES:
        job.status = JobStatus.FILLED if job.booked_count >= job.slots else JobStatus.OPEN


def take_slot(context: Context, job: Job) -> None:
    """The caller must hold the lock of `job`."""
    require_open_slot(context, job)
    job.booked_count += 1
    update_fill_status(job)


async def release_slot(context: Context, job_id: UUID, slot_count: int = 1) -> None:
    """Free `slot_count` slots, which reopens a filled job. Locks the job."""
    job = await lock_job(context, job_id)
    job.booked_count -= slot_count
    update_fill_status(job)
    context.publish_change([job.seeker_id], "jobs", "applications", "dashboard")
