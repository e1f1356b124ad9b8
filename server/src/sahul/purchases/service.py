"""Records boosts from verified store receipts, starts them and expires them."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from sahul.adapters.billing import VerifiedReceipt
from sahul.auth.service import Principal
from sahul.core.context import Context
from sahul.core.errors import (
    ConflictError,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
    UnavailableError,
)
from sahul.jobs.models import Job, JobStatus
from sahul.purchases.models import Product, Purchase, PurchaseStatus
from sahul.purchases.schemas import PurchaseRequest
from sahul.users.models import Role, WorkerProfile

BOOST_DURATION = timedelta(days=7)


def get_product(buyer: Principal) -> Product:
    return Product.PRIORITY_LISTING if buyer.role == Role.WORKER else Product.FEATURED_JOB


def _start_boost(context: Context, purchase: Purchase, current_end: datetime | None) -> datetime:
    """Return when the boost ends; one that still runs until `current_end` is extended."""
    purchase.status = PurchaseStatus.PAID
    purchase.expires_at = max(current_end or context.now, context.now) + BOOST_DURATION
    return purchase.expires_at


async def _start_priority_listing(context: Context, purchase: Purchase) -> None:
    profile = await context.session.get_one(
        WorkerProfile, purchase.user_id, with_for_update={"key_share": True}
    )
    profile.priority_until = _start_boost(context, purchase, profile.priority_until)
    profile.is_priority = True


def _feature_job(context: Context, purchase: Purchase, job: Job) -> None:
    purchase.target_id = job.id
    job.featured_until = _start_boost(context, purchase, job.featured_until)
    job.featured = True


async def _lock_own_job(context: Context, seeker_id: UUID, job_id: UUID | None) -> Job:
    if job_id is None:
        raise InvalidInputError("field_required", field="targetId")
    job = await context.session.get(Job, job_id, with_for_update={"key_share": True})
    if job is None or job.seeker_id != seeker_id:
        raise NotFoundError
    return job


async def _verify_receipt(context: Context, buyer: Principal, receipt: str) -> VerifiedReceipt:
    if context.adapters.billing is None:
        raise UnavailableError("boosts_not_on_sale")
    # Release the connection before waiting on the store.
    await context.commit()
    verified = await context.adapters.billing.verify_receipt(receipt)
    if verified is None:
        raise InvalidInputError("receipt_invalid")
    if verified.product != get_product(buyer):
        raise ForbiddenError("wrong_role")
    return verified


async def _get_recorded_purchase(context: Context, buyer_id: UUID, transaction_id: str) -> Purchase:
    purchase = await context.session.scalar(
        select(Purchase).where(
            Purchase.transaction_id == transaction_id, Purchase.user_id == buyer_id
        )
    )
    if purchase is None:
        raise ConflictError("receipt_used")
    return purchase


async def record_purchase(context: Context, buyer: Principal, request: PurchaseRequest) -> Purchase:
    """A receipt that its buyer sends again returns the first purchase and extends nothing."""
    receipt = await _verify_receipt(context, buyer, request.receipt)
    purchase = await context.session.scalar(
        insert(Purchase)
        .values(
            user_id=buyer.id,
            product=get_product(buyer),
            status=PurchaseStatus.PENDING,
            transaction_id=receipt.transaction_id,
            created_at=context.now,
        )
        .on_conflict_do_nothing(index_elements=[Purchase.transaction_id])
        .returning(Purchase)
    )
    if purchase is None:
        return await _get_recorded_purchase(context, buyer.id, receipt.transaction_id)

    if purchase.product == Product.PRIORITY_LISTING:
        await _start_priority_listing(context, purchase)
    else:
        job = await _lock_own_job(context, buyer.id, request.target_id)
        if job.status == JobStatus.OPEN:
            _feature_job(context, purchase, job)
    context.publish_change([buyer.id], "purchases", "me", "jobs")
    return purchase


async def assign_purchase(
    context: Context, seeker_id: UUID, purchase_id: UUID, job_id: UUID
) -> Purchase:
    """Start a pending boost on the open job `job_id`."""
    purchase = await context.session.get(Purchase, purchase_id, with_for_update={"key_share": True})
    if purchase is None or purchase.user_id != seeker_id:
        raise NotFoundError
    if purchase.target_id == job_id:
        return purchase
    if purchase.status != PurchaseStatus.PENDING:
        raise ConflictError("receipt_used")
    job = await _lock_own_job(context, seeker_id, job_id)
    if job.status != JobStatus.OPEN:
        raise ConflictError("boost_needs_open_job")
    _feature_job(context, purchase, job)
    context.publish_change([seeker_id], "purchases", "jobs")
    return purchase


async def expire_boosts(context: Context) -> None:
    """Skips locked rows, so it cannot deadlock with a request; the next run expires them."""
    expired_jobs = (
        select(Job.id)
        .where(Job.featured, Job.featured_until <= context.now)
        .with_for_update(key_share=True, skip_locked=True)
    )
    seeker_ids = await context.session.scalars(
        update(Job)
        .where(Job.id.in_(expired_jobs))
        .values(featured=False, featured_until=None)
        .returning(Job.seeker_id)
    )
    expired_workers = (
        select(WorkerProfile.user_id)
        .where(WorkerProfile.is_priority, WorkerProfile.priority_until <= context.now)
        .with_for_update(key_share=True, skip_locked=True)
    )
    worker_ids = await context.session.scalars(
        update(WorkerProfile)
        .where(WorkerProfile.user_id.in_(expired_workers))
        .values(is_priority=False, priority_until=None)
        .returning(WorkerProfile.user_id)
    )
    context.publish_change([*seeker_ids, *worker_ids], "purchases", "me", "jobs")
