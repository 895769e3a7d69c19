"""Merges a burst of requests into batches, off the request path."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from typing import Generic, TypeVar

logger = logging.getLogger(__name__)

Item = TypeVar("Item")


class Batcher(Generic[Item]):
    """Passes the distinct items added since the last batch to `handle_batch`."""

    def __init__(
        self, handle_batch: Callable[[set[Item]], Awaitable[None]], min_interval_seconds: float
    ) -> None:
        self._handle_batch = handle_batch
        self._min_interval_seconds = min_interval_seconds
        self._items: set[Item] = set()
        self._has_items = asyncio.Event()

    def add_item(self, item: Item) -> None:
        self._items.add(item)
        self._has_items.set()

    async def run_forever(self) -> None:
        while True:
            await self._has_items.wait()
            self._has_items.clear()
            items, self._items = self._items, set()
            try:
                await self._handle_batch(items)
            except Exception:
                # If this task ended, the process would stay ready and handle no later batch.
                logger.exception("A batch of %d items failed", len(items))
            await asyncio.sleep(self._min_interval_seconds)
