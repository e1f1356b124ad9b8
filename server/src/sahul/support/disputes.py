"""Disputes that Sahul opens on a user's behalf."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from sahul.core.context import Context
from sahul.notifications.models import Category
from sahul.notifications.service import Alert, store_alerts
from sahul.support.mail import get_mail_due_time, request_ticket_mails
from sahul.support.models import DisputeReason, Ticket, TicketKind


@dataclass(frozen=True)
class Dispute:
    user_id: UUID
    booking_id: UUID
    reason: DisputeReason
    payment_id: UUID | None = None
    date: dt.date | None = None


async def open_disputes(context: Context, disputes: Sequence[Dispute]) -> None:
    """Open a ticket for each of `disputes` that has never had one, and tell its user."""
    if not disputes:
        return
    shared_values = {
        "kind": TicketKind.DISPUTE,
        "is_automatic": True,
        "created_at": context.now,
        "updated_at": context.now,
        "mail_due_at": get_mail_due_time(context),
    }
    opened_rows = await context.session.execute(
        insert(Ticket).on_conflict_do_nothing().returning(Ticket.id, Ticket.user_id),
        [asdict(dispute) | shared_values for dispute in disputes],
    )
    alerts = [
        (user_id, Alert(Category.SUPPORT, "dispute_opened", f"/support/{ticket_id}"))
        for ticket_id, user_id in opened_rows
    ]
    await store_alerts(context, alerts)
    context.publish_change([user_id for user_id, _ in alerts], "tickets")
    await request_ticket_mails(context)
