import asyncio

import pytest
from typer.testing import CliRunner

from forkroll import cli
from forkroll.moderation import commands


@pytest.fixture
def file_report(server, group):
    """Returns a function that reports a target, and returns the newest report of the group."""

    async def file_report(user, target_type, target_id, **body):
        body = {"targetType": target_type, "targetId": target_id, "reason": "spam", **body}
        await user.post(f"{group.path}/reports", **body)
        [report] = await server.execute_sql(
            "SELECT * FROM reports WHERE group_id = :id ORDER BY created_at DESC LIMIT 1",
            id=group.id,
        )
        return report

    return file_report


@pytest.fixture
def run_command(monkeypatch, settings):
    monkeypatch.setattr(commands, "load_settings", lambda _: settings)

    async def run_command(*arguments, answer=None):
        return await asyncio.to_thread(
            CliRunner().invoke, cli.app, list(map(str, arguments)), answer, catch_exceptions=False
        )

    return run_command
