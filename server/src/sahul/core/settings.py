"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://.*[^/]$")
    file_directory: Path
    redis_url: str | None = Field(default=None, repr=False)
    payment_webhook_secret: SecretStr | None = None
    support_email: str | None = None
    cors_origins: list[str] = []
