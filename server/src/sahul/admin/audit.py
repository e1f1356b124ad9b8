"""The log of what agents do and see."""

from uuid import UUID

from sahul.admin.models import AuditAction, AuditEntry
from sahul.core.context import Context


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
