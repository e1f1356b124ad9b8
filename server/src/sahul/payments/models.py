from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey


class PaymentMethod(StrEnum):
    APP = auto()
    UPI = auto()
    CASH = auto()


class PaymentStatus(StrEnum):
    CREATED = auto()
    PENDING = auto()
    PAID = auto()
    FAILED = auto()
    REFUNDED = auto()


class Payment(Base):
    __tablename__ = "payments"
    __table_args__ = (CheckConstraint("amount > 0", name="positive_amount"),)

    id: Mapped[UuidPrimaryKey]
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    seeker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    amount: Mapped[int] = mapped_column(BigInteger)
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    provider_ref: Mapped[str | None] = mapped_column(unique=True)
    receipt_no: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    paid_at: Mapped[datetime | None]
