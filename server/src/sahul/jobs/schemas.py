from datetime import date, datetime
from enum import IntEnum, StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from sahul.applications.models import ApplicationStatus
from sahul.core.schemas import Schema
from sahul.core.types import (
    DailyRate,
    Date,
    DisplayName,
    OptionalText,
    TypedNumber,
    create_field_error,
)
from sahul.jobs.models import DurationType, JobStatus
from sahul.users.models import Skill

MAX_SLOTS = 200


def _check_slot_count(slot_count: int) -> int:
    if not 1 <= slot_count <= MAX_SLOTS:
        raise create_field_error("slots_out_of_range")
    return slot_count


SlotCount = Annotated[int, TypedNumber, AfterValidator(_check_slot_count)]


class RadiusKm(IntEnum):
    FIVE = 5
    TEN = 10
    TWENTY_FIVE = 25
    FIFTY = 50


class JobGroup(StrEnum):
    OPEN = auto()
    FILLED = auto()
    PAST = auto()


class JobAction(StrEnum):
    APPLY = auto()
    PREBOOK = auto()
    WITHDRAW = auto()
    EDIT = auto()
    INVITE = auto()
    FEATURE = auto()
    CLOSE = auto()
    CANCEL = auto()
    REPOST = auto()


class JobCreateRequest(Schema):
    id: UUID | None = None
    site_id: UUID
    role: Skill
    duration_type: DurationType
    slots: SlotCount
    start_date: Date
    end_date: Date
    rate_per_day: DailyRate
    description: OptionalText = ""


class JobUpdateRequest(Schema):
    """A field that is omitted or null keeps its value."""

    site_id: UUID | None = None
    role: Skill | None = None
    duration_type: DurationType | None = None
    slots: SlotCount | None = None
    start_date: Date | None = None
    end_date: Date | None = None
    rate_per_day: DailyRate | None = None
    description: OptionalText | None = None
    keep_applications: bool = Field(
        default=False,
        description="Refuse with `edit_withdraws_applications` instead of withdrawing any.",
    )


class InvitationRequest(Schema):
    worker_id: UUID


class InvitationResponse(Schema):
    job_id: UUID
    worker_id: UUID


class JobSummary(Schema):
    id: UUID
    site_id: UUID
    site_name: str
    role: Skill
    duration_type: DurationType
    slots: int
    slots_left: int
    start_date: date
    end_date: date
    rate_per_day: int
    status: JobStatus
    featured: bool
    is_fair_wage: bool


class FeedJob(JobSummary):
    lat: float
    lng: float
    distance_km: float
    match_score: float
    seeker_rating: float
    pays_on_time: bool
    has_applied: bool


class OwnJob(JobSummary):
    featured_until: datetime | None
    booked_count: int
    applicant_count: int = Field(description="Pending applications.")


class JobSite(Schema):
    address: str
    pin_code: str
    locality: str


class JobSeeker(Schema):
    id: UUID
    name: DisplayName
    seeker_rating: float
    rating_count: int
    on_time_percent: int | None
    pays_on_time: bool


class WorkerView(Schema):
    """How the job relates to the worker who reads it."""

    application_id: UUID | None = Field(description="The worker's latest application.")
    application_status: ApplicationStatus | None
    booking_id: UUID | None = Field(description="That application's booking, unless cancelled.")
    is_invited: bool
    has_overlap: bool = Field(description="The worker has another booking on the job's dates.")


class JobDetail(JobSummary):
    description: str
    created_at: datetime
    featured_until: datetime | None
    lat: float
    lng: float
    booked_count: int
    terms_version: int
    day_count: int = Field(description="The days of a booking made today; all, once it is over.")
    total_per_worker: int
    site: JobSite
    seeker: JobSeeker
    actions: list[JobAction]
    distance_km: float | None = Field(default=None, description="For a worker.")
    worker_view: WorkerView | None = None
    application_counts: dict[ApplicationStatus, int] | None = Field(
        default=None, description="For the job's seeker."
    )


class RateRange(Schema):
    low: int
    high: int


class WageGuide(Schema):
    reference_rate: int
    reference_date: date
    local_rates: RateRange | None = Field(description="The middle half of nearby bookings' rates.")
    suggested_rate: int
