"""Loads sites for the seeker who owns them."""

from uuid import UUID

from sqlalchemy import select

from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.sites.models import Site


async def get_site(context: Context, seeker_id: UUID, site_id: UUID, *, lock: bool = False) -> Site:
    statement = select(Site).where(Site.id == site_id, Site.seeker_id == seeker_id)
    if lock:
        statement = statement.with_for_update(key_share=True)
    site = await context.session.scalar(statement)
    if site is None:
        raise NotFoundError
    return site
