"""Moves bookings through their statuses as dates pass, and reminds both sides of a start."""

from collections import Counter
from collections.abc import AsyncIterator, Collection
from datetime import date, time, timedelta

from sqlalchemy import Select, select
from sqlalchemy.orm import Mapped

from sahul.bookings.access import lock_bookings
from sahul.bookings.alerts import build_booking_alert
from sahul.bookings.models import UNFINISHED_STATUSES, Booking, BookingStatus
from sahul.bookings.settlement import settle_bookings
from sahul.core.clock import get_start_of_day
from sahul.core.context import Context
from sahul.core.scheduler import ScheduledTask
from sahul.notifications.models import Category
from sahul.notifications.service import Alert, store_alerts

BATCH_SIZE = 1000


async def _lock_batches(
    context: Context, status: BookingStatus, date_column: Mapped[date], last_date: date
) -> AsyncIterator[Collection[Booking]]:
    """Yield locked batches of the bookings with `status` and a `date_column` up to `last_date`.

    It ends when none is left, so the caller must change the status of each one.
    """
    conditions = (Booking.status == status, date_column <= last_date)
    # Without the index's order, the planner expects many matches and scans the whole table.
    statement = select(Booking.id).where(*conditions).order_by(date_column).limit(BATCH_SIZE)
    while booking_ids := (await context.session.scalars(statement)).all():
        yield (await lock_bookings(context, booking_ids, *conditions)).values()
        # Every booking changes at midnight, and one transaction would hold all their locks.
        await context.commit()


async def _notify_both_sides(context: Context, statement: Select[Booking], kind: str) -> None:
    """Each worker gets the alert `kind`, and each seeker one `crew_<kind>` per job."""
    # Streamed, so that requests are served while tens of thousands of bookings load.
    stream = await context.session.stream_scalars(statement.execution_options(yield_per=BATCH_SIZE))
    bookings = [booking async for batch in stream.partitions() for booking in batch]
    worker_counts = Counter((booking.seeker_id, booking.job_id) for booking in bookings)
    worker_alerts = [build_booking_alert(booking, kind, booking.seeker_id) for booking in bookings]
    seeker_alerts = [
        (seeker_id, Alert(Category.WORK, f"crew_{kind}", f"/jobs/{job_id}", None, {"count": count}))
        for (seeker_id, job_id), count in worker_counts.items()
    ]
    await store_alerts(context, worker_alerts + seeker_alerts)


async def complete_ended_bookings(context: Context) -> None:
    yesterday = context.today - timedelta(days=1)
    for status in UNFINISHED_STATUSES:
        async for bookings in _lock_batches(context, status, Booking.end_date, yesterday):
            for booking in bookings:
                booking.status = BookingStatus.COMPLETED
                booking.completed_at = get_start_of_day(booking.end_date + timedelta(days=1))
            await settle_bookings(context, [booking.id for booking in bookings])


async def activate_started_bookings(context: Context) -> None:
    async for bookings in _lock_batches(
        context, BookingStatus.UPCOMING, Booking.start_date, context.today
    ):
        for booking in bookings:
            booking.status = BookingStatus.ACTIVE
        await settle_bookings(context, [booking.id for booking in bookings])


async def remind_of_starting_bookings(context: Context) -> None:
    statement = select(Booking).where(
        Booking.status == BookingStatus.UPCOMING,
        Booking.start_date == context.today + timedelta(days=1),
    )
    await _notify_both_sides(context, statement, "booking_starts")


async def announce_completed_bookings(context: Context) -> None:
    """Runs in the morning, because bookings complete at midnight."""
    statement = select(Booking).where(
        Booking.status == BookingStatus.COMPLETED,
        Booking.end_date == context.today - timedelta(days=1),
        Booking.completed_at == get_start_of_day(context.today),
    )
    await _notify_both_sides(context, statement, "booking_completed")


TASKS = [
    ScheduledTask(complete_ended_bookings),
    ScheduledTask(activate_started_bookings),
    ScheduledTask(announce_completed_bookings, daily_at=time(8)),
    ScheduledTask(remind_of_starting_bookings, daily_at=time(18)),
]
