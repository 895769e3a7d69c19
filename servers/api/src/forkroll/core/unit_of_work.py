"""A database transaction together with the events and jobs that follow its commit."""

import logging
from collections.abc import AsyncIterator, Callable, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from pydantic import BaseModel
from redis import RedisError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from forkroll.core.events import Envelope, publish_envelopes
from forkroll.core.jobs import Job
from forkroll.core.redis import RedisNamespace

logger = logging.getLogger(__name__)


class UnitOfWork:
    def __init__(
        self, session: AsyncSession, redis: RedisNamespace, request_job: Callable[[Job], None]
    ) -> None:
        self.session = session
        self.redis = redis
        self._request_job = request_job
        self._envelopes: list[Envelope] = []
        self._jobs: set[Job] = set()

    def add_event(self, user_ids: Iterable[UUID], event: BaseModel) -> None:
        self.add_envelope(Envelope(user_ids=list(user_ids), event_json=event.model_dump_json()))

    def add_envelope(self, envelope: Envelope) -> None:
        self._envelopes.append(envelope)

    def add_job(self, job: Job) -> None:
        self._jobs.add(job)

    async def commit(self) -> None:
        """Commits and returns the connection to the pool, then sends the events and jobs.

        Also call this before slow work, such as hashing a password, to free the connection.
        """
        await self.session.commit()
        envelopes, self._envelopes = self._envelopes, []
        while self._jobs:
            self._request_job(self._jobs.pop())
        try:
            await publish_envelopes(self.redis, envelopes)
        except RedisError:
            # The write succeeded. Clients refetch after they reconnect or on a heartbeat.
            logger.warning("Redis is unreachable; dropped %d events", len(envelopes))


@dataclass(frozen=True)
class UnitOfWorkFactory:
    engine: AsyncEngine
    redis: RedisNamespace
    request_job: Callable[[Job], None]

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[UnitOfWork]:
        """Commits when the block ends, or discards everything if it raises."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session:
            work = UnitOfWork(session, self.redis, self.request_job)
            yield work
            await work.commit()
