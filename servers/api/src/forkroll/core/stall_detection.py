"""Fails the statements of a PostgreSQL server that has stopped responding.

The operating system keeps a paused server's connections alive, and the server cannot enforce its
own timeouts. A client-side statement timeout would also end slow statements that are healthy, such
as the deletion of a large group. So a statement fails only if a new connection times out as well.
"""

import asyncio
import os
import socket
from contextlib import suppress
from typing import Any, cast

import psycopg
from psycopg.errors import ConnectionTimeout
from psycopg.pq import TransactionStatus
from sqlalchemy import URL, Dialect, event
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.pool import ConnectionPoolEntry

from forkroll.core.circuit_breaker import CircuitBreaker

PROBE_INTERVAL_SECONDS = 1

Connection = psycopg.AsyncConnection[Any]


def is_awaiting_response(connection: Connection) -> bool:
    return connection.info.transaction_status == TransactionStatus.ACTIVE


def abort_connection(connection: Connection) -> None:
    """Makes the waiting statement read an end of file. Cancelling it would wait for the server."""
    with suppress(OSError), socket.socket(fileno=os.dup(connection.fileno())) as duplicate:
        duplicate.shutdown(socket.SHUT_RDWR)


class StallDetector:
    """Watches each connection while it is checked out of the pool."""

    def __init__(self, database_url: URL, connect_timeout_seconds: int) -> None:
        self._database_url = database_url.set(drivername="postgresql")
        self._connect_timeout_seconds = connect_timeout_seconds
        # Once a stall is known, the requests that wait for the pool fail without connecting.
        self._breaker = CircuitBreaker(ConnectionTimeout)
        self._watchers: dict[ConnectionPoolEntry, asyncio.Task[None]] = {}

    def attach_to_engine(self, engine: AsyncEngine) -> None:
        event.listen(engine.sync_engine, "do_connect", self._open_connection)
        event.listen(engine.sync_engine, "checkout", self._start_watcher)
        event.listen(engine.sync_engine, "checkin", self._stop_watcher)

    def _open_connection(
        self, dialect: Dialect, entry: object, args: list[Any], options: dict[str, Any]
    ) -> object:
        with self._breaker.guard_call():
            return dialect.connect(*args, **options)

    def _start_watcher(self, adapter: object, entry: ConnectionPoolEntry, proxy: object) -> None:
        connection = cast(Connection, entry.driver_connection)
        self._watchers[entry] = asyncio.create_task(self._watch_connection(connection))

    def _stop_watcher(self, adapter: object, entry: ConnectionPoolEntry) -> None:
        if watcher := self._watchers.pop(entry, None):
            watcher.cancel()

    async def _watch_connection(self, connection: Connection) -> None:
        while True:
            await asyncio.sleep(PROBE_INTERVAL_SECONDS)
            is_stalled = is_awaiting_response(connection) and await self._is_server_stalled()
            if is_stalled and is_awaiting_response(connection):
                abort_connection(connection)

    async def _is_server_stalled(self) -> bool:
        try:
            with self._breaker.guard_call():
                probe = await psycopg.AsyncConnection.connect(
                    self._database_url.render_as_string(hide_password=False),
                    connect_timeout=self._connect_timeout_seconds,
                )
        except psycopg.OperationalError as error:
            # A refusal, such as "too many clients", is a response.
            return isinstance(error, ConnectionTimeout)
        await probe.close()
        return False
