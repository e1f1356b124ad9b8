"""Moves a payment to its outcome. Every function but `lock_payment` needs the booking's lock."""

import secrets

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert

from sahul.bookings.access import lock_bookings
from sahul.bookings.models import Booking
from sahul.bookings.settlement import settle_bookings
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.notifications.service import store_alerts
from sahul.payments.alerts import build_seeker_alert, build_worker_alert
from sahul.payments.models import FailureReason, Payment, PaymentStatus, Receipt, ReceiptCounter
from sahul.payments.rules import format_receipt_number
from sahul.sites.models import Site

PUBLIC_TOKEN_BYTES = 16


async def lock_payment(context: Context, *conditions: ColumnElement[bool]) -> Payment:
    """Lock the booking of the payment that matches `conditions`, and return the payment."""
    payment = await context.session.scalar(select(Payment).where(*conditions))
    if payment is None:
        raise NotFoundError
    await lock_bookings(context, [payment.booking_id])
    # Another transaction may have changed the payment while this one waited for the lock.
    await context.session.refresh(payment)
    return payment


async def _allocate_receipt_number(context: Context) -> str:
    statement = (
        insert(ReceiptCounter)
        .values(date=context.today, last_number=1)
        .on_conflict_do_update(
            index_elements=["date"], set_={"last_number": ReceiptCounter.last_number + 1}
        )
        .returning(ReceiptCounter.last_number)
    )
    number = (await context.session.execute(statement)).scalar_one()
    return format_receipt_number(context.today, number)


async def _issue_receipt(context: Context, payment: Payment) -> None:
    statement = select(Booking, Site.name).join(Site, Site.id == payment.site_id)
    result = await context.session.execute(statement.where(Booking.id == payment.booking_id))
    booking, site_name = result.one()
    balance = booking.earned_amount - booking.paid_amount - payment.amount
    payment.receipt_no = await _allocate_receipt_number(context)
    payment.paid_at = context.now
    context.session.add(
        Receipt(
            payment_id=payment.id,
            public_token=secrets.token_urlsafe(PUBLIC_TOKEN_BYTES),
            site_name=site_name,
            role=booking.role,
            start_date=booking.start_date,
            end_date=booking.end_date,
            rate_per_day=booking.rate_per_day,
            present_days=booking.present_days,
            half_days=booking.half_days,
            amount_due=max(balance, 0),
            advance_amount=max(-balance, 0),
        )
    )


async def _save_outcome(
    context: Context, payment: Payment, status: PaymentStatus, reason: FailureReason | None = None
) -> None:
    payment.status = status
    payment.failure_reason = reason
    payment.follow_up_at = None
    await settle_bookings(context, [payment.booking_id])


async def mark_paid(context: Context, payment: Payment) -> None:
    # A payment that an agent voided and then restored keeps its first receipt.
    if payment.receipt_no is None:
        await _issue_receipt(context, payment)
    await _save_outcome(context, payment, PaymentStatus.PAID)
    await store_alerts(
        context,
        [
            build_worker_alert(payment, "payment_received"),
            build_seeker_alert(payment, "payment_paid"),
        ],
    )


async def mark_failed(context: Context, payment: Payment, reason: FailureReason) -> None:
    await _save_outcome(context, payment, PaymentStatus.FAILED, reason)
    alerts_by_reason = {
        FailureReason.DECLINED: [build_seeker_alert(payment, "payment_failed")],
        FailureReason.DENIED: [build_seeker_alert(payment, "payment_denied")],
        FailureReason.CANCELLED: [build_worker_alert(payment, "payment_cancelled")],
        FailureReason.CORRECTED: [
            build_worker_alert(payment, "payment_voided"),
            build_seeker_alert(payment, "payment_voided"),
        ],
    }
    await store_alerts(context, alerts_by_reason[reason])


async def mark_refunded(context: Context, payment: Payment) -> None:
    await _save_outcome(context, payment, PaymentStatus.REFUNDED)
    await store_alerts(
        context,
        [
            build_worker_alert(payment, "payment_refunded"),
            build_seeker_alert(payment, "payment_refunded"),
        ],
    )
