"""Hourly limits, counted in PostgreSQL so that they hold across processes."""

from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from sahul.core.context import Context
from sahul.core.errors import RateLimitError
from sahul.core.models import RateLimitWindow

WINDOW = timedelta(hours=1)

# Each limit sits well above what a large contractor, or a carrier's shared address, does.
HOURLY_LIMITS = {
    "otp_request_per_address": 2000,
    "message": 1200,
    "upload": 200,
    "job_post": 200,
    "invitation": 600,
    "ticket": 100,
}


async def consume_rate_limit(context: Context, action: str, subject: object) -> None:
    """Count one use of `action` by `subject` (a user id or an address)."""
    is_current = RateLimitWindow.started_at.between(context.now - WINDOW, context.now + WINDOW)
    statement = (
        insert(RateLimitWindow)
        .values(action=action, subject=str(subject), started_at=context.now, use_count=1)
        .on_conflict_do_update(
            index_elements=["action", "subject"],
            set_={
                "started_at": case((is_current, RateLimitWindow.started_at), else_=context.now),
                "use_count": case((is_current, RateLimitWindow.use_count + 1), else_=1),
            },
        )
        .returning(RateLimitWindow.use_count)
    )
    if (await context.session.execute(statement)).scalar_one() > HOURLY_LIMITS[action]:
        raise RateLimitError("rate_limited")


async def delete_expired_windows(context: Context) -> None:
    await context.session.execute(
        delete(RateLimitWindow).where(RateLimitWindow.started_at < context.now - WINDOW)
    )
