"""ID verification of workers."""

from uuid import UUID

from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.core.photos import delete_file_after_commit, store_photo
from sahul.notifications.models import Category
from sahul.notifications.service import notify_users
from sahul.users.models import RejectionReason, Verification, WorkerProfile


async def lock_worker_profile(context: Context, worker_id: UUID) -> WorkerProfile:
    profile = await context.session.get(
        WorkerProfile, worker_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if profile is None:
        raise NotFoundError
    return profile


def request_review(context: Context, profile: WorkerProfile) -> None:
    """Return the worker to `pending`, and to the agents' queue when there is a photo."""
    profile.verification = Verification.PENDING
    profile.rejection_reason = None
    profile.id_submitted_at = context.now if profile.has_id_photo else None


async def save_id_photo(context: Context, worker_id: UUID, data: bytes) -> None:
    key = await store_photo(context, worker_id, "id-photos", data)
    profile = await lock_worker_profile(context, worker_id)
    if profile.id_photo_path:
        delete_file_after_commit(context, profile.id_photo_path)
    profile.id_photo_path = key
    request_review(context, profile)


async def approve_worker(context: Context, worker_id: UUID) -> None:
    profile = await lock_worker_profile(context, worker_id)
    profile.verification = Verification.VERIFIED
    profile.rejection_reason = None
    await notify_users(context, [worker_id], Category.SUPPORT, "id_approved", link="/worker/home")
    context.publish_change([worker_id], "me", "jobs")


async def reject_worker(context: Context, worker_id: UUID, reason: RejectionReason) -> None:
    profile = await lock_worker_profile(context, worker_id)
    profile.verification = Verification.REJECTED
    profile.rejection_reason = reason
    await notify_users(
        context, [worker_id], Category.SUPPORT, "id_rejected", link="/profile/id-photo"
    )
    context.publish_change([worker_id], "me", "jobs")
