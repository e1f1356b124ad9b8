"""Progress updates, and who may read them."""

from textwrap import wrap
from uuid import UUID

from sqlalchemy import and_, exists, or_, select, union

from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.core.idempotency import insert_once
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.rate_limits import consume_rate_limit
from sahul.core.schemas import Page
from sahul.directory.models import Follow
from sahul.notifications.models import Category
from sahul.notifications.service import Alert, broadcast_alert
from sahul.sites.access import get_site
from sahul.sites.assignments import match_current_booking
from sahul.sites.models import ProgressUpdate, Reassignment, Site
from sahul.sites.schemas import ProgressRequest, ProgressResponse, SiteProgress
from sahul.users.models import User

NOTE_PREVIEW_LENGTH = 140


def _build_note_preview(note: str) -> str:
    return "".join(wrap(note, NOTE_PREVIEW_LENGTH, max_lines=1, placeholder="…"))


async def _announce_update(context: Context, site: Site, update: ProgressResponse) -> None:
    recipient_query = union(
        select(Booking.worker_id).where(
            Booking.site_id == site.id, match_current_booking(context.today)
        ),
        select(Follow.worker_id).where(Follow.seeker_id == site.seeker_id),
    )
    alert = Alert(
        Category.WORK,
        "site_progress",
        f"/sites/{site.id}/progress",
        site.seeker_id,
        {"site": site.name, "pct": update.pct, "text": _build_note_preview(update.note)},
    )
    await broadcast_alert(context, recipient_query, alert)
    worker_ids = await context.session.scalars(recipient_query)
    context.emit_event("progress:new", [site.seeker_id, *worker_ids], update)
    context.publish_change([site.seeker_id], "sites", "dashboard")


async def post_update(
    context: Context, seeker_id: UUID, site_id: UUID, request: ProgressRequest
) -> ProgressResponse:
    site = await get_site(context, seeker_id, site_id, lock=True)
    update, is_new = await insert_once(
        context,
        ProgressUpdate,
        request.id,
        {"site_id": site_id},
        note=request.note,
        pct=request.pct,
        created_at=context.now,
    )
    response = ProgressResponse.model_validate(update)
    if is_new:
        await consume_rate_limit(context, "message", seeker_id)
        site.progress_pct = update.pct
        await _announce_update(context, site, response)
    return response


async def get_site_progress(context: Context, user_id: UUID, site_id: UUID) -> SiteProgress:
    """Open to the seeker, the seeker's followers and anyone who was ever booked at the site."""
    is_owner = Site.seeker_id == user_id
    is_follower = exists().where(Follow.seeker_id == Site.seeker_id, Follow.worker_id == user_id)
    was_booked = exists(
        select(Booking.id)
        .outerjoin(
            Reassignment,
            and_(Reassignment.booking_id == Booking.id, Reassignment.from_site_id == site_id),
        )
        .where(
            Booking.worker_id == user_id,
            or_(Booking.site_id == site_id, Reassignment.booking_id.is_not(None)),
        )
    )
    statement = (
        select(
            Site.id,
            Site.name,
            Site.progress_pct,
            Site.seeker_id,
            User.display_name.label("seeker_name"),
            is_owner.label("can_post"),
        )
        .join(User, User.id == Site.seeker_id)
        .where(Site.id == site_id, or_(is_owner, is_follower, was_booked))
    )
    row = (await context.session.execute(statement)).one_or_none()
    if row is None:
        raise NotFoundError
    return SiteProgress.model_validate(row)


async def list_updates(
    context: Context, user_id: UUID, site_id: UUID, page: PageQuery
) -> Page[ProgressResponse]:
    site = await get_site_progress(context, user_id, site_id)
    statement = select(ProgressUpdate).where(ProgressUpdate.site_id == site.id)
    rows, next_cursor = await fetch_page(
        context.session, statement, page, ProgressUpdate.sequence_number
    )
    items = [ProgressResponse.model_validate(row.ProgressUpdate) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
