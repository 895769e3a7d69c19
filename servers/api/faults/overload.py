"""How much one group's burst of writes or uploads slows everyone else."""

import asyncio
import statistics
import time
from collections.abc import Awaitable, Callable
from contextlib import AsyncExitStack
from io import BytesIO
from uuid import uuid4

from PIL import Image

from benchmarks.http_client import open_http_connection
from faults.deployment import Deployment
from forkroll.accounts.passwords import hash_password
from forkroll.groups.limits import MAX_MEMBERS_PER_GROUP
from forkroll.photos.images import MAX_UPLOAD_SIDE_PIXELS
from harness.accounts import create_accounts, create_group

WRITE_ROUND_COUNT = 9
MAX_READ_SLOWDOWN = 3
UPLOAD_ROUND_COUNT = 3
UPLOAD_COUNT = 8
MAX_LOGIN_SLOWDOWN = 1.5
MAX_MEMORY_MEGABYTES = 700
MEMORY_SAMPLE_INTERVAL_SECONDS = 0.25
IDLE_SECONDS = 2
PASSWORD = "correct horse battery"

Operation = Callable[[], Awaitable[object]]


async def measure_mean_seconds(operation: Operation, load: Awaitable[object]) -> float:
    """Repeats `operation` until `load` completes."""
    load_task = asyncio.ensure_future(load)
    start_time = time.perf_counter()
    operation_count = 0
    while not load_task.done():
        await operation()
        operation_count += 1
    await load_task
    return (time.perf_counter() - start_time) / operation_count


async def check_slowdown(
    subject: str, operation: Operation, run_load: Operation, round_count: int, max_ratio: float
) -> dict[str, bool]:
    """Alternates rounds with and without the load, and compares the median ratio."""
    await operation()
    ratios = []
    for _ in range(round_count):
        idle_seconds = await measure_mean_seconds(operation, asyncio.sleep(IDLE_SECONDS))
        ratios.append(await measure_mean_seconds(operation, run_load()) / idle_seconds)
    ratio = statistics.median(ratios)
    spread = f"{min(ratios):.1f} to {max(ratios):.1f} in {round_count} rounds"
    return {f"{subject} took {ratio:.1f} times as long ({spread})": ratio <= max_ratio}


async def check_busy_group(deployment: Deployment) -> dict[str, bool]:
    settings, port = deployment.settings, deployment.apis[0].port
    reader, *members = await create_accounts(settings, 1 + MAX_MEMBERS_PER_GROUP)
    read_path = f"/groups/{await create_group(settings, [reader])}/messages"
    write_path = f"/groups/{await create_group(settings, members)}/messages"
    async with AsyncExitStack() as stack:
        read_connection, *write_connections = [
            await stack.enter_async_context(open_http_connection(port, account.headers))
            for account in (reader, *members)
        ]

        async def post_messages() -> None:
            await asyncio.gather(
                *(
                    connection.send_request(
                        "POST", write_path, {"text": "Ramen?", "clientMessageId": str(uuid4())}
                    )
                    for connection in write_connections
                )
            )

        return await check_slowdown(
            f"while {len(members)} members posted at once, another group's read",
            lambda: read_connection.send_request("GET", read_path),
            post_messages,
            WRITE_ROUND_COUNT,
            MAX_READ_SLOWDOWN,
        )


def encode_largest_photo() -> bytes:
    """A progressive JPEG without chroma subsampling needs the most memory to decode."""
    output = BytesIO()
    image = Image.new("RGB", (MAX_UPLOAD_SIDE_PIXELS, MAX_UPLOAD_SIDE_PIXELS), "orange")
    image.save(output, "JPEG", progressive=True, subsampling=0)
    return output.getvalue()


async def check_large_uploads(deployment: Deployment) -> dict[str, bool]:
    settings, http = deployment.settings, deployment.http
    [account] = await create_accounts(settings, 1, await hash_password(PASSWORD))
    upload_path = f"/groups/{await create_group(settings, [account])}/photos"
    files = {"file": ("photo.jpg", encode_largest_photo(), "image/jpeg")}
    memory_megabytes = []

    async def log_in() -> None:
        body = {"email": account.email, "password": PASSWORD}
        (await http.post("/auth/login", json=body)).raise_for_status()

    async def upload_photo() -> None:
        (await http.post(upload_path, files=files, headers=account.headers)).raise_for_status()

    async def upload_photos() -> None:
        uploads = asyncio.gather(*(upload_photo() for _ in range(UPLOAD_COUNT)))
        while not uploads.done():
            kibibytes = await asyncio.to_thread(deployment.apis[0].read_rss_kibibytes)
            memory_megabytes.append(kibibytes * 1024 // 1_000_000)
            await asyncio.sleep(MEMORY_SAMPLE_INTERVAL_SECONDS)
        await uploads

    subject = f"during {UPLOAD_COUNT} uploads of the largest photo, a login"
    results = await check_slowdown(
        subject, log_in, upload_photos, UPLOAD_ROUND_COUNT, MAX_LOGIN_SLOWDOWN
    )
    peak = max(memory_megabytes)
    return results | {f"the API's memory peaked at {peak} MB": peak < MAX_MEMORY_MEGABYTES}
