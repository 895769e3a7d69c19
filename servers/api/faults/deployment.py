"""A complete deployment, made of processes that the scenarios may kill or pause."""

from collections.abc import AsyncIterator
from contextlib import ExitStack, asynccontextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx

from dev.settings import DevelopmentSettings
from faults import services
from forkroll.config import Settings
from forkroll.migrations import upgrade_database
from harness.addresses import LOOPBACK_HOST
from harness.processes import ApiProcess, ManagedProcess, create_command_process, find_free_port

HTTP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class Deployment:
    settings: Settings
    postgresql: ManagedProcess
    redis: ManagedProcess
    smtp_server: ManagedProcess
    worker: ManagedProcess
    scheduler: ManagedProcess
    apis: list[ApiProcess]
    maildir: Path
    http: httpx.AsyncClient
    """Its base URL is the first API process."""


@asynccontextmanager
async def start_deployment(directory: Path) -> AsyncIterator[Deployment]:
    database_port, redis_port, smtp_port = (find_free_port() for _ in range(3))
    maildir = directory / "mail"
    settings = DevelopmentSettings(
        database_url=f"postgresql://postgres@{LOOPBACK_HOST}:{database_port}/postgres",
        redis_url=f"redis://{LOOPBACK_HOST}:{redis_port}/0",
        smtp_url=f"smtp+plain://{LOOPBACK_HOST}:{smtp_port}",
        storage_url=(directory / "storage").as_uri(),
        rate_limit_multiplier=1000,
    )
    with ExitStack() as stack:
        start = stack.enter_context
        postgresql = start(services.create_postgresql(directory, database_port))
        redis = start(services.create_redis(directory, redis_port))
        smtp_server = start(services.create_smtp_server(directory, smtp_port, maildir))
        await services.wait_for_postgresql(settings.database_url)
        upgrade_database(settings.database_url)
        worker = start(create_command_process(settings, directory, "worker"))
        scheduler = start(create_command_process(settings, directory, "scheduler"))
        apis = [start(ApiProcess(settings, directory)) for _ in range(2)]
        for api in apis:
            await api.wait_until_ready()
        async with httpx.AsyncClient(
            base_url=apis[0].url, timeout=HTTP_TIMEOUT_SECONDS, trust_env=False
        ) as http:
            yield Deployment(
                settings, postgresql, redis, smtp_server, worker, scheduler, apis, maildir, http
            )
