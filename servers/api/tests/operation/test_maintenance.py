import subprocess

import pytest

from forkroll.core.jobs import Job
from forkroll.worker import create_scheduler, create_worker
from harness.processes import FORKROLL_PATH
from tests.support.mail import request_mail


def test_server_refuses_to_start_without_its_settings():
    result = subprocess.run([FORKROLL_PATH, "serve"], env={}, capture_output=True, text=True)

    assert result.returncode == 1
    for name in ("DATABASE_URL", "REDIS_URL", "SECRET_KEY", "PUBLIC_URL", "SMTP_URL", "MAIL_FROM"):
        assert f"{name}: Field required" in result.stderr


async def test_every_job_is_scheduled_and_has_a_task(settings, dependencies):
    scheduled = {entry["task"] for entry in create_scheduler(settings).conf.beat_schedule.values()}

    assert scheduled == set(Job) <= set(create_worker(settings, dependencies).tasks)


@pytest.mark.parametrize("table", ["mail_tokens", "user_sessions"])
async def test_cleanup_deletes_only_expired_rows(server, owner, member, table):
    for user in (owner, member):
        await request_mail(server, "/auth/forgot-password", user.email)
    await server.run_job(Job.DELIVER_MAIL)
    await server.execute_sql(
        f"UPDATE {table} SET expires_at = now() WHERE user_id = :id", id=owner.id
    )

    await server.run_job(Job.DELETE_EXPIRED_RECORDS)

    rows = await server.execute_sql(
        f"SELECT user_id::text FROM {table} WHERE user_id IN (:a, :b)", a=owner.id, b=member.id
    )
    assert rows == [(member.id,)]
