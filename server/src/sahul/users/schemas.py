import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from sahul.core.schemas import Schema
from sahul.core.translation import Language
from sahul.core.types import (
    DailyRate,
    Line,
    OptionalLine,
    TypedNumber,
    create_field_error,
)
from sahul.geo.schemas import PinCode
from sahul.notifications.models import Category
from sahul.users.models import Level, PushPlatform, RejectionReason, Role, Skill, Verification

_UPI_ID = re.compile(r"[a-z0-9._-]{2,}@[a-z][a-z0-9.]+")


def _parse_upi_id(text: str) -> str:
    upi_id = text.replace(" ", "").lower()
    if upi_id and not _UPI_ID.fullmatch(upi_id):
        raise create_field_error("upi_id_invalid")
    return upi_id


class WorkerProfileRequest(Schema):
    name: Line
    skill: Skill
    experience_years: Annotated[int, Field(ge=0, le=60), TypedNumber]
    daily_rate: DailyRate
    pin_code: PinCode
    upi_id: Annotated[OptionalLine, AfterValidator(_parse_upi_id)] | None = Field(
        default=None, description="Omit to keep the current one; null or empty removes it."
    )


class SeekerProfileRequest(Schema):
    name: Line
    org_name: OptionalLine | None = None
    pin_code: PinCode


class PreferencesRequest(Schema):
    language: Language | None = None
    muted_categories: Annotated[list[Category], Field(max_length=len(Category))] | None = None


class PushTokenRequest(Schema):
    token: str = Field(max_length=1000, pattern=r"^[\x21-\x7e]+$")
    platform: PushPlatform


class OwnWorkerProfile(Schema):
    skill: Skill
    experience_years: int
    daily_rate: int
    upi_id: str | None
    verification: Verification
    rejection_reason: RejectionReason | None
    has_id_photo: bool
    m_rating: float
    rating_count: int
    level: Level
    completed_days: int
    available: bool
    priority_until: datetime | None


class OwnSeekerProfile(Schema):
    org_name: str | None
    seeker_rating: float
    rating_count: int


class UserResponse(Schema):
    id: UUID
    phone: str | None
    role: Role | None
    name: str | None
    display_name: str | None
    language: Language
    pin_code: str | None
    locality: str | None
    lat: float | None
    lng: float | None
    muted_categories: list[Category]
    created_at: datetime
    worker_profile: OwnWorkerProfile | None
    seeker_profile: OwnSeekerProfile | None
