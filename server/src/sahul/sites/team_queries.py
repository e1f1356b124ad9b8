"""Reads of a seeker's teams. A member is an upcoming or active booking."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, func, select

from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.sites.assignments import match_current_booking
from sahul.sites.models import Site, Team
from sahul.sites.schemas import TeamCandidate, TeamDetail, TeamMember, TeamSummary
from sahul.users.models import User

# A prefix of the name keeps a cursor short.
_NAME_SORT_KEY = func.lower(func.left(func.coalesce(User.name, ""), 30), type_=User.name.type)

_MEMBER_QUERY = select(
    Booking.id.label("booking_id"),
    Booking.worker_id,
    User.display_name.label("name"),
    Booking.role,
    Booking.start_date,
    Booking.end_date,
    Booking.is_team_lead,
).join(User, User.id == Booking.worker_id)


def _select_teams(context: Context, seeker_id: UUID) -> Select[*tuple[Any, ...]]:
    is_member = (Booking.team_id == Team.id) & match_current_booking(context.today)
    member_count = select(func.count()).where(is_member)
    lead_name = (
        select(User.display_name)
        .join(Booking, Booking.worker_id == User.id)
        .where(is_member, Booking.is_team_lead)
    )
    return (
        select(
            Team.id,
            Team.site_id,
            Site.name.label("site_name"),
            Team.name,
            member_count.scalar_subquery().label("member_count"),
            lead_name.scalar_subquery().label("lead_name"),
        )
        .join(Site)
        .where(Site.seeker_id == seeker_id)
    )


async def list_teams(
    context: Context, seeker_id: UUID, site_id: UUID | None, page: PageQuery
) -> Page[TeamSummary]:
    """Teams of one site are adjacent, newest site first."""
    statement = _select_teams(context, seeker_id)
    if site_id:
        statement = statement.where(Site.id == site_id)
    rows, next_cursor = await fetch_page(
        context.session, statement, page, Site.created_at, Site.id, Team.created_at, Team.id
    )
    return Page(items=[TeamSummary.model_validate(row) for row in rows], next_cursor=next_cursor)


async def _get_team_summary(context: Context, seeker_id: UUID, team_id: UUID) -> TeamSummary:
    statement = _select_teams(context, seeker_id).where(Team.id == team_id)
    row = (await context.session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError
    return TeamSummary.model_validate(row)


async def get_team_detail(context: Context, seeker_id: UUID, team_id: UUID) -> TeamDetail:
    team = await _get_team_summary(context, seeker_id, team_id)
    rows = await context.session.execute(
        _MEMBER_QUERY.where(
            Booking.team_id == team_id, match_current_booking(context.today)
        ).order_by(Booking.is_team_lead.desc(), _NAME_SORT_KEY, Booking.id)
    )
    return TeamDetail(**dict(team), members=[TeamMember.model_validate(row) for row in rows])


async def list_candidates(
    context: Context, seeker_id: UUID, team_id: UUID, page: PageQuery
) -> Page[TeamCandidate]:
    """The site's unassigned workers come first, then its other teams, then other sites."""
    team = await _get_team_summary(context, seeker_id, team_id)
    statement = (
        _MEMBER_QUERY.add_columns(
            Booking.site_id, Site.name.label("site_name"), Team.name.label("team_name")
        )
        .join(Site, Site.id == Booking.site_id)
        .outerjoin(Team, Team.id == Booking.team_id)
        .where(
            Booking.seeker_id == seeker_id,
            Booking.team_id.is_distinct_from(team_id),
            match_current_booking(context.today),
        )
    )
    tier = case((Booking.site_id != team.site_id, 2), (Booking.team_id.is_not(None), 1), else_=0)
    rows, next_cursor = await fetch_page(
        context.session, statement, page, tier, _NAME_SORT_KEY, Booking.id, descending=False
    )
    return Page(items=[TeamCandidate.model_validate(row) for row in rows], next_cursor=next_cursor)
