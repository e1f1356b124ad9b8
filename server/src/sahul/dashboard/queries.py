"""Everything on the seeker's dashboard, in a fixed number of statements."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, func, select

from sahul.applications.models import Application, ApplicationStatus
from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.dashboard.schemas import Dashboard, Totals, WorkerAvailability
from sahul.directory.models import AvailabilityUpdate
from sahul.jobs.models import Job, JobStatus
from sahul.payments.wage_queries import get_wage_summary
from sahul.sites.models import Site
from sahul.sites.queries import count_workers_by_site, list_job_overviews, summarize_sites
from sahul.sites.schemas import Headcount, SiteSummary
from sahul.users.models import User, WorkerProfile

SECTION_LENGTH = 5
AVAILABILITY_WINDOW = timedelta(days=7)


async def _count_totals(context: Context, seeker_id: UUID) -> Totals:
    is_open = (Job.seeker_id == seeker_id) & (Job.status == JobStatus.OPEN)
    applicant_count = (
        select(func.count())
        .join_from(Job, Application)
        .where(is_open, Application.status == ApplicationStatus.PENDING)
    )
    statement = select(
        select(func.count()).where(Site.seeker_id == seeker_id).label("site_count"),
        select(func.count()).where(is_open).label("open_job_count"),
        applicant_count.label("applicant_count"),
        exists().where(Job.seeker_id == seeker_id).label("has_posted_job"),
        exists().where(Booking.seeker_id == seeker_id).label("has_hired"),
    )
    return Totals.model_validate((await context.session.execute(statement)).one())


async def _list_top_sites(
    context: Context, seeker_id: UUID, headcounts: dict[UUID, Headcount]
) -> list[SiteSummary]:
    """Sites with workers today come first, then the newest."""
    sites = await context.session.scalars(
        select(Site)
        .where(Site.seeker_id == seeker_id)
        .order_by(Site.id.in_(headcounts).desc(), Site.created_at.desc(), Site.id)
        .limit(SECTION_LENGTH)
    )
    return await summarize_sites(context, sites.all(), headcounts)


async def _list_availability_updates(context: Context, seeker_id: UUID) -> list[WorkerAvailability]:
    rows = await context.session.execute(
        select(
            AvailabilityUpdate.worker_id,
            User.display_name.label("name"),
            WorkerProfile.skill,
            WorkerProfile.available,
            AvailabilityUpdate.changed_at,
        )
        .join(User, User.id == AvailabilityUpdate.worker_id)
        .join(WorkerProfile, WorkerProfile.user_id == User.id)
        .where(
            AvailabilityUpdate.seeker_id == seeker_id,
            AvailabilityUpdate.changed_at > context.now - AVAILABILITY_WINDOW,
            WorkerProfile.pin_code.is_not(None),
        )
        .order_by(AvailabilityUpdate.changed_at.desc())
        .limit(SECTION_LENGTH)
    )
    return [WorkerAvailability.model_validate(row) for row in rows]


def _sum_headcounts(headcounts: Collection[Headcount]) -> Headcount:
    return Headcount(
        booked_count=sum(headcount.booked_count for headcount in headcounts),
        present_count=sum(headcount.present_count for headcount in headcounts),
        unmarked_count=sum(headcount.unmarked_count for headcount in headcounts),
    )


async def build_dashboard(context: Context, seeker_id: UUID) -> Dashboard:
    headcounts = await count_workers_by_site(context, seeker_id)
    return Dashboard(
        **dict(await _count_totals(context, seeker_id)),
        today=context.today,
        wages=await get_wage_summary(context, seeker_id),
        headcount=_sum_headcounts(headcounts.values()),
        sites=await _list_top_sites(context, seeker_id, headcounts),
        open_jobs=await list_job_overviews(
            context, Job.seeker_id == seeker_id, Job.status == JobStatus.OPEN, limit=SECTION_LENGTH
        ),
        availability_updates=await _list_availability_updates(context, seeker_id),
    )
