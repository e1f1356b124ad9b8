import pytest

from tests.admin.console import Console


@pytest.fixture
async def agent(factory):
    return await factory.create_agent()


@pytest.fixture
def console(app, agent):
    return Console(app, agent.token)


@pytest.fixture
async def booking(factory, worker, seeker):
    return await factory.create_booking(await factory.create_job(seeker), worker, marks=["half"])
