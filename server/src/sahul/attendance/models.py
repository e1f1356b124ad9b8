import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey


class Mark(StrEnum):
    PRESENT = auto()
    HALF = auto()
    ABSENT = auto()


class ChangeSource(StrEnum):
    CHECK_IN = auto()
    SEEKER = auto()
    AGENT = auto()


class Attendance(Base):
    __tablename__ = "attendance"
    __table_args__ = (UniqueConstraint("booking_id", "date"), Index(None, "site_id", "date"))

    id: Mapped[UuidPrimaryKey]
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"))
    # The site of that day, which a later reassignment does not change.
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    date: Mapped[dt.date]
    # NULL for a late check-in that the seeker has not confirmed; it earns nothing.
    mark: Mapped[Mark | None]
    # When a seeker or an agent made the mark, by the server's clock and by their device's.
    # Both are NULL for a mark that a check-in prefilled.
    marked_at: Mapped[dt.datetime | None]
    device_marked_at: Mapped[dt.datetime | None]
    check_in_lat: Mapped[float | None]
    check_in_lng: Mapped[float | None]
    check_in_at: Mapped[dt.datetime | None]
    check_in_distance_meters: Mapped[int | None]


class AttendanceChange(Base):
    """One row for every mark that was applied, also when it repeated the previous one."""

    __tablename__ = "attendance_changes"
    __table_args__ = (Index(None, "booking_id", "date"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"))
    date: Mapped[dt.date]
    previous_mark: Mapped[Mark | None]
    mark: Mapped[Mark]
    source: Mapped[ChangeSource]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    marked_at: Mapped[dt.datetime]
    device_marked_at: Mapped[dt.datetime]
