"""Delivers stored notifications to open sockets and to push, at least once."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

import structlog
from sqlalchemy import case, func, literal, select, update

from sahul.adapters.push import PushError, PushMessage, PushTarget
from sahul.core.context import Context, Runtime
from sahul.core.id_arrays import match_any_id
from sahul.core.translation import Language
from sahul.notifications.inbox import update_notifications
from sahul.notifications.models import Notification
from sahul.notifications.rendering import TEMPLATE_COLUMNS, Template, render_template
from sahul.notifications.schemas import NotificationContent
from sahul.users.models import User
from sahul.users.service import remove_push_tokens

BATCH_SIZE = 10_000
# A claimed batch becomes due again after this, in case its process has died.
LEASE = timedelta(minutes=5)
FIRST_RETRY_DELAY = timedelta(seconds=15)
# With doubling delays, the last attempt is about two hours after the first.
MAX_ATTEMPT_COUNT = 10
POLL_INTERVAL_SECONDS = 5
MAX_CONCURRENT_DELIVERIES = 8

logger = structlog.get_logger()


@dataclass(frozen=True)
class UserPushTarget(PushTarget):
    user_id: UUID


class Recipient(NamedTuple):
    notification_id: UUID
    attempt_count: int
    is_unread: bool
    user_id: UUID
    is_deleted: bool
    muted_categories: list[str]
    push_token: str | None
    push_platform: str


Batch = dict[tuple[Template, Language], list[Recipient]]


async def _claim_batch(context: Context) -> Batch:
    due_ids = (
        select(Notification.id)
        .where(Notification.delivery_due_at <= context.now)
        .order_by(Notification.delivery_due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .cte()
    )
    statement = (
        update(Notification)
        .where(Notification.id == due_ids.c.id, User.id == Notification.user_id)
        .values(
            delivery_due_at=context.now + LEASE,
            delivery_attempt_count=Notification.delivery_attempt_count + 1,
        )
        .returning(
            Notification.created_at,
            User.language,
            *TEMPLATE_COLUMNS,
            Notification.id,
            Notification.delivery_attempt_count,
            Notification.read_at.is_(None),
            Notification.user_id,
            User.deleted_at.is_not(None),
            User.muted_categories,
            User.push_token,
            User.push_platform,
        )
    )
    connection = await context.session.connection()
    rows = sorted(await connection.execute(statement), key=lambda row: row.created_at)
    batch: Batch = defaultdict(list)
    for _, language, *values in rows:
        template = Template(*values[: len(TEMPLATE_COLUMNS)])
        batch[template, language].append(Recipient(*values[len(TEMPLATE_COLUMNS) :]))
    return batch


def _render_batch(batch: Batch) -> list[tuple[NotificationContent, list[Recipient]]]:
    rendered = []
    for (template, language), recipients in batch.items():
        try:
            content = render_template(template, language)
        except (KeyError, TypeError, ValueError):
            # One faulty message must not hold back the rest of its batch.
            logger.exception("notification cannot be rendered", kind=template.kind)
            continue
        rendered.append((content, [item for item in recipients if not item.is_deleted]))
    return rendered


def _build_push(content: NotificationContent, recipients: list[Recipient]) -> PushMessage:
    targets: list[PushTarget] = [
        UserPushTarget(recipient.push_token, recipient.push_platform, recipient.user_id)
        for recipient in recipients
        if recipient.push_token
        and recipient.is_unread
        and content.category not in recipient.muted_categories
    ]
    return PushMessage(targets, content.title, content.body, content.category, content.link)


async def _schedule_retries(context: Context, notification_ids: Sequence[UUID]) -> None:
    attempt_count = Notification.delivery_attempt_count
    delay = literal(FIRST_RETRY_DELAY).op("*")(func.power(2, attempt_count - 1))
    await update_notifications(
        context,
        match_any_id(Notification.id, notification_ids),
        delivery_due_at=case((attempt_count < MAX_ATTEMPT_COUNT, literal(context.now) + delay)),
    )


async def _complete_deliveries(
    context: Context, notification_ids: Sequence[UUID], dead_tokens: set[str]
) -> None:
    if dead_tokens:
        await remove_push_tokens(context, dead_tokens)
    await update_notifications(
        context, match_any_id(Notification.id, notification_ids), delivery_due_at=None
    )


async def _deliver_batch(runtime: Runtime) -> int:
    """Return the number of notifications claimed."""
    async with runtime.open_context() as context:
        batch = await _claim_batch(context)
        rendered = _render_batch(batch)
        for content, recipients in rendered:
            user_ids = [item.user_id for item in recipients if item.attempt_count == 1]
            context.emit_event("notification:new", user_ids, content)
    notification_ids = [item.notification_id for group in batch.values() for item in group]
    if not notification_ids:
        return 0

    pushes = [push for group in rendered if (push := _build_push(*group)).tokens]
    sender = runtime.adapters.push
    try:
        dead_tokens = await sender.send_pushes(pushes) if sender and pushes else set()
    except PushError as error:
        logger.warning("push delivery failed", reason=str(error), count=len(notification_ids))
        async with runtime.open_context() as context:
            await _schedule_retries(context, notification_ids)
    else:
        async with runtime.open_context() as context:
            await _complete_deliveries(context, notification_ids, dead_tokens)
    return len(notification_ids)


async def deliver_due_notifications(runtime: Runtime) -> None:
    while await _deliver_batch(runtime) == BATCH_SIZE:
        pass


async def run_delivery_loop(runtime: Runtime) -> None:
    """Deliver when this process stores notifications, and poll for retries and expired leases.

    Deliveries overlap, so that one slow push request does not delay the alerts after it.
    """
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_DELIVERIES)

    async def deliver_and_release() -> None:
        try:
            await deliver_due_notifications(runtime)
        finally:
            semaphore.release()

    while True:
        await semaphore.acquire()
        runtime.notifications_stored.clear()
        runtime.run_in_background(deliver_and_release)
        with suppress(TimeoutError):
            await asyncio.wait_for(runtime.notifications_stored.wait(), POLL_INTERVAL_SECONDS)
