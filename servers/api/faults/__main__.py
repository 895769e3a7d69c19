"""Kills and restarts each service in turn while clients write (`npm run test:faults`)."""

import asyncio
import shutil
import sys
import tempfile
from contextlib import ExitStack
from pathlib import Path
from random import Random

import httpx

from dev.settings import DevelopmentSettings
from faults import services
from faults.checks import run_checks
from faults.workload import Recipient, Workload
from forkroll.config import Settings
from forkroll.migrations import upgrade_database
from harness.accounts import create_accounts, create_group
from harness.addresses import LOOPBACK_HOST
from harness.chat_client import ChatClient, RetryingClient
from harness.processes import ApiProcess, ManagedProcess, create_command_process, find_free_port

MEMBER_COUNT = 4
RECIPIENT_COUNT = 80
OUTAGE_SECONDS = 5
RECOVERY_SECONDS = 10


async def inject_faults(processes: dict[str, ManagedProcess], workload: Workload) -> None:
    await asyncio.sleep(RECOVERY_SECONDS)
    for name, process in processes.items():
        print(f"Killing {name} for {OUTAGE_SECONDS} s", flush=True)
        process.kill()
        await asyncio.sleep(OUTAGE_SECONDS)
        process.start()
        await asyncio.sleep(RECOVERY_SECONDS)
    workload.is_running = False


async def run_clients(
    settings: Settings, client: RetryingClient, processes: dict[str, ManagedProcess], maildir: Path
) -> dict[str, bool]:
    members = await create_accounts(settings, MEMBER_COUNT)
    requesters = await create_accounts(settings, RECIPIENT_COUNT)
    recipients = [
        Recipient(account, await create_group(settings, [account]))
        for account in await create_accounts(settings, RECIPIENT_COUNT)
    ]
    group_id = await create_group(settings, members)
    workload = Workload(client, group_id)
    chats = [ChatClient(client, member, group_id) for member in members]
    async with asyncio.TaskGroup() as tasks:
        followers = [tasks.create_task(chat.follow_chat_forever()) for chat in chats]
        await asyncio.gather(
            inject_faults(processes, workload),
            workload.run_outbox(recipients, requesters),
            *map(workload.run_member, members),
        )
        results = await run_checks(workload, chats, maildir)
        for follower in followers:
            follower.cancel()
    return results


async def run_faults(directory: Path) -> dict[str, bool]:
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
        start(create_command_process(settings, directory, "scheduler"))
        apis = [start(ApiProcess(settings, directory)) for _ in range(2)]
        for api in apis:
            await api.wait_until_ready()
        processes = {
            "an API process": apis[0],
            "the worker": worker,
            "Redis": redis,
            "PostgreSQL": postgresql,
            "the SMTP server": smtp_server,
        }
        async with httpx.AsyncClient(timeout=30, trust_env=False) as http:
            client = RetryingClient(http, apis, Random(1))
            return await run_clients(settings, client, processes, maildir)


def main() -> None:
    directory = Path(tempfile.mkdtemp(prefix="forkroll-faults-"))
    results = asyncio.run(run_faults(directory))
    for description, has_passed in results.items():
        print("PASS" if has_passed else "FAIL", description)
    failure_count = list(results.values()).count(False)
    print(f"{len(results) - failure_count} passed, {failure_count} failed")
    if failure_count:
        sys.exit(f"The logs are in {directory}")
    shutil.rmtree(directory)


if __name__ == "__main__":
    main()
