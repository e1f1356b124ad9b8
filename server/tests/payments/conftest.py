from datetime import timedelta

import pytest

from tests.payments.helpers import FOUR_AND_A_HALF_DAYS


@pytest.fixture
async def job(factory, seeker):
    """A ten-day job at ₹800 on its fifth day."""
    return await factory.create_job(
        seeker,
        slots=200,
        start_date=factory.today - timedelta(days=4),
        end_date=factory.today + timedelta(days=5),
    )


@pytest.fixture
async def booking(factory, job, worker):
    """₹3,600 is due, of a full value of ₹8,000."""
    return await factory.create_booking(job, worker, marks=FOUR_AND_A_HALF_DAYS)
