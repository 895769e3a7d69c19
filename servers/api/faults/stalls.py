"""The responses to a burst of requests while a service is paused or a group is locked."""

import asyncio
from dataclasses import dataclass
from typing import Self
from uuid import UUID, uuid4

import httpx
import psycopg
from websockets.asyncio.client import connect

from faults.checks import MAX_RESPONSE_SECONDS
from faults.deployment import Deployment
from harness.accounts import Account, create_accounts, create_group
from harness.waiting import wait_until

# Three times the connection pool.
BURST_SIZE = 30
LOCK_GROUP = "SELECT FROM groups WHERE id = %s FOR UPDATE"
COUNT_LOCK_WAITERS = "SELECT count(*) FROM pg_locks WHERE NOT granted"


@dataclass(frozen=True)
class Member:
    """The only member of a group, with a builder for each request of the scenarios."""

    http: httpx.AsyncClient
    account: Account
    group_id: UUID

    @classmethod
    async def create(cls, deployment: Deployment) -> Self:
        [account] = await create_accounts(deployment.settings, 1)
        return cls(deployment.http, account, await create_group(deployment.settings, [account]))

    def build_read(self) -> httpx.Request:
        path = f"/groups/{self.group_id}/restaurants"
        return self.http.build_request("GET", path, headers=self.account.headers)

    def build_write(self, api_url: str = "") -> httpx.Request:
        url = f"{api_url}/groups/{self.group_id}/messages"
        body = {"text": "Ramen tonight?", "clientMessageId": str(uuid4())}
        return self.http.build_request("POST", url, json=body, headers=self.account.headers)

    def build_login(self) -> httpx.Request:
        body = {"email": self.account.email, "password": "a wrong password"}
        return self.http.build_request("POST", "/auth/login", json=body)

    def build_readiness_probe(self) -> httpx.Request:
        return self.http.build_request("GET", "/health/ready")


async def check_statuses(
    http: httpx.AsyncClient, subject: str, requests: list[httpx.Request], expected_status: int
) -> dict[str, bool]:
    """Sends `requests` at once. Each must get `expected_status` within the time limit."""
    try:
        async with asyncio.timeout(MAX_RESPONSE_SECONDS):
            responses = await asyncio.gather(*map(http.send, requests))
    except TimeoutError:
        return {f"{subject} took more than {MAX_RESPONSE_SECONDS} s": False}
    statuses = sorted({response.status_code for response in responses})
    seconds = max(response.elapsed.total_seconds() for response in responses)
    return {f"{subject} got {statuses} in {seconds:.1f} s": statuses == [expected_status]}


async def check_paused_postgresql(deployment: Deployment) -> dict[str, bool]:
    member = await Member.create(deployment)
    # The reads fill the pool, so that the pause meets open connections.
    await asyncio.gather(*(deployment.http.send(member.build_read()) for _ in range(BURST_SIZE)))
    builders = (member.build_read, member.build_write, member.build_readiness_probe)
    results = {}
    with deployment.postgresql.pause():
        for ordinal in ("first", "second"):
            requests = [build() for build in builders for _ in range(BURST_SIZE)]
            subject = f"with PostgreSQL paused, the {ordinal} burst of requests"
            results |= await check_statuses(deployment.http, subject, requests, 503)
    return results


async def check_paused_redis(deployment: Deployment) -> dict[str, bool]:
    member = await Member.create(deployment)
    http = deployment.http
    requests = [
        build() for build in (member.build_read, member.build_write) for _ in range(BURST_SIZE)
    ]
    async with connect(
        deployment.apis[0].socket_url, additional_headers=member.account.headers, proxy=None
    ) as socket:
        await socket.recv()
        with deployment.redis.pause():
            request_results, login_results, _ = await asyncio.gather(
                check_statuses(http, "with Redis paused, signed-in requests", requests, 200),
                check_statuses(http, "with Redis paused, a login", [member.build_login()], 503),
                asyncio.sleep(MAX_RESPONSE_SECONDS),
            )
            close_code = socket.close_code
            readiness_results = await check_statuses(
                http, "with Redis paused, readiness", [member.build_readiness_probe()], 503
            )
    socket_results = {
        f"with Redis paused, a socket's close code was {close_code}": close_code == 1013
    }
    return request_results | login_results | readiness_results | socket_results


async def check_locked_group(deployment: Deployment) -> dict[str, bool]:
    member, other_member = await Member.create(deployment), await Member.create(deployment)
    http = deployment.http
    writes = [member.build_write() for _ in range(BURST_SIZE)]
    async with await psycopg.AsyncConnection.connect(deployment.settings.database_url) as blocker:
        await blocker.execute(LOCK_GROUP, [member.group_id])
        write_results = asyncio.create_task(
            check_statuses(http, "writes to a locked group", writes, 503)
        )
        await asyncio.sleep(0.5)
        other_requests = [member.build_read(), other_member.build_write()]
        results = await check_statuses(http, "its reads and other writes", other_requests, 200)
        results["they did not wait for the locked group"] = not write_results.done()
        return await write_results | results


async def check_paused_api(deployment: Deployment) -> dict[str, bool]:
    """Pauses an API process at the moment that it gets a group's lock."""
    member = await Member.create(deployment)
    http = deployment.http
    async with await psycopg.AsyncConnection.connect(deployment.settings.database_url) as blocker:

        async def is_write_blocked() -> bool:
            return await (await blocker.execute(COUNT_LOCK_WAITERS)).fetchone() != (0,)

        await blocker.execute(LOCK_GROUP, [member.group_id])
        paused_write = asyncio.create_task(http.send(member.build_write(deployment.apis[1].url)))
        await wait_until(is_write_blocked)
        with deployment.apis[1].pause():
            await blocker.commit()
            await asyncio.sleep(MAX_RESPONSE_SECONDS)
            subject = "with the lock's holder paused, a write to another API process"
            results = await check_statuses(http, subject, [member.build_write()], 200)
    status = (await paused_write).status_code
    return results | {f"the paused write got {status}": status == 503}
