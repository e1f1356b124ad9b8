from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey
from sahul.users.models import Skill

# Rates are whole rupees, so half a day's rate is whole paise.
_EARNED_SQL = "rate_per_day::bigint * (2 * present_days + half_days) / 2"


class BookingStatus(StrEnum):
    UPCOMING = auto()
    ACTIVE = auto()
    COMPLETED = auto()
    CANCELLED = auto()


UNFINISHED_STATUSES = (BookingStatus.UPCOMING, BookingStatus.ACTIVE)


class Booking(Base):
    __tablename__ = "bookings"
    __table_args__ = (
        ExcludeConstraint(
            ("worker_id", "="),
            (text("daterange(start_date, end_date, '[]')"), "&&"),
            where=text("status <> 'cancelled'"),
            name="ex_bookings_no_overlap",
        ),
        CheckConstraint("start_date <= end_date", name="date_order"),
        Index(None, "worker_id", "start_date", "id"),
        Index(None, "seeker_id", "start_date", "id"),
        Index(None, "seeker_id", "end_date"),
        Index(None, "status", "start_date"),
        Index(None, "status", "end_date"),
        Index(None, "site_id", "end_date"),
        Index("ix_bookings_due", "seeker_id", "end_date", postgresql_where=text("is_due")),
    )

    id: Mapped[UuidPrimaryKey]
    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id"), unique=True)
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"), index=True)
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    seeker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The current site, which differs from the job's after a reassignment.
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id"), index=True)
    is_team_lead: Mapped[bool] = mapped_column(server_default="false")
    status: Mapped[BookingStatus]
    role: Mapped[Skill]
    rate_per_day: Mapped[int]
    start_date: Mapped[date]
    end_date: Mapped[date]
    created_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]

    # Totals of the attendance and payment rows, kept current by `bookings.ledger`.
    present_days: Mapped[int] = mapped_column(server_default="0")
    half_days: Mapped[int] = mapped_column(server_default="0")
    paid_amount: Mapped[int] = mapped_column(BigInteger, server_default="0")
    pending_amount: Mapped[int] = mapped_column(BigInteger, server_default="0")
    earned_amount: Mapped[int] = mapped_column(BigInteger, Computed(_EARNED_SQL, persisted=True))
    amount_due: Mapped[int] = mapped_column(
        BigInteger, Computed(f"greatest({_EARNED_SQL} - paid_amount, 0)", persisted=True)
    )
    # Indexed in place of `amount_due`, so that a day's mark changes no indexed value and
    # PostgreSQL can update the row without touching its indexes.
    is_due: Mapped[bool] = mapped_column(Computed(f"{_EARNED_SQL} > paid_amount", persisted=True))
    advance_amount: Mapped[int] = mapped_column(
        BigInteger, Computed(f"greatest(paid_amount - {_EARNED_SQL}, 0)", persisted=True)
    )

    @hybrid_property
    def worked_days(self) -> float:
        return self.present_days + self.half_days / 2
