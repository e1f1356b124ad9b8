"""Stores notifications in the caller's transaction; they are delivered after it commits."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import CompoundSelect, Insert, Select, insert, literal, select

from sahul.core.context import Context
from sahul.core.row_arrays import build_bulk_insert
from sahul.notifications.models import Category, Delivery, Notification

# A daily task stores tens of thousands of alerts, and requests are served between its batches.
BATCH_SIZE = 2000


@dataclass(frozen=True)
class Alert:
    """The messages `notifications.<kind>.title` and `.body`, which open the app at `link`.

    They are rendered with `parameters`, and with the name of `actor_id` as `actor_name`. No
    parameter may hold a person's name. Text that the actor wrote goes in the parameter `text`,
    and the name of the actor's site in `site`; both are erased with the actor's account.
    """

    category: Category
    kind: str
    link: str
    actor_id: UUID | None = None
    parameters: dict[str, Any] = field(default_factory=dict)


def _build_values(context: Context, alert: Alert) -> dict[str, Any]:
    return {
        "category": alert.category,
        "kind": alert.kind,
        "link": alert.link,
        "actor_id": alert.actor_id,
        "parameters": to_jsonable_python(alert.parameters, fallback=str),
        "created_at": context.now,
    }


async def _insert_and_queue(context: Context, statement: Insert) -> None:
    """Run the INSERT of notifications `statement`, and queue a delivery for each."""

    async def wake_delivery_loop() -> None:
        context.runtime.notifications_stored.set()

    stored = statement.returning(Notification.id).cte()
    deliveries = select(stored.c.id, literal(context.now))
    await context.session.execute(
        insert(Delivery).from_select(["notification_id", "due_at"], deliveries)
    )
    context.run_after_commit(wake_delivery_loop)


async def store_alerts(context: Context, alerts: Sequence[tuple[UUID, Alert]]) -> None:
    """Store a different alert for each recipient id, in one statement per BATCH_SIZE alerts."""
    for start_index in range(0, len(alerts), BATCH_SIZE):
        rows = [
            {"user_id": user_id, **_build_values(context, alert)}
            for user_id, alert in alerts[start_index : start_index + BATCH_SIZE]
        ]
        await _insert_and_queue(context, build_bulk_insert(Notification, rows))


async def broadcast_alert(
    context: Context, recipient_query: Select[UUID] | CompoundSelect[UUID], alert: Alert
) -> None:
    """Store `alert` for every user id that `recipient_query` selects, as one INSERT … SELECT."""
    values = _build_values(context, alert)
    columns = Notification.__table__.columns
    rows = select(
        recipient_query.subquery().columns[0],
        *(literal(value, columns[name].type) for name, value in values.items()),
    )
    await _insert_and_queue(context, insert(Notification).from_select(["user_id", *values], rows))


async def notify_users(
    context: Context,
    user_ids: Iterable[UUID],
    category: Category,
    kind: str,
    *,
    link: str,
    actor_id: UUID | None = None,
    **parameters: Any,
) -> None:
    """Store the same alert once for each of `user_ids`."""
    alert = Alert(category, kind, link, actor_id, parameters)
    await store_alerts(context, [(user_id, alert) for user_id in set(user_ids)])
