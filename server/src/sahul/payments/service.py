"""Creates payments: one through the payment service, or cash and UPI records."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

import structlog
from sqlalchemy import select

from sahul.adapters.payment_service import Payee, PaymentServiceError, ProviderPayment
from sahul.bookings.access import lock_booking, lock_bookings
from sahul.bookings.ledger import add_pending_amounts
from sahul.bookings.models import Booking
from sahul.bookings.settlement import settle_bookings
from sahul.core.context import Context
from sahul.core.errors import ConflictError, InvalidInputError, NotFoundError, UnavailableError
from sahul.core.idempotency import insert_once
from sahul.core.row_arrays import build_bulk_insert
from sahul.notifications.service import store_alerts
from sahul.payments.alerts import build_worker_alert
from sahul.payments.models import Payment, PaymentMethod, PaymentStatus
from sahul.payments.queries import find_checkout
from sahul.payments.rules import (
    CONFIRMATION_PERIOD,
    get_payable_amount,
    has_started,
    resolve_amount,
)
from sahul.payments.schemas import PaymentRequest, PayRunRequest, PayRunResponse
from sahul.users.models import User, WorkerProfile

logger = structlog.get_logger()

FIRST_RECONCILIATION_DELAY = timedelta(minutes=2)


def _build_columns(
    context: Context, booking: Booking, method: PaymentMethod, amount: int
) -> dict[str, Any]:
    is_checkout = method == PaymentMethod.APP
    return {
        "worker_id": booking.worker_id,
        "seeker_id": booking.seeker_id,
        "site_id": booking.site_id,
        "amount": amount,
        "method": method,
        "status": PaymentStatus.CREATED if is_checkout else PaymentStatus.PENDING,
        "created_at": context.now,
        "follow_up_at": None if is_checkout else context.now + CONFIRMATION_PERIOD,
    }


async def _announce_records(context: Context, payments: Sequence[Payment]) -> None:
    """Count new cash or UPI `payments` as pending, and ask their workers to confirm them."""
    # A pending amount affects no reward and no punctuality, so the bookings need no settlement.
    await add_pending_amounts(context, {payment.booking_id: payment.amount for payment in payments})
    user_ids = [id_ for payment in payments for id_ in (payment.worker_id, payment.seeker_id)]
    context.publish_change(user_ids, "bookings", "payments", "dashboard")
    await store_alerts(
        context, [build_worker_alert(payment, "payment_recorded") for payment in payments]
    )


async def _request_checkout(context: Context, payment: Payment) -> ProviderPayment:
    """Commit, which releases the booking's lock, and call the payment service."""
    payment_service = context.adapters.payment_service
    if payment_service is None:
        raise ConflictError("payment_service_missing")
    statement = select(User.name, WorkerProfile.upi_id).join(WorkerProfile)
    name, upi_id = (
        await context.session.execute(statement.where(User.id == payment.worker_id))
    ).one()
    if name is None:
        raise ConflictError("payee_deleted")
    await context.commit()
    try:
        payee = Payee(payment.worker_id, name, upi_id)
        return await payment_service.create_payment(payment.id, payment.amount, payee)
    except PaymentServiceError as error:
        logger.warning("payment service failed", reason=str(error))
        raise UnavailableError("payment_service_unavailable") from None


async def _open_checkout(context: Context, payment: Payment, request: PaymentRequest) -> Payment:
    provider_payment = await _request_checkout(context, payment)

    # The booking was unlocked during the call, so every check is repeated.
    booking = await lock_booking(context, payment.seeker_id, payment.booking_id)
    await context.session.refresh(payment)
    if payment.status != PaymentStatus.CREATED:
        return payment
    if pending_payment := await find_checkout(context, booking.id, PaymentStatus.PENDING):
        return pending_payment
    if payment.amount != resolve_amount(
        booking, request.amount, allow_advance=request.allow_advance
    ):
        raise ConflictError("amount_due_changed")

    payment.status = PaymentStatus.PENDING
    payment.provider_ref = provider_payment.provider_ref
    payment.checkout_url = provider_payment.checkout_url
    payment.created_at = context.now
    payment.follow_up_at = context.now + FIRST_RECONCILIATION_DELAY
    await settle_bookings(context, [booking.id])
    return payment


def _is_retry(request: PaymentRequest, payment: Payment) -> bool:
    return (
        request.booking_id == payment.booking_id
        and request.method == payment.method
        and request.amount in (None, payment.amount)
    )


async def create_payment(context: Context, seeker_id: UUID, request: PaymentRequest) -> Payment:
    booking = await lock_booking(context, seeker_id, request.booking_id)
    if request.id and (payment := await context.session.get(Payment, request.id)):
        if not _is_retry(request, payment):
            raise ConflictError("payment_id_in_use")
        if payment.status == PaymentStatus.CREATED:
            return await _open_checkout(context, payment, request)
        return payment

    if not has_started(booking, context.today):
        raise ConflictError("payment_before_start")
    is_checkout = request.method == PaymentMethod.APP
    if is_checkout and (payment := await find_checkout(context, booking.id, PaymentStatus.PENDING)):
        return payment

    amount = resolve_amount(booking, request.amount, allow_advance=request.allow_advance)
    # An attempt that timed out is resumed, so that the service sees the same idempotency key.
    if is_checkout and (
        payment := await find_checkout(
            context, booking.id, PaymentStatus.CREATED, Payment.amount == amount
        )
    ):
        return await _open_checkout(context, payment, request)

    columns = _build_columns(context, booking, request.method, amount)
    payment, _ = await insert_once(
        context, Payment, request.id, {"booking_id": booking.id}, **columns
    )
    if is_checkout:
        return await _open_checkout(context, payment, request)
    await _announce_records(context, [payment])
    return payment


async def create_pay_run(
    context: Context, seeker_id: UUID, request: PayRunRequest
) -> PayRunResponse:
    """Record all the items of `request`, or none."""
    amounts = {item.booking_id: item.amount for item in request.items}
    if len(amounts) != len(request.items):
        raise InvalidInputError("request_invalid", field="items")
    bookings = await lock_bookings(context, amounts.keys(), Booking.seeker_id == seeker_id)
    if len(bookings) != len(amounts):
        raise NotFoundError

    run_id = request.id or uuid4()
    statement = select(Payment).where(Payment.pay_run_id == run_id)
    payments = list(await context.session.scalars(statement))
    if payments and amounts != {payment.booking_id: payment.amount for payment in payments}:
        raise ConflictError("payment_id_in_use")
    if not payments:
        for booking in bookings.values():
            if amounts[booking.id] > get_payable_amount(booking):
                raise ConflictError("amount_due_changed")
        method = PaymentMethod(request.method)
        rows = [
            {
                "id": uuid4(),
                "booking_id": booking.id,
                "pay_run_id": run_id,
                **_build_columns(context, booking, method, amounts[booking.id]),
            }
            for booking in bookings.values()
        ]
        insert = build_bulk_insert(Payment, rows).returning(Payment)
        payments = list(await context.session.scalars(insert))
        await _announce_records(context, payments)
    return PayRunResponse(
        id=run_id,
        payment_count=len(payments),
        total_amount=sum(payment.amount for payment in payments),
    )
