"""Creates and edits sites."""

from typing import Any
from uuid import UUID

from sqlalchemy import select, update

from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.errors import InvalidInputError
from sahul.core.idempotency import insert_once
from sahul.geo.service import get_pin_area
from sahul.jobs.service import move_site_jobs
from sahul.sites.access import get_site
from sahul.sites.assignments import match_current_booking
from sahul.sites.models import ProgressUpdate, Site, Team
from sahul.sites.schemas import SiteChangeRequest, SiteRequest

# Replaces an erased name; it reads the same in every language.
ERASED_NAME = "—"


def _resolve_position(pin_code: str, lat: float | None, lng: float | None) -> dict[str, Any]:
    area = get_pin_area(pin_code)
    if lat is None and lng is None:
        return {"lat": area.lat, "lng": area.lng, "is_position_confirmed": False}
    if lat is None or lng is None:
        raise InvalidInputError("field_required", field="lat" if lat is None else "lng")
    return {"lat": lat, "lng": lng, "is_position_confirmed": True}


async def create_site(context: Context, seeker_id: UUID, request: SiteRequest) -> Site:
    site, _ = await insert_once(
        context,
        Site,
        request.id,
        {"seeker_id": seeker_id},
        name=request.name,
        address=request.address,
        pin_code=request.pin_code,
        created_at=context.now,
        **_resolve_position(request.pin_code, request.lat, request.lng),
    )
    context.publish_change([seeker_id], "sites", "dashboard")
    return site


async def _move_site(
    context: Context, site: Site, pin_code: str, lat: float | None, lng: float | None
) -> None:
    site.pin_code = pin_code
    for column, value in _resolve_position(pin_code, lat, lng).items():
        setattr(site, column, value)
    await move_site_jobs(context, site)


async def update_site(
    context: Context, seeker_id: UUID, site_id: UUID, request: SiteChangeRequest
) -> Site:
    site = await get_site(context, seeker_id, site_id, lock=True)
    site.name = request.name or site.name
    site.address = request.address or site.address
    pin_code = request.pin_code or site.pin_code
    if pin_code != site.pin_code or request.lat is not None or request.lng is not None:
        await _move_site(context, site, pin_code, request.lat, request.lng)

    worker_ids = await context.session.scalars(
        select(Booking.worker_id).where(
            Booking.site_id == site_id, match_current_booking(context.today)
        )
    )
    context.publish_change([seeker_id, *worker_ids], "sites", "dashboard", "jobs", "bookings")
    return site


async def erase_user_data(context: Context, user_id: UUID) -> None:
    """Erase what identifies a seeker's sites. Each keeps only its PIN code and that point."""
    sites = (await context.session.scalars(select(Site).where(Site.seeker_id == user_id))).all()
    for site in sites:
        site.name, site.address = ERASED_NAME, ""
        await _move_site(context, site, site.pin_code, None, None)

    site_ids = select(Site.id).where(Site.seeker_id == user_id)
    await context.session.execute(
        update(Team).where(Team.site_id.in_(site_ids)).values(name=ERASED_NAME)
    )
    await context.session.execute(
        update(ProgressUpdate).where(ProgressUpdate.site_id.in_(site_ids)).values(note="")
    )
