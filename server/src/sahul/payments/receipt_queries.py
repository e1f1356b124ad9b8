"""Reads of receipts, by a party or by anyone who has the public token."""

from uuid import UUID

from sqlalchemy import func, select

from sahul.auth.service import Principal
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.payments.models import Payment, Receipt
from sahul.payments.queries import SeekerUser, WorkerUser, match_payment_party
from sahul.payments.schemas import PublicReceipt, ReceiptResponse

_RECEIPT_QUERY = (
    select(Payment.receipt_no, Payment.amount, Payment.status, Payment.paid_at)
    .join(Receipt)
    .join(WorkerUser, WorkerUser.id == Payment.worker_id)
    .join(SeekerUser, SeekerUser.id == Payment.seeker_id)
)


async def get_receipt_response(
    context: Context, user: Principal, payment_id: UUID
) -> ReceiptResponse:
    statement = _RECEIPT_QUERY.add_columns(
        *Receipt.__table__.columns,
        Payment.booking_id,
        Payment.method,
        Payment.failure_reason,
        WorkerUser.display_name.label("worker_name"),
        SeekerUser.display_name.label("seeker_name"),
        func.concat(f"{context.settings.public_url}/r/", Receipt.public_token).label(
            "verification_url"
        ),
    ).where(Payment.id == payment_id, match_payment_party(user))
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError
    return ReceiptResponse.model_validate(row)


async def find_public_receipt(context: Context, public_token: str) -> PublicReceipt | None:
    # PostgreSQL rejects NUL in text, and no token has an unprintable character.
    if not public_token.isprintable():
        return None
    statement = _RECEIPT_QUERY.add_columns(
        func.split_part(WorkerUser.name, " ", 1).label("worker_name"),
        func.split_part(SeekerUser.name, " ", 1).label("seeker_name"),
    ).where(Receipt.public_token == public_token)
    row = (await context.session.execute(statement)).first()
    return PublicReceipt.model_validate(row) if row else None
