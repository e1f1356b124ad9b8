"""Creates bookings, and ends them before their end date."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select

from sahul.applications.models import Application
from sahul.bookings.access import get_booking, lock_booking, lock_bookings, match_party
from sahul.bookings.alerts import notify_other_side
from sahul.bookings.models import UNFINISHED_STATUSES, Booking, BookingStatus
from sahul.bookings.rules import list_allowed_actions
from sahul.bookings.schemas import BookingAction
from sahul.bookings.settlement import settle_bookings
from sahul.core.clock import count_days
from sahul.core.context import Context
from sahul.core.errors import ConflictError
from sahul.jobs.models import Job
from sahul.jobs.slots import lock_job, release_slot


async def create_booking(context: Context, job: Job, application: Application) -> Booking:
    """Book the applicant on the job's current terms, from today if the job has started.

    The caller must have locked the worker's user row and then the job.
    """
    start_date = max(job.start_date, context.today)
    overlapping_booking = await context.session.scalar(
        select(Booking)
        .where(
            Booking.worker_id == application.worker_id,
            Booking.status != BookingStatus.CANCELLED,
            Booking.start_date <= job.end_date,
            Booking.end_date >= start_date,
        )
        .order_by(Booking.start_date)
        .limit(1)
    )
    if overlapping_booking:
        raise ConflictError(
            "booking_overlap",
            count=count_days(overlapping_booking.start_date, overlapping_booking.end_date),
            start_date=overlapping_booking.start_date,
            end_date=overlapping_booking.end_date,
        )

    booking = Booking(
        application_id=application.id,
        job_id=job.id,
        worker_id=application.worker_id,
        seeker_id=job.seeker_id,
        site_id=job.site_id,
        status=BookingStatus.UPCOMING if context.today < start_date else BookingStatus.ACTIVE,
        role=job.role,
        rate_per_day=job.rate_per_day,
        start_date=start_date,
        end_date=job.end_date,
        created_at=context.now,
    )
    context.session.add(booking)
    await context.session.flush()
    context.publish_change(
        [booking.worker_id, booking.seeker_id], "bookings", "attendance", "teams", "dashboard"
    )
    return booking


async def _lock_unfinished_bookings(
    context: Context, *conditions: ColumnElement[bool]
) -> list[Booking]:
    conditions = (
        *conditions,
        Booking.status.in_(UNFINISHED_STATUSES),
        Booking.end_date >= context.today,
    )
    booking_ids = (await context.session.scalars(select(Booking.id).where(*conditions))).all()
    return list((await lock_bookings(context, booking_ids, *conditions)).values())


async def _end_bookings(context: Context, actor_id: UUID, bookings: Collection[Booking]) -> None:
    """Cancel the locked `bookings` that have not started, and complete the others today."""
    cancelled_bookings = [booking for booking in bookings if context.today < booking.start_date]
    closed_bookings = [booking for booking in bookings if booking.start_date <= context.today]
    for booking in cancelled_bookings:
        booking.status = BookingStatus.CANCELLED
    for booking in closed_bookings:
        booking.status = BookingStatus.COMPLETED
        booking.end_date = context.today
        booking.completed_at = context.now

    await notify_other_side(context, cancelled_bookings, "booking_cancelled", actor_id)
    await notify_other_side(context, closed_bookings, "booking_closed", actor_id)
    await settle_bookings(context, [booking.id for booking in bookings])
    context.publish_change({booking.seeker_id for booking in bookings}, "teams")


async def _lock_job_and_booking(context: Context, user_id: UUID, booking_id: UUID) -> Booking:
    booking = await get_booking(context, user_id, booking_id)
    await lock_job(context, booking.job_id)
    return await lock_booking(context, user_id, booking_id)


async def cancel_booking(context: Context, user_id: UUID, booking_id: UUID) -> None:
    """Cancel before the start and reopen the slot. A repeated call changes nothing."""
    booking = await _lock_job_and_booking(context, user_id, booking_id)
    if booking.status == BookingStatus.CANCELLED:
        return
    actions = list_allowed_actions(booking, context.today)
    if BookingAction.CANCEL not in actions:
        raise ConflictError("booking_started" if actions else "booking_finished")
    await release_slot(context, booking.job_id)
    await _end_bookings(context, user_id, [booking])


async def close_booking(context: Context, user_id: UUID, booking_id: UUID) -> None:
    """Make today the last day and reopen the slot. A repeated call changes nothing."""
    booking = await _lock_job_and_booking(context, user_id, booking_id)
    if booking.status == BookingStatus.CANCELLED:
        raise ConflictError("booking_cancelled")
    actions = list_allowed_actions(booking, context.today)
    if BookingAction.CANCEL in actions:
        raise ConflictError("booking_not_started")
    if BookingAction.CLOSE in actions:
        await release_slot(context, booking.job_id)
        await _end_bookings(context, user_id, [booking])


async def end_user_bookings(context: Context, user_id: UUID) -> None:
    """Cancel or close every unfinished booking of a locked user whose account is being deleted.

    A worker's slots reopen. A seeker's do not, since the jobs close with the account.
    """
    await context.session.execute(
        select(Job.id)
        .join(Booking, Booking.job_id == Job.id)
        .where(match_party(user_id), Booking.status.in_(UNFINISHED_STATUSES))
        .order_by(Job.id)
        .with_for_update(of=Job, key_share=True)
    )
    bookings = await _lock_unfinished_bookings(context, match_party(user_id))
    for booking in bookings:
        if booking.worker_id == user_id:
            await release_slot(context, booking.job_id)
    await _end_bookings(context, user_id, bookings)


async def cancel_job_bookings(context: Context, job: Job) -> list[Booking]:
    """Cancel and return the upcoming bookings of the locked `job`, whose slot count is not
    changed here."""
    bookings = await _lock_unfinished_bookings(
        context, Booking.job_id == job.id, Booking.start_date > context.today
    )
    await _end_bookings(context, job.seeker_id, bookings)
    return bookings
