from typing import Annotated

from fastapi import APIRouter, Header

from sahul.auth.dependencies import CurrentUser
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.schemas import Page
from sahul.core.translation import parse_accept_language
from sahul.notifications import inbox, queries
from sahul.notifications.schemas import NotificationResponse, UnreadCounts

router = APIRouter(tags=["notifications"])


@router.get("/notifications/counts")
async def count_unread(context: RequestContext, user: CurrentUser) -> UnreadCounts:
    return await queries.count_unread(context, user.id)


@router.get("/notifications")
async def list_notifications(
    context: RequestContext,
    user: CurrentUser,
    page: RequestPage,
    accept_language: Annotated[str | None, Header()] = None,
) -> Page[NotificationResponse]:
    """The text is in the language of Accept-Language or, without one, in the user's."""
    language = parse_accept_language(accept_language) if accept_language else user.language
    return await queries.list_notifications(context, user.id, language, page)


@router.post("/notifications/read-all", status_code=204)
async def mark_all_notifications_read(context: RequestContext, user: CurrentUser) -> None:
    await inbox.mark_all_read(context, user.id)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(
    context: RequestContext, user: CurrentUser, notification_id: PathId
) -> None:
    await inbox.mark_read(context, user.id, notification_id)
