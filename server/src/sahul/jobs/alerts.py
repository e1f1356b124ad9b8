"""Alerts about a new job.

A post only marks the job, so that its response does not wait for thousands of rows. The mark is
cleared in the transaction that stores the alerts, so a crash neither loses nor repeats them.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from sahul.core.context import Context, Runtime
from sahul.geo.service import find_pin_distances
from sahul.jobs.models import Job
from sahul.jobs.slots import has_open_slot
from sahul.notifications.models import Category
from sahul.notifications.service import Alert, broadcast_alert
from sahul.sites.models import Site
from sahul.users.models import WorkerProfile

ALERT_RADIUS_METERS = 10_000


async def describe_job(context: Context, job: Job) -> dict[str, Any]:
    """Return the message parameters with which an alert names `job`."""
    return {
        "skill": job.role,
        "site": await context.session.scalar(select(Site.name).where(Site.id == job.site_id)),
        "rate": job.rate_per_day,
        "start_date": job.start_date,
    }


async def _alert_nearby_workers(context: Context, job: Job) -> None:
    recipients = select(WorkerProfile.user_id).where(
        WorkerProfile.skill == job.role,
        WorkerProfile.pin_code.in_(find_pin_distances(job.lat, job.lng, ALERT_RADIUS_METERS)),
        WorkerProfile.available,
    )
    parameters = await describe_job(context, job)
    alert = Alert(Category.JOBS, "job_posted", f"/jobs/{job.id}", job.seeker_id, parameters)
    await broadcast_alert(context, recipients, alert)


async def store_pending_job_alerts(context: Context, *conditions: ColumnElement[bool]) -> None:
    claim = update(Job).where(Job.is_alert_pending, *conditions).values(is_alert_pending=False)
    for job in (await context.session.scalars(claim.returning(Job))).all():
        if has_open_slot(context, job):
            await _alert_nearby_workers(context, job)


async def store_job_alerts(runtime: Runtime, job_id: UUID) -> None:
    async with runtime.open_context() as context:
        await store_pending_job_alerts(context, Job.id == job_id)
