"""Alembic migrations. They are part of the package, so an installed wheel can run them."""

from alembic import command
from alembic.config import Config


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "forkroll:migrations")
    return config


def upgrade_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(create_alembic_config(database_url), revision)
