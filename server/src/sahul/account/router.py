from fastapi import APIRouter, Response

from sahul.account import deletion
from sahul.account.export import export_user_data
from sahul.account.schemas import DeletionPreview
from sahul.auth.dependencies import CurrentMember, CurrentUser
from sahul.core.dependencies import RequestContext

router = APIRouter()


@router.delete("/me", status_code=204)
async def delete_account(context: RequestContext, user: CurrentUser) -> None:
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
