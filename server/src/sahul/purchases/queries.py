"""Reads of the store and of a user's purchases."""

from uuid import UUID

from sqlalchemy import false, func, select

from sahul.auth.service import Principal
from sahul.core.context import Context
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.jobs.models import Job
from sahul.purchases.models import Purchase, PurchaseStatus
from sahul.purchases.schemas import PurchaseListItem, StoreResponse
from sahul.purchases.service import BOOST_DURATION, get_product
from sahul.sites.models import Site


async def get_store(context: Context, buyer: Principal) -> StoreResponse:
    running_boosts = await context.session.execute(
        select(Purchase.target_id, func.max(Purchase.expires_at).label("expires_at"))
        .where(Purchase.user_id == buyer.id, Purchase.expires_at > context.now)
        .group_by(Purchase.target_id)
    )
    pending_ids = await context.session.scalars(
        select(Purchase.id)
        .where(Purchase.user_id == buyer.id, Purchase.status == PurchaseStatus.PENDING)
        .order_by(Purchase.sequence_number)
    )
    return StoreResponse(
        product=get_product(buyer),
        is_on_sale=context.adapters.billing is not None,
        duration_days=BOOST_DURATION.days,
        running_boosts=running_boosts.all(),
        pending_purchase_ids=list(pending_ids),
    )


async def list_purchases(
    context: Context, user_id: UUID, page: PageQuery
) -> Page[PurchaseListItem]:
    statement = (
        select(
            *Purchase.__table__.columns,
            Site.name.label("site_name"),
            func.coalesce(Purchase.expires_at <= context.now, false()).label("is_expired"),
        )
        .outerjoin(Job, Job.id == Purchase.target_id)
        .outerjoin(Site, Site.id == Job.site_id)
        .where(Purchase.user_id == user_id)
    )
    rows, cursor = await fetch_page(context.session, statement, page, Purchase.sequence_number)
    return Page(items=[PurchaseListItem.model_validate(row) for row in rows], next_cursor=cursor)
