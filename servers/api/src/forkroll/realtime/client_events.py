"""Handles the events that one client sends. Each borrows a database connection only briefly."""

from uuid import UUID, uuid4

from forkroll.chat.presence import add_presence, remove_presence
from forkroll.chat.read_state import mark_chat_read
from forkroll.core.batching import Batcher
from forkroll.core.rate_limits import SOCKET_FRAMES_PER_SESSION, RateLimiter
from forkroll.core.unit_of_work import UnitOfWorkFactory
from forkroll.realtime.hub import Outbox
from forkroll.schemas.events import (
    ChatCloseEvent,
    ChatOpenEvent,
    ChatReadEvent,
    ClientEvent,
    PingEvent,
)


class ClientEventHandler:
    def __init__(
        self,
        work_factory: UnitOfWorkFactory,
        limiter: RateLimiter,
        heartbeat_batcher: Batcher[Outbox],
        outbox: Outbox,
    ) -> None:
        self._work_factory = work_factory
        self._limiter = limiter
        self._heartbeat_batcher = heartbeat_batcher
        self._outbox = outbox
        self._socket_id = uuid4()
        self._open_group_id: UUID | None = None

    async def handle_event(self, event: ClientEvent) -> None:
        # An idle socket's ping only joins a batch, which costs less than counting it.
        is_idle_ping = isinstance(event, PingEvent) and self._open_group_id is None
        if not is_idle_ping:
            await self._limiter.enforce_limit(SOCKET_FRAMES_PER_SESSION, self._outbox.session_id)
        match event:
            case PingEvent():
                await self._renew_presence()
                self._heartbeat_batcher.add_item(self._outbox)
            case ChatOpenEvent():
                await self.close_chat()
                await self._open_chat(event.group_id, event.sequence_number)
            case ChatReadEvent():
                await self._mark_read(event.group_id, event.sequence_number)
            case ChatCloseEvent():
                await self.close_chat()

    async def close_chat(self) -> None:
        group_id, self._open_group_id = self._open_group_id, None
        if group_id is not None:
            await remove_presence(
                self._work_factory.redis, group_id, self._outbox.user_id, self._socket_id
            )

    async def _open_chat(self, group_id: UUID, sequence_number: int | None) -> None:
        # Presence comes first, so that no message is both unread and unsilenced in between.
        self._open_group_id = group_id
        await self._renew_presence()
        is_member = await self._mark_read(group_id, sequence_number)
        if not is_member:
            await self.close_chat()

    async def _mark_read(self, group_id: UUID, sequence_number: int | None) -> bool:
        async with self._work_factory.begin() as work:
            return await mark_chat_read(work, self._outbox.user_id, group_id, sequence_number)

    async def _renew_presence(self) -> None:
        if self._open_group_id is not None:
            await add_presence(
                self._work_factory.redis, self._open_group_id, self._outbox.user_id, self._socket_id
            )
