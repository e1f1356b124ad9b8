from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from sahul.bookings.models import BookingStatus
from sahul.core.schemas import Schema
from sahul.core.types import DisplayName
from sahul.users.models import Skill


class BookingAction(StrEnum):
    CANCEL = auto()
    CLOSE = auto()


class BookingPeriod(StrEnum):
    CURRENT = auto()
    PAST = auto()


class BookingSummary(Schema):
    id: UUID
    job_id: UUID
    worker_id: UUID
    worker_name: DisplayName
    seeker_id: UUID
    seeker_name: DisplayName
    site_id: UUID
    site_name: str
    team_id: UUID | None
    status: BookingStatus
    role: Skill
    rate_per_day: int
    start_date: date
    end_date: date
    completed_at: datetime | None
    present_days: int
    half_days: int
    unmarked_days: int = Field(description="Dates before today that have no mark.")
    earned_amount: int
    paid_amount: int
    pending_amount: int
    advance_amount: int
    amount_due: int


class BookingDetail(BookingSummary):
    site_address: str
    site_lat: float
    site_lng: float
    is_site_position_confirmed: bool
    team_name: str | None
    is_team_lead: bool
    other_party_phone: str | None = Field(description="Null once the booking is cancelled.")
    actions: list[BookingAction]
