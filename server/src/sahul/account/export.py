"""A user's own data, as one JSON document."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Select, Text, cast, func, or_, select

from sahul.applications.models import Application
from sahul.attendance.models import Attendance
from sahul.bookings.access import match_party
from sahul.bookings.models import Booking
from sahul.chat.models import Block, ChatReport, Message
from sahul.core.context import Context
from sahul.core.models import Base
from sahul.directory.models import Follow
from sahul.jobs.models import Job
from sahul.payments.models import Payment
from sahul.purchases.models import Purchase
from sahul.ratings.models import Rating
from sahul.rewards.models import Reward
from sahul.sites.models import ProgressUpdate, Site, Team
from sahul.support.models import Ticket, TicketMessage
from sahul.users.models import SeekerProfile, User, WorkerProfile

Query = Select[*tuple[Any, ...]]


def _select_columns(model: type[Base], names: str, condition: ColumnElement[bool]) -> Query:
    columns = [getattr(model, name).label(to_camel(name)) for name in names.split()]
    return select(*columns).where(condition)


def _build_section_queries(user_id: UUID) -> dict[str, Query]:
    """Columns are listed by name, so that a new one is never exported by accident."""
    booking_ids = select(Booking.id).where(match_party(user_id))
    worked_booking_ids = select(Booking.id).where(Booking.worker_id == user_id)
    site_ids = select(Site.id).where(Site.seeker_id == user_id)
    ticket_ids = select(Ticket.id).where(Ticket.user_id == user_id)
    sections: dict[str, tuple[type[Base], str, ColumnElement[bool]]] = {
        "account": (
            User,
            "id phone role name org_name language pin_code lat lng muted_categories created_at",
            User.id == user_id,
        ),
        "workerProfile": (
            WorkerProfile,
            "skill experience_years daily_rate upi_id verification m_rating level completed_days",
            WorkerProfile.user_id == user_id,
        ),
        "seekerProfile": (
            SeekerProfile,
            "seeker_rating rating_count on_time_percent",
            SeekerProfile.user_id == user_id,
        ),
        "sites": (Site, "id name address pin_code lat lng created_at", Site.seeker_id == user_id),
        "teams": (Team, "id site_id name", Team.site_id.in_(site_ids)),
        "progressUpdates": (
            ProgressUpdate,
            "site_id note pct created_at",
            ProgressUpdate.site_id.in_(site_ids),
        ),
        "jobs": (
            Job,
            "id site_id role slots start_date end_date rate_per_day description status created_at",
            Job.seeker_id == user_id,
        ),
        "applications": (
            Application,
            "job_id kind status created_at",
            Application.worker_id == user_id,
        ),
        "bookings": (
            Booking,
            "id job_id role status start_date end_date rate_per_day earned_amount paid_amount",
            match_party(user_id),
        ),
        "attendance": (Attendance, "booking_id date mark", Attendance.booking_id.in_(booking_ids)),
        "checkIns": (
            Attendance,
            "booking_id check_in_at check_in_lat check_in_lng",
            Attendance.booking_id.in_(worked_booking_ids) & Attendance.check_in_at.is_not(None),
        ),
        "payments": (
            Payment,
            "booking_id amount method status receipt_no created_at paid_at",
            or_(Payment.worker_id == user_id, Payment.seeker_id == user_id),
        ),
        "ratingsGiven": (Rating, "booking_id stars comment", Rating.from_user_id == user_id),
        "ratingsReceived": (Rating, "booking_id stars comment", Rating.to_user_id == user_id),
        "rewards": (Reward, "type amount booking_id created_at", Reward.worker_id == user_id),
        "purchases": (Purchase, "product status created_at", Purchase.user_id == user_id),
        "follows": (Follow, "seeker_id created_at", Follow.worker_id == user_id),
        "messages": (Message, "thread_id body photo_id sent_at", Message.sender_id == user_id),
        "blocks": (Block, "blocked_id created_at", Block.blocker_id == user_id),
        "reports": (ChatReport, "reason note created_at", ChatReport.reporter_id == user_id),
        "tickets": (Ticket, "id kind subject body status created_at", Ticket.user_id == user_id),
        "ticketMessages": (
            TicketMessage,
            "ticket_id is_from_agent body created_at",
            TicketMessage.ticket_id.in_(ticket_ids),
        ),
    }
    return {name: _select_columns(*section) for name, section in sections.items()}


async def export_user_data(context: Context, user_id: UUID) -> str:
    """PostgreSQL writes the JSON, so that a large account does not occupy the event loop."""
    arguments: list[Any] = ["exportedAt", context.now, "amountUnit", "paise"]
    for name, query in _build_section_queries(user_id).items():
        rows = func.json_agg(query.subquery().table_valued())
        arguments += [name, select(func.coalesce(rows, func.json_build_array())).scalar_subquery()]
    document = select(cast(func.json_build_object(*arguments), Text))
    return (await context.session.execute(document)).scalar_one()
