"""Achievements, derived from a worker's history on every read."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import distinct, exists, func, select

from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.types import PAISE_PER_RUPEE
from sahul.ratings.models import RatingTally
from sahul.rewards.rules import Standing
from sahul.rewards.schemas import Achievement, AchievementKind
from sahul.rewards.standing import IS_WORKED_BOOKING

FULL_ATTENDANCE_MIN_DAYS = 6
ONE_LAKH = 100_000 * PAISE_PER_RUPEE


@dataclass(frozen=True)
class CareerTotals:
    """Totals over completed bookings with at least half a day of work."""

    job_count: int
    seeker_count: int
    full_attendance_count: int
    earned_amount: int
    has_five_stars: bool


async def get_career_totals(context: Context, worker_id: UUID) -> CareerTotals:
    has_full_attendance = (Booking.present_days >= FULL_ATTENDANCE_MIN_DAYS) & (
        Booking.present_days == Booking.end_date - Booking.start_date + 1
    )
    result = await context.session.execute(
        select(
            func.count(),
            func.count(distinct(Booking.seeker_id)),
            func.count().filter(has_full_attendance),
            func.coalesce(func.sum(Booking.earned_amount), 0),
            exists().where(RatingTally.user_id == worker_id, RatingTally.stars == 5),
        ).where(Booking.worker_id == worker_id, IS_WORKED_BOOKING)
    )
    job_count, seeker_count, full_attendance_count, earned_amount, has_five_stars = result.one()
    return CareerTotals(
        job_count, seeker_count, full_attendance_count, int(earned_amount), has_five_stars
    )


def list_achievements(standing: Standing, totals: CareerTotals) -> list[Achievement]:
    progress = {
        AchievementKind.FIRST_JOB: (totals.job_count, 1),
        AchievementKind.FIFTY_DAYS: (standing.completed_days, 50),
        AchievementKind.FIVE_STARS: (int(totals.has_five_stars), 1),
        AchievementKind.HUNDRED_DAYS: (standing.completed_days, 100),
        AchievementKind.FULL_ATTENDANCE: (totals.full_attendance_count, 1),
        AchievementKind.HIRED_AGAIN: (totals.job_count - totals.seeker_count, 1),
        AchievementKind.TEN_JOBS: (totals.job_count, 10),
        AchievementKind.TEAM_LEAD: (int(standing.has_led_team), 1),
        AchievementKind.LAKH_EARNED: (totals.earned_amount, ONE_LAKH),
    }
    return [
        Achievement(kind=kind, value=min(value, target), target=target, is_unlocked=value >= target)
        for kind, (value, target) in progress.items()
    ]
