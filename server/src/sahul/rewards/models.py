from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey


class RewardType(StrEnum):
    CASHBACK = auto()
    BONUS = auto()
    PAYOUT = auto()


class Reward(Base):
    """An append-only wallet entry. A payout or a downward adjustment has a negative amount."""

    __tablename__ = "rewards"
    __table_args__ = (
        UniqueConstraint("booking_id", "revision"),
        UniqueConstraint("worker_id", "milestone_days"),
        CheckConstraint("amount <> 0", name="nonzero_amount"),
        Index(None, "worker_id", "sequence_number"),
    )

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(Identity())
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[RewardType]
    amount: Mapped[int] = mapped_column(BigInteger)
    # The booking that earned a cashback, or whose settlement paid a bonus.
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"))
    # Cashback only: 0 for the booking's first entry, then one more for each adjustment.
    revision: Mapped[int | None]
    # Cashback only: the wages that the booking's entries up to this one are a share of.
    wage_amount: Mapped[int | None] = mapped_column(BigInteger)
    # Bonus only.
    milestone_days: Mapped[int | None]
    created_at: Mapped[datetime]
