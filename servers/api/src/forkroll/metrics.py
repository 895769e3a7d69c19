"""Serves Prometheus metrics on a port of their own, which the reverse proxy does not expose."""

import asyncio
import logging
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from prometheus_client import REGISTRY, CollectorRegistry, Metric, multiprocess, start_http_server
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.registry import Collector
from sqlalchemy import exc, func, select

from forkroll.accounts.mail_delivery import MAIL_QUEUE
from forkroll.accounts.models import QueuedMail
from forkroll.config import Settings
from forkroll.core.database import create_engine
from forkroll.notification_queue.models import QueuedNotification
from forkroll.notifications.delivery import QUEUED_NOTIFICATIONS, UNSENT_NOTIFICATIONS
from forkroll.notifications.models import DeviceNotification

logger = logging.getLogger(__name__)

# A mail that a worker has claimed is not due, but it still counts: every claim fails while the
# SMTP server is down.
OLDEST_MAIL_TIME = select(func.min(QueuedMail.created_at)).where(~MAIL_QUEUE.is_deferred)
OLDEST_QUEUED_TIME = select(func.min(QueuedNotification.created_at)).where(
    QUEUED_NOTIFICATIONS.is_ready
)
OLDEST_UNSENT_TIME = select(func.min(DeviceNotification.created_at)).where(
    UNSENT_NOTIFICATIONS.is_ready
)
SELECT_AGES = select(
    (func.now() - OLDEST_MAIL_TIME.scalar_subquery()).label("mail"),
    (
        func.now()
        - func.least(OLDEST_QUEUED_TIME.scalar_subquery(), OLDEST_UNSENT_TIME.scalar_subquery())
    ).label("notification"),
)


async def fetch_queue_ages(settings: Settings) -> dict[str, float]:
    engine = create_engine(settings)
    try:
        async with engine.connect() as connection:
            ages = (await connection.execute(SELECT_AGES)).mappings().one()
    finally:
        await engine.dispose()
    return {queue: age.total_seconds() if age else 0 for queue, age in ages.items()}


class QueueAgeCollector(Collector):
    """Queries PostgreSQL on each scrape, so that it also reports a worker that is down."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def describe(self) -> list[Metric]:
        """Without this method, registration would query the database."""
        return []

    def collect(self) -> Iterator[Metric]:
        try:
            ages = asyncio.run(fetch_queue_ages(self._settings))
        except exc.DBAPIError as error:
            logger.warning("The queue ages are unavailable: %s", type(error.orig).__name__)
            return
        gauge = GaugeMetricFamily(
            "forkroll_oldest_due_age_seconds", "Age of the oldest unsent row", labels=["queue"]
        )
        for queue, seconds in ages.items():
            gauge.add_metric([queue], seconds)
        yield gauge


class WorkerCollector(Collector):
    """Adds up the files that the API processes write to `directory`."""

    def __init__(self, directory: str) -> None:
        self._directory = directory
        self._collector = multiprocess.MultiProcessCollector(None, directory)  # type: ignore[no-untyped-call]

    def collect(self) -> Iterator[Metric]:
        # Uvicorn has no hook for the death of a worker, whose sockets must leave the sum.
        for path in Path(self._directory).glob("gauge_live*.db"):
            process_id = int(path.stem.rpartition("_")[2])
            try:
                os.kill(process_id, 0)
            except ProcessLookupError:
                path.unlink(missing_ok=True)
        yield from self._collector.collect()  # type: ignore[no-untyped-call]


@contextmanager
def create_registry(worker_count: int) -> Iterator[CollectorRegistry]:
    if worker_count == 1:
        yield REGISTRY
        return
    with TemporaryDirectory(prefix="forkroll-metrics-") as directory:
        # Each worker reads this variable when it imports prometheus_client.
        os.environ["PROMETHEUS_MULTIPROC_DIR"] = directory
        registry = CollectorRegistry()
        registry.register(WorkerCollector(directory))
        yield registry


@contextmanager
def serve_metrics(settings: Settings, host: str, port: int, worker_count: int) -> Iterator[None]:
    """Serves from a thread. Start the API processes inside the block."""
    with create_registry(worker_count) as registry:
        registry.register(QueueAgeCollector(settings))
        start_http_server(port, host, registry)
        yield
