"""Changes to stored notifications."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, literal, select, text, update
from sqlalchemy.dialects.postgresql import JSONB

from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.notifications.models import Notification
from sahul.users.models import SeekerProfile

RETENTION = timedelta(days=90)

# A literal, so that a prepared statement can use the partial index.
_IS_CHAT = text("notifications.category = 'chat'")


def _lock_matching(*conditions: Any) -> ColumnElement[bool]:
    """Match `conditions`, locking rows in id order so that concurrent batches cannot deadlock."""
    ids = select(Notification.id).where(*conditions).order_by(Notification.id).with_for_update()
    return Notification.id.in_(ids.correlate(None))


async def _update_notifications(context: Context, *conditions: Any, **values: Any) -> None:
    await context.session.execute(
        update(Notification).where(_lock_matching(*conditions)).values(values),
        execution_options={"synchronize_session": False},
    )


async def _delete_notifications(context: Context, *conditions: Any) -> None:
    await context.session.execute(
        delete(Notification).where(_lock_matching(*conditions)),
        execution_options={"synchronize_session": False},
    )


async def _mark_matching_read(context: Context, user_id: UUID, *conditions: Any) -> None:
    is_unread = (Notification.user_id == user_id) & Notification.read_at.is_(None)
    await _update_notifications(context, is_unread, *conditions, read_at=context.now)


async def mark_read(context: Context, user_id: UUID, notification_id: UUID) -> None:
    notification = await context.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError
    await _mark_matching_read(context, user_id, Notification.id == notification_id)


async def mark_all_read(context: Context, user_id: UUID) -> None:
    await _mark_matching_read(context, user_id)


async def mark_chat_alert_read(context: Context, user_id: UUID, link: str) -> None:
    await _mark_matching_read(context, user_id, _IS_CHAT, Notification.link == link)


async def delete_chat_alert(context: Context, user_id: UUID, link: str) -> None:
    await _delete_notifications(
        context, Notification.user_id == user_id, _IS_CHAT, Notification.link == link
    )


async def delete_old_notifications(context: Context) -> None:
    await _delete_notifications(context, Notification.created_at < context.now - RETENTION)


async def _overwrite_parameter(context: Context, actor_id: UUID, name: str, value: str) -> None:
    await _update_notifications(
        context,
        Notification.actor_id == actor_id,
        Notification.parameters.has_key(name),
        parameters=Notification.parameters.concat(literal({name: value}, JSONB)),
    )


async def erase_user_data(context: Context, user_id: UUID) -> None:
    """Delete the notifications of `user_id`, and their text and site names from other users'."""
    await _delete_notifications(context, Notification.user_id == user_id)
    await _overwrite_parameter(context, user_id, "text", "")
    if await context.session.get(SeekerProfile, user_id):
        await _overwrite_parameter(context, user_id, "site", "—")
