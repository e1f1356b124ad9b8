"""Marks made by a seeker, and corrections made by an agent."""

from collections.abc import Collection, Iterable, Mapping
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select

from sahul.attendance.alerts import build_day_alert
from sahul.attendance.models import AttendanceChange, ChangeSource, Mark
from sahul.attendance.rules import check_work_date, find_window_error, is_pay_lowered
from sahul.attendance.schemas import MarkRequest, MarkResult, MarksRequest, MarkStatus
from sahul.attendance.sheet import SheetDay, load_days, save_days
from sahul.attendance.timing import MarkTime, convert_device_time
from sahul.bookings.access import lock_bookings
from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.errors import DomainError, NotFoundError
from sahul.core.id_arrays import match_any_id
from sahul.core.translation import get_request_language
from sahul.notifications.service import store_alerts

MarkKey = tuple[UUID, date, Mark, datetime]


async def _find_logged_marks(context: Context, marks: Collection[MarkRequest]) -> set[MarkKey]:
    """Return the logged marks that `marks` may be replays of."""
    rows = await context.session.execute(
        select(
            AttendanceChange.booking_id,
            AttendanceChange.date,
            AttendanceChange.mark,
            AttendanceChange.device_marked_at,
        ).where(
            match_any_id(AttendanceChange.booking_id, {entry.booking_id for entry in marks}),
            AttendanceChange.date.in_({entry.date for entry in marks}),
            AttendanceChange.device_marked_at.in_({entry.marked_at for entry in marks}),
            AttendanceChange.source == ChangeSource.SEEKER,
        )
    )
    return {(row.booking_id, row.date, row.mark, row.device_marked_at) for row in rows}


def _apply_mark(booking: Booking, day: SheetDay, mark: Mark, time: MarkTime, today: date) -> None:
    if day.mark_time and time.is_before(day.mark_time):
        return
    check_work_date(booking, day.date, today)
    if error := find_window_error(booking.end_date, day.date, day.mark, mark, today):
        raise error
    day.set_mark(mark, time, ChangeSource.SEEKER, booking.seeker_id)


def _build_result(entry: MarkRequest, day: SheetDay) -> MarkResult:
    status = MarkStatus.APPLIED if day.mark == entry.mark else MarkStatus.SUPERSEDED
    return MarkResult(booking_id=day.booking_id, date=day.date, status=status, mark=day.mark)


def _build_rejection(entry: MarkRequest, day: SheetDay | None, error: DomainError) -> MarkResult:
    return MarkResult(
        booking_id=entry.booking_id,
        date=entry.date,
        status=MarkStatus.REJECTED,
        mark=day.mark if day else None,
        code=error.code,
        message=error.build_response(get_request_language()).message,
    )


def _is_worker_worse_off(day: SheetDay) -> bool:
    """A late check-in that is not confirmed as Present counts as lowered pay."""
    expected_mark = day.initial_mark or (Mark.PRESENT if day.has_check_in else None)
    return bool(day.unsaved_changes) and is_pay_lowered(expected_mark, day.mark)


async def _notify_of_lowered_pay(
    context: Context, bookings: Mapping[UUID, Booking], days: Iterable[SheetDay]
) -> None:
    alerts = []
    for day in filter(_is_worker_worse_off, days):
        booking = bookings[day.booking_id]
        alert = build_day_alert(booking, day.date, "mark_lowered", booking.seeker_id, mark=day.mark)
        alerts.append((booking.worker_id, alert))
    await store_alerts(context, alerts)


async def apply_marks(context: Context, seeker_id: UUID, request: MarksRequest) -> list[MarkResult]:
    """Apply each mark on its own, so that a rejected one does not stop the others."""
    bookings = await lock_bookings(
        context, {entry.booking_id for entry in request.marks}, Booking.seeker_id == seeker_id
    )
    days = await load_days(
        context,
        {(entry.booking_id, entry.date) for entry in request.marks if entry.booking_id in bookings},
    )
    logged_marks = await _find_logged_marks(context, request.marks)

    results = []
    for entry in request.marks:
        day = days.get((entry.booking_id, entry.date))
        if day is None:
            results.append(_build_rejection(entry, None, NotFoundError()))
            continue
        server_time = convert_device_time(entry.marked_at, request.sent_at, context.now)
        time = MarkTime(server_time, entry.marked_at)
        key = (entry.booking_id, entry.date, entry.mark, entry.marked_at)
        try:
            if key not in logged_marks:
                _apply_mark(bookings[day.booking_id], day, entry.mark, time, context.today)
        except DomainError as error:
            results.append(_build_rejection(entry, day, error))
        else:
            logged_marks.add(key)
            results.append(_build_result(entry, day))

    await save_days(context, days.values())
    await _notify_of_lowered_pay(context, bookings, days.values())
    return results


async def correct_attendance(
    context: Context, agent_id: UUID, booking_id: UUID, work_date: date, mark: Mark
) -> Mark | None:
    """Set `mark` regardless of the edit windows, tell both sides and return the previous mark."""
    booking = (await lock_bookings(context, [booking_id])).get(booking_id)
    if booking is None:
        raise NotFoundError
    check_work_date(booking, work_date, context.today)

    [day] = (await load_days(context, [(booking_id, work_date)])).values()
    day.set_mark(mark, MarkTime(context.now, context.now), ChangeSource.AGENT, agent_id)
    await save_days(context, [day])
    alert = build_day_alert(booking, work_date, "mark_corrected", None, mark=mark)
    await store_alerts(context, [(booking.worker_id, alert), (booking.seeker_id, alert)])
    return day.initial_mark
