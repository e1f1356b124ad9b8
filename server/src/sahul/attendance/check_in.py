"""A worker's own check-in at the site."""

from datetime import datetime, timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import select, update

from sahul.attendance.alerts import build_day_alert
from sahul.attendance.models import Attendance, AttendanceChange, ChangeSource, Mark
from sahul.attendance.rules import check_work_date
from sahul.attendance.schemas import CheckInRequest
from sahul.attendance.timing import convert_device_time
from sahul.bookings.access import lock_booking
from sahul.bookings.models import Booking
from sahul.bookings.settlement import settle_bookings
from sahul.core.clock import get_india_date
from sahul.core.context import Context
from sahul.core.errors import ConflictError, InvalidInputError
from sahul.geo.distance import calculate_distance_meters
from sahul.notifications.service import store_alerts
from sahul.sites.assignments import select_assigned_site_id
from sahul.sites.models import Site

MAX_DISTANCE_METERS = 300
MAX_ACCURACY_METERS = 100
MAX_CHECK_IN_AGE = timedelta(hours=48)
METERS_PER_KILOMETER = 1000


def _check_capture_time(context: Context, booking: Booking, captured_at: datetime) -> None:
    if context.now - captured_at > MAX_CHECK_IN_AGE:
        raise InvalidInputError("check_in_expired")
    check_work_date(booking, get_india_date(captured_at), context.today)
    if booking.completed_at and captured_at >= booking.completed_at:
        raise ConflictError("booking_finished")


def _measure_distance(site: Site, fix: CheckInRequest) -> int:
    """Return the meters from `fix` to `site`, or raise if `fix` does not prove presence."""
    if not site.is_position_confirmed:
        raise ConflictError("check_in_site_unconfirmed")
    if fix.is_mocked:
        raise InvalidInputError("check_in_mocked")
    if fix.accuracy_meters > MAX_ACCURACY_METERS:
        raise InvalidInputError("check_in_weak_fix")

    meters = ceil(calculate_distance_meters(fix.lat, fix.lng, site.lat, site.lng))
    if meters <= MAX_DISTANCE_METERS:
        return meters
    distance = f"{meters} m"
    if meters >= METERS_PER_KILOMETER:
        distance = f"{meters / METERS_PER_KILOMETER:.1f} km"
    raise InvalidInputError("check_in_too_far", distance=distance, limit=MAX_DISTANCE_METERS)


async def record_check_in(
    context: Context, worker_id: UUID, booking_id: UUID, fix: CheckInRequest
) -> Attendance:
    """Idempotent: the first check-in of a date stays. It never changes an existing mark."""
    session = context.session
    booking = await lock_booking(context, worker_id, booking_id)
    captured_at = convert_device_time(fix.captured_at, fix.sent_at, context.now)
    day = get_india_date(captured_at)
    attendance = await session.scalar(
        select(Attendance).where(Attendance.booking_id == booking.id, Attendance.date == day)
    )
    if attendance and attendance.check_in_at:
        return attendance

    _check_capture_time(context, booking, captured_at)
    site_id = select(select_assigned_site_id(day)).where(Booking.id == booking.id)
    site = (await session.scalars(select(Site).where(Site.id == site_id.scalar_subquery()))).one()
    distance_meters = _measure_distance(site, fix)

    attendance = attendance or Attendance(booking_id=booking.id, site_id=site.id, date=day)
    attendance.check_in_lat = fix.lat
    attendance.check_in_lng = fix.lng
    attendance.check_in_at = captured_at
    attendance.check_in_distance_meters = distance_meters
    session.add(attendance)

    if attendance.mark is None and day == context.today:
        attendance.mark = Mark.PRESENT
        session.add(
            AttendanceChange(
                booking_id=booking.id,
                date=day,
                mark=Mark.PRESENT,
                source=ChangeSource.CHECK_IN,
                author_id=worker_id,
                marked_at=captured_at,
                device_marked_at=fix.captured_at,
            )
        )
    elif attendance.mark is None:
        alert = build_day_alert(booking, day, "check_in_late", worker_id)
        await store_alerts(context, [(booking.seeker_id, alert)])
    await settle_bookings(context, [booking.id])
    return attendance


async def erase_check_in_coordinates(context: Context, worker_id: UUID) -> None:
    booking_ids = select(Booking.id).where(Booking.worker_id == worker_id)
    await context.session.execute(
        update(Attendance)
        .where(Attendance.booking_id.in_(booking_ids), Attendance.check_in_at.is_not(None))
        .values(check_in_lat=None, check_in_lng=None, check_in_distance_meters=None)
    )
