from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

TIMEOUT_SECONDS = 10.0


class MailError(Exception):
    """The mail server did not accept the mail."""


class Mailer(Protocol):
    async def send_mail(self, to: str, subject: str, body: str) -> None:
        """Send a plain-text mail, or raise MailError."""


class SmtpMailer:
    """`url` is `smtp://[user:password@]host[:port]`, or `smtps://…` for implicit TLS."""

    def __init__(self, url: str, sender: str) -> None:
        self._url = urlsplit(url)
        if self._url.scheme not in ("smtp", "smtps") or not self._url.hostname:
            raise ValueError("url must be smtp://host or smtps://host")
        self._sender = sender

    async def send_mail(self, to: str, subject: str, body: str) -> None:
        url = self._url
        use_tls = url.scheme == "smtps"
        try:
            await aiosmtplib.send(
                self._build_message(to, subject, body),
                hostname=url.hostname,
                port=url.port,
                username=unquote(url.username) if url.username else None,
                password=unquote(url.password) if url.password else None,
                use_tls=use_tls,
                # True requires STARTTLS, so a password never travels in clear; None only tries it.
                start_tls=True if url.username and not use_tls else None,
                timeout=TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailError(f"SMTP delivery failed with {type(error).__name__}") from None

    async def close(self) -> None:
        """Each mail has its own connection, so nothing stays open."""

    def _build_message(self, to: str, subject: str, body: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = to
        # A subject is a user's text, and a header cannot hold a line break.
        message["Subject"] = " ".join(subject.split())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(self._sender)[1].rpartition("@")[2])
        message.set_content(body, cte="quoted-printable")
        return message
