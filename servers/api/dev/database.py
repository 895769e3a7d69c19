"""Creates the database of a development or end-to-end run."""

import asyncio
import sys

import psycopg
import redis
from psycopg import sql
from sqlalchemy import make_url

from dev.seed.loading import seed_empty_database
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


def create_missing_database(settings: Settings) -> None:
    name = make_url(settings.database_url).database
    with connect_to_postgresql(settings) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def delete_data(settings: Settings) -> None:
    """Drops the database and deletes the Redis keys under `redis_key_prefix`."""
    name = make_url(settings.database_url).database
    with connect_to_postgresql(settings) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))
    with connect_to_redis(settings) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            client.delete(key)


def prepare_database(settings: Settings) -> None:
    create_missing_database(settings)
    connect_to_redis(settings).close()
    upgrade_database(settings.database_url)
    asyncio.run(seed_empty_database(settings))
