"""Settings, read from environment variables with the same names in upper case."""

import sys
from dataclasses import dataclass
from email.utils import parseaddr
from pathlib import Path
from typing import TypeVar
from urllib.parse import urlsplit

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import exc, make_url

# The parsers' own messages can quote a password.
MALFORMED_URL_MESSAGE = "the host or port is malformed; percent-encode the credentials"


@dataclass(frozen=True)
class Contact:
    name: str
    email: str


class DatabaseSettings(BaseSettings):
    """The subset that commands such as `migrate` and `import-places` need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: str) -> str:
        try:
            make_url(url)
        except (ValueError, exc.ArgumentError):
            raise ValueError(MALFORMED_URL_MESSAGE) from None
        return url


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "forkroll"
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://")
    smtp_url: str = Field(pattern=r"^smtp(s|\+plain)?://", repr=False)
    mail_from: str
    operator_name: str | None = None
    support_email: str | None = Field(default=None, pattern=r"^[^@\s<>]+@[^@\s<>]+$")
    storage_url: str = Field(default="/var/lib/forkroll", repr=False)
    ios_install_url: str | None = None
    android_install_url: str | None = None
    apple_team_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{10}$")
    # SHA-256 fingerprints as keytool prints them, separated by commas.
    android_certificate_fingerprints: str | None = Field(
        default=None, pattern=r"^(([0-9A-Fa-f]{2}:){31}[0-9A-Fa-f]{2}[, ]*)+$"
    )
    sentry_dsn: str | None = Field(default=None, repr=False)
    rate_limit_multiplier: int = Field(default=1, ge=1)

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")

    @field_validator("redis_url", "smtp_url")
    @classmethod
    def validate_service_url(cls, url: str) -> str:
        try:
            _ = urlsplit(url).port
        except ValueError:
            raise ValueError(MALFORMED_URL_MESSAGE) from None
        return url

    @field_validator("storage_url")
    @classmethod
    def convert_path_to_url(cls, value: str) -> str:
        """A relative path is refused, because each command could resolve it differently."""
        if "://" in value:
            return value
        if not Path(value).is_absolute():
            raise ValueError("expected an absolute path, a file:// URL or an s3:// URL")
        return Path(value).as_uri()

    @property
    def operator_contact(self) -> Contact:
        """Each part defaults to that of `mail_from`."""
        sender_name, sender_email = parseaddr(self.mail_from)
        email = self.support_email or sender_email
        return Contact(self.operator_name or sender_name or email, email)


SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Exits with the name of each environment variable that is missing or invalid."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("\n".join(["Invalid environment variables:", *lines]))
