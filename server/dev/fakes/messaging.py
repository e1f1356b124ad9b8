"""SMS, push and mail senders that record what they are given."""

from collections.abc import Sequence
from dataclasses import dataclass

from sahul.adapters.push import PushMessage


@dataclass(frozen=True)
class SentSms:
    phone: str
    text: str


@dataclass(frozen=True)
class SentMail:
    to: str
    subject: str
    body: str


class FakeSmsSender:
    def __init__(self) -> None:
        self.messages: list[SentSms] = []

    async def send_sms(self, phone: str, text: str, language: str) -> None:
        self.messages.append(SentSms(phone, text))
        print(f"SMS to {phone}: {text}", flush=True)


class FakePushSender:
    def __init__(self) -> None:
        self.messages: list[PushMessage] = []

    async def send_pushes(self, messages: Sequence[PushMessage]) -> set[str]:
        self.messages.extend(messages)
        return set()


class FakeMailer:
    def __init__(self) -> None:
        self.messages: list[SentMail] = []

    async def send_mail(self, to: str, subject: str, body: str) -> None:
        self.messages.append(SentMail(to, subject, body))
        print(f"Mail to {to}: {subject}\n{body}", flush=True)
