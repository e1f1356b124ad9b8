import asyncio

import pytest

from sahul.core.context import Runtime
from sahul.core.errors import RateLimitError
from sahul.core.rate_limits import HOURLY_LIMITS, consume_rate_limit


@pytest.fixture(autouse=True)
def lower_limit(monkeypatch):
    monkeypatch.setitem(HOURLY_LIMITS, "upload", 3)


async def try_upload(runtime, subject="user-1"):
    try:
        async with runtime.open_context() as context:
            await consume_rate_limit(context, "upload", subject)
    except RateLimitError:
        return False
    return True


async def test_limit_holds_across_runtimes(runtime):
    other_runtime = Runtime(runtime.settings, runtime.adapters)

    results = await asyncio.gather(*(try_upload(each) for each in [runtime, other_runtime] * 4))
    await other_runtime.database.engine.dispose()

    assert results.count(True) == 3


async def test_limit_resets_after_an_hour(runtime, clock):
    for _ in range(3):
        await try_upload(runtime)
    clock.advance_time(minutes=61)

    assert await try_upload(runtime)


async def test_limit_is_per_subject(runtime):
    for _ in range(3):
        await try_upload(runtime)

    assert await try_upload(runtime, "user-2")
