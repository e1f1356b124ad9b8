import asyncio
from datetime import UTC, datetime, timedelta

import httpx
import pytest

from sahul.core.clock import get_india_date, get_start_of_day
from tests.production.outside_services import run_outside_services

MIDNIGHT_MARGIN = timedelta(minutes=3)


@pytest.fixture
async def services():
    async with run_outside_services() as outside_services:
        yield outside_services


@pytest.fixture
async def http():
    async with httpx.AsyncClient(timeout=60, trust_env=False) as client:
        yield client


@pytest.fixture
async def single_india_date():
    """Production runs on the system clock, so wait out a midnight that would split the test."""
    now = datetime.now(UTC)
    remaining_time = get_start_of_day(get_india_date(now) + timedelta(days=1)) - now
    if remaining_time < MIDNIGHT_MARGIN:
        await asyncio.sleep(remaining_time.total_seconds())
