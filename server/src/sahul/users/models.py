from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey
from sahul.core.translation import Language


class Role(StrEnum):
    WORKER = auto()
    SEEKER = auto()
    AGENT = auto()


class Skill(StrEnum):
    HELPER = auto()
    KARIGAR = auto()
    FOREMAN = auto()
    SUPERVISOR = auto()


class Verification(StrEnum):
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()


class RejectionReason(StrEnum):
    UNREADABLE = auto()
    WRONG_DOCUMENT = auto()
    NAME_MISMATCH = auto()
    UNMASKED_AADHAAR = auto()


class Level(StrEnum):
    WORKER = auto()
    SUPERVISOR = auto()
    MANAGER = auto()
    CEO = auto()


class PushPlatform(StrEnum):
    ANDROID = auto()
    IOS = auto()


class User(Base):
    """Personal columns are NULL before the first profile and after deletion."""

    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    phone: Mapped[str | None] = mapped_column(unique=True)
    role: Mapped[Role | None]
    name: Mapped[str | None]
    org_name: Mapped[str | None]
    display_name: Mapped[str | None] = mapped_column(
        Computed("coalesce(org_name, name)", persisted=True)
    )
    language: Mapped[Language]
    pin_code: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_platform: Mapped[PushPlatform | None]
    muted_categories: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    created_at: Mapped[datetime]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class WorkerProfile(Base):
    __tablename__ = "worker_profiles"
    __table_args__ = (
        Index(
            "ix_worker_profiles_search",
            "skill",
            "pin_code",
            "is_priority",
            "m_rating",
            "user_id",
            postgresql_include=["available", "verification"],
        ),
        Index(
            "ix_worker_profiles_verification_queue",
            "id_submitted_at",
            postgresql_where=text("verification = 'pending' AND id_submitted_at IS NOT NULL"),
        ),
        Index(
            "ix_worker_profiles_priority", "priority_until", postgresql_where=text("is_priority")
        ),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    skill: Mapped[Skill]
    experience_years: Mapped[int]
    daily_rate: Mapped[int]
    # A copy of the user's PIN code for the search index. NULL keeps a deleted or suspended
    # worker out of searches and alerts.
    pin_code: Mapped[str | None]
    upi_id: Mapped[str | None]
    verification: Mapped[Verification] = mapped_column(server_default=Verification.PENDING)
    rejection_reason: Mapped[RejectionReason | None]
    id_photo_path: Mapped[str | None]
    id_submitted_at: Mapped[datetime | None]
    m_rating: Mapped[float] = mapped_column(server_default="0")
    rating_count: Mapped[int] = mapped_column(server_default="0")
    level: Mapped[Level] = mapped_column(server_default=Level.WORKER)
    completed_days: Mapped[int] = mapped_column(server_default="0")
    available: Mapped[bool] = mapped_column(server_default="true")
    availability_changed_at: Mapped[datetime | None]
    is_priority: Mapped[bool] = mapped_column(server_default="false")
    priority_until: Mapped[datetime | None]

    @property
    def has_id_photo(self) -> bool:
        return self.id_photo_path is not None


class SeekerProfile(Base):
    __tablename__ = "seeker_profiles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    seeker_rating: Mapped[float] = mapped_column(server_default="0")
    rating_count: Mapped[int] = mapped_column(server_default="0")
    on_time_booking_count: Mapped[int] = mapped_column(server_default="0")
    late_booking_count: Mapped[int] = mapped_column(server_default="0")
    # NULL until the seeker has enough completed bookings for the record to be shown.
    on_time_percent: Mapped[int | None]
    pays_on_time: Mapped[bool] = mapped_column(
        Computed("coalesce(on_time_percent >= 90, false)", persisted=True)
    )
