import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sahul.rewards.rules import (
    Standing,
    calculate_cashback,
    calculate_level,
    get_level_index,
    list_due_milestones,
)
from sahul.users.models import Level

standings = st.builds(Standing, st.integers(0, 1200), st.floats(0, 5), st.booleans())


@pytest.mark.parametrize(
    ("completed_days", "m_rating", "has_led_team", "expected"),
    [
        (99, 5, True, "worker"),
        (100, 4.199, True, "worker"),
        (100, 4.2, False, "supervisor"),
        (299, 5, True, "supervisor"),
        (300, 4.399, True, "supervisor"),
        (300, 4.4, False, "supervisor"),
        (300, 4.4, True, "manager"),
        (999, 5, True, "manager"),
        (1000, 4.599, True, "manager"),
        (1000, 4.6, True, "ceo"),
        (1000, 4.6, False, "ceo"),
    ],
)
def test_level_thresholds(completed_days, m_rating, has_led_team, expected):
    standing = Standing(completed_days, m_rating, has_led_team)

    assert calculate_level(Level.WORKER, standing) == expected


@pytest.mark.parametrize(
    ("last_paid_milestone", "completed_days", "m_rating", "expected"),
    [
        (0, 24, 5, []),
        (0, 25, 3.999, []),
        (0, 25, 4, [25]),
        (25, 49, 5, []),
        (25, 75, 4, [50, 75]),
        (50, 49, 5, []),
    ],
)
def test_bonus_thresholds(last_paid_milestone, completed_days, m_rating, expected):
    standing = Standing(completed_days, m_rating, has_led_team=False)

    assert list(list_due_milestones(last_paid_milestone, standing)) == expected


@pytest.mark.parametrize(("wage_amount", "expected"), [(99, 0), (100, 1), (37_750, 377)])
def test_cashback_rounds_down_to_paise(wage_amount, expected):
    assert calculate_cashback(wage_amount) == expected


@settings(derandomize=True, deadline=None)
@given(st.sampled_from(Level), standings)
def test_level_never_drops(level, standing):
    assert get_level_index(calculate_level(level, standing)) >= get_level_index(level)


@settings(derandomize=True, deadline=None)
@given(st.lists(standings, max_size=10))
def test_any_history_pays_each_qualifying_milestone_once(history):
    paid_milestones = []
    for standing in history:
        paid_milestones += list_due_milestones(max(paid_milestones, default=0), standing)

    best_days = max((each.completed_days for each in history if each.m_rating >= 4), default=0)
    assert paid_milestones == list(range(25, best_days + 1, 25))
