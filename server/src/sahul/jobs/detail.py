"""One job as its seeker or a worker sees it, with the actions open to that viewer."""

from typing import Any
from uuid import UUID

from sqlalchemy import exists, func, select

from sahul.applications.models import Application, ApplicationStatus
from sahul.applications.queries import build_overlap_check
from sahul.applications.service import get_application_kind
from sahul.auth.service import Principal
from sahul.bookings.models import Booking, BookingStatus
from sahul.core.clock import count_days
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.geo.distance import calculate_distance_meters
from sahul.geo.service import get_pin_area
from sahul.jobs.models import Invitation, Job
from sahul.jobs.queries import SUMMARY_COLUMNS
from sahul.jobs.schemas import JobAction, JobDetail, JobSeeker, JobSite, WorkerView
from sahul.jobs.slots import has_open_slot, is_job_live
from sahul.sites.models import Site
from sahul.users.models import Role, SeekerProfile, User

_DETAIL_QUERY = (
    select(
        Job,
        Site,
        SeekerProfile,
        User.display_name,
        *SUMMARY_COLUMNS,
        Job.description,
        Job.created_at,
        Job.featured_until,
        Job.lat,
        Job.lng,
        Job.booked_count,
        Job.terms_version,
    )
    .join_from(Job, Site)
    .join(User, User.id == Job.seeker_id)
    .join(SeekerProfile, SeekerProfile.user_id == Job.seeker_id)
    .execution_options(populate_existing=True)
)


async def _get_seeker_fields(context: Context, job: Job) -> dict[str, Any]:
    counts = await context.session.execute(
        select(Application.status, func.count())
        .where(Application.job_id == job.id)
        .group_by(Application.status)
    )
    actions = [JobAction.REPOST]
    if is_job_live(context, job):
        actions += [JobAction.EDIT, JobAction.CLOSE, JobAction.CANCEL]
    if has_open_slot(context, job):
        actions += [JobAction.INVITE, JobAction.FEATURE]
    return {
        "actions": actions,
        "application_counts": dict.fromkeys(ApplicationStatus, 0) | dict(counts.all()),
    }


async def _get_worker_fields(
    context: Context, job: Job, worker: Principal, pin_code: str
) -> dict[str, Any]:
    latest_application_id = (
        select(Application.id)
        .where(Application.job_id == job.id, Application.worker_id == worker.id)
        .order_by(
            (Application.status == ApplicationStatus.PENDING).desc(), Application.created_at.desc()
        )
        .limit(1)
        .correlate(None)
        .scalar_subquery()
    )
    statement = (
        select(
            Application.id.label("application_id"),
            Application.status.label("application_status"),
            Booking.id.label("booking_id"),
            Booking.status.label("booking_status"),
            exists()
            .where(Invitation.job_id == job.id, Invitation.worker_id == worker.id)
            .label("is_invited"),
            build_overlap_check(context, job, worker.id).label("has_overlap"),
        )
        .select_from(Job)
        .outerjoin(Application, Application.id == latest_application_id)
        .outerjoin(
            Booking,
            (Booking.application_id == Application.id)
            & (Booking.status != BookingStatus.CANCELLED),
        )
        .where(Job.id == job.id)
    )
    row = (await context.session.execute(statement)).one()

    actions = []
    is_booked = row.booking_status in (BookingStatus.UPCOMING, BookingStatus.ACTIVE)
    if row.application_status == ApplicationStatus.PENDING:
        actions.append(JobAction.WITHDRAW)
    elif has_open_slot(context, job) and not is_booked:
        actions.append(JobAction(get_application_kind(context.now, job.start_date)))

    area = get_pin_area(pin_code)
    distance_meters = calculate_distance_meters(area.lat, area.lng, job.lat, job.lng)
    return {
        "actions": actions,
        "distance_km": round(distance_meters / 1000, 2),
        "worker_view": WorkerView.model_validate(row),
    }


async def get_job_detail(
    context: Context, viewer: Principal, job_id: UUID, pin_code: str | None = None
) -> JobDetail:
    """For a worker, the distance is measured from `pin_code`, by default their own."""
    row = (await context.session.execute(_DETAIL_QUERY.where(Job.id == job_id))).first()
    if row is None:
        raise NotFoundError
    job, site, seeker = row.Job, row.Site, row.SeekerProfile

    if viewer.role == Role.WORKER and viewer.pin_code:
        viewer_fields = await _get_worker_fields(context, job, viewer, pin_code or viewer.pin_code)
    elif viewer.id == job.seeker_id:
        viewer_fields = await _get_seeker_fields(context, job)
    else:
        raise NotFoundError

    is_running = job.start_date <= context.today <= job.end_date
    day_count = count_days(context.today if is_running else job.start_date, job.end_date)
    return JobDetail(
        **row._asdict(),
        **viewer_fields,
        day_count=day_count,
        total_per_worker=day_count * job.rate_per_day,
        site=JobSite(
            address=site.address,
            pin_code=site.pin_code,
            locality=get_pin_area(site.pin_code).locality,
        ),
        seeker=JobSeeker(
            id=job.seeker_id,
            name=row.display_name,
            seeker_rating=seeker.seeker_rating,
            rating_count=seeker.rating_count,
            on_time_percent=seeker.on_time_percent,
            pays_on_time=seeker.pays_on_time,
        ),
    )
