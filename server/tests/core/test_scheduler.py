import asyncio
from datetime import time

from sahul.core.scheduler import ScheduledTask, run_due_tasks


def create_recording_task(daily_at=None):
    run_times = []

    async def record_run(context):
        run_times.append(context.now)

    return ScheduledTask(record_run, daily_at), run_times


async def test_concurrent_schedulers_run_a_task_once(runtime):
    task, run_times = create_recording_task()

    await asyncio.gather(*(run_due_tasks(runtime, [task]) for _ in range(4)))

    assert len(run_times) == 1


async def test_daily_task_runs_once_from_its_india_time(runtime, clock):
    task, run_times = create_recording_task(daily_at=time(18))

    for _ in range(4):
        await run_due_tasks(runtime, [task])
        clock.advance_time(hours=4, minutes=30)

    assert [moment.time() for moment in run_times] == [time(18)]


async def test_failed_run_is_repeated_at_the_next_tick(runtime):
    async def fail_run(_):
        raise RuntimeError("task failed")

    tasks = [ScheduledTask(fail_run, time(8))]

    assert await run_due_tasks(runtime, tasks) == ["fail_run"]
    assert await run_due_tasks(runtime, tasks) == ["fail_run"]
