from uuid import UUID

from sqlalchemy import select, update

from sahul.core.context import Context
from sahul.payments.models import Payment, Receipt
from sahul.sites.service import ERASED_NAME


async def erase_user_data(context: Context, user_id: UUID) -> None:
    """Payments stay for legal retention, but a site's name can be that of its owner."""
    payment_ids = select(Payment.id).where(Payment.seeker_id == user_id)
    await context.session.execute(
        update(Receipt).where(Receipt.payment_id.in_(payment_ids)).values(site_name=ERASED_NAME)
    )
