"""Stands in for a phone's notification tray."""

from typing import Any

from fastapi import APIRouter

from sahul.core.dependencies import RequestContext
from sahul.core.types import Phone
from sahul.notifications.delivery import deliver_due_notifications
from sahul.users.service import find_user_by_phone

router = APIRouter()


@router.get("/pushes")
async def list_pushes(context: RequestContext, phone: Phone) -> dict[str, Any]:
    # A background task may still be storing alerts.
    await context.runtime.wait_for_background_tasks()
    await deliver_due_notifications(context.runtime)
    # The delivery loop may hold a batch that it claimed earlier.
    await context.runtime.wait_for_background_tasks()
    user = await find_user_by_phone(context, phone)
    items = [
        {
            "title": push.title,
            "body": push.body,
            "link": push.link,
            "category": push.category,
            "token": target.token,
        }
        for push in reversed(context.adapters.push.messages)
        for target in push.tokens
        if user and target.user_id == user.id
    ]
    return {"items": items}
