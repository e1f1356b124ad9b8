"""Reads of a seeker's sites."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, and_, case, cast, func, select

from sahul.applications.models import Application, ApplicationStatus
from sahul.attendance.models import Attendance, Mark
from sahul.bookings.models import Booking, BookingStatus
from sahul.core.context import Context
from sahul.core.pagination import MAX_PAGE_SIZE, PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.jobs.models import Job, JobStatus
from sahul.sites.access import get_site
from sahul.sites.models import Site, Team
from sahul.sites.schemas import (
    Headcount,
    JobOverview,
    LabourCost,
    RoleCost,
    SiteDetail,
    SiteResponse,
    SiteSummary,
)

_IS_WORKED = Attendance.mark.in_((Mark.PRESENT, Mark.HALF))

APPLICANT_COUNT = (
    select(func.count())
    .where(Application.job_id == Job.id, Application.status == ApplicationStatus.PENDING)
    .scalar_subquery()
    .label("applicant_count")
)


async def count_workers_by_site(context: Context, seeker_id: UUID) -> dict[UUID, Headcount]:
    site_id = func.coalesce(Attendance.site_id, Booking.site_id).label("site_id")
    statement = (
        select(
            site_id,
            func.count().label("booked_count"),
            func.count().filter(_IS_WORKED).label("present_count"),
            func.count().filter(Attendance.mark.is_(None)).label("unmarked_count"),
        )
        .select_from(Booking)
        .outerjoin(
            Attendance, and_(Attendance.booking_id == Booking.id, Attendance.date == context.today)
        )
        .where(
            Booking.seeker_id == seeker_id,
            Booking.start_date <= context.today,
            Booking.end_date >= context.today,
            Booking.status != BookingStatus.CANCELLED,
        )
        .group_by(site_id.element)
    )
    rows = await context.session.execute(statement)
    return {row.site_id: Headcount.model_validate(row) for row in rows}


async def summarize_sites(
    context: Context, sites: Sequence[Site], headcounts: dict[UUID, Headcount]
) -> list[SiteSummary]:
    rows = await context.session.execute(
        select(Team.site_id, func.count())
        .where(Team.site_id.in_([site.id for site in sites]))
        .group_by(Team.site_id)
    )
    team_counts = dict(rows.all())
    return [
        SiteSummary(
            **dict(SiteResponse.model_validate(site)),
            team_count=team_counts.get(site.id, 0),
            headcount=headcounts.get(site.id, Headcount()),
        )
        for site in sites
    ]


async def list_sites(context: Context, seeker_id: UUID, page: PageQuery) -> Page[SiteSummary]:
    statement = select(Site).where(Site.seeker_id == seeker_id)
    rows, next_cursor = await fetch_page(context.session, statement, page, Site.created_at, Site.id)
    headcounts = await count_workers_by_site(context, seeker_id)
    items = await summarize_sites(context, [row.Site for row in rows], headcounts)
    return Page(items=items, next_cursor=next_cursor)


async def list_job_overviews(
    context: Context, *conditions: ColumnElement[bool], limit: int
) -> list[JobOverview]:
    """Jobs with the most waiting applicants come first."""
    statement = (
        select(
            Job.id,
            Site.name.label("site_name"),
            Job.role,
            Job.status,
            Job.slots,
            Job.booked_count,
            Job.start_date,
            Job.end_date,
            APPLICANT_COUNT,
        )
        .join(Site, Site.id == Job.site_id)
        .where(*conditions)
        .order_by(APPLICANT_COUNT.desc(), Job.start_date, Job.id)
        .limit(limit)
    )
    return [JobOverview.model_validate(row) for row in await context.session.execute(statement)]


async def _calculate_labour_cost(context: Context, site_id: UUID) -> LabourCost:
    half_day_count = func.sum(case((Attendance.mark == Mark.PRESENT, 2), else_=1))
    # Summed first, so that a booking is looked up once instead of once per day.
    totals = (
        select(Attendance.booking_id, half_day_count.label("half_day_count"))
        .where(Attendance.site_id == site_id, _IS_WORKED)
        .group_by(Attendance.booking_id)
        .subquery()
    )
    statement = (
        select(Booking.role, Booking.rate_per_day, cast(func.sum(totals.c.half_day_count), Integer))
        .join(totals, totals.c.booking_id == Booking.id)
        .group_by(Booking.role, Booking.rate_per_day)
        .order_by(Booking.rate_per_day, Booking.role)
    )
    lines = [
        RoleCost(role=role, rate_per_day=rate, days=half_days / 2, amount=rate * half_days // 2)
        for role, rate, half_days in await context.session.execute(statement)
    ]
    return LabourCost(amount=sum(line.amount for line in lines), lines=lines)


async def get_site_detail(context: Context, seeker_id: UUID, site_id: UUID) -> SiteDetail:
    site = await get_site(context, seeker_id, site_id)
    headcounts = await count_workers_by_site(context, seeker_id)
    [summary] = await summarize_sites(context, [site], headcounts)
    return SiteDetail(
        **dict(summary),
        labour_cost=await _calculate_labour_cost(context, site_id),
        jobs=await list_job_overviews(
            context,
            Job.site_id == site_id,
            Job.status.in_((JobStatus.OPEN, JobStatus.FILLED)),
            limit=MAX_PAGE_SIZE,
        ),
    )
