import pytest

from tests.chat.helpers import open_thread


@pytest.fixture
async def job(factory, seeker):
    return await factory.create_job(seeker)


@pytest.fixture
async def thread_id(worker, job):
    return await open_thread(worker, job)
