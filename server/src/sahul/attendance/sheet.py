"""Edits any number of attendance days in memory, and saves them in a fixed number of statements."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import func, select

from sahul.attendance.models import Attendance, AttendanceChange, ChangeSource, Mark
from sahul.attendance.timing import MarkTime
from sahul.bookings.models import Booking
from sahul.bookings.settlement import settle_bookings
from sahul.core.context import Context
from sahul.core.row_arrays import build_bulk_insert, unnest_rows
from sahul.sites.assignments import select_assigned_site_id

DayKey = tuple[UUID, date]


@dataclass
class SheetDay:
    booking_id: UUID
    date: date
    site_id: UUID
    has_check_in: bool
    initial_mark: Mark | None
    mark: Mark | None
    mark_time: MarkTime | None
    unsaved_changes: list[dict[str, Any]] = field(default_factory=list)

    def set_mark(self, mark: Mark, time: MarkTime, source: ChangeSource, author_id: UUID) -> None:
        self.unsaved_changes.append(
            {
                "booking_id": self.booking_id,
                "date": self.date,
                "previous_mark": self.mark,
                "mark": mark,
                "source": source,
                "author_id": author_id,
                "marked_at": time.server_time,
                "device_marked_at": time.device_time,
            }
        )
        self.mark = mark
        self.mark_time = time


async def load_days(context: Context, keys: Collection[DayKey]) -> dict[DayKey, SheetDay]:
    """Load the days, with or without an attendance row, of bookings that the caller has locked."""
    if not keys:
        return {}
    requested = unnest_rows(Attendance, [{"booking_id": id_, "date": day} for id_, day in keys])
    rows = await context.session.execute(
        select(
            requested.c.booking_id,
            requested.c.date,
            func.coalesce(Attendance.site_id, select_assigned_site_id(requested.c.date)),
            Attendance.check_in_at.is_not(None),
            Attendance.mark,
            Attendance.marked_at,
            Attendance.device_marked_at,
        )
        .select_from(requested)
        .join(Booking, Booking.id == requested.c.booking_id)
        .outerjoin(
            Attendance,
            (Attendance.booking_id == requested.c.booking_id)
            & (Attendance.date == requested.c.date),
        )
    )
    days: dict[DayKey, SheetDay] = {}
    for booking_id, day, site_id, has_check_in, mark, marked_at, device_marked_at in rows:
        mark_time = MarkTime(marked_at, device_marked_at or marked_at) if marked_at else None
        days[booking_id, day] = SheetDay(
            booking_id, day, site_id, has_check_in, mark, mark, mark_time
        )
    return days


async def save_days(context: Context, days: Collection[SheetDay]) -> None:
    """Store the changed marks with their log, and settle the bookings."""
    rows = [
        {
            "id": uuid4(),
            "booking_id": day.booking_id,
            "date": day.date,
            "site_id": day.site_id,
            "mark": day.mark,
            "marked_at": day.mark_time.server_time,
            "device_marked_at": day.mark_time.device_time,
        }
        for day in days
        if day.unsaved_changes and day.mark_time
    ]
    if not rows:
        return
    upsert = build_bulk_insert(Attendance, rows)
    await context.session.execute(
        upsert.on_conflict_do_update(
            index_elements=[Attendance.booking_id, Attendance.date],
            set_={
                name: upsert.excluded[name] for name in ("mark", "marked_at", "device_marked_at")
            },
        )
    )
    changes = [change for day in days for change in day.unsaved_changes]
    await context.session.execute(build_bulk_insert(AttendanceChange, changes))
    await settle_bookings(context, {day.booking_id for day in days if day.unsaved_changes})
