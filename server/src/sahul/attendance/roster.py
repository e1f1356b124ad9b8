"""The workers whom a seeker has booked on one date."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select

from sahul.attendance.models import Attendance
from sahul.attendance.rules import list_locked_marks
from sahul.attendance.schemas import RosterEntry, RosterResponse, RosterSite
from sahul.bookings.models import Booking, BookingStatus
from sahul.core.context import Context
from sahul.sites.assignments import select_assigned_site_id
from sahul.sites.models import Site, Team
from sahul.users.models import User


async def get_roster(
    context: Context, seeker_id: UUID, day: date, site_id: UUID | None
) -> RosterResponse:
    """Entries are ordered by site, then team with the unassigned last, then lead and name."""
    is_team_lead = Booking.is_team_lead & Team.id.is_not(None)
    statement = (
        select(
            Booking.id.label("booking_id"),
            Booking.role,
            Booking.end_date,
            is_team_lead.label("is_team_lead"),
            User.display_name.label("worker_name"),
            Site.id.label("site_id"),
            Site.name.label("site_name"),
            Site.is_position_confirmed,
            Team.id.label("team_id"),
            Team.name.label("team_name"),
            Attendance.mark,
            Attendance.check_in_at,
            Attendance.check_in_distance_meters,
        )
        .select_from(Booking)
        .join(User, User.id == Booking.worker_id)
        .outerjoin(Attendance, (Attendance.booking_id == Booking.id) & (Attendance.date == day))
        .join(Site, Site.id == func.coalesce(Attendance.site_id, select_assigned_site_id(day)))
        # On a day at an earlier site, the worker's current team does not apply.
        .outerjoin(Team, (Team.id == Booking.team_id) & (Team.site_id == Site.id))
        .where(
            Booking.seeker_id == seeker_id,
            Booking.status != BookingStatus.CANCELLED,
            Booking.start_date <= day,
            Booking.end_date >= day,
        )
        .order_by(
            Site.name,
            Site.id,
            Team.name.nulls_last(),
            Team.id,
            is_team_lead.desc(),
            User.display_name,
            Booking.id,
        )
    )
    if site_id:
        statement = statement.where(Site.id == site_id)
    rows = (await context.session.execute(statement)).all()

    sites = [
        RosterSite(
            id=row.site_id, name=row.site_name, is_position_confirmed=row.is_position_confirmed
        )
        for row in {row.site_id: row for row in rows}.values()
    ]
    entries = [
        RosterEntry(
            **row._asdict(),
            locked_marks=list_locked_marks(row.end_date, day, row.mark, context.today),
        )
        for row in rows
    ]
    return RosterResponse(date=day, sites=sites, entries=entries)
