from datetime import datetime
from uuid import UUID

from pydantic import Field

from sahul.applications.models import ApplicationKind, ApplicationStatus
from sahul.bookings.models import BookingStatus
from sahul.core.schemas import Schema
from sahul.core.types import DisplayName
from sahul.jobs.schemas import JobSummary
from sahul.users.models import Level, Skill, Verification


class ApplicationRequest(Schema):
    id: UUID | None = None
    terms_version: int | None = Field(
        default=None, description="Of the job as the worker saw it. An outdated one is refused."
    )


class ApplicationResponse(Schema):
    id: UUID
    job_id: UUID
    worker_id: UUID
    kind: ApplicationKind
    status: ApplicationStatus
    created_at: datetime


class OwnApplication(ApplicationResponse):
    job: JobSummary


class Applicant(ApplicationResponse):
    name: DisplayName
    skill: Skill
    is_skill_match: bool
    verification: Verification
    is_priority: bool
    level: Level
    m_rating: float
    rating_count: int
    experience_years: int
    completed_days: int
    daily_rate: int
    distance_km: float | None
    worked_for_you_count: int
    has_overlap: bool = Field(description="The worker has another booking on the job's dates.")
    booking_id: UUID | None
    booking_status: BookingStatus | None
