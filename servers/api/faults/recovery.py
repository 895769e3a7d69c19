"""Kills, and then pauses, each service in turn while clients write."""

import asyncio
from random import Random

from faults.checks import run_checks
from faults.deployment import Deployment
from faults.repeated_writes import RepeatedWrites
from faults.workload import Recipient, Workload
from harness.accounts import create_accounts, create_group
from harness.chat_client import ChatClient, RetryingClient

MEMBER_COUNT = 4
RECIPIENT_COUNT = 120
OUTAGE_SECONDS = 7
RECOVERY_SECONDS = 8


async def inject_faults(deployment: Deployment, workload: Workload) -> None:
    services = {
        "the worker": deployment.worker,
        "Redis": deployment.redis,
        "PostgreSQL": deployment.postgresql,
        "the SMTP server": deployment.smtp_server,
    }
    await asyncio.sleep(RECOVERY_SECONDS)
    for name, process in {"an API process": deployment.apis[0], **services}.items():
        print(f"Killing {name} for {OUTAGE_SECONDS} s", flush=True)
        process.kill()
        await asyncio.sleep(OUTAGE_SECONDS)
        process.start()
        await asyncio.sleep(RECOVERY_SECONDS)
    for name, process in services.items():
        print(f"Pausing {name} for {OUTAGE_SECONDS} s", flush=True)
        with process.pause():
            await asyncio.sleep(OUTAGE_SECONDS)
        await asyncio.sleep(RECOVERY_SECONDS)
    workload.is_running = False


async def check_recovery(deployment: Deployment) -> dict[str, bool]:
    settings = deployment.settings
    client = RetryingClient(deployment.http, deployment.apis, Random(1))
    members = await create_accounts(settings, MEMBER_COUNT)
    organizer, invitee = await create_accounts(settings, 2)
    requesters = await create_accounts(settings, RECIPIENT_COUNT)
    recipients = [
        Recipient(account, await create_group(settings, [account]))
        for account in await create_accounts(settings, RECIPIENT_COUNT)
    ]
    group_id = await create_group(settings, members)
    workload = Workload(client, group_id)
    repeated_writes = RepeatedWrites(
        client, await create_group(settings, [organizer, invitee]), organizer, invitee
    )
    chats = [ChatClient(client, member, group_id) for member in members]
    async with asyncio.TaskGroup() as tasks:
        followers = [tasks.create_task(chat.follow_chat_forever()) for chat in chats]
        await asyncio.gather(
            inject_faults(deployment, workload),
            workload.run_outbox(recipients, requesters),
            repeated_writes.run_writes(lambda: workload.is_running),
            *map(workload.run_member, members),
        )
        results = await run_checks(workload, chats, deployment.maildir)
        for follower in followers:
            follower.cancel()
    return results | await repeated_writes.check_plans() | await repeated_writes.check_imports()
