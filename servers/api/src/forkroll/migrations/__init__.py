"""Alembic migrations. They are part of the package, so an installed wheel can run them."""

from functools import cache

from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "forkroll:migrations")
    return config


def upgrade_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(create_alembic_config(database_url), revision)


@cache
def list_outdated_revisions() -> frozenset[str]:
    """Returns every revision of this package except the newest."""
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url=""))
    return frozenset(script.revision for script in scripts.walk_revisions() if not script.is_head)
