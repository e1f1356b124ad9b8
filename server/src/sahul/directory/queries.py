"""Public profiles, as the other side of the marketplace sees them."""

from uuid import UUID

from sqlalchemy import and_, bindparam, exists, func, literal, select
from sqlalchemy.orm import aliased

from sahul.bookings.models import Booking, BookingStatus
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.directory.models import Follow
from sahul.directory.schemas import HistoryEntry, PastWorker, SeekerCard, WorkerCard
from sahul.jobs.models import Job, JobStatus
from sahul.ratings.models import Rating
from sahul.sites.models import Site
from sahul.users.models import SeekerProfile, User, WorkerProfile

_past_booking = aliased(Booking, name="past_booking")
_IS_PAST_HIRE = and_(
    _past_booking.worker_id == WorkerProfile.user_id,
    _past_booking.seeker_id == bindparam("seeker_id"),
    _past_booking.status == BookingStatus.COMPLETED,
)

# Selects a `WorkerCard` for the bound parameter `seeker_id`.
WORKER_CARD_QUERY = select(
    User.id,
    User.display_name.label("name"),
    WorkerProfile.pin_code,
    WorkerProfile.skill,
    WorkerProfile.experience_years,
    WorkerProfile.daily_rate,
    WorkerProfile.verification,
    WorkerProfile.m_rating,
    WorkerProfile.rating_count,
    WorkerProfile.level,
    WorkerProfile.completed_days,
    WorkerProfile.available,
    WorkerProfile.is_priority,
    WorkerProfile.pin_code.is_not(None).label("can_invite"),
    select(func.count()).where(_IS_PAST_HIRE).scalar_subquery().label("hired_count"),
).join_from(WorkerProfile, User)


async def get_worker_card(context: Context, seeker_id: UUID, worker_id: UUID) -> WorkerCard:
    statement = WORKER_CARD_QUERY.where(User.id == worker_id)
    row = (await context.session.execute(statement, {"seeker_id": seeker_id})).one_or_none()
    if row is None:
        raise NotFoundError
    return WorkerCard.model_validate(row)


async def list_past_workers(context: Context, seeker_id: UUID, page: PageQuery) -> Page[PastWorker]:
    """Each worker once, by the end of their last completed booking with the seeker."""
    other_booking = aliased(Booking)
    is_booked_then = (
        exists()
        .where(
            other_booking.worker_id == Booking.worker_id,
            other_booking.status != BookingStatus.CANCELLED,
            other_booking.start_date <= Job.end_date,
            other_booking.end_date >= func.greatest(Job.start_date, context.today),
        )
        .correlate_except(other_booking)
    )
    rehire_job = (
        select(
            func.jsonb_build_object(
                *("id", Job.id, "role", Job.role),
                *("start_date", Job.start_date, "end_date", Job.end_date),
            )
        )
        .where(
            Job.seeker_id == seeker_id,
            Job.status == JobStatus.OPEN,
            Job.role == Booking.role,
            ~is_booked_then,
        )
        .order_by(Job.created_at.desc(), Job.id.desc())
        .limit(1)
    )
    statement = (
        WORKER_CARD_QUERY.add_columns(
            Booking.job_id.label("last_job_id"),
            Booking.end_date.label("last_worked_date"),
            rehire_job.scalar_subquery().label("rehire_job"),
        )
        .join(Booking, Booking.worker_id == User.id)
        .where(
            Booking.seeker_id == seeker_id,
            Booking.status == BookingStatus.COMPLETED,
            WorkerProfile.pin_code.is_not(None),
            ~exists().where(_IS_PAST_HIRE, _past_booking.end_date > Booking.end_date),
        )
        .params(seeker_id=seeker_id)
    )
    rows, next_cursor = await fetch_page(
        context.session, statement, page, Booking.end_date, Booking.id
    )
    return Page(items=[PastWorker.model_validate(row) for row in rows], next_cursor=next_cursor)


async def list_worker_history(
    context: Context, worker_id: UUID, page: PageQuery
) -> Page[HistoryEntry]:
    """Completed bookings with at least half a day worked. It shows no wages and no site."""
    days = Booking.present_days + Booking.half_days / 2.0
    statement = (
        select(
            Booking.id,
            Booking.role,
            User.display_name.label("seeker_name"),
            Site.pin_code,
            Booking.start_date,
            Booking.end_date,
            days.label("days"),
            Rating.stars,
        )
        .join(User, User.id == Booking.seeker_id)
        .join(Site, Site.id == Booking.site_id)
        .join(WorkerProfile, WorkerProfile.user_id == Booking.worker_id)
        .outerjoin(Rating, and_(Rating.booking_id == Booking.id, Rating.to_user_id == worker_id))
        .where(
            Booking.worker_id == worker_id,
            Booking.status == BookingStatus.COMPLETED,
            WorkerProfile.pin_code.is_not(None),
            days > 0,
        )
    )
    rows, next_cursor = await fetch_page(
        context.session, statement, page, Booking.start_date, Booking.id
    )
    return Page(items=[HistoryEntry.model_validate(row) for row in rows], next_cursor=next_cursor)


async def get_seeker_card(
    context: Context, viewer_id: UUID, seeker_id: UUID, *, is_worker: bool
) -> SeekerCard:
    is_following = exists().where(Follow.seeker_id == seeker_id, Follow.worker_id == viewer_id)
    statement = (
        select(
            User.id,
            User.display_name.label("name"),
            User.pin_code,
            User.created_at,
            SeekerProfile.seeker_rating,
            SeekerProfile.rating_count,
            SeekerProfile.on_time_percent,
            SeekerProfile.pays_on_time,
            is_following.label("is_following"),
            and_(literal(is_worker), User.deleted_at.is_(None)).label("can_follow"),
        )
        .join(SeekerProfile)
        .where(User.id == seeker_id)
    )
    row = (await context.session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError
    return SeekerCard.model_validate(row)
