from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from sahul.core.schemas import Schema
from sahul.core.types import DisplayName, Latitude, Line, Longitude, OptionalText, Text, TypedNumber
from sahul.geo.schemas import PinCode
from sahul.geo.service import get_pin_area
from sahul.jobs.models import JobStatus
from sahul.users.models import Skill

MAX_MEMBER_BATCH_SIZE = 200


class SiteRequest(Schema):
    id: UUID | None = None
    name: Line
    address: Text
    pin_code: PinCode
    lat: Latitude | None = Field(default=None, description="With `lng`, confirms the position.")
    lng: Longitude | None = None


class SiteChangeRequest(Schema):
    """An omitted field keeps its value. A new PIN code without coordinates resets the position."""

    name: Line | None = None
    address: Text | None = None
    pin_code: PinCode | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None


class SiteResponse(Schema):
    id: UUID
    seeker_id: UUID
    name: str
    address: str
    pin_code: str
    lat: float
    lng: float
    is_position_confirmed: bool
    progress_pct: int
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def locality(self) -> str:
        return get_pin_area(self.pin_code).locality


class Headcount(Schema):
    """Today's workers. A half day counts as present."""

    booked_count: int = 0
    present_count: int = 0
    unmarked_count: int = 0


class SiteSummary(SiteResponse):
    team_count: int
    headcount: Headcount


class JobOverview(Schema):
    id: UUID
    site_name: str
    role: Skill
    status: JobStatus
    slots: int
    booked_count: int
    start_date: date
    end_date: date
    applicant_count: int = Field(description="Pending applications.")


class RoleCost(Schema):
    role: Skill
    rate_per_day: int
    days: float
    amount: int


class LabourCost(Schema):
    amount: int
    lines: list[RoleCost]


class SiteDetail(SiteSummary):
    labour_cost: LabourCost
    jobs: list[JobOverview]


class SiteProgress(Schema):
    """What the site's workers and the seeker's followers see of it."""

    id: UUID
    name: str
    progress_pct: int
    seeker_id: UUID
    seeker_name: DisplayName
    can_post: bool


class ProgressRequest(Schema):
    id: UUID | None = None
    note: OptionalText = ""
    pct: Annotated[int, Field(ge=0, le=100), TypedNumber]


class ProgressResponse(Schema):
    id: UUID
    site_id: UUID
    note: str
    pct: int
    created_at: datetime


class TeamRequest(Schema):
    id: UUID | None = None
    site_id: UUID
    name: Line


class TeamChangeRequest(Schema):
    name: Line | None = None
    lead_booking_id: UUID | None = Field(
        default=None, description="Omit to keep the current lead; null removes it."
    )


class MembersRequest(Schema):
    booking_ids: list[UUID] = Field(min_length=1, max_length=MAX_MEMBER_BATCH_SIZE)


class TeamSummary(Schema):
    id: UUID
    site_id: UUID
    site_name: str
    name: str
    member_count: int
    lead_name: str | None


class TeamMember(Schema):
    booking_id: UUID
    worker_id: UUID
    name: DisplayName
    role: Skill
    start_date: date
    end_date: date
    is_team_lead: bool


class TeamCandidate(TeamMember):
    site_id: UUID
    site_name: str
    team_name: str | None


class TeamDetail(TeamSummary):
    members: list[TeamMember]
