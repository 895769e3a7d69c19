"""Puts concurrent requests in a chosen order, by making them wait for a row lock."""

import asyncio
from contextlib import asynccontextmanager

from sqlalchemy import text

from harness.waiting import wait_until

LOCK_GROUP = "SELECT FROM groups WHERE id = :id FOR UPDATE"
COUNT_WAITING_BACKENDS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


class OpenTransaction:
    def __init__(self, server, connection):
        self.server = server
        self.connection = connection
        self.tasks = []

    async def execute_sql(self, statement, **parameters):
        await self.connection.execute(text(statement), parameters)

    async def start_blocked_request(self, request):
        """Returns the task of `request` once it waits for a lock or in a write queue."""
        task = asyncio.create_task(request)
        self.tasks.append(task)

        async def is_blocked():
            [(waiting_count,)] = await self.server.execute_sql(COUNT_WAITING_BACKENDS)
            queues = self.server.app.state.group_write_queues.values()
            queued_count = sum(queue.waiting_count for queue in queues)
            return task.done() or waiting_count + queued_count >= len(self.tasks)

        await wait_until(is_blocked)
        return task


@asynccontextmanager
async def hold_locks(server, statement, **parameters):
    """Runs `statement` in a transaction that commits when the block ends."""
    async with server.dependencies.engine.begin() as connection:
        transaction = OpenTransaction(server, connection)
        await transaction.execute_sql(statement, **parameters)
        yield transaction
