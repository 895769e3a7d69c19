"""Makes the writes to one row wait in memory, where they hold no database connection."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import exc

from forkroll.core.errors import ErrorCode, UnavailableError


class WriteQueue:
    """Admits writes in order of arrival, one at a time."""

    def __init__(self) -> None:
        self._lock = asyncio.Lock()
        self._failure_count = 0
        self.waiting_count = 0

    @asynccontextmanager
    async def admit_write(self) -> AsyncIterator[None]:
        """If the database fails a write, the waiting ones fail too, without each timing out."""
        initial_failure_count = self._failure_count
        self.waiting_count += 1
        try:
            await self._lock.acquire()
        finally:
            self.waiting_count -= 1
        try:
            if self._failure_count != initial_failure_count:
                raise UnavailableError(
                    ErrorCode.SERVICE_UNAVAILABLE, "The database failed an earlier queued write"
                )
            yield
        except (exc.OperationalError, exc.TimeoutError):
            self._failure_count += 1
            raise
        finally:
            self._lock.release()
