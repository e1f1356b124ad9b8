from uuid import UUID

from sahul.bookings.service import cancel_job_bookings
from sahul.core.context import Context
from sahul.jobs.models import Job, JobStatus
from sahul.jobs.service import end_jobs
from sahul.jobs.slots import lock_job, release_slot, require_live_job


async def cancel_job(context: Context, seeker_id: UUID, job_id: UUID) -> None:
    """Stop hiring and cancel the job's upcoming bookings. Active ones go on."""
    job = await lock_job(context, job_id, Job.seeker_id == seeker_id)
    if job.status == JobStatus.CANCELLED:
        return
    require_live_job(context, job)
    await end_jobs(context, JobStatus.CANCELLED, Job.id == job_id)
    cancelled_bookings = await cancel_job_bookings(context, job)
    await release_slot(context, job_id, len(cancelled_bookings))
