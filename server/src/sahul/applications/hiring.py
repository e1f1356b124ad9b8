from uuid import UUID

from sqlalchemy import select

from sahul.applications.models import Application, ApplicationStatus
from sahul.applications.service import is_worker_verified, publish_application_change
from sahul.bookings.models import Booking
from sahul.bookings.service import create_booking
from sahul.core.context import Context
from sahul.core.errors import ConflictError, NotFoundError
from sahul.jobs.alerts import describe_job
from sahul.jobs.models import Job
from sahul.jobs.slots import lock_job, take_slot
from sahul.notifications.models import Category
from sahul.notifications.service import notify_users
from sahul.users.service import lock_user


async def accept_application(context: Context, seeker_id: UUID, application_id: UUID) -> UUID:
    """Book the applicant and return the booking's id. A retry returns the same id."""
    session = context.session
    application = await session.scalar(
        select(Application)
        .join(Job)
        .where(Application.id == application_id, Job.seeker_id == seeker_id)
    )
    if application is None:
        raise NotFoundError

    # Without the worker's lock, concurrent accepts deadlock on the overlap constraint.
    worker = await lock_user(context, application.worker_id)
    job = await lock_job(context, application.job_id)
    await session.refresh(application, with_for_update={"key_share": True})

    if application.status == ApplicationStatus.ACCEPTED:
        statement = select(Booking.id).where(Booking.application_id == application_id)
        return (await session.scalars(statement)).one()
    if application.status != ApplicationStatus.PENDING:
        raise ConflictError(f"application_{application.status}")
    if worker.suspended_at or not await is_worker_verified(context, worker.id):
        raise ConflictError("worker_not_verified")

    take_slot(context, job)
    application.status = ApplicationStatus.ACCEPTED
    booking = await create_booking(context, job, application)
    await notify_users(
        context,
        [worker.id],
        Category.WORK,
        "application_accepted",
        link=f"/bookings/{booking.id}",
        actor_id=seeker_id,
        **await describe_job(context, job) | {"start_date": booking.start_date},
    )
    publish_application_change(context, worker.id, seeker_id)
    return booking.id
