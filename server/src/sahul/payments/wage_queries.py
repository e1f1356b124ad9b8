"""Reads of what is owed: per booking, per site and in total."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, func, select, true

from sahul.auth.service import Principal
from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.core.pagination import MAX_PAGE_SIZE, PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.payments import rules
from sahul.payments.models import Payment, PaymentMethod, PaymentStatus
from sahul.payments.queries import IS_PENDING, SeekerUser, WorkerUser, find_checkout
from sahul.payments.schemas import (
    MAX_PAY_RUN_SIZE,
    BookingWages,
    Earnings,
    PayRunPreview,
    SiteWages,
    WageBalance,
    WageOverview,
    WageSummary,
)
from sahul.sites.access import get_site
from sahul.sites.models import Site
from sahul.users.models import Role, WorkerProfile

_PAYABLE_AMOUNT = Booking.amount_due - Booking.pending_amount

_BALANCE_QUERY = (
    select(
        Booking,
        WorkerUser.display_name.label("worker_name"),
        SeekerUser.display_name.label("seeker_name"),
        Site.name.label("site_name"),
    )
    .join(WorkerUser, WorkerUser.id == Booking.worker_id)
    .join(SeekerUser, SeekerUser.id == Booking.seeker_id)
    .join(Site, Site.id == Booking.site_id)
)


def match_overdue(context: Context) -> ColumnElement[bool]:
    return Booking.is_due & (Booking.completed_at < rules.get_overdue_cutoff(context.today))


def _match_party(user: Principal) -> ColumnElement[bool]:
    return (Booking.worker_id if user.role == Role.WORKER else Booking.seeker_id) == user.id


def _build_balance(context: Context, row: Row[*tuple[Any, ...]]) -> WageBalance:
    booking: Booking = row.Booking
    half_day_rate = booking.rate_per_day // 2
    return WageBalance(
        booking_id=booking.id,
        worker_name=row.worker_name,
        seeker_name=row.seeker_name,
        site_id=booking.site_id,
        site_name=row.site_name,
        role=booking.role,
        start_date=booking.start_date,
        end_date=booking.end_date,
        rate_per_day=booking.rate_per_day,
        half_day_rate=half_day_rate,
        present_days=booking.present_days,
        half_days=booking.half_days,
        present_amount=booking.present_days * booking.rate_per_day,
        half_amount=booking.half_days * half_day_rate,
        earned_amount=booking.earned_amount,
        paid_amount=booking.paid_amount,
        pending_amount=booking.pending_amount,
        amount_due=booking.amount_due,
        advance_amount=booking.advance_amount,
        payable_amount=rules.get_payable_amount(booking),
        overdue_days=rules.count_overdue_days(booking, context.today),
    )


async def get_wages(context: Context, user: Principal, booking_id: UUID) -> BookingWages:
    statement = (
        _BALANCE_QUERY.add_columns(WorkerProfile.upi_id)
        .join(WorkerProfile, WorkerProfile.user_id == Booking.worker_id)
        .where(Booking.id == booking_id, _match_party(user))
    )
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError

    payment_limit = rules.get_payment_limit(row.Booking)
    checkout = await find_checkout(context, booking_id, PaymentStatus.PENDING)
    methods = []
    if user.role == Role.SEEKER and payment_limit and rules.has_started(row.Booking, context.today):
        if context.adapters.payment_service and row.worker_name and not checkout:
            methods.append(PaymentMethod.APP)
        methods += [PaymentMethod.UPI, PaymentMethod.CASH]
    return BookingWages(
        **dict(_build_balance(context, row)),
        payment_limit=payment_limit,
        methods=methods,
        upi_id=row.upi_id,
        pending_checkout_id=checkout.id if checkout else None,
    )


async def fetch_due_page(
    context: Context, user: Principal, page: PageQuery, site_id: UUID | None
) -> Page[WageBalance]:
    """The booking that ended first comes first, which puts the overdue ones on top."""
    statement = _BALANCE_QUERY.where(_match_party(user), Booking.is_due)
    if site_id:
        statement = statement.where(Booking.site_id == site_id)
    rows, cursor = await fetch_page(
        context.session, statement, page, Booking.end_date, Booking.id, descending=False
    )
    return Page(items=[_build_balance(context, row) for row in rows], next_cursor=cursor)


async def build_pay_run_preview(context: Context, seeker_id: UUID, site_id: UUID) -> PayRunPreview:
    site = await get_site(context, seeker_id, site_id)
    statement = (
        _BALANCE_QUERY.add_columns(func.count().over().label("total_count"))
        .where(Booking.seeker_id == seeker_id, Booking.site_id == site.id)
        .where(Booking.is_due, _PAYABLE_AMOUNT > 0)
        .order_by(Booking.end_date, WorkerUser.display_name, Booking.id)
        .limit(MAX_PAY_RUN_SIZE)
    )
    rows = (await context.session.execute(statement)).all()
    return PayRunPreview(
        items=[_build_balance(context, row) for row in rows],
        total_count=rows[0].total_count if rows else 0,
    )


def _select_dues(context: Context, seeker_id: UUID) -> Select[*tuple[Any, ...]]:
    return select(
        func.coalesce(func.sum(Booking.amount_due), 0).label("amount_due"),
        func.count().label("due_count"),
        func.count(Booking.worker_id.distinct()).label("worker_count"),
        func.count().filter(match_overdue(context)).label("overdue_count"),
        func.sum(func.greatest(_PAYABLE_AMOUNT, 0)).label("payable_amount"),
        func.count().filter(_PAYABLE_AMOUNT > 0).label("payable_count"),
    ).where(Booking.seeker_id == seeker_id, Booking.is_due)


def _select_pending(*conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    return select(
        func.coalesce(func.sum(Payment.amount), 0).label("pending_amount"),
        func.count().label("pending_count"),
    ).where(IS_PENDING, *conditions)


async def get_wage_summary(context: Context, seeker_id: UUID) -> WageSummary:
    dues = _select_dues(context, seeker_id).subquery()
    pending = _select_pending(Payment.seeker_id == seeker_id).subquery()
    result = await context.session.execute(select(dues, pending).join_from(dues, pending, true()))
    return WageSummary.model_validate(result.one())


async def build_wage_overview(context: Context, seeker_id: UUID) -> WageOverview:
    dues = _select_dues(context, seeker_id).add_columns(Booking.site_id).group_by(Booking.site_id)
    pending = _select_pending(Payment.seeker_id == seeker_id).add_columns(Payment.site_id)
    site_dues, site_pending = dues.subquery(), pending.group_by(Payment.site_id).subquery()
    totals = [
        func.coalesce(column, 0).label(column.name)
        for column in (*site_dues.columns, *site_pending.columns)
        if column.name in SiteWages.model_fields
    ]
    statement = (
        select(Site.id, Site.name, *totals)
        .outerjoin(site_dues, site_dues.c.site_id == Site.id)
        .outerjoin(site_pending, site_pending.c.site_id == Site.id)
        .where(Site.seeker_id == seeker_id)
        .order_by(
            site_dues.c.overdue_count.desc().nulls_last(),
            site_dues.c.amount_due.desc().nulls_last(),
            Site.created_at.desc(),
        )
        .limit(MAX_PAGE_SIZE)
    )
    sites = [SiteWages.model_validate(row) for row in await context.session.execute(statement)]
    return WageOverview(**dict(await get_wage_summary(context, seeker_id)), sites=sites)


async def sum_earnings(context: Context, worker_id: UUID) -> Earnings:
    totals = (
        select(
            func.coalesce(func.sum(Booking.paid_amount), 0).label("received_amount"),
            func.coalesce(func.sum(Booking.amount_due), 0).label("amount_due"),
            func.count().filter(Booking.is_due).label("due_count"),
        )
        .where(Booking.worker_id == worker_id)
        .subquery()
    )
    pending = _select_pending(Payment.worker_id == worker_id).subquery()
    result = await context.session.execute(
        select(totals, pending).join_from(totals, pending, true())
    )
    return Earnings.model_validate(result.one())
