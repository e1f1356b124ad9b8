"""Reads of payments."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, literal_column, select
from sqlalchemy.orm import aliased

from sahul.auth.service import Principal
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.payments.models import Payment, PaymentMethod, PaymentStatus
from sahul.payments.rules import is_awaiting_worker
from sahul.payments.schemas import PaymentAction, PaymentGroup, PaymentResponse
from sahul.sites.models import Site
from sahul.users.models import Role, User

WorkerUser = aliased(User, name="worker")
SeekerUser = aliased(User, name="seeker")

# Rendered as a literal, so that the planner can use the partial index on pending payments.
IS_PENDING = Payment.status == literal_column("'pending'")
_IS_SETTLED = Payment.status.in_((PaymentStatus.PAID, PaymentStatus.FAILED, PaymentStatus.REFUNDED))

_PAYMENT_QUERY = (
    select(
        Payment,
        WorkerUser.display_name.label("worker_name"),
        SeekerUser.display_name.label("seeker_name"),
        Site.name.label("site_name"),
    )
    .join(WorkerUser, WorkerUser.id == Payment.worker_id)
    .join(SeekerUser, SeekerUser.id == Payment.seeker_id)
    .join(Site, Site.id == Payment.site_id)
)


def match_payment_party(user: Principal) -> ColumnElement[bool]:
    return (Payment.worker_id if user.role == Role.WORKER else Payment.seeker_id) == user.id


def _list_actions(payment: Payment, user: Principal) -> list[PaymentAction]:
    if is_awaiting_worker(payment):
        return ["confirm", "deny"] if user.role == Role.WORKER else ["cancel"]
    if payment.status == PaymentStatus.PENDING and user.role == Role.SEEKER:
        return ["checkout"]
    return []


def _build_response(row: Row[*tuple[Any, ...]], user: Principal) -> PaymentResponse:
    payment: Payment = row.Payment
    return PaymentResponse(
        id=payment.id,
        booking_id=payment.booking_id,
        amount=payment.amount,
        method=payment.method,
        status=payment.status,
        failure_reason=payment.failure_reason,
        provider_ref=payment.provider_ref,
        checkout_url=payment.checkout_url if user.role == Role.SEEKER else None,
        receipt_no=payment.receipt_no,
        created_at=payment.created_at,
        paid_at=payment.paid_at,
        worker_name=row.worker_name,
        seeker_name=row.seeker_name,
        site_name=row.site_name,
        actions=_list_actions(payment, user),
    )


async def get_payment_response(
    context: Context, user: Principal, payment_id: UUID
) -> PaymentResponse:
    statement = _PAYMENT_QUERY.where(Payment.id == payment_id, match_payment_party(user))
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError
    return _build_response(row, user)


async def fetch_payment_page(
    context: Context,
    user: Principal,
    page: PageQuery,
    group: PaymentGroup | None,
    site_id: UUID | None,
) -> Page[PaymentResponse]:
    conditions = {"pending": IS_PENDING, "settled": _IS_SETTLED, None: IS_PENDING | _IS_SETTLED}
    statement = _PAYMENT_QUERY.where(match_payment_party(user), conditions[group])
    if site_id:
        statement = statement.where(Payment.site_id == site_id)
    rows, cursor = await fetch_page(
        context.session, statement, page, Payment.created_at, Payment.id
    )
    return Page(items=[_build_response(row, user) for row in rows], next_cursor=cursor)


async def find_checkout(
    context: Context, booking_id: UUID, status: PaymentStatus, *conditions: ColumnElement[bool]
) -> Payment | None:
    """Return a payment of the booking through the payment service that has `status`."""
    statement = select(Payment).where(
        Payment.booking_id == booking_id,
        Payment.method == PaymentMethod.APP,
        Payment.status == status,
        *conditions,
    )
    return await context.session.scalar(statement.limit(1))


def select_due_follow_ups(context: Context, condition: ColumnElement[bool]) -> Select[UUID]:
    """Select and lock pending payments that are due; one in use is left for the next run."""
    return (
        select(Payment.id)
        .where(Payment.follow_up_at <= context.now, condition)
        .order_by(Payment.follow_up_at)
        .with_for_update(key_share=True, skip_locked=True)
    )
