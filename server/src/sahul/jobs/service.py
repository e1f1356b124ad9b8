"""Posting, editing and closing jobs."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from sahul.applications import service as applications_service
from sahul.core.clock import count_days
from sahul.core.context import Context
from sahul.core.errors import ConflictError, InvalidInputError
from sahul.core.idempotency import insert_once
from sahul.core.rate_limits import consume_rate_limit
from sahul.jobs.alerts import store_job_alerts
from sahul.jobs.models import LIVE_STATUSES, Job, JobStatus
from sahul.jobs.schemas import JobCreateRequest, JobUpdateRequest
from sahul.jobs.slots import lock_job, require_live_job, update_fill_status
from sahul.sites.access import get_site
from sahul.sites.models import Site
from sahul.users.service import lock_user

MAX_JOB_DAYS = 5 * 366
# A change to one of these, like a lower rate, needs the worker's agreement again.
TERM_FIELDS = {"site_id", "role", "start_date", "end_date"}


def _check_date_range(start_date: date, end_date: date) -> None:
    if end_date < start_date:
        raise InvalidInputError("end_before_start", field="endDate")
    if count_days(start_date, end_date) > MAX_JOB_DAYS:
        raise InvalidInputError("job_too_long", field="endDate")


def _check_not_past(context: Context, day: date | None, field: str) -> None:
    if day and day < context.today:
        raise InvalidInputError("date_in_past", field=field)


async def post_job(context: Context, seeker_id: UUID, request: JobCreateRequest) -> UUID:
    _check_date_range(request.start_date, request.end_date)
    await lock_user(context, seeker_id)
    # The lock keeps the site from moving before the job has copied its position.
    site = await get_site(context, seeker_id, request.site_id, lock=True)
    job, is_new = await insert_once(
        context,
        Job,
        request.id,
        {"seeker_id": seeker_id},
        **request.model_dump(by_alias=False, exclude={"id"}),
        lat=site.lat,
        lng=site.lng,
        is_alert_pending=True,
        created_at=context.now,
    )
    if not is_new:
        return job.id

    # These come after the insert, so that they never refuse a retry of a stored job.
    _check_not_past(context, request.start_date, "startDate")
    await consume_rate_limit(context, "job_post", seeker_id)

    context.run_after_commit(lambda: store_job_alerts(context.runtime, job.id))
    context.publish_change([seeker_id], "jobs", "dashboard")
    return job.id


def _check_changes(context: Context, job: Job, changes: dict[str, Any]) -> None:
    _check_not_past(context, changes.get("start_date"), "startDate")
    _check_not_past(context, changes.get("end_date"), "endDate")
    _check_date_range(
        changes.get("start_date", job.start_date), changes.get("end_date", job.end_date)
    )
    if changes.get("slots", job.slots) < job.booked_count:
        raise InvalidInputError("slots_below_booked", field="slots", count=job.booked_count)


async def update_job(
    context: Context, seeker_id: UUID, job_id: UUID, request: JobUpdateRequest
) -> None:
    job = await lock_job(context, job_id, Job.seeker_id == seeker_id)
    require_live_job(context, job)

    values = request.model_dump(by_alias=False, exclude_none=True, exclude={"keep_applications"})
    changes = {name: value for name, value in values.items() if value != getattr(job, name)}
    _check_changes(context, job, changes)
    if "site_id" in changes:
        site = await get_site(context, seeker_id, changes["site_id"])
        changes |= {"lat": site.lat, "lng": site.lng}

    is_rate_lowered = changes.get("rate_per_day", job.rate_per_day) < job.rate_per_day
    if is_rate_lowered or TERM_FIELDS & changes.keys():
        job.terms_version += 1
        withdrawn_count = await applications_service.withdraw_job_applications(context, job)
        if withdrawn_count and request.keep_applications:
            raise ConflictError("edit_withdraws_applications", count=withdrawn_count)

    for name, value in changes.items():
        setattr(job, name, value)
    update_fill_status(job)
    context.publish_change([seeker_id], "jobs", "applications", "dashboard")


async def end_jobs(context: Context, status: JobStatus, *conditions: ColumnElement[bool]) -> None:
    """Give `status` to the live jobs that match, and reject their pending applications."""
    locked_ids = (
        select(Job.id)
        .where(Job.status.in_(LIVE_STATUSES), *conditions)
        .order_by(Job.id)
        .with_for_update(key_share=True)
    )
    statement = update(Job).where(Job.id.in_(locked_ids)).values(status=status)
    jobs = (await context.session.execute(statement.returning(Job.id, Job.seeker_id))).all()
    if jobs:
        await applications_service.reject_job_applications(context, [job.id for job in jobs])
        context.publish_change([job.seeker_id for job in jobs], "jobs", "applications", "dashboard")


async def close_job(context: Context, seeker_id: UUID, job_id: UUID) -> None:
    """Stop hiring. The job's bookings go on."""
    await lock_job(context, job_id, Job.seeker_id == seeker_id)
    await end_jobs(context, JobStatus.CLOSED, Job.id == job_id)


async def close_seeker_jobs(context: Context, seeker_id: UUID) -> None:
    await end_jobs(context, JobStatus.CLOSED, Job.seeker_id == seeker_id)


async def close_expired_jobs(context: Context) -> None:
    await end_jobs(context, JobStatus.CLOSED, Job.end_date < context.today)


async def move_site_jobs(context: Context, site: Site) -> None:
    """Copy the position of `site` to its jobs."""
    await context.session.execute(
        update(Job).where(Job.site_id == site.id).values(lat=site.lat, lng=site.lng)
    )


async def erase_user_data(context: Context, user_id: UUID) -> None:
    """Erase the descriptions of a seeker's jobs, which often hold a name or a phone number."""
    await context.session.execute(
        update(Job).where(Job.seeker_id == user_id).values(description="")
    )
