from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey


class Product(StrEnum):
    PRIORITY_LISTING = auto()
    FEATURED_JOB = auto()


class PurchaseStatus(StrEnum):
    # Paid for, but its job was no longer open. It starts when the seeker picks another job.
    PENDING = auto()
    PAID = auto()


class Purchase(Base):
    __tablename__ = "purchases"
    __table_args__ = (Index(None, "user_id", "sequence_number"),)

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    product: Mapped[Product]
    target_id: Mapped[UUID | None] = mapped_column(ForeignKey("jobs.id"))
    status: Mapped[PurchaseStatus]
    transaction_id: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
