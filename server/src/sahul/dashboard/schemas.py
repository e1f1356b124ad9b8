from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from sahul.core.schemas import Schema
from sahul.core.types import DisplayName
from sahul.payments.schemas import WageSummary
from sahul.sites.schemas import Headcount, JobOverview, SiteSummary
from sahul.users.models import Skill


class WorkerAvailability(Schema):
    worker_id: UUID
    name: DisplayName
    skill: Skill
    available: bool
    changed_at: datetime


class Totals(Schema):
    site_count: int
    open_job_count: int
    applicant_count: int = Field(description="Pending applications to open jobs.")
    has_posted_job: bool
    has_hired: bool


class Dashboard(Totals):
    today: date
    wages: WageSummary
    headcount: Headcount
    sites: list[SiteSummary]
    open_jobs: list[JobOverview]
    availability_updates: list[WorkerAvailability]
