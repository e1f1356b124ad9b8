from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from sahul.core.schemas import Schema
from sahul.core.types import DisplayName
from sahul.payments.models import PaymentMethod
from sahul.rewards.models import RewardType
from sahul.users.models import Level, Skill


class RewardResponse(Schema):
    id: UUID
    worker_id: UUID
    type: RewardType
    amount: int = Field(description="Negative for a payout or a downward adjustment.")
    reason: str
    booking_id: UUID | None
    created_at: datetime


class RewardSource(Schema):
    """A booking behind a reward."""

    booking_id: UUID
    seeker_id: UUID
    seeker_name: DisplayName
    rate_per_day: int
    worked_days: float
    payment_methods: list[PaymentMethod]


class RewardEvidence(RewardResponse):
    source: RewardSource | None


class NextBonus(Schema):
    amount: int
    milestone_days: int
    interval_days: int
    missing_days: int
    min_rating: float
    is_rating_met: bool


class WalletResponse(Schema):
    balance: int
    cashback_amount: int
    bonus_amount: int
    paid_out_amount: int
    cashback_percent: int
    next_bonus: NextBonus


class LadderStep(Schema):
    level: Level
    is_reached: bool
    min_days: int
    missing_days: int
    min_rating: float
    is_rating_met: bool
    needs_team_led: bool


class MonthEarnings(Schema):
    month: date = Field(description="The first day of the month.")
    amount: int


class AchievementKind(StrEnum):
    FIRST_JOB = auto()
    FIFTY_DAYS = auto()
    FIVE_STARS = auto()
    HUNDRED_DAYS = auto()
    FULL_ATTENDANCE = auto()
    HIRED_AGAIN = auto()
    TEN_JOBS = auto()
    TEAM_LEAD = auto()
    LAKH_EARNED = auto()


class Achievement(Schema):
    kind: AchievementKind
    value: int = Field(description="Progress towards `target`, and never above it.")
    target: int
    is_unlocked: bool


class WorkHistoryItem(Schema):
    booking_id: UUID
    site_name: str
    seeker_name: DisplayName
    role: Skill
    start_date: date
    end_date: date
    worked_days: float
    earned_amount: int
    stars: int | None


class ProgressResponse(Schema):
    level: Level
    m_rating: float
    rating_count: int
    completed_days: int
    completed_job_count: int
    has_led_team: bool
    ladder: list[LadderStep]
    monthly_earnings: list[MonthEarnings] = Field(description="Oldest first, ending this month.")
    amount_due: int
    wallet: WalletResponse
    achievements: list[Achievement]
    recent_work: list[WorkHistoryItem]
