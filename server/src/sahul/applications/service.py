"""Applying, withdrawing and rejecting. Accepting is in `hiring`."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Row, exists, select, update
from sqlalchemy.dialects.postgresql import insert

from sahul.applications.models import Application, ApplicationKind, ApplicationStatus
from sahul.applications.schemas import ApplicationRequest
from sahul.bookings.models import Booking, BookingStatus
from sahul.core.clock import get_start_of_day
from sahul.core.context import Context
from sahul.core.errors import ConflictError, ForbiddenError, NotFoundError
from sahul.core.id_arrays import match_any_id
from sahul.jobs.alerts import describe_job
from sahul.jobs.models import Job
from sahul.jobs.slots import lock_job, require_open_slot
from sahul.notifications.models import Category
from sahul.notifications.service import Alert, notify_users, store_alerts
from sahul.sites.models import Site
from sahul.users.models import Verification, WorkerProfile
from sahul.users.service import lock_user

APPLY_WINDOW = timedelta(hours=48)

EndedApplications = Sequence[Row[*tuple[Any, ...]]]


def get_application_kind(now: datetime, start_date: date) -> ApplicationKind:
    is_soon = get_start_of_day(start_date) - now <= APPLY_WINDOW
    return ApplicationKind.APPLY if is_soon else ApplicationKind.PREBOOK


async def is_worker_verified(context: Context, worker_id: UUID) -> bool:
    statement = select(WorkerProfile.verification).where(WorkerProfile.user_id == worker_id)
    return await context.session.scalar(statement) == Verification.VERIFIED


def publish_application_change(context: Context, *user_ids: UUID) -> None:
    context.publish_change(user_ids, "applications", "jobs", "dashboard")


async def _check_eligibility(context: Context, job: Job, worker_id: UUID) -> None:
    if not await is_worker_verified(context, worker_id):
        raise ForbiddenError("verification_pending")
    require_open_slot(context, job)
    is_booked = exists().where(
        Booking.job_id == job.id,
        Booking.worker_id == worker_id,
        Booking.status.in_([BookingStatus.UPCOMING, BookingStatus.ACTIVE]),
    )
    if await context.session.scalar(select(is_booked)):
        raise ConflictError("already_booked")


async def apply_to_job(
    context: Context, worker_id: UUID, job_id: UUID, request: ApplicationRequest
) -> Application:
    await lock_user(context, worker_id)
    job = await lock_job(context, job_id)
    if request.id and (existing := await context.session.get(Application, request.id)):
        if (existing.worker_id, existing.job_id) != (worker_id, job_id):
            raise ConflictError("request_invalid", field="id")
        return existing

    await _check_eligibility(context, job, worker_id)
    if request.terms_version not in (None, job.terms_version):
        raise ConflictError("job_terms_changed")

    application = await context.session.scalar(
        insert(Application)
        .values(
            id=request.id or uuid4(),
            job_id=job_id,
            worker_id=worker_id,
            kind=get_application_kind(context.now, job.start_date),
            status=ApplicationStatus.PENDING,
            created_at=context.now,
        )
        .on_conflict_do_nothing()
        .returning(Application)
    )
    if application is None:
        raise ConflictError("already_applied")

    await notify_users(
        context,
        [job.seeker_id],
        Category.JOBS,
        "application_received",
        link=f"/jobs/{job_id}/applicants",
        actor_id=worker_id,
        **await describe_job(context, job),
    )
    publish_application_change(context, worker_id, job.seeker_id)
    return application


async def _end_applications(
    context: Context, status: ApplicationStatus, condition: ColumnElement[bool]
) -> EndedApplications:
    """Give `status` to the pending applications that match `condition`."""
    statement = (
        update(Application)
        .where(
            condition,
            Application.status == ApplicationStatus.PENDING,
            Job.id == Application.job_id,
            Site.id == Job.site_id,
        )
        .values(status=status)
        .returning(Application.worker_id, Application.job_id, Job.seeker_id, Job.role, Site.name)
    )
    connection = await context.session.connection()
    rows = (await connection.execute(statement)).all()
    user_ids = [user_id for row in rows for user_id in (row.worker_id, row.seeker_id)]
    publish_application_change(context, *user_ids)
    return rows


async def _alert_applicants(context: Context, rows: EndedApplications, kind: str) -> None:
    def build_alert(row: Row[*tuple[Any, ...]]) -> Alert:
        parameters = {"skill": row.role, "site": row.name}
        return Alert(Category.JOBS, kind, f"/jobs/{row.job_id}", row.seeker_id, parameters)

    await store_alerts(context, [(row.worker_id, build_alert(row)) for row in rows])


async def _get_ended_application(
    context: Context, condition: ColumnElement[bool], expected_status: ApplicationStatus
) -> Application:
    """Succeed also when an earlier request set `expected_status`, so that a retry is safe."""
    application = await context.session.scalar(select(Application).join(Job).where(condition))
    if application is None:
        raise NotFoundError
    if application.status != expected_status:
        raise ConflictError(f"application_{application.status}")
    return application


async def withdraw_application(
    context: Context, worker_id: UUID, application_id: UUID
) -> Application:
    condition = (Application.id == application_id) & (Application.worker_id == worker_id)
    await _end_applications(context, ApplicationStatus.WITHDRAWN, condition)
    return await _get_ended_application(context, condition, ApplicationStatus.WITHDRAWN)


async def reject_application(
    context: Context, seeker_id: UUID, application_id: UUID
) -> Application:
    condition = (Application.id == application_id) & (Job.seeker_id == seeker_id)
    rows = await _end_applications(context, ApplicationStatus.REJECTED, condition)
    await _alert_applicants(context, rows, "application_rejected")
    return await _get_ended_application(context, condition, ApplicationStatus.REJECTED)


async def withdraw_worker_applications(context: Context, worker_id: UUID) -> None:
    condition = Application.worker_id == worker_id
    await _end_applications(context, ApplicationStatus.WITHDRAWN, condition)


async def withdraw_job_applications(context: Context, job: Job) -> int:
    """Ask the pending applicants of `job` to apply again, and return their count."""
    condition = Application.job_id == job.id
    rows = await _end_applications(context, ApplicationStatus.WITHDRAWN, condition)
    await _alert_applicants(context, rows, "job_changed")
    return len(rows)


async def reject_job_applications(context: Context, job_ids: Sequence[UUID]) -> None:
    condition = match_any_id(Application.job_id, job_ids)
    rows = await _end_applications(context, ApplicationStatus.REJECTED, condition)
    await _alert_applicants(context, rows, "job_closed")
