"""Polls for a condition."""

import asyncio
from collections.abc import Awaitable, Callable

import httpx

from harness.addresses import LOOPBACK_HOST

TIMEOUT_SECONDS = 120


async def wait_until(
    predicate: Callable[[], Awaitable[bool]], interval_seconds: float = 0.01
) -> None:
    """Raises `TimeoutError` if `predicate` is still false after `TIMEOUT_SECONDS`."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await predicate():  # noqa: ASYNC110
            await asyncio.sleep(interval_seconds)


async def wait_for_url(url: str) -> None:
    async def is_available() -> bool:
        try:
            return (await http.get(url)).is_success
        except httpx.TransportError:
            return False

    async with httpx.AsyncClient(trust_env=False) as http:
        await wait_until(is_available, interval_seconds=0.2)


async def wait_for_port(port: int) -> None:
    async def is_listening() -> bool:
        try:
            _, writer = await asyncio.open_connection(LOOPBACK_HOST, port)
        except ConnectionError:
            return False
        writer.close()
        return True

    await wait_until(is_listening, interval_seconds=0.05)
