"""Blocks and reports."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from sahul.chat.models import Block, ChatReport
from sahul.chat.schemas import ChatReportRequest
from sahul.chat.threads import get_thread, get_thread_link
from sahul.core.context import Context
from sahul.core.errors import NotFoundError
from sahul.core.idempotency import insert_once
from sahul.core.rate_limits import consume_rate_limit
from sahul.notifications.models import Category
from sahul.notifications.service import notify_users


async def block_peer(context: Context, user_id: UUID, thread_id: UUID) -> None:
    peer_id = (await get_thread(context, user_id, thread_id)).get_peer_id(user_id)
    await context.session.execute(
        insert(Block)
        .values(blocker_id=user_id, blocked_id=peer_id, created_at=context.now)
        .on_conflict_do_nothing()
    )
    context.publish_change([user_id, peer_id], "threads")


async def unblock_peer(context: Context, user_id: UUID, thread_id: UUID) -> None:
    peer_id = (await get_thread(context, user_id, thread_id)).get_peer_id(user_id)
    await context.session.execute(
        delete(Block).where(Block.blocker_id == user_id, Block.blocked_id == peer_id)
    )
    context.publish_change([user_id, peer_id], "threads")


async def report_peer(
    context: Context, reporter_id: UUID, thread_id: UUID, request: ChatReportRequest
) -> ChatReport:
    thread = await get_thread(context, reporter_id, thread_id)
    await consume_rate_limit(context, "ticket", reporter_id)
    report, _ = await insert_once(
        context,
        ChatReport,
        request.id,
        {"reporter_id": reporter_id, "thread_id": thread_id},
        reported_id=thread.get_peer_id(reporter_id),
        reason=request.reason,
        note=request.note,
        created_at=context.now,
    )
    return report


async def resolve_report(
    context: Context, agent_id: UUID, report_id: UUID, resolution: str
) -> None:
    """Close the report and tell the reporter. `resolution` is for agents only."""
    report = await context.session.get(
        ChatReport, report_id, with_for_update=True, populate_existing=True
    )
    if report is None:
        raise NotFoundError
    if report.resolved_at:
        return
    report.resolved_at, report.resolved_by_id, report.resolution = context.now, agent_id, resolution
    link = get_thread_link(report.thread_id)
    await notify_users(
        context, [report.reporter_id], Category.SUPPORT, "chat_report_reviewed", link=link
    )
