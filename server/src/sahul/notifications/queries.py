from uuid import UUID

from sqlalchemy import func, select

from sahul.chat.models import HAS_UNREAD_MESSAGES, ThreadMember
from sahul.core.context import Context
from sahul.core.pagination import PageQuery, fetch_page
from sahul.core.schemas import Page
from sahul.core.translation import Language
from sahul.notifications.models import Notification
from sahul.notifications.rendering import TEMPLATE_COLUMNS, Template, render_template
from sahul.notifications.schemas import MAX_UNREAD_COUNT, NotificationResponse, UnreadCounts


async def list_notifications(
    context: Context, user_id: UUID, language: Language, page: PageQuery
) -> Page[NotificationResponse]:
    statement = select(
        *TEMPLATE_COLUMNS, Notification.id, Notification.created_at, Notification.read_at
    ).where(Notification.user_id == user_id)
    rows, next_cursor = await fetch_page(
        context.session, statement, page, Notification.created_at, Notification.id
    )
    items = [
        NotificationResponse(
            id=row.id,
            created_at=row.created_at,
            read_at=row.read_at,
            **dict(render_template(Template(*row[: len(TEMPLATE_COLUMNS)]), language)),
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread(context: Context, user_id: UUID) -> UnreadCounts:
    unread_notifications = (
        select(Notification.user_id)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None))
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    notification_count = select(func.count()).select_from(unread_notifications)
    message_count = select(func.coalesce(func.sum(ThreadMember.unread_count), 0)).where(
        ThreadMember.user_id == user_id, HAS_UNREAD_MESSAGES
    )
    statement = select(
        notification_count.scalar_subquery().label("notifications"),
        message_count.scalar_subquery().label("messages"),
    )
    return UnreadCounts.model_validate((await context.session.execute(statement)).one())
