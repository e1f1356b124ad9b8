"""Scheduled tasks. A `(task, period)` row makes each run happen once across all processes."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta

import structlog
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from sahul.core.clock import INDIA
from sahul.core.context import Context, Runtime
from sahul.core.models import TaskRun

logger = structlog.get_logger()

RUN_RETENTION = timedelta(days=3)


@dataclass(frozen=True)
class ScheduledTask:
    """Runs every minute or, with `daily_at`, once a day from that India time on."""

    run: Callable[[Context], Awaitable[None]]
    daily_at: time | None = None

    @property
    def name(self) -> str:
        return self.run.__name__

    def get_period(self, context: Context) -> datetime:
        if self.daily_at is None:
            return context.now.replace(second=0, microsecond=0)
        return datetime.combine(context.today, self.daily_at, INDIA)


async def _run_if_due(context: Context, task: ScheduledTask) -> None:
    period = task.get_period(context)
    if period > context.now:
        return
    # The row commits with the task's writes, so a failed run is repeated at the next tick.
    claim = insert(TaskRun).values(task=task.name, period=period).on_conflict_do_nothing()
    if await context.session.scalar(claim.returning(TaskRun.task)):
        await task.run(context)


async def run_due_tasks(runtime: Runtime, tasks: Sequence[ScheduledTask]) -> list[str]:
    """Run each due task in its own transaction, and return the names of those that failed."""
    failed_names = []
    for task in tasks:
        try:
            async with runtime.open_context() as context:
                await _run_if_due(context, task)
        except Exception:
            logger.exception("scheduled task failed", task=task.name)
            failed_names.append(task.name)
    return failed_names


async def delete_old_runs(context: Context) -> None:
    await context.session.execute(
        delete(TaskRun).where(TaskRun.period < context.now - RUN_RETENTION)
    )
