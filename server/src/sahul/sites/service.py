"""Creates and edits sites."""

from typing import Any
from uuid import UUID

from sahul.core.context import Context
from sahul.core.errors import InvalidInputError
from sahul.core.idempotency import insert_once
from sahul.geo.service import get_pin_area
from sahul.sites.models import Site
from sahul.sites.schemas import SiteRequest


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
