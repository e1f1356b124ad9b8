"""Reads of bookings, for their worker and their seeker."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, bindparam, func, select
from sqlalchemy.orm import aliased

from sahul.attendance.models import Attendance
from sahul.auth.service import Principal
from sahul.bookings.access import match_party
from sahul.bookings.models import UNFINISHED_STATUSES, Booking, BookingStatus
from sahul.bookings.rules import list_allowed_actions
from sahul.bookings.schemas import BookingDetail, BookingPeriod, BookingSummary
from sahul.core.clock import count_days
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.sites.models import Site, Team
from sahul.users.models import Role, User

_Worker = aliased(User)
_Seeker = aliased(User)

_MARKED_PAST_DAY_COUNT = (
    select(func.count(Attendance.mark))
    .where(Attendance.booking_id == Booking.id, Attendance.date < bindparam("today"))
    .scalar_subquery()
)
_BOOKING_QUERY = (
    select(
        Booking,
        _Worker.display_name.label("worker_name"),
        _Worker.phone.label("worker_phone"),
        _Seeker.display_name.label("seeker_name"),
        _Seeker.phone.label("seeker_phone"),
        Site.name.label("site_name"),
        Site.address.label("site_address"),
        Site.lat.label("site_lat"),
        Site.lng.label("site_lng"),
        Site.is_position_confirmed.label("is_site_position_confirmed"),
        Team.name.label("team_name"),
        _MARKED_PAST_DAY_COUNT.label("marked_past_day_count"),
    )
    .join(_Worker, _Worker.id == Booking.worker_id)
    .join(_Seeker, _Seeker.id == Booking.seeker_id)
    .join(Site, Site.id == Booking.site_id)
    .outerjoin(Team, Team.id == Booking.team_id)
    .execution_options(populate_existing=True)
)


def _select_bookings(today: date, *conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    return _BOOKING_QUERY.where(*conditions).params(today=today)


def _match_current(today: date) -> ColumnElement[bool]:
    return Booking.status.in_(UNFINISHED_STATUSES) & (Booking.end_date >= today)


def _count_past_days(booking: Booking, today: date) -> int:
    if booking.status == BookingStatus.CANCELLED or today <= booking.start_date:
        return 0
    return min(count_days(booking.start_date, booking.end_date), (today - booking.start_date).days)


def _collect_fields(row: Row[*tuple[Any, ...]], today: date) -> dict[str, Any]:
    unmarked_days = _count_past_days(row.Booking, today) - row.marked_past_day_count
    return {**vars(row.Booking), **row._asdict(), "unmarked_days": unmarked_days}


def _build_detail(row: Row[*tuple[Any, ...]], user_id: UUID, today: date) -> BookingDetail:
    booking = row.Booking
    phone = row.seeker_phone if user_id == booking.worker_id else row.worker_phone
    return BookingDetail(
        **_collect_fields(row, today),
        other_party_phone=None if booking.status == BookingStatus.CANCELLED else phone,
        actions=list_allowed_actions(booking, today),
    )


async def get_booking_detail(context: Context, user_id: UUID, booking_id: UUID) -> BookingDetail:
    statement = _select_bookings(context.today, Booking.id == booking_id, match_party(user_id))
    row = (await context.session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError
    return _build_detail(row, user_id, context.today)


async def list_next_bookings(context: Context, worker_id: UUID, limit: int) -> list[BookingDetail]:
    """Return the worker's running booking and the upcoming ones, earliest first."""
    statement = (
        _select_bookings(
            context.today, Booking.worker_id == worker_id, _match_current(context.today)
        )
        .order_by(Booking.start_date)
        .limit(limit)
    )
    rows = await context.session.execute(statement)
    return [_build_detail(row, worker_id, context.today) for row in rows]


async def list_bookings(
    context: Context,
    user: Principal,
    page: PageQuery,
    period: BookingPeriod | None,
    job_id: UUID | None,
) -> Page[BookingSummary]:
    """Current bookings come earliest first, and any other selection latest first."""
    party_column = Booking.worker_id if user.role == Role.WORKER else Booking.seeker_id
    statement = _select_bookings(context.today, party_column == user.id)
    if period:
        is_current = _match_current(context.today)
        statement = statement.where(is_current if period == BookingPeriod.CURRENT else ~is_current)
    if job_id:
        statement = statement.where(Booking.job_id == job_id)

    rows, next_cursor = await fetch_page(
        context.session,
        statement,
        page,
        Booking.start_date,
        Booking.id,
        descending=period != BookingPeriod.CURRENT,
    )
    items = [BookingSummary(**_collect_fields(row, context.today)) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
