from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from sahul.core.schemas import Schema
from sahul.core.types import DisplayName
from sahul.geo.service import get_pin_area
from sahul.users.models import Level, Skill, Verification


def _get_locality(pin_code: str | None) -> str | None:
    return pin_code and get_pin_area(pin_code).locality


# Read from the source's `pin_code`, which a public profile does not expose.
Locality = Annotated[str | None, BeforeValidator(_get_locality), Field(validation_alias="pin_code")]


class WorkerCard(Schema):
    id: UUID
    name: DisplayName
    locality: Locality
    skill: Skill
    experience_years: int
    daily_rate: int
    verification: Verification
    m_rating: float
    rating_count: int
    level: Level
    completed_days: int
    available: bool
    is_priority: bool
    can_invite: bool
    hired_count: int = Field(description="Completed bookings with the requesting seeker.")


class NearbyWorker(WorkerCard):
    distance_km: float


class RehireJob(Schema):
    id: UUID
    role: Skill
    start_date: date
    end_date: date


class PastWorker(WorkerCard):
    last_job_id: UUID
    last_worked_date: date
    rehire_job: RehireJob | None = Field(
        description="The seeker's newest open job in the worker's last role, on free dates."
    )


class HistoryEntry(Schema):
    id: UUID
    role: Skill
    seeker_name: DisplayName
    locality: Locality
    start_date: date
    end_date: date
    days: float
    stars: int | None


class SeekerCard(Schema):
    id: UUID
    name: DisplayName
    locality: Locality
    created_at: datetime
    seeker_rating: float
    rating_count: int
    on_time_percent: int | None
    pays_on_time: bool
    is_following: bool
    can_follow: bool


class AvailabilityRequest(Schema):
    available: bool


class AvailabilityChange(Schema):
    worker_id: UUID
    available: bool
    changed_at: datetime
