import asyncio

import pytest

from forkroll.core.batching import Batcher
from harness.waiting import TIMEOUT_SECONDS


@pytest.fixture
def batches():
    return asyncio.Queue()


@pytest.fixture
async def batcher(batches):
    async def record_batch(items):
        batches.put_nowait(items)
        if "invalid" in items:
            raise ValueError

    batcher = Batcher(record_batch, min_interval_seconds=0)
    task = asyncio.create_task(batcher.run_forever())
    yield batcher
    task.cancel()


async def take_batch(batches):
    return await asyncio.wait_for(batches.get(), TIMEOUT_SECONDS)


async def test_burst_becomes_one_batch_of_distinct_items(batcher, batches):
    for item in ("mail", "push", "mail"):
        batcher.add_item(item)

    assert await take_batch(batches) == {"mail", "push"}


async def test_failed_batch_does_not_stop_later_ones(batcher, batches):
    batcher.add_item("invalid")
    await take_batch(batches)

    batcher.add_item("mail")

    assert await take_batch(batches) == {"mail"}
