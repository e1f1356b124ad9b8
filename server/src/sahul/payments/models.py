import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey
from sahul.users.models import Skill


class PaymentMethod(StrEnum):
    APP = auto()
    UPI = auto()
    CASH = auto()


class PaymentStatus(StrEnum):
    # No checkout link has been handed out, so no money can move and nothing is reserved.
    CREATED = auto()
    PENDING = auto()
    PAID = auto()
    FAILED = auto()
    REFUNDED = auto()


class FailureReason(StrEnum):
    DECLINED = auto()
    CANCELLED = auto()
    DENIED = auto()
    CORRECTED = auto()


class Payment(Base):
    """Its status changes only under the lock of its booking."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount > 0", name="positive_amount"),
        Index(None, "worker_id", "created_at", "id"),
        Index(None, "seeker_id", "created_at", "id"),
        Index(None, "site_id", "created_at", "id"),
        Index(
            "ix_payments_seeker_pending", "seeker_id", postgresql_where=text("status = 'pending'")
        ),
        Index(
            "ix_payments_one_pending_checkout",
            "booking_id",
            unique=True,
            postgresql_where=text("method = 'app' AND status = 'pending'"),
        ),
        Index(None, "follow_up_at", postgresql_where=text("follow_up_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), index=True)
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    seeker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The booking's site when the payment was made.
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"))
    pay_run_id: Mapped[UUID | None] = mapped_column(index=True)
    amount: Mapped[int] = mapped_column(BigInteger)
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    failure_reason: Mapped[FailureReason | None]
    provider_ref: Mapped[str | None] = mapped_column(unique=True)
    checkout_url: Mapped[str | None]
    receipt_no: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[dt.datetime]
    paid_at: Mapped[dt.datetime | None]
    # When a payment that is still pending is reconciled (app) or becomes a dispute (cash, UPI).
    follow_up_at: Mapped[dt.datetime | None]


class Receipt(Base):
    """The booking's figures at the moment of payment. People's names are joined when it is read."""

    __tablename__ = "receipts"

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), primary_key=True)
    public_token: Mapped[str] = mapped_column(unique=True)
    site_name: Mapped[str]
    role: Mapped[Skill]
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
    rate_per_day: Mapped[int]
    present_days: Mapped[int]
    half_days: Mapped[int]
    amount_due: Mapped[int] = mapped_column(BigInteger)
    advance_amount: Mapped[int] = mapped_column(BigInteger)


class ReceiptCounter(Base):
    """A row instead of a sequence, because a rollback must leave no gap."""

    __tablename__ = "receipt_counters"

    date: Mapped[dt.date] = mapped_column(primary_key=True)
    last_number: Mapped[int]


class WagePunctuality(Base):
    """What a completed booking currently adds to the counters on its seeker's profile."""

    __tablename__ = "wage_punctuality"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    # NULL while the booking has earned nothing, or is unpaid within the grace period.
    is_on_time: Mapped[bool | None]
