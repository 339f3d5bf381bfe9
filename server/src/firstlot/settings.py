from pathlib import Path
from typing import Annotated, Literal

from fastapi import Depends, Request
from pydantic import Field, HttpUrl, PositiveFloat, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="FIRSTLOT_",
        env_ignore_empty=True,
        validate_by_name=True,
        hide_input_in_errors=True,
    )


class DatabaseSettings(EnvironmentSettings):
    """All that migrations and operator commands need."""

    database_url: str = Field(validation_alias="DATABASE_URL", repr=False)


class Settings(DatabaseSettings):
    signing_secret: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    file_directory: Path
    token_lifetime_days: PositiveInt = 180
    sync_page_size: PositiveInt = 1_000
    # Needed only when several processes serve Socket.IO.
    redis_url: str | None = Field(default=None, repr=False)

    rate_limit_window_s: PositiveInt = 900
    rate_limit_per_account: PositiveInt = 10
    rate_limit_per_client: PositiveInt = 200
    rate_limit_invites: PositiveInt = 200

    job_poll_interval_s: PositiveFloat = 5
    job_timeout_s: PositiveFloat = 30
    job_retry_delay_s: PositiveFloat = 15


class ServiceSettings(EnvironmentSettings):
    """The addresses of outside services, which only the production entry reads."""

    smtp_host: str
    smtp_port: int | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str

    weather_url: HttpUrl | None = None
    weather_api_key: SecretStr | None = None


async def _get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(_get_settings)]
