import pytest


@pytest.fixture
async def site(factory, seeker):
    return await factory.create_site(seeker)


@pytest.fixture
async def job(factory, seeker, site):
    return await factory.create_job(seeker, site, slots=200)


@pytest.fixture
async def booking(factory, job, worker):
    """Runs from 1 to 5 March at ₹800."""
    return await factory.create_booking(job, worker)
