"""Teams, their members and reassignment between sites. A team is locked before its bookings."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from sahul.bookings.access import lock_bookings
from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.errors import ConflictError, NotFoundError
from sahul.core.idempotency import insert_once
from sahul.notifications.models import Category
from sahul.notifications.service import Alert, notify_users, store_alerts
from sahul.sites.access import get_site
from sahul.sites.assignments import CURRENT_STATUSES
from sahul.sites.models import Reassignment, Site, Team
from sahul.sites.schemas import TeamChangeRequest, TeamRequest


def _publish_change(context: Context, seeker_id: UUID, bookings: Collection[Booking] = ()) -> None:
    context.publish_change([seeker_id], "teams", "sites", "dashboard", "attendance", "bookings")
    context.publish_change([booking.worker_id for booking in bookings], "bookings")


async def _lock_team(context: Context, seeker_id: UUID, team_id: UUID) -> Team:
    team = await context.session.scalar(
        select(Team)
        .join(Site)
        .where(Team.id == team_id, Site.seeker_id == seeker_id)
        .with_for_update(key_share=True, of=Team)
    )
    if team is None:
        raise NotFoundError
    return team


async def _lock_team_bookings(context: Context, team_id: UUID) -> Collection[Booking]:
    is_in_team = Booking.team_id == team_id
    booking_ids = (await context.session.scalars(select(Booking.id).where(is_in_team))).all()
    return (await lock_bookings(context, booking_ids, is_in_team)).values()


async def _lock_current_bookings(
    context: Context, seeker_id: UUID, booking_ids: Collection[UUID]
) -> list[Booking]:
    bookings = await lock_bookings(context, booking_ids, Booking.seeker_id == seeker_id)
    if bookings.keys() != set(booking_ids):
        raise NotFoundError
    if any(booking.status not in CURRENT_STATUSES for booking in bookings.values()):
        raise ConflictError("member_booking_ended")
    return list(bookings.values())


def _leave_team(booking: Booking) -> None:
    booking.team_id = None
    # A booking that was completed as a lead keeps counting as a team led.
    if booking.status in CURRENT_STATUSES:
        booking.is_team_lead = False


async def create_team(context: Context, seeker_id: UUID, request: TeamRequest) -> Team:
    site = await get_site(context, seeker_id, request.site_id)
    team, _ = await insert_once(
        context, Team, request.id, {"site_id": site.id}, name=request.name, created_at=context.now
    )
    _publish_change(context, seeker_id)
    return team


async def _choose_lead(
    context: Context, seeker_id: UUID, members: Sequence[Booking], lead_booking_id: UUID | None
) -> None:
    lead = next((member for member in members if member.id == lead_booking_id), None)
    if lead_booking_id and lead is None:
        raise ConflictError("lead_not_member", field="leadBookingId")
    if lead and not lead.is_team_lead:
        await notify_users(
            context,
            [lead.worker_id],
            Category.WORK,
            "team_lead_chosen",
            link=f"/bookings/{lead.id}",
            actor_id=seeker_id,
        )
    for member in members:
        member.is_team_lead = member is lead


async def update_team(
    context: Context, seeker_id: UUID, team_id: UUID, request: TeamChangeRequest
) -> None:
    team = await _lock_team(context, seeker_id, team_id)
    team.name = request.name or team.name
    bookings = await _lock_team_bookings(context, team_id)
    members = [booking for booking in bookings if booking.status in CURRENT_STATUSES]
    if "lead_booking_id" in request.model_fields_set:
        await _choose_lead(context, seeker_id, members, request.lead_booking_id)
    _publish_change(context, seeker_id, members)


async def delete_team(context: Context, seeker_id: UUID, team_id: UUID) -> None:
    team = await _lock_team(context, seeker_id, team_id)
    bookings = await _lock_team_bookings(context, team_id)
    for booking in bookings:
        _leave_team(booking)
    await context.session.flush()
    await context.session.delete(team)
    _publish_change(context, seeker_id, bookings)


async def _reassign_bookings(context: Context, bookings: Sequence[Booking], site: Site) -> None:
    history = [
        {"booking_id": booking.id, "effective_date": context.today, "from_site_id": booking.site_id}
        for booking in bookings
    ]
    # Of several moves on one date, the first names the site of the dates before it.
    await context.session.execute(insert(Reassignment).values(history).on_conflict_do_nothing())
    alerts = []
    for booking in bookings:
        booking.site_id = site.id
        link = f"/bookings/{booking.id}"
        alert = Alert(Category.WORK, "site_changed", link, site.seeker_id, {"site": site.name})
        alerts.append((booking.worker_id, alert))
    await store_alerts(context, alerts)


async def add_members(
    context: Context, seeker_id: UUID, team_id: UUID, booking_ids: Collection[UUID]
) -> None:
    """A booking at another site is reassigned to the team's site from today."""
    team = await _lock_team(context, seeker_id, team_id)
    bookings = await _lock_current_bookings(context, seeker_id, booking_ids)
    if moved_bookings := [booking for booking in bookings if booking.site_id != team.site_id]:
        site = await get_site(context, seeker_id, team.site_id)
        await _reassign_bookings(context, moved_bookings, site)
    for booking in bookings:
        if booking.team_id != team_id:
            booking.team_id, booking.is_team_lead = team_id, False
    _publish_change(context, seeker_id, bookings)


async def remove_member(context: Context, seeker_id: UUID, team_id: UUID, booking_id: UUID) -> None:
    await _lock_team(context, seeker_id, team_id)
    [booking] = await _lock_current_bookings(context, seeker_id, [booking_id])
    if booking.team_id == team_id:
        _leave_team(booking)
        _publish_change(context, seeker_id, [booking])
