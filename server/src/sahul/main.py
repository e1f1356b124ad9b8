"""The production entry point: real adapters, configured from the environment."""

from contextlib import AsyncExitStack
from typing import Protocol, Self, TypeVar

from pydantic import SecretStr, field_validator, model_validator

from sahul.adapters.mail import SmtpMailer
from sahul.adapters.payment_service import HttpPaymentService
from sahul.adapters.push import GorushPushSender
from sahul.adapters.sms import KannelSmsSender
from sahul.app import create_app
from sahul.core.clock import SystemClock
from sahul.core.context import Adapters
from sahul.core.database import check_connection
from sahul.core.logging import configure_logging
from sahul.core.server import serve_app
from sahul.core.settings import Settings
from sahul.core.translation import Language

MIN_DISTINCT_SECRET_CHARACTERS = 12


class ProductionSettings(Settings):
    host: str = "127.0.0.1"
    port: int = 8000

    sms_url: str
    sms_username: str
    sms_password: SecretStr
    sms_sender_id: str
    sms_entity_id: str
    sms_template_ids: dict[Language, str]

    push_url: str | None = None
    push_ios_bundle_id: str = "app.sahul.mobile"

    payment_service_url: str | None = None
    payment_service_key: SecretStr = SecretStr("")

    smtp_url: SecretStr | None = None

    @field_validator("secret_key")
    @classmethod
    def check_secret_strength(cls, secret_key: SecretStr) -> SecretStr:
        if len(set(secret_key.get_secret_value())) < MIN_DISTINCT_SECRET_CHARACTERS:
            raise ValueError("is too repetitive; generate one with `openssl rand -base64 48`")
        return secret_key

    @field_validator("sms_template_ids")
    @classmethod
    def check_template_languages(cls, template_ids: dict[Language, str]) -> dict[Language, str]:
        if missing_languages := [language for language in Language if language not in template_ids]:
            raise ValueError(f"has no template id for {', '.join(missing_languages)}")
        return template_ids

    @model_validator(mode="after")
    def check_dependent_settings(self) -> Self:
        if self.payment_service_url and not (
            self.payment_service_key and self.payment_webhook_secret
        ):
            raise ValueError(
                "PAYMENT_SERVICE_URL requires PAYMENT_SERVICE_KEY and PAYMENT_WEBHOOK_SECRET"
            )
        if self.smtp_url and not self.support_email:
            raise ValueError("SMTP_URL requires SUPPORT_EMAIL")
        return self


class Closeable(Protocol):
    async def close(self) -> None: ...


CloseableT = TypeVar("CloseableT", bound=Closeable)


def create_adapters(settings: ProductionSettings, exit_stack: AsyncExitStack) -> Adapters:
    def close_on_exit(adapter: CloseableT) -> CloseableT:
        exit_stack.push_async_callback(adapter.close)
        return adapter

    sms = KannelSmsSender(
        settings.sms_url,
        settings.sms_username,
        settings.sms_password.get_secret_value(),
        settings.sms_sender_id,
        settings.sms_entity_id,
        {language.value: id_ for language, id_ in settings.sms_template_ids.items()},
    )
    push = payment_service = mailer = None
    if settings.push_url:
        push = close_on_exit(GorushPushSender(settings.push_url, settings.push_ios_bundle_id))
    if settings.payment_service_url:
        api_key = settings.payment_service_key.get_secret_value()
        payment_service = close_on_exit(HttpPaymentService(settings.payment_service_url, api_key))
    if settings.smtp_url and settings.support_email:
        mailer = SmtpMailer(settings.smtp_url.get_secret_value(), settings.support_email)
    return Adapters(
        clock=SystemClock(),
        sms=close_on_exit(sms),
        push=push,
        payment_service=payment_service,
        mailer=mailer,
    )


async def serve_api(settings: ProductionSettings) -> None:
    configure_logging()
    await check_connection(settings.database_url)
    async with AsyncExitStack() as exit_stack:
        app = create_app(settings, create_adapters(settings, exit_stack))
        await serve_app(app, settings.host, settings.port)
