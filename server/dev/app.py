"""The application with fakes in place of the outside services, and the /dev routes."""

from pathlib import Path

from fastapi import FastAPI
from pydantic import SecretStr

from dev import payment_router, push_router, router
from dev.fakes.billing import FakeBillingVerifier
from dev.fakes.messaging import FakeMailer, FakePushSender, FakeSmsSender
from dev.fakes.payment_service import FakePaymentService
from sahul.app import create_app
from sahul.core.clock import Clock
from sahul.core.context import Adapters
from sahul.core.settings import Settings


class DevSettings(Settings):
    database_url: str = "postgresql://localhost/sahul_dev"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_url: str = "http://localhost:8000"
    file_directory: Path = Path(__file__).parents[1] / "var" / "files"
    payment_webhook_secret: SecretStr | None = SecretStr("whsec_ZGV2ZWxvcG1lbnQtb25seS13ZWJob29r")
    support_email: str | None = "support@sahul.example"
    cors_origins: list[str] = ["*"]  # noqa: RUF012
    # All interfaces, so that a phone on the same network reaches the API.
    host: str = "0.0.0.0"
    port: int = 8000


def create_fake_adapters(settings: Settings, clock: Clock) -> Adapters:
    return Adapters(
        clock=clock,
        sms=FakeSmsSender(),
        push=FakePushSender(),
        payment_service=FakePaymentService(settings.public_url),
        billing=FakeBillingVerifier(),
        mailer=FakeMailer(),
    )


def create_dev_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_app(settings, adapters)
    for module in (router, payment_router, push_router):
        app.include_router(module.router, prefix="/dev", include_in_schema=False)
    return app
