from hashlib import sha256
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import FileResponse
from sqlalchemy import and_, literal_column, select

from sahul.admin.audit import record_action
from sahul.admin.errors import ConsoleError
from sahul.admin.labels import get_label
from sahul.admin.models import AuditAction
from sahul.admin.rendering import redirect_to, render_page
from sahul.admin.security import CurrentAgent
from sahul.core.context import Context
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.errors import NotFoundError
from sahul.core.pagination import fetch_page
from sahul.users import verification
from sahul.users.models import RejectionReason, User, Verification, WorkerProfile
from sahul.users.service import lock_user

router = APIRouter(prefix="/verifications")

# The literal lets a prepared statement use the queue's partial index.
IS_WAITING = and_(
    WorkerProfile.verification == literal_column("'pending'"),
    WorkerProfile.id_submitted_at.is_not(None),
)
QUEUE_ORDER = (WorkerProfile.id_submitted_at, WorkerProfile.user_id)


def _calculate_version(user: User, profile: WorkerProfile) -> str:
    """Identify the name and photo that an agent compares."""
    return sha256(f"{user.name}\n{profile.id_photo_path}".encode()).hexdigest()


async def _get_profile_with_photo(context: Context, worker_id: UUID) -> WorkerProfile:
    profile = await context.session.get(WorkerProfile, worker_id)
    if profile is None or not profile.has_id_photo:
        raise NotFoundError
    return profile


async def _lock_reviewed_worker(context: Context, worker_id: UUID, version: str) -> WorkerProfile:
    user = await lock_user(context, worker_id)
    profile = await verification.lock_worker_profile(context, worker_id)
    if version != _calculate_version(user, profile):
        raise ConsoleError("The worker has changed the name or the photo. Reload this page.")
    return profile


async def _redirect_to_next_worker(context: Context, done_action: AuditAction) -> Response:
    worker_id = await context.session.scalar(
        select(WorkerProfile.user_id).where(IS_WAITING).order_by(*QUEUE_ORDER).limit(1)
    )
    path = f"/verifications/{worker_id}" if worker_id else "/verifications"
    return redirect_to(path, done_action)


@router.get("")
async def list_verifications(
    request: Request, context: RequestContext, page: RequestPage
) -> Response:
    statement = select(WorkerProfile, User).join(User).where(IS_WAITING)
    rows, next_cursor = await fetch_page(
        context.session, statement, page, *QUEUE_ORDER, descending=False
    )
    return render_page(request, "verifications.html", rows=rows, next_cursor=next_cursor)


@router.get("/{id}")
async def show_verification(
    request: Request, context: RequestContext, worker_id: PathId
) -> Response:
    profile = await _get_profile_with_photo(context, worker_id)
    user = await context.session.get_one(User, worker_id)
    return render_page(
        request,
        "verification.html",
        user=user,
        profile=profile,
        version=_calculate_version(user, profile),
        reasons=list(RejectionReason),
    )


@router.get("/{id}/photo")
async def get_id_photo(context: RequestContext, agent: CurrentAgent, worker_id: PathId) -> Response:
    profile = await _get_profile_with_photo(context, worker_id)
    record_action(context, agent.id, AuditAction.ID_PHOTO_VIEWED, user_id=worker_id)
    path = context.runtime.files.get_path(str(profile.id_photo_path))
    return FileResponse(path, media_type="image/jpeg")


@router.post("/{id}/approve")
async def approve_id(
    context: RequestContext, agent: CurrentAgent, worker_id: PathId, version: Annotated[str, Form()]
) -> Response:
    profile = await _lock_reviewed_worker(context, worker_id, version)
    if profile.verification != Verification.VERIFIED:
        await verification.approve_worker(context, worker_id)
        record_action(context, agent.id, AuditAction.ID_APPROVED, user_id=worker_id)
    return await _redirect_to_next_worker(context, AuditAction.ID_APPROVED)


@router.post("/{id}/reject")
async def reject_id(
    context: RequestContext,
    agent: CurrentAgent,
    worker_id: PathId,
    version: Annotated[str, Form()],
    reason: Annotated[RejectionReason, Form()],
) -> Response:
    profile = await _lock_reviewed_worker(context, worker_id, version)
    if profile.rejection_reason != reason:
        await verification.reject_worker(context, worker_id, reason)
        detail = get_label(reason)
        record_action(context, agent.id, AuditAction.ID_REJECTED, user_id=worker_id, detail=detail)
    return await _redirect_to_next_worker(context, AuditAction.ID_REJECTED)
