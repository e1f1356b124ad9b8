from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, Cube, UuidPrimaryKey
from sahul.geo.distance import EARTH_RADIUS_METERS
from sahul.users.models import Skill

# Cartesian coordinates in meters. `ll_to_earth` is avoided because its dumps do not restore.
_POSITION_SQL = (
    f"cube(ARRAY[{EARTH_RADIUS_METERS} * cos(radians(lat)) * cos(radians(lng)), "
    f"{EARTH_RADIUS_METERS} * cos(radians(lat)) * sin(radians(lng)), "
    f"{EARTH_RADIUS_METERS} * sin(radians(lat))])"
)


class DurationType(StrEnum):
    DAILY = auto()
    WEEKLY = auto()
    PROJECT = auto()


class JobStatus(StrEnum):
    OPEN = auto()
    FILLED = auto()
    CLOSED = auto()
    CANCELLED = auto()


# A live job can still be edited, closed or cancelled, and keeps its pending applications.
LIVE_STATUSES = (JobStatus.OPEN, JobStatus.FILLED)


def _define_position_index(name: str, predicate: str, *columns: str) -> Index:
    return Index(
        name, "position", *columns, postgresql_using="gist", postgresql_where=text(predicate)
    )


class Job(Base):
    __tablename__ = "jobs"
    __table_args__ = (
        CheckConstraint("booked_count BETWEEN 0 AND slots", name="not_overbooked"),
        CheckConstraint("start_date <= end_date", name="date_order"),
        Index(None, "seeker_id", "created_at", "id"),
        Index(None, "seeker_id", "status", "created_at", "id"),
        Index("ix_jobs_live", "end_date", postgresql_where=text("status IN ('open', 'filled')")),
        Index("ix_jobs_alert_pending", "created_at", postgresql_where=text("is_alert_pending")),
        Index("ix_jobs_featured_until", "featured_until", postgresql_where=text("featured")),
        _define_position_index("ix_jobs_feed_featured", "status = 'open' AND featured"),
        _define_position_index("ix_jobs_feed_regular", "status = 'open' AND NOT featured"),
        _define_position_index("ix_jobs_booked", "booked_count > 0", "end_date"),
    )

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), index=True)
    seeker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    role: Mapped[Skill]
    duration_type: Mapped[DurationType]
    slots: Mapped[int]
    booked_count: Mapped[int] = mapped_column(server_default="0")
    start_date: Mapped[date]
    end_date: Mapped[date]
    rate_per_day: Mapped[int]
    description: Mapped[str]
    status: Mapped[JobStatus] = mapped_column(server_default=JobStatus.OPEN)
    # Incremented by each edit that a worker must see before being booked.
    terms_version: Mapped[int] = mapped_column(server_default="1")
    # True from the post until the alerts of nearby workers are stored.
    is_alert_pending: Mapped[bool] = mapped_column(server_default="false")
    featured: Mapped[bool] = mapped_column(server_default="false")
    featured_until: Mapped[datetime | None]
    # A copy of the site's position, for the feed's index.
    lat: Mapped[float]
    lng: Mapped[float]
    position: Mapped[Any] = mapped_column(
        Cube, Computed(_POSITION_SQL, persisted=True), deferred=True
    )
    created_at: Mapped[datetime]


class Invitation(Base):
    __tablename__ = "invitations"

    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), primary_key=True)
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime]


class ReferenceRate(Base):
    """An agent's update of a skill's fair-wage reference, which replaces the bundled default."""

    __tablename__ = "reference_rates"

    skill: Mapped[Skill] = mapped_column(primary_key=True)
    rate_per_day: Mapped[int]
    effective_date: Mapped[date]
