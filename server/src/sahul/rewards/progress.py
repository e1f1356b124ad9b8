"""Reads of a worker's career: the ladder, earnings by month and work history."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Date, DateTime, case, cast, func, select

from sahul.attendance.models import Attendance, Mark
from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.ratings.models import Rating
from sahul.rewards.achievements import get_career_totals, list_achievements
from sahul.rewards.ledger import get_wallet
from sahul.rewards.rules import LADDER, Standing, get_level_index
from sahul.rewards.schemas import LadderStep, MonthEarnings, ProgressResponse, WorkHistoryItem
from sahul.rewards.standing import HAS_LED_TEAM, IS_WORKED_BOOKING
from sahul.sites.models import Site
from sahul.users.models import Level, User, WorkerProfile

CHART_MONTH_COUNT = 6
RECENT_WORK_COUNT = 3

_AMOUNT_DUE = (
    select(func.coalesce(func.sum(Booking.amount_due), 0))
    .where(Booking.worker_id == WorkerProfile.user_id)
    .scalar_subquery()
)


def _build_ladder(level: Level, standing: Standing) -> list[LadderStep]:
    return [
        LadderStep(
            level=requirement.level,
            is_reached=index <= get_level_index(level),
            min_days=requirement.min_days,
            missing_days=max(requirement.min_days - standing.completed_days, 0),
            min_rating=requirement.min_rating,
            is_rating_met=standing.m_rating >= requirement.min_rating,
            needs_team_led=requirement.needs_team_led,
        )
        for index, requirement in enumerate(LADDER)
    ]


def _list_chart_months(today: date) -> list[date]:
    months = [today.replace(day=1)]
    while len(months) < CHART_MONTH_COUNT:
        months.insert(0, (months[0] - timedelta(days=1)).replace(day=1))
    return months


async def _list_monthly_earnings(context: Context, worker_id: UUID) -> list[MonthEarnings]:
    """Wages count in the month in which they were earned, whenever they are paid."""
    months = _list_chart_months(context.today)
    month = cast(func.date_trunc("month", cast(Attendance.date, DateTime)), Date).label("month")
    wage = case(
        (Attendance.mark == Mark.PRESENT, Booking.rate_per_day),
        (Attendance.mark == Mark.HALF, Booking.rate_per_day // 2),
        else_=0,
    )
    rows = await context.session.execute(
        select(month, func.sum(wage))
        .join_from(Booking, Attendance)
        .where(
            Booking.worker_id == worker_id,
            Booking.end_date >= months[0],
            Attendance.date >= months[0],
        )
        .group_by(month)
    )
    amounts = dict(rows.all())
    return [MonthEarnings(month=month, amount=amounts.get(month, 0)) for month in months]


async def list_work_history(
    context: Context, worker_id: UUID, page: PageQuery
) -> Page[WorkHistoryItem]:
    statement = (
        select(
            Booking.id.label("booking_id"),
            Site.name.label("site_name"),
            User.display_name.label("seeker_name"),
            Booking.role,
            Booking.start_date,
            Booking.end_date,
            Booking.worked_days.label("worked_days"),
            Booking.earned_amount,
            Rating.stars,
        )
        .join(Site, Site.id == Booking.site_id)
        .join(User, User.id == Booking.seeker_id)
        .outerjoin(
            Rating, (Rating.booking_id == Booking.id) & (Rating.from_user_id == Booking.seeker_id)
        )
        .where(Booking.worker_id == worker_id, IS_WORKED_BOOKING)
    )
    rows, cursor = await fetch_page(
        context.session, statement, page, Booking.start_date, Booking.id
    )
    return Page(items=[WorkHistoryItem.model_validate(row) for row in rows], next_cursor=cursor)


async def get_progress(context: Context, worker_id: UUID) -> ProgressResponse:
    result = await context.session.execute(
        select(WorkerProfile, HAS_LED_TEAM, _AMOUNT_DUE).where(WorkerProfile.user_id == worker_id)
    )
    profile, has_led_team, amount_due = result.one()
    standing = Standing(profile.completed_days, profile.m_rating, has_led_team)
    totals = await get_career_totals(context, worker_id)
    recent_work = await list_work_history(context, worker_id, PageQuery(limit=RECENT_WORK_COUNT))
    return ProgressResponse(
        level=profile.level,
        m_rating=profile.m_rating,
        rating_count=profile.rating_count,
        completed_days=profile.completed_days,
        completed_job_count=totals.job_count,
        has_led_team=has_led_team,
        ladder=_build_ladder(profile.level, standing),
        monthly_earnings=await _list_monthly_earnings(context, worker_id),
        amount_due=amount_due,
        wallet=await get_wallet(context, worker_id),
        achievements=list_achievements(standing, totals),
        recent_work=recent_work.items,
    )
