"""Routes that stand in for a phone's inbox, an agent and the passing of time."""

from typing import Any

from fastapi import APIRouter
from sqlalchemy import delete, func, or_, update

from dev.logins import LOGINS
from sahul.auth.models import UserSession
from sahul.auth.service import SESSION_LIFETIME
from sahul.core.context import Context
from sahul.core.dependencies import RequestContext
from sahul.core.errors import NotFoundError
from sahul.core.models import TaskRun
from sahul.core.scheduler import run_due_tasks
from sahul.core.schemas import Schema
from sahul.core.types import Phone, Timestamp
from sahul.tasks import TASKS
from sahul.users.service import find_user_by_phone
from sahul.users.verification import approve_worker

router = APIRouter()


class VerificationRequest(Schema):
    phone: Phone


class ClockSetting(Schema):
    now: Timestamp


@router.get("/logins")
async def list_logins() -> dict[str, Any]:
    return {"items": LOGINS}


@router.get("/sms")
async def list_sms(context: RequestContext, phone: Phone) -> dict[str, Any]:
    messages = context.adapters.sms.messages
    return {"items": [sms for sms in reversed(messages) if sms.phone == phone]}


@router.post("/verifications", status_code=204)
async def approve_id(context: RequestContext, body: VerificationRequest) -> None:
    user = await find_user_by_phone(context, body.phone)
    if user is None:
        raise NotFoundError
    await approve_worker(context, user.id)


async def prepare_time_jump(context: Context, body: ClockSetting) -> None:
    """Keep sessions valid, and let the tasks of `body.now` run even if they ran before."""
    await context.session.execute(
        update(UserSession).values(
            expires_at=func.greatest(UserSession.expires_at, body.now + SESSION_LIFETIME)
        )
    )
    minutely_task_names = [task.name for task in TASKS if task.daily_at is None]
    await context.session.execute(
        delete(TaskRun).where(or_(TaskRun.period > body.now, TaskRun.task.in_(minutely_task_names)))
    )
    await context.commit()


@router.put("/clock")
async def set_clock(context: RequestContext, body: ClockSetting) -> ClockSetting:
    await prepare_time_jump(context, body)
    context.adapters.clock.set_time(body.now)
    if failed_names := await run_due_tasks(context.runtime, TASKS):
        raise RuntimeError(f"Scheduled tasks failed: {failed_names}")
    return body
