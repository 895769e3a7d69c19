"""Development defaults. An environment variable overrides the setting of the same name."""

from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings

from forkroll.config import Settings
from harness.addresses import LOOPBACK_HOST

OUTPUT_DIRECTORY = Path(__file__).resolve().parents[3] / ".output"


class Addresses(BaseSettings):
    # This computer's address on the network that a phone shares.
    dev_host: str = LOOPBACK_HOST
    dev_port: int = 8000
    rct_metro_port: int = 8081

    @property
    def inbox_port(self) -> int:
        return self.dev_port + 1

    @property
    def smtp_port(self) -> int:
        return self.dev_port + 2

    @property
    def smtp_url(self) -> str:
        return f"smtp+plain://{LOOPBACK_HOST}:{self.smtp_port}"

    @property
    def api_url(self) -> str:
        return f"http://{self.dev_host}:{self.dev_port}"

    @property
    def inbox_url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.inbox_port}"

    @property
    def preview_url(self) -> str:
        return f"http://{self.dev_host}:{self.rct_metro_port}"


ADDRESSES = Addresses()


class DevelopmentSettings(Settings):
    database_url: str = f"postgresql://{LOOPBACK_HOST}:5432/forkroll_dev"
    redis_url: str = f"redis://{LOOPBACK_HOST}:6379/0"
    redis_key_prefix: str = f"forkroll-dev-{ADDRESSES.dev_port}"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_url: str = ADDRESSES.api_url
    smtp_url: str = ADDRESSES.smtp_url
    mail_from: str = "Forkroll <hello@forkroll.example>"
    storage_url: str = (OUTPUT_DIRECTORY / "dev-storage").as_uri()
