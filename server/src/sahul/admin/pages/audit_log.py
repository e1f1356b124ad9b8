from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response
from sqlalchemy import Select, select
from sqlalchemy.orm import aliased

from sahul.admin.models import AuditAction, AuditEntry
from sahul.admin.rendering import render_page
from sahul.core.dependencies import RequestContext, RequestPage
from sahul.core.pagination import fetch_page
from sahul.users.models import User

router = APIRouter()


def select_entries() -> Select[AuditEntry, User, User]:
    agent = aliased(User, name="agent")
    return (
        select(AuditEntry, agent, User)
        .join(agent, agent.id == AuditEntry.agent_id)
        .outerjoin(User, User.id == AuditEntry.user_id)
    )


@router.get("/audit")
async def list_audit_entries(
    request: Request,
    context: RequestContext,
    page: RequestPage,
    action: AuditAction | Literal[""] = "",
    user_id: Annotated[UUID | None, Query(alias="userId")] = None,
) -> Response:
    statement = select_entries()
    if action:
        statement = statement.where(AuditEntry.action == action)
    if user_id:
        statement = statement.where(AuditEntry.user_id == user_id)
    entries, next_cursor = await fetch_page(context.session, statement, page, AuditEntry.id)
    return render_page(
        request,
        "audit.html",
        entries=entries,
        next_cursor=next_cursor,
        actions=list(AuditAction),
        selected_action=action,
        user_id=user_id,
    )
