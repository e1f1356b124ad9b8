from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (
        UniqueConstraint("booking_id", "from_user_id"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),
        Index(None, "to_user_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"))
    from_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    to_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    stars: Mapped[int]
    comment: Mapped[str | None]
    created_at: Mapped[datetime]


class RatingTally(Base):
    """How many ratings of `stars` a user has received, so that no mean scans the ratings."""

    __tablename__ = "rating_tallies"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    stars: Mapped[int] = mapped_column(primary_key=True)
    rating_count: Mapped[int]
