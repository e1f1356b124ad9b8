"""Lists of jobs, other than the feed."""

from uuid import UUID

from sqlalchemy import func, select

from sahul.applications.models import Application, ApplicationStatus
from sahul.core.context import Context
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.jobs.models import Job, JobStatus
from sahul.jobs.schemas import JobGroup, JobSummary, OwnJob
from sahul.jobs.wages import IS_FAIR_WAGE
from sahul.sites.models import Site

# The fields of `JobSummary`, for a statement that joins `Site`.
SUMMARY_COLUMNS = (
    Job.id,
    Job.site_id,
    Site.name.label("site_name"),
    Job.role,
    Job.duration_type,
    Job.slots,
    (Job.slots - Job.booked_count).label("slots_left"),
    Job.start_date,
    Job.end_date,
    Job.rate_per_day,
    Job.status,
    Job.featured,
    IS_FAIR_WAGE.label("is_fair_wage"),
)

_STATUSES_BY_GROUP = {
    JobGroup.OPEN: [JobStatus.OPEN],
    JobGroup.FILLED: [JobStatus.FILLED],
    JobGroup.PAST: [JobStatus.CLOSED, JobStatus.CANCELLED],
}

_APPLICANT_COUNT = (
    select(func.count())
    .where(Application.job_id == Job.id, Application.status == ApplicationStatus.PENDING)
    .label("applicant_count")
)


async def list_own_jobs(
    context: Context, seeker_id: UUID, group: JobGroup, page: PageQuery
) -> Page[OwnJob]:
    statement = (
        select(*SUMMARY_COLUMNS, Job.featured_until, Job.booked_count, _APPLICANT_COUNT)
        .join_from(Job, Site)
        .where(Job.seeker_id == seeker_id, Job.status.in_(_STATUSES_BY_GROUP[group]))
    )
    rows, next_cursor = await fetch_page(context.session, statement, page, Job.created_at, Job.id)
    return Page(items=[OwnJob.model_validate(row) for row in rows], next_cursor=next_cursor)


async def list_open_jobs(context: Context, seeker_id: UUID, page: PageQuery) -> Page[JobSummary]:
    statement = (
        select(*SUMMARY_COLUMNS)
        .join_from(Job, Site)
        .where(Job.seeker_id == seeker_id, Job.status == JobStatus.OPEN)
    )
    rows, next_cursor = await fetch_page(context.session, statement, page, Job.created_at, Job.id)
    return Page(items=[JobSummary.model_validate(row) for row in rows], next_cursor=next_cursor)
