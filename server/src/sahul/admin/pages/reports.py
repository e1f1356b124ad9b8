from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from sqlalchemy import Select, select
from sqlalchemy.orm import aliased

from sahul.account.suspension import suspend_account
from sahul.admin.audit import record_action
from sahul.admin.errors import ConsoleError
from sahul.admin.models import AuditAction
from sahul.admin.pages.chats import ChatPage, load_chat
from sahul.admin.rendering import redirect_to, render_page
from sahul.admin.security import CurrentAgent
from sahul.chat.models import ChatReport
from sahul.chat.moderation import resolve_report
from sahul.core.dependencies import PathId, RequestContext, RequestPage
from sahul.core.errors import NotFoundError
from sahul.core.pagination import fetch_page
from sahul.core.schemas import Schema
from sahul.core.types import Text
from sahul.users.models import User

router = APIRouter(prefix="/reports")

IS_UNRESOLVED = ChatReport.resolved_at.is_(None)


class ResolutionForm(Schema):
    reason: Text
    suspends_user: bool = False


def _select_reports() -> Select[ChatReport, User, User]:
    reporter, reported = aliased(User, name="reporter"), aliased(User, name="reported")
    return (
        select(ChatReport, reporter, reported)
        .join(reporter, reporter.id == ChatReport.reporter_id)
        .join(reported, reported.id == ChatReport.reported_id)
    )


@router.get("")
async def list_reports(request: Request, context: RequestContext, page: RequestPage) -> Response:
    statement = _select_reports().where(IS_UNRESOLVED)
    rows, next_cursor = await fetch_page(
        context.session, statement, page, ChatReport.created_at, ChatReport.id, descending=False
    )
    return render_page(request, "reports.html", rows=rows, next_cursor=next_cursor)


@router.get("/{id}")
async def show_report(
    request: Request,
    context: RequestContext,
    agent: CurrentAgent,
    report_id: PathId,
    chat_page: ChatPage,
) -> Response:
    statement = _select_reports().where(ChatReport.id == report_id)
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError
    report, reporter, reported = row
    chat = await load_chat(context, agent.id, report.thread_id, reported.id, chat_page)
    return render_page(
        request, "report.html", report=report, reporter=reporter, reported=reported, **chat
    )


@router.post("/{id}/resolve")
async def resolve_chat_report(
    context: RequestContext,
    agent: CurrentAgent,
    report_id: PathId,
    form: Annotated[ResolutionForm, Form()],
) -> Response:
    report = await context.session.get(ChatReport, report_id)
    if report is None:
        raise NotFoundError
    if report.resolved_at:
        raise ConsoleError("This report is already resolved. Reload this page.")

    user_id = report.reported_id
    if form.suspends_user:
        await suspend_account(context, user_id)
        record_action(context, agent.id, AuditAction.USER_SUSPENDED, user_id=user_id)
    resolution = "Suspended" if form.suspends_user else "Dismissed"
    await resolve_report(context, agent.id, report_id, resolution)
    action = AuditAction.REPORT_RESOLVED
    record_action(context, agent.id, action, user_id=user_id, detail=resolution, reason=form.reason)
    return redirect_to("/reports", action)
