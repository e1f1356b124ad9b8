"""The log of what agents do and see."""

import re
from uuid import UUID

from sqlalchemy import select, union

from sahul.admin.models import AuditAction, AuditEntry
from sahul.bookings.access import match_party
from sahul.bookings.models import Booking
from sahul.core.context import Context
from sahul.support.models import Ticket
from sahul.users.models import User


def record_action(
    context: Context,
    agent_id: UUID,
    action: AuditAction,
    *,
    user_id: UUID | None = None,
    ticket_id: UUID | None = None,
    detail: str | None = None,
    reason: str | None = None,
) -> None:
    context.session.add(
        AuditEntry(
            agent_id=agent_id,
            action=action,
            user_id=user_id,
            ticket_id=ticket_id,
            detail=detail,
            reason=reason,
            created_at=context.now,
        )
    )


def record_ticket_action(
    context: Context,
    agent_id: UUID,
    action: AuditAction,
    ticket: Ticket,
    *,
    detail: str | None = None,
    reason: str | None = None,
) -> None:
    record_action(
        context,
        agent_id,
        action,
        user_id=ticket.user_id,
        ticket_id=ticket.id,
        detail=detail,
        reason=reason,
    )


async def redact_user(context: Context, user: User) -> None:
    """Remove the names and number of `user` from agents' reasons, and keep the rest readable."""
    name_words = f"{user.name or ''} {user.org_name or ''}".split()
    word_patterns = [rf"(?<!\w){re.escape(word)}(?!\w)" for word in name_words if len(word) > 1]
    phone_pattern = "[ -]?".join(str(user.phone))
    pattern = re.compile("|".join([phone_pattern, *word_patterns]), re.IGNORECASE)

    entry_ids = union(
        select(AuditEntry.id).where(AuditEntry.user_id == user.id),
        select(AuditEntry.id).join(Ticket).join(Booking).where(match_party(user.id)),
    )
    for entry in await context.session.scalars(
        select(AuditEntry).where(AuditEntry.id.in_(entry_ids), AuditEntry.reason.is_not(None))
    ):
        entry.reason = pattern.sub("[erased]", str(entry.reason))
