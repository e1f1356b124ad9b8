"""Mails each new ticket to the support address, until the mail server accepts it."""

from collections.abc import Sequence
from datetime import datetime, timedelta

import structlog
from sqlalchemy import select, update

from sahul.adapters.mail import Mailer, MailError
from sahul.core.context import Context, Runtime
from sahul.core.translation import Language
from sahul.support.models import Ticket
from sahul.support.subjects import get_subject

logger = structlog.get_logger()

RETRY_DELAY = timedelta(minutes=5)
# A batch whose mails all take the adapter's timeout still ends within RETRY_DELAY.
BATCH_SIZE = 20


def get_mail_due_time(context: Context) -> datetime | None:
    """Return `mail_due_at` for a new ticket, which is None where mail is not configured."""
    return context.now if context.adapters.mailer and context.settings.support_email else None


async def request_ticket_mails(context: Context) -> None:
    context.run_after_commit(lambda: _send_due_mails(context.runtime))


async def _claim_due_tickets(runtime: Runtime) -> Sequence[Ticket]:
    """Postpone a batch, so that no other process sends it and a failed send is retried."""
    async with runtime.open_context() as context:
        due_ids = (
            select(Ticket.id)
            .where(Ticket.mail_due_at <= context.now)
            .order_by(Ticket.mail_due_at)
            .limit(BATCH_SIZE)
            .with_for_update(key_share=True, skip_locked=True)
        )
        claim = update(Ticket).where(Ticket.id.in_(due_ids))
        claim = claim.values(mail_due_at=context.now + RETRY_DELAY)
        return (await context.session.scalars(claim.returning(Ticket))).all()


async def _send_mail(runtime: Runtime, mailer: Mailer, address: str, ticket: Ticket) -> bool:
    """Return whether the mail server accepted the mail."""
    subject = f"[Sahul {ticket.kind}] {get_subject(Language.ENGLISH, ticket)}"
    link = f"{runtime.settings.public_url}/admin/tickets/{ticket.id}"
    try:
        await mailer.send_mail(address, subject, f"{ticket.body or ''}\n\n{link}".lstrip())
    except MailError as error:
        logger.warning("ticket mail not sent", reason=str(error))
        return False
    async with runtime.open_context() as context:
        await context.session.execute(
            update(Ticket).where(Ticket.id == ticket.id).values(mail_due_at=None)
        )
    return True


async def _send_due_mails(runtime: Runtime) -> None:
    mailer, address = runtime.adapters.mailer, runtime.settings.support_email
    if mailer is None or address is None:
        return
    while tickets := await _claim_due_tickets(runtime):
        results = [await _send_mail(runtime, mailer, address, ticket) for ticket in tickets]
        if not any(results):
            return
