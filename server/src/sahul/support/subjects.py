from sahul.core.translation import Language, translate
from sahul.support.models import Ticket


def get_subject(language: Language, ticket: Ticket) -> str:
    """Return the user's own subject, or else the name of the ticket's reason or kind."""
    return ticket.subject or translate(language, f"tickets.{ticket.reason or ticket.kind}")
