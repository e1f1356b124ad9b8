import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey


class Mark(StrEnum):
    PRESENT = auto()
    HALF = auto()
    ABSENT = auto()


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
    marked_at: Mapped[dt.datetime | None]
    check_in_lat: Mapped[float | None]
    check_in_lng: Mapped[float | None]
    check_in_at: Mapped[dt.datetime | None]
