import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from sahul.adapters.payment_service import ProviderStatus
from sahul.attendance.models import Mark
from sahul.core.schemas import Schema
from sahul.core.types import Amount, DisplayName, Line
from sahul.payments.models import FailureReason, PaymentMethod, PaymentStatus
from sahul.users.models import Skill

MAX_PAY_RUN_SIZE = 500

PaymentAction = Literal["checkout", "confirm", "deny", "cancel"]
PaymentGroup = Literal["pending", "settled"]


class PaymentRequest(Schema):
    id: UUID | None = None
    booking_id: UUID
    method: PaymentMethod = PaymentMethod.APP
    amount: Amount | None = Field(None, description="Defaults to the amount due less pending.")
    allow_advance: bool = Field(False, description="Required for an amount above that default.")


class PaymentResponse(Schema):
    id: UUID
    booking_id: UUID
    amount: int
    method: PaymentMethod
    status: PaymentStatus
    failure_reason: FailureReason | None
    provider_ref: str | None
    checkout_url: str | None
    receipt_no: str | None
    created_at: dt.datetime
    paid_at: dt.datetime | None
    worker_name: DisplayName
    seeker_name: DisplayName
    site_name: str
    actions: list[PaymentAction]


class WebhookEvent(Schema):
    provider_ref: Line
    status: ProviderStatus


class PayRunItem(Schema):
    booking_id: UUID
    amount: Amount


class PayRunRequest(Schema):
    id: UUID | None = None
    method: Literal["cash", "upi"]
    items: Annotated[list[PayRunItem], Field(min_length=1, max_length=MAX_PAY_RUN_SIZE)]


class PayRunResponse(Schema):
    id: UUID
    payment_count: int
    total_amount: int


class WageBalance(Schema):
    """The arithmetic of one booking. Both sides get the same figures."""

    booking_id: UUID
    worker_name: DisplayName
    seeker_name: DisplayName
    site_id: UUID
    site_name: str
    role: Skill
    start_date: dt.date
    end_date: dt.date
    rate_per_day: int
    half_day_rate: int
    present_days: int
    half_days: int
    present_amount: int
    half_amount: int
    earned_amount: int
    paid_amount: int
    pending_amount: int
    amount_due: int
    advance_amount: int
    payable_amount: int
    overdue_days: int


class BookingWages(WageBalance):
    payment_limit: int
    # The methods that the reader may pay with now; empty for the worker.
    methods: list[PaymentMethod]
    upi_id: str | None
    pending_checkout_id: UUID | None


class PayRunPreview(Schema):
    items: list[WageBalance]
    # More than `len(items)` when the site needs a further run.
    total_count: int


class WageSummary(Schema):
    amount_due: int
    due_count: int
    worker_count: int
    overdue_count: int
    pending_amount: int
    pending_count: int


class SiteWages(Schema):
    id: UUID
    name: str
    amount_due: int
    due_count: int
    worker_count: int
    payable_amount: int
    payable_count: int
    overdue_count: int
    pending_count: int


class WageOverview(WageSummary):
    sites: list[SiteWages]


class Earnings(Schema):
    received_amount: int
    pending_amount: int
    pending_count: int
    amount_due: int
    due_count: int


class LedgerEntry(Schema):
    """A day's mark, or a payment."""

    id: UUID
    date: dt.date
    mark: Mark | None
    method: PaymentMethod | None
    status: PaymentStatus | None
    failure_reason: FailureReason | None
    amount: int
    # Earned less paid after this entry; negative for an advance.
    balance: int


class ReceiptResponse(Schema):
    payment_id: UUID
    booking_id: UUID
    receipt_no: str
    amount: int
    method: PaymentMethod
    status: PaymentStatus
    failure_reason: FailureReason | None
    paid_at: dt.datetime
    worker_name: DisplayName
    seeker_name: DisplayName
    site_name: str
    role: Skill
    start_date: dt.date
    end_date: dt.date
    rate_per_day: int
    present_days: int
    half_days: int
    amount_due: int
    advance_amount: int
    verification_url: str


class PublicReceipt(Schema):
    receipt_no: str
    amount: int
    status: PaymentStatus
    paid_at: dt.datetime
    worker_name: DisplayName
    seeker_name: DisplayName
