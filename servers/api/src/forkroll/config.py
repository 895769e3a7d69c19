"""Settings, read from environment variables with the same names in upper case."""

from dataclasses import dataclass
from email.utils import parseaddr

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


@dataclass(frozen=True)
class Contact:
    name: str
    email: str


class DatabaseSettings(BaseSettings):
    """The subset that commands such as `migrate` and `import-places` need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "forkroll"
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://")
    smtp_url: str = Field(pattern=r"^smtp(s|\+plain)?://", repr=False)
    mail_from: str
    operator_name: str | None = None
    support_email: str | None = Field(default=None, pattern=r"^[^@\s<>]+@[^@\s<>]+$")
    storage_url: str = Field(default="file:///var/lib/forkroll", repr=False)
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

    @property
    def operator_contact(self) -> Contact:
        """Each part defaults to that of `mail_from`."""
        sender_name, sender_email = parseaddr(self.mail_from)
        email = self.support_email or sender_email
        return Contact(self.operator_name or sender_name or email, email)
