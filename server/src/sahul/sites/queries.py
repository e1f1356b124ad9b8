"""Reads of a seeker's sites."""

from uuid import UUID

from sqlalchemy import select

from sahul.core.context import Context
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.sites.models import Site
from sahul.sites.schemas import SiteResponse


async def list_sites(context: Context, seeker_id: UUID, page: PageQuery) -> Page[SiteResponse]:
    statement = select(Site).where(Site.seeker_id == seeker_id)
    rows, next_cursor = await fetch_page(context.session, statement, page, Site.created_at, Site.id)
    items = [SiteResponse.model_validate(row.Site) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
