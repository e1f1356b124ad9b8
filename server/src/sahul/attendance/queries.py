"""Reads of one booking's attendance."""

from calendar import monthrange
from collections import defaultdict
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from sahul.attendance.check_in import MAX_ACCURACY_METERS, MAX_DISTANCE_METERS
from sahul.attendance.models import Attendance, AttendanceChange
from sahul.attendance.rules import list_locked_marks
from sahul.attendance.schemas import (
    CalendarDay,
    CalendarResponse,
    CheckInLimits,
    DayRecord,
    MarkChange,
    ScheduleResponse,
)
from sahul.auth.service import Principal
from sahul.bookings.access import get_booking
from sahul.bookings.models import BookingStatus
from sahul.bookings.queries import list_next_bookings
from sahul.core.clock import count_days
from sahul.core.context import Context
from sahul.sites.models import Site
from sahul.users.models import User

SCHEDULE_LENGTH = 6


async def get_schedule(context: Context, worker: Principal) -> ScheduleResponse:
    bookings = await list_next_bookings(context, worker.id, SCHEDULE_LENGTH)
    attendance = None
    if bookings:
        attendance = await context.session.scalar(
            select(Attendance).where(
                Attendance.booking_id == bookings[0].id, Attendance.date == context.today
            )
        )
    return ScheduleResponse(
        bookings=bookings,
        today_attendance=DayRecord.model_validate(attendance) if attendance else None,
        check_in_limits=CheckInLimits(
            max_distance_meters=MAX_DISTANCE_METERS, max_accuracy_meters=MAX_ACCURACY_METERS
        ),
    )


async def _list_changes_by_date(
    context: Context, booking_id: UUID, first_date: date, last_date: date
) -> dict[date, list[MarkChange]]:
    rows = await context.session.execute(
        select(
            AttendanceChange.date,
            AttendanceChange.mark,
            AttendanceChange.source,
            AttendanceChange.marked_at,
            User.display_name.label("author_name"),
        )
        .join(User, User.id == AttendanceChange.author_id)
        .where(
            AttendanceChange.booking_id == booking_id,
            AttendanceChange.date.between(first_date, last_date),
            AttendanceChange.mark.is_distinct_from(AttendanceChange.previous_mark),
        )
        .order_by(AttendanceChange.id)
    )
    changes_by_date = defaultdict(list)
    for row in rows:
        changes_by_date[row.date].append(MarkChange.model_validate(row))
    return changes_by_date


async def get_calendar(
    context: Context, user_id: UUID, booking_id: UUID, month: date | None
) -> CalendarResponse:
    """`month` is the first date of a month; the default is the booking's latest month so far."""
    booking = await get_booking(context, user_id, booking_id)
    if booking.status == BookingStatus.CANCELLED:
        return CalendarResponse(days=[])
    latest_date = min(booking.end_date, context.today)
    month = month or latest_date.replace(day=1)
    first_date = max(month, booking.start_date)
    last_date = min(month.replace(day=monthrange(month.year, month.month)[1]), latest_date)

    rows = await context.session.execute(
        select(
            Attendance.date,
            Attendance.mark,
            Attendance.check_in_at,
            Attendance.check_in_distance_meters,
            Site.name.label("site_name"),
        )
        .join(Site, Site.id == Attendance.site_id)
        .where(Attendance.booking_id == booking.id, Attendance.date.between(first_date, last_date))
    )
    columns_by_date = {row.date: row._asdict() for row in rows}
    changes_by_date = await _list_changes_by_date(context, booking.id, first_date, last_date)

    days = []
    for offset in range(count_days(first_date, last_date)):
        day = first_date + timedelta(days=offset)
        columns = columns_by_date.get(day, {"date": day})
        locked_marks = list_locked_marks(booking.end_date, day, columns.get("mark"), context.today)
        days.append(
            CalendarDay(**columns, locked_marks=locked_marks, changes=changes_by_date.get(day, []))
        )
    return CalendarResponse(days=days)
