from alembic import context
from sqlalchemy import NullPool, create_engine

from forkroll.config import DatabaseSettings
from forkroll.core.database import build_driver_url
from forkroll.models import METADATA

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=METADATA)
    with context.begin_transaction():
        context.run_migrations()
