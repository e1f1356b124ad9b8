from typing import Annotated

from fastapi import APIRouter, Depends, Response

from sahul.account import deletion
from sahul.account.export import export_user_data
from sahul.account.schemas import DeletionPreview
from sahul.auth.dependencies import CurrentMember, require_role
from sahul.auth.service import Principal
from sahul.core.dependencies import RequestContext
from sahul.users.models import Role

router = APIRouter()

# Agents are excluded, because deletion would erase their name from the audit log.
DeletableUser = Annotated[Principal, Depends(require_role(None, Role.WORKER, Role.SEEKER))]


@router.delete("/me", status_code=204)
async def delete_account(context: RequestContext, user: DeletableUser) -> None:
    await deletion.delete_account(context, user.id)


@router.get("/me/deletion-preview")
async def get_deletion_preview(context: RequestContext, user: CurrentMember) -> DeletionPreview:
    return await deletion.get_deletion_preview(context, user.id)


@router.get("/me/export")
async def export_data(context: RequestContext, user: CurrentMember) -> Response:
    return Response(
        await export_user_data(context, user.id),
        media_type="application/json",
        headers={
            "Content-Disposition": 'attachment; filename="sahul-my-data.json"',
            "Cache-Control": "no-store",
        },
    )
