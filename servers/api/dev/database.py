"""Creates and drops the databases of development, tests and benchmarks."""

import asyncio
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
import redis
from psycopg import sql
from sqlalchemy import make_url

from dev.seed.loading import seed_empty_database
from dev.settings import DevelopmentSettings
from forkroll.config import Settings
from forkroll.migrations import upgrade_database

CONNECT_TIMEOUT_SECONDS = 3


def connect_to_postgresql(settings: Settings) -> psycopg.Connection:
    """Connects to the maintenance database, or exits with a message that names the variable."""
    try:
        return psycopg.connect(
            settings.database_url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        sys.exit(f"Cannot connect to PostgreSQL. Start it or set DATABASE_URL.\n{error}")


def connect_to_redis(settings: Settings) -> redis.Redis:
    """Connects, or exits with a message that names the variable."""
    client = redis.from_url(settings.redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        client.ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot connect to Redis. Start it or set REDIS_URL.\n{error}")
    return client


def build_database_url(name: str) -> str:
    """Returns the URL of the database `name` on the server of DATABASE_URL."""
    url = make_url(DevelopmentSettings().database_url).set(database=name)
    return url.render_as_string(hide_password=False)


def create_missing_database(settings: Settings) -> None:
    name = make_url(settings.database_url).database
    with connect_to_postgresql(settings) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(settings: Settings) -> None:
    name = make_url(settings.database_url).database
    with connect_to_postgresql(settings) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


def delete_redis_keys(settings: Settings) -> None:
    with connect_to_redis(settings) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            client.delete(key)


def delete_data(settings: Settings) -> None:
    drop_database(settings)
    delete_redis_keys(settings)


@contextmanager
def create_scratch_database(revision: str = "head", **overrides: object) -> Iterator[Settings]:
    """Yields settings with a new database at `revision`, and drops the database afterwards."""
    name = f"forkroll_scratch_{uuid4().hex}"
    settings = DevelopmentSettings(
        database_url=build_database_url(name), redis_key_prefix=name, **overrides
    )
    create_missing_database(settings)
    try:
        upgrade_database(settings.database_url, revision)
        yield settings
    finally:
        drop_database(settings)


def prepare_database(settings: Settings) -> None:
    create_missing_database(settings)
    connect_to_redis(settings).close()
    upgrade_database(settings.database_url)
    asyncio.run(seed_empty_database(settings))
