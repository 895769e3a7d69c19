import asyncio
from uuid import uuid4

import pytest

from forkroll.core import jobs
from forkroll.core.jobs import Job, claim_notification_interval, create_job_batcher
from forkroll.core.redis import RedisNamespace
from harness.waiting import TIMEOUT_SECONDS, wait_until


@pytest.fixture
def redis(dependencies, monkeypatch):
    """A new namespace, in which an interval outlasts the test."""
    monkeypatch.setattr(jobs, "MIN_NOTIFICATION_INTERVAL_MILLISECONDS", TIMEOUT_SECONDS * 1000)
    return RedisNamespace(dependencies.redis.client, dependencies.redis.build_key(uuid4()))


@pytest.fixture
def sent_jobs(monkeypatch):
    sent_jobs = []
    monkeypatch.setattr(jobs, "send_job", lambda celery, job: sent_jobs.append(job))
    return sent_jobs


@pytest.fixture
async def batcher(redis, sent_jobs):
    batcher = create_job_batcher(None, redis)
    task = asyncio.create_task(batcher.run_forever())
    yield batcher
    task.cancel()


async def wait_for_job(sent_jobs, job):
    async def is_sent():
        return job in sent_jobs

    await wait_until(is_sent)


async def defer_notifications(redis, batcher, sent_jobs):
    await claim_notification_interval(redis)
    batcher.add_item(Job.DELIVER_NOTIFICATIONS)
    # Once the second job is sent, the batch with the notifications has ended.
    for job in (Job.DELIVER_MAIL, Job.CREATE_THUMBNAILS):
        batcher.add_item(job)
        await wait_for_job(sent_jobs, job)


async def test_only_one_process_claims_an_interval(redis):
    claims = await asyncio.gather(*(claim_notification_interval(redis) for _ in range(4)))

    assert claims.count(True) == 1


async def test_claimed_interval_defers_only_notifications(redis, batcher, sent_jobs):
    await defer_notifications(redis, batcher, sent_jobs)

    assert sent_jobs == [Job.DELIVER_MAIL, Job.CREATE_THUMBNAILS]


async def test_deferred_notifications_are_requested_after_the_interval(redis, batcher, sent_jobs):
    await defer_notifications(redis, batcher, sent_jobs)

    await redis.client.delete(redis.build_key("notification-interval"))
    await wait_for_job(sent_jobs, Job.DELIVER_NOTIFICATIONS)

    assert sent_jobs.count(Job.DELIVER_NOTIFICATIONS) == 1
