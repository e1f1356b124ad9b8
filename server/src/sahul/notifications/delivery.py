"""Delivers stored notifications to open sockets and to push, at least once."""

import asyncio
from collections import defaultdict
from collections.abc import Collection
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, NamedTuple
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, Select, delete, func, literal, select, update

from sahul.adapters.push import PushError, PushMessage, PushTarget
from sahul.core.context import Context, Runtime
from sahul.core.id_arrays import match_any_id
from sahul.core.translation import Language
from sahul.notifications.models import Delivery, Notification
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
    is_unread: bool
    user_id: UUID
    muted_categories: list[str]
    push_token: str | None
    push_platform: str


Batch = dict[tuple[Template, Language], list[Recipient]]


async def _claim_deliveries(context: Context) -> dict[UUID, int]:
    """Lease the due deliveries, and return the attempt count of each by notification id."""
    due_ids = (
        select(Delivery.notification_id)
        .where(Delivery.due_at <= context.now)
        .order_by(Delivery.due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .cte()
    )
    statement = (
        update(Delivery)
        .where(Delivery.notification_id == due_ids.c.notification_id)
        .values(due_at=context.now + LEASE, attempt_count=Delivery.attempt_count + 1)
        .returning(Delivery.notification_id, Delivery.attempt_count)
    )
    connection = await context.session.connection()
    return dict((await connection.execute(statement)).all())


async def _load_batch(context: Context, notification_ids: Collection[UUID]) -> Batch:
    statement: Select[*tuple[Any, ...]] = (
        select(
            User.language,
            *TEMPLATE_COLUMNS,
            Notification.id,
            Notification.read_at.is_(None),
            Notification.user_id,
            User.muted_categories,
            User.push_token,
            User.push_platform,
        )
        .join_from(Notification, User, User.id == Notification.user_id)
        .where(match_any_id(Notification.id, notification_ids), User.deleted_at.is_(None))
        .order_by(Notification.created_at)
    )
    connection = await context.session.connection()
    batch: Batch = defaultdict(list)
    for language, *values in await connection.execute(statement):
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
        rendered.append((content, recipients))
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


async def _delete_deliveries(context: Context, *conditions: ColumnElement[bool]) -> None:
    await context.session.execute(
        delete(Delivery).where(*conditions), execution_options={"synchronize_session": False}
    )


async def _schedule_retries(context: Context, notification_ids: Collection[UUID]) -> None:
    is_claimed = match_any_id(Delivery.notification_id, notification_ids)
    await _delete_deliveries(context, is_claimed, Delivery.attempt_count >= MAX_ATTEMPT_COUNT)
    delay = literal(FIRST_RETRY_DELAY).op("*")(func.power(2, Delivery.attempt_count - 1))
    await context.session.execute(
        update(Delivery).where(is_claimed).values(due_at=literal(context.now) + delay),
        execution_options={"synchronize_session": False},
    )


async def _complete_deliveries(
    context: Context, notification_ids: Collection[UUID], dead_tokens: set[str]
) -> None:
    if dead_tokens:
        await remove_push_tokens(context, dead_tokens)
    await _delete_deliveries(context, match_any_id(Delivery.notification_id, notification_ids))


async def _deliver_batch(runtime: Runtime) -> int:
    """Return the number of notifications claimed."""
    async with runtime.open_context() as context:
        attempt_counts = await _claim_deliveries(context)
        notification_ids = attempt_counts.keys()
        if not notification_ids:
            return 0
        rendered = _render_batch(await _load_batch(context, notification_ids))
        for content, recipients in rendered:
            user_ids = [
                item.user_id for item in recipients if attempt_counts[item.notification_id] == 1
            ]
            context.emit_event("notification:new", user_ids, content)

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
