"""Account deletion, across all domains in one transaction."""

from uuid import UUID

from sqlalchemy import func, select

from sahul.account.schemas import DeletionPreview
from sahul.admin.audit import redact_user
from sahul.applications.service import withdraw_worker_applications
from sahul.attendance.check_in import erase_check_in_coordinates
from sahul.auth.service import revoke_user_sessions
from sahul.bookings.access import match_party
from sahul.bookings.models import Booking
from sahul.bookings.service import end_user_bookings
from sahul.chat import erasure as chat
from sahul.core.context import Context
from sahul.directory import service as directory
from sahul.jobs import service as jobs
from sahul.notifications import inbox as notifications
from sahul.payments import erasure as payments
from sahul.ratings import service as ratings
from sahul.rewards.wallet import get_wallet_totals
from sahul.sites import service as sites
from sahul.support import service as support
from sahul.support.disputes import Dispute, open_disputes
from sahul.support.models import DisputeReason
from sahul.users.deletion import anonymize_user
from sahul.users.service import lock_user

ERASURE_STEPS = [
    erase_check_in_coordinates,
    sites.erase_user_data,
    jobs.erase_user_data,
    payments.erase_user_data,
    directory.erase_user_data,
    chat.erase_user_data,
    ratings.erase_user_data,
    support.erase_user_data,
    notifications.erase_user_data,
]


async def get_deletion_preview(context: Context, user_id: UUID) -> DeletionPreview:
    total_due = func.sum(Booking.amount_due)
    statement = select(
        total_due.filter(Booking.worker_id == user_id),
        total_due.filter(Booking.seeker_id == user_id),
    ).where(match_party(user_id), Booking.is_due)
    receivable_amount, payable_amount = (await context.session.execute(statement)).one()
    return DeletionPreview(
        receivable_amount=receivable_amount or 0,
        payable_amount=payable_amount or 0,
        wallet_balance=(await get_wallet_totals(context, user_id)).balance,
    )


async def _dispute_unpaid_bookings(context: Context, seeker_id: UUID) -> None:
    unpaid_bookings = await context.session.execute(
        select(Booking.worker_id, Booking.id).where(Booking.seeker_id == seeker_id, Booking.is_due)
    )
    disputes = [
        Dispute(worker_id, booking_id, DisputeReason.SEEKER_DELETED)
        for worker_id, booking_id in unpaid_bookings
    ]
    await open_disputes(context, disputes)


async def delete_account(context: Context, user_id: UUID) -> None:
    """Payments, receipts and attendance stay, and unpaid wages never block the deletion."""
    user = await lock_user(context, user_id)
    await jobs.close_seeker_jobs(context, user_id)
    await withdraw_worker_applications(context, user_id)
    await end_user_bookings(context, user_id)
    await _dispute_unpaid_bookings(context, user_id)

    for erase_user_data in ERASURE_STEPS:
        await erase_user_data(context, user_id)
    await redact_user(context, user)
    await anonymize_user(context, user)
    await revoke_user_sessions(context, user_id)
