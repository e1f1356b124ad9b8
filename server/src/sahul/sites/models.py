from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey


class Site(Base):
    __tablename__ = "sites"
    __table_args__ = (
        Index(None, "seeker_id", "created_at", "id"),
        CheckConstraint("progress_pct BETWEEN 0 AND 100", name="progress_pct"),
    )

    id: Mapped[UuidPrimaryKey]
    seeker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    address: Mapped[str]
    pin_code: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    # False while the position is only the PIN code's point; check-in is off until then.
    is_position_confirmed: Mapped[bool]
    progress_pct: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]


class Team(Base):
    __tablename__ = "teams"

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), index=True)
    name: Mapped[str]
    created_at: Mapped[datetime]


class Reassignment(Base):
    """A booking worked at `from_site_id` on the dates before `effective_date`."""

    __tablename__ = "reassignments"
    __table_args__ = (Index(None, "from_site_id", "effective_date"),)

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    effective_date: Mapped[date] = mapped_column(primary_key=True)
    from_site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))


class ProgressUpdate(Base):
    __tablename__ = "progress_updates"
    __table_args__ = (
        Index(None, "site_id", "sequence_number"),
        CheckConstraint("pct BETWEEN 0 AND 100", name="pct"),
    )

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    sequence_number: Mapped[int] = mapped_column(Identity())
    note: Mapped[str]
    pct: Mapped[int]
    created_at: Mapped[datetime]
