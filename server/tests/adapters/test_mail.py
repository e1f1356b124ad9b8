import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from sahul.adapters.mail import MailError, SmtpMailer

SENDER = "Sahul <noreply@sahul.example>"
RECIPIENT = "support@sahul.example"


class Inbox:
    def __init__(self):
        self.envelopes = []
        self.port = None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
async def inbox():
    inbox = Inbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(
            inbox, hostname="localhost", auth_require_tls=False, auth_callback=lambda *_: True
        ),
        "127.0.0.1",
        0,
    )
    inbox.port = server.sockets[0].getsockname()[1]
    yield inbox
    server.close()


def parse_message(envelope):
    return message_from_bytes(envelope.content, policy=policy.default)


async def test_delivers_indic_text(inbox):
    mailer = SmtpMailer(f"smtp://127.0.0.1:{inbox.port}", SENDER)

    await mailer.send_mail(RECIPIENT, "हाज़िरी गलत है", "दिहाड़ी ₹800")

    [envelope] = inbox.envelopes
    message = parse_message(envelope)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("noreply@sahul.example", [RECIPIENT])
    assert message["Subject"] == "हाज़िरी गलत है"
    assert message.get_content().strip() == "दिहाड़ी ₹800"


async def test_a_line_break_in_the_subject_adds_no_header(inbox):
    mailer = SmtpMailer(f"smtp://127.0.0.1:{inbox.port}", SENDER)

    await mailer.send_mail(RECIPIENT, "Help\r\nBcc: other@sahul.example", "Body")

    [envelope] = inbox.envelopes
    assert envelope.rcpt_tos == [RECIPIENT]
    assert parse_message(envelope)["Subject"] == "Help Bcc: other@sahul.example"


async def test_refuses_to_send_a_password_without_tls(inbox):
    mailer = SmtpMailer(f"smtp://user:secret@127.0.0.1:{inbox.port}", SENDER)

    with pytest.raises(MailError):
        await mailer.send_mail(RECIPIENT, "Subject", "Body")

    assert inbox.envelopes == []


async def test_raises_when_the_server_is_unreachable(refusing_port):
    mailer = SmtpMailer(f"smtp://127.0.0.1:{refusing_port}", SENDER)

    with pytest.raises(MailError, match="SMTPConnectError"):
        await mailer.send_mail(RECIPIENT, "Subject", "Body")


def test_refuses_a_url_of_another_scheme():
    with pytest.raises(ValueError, match="smtp://"):
        SmtpMailer("mail.sahul.example:587", SENDER)
