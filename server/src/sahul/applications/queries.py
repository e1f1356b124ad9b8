"""A job's applicants and a worker's applications."""

from typing import Any
from uuid import UUID

from sqlalchemy import Exists, Row, SQLColumnExpression, exists, func, select
from sqlalchemy.orm import Bundle, aliased

from sahul.applications.models import Application, ApplicationStatus
from sahul.applications.schemas import Applicant, OwnApplication
from sahul.bookings.models import Booking, BookingStatus
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.geo.distance import calculate_distance_meters
from sahul.jobs.models import Job
from sahul.jobs.queries import SUMMARY_COLUMNS
from sahul.sites.models import Site
from sahul.users.models import User, WorkerProfile

_OtherBooking = aliased(Booking)


def build_overlap_check(
    context: Context, job: Job, worker_id: SQLColumnExpression[UUID] | UUID
) -> Exists:
    """Whether the worker is booked for another job on a remaining date of `job`."""
    return exists().where(
        _OtherBooking.worker_id == worker_id,
        _OtherBooking.job_id != job.id,
        _OtherBooking.status != BookingStatus.CANCELLED,
        _OtherBooking.start_date <= job.end_date,
        _OtherBooking.end_date >= max(job.start_date, context.today),
    )


def _build_applicant(job: Job, row: Row[*tuple[Any, ...]]) -> Applicant:
    distance_km = None
    if row.lat is not None:
        distance_km = round(calculate_distance_meters(row.lat, row.lng, job.lat, job.lng) / 1000, 2)
    return Applicant(**row._asdict(), distance_km=distance_km)


async def list_applicants(
    context: Context, seeker_id: UUID, job_id: UUID, status: ApplicationStatus, page: PageQuery
) -> Page[Applicant]:
    job = await context.session.get(Job, job_id)
    if job is None or job.seeker_id != seeker_id:
        raise NotFoundError

    is_skill_match = WorkerProfile.skill == job.role
    worked_for_you_count = select(func.count()).where(
        _OtherBooking.worker_id == Application.worker_id,
        _OtherBooking.seeker_id == seeker_id,
        _OtherBooking.status == BookingStatus.COMPLETED,
    )
    statement = (
        select(
            *Application.__table__.columns,
            User.display_name.label("name"),
            User.lat,
            User.lng,
            WorkerProfile.skill,
            WorkerProfile.verification,
            WorkerProfile.is_priority,
            WorkerProfile.level,
            WorkerProfile.m_rating,
            WorkerProfile.rating_count,
            WorkerProfile.experience_years,
            WorkerProfile.completed_days,
            WorkerProfile.daily_rate,
            is_skill_match.label("is_skill_match"),
            worked_for_you_count.label("worked_for_you_count"),
            build_overlap_check(context, job, Application.worker_id).label("has_overlap"),
            Booking.id.label("booking_id"),
            Booking.status.label("booking_status"),
        )
        .join_from(Application, User)
        .join(WorkerProfile, WorkerProfile.user_id == Application.worker_id)
        .outerjoin(Booking, Booking.application_id == Application.id)
        .where(Application.job_id == job_id, Application.status == status)
    )
    sort_columns = (is_skill_match, WorkerProfile.is_priority, WorkerProfile.m_rating)
    rows, next_cursor = await fetch_page(
        context.session, statement, page, *sort_columns, Application.id
    )
    return Page(items=[_build_applicant(job, row) for row in rows], next_cursor=next_cursor)


async def list_own_applications(
    context: Context, worker_id: UUID, status: ApplicationStatus | None, page: PageQuery
) -> Page[OwnApplication]:
    statement = (
        select(*Application.__table__.columns, Bundle("job", *SUMMARY_COLUMNS))
        .join_from(Application, Job)
        .join(Site)
        .where(Application.worker_id == worker_id)
    )
    if status:
        statement = statement.where(Application.status == status)
    rows, next_cursor = await fetch_page(
        context.session, statement, page, Application.created_at, Application.id
    )
    return Page(items=[OwnApplication.model_validate(row) for row in rows], next_cursor=next_cursor)
