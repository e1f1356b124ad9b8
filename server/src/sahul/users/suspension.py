from uuid import UUID

from sqlalchemy import update

from sahul.core.context import Context
from sahul.users.models import WorkerProfile
from sahul.users.service import lock_user


async def set_suspended(context: Context, user_id: UUID, is_suspended: bool) -> None:
    """A suspended worker is also left out of searches and alerts."""
    user = await lock_user(context, user_id)
    user.suspended_at = context.now if is_suspended else None
    await context.session.execute(
        update(WorkerProfile)
        .where(WorkerProfile.user_id == user_id)
        .values(pin_code=None if is_suspended else user.pin_code)
    )
