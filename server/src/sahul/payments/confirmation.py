"""What happens to a cash or UPI record after the seeker has made it."""

from uuid import UUID

from sqlalchemy import ColumnElement, update

from sahul.core.context import Context
from sahul.core.errors import ConflictError, InvalidInputError
from sahul.payments.models import FailureReason, Payment, PaymentMethod, PaymentStatus
from sahul.payments.outcomes import lock_payment, mark_failed, mark_paid
from sahul.payments.queries import select_due_follow_ups
from sahul.payments.rules import is_awaiting_worker
from sahul.support.disputes import Dispute, open_disputes
from sahul.support.models import DisputeReason


async def _lock_record(
    context: Context, payment_id: UUID, *conditions: ColumnElement[bool]
) -> Payment:
    payment = await lock_payment(context, Payment.id == payment_id, *conditions)
    if payment.method == PaymentMethod.APP:
        raise ConflictError("payment_not_awaiting")
    return payment


def _require_awaiting(payment: Payment) -> None:
    if not is_awaiting_worker(payment):
        raise ConflictError("payment_not_awaiting")


async def confirm_payment(context: Context, worker_id: UUID, payment_id: UUID) -> None:
    payment = await _lock_record(context, payment_id, Payment.worker_id == worker_id)
    if payment.status != PaymentStatus.PAID:
        _require_awaiting(payment)
        await mark_paid(context, payment)


async def deny_payment(context: Context, worker_id: UUID, payment_id: UUID) -> None:
    payment = await _lock_record(context, payment_id, Payment.worker_id == worker_id)
    if payment.failure_reason != FailureReason.DENIED:
        _require_awaiting(payment)
        await mark_failed(context, payment, FailureReason.DENIED)
        dispute = Dispute(
            worker_id, payment.booking_id, DisputeReason.CASH_NOT_RECEIVED, payment.id
        )
        await open_disputes(context, [dispute])


async def cancel_payment(context: Context, seeker_id: UUID, payment_id: UUID) -> None:
    payment = await _lock_record(context, payment_id, Payment.seeker_id == seeker_id)
    if payment.failure_reason != FailureReason.CANCELLED:
        _require_awaiting(payment)
        await mark_failed(context, payment, FailureReason.CANCELLED)


async def dispute_unconfirmed_payments(context: Context) -> None:
    """The records stay pending, so the worker can still answer while support looks into them."""
    due_ids = select_due_follow_ups(context, Payment.method != PaymentMethod.APP)
    records = await context.session.execute(
        update(Payment)
        .where(Payment.id.in_(due_ids))
        .values(follow_up_at=None)
        .returning(Payment.seeker_id, Payment.booking_id, Payment.id)
        .execution_options(synchronize_session=False)
    )
    disputes = [
        Dispute(seeker_id, booking_id, DisputeReason.CASH_UNCONFIRMED, payment_id)
        for seeker_id, booking_id, payment_id in records
    ]
    await open_disputes(context, disputes)


async def correct_payment_status(context: Context, payment_id: UUID, status: PaymentStatus) -> None:
    """Apply an agent's decision on a cash or UPI record. `status` is PAID or FAILED."""
    if status not in (PaymentStatus.PAID, PaymentStatus.FAILED):
        raise InvalidInputError("field_invalid", field="status")
    payment = await _lock_record(context, payment_id)
    if payment.status == status:
        return
    if status == PaymentStatus.PAID:
        await mark_paid(context, payment)
    else:
        await mark_failed(context, payment, FailureReason.CORRECTED)
