"""Asks the Celery worker to run a job.

A job takes no arguments: it processes whichever rows are due. The scheduler also runs every job
periodically, so a request that is lost with the broker only delays those rows.
"""

import asyncio
import logging
import ssl
from enum import StrEnum, auto

from celery import Celery
from kombu.exceptions import OperationalError
from redis import RedisError

from forkroll.config import Settings
from forkroll.core.batching import Batcher
from forkroll.core.redis import RedisNamespace

logger = logging.getLogger(__name__)

BROKER_TIMEOUT_SECONDS = 2
MIN_DISPATCH_INTERVAL_SECONDS = 0.25
# A notification replaces the previous one, so more frequent deliveries would only take CPU time
# from the busy chats that cause them.
MIN_NOTIFICATION_INTERVAL_MILLISECONDS = 1000
# Queued requests older than this are dropped; a newer periodic run covers the same rows.
JOB_EXPIRY_SECONDS = 60


class Job(StrEnum):
    DELIVER_MAIL = auto()
    DELIVER_NOTIFICATIONS = auto()
    DELIVER_NOTIFICATION_MAIL = auto()
    RUN_DUE_ROUTINES = auto()
    DELIVER_REPORT_MAIL = auto()
    CLOSE_DUE_POLLS = auto()
    CREATE_THUMBNAILS = auto()
    INDEX_MESSAGES = auto()
    DELETE_EXPIRED_PHOTOS = auto()
    DELETE_EXPIRED_RECORDS = auto()


def create_celery(settings: Settings) -> Celery:
    celery = Celery("forkroll", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
    )
    if settings.redis_url.startswith("rediss://"):
        # Without this option, Kombu accepts any certificate.
        celery.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    return celery


def send_job(celery: Celery, job: Job) -> None:
    try:
        celery.send_task(job.value, expires=JOB_EXPIRY_SECONDS)
    except OperationalError:
        logger.warning("The broker is unreachable; job %s waits for its periodic run", job)


async def claim_notification_interval(redis: RedisNamespace) -> bool:
    """Returns True to one API process in each interval."""
    key = redis.build_key("notification-interval")
    try:
        return bool(
            await redis.client.set(key, 1, nx=True, px=MIN_NOTIFICATION_INTERVAL_MILLISECONDS)
        )
    except RedisError:
        # Redis is also the broker, so `send_job` reports the outage.
        return True


def create_job_batcher(celery: Celery, redis: RedisNamespace) -> Batcher[Job]:
    async def send_jobs(jobs: set[Job]) -> None:
        for job in jobs:
            if job is Job.DELIVER_NOTIFICATIONS and not await claim_notification_interval(redis):
                batcher.add_item(job)
            else:
                await asyncio.to_thread(send_job, celery, job)

    batcher = Batcher(send_jobs, MIN_DISPATCH_INTERVAL_SECONDS)
    return batcher
