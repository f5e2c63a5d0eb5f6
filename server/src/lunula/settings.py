"""Settings, read from the environment and from a `.env` file in the working directory."""

import os
from typing import Annotated, Literal, TypeVar

from limits import parse
from pydantic import (
    AfterValidator,
    BeforeValidator,
    EmailStr,
    Field,
    FilePath,
    PositiveInt,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

DATABASE_URL_PATTERN = r"^postgres(ql)?(\+\w+)?://"


def _validate_rate_limit(value: str) -> str:
    parse(value)
    return value


RateLimitString = Annotated[str, AfterValidator(_validate_rate_limit)]
LogLevel = Annotated[Literal["DEBUG", "INFO", "WARNING", "ERROR"], BeforeValidator(str.upper)]


def count_available_cpus() -> int:
    if hasattr(os, "sched_getaffinity"):
        return len(os.sched_getaffinity(0))
    return os.cpu_count() or 1


def get_default_worker_count() -> int:
    """Leave one CPU to the API process, which otherwise answers slowly under load."""
    return max(1, count_available_cpus() - 1)


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: str = Field(pattern=DATABASE_URL_PATTERN, repr=False)


class Settings(DatabaseSettings):
    """What the API needs, whichever model and stores it is given."""

    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=0, le=65535)
    forwarded_allow_ips: str = "127.0.0.1"
    log_level: LogLevel = "INFO"
    shutdown_timeout_seconds: PositiveInt = 30

    render_worker_count: PositiveInt = Field(default_factory=get_default_worker_count)
    render_queue_size_per_worker: int = Field(default=16, ge=0)
    upload_buffer_megabytes: PositiveInt = 512

    rate_limit_user_creation: RateLimitString = "2000/hour"
    rate_limit_purchase: RateLimitString = "600/hour"
    rate_limit_support_request: RateLimitString = "10/hour"
    rate_limit_nail_check: RateLimitString = "300/hour"
    rate_limit_unpaid_generation: RateLimitString = "120/hour"
    rate_limit_users_per_address: PositiveInt = 20


class ProductionSettings(Settings):
    redis_url: str = Field(repr=False)

    application_id: str = "app.lunula"
    app_store_app_id: int
    app_store_issuer_id: str
    app_store_key_id: str
    app_store_private_key_path: FilePath
    app_store_root_certificate_path: FilePath
    google_play_service_account_path: FilePath

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    support_sender: EmailStr
    support_recipient: EmailStr


class SettingsError(Exception):
    pass


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the settings, or raise `SettingsError` with each missing or invalid variable's name."""
    try:
        return settings_type()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()} ({item['msg']})" for item in error.errors()]
        raise SettingsError(f"missing or invalid settings: {', '.join(problems)}") from None
