import pytest

from sahul.core.errors import ConflictError


async def test_callback_runs_after_the_commit(runtime):
    calls = []

    async def record_call():
        calls.append("called")

    async with runtime.open_context() as context:
        context.run_after_commit(record_call)
        assert calls == []
    await runtime.wait_for_background_tasks()

    assert calls == ["called"]


async def test_rollback_discards_the_callback(runtime):
    calls = []

    async def record_call():
        calls.append("called")

    async def fail_transaction():
        async with runtime.open_context() as context:
            context.run_after_commit(record_call)
            raise ConflictError("not_found")

    with pytest.raises(ConflictError):
        await fail_transaction()
    await runtime.wait_for_background_tasks()

    assert calls == []
