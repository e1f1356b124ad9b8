"""Suspension locks a user out. Bookings stay, so that earned wages stay due."""

from uuid import UUID

from sahul.applications.service import withdraw_worker_applications
from sahul.auth.service import revoke_user_sessions
from sahul.core.context import Context
from sahul.jobs.service import close_seeker_jobs
from sahul.users.service import remove_user_push_token
from sahul.users.suspension import set_suspended


async def suspend_account(context: Context, user_id: UUID) -> None:
    await remove_user_push_token(context, user_id)
    await close_seeker_jobs(context, user_id)
    await withdraw_worker_applications(context, user_id)
    await set_suspended(context, user_id, True)
    await revoke_user_sessions(context, user_id)


async def lift_suspension(context: Context, user_id: UUID) -> None:
    await set_suspended(context, user_id, False)
