"""The thresholds of cashback, bonuses and levels, as pure functions."""

from dataclasses import dataclass

from sahul.core.types import PAISE_PER_RUPEE
from sahul.users.models import Level

CASHBACK_MIN_STARS = 4.5
CASHBACK_PERCENT = 1
BONUS_AMOUNT = 200 * PAISE_PER_RUPEE
BONUS_INTERVAL_DAYS = 25
BONUS_MIN_RATING = 4.0


@dataclass(frozen=True)
class Standing:
    """What a worker's levels and bonuses depend on."""

    completed_days: int
    m_rating: float
    has_led_team: bool


@dataclass(frozen=True)
class LevelRequirement:
    level: Level
    min_days: int = 0
    min_rating: float = 0
    needs_team_led: bool = False

    def is_met_by(self, standing: Standing) -> bool:
        return (
            standing.completed_days >= self.min_days
            and standing.m_rating >= self.min_rating
            and (standing.has_led_team or not self.needs_team_led)
        )


LADDER = (
    LevelRequirement(Level.WORKER),
    LevelRequirement(Level.SUPERVISOR, min_days=100, min_rating=4.2),
    LevelRequirement(Level.MANAGER, min_days=300, min_rating=4.4, needs_team_led=True),
    LevelRequirement(Level.CEO, min_days=1000, min_rating=4.6),
)


def get_level_index(level: Level) -> int:
    return [requirement.level for requirement in LADDER].index(level)


def calculate_level(current_level: Level, standing: Standing) -> Level:
    """Return the highest level that `standing` meets, and never one below `current_level`."""
    met_levels = [requirement.level for requirement in LADDER if requirement.is_met_by(standing)]
    return max([current_level, *met_levels], key=get_level_index)


def calculate_cashback(wage_amount: int) -> int:
    return wage_amount * CASHBACK_PERCENT // 100


def list_due_milestones(last_paid_milestone: int, standing: Standing) -> range:
    """Return the unpaid milestones, in days. One passed at a low rating is due once it recovers."""
    if standing.m_rating < BONUS_MIN_RATING:
        return range(0)
    first_milestone = last_paid_milestone + BONUS_INTERVAL_DAYS
    return range(first_milestone, standing.completed_days + 1, BONUS_INTERVAL_DAYS)
