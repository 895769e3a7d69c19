import asyncio
from types import SimpleNamespace
from uuid import uuid4

import pytest

from forkroll.core.jobs import Job, claim_notification_interval, create_job_batcher
from forkroll.core.redis import RedisNamespace
from harness.waiting import wait_until


@pytest.fixture
def redis(dependencies):
    """Has no interval that the running server has claimed."""
    return RedisNamespace(dependencies.redis.client, dependencies.redis.build_key(uuid4()))


async def wait_for_job(sent_jobs, job):
    async def is_sent():
        return job in sent_jobs

    await wait_until(is_sent)


@pytest.fixture
async def sent_jobs(redis):
    """The jobs that a batcher sends, which got three requests during a claimed interval."""
    sent_jobs = []
    celery = SimpleNamespace(send_task=lambda name, expires: sent_jobs.append(name))
    batcher = create_job_batcher(celery, redis)
    task = asyncio.create_task(batcher.run_forever())
    await redis.client.set(redis.build_key("notification-interval"), 1)
    batcher.add_item(Job.DELIVER_NOTIFICATIONS)
    # Once the second job is sent, the batch with the notifications has ended.
    for job in (Job.DELIVER_MAIL, Job.CREATE_THUMBNAILS):
        batcher.add_item(job)
        await wait_for_job(sent_jobs, job)
    yield sent_jobs
    task.cancel()


async def test_only_one_process_claims_an_interval(redis):
    claims = await asyncio.gather(*(claim_notification_interval(redis) for _ in range(4)))

    assert claims.count(True) == 1


async def test_claimed_interval_defers_only_notifications(sent_jobs):
    assert sent_jobs == [Job.DELIVER_MAIL, Job.CREATE_THUMBNAILS]


async def test_deferred_notifications_are_requested_after_the_interval(redis, sent_jobs):
    await redis.client.delete(redis.build_key("notification-interval"))

    await wait_for_job(sent_jobs, Job.DELIVER_NOTIFICATIONS)

    assert sent_jobs[2:] == [Job.DELIVER_NOTIFICATIONS]
