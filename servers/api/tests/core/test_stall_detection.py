"""A healthy server is never taken for a stalled one. `npm run test:faults` pauses a real one."""

import pytest
from sqlalchemy import exc, text

from forkroll.core import stall_detection
from harness.waiting import wait_until


async def test_slow_statement_completes(session, monkeypatch):
    monkeypatch.setattr(stall_detection, "PROBE_INTERVAL_SECONDS", 0.02)

    assert await session.scalar(text("SELECT 1 FROM pg_sleep(0.3)")) == 1


async def test_transaction_that_the_server_ended_is_an_outage(server, session):
    backend_id = await session.scalar(text("SELECT pg_backend_pid()"))
    await session.execute(text("SET LOCAL idle_in_transaction_session_timeout = 1"))

    async def has_ended():
        select_backend = "SELECT pid FROM pg_stat_activity WHERE pid = :id"
        return not await server.execute_sql(select_backend, id=backend_id)

    await wait_until(has_ended)

    with pytest.raises(exc.OperationalError):
        await session.execute(text("SELECT 1"))
