"""Applies what the payment service reports, by webhook or when asked."""

import asyncio
from collections.abc import Mapping
from datetime import timedelta

import structlog
from pydantic import ValidationError
from sqlalchemy import func, update
from standardwebhooks import Webhook, WebhookVerificationError

from sahul.adapters.payment_service import PaymentService, PaymentServiceError, ProviderStatus
from sahul.core.context import Context
from sahul.core.errors import InvalidInputError, NotFoundError, UnauthenticatedError
from sahul.payments.models import FailureReason, Payment, PaymentMethod, PaymentStatus
from sahul.payments.outcomes import lock_payment, mark_failed, mark_paid, mark_refunded
from sahul.payments.queries import select_due_follow_ups
from sahul.payments.rules import supersedes_status
from sahul.payments.schemas import WebhookEvent

logger = structlog.get_logger()

RECONCILIATION_BATCH_SIZE = 100
MAX_RECONCILIATION_INTERVAL = timedelta(hours=1)


async def _apply_status(context: Context, provider_ref: str, reported: ProviderStatus) -> None:
    payment = await lock_payment(context, Payment.provider_ref == provider_ref)
    status = PaymentStatus(reported)
    if not supersedes_status(status, payment.status):
        return
    if status == PaymentStatus.PAID:
        await mark_paid(context, payment)
    elif status == PaymentStatus.FAILED:
        await mark_failed(context, payment, FailureReason.DECLINED)
    else:
        await mark_refunded(context, payment)


async def handle_webhook(context: Context, body: bytes, headers: Mapping[str, str]) -> None:
    secret = context.settings.payment_webhook_secret
    if secret is None:
        raise NotFoundError
    try:
        content = Webhook(secret.get_secret_value()).verify(body, dict(headers))
    except (WebhookVerificationError, ValueError):
        # The library raises ValueError for a malformed signature or body.
        raise UnauthenticatedError("request_invalid") from None
    try:
        event = WebhookEvent.model_validate(content)
    except ValidationError:
        raise InvalidInputError("request_invalid") from None
    await _apply_status(context, event.provider_ref, event.status)


async def _claim_due_references(context: Context) -> list[str]:
    """Postpone the next check of each due payment by its age, so that checks back off."""
    due_ids = select_due_follow_ups(context, Payment.method == PaymentMethod.APP).limit(
        RECONCILIATION_BATCH_SIZE
    )
    interval = func.least(context.now - Payment.created_at, MAX_RECONCILIATION_INTERVAL)
    statement = (
        update(Payment)
        .where(Payment.id.in_(due_ids))
        .values(follow_up_at=context.now + interval)
        .returning(Payment.provider_ref)
        .execution_options(synchronize_session=False)
    )
    references = await context.session.scalars(statement)
    return [provider_ref for provider_ref in references if provider_ref]


async def _fetch_status(payment_service: PaymentService, provider_ref: str) -> ProviderStatus:
    try:
        return await payment_service.get_status(provider_ref)
    except PaymentServiceError as error:
        logger.warning("payment service failed", reason=str(error))
        return "pending"


async def reconcile_pending_payments(context: Context) -> None:
    payment_service = context.adapters.payment_service
    if payment_service is None:
        return
    references = await _claim_due_references(context)
    await context.commit()
    statuses = await asyncio.gather(
        *(_fetch_status(payment_service, provider_ref) for provider_ref in references)
    )
    for provider_ref, status in zip(references, statuses, strict=True):
        if status != "pending":
            await _apply_status(context, provider_ref, status)
            # One transaction each, since locking a second booking could deadlock with a batch.
            await context.commit()
