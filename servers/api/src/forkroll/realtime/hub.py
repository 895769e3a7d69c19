"""Routes events from Redis to the sockets of this process."""

import asyncio
import logging
from collections import deque
from enum import IntEnum
from typing import Any
from uuid import UUID

from redis import RedisError
from redis.asyncio.client import PubSub

from forkroll.core.events import Envelope, build_event_channel
from forkroll.core.redis import RedisNamespace

logger = logging.getLogger(__name__)

MAX_PENDING_EVENT_COUNT = 1000
MAX_SOCKETS_PER_USER = 10
RESUBSCRIBE_DELAY_SECONDS = 1
SUBSCRIPTION_PING_INTERVAL_SECONDS = 2


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    MALFORMED_FRAME = 4400
    SESSION_EXPIRED = 4401
    IDLE_TIMEOUT = 4408
    LIMIT_EXCEEDED = 4429


class Outbox:
    """The frames that wait for one socket, so that a slow client delays nobody else."""

    def __init__(self, user_id: UUID, session_id: UUID) -> None:
        self.user_id = user_id
        self.session_id = session_id
        self._frames: deque[str] = deque()
        self._close_code: CloseCode | None = None
        self._has_update = asyncio.Event()

    @property
    def is_closed(self) -> bool:
        return self._close_code is not None

    def add_frame(self, frame: str) -> None:
        if self.is_closed:
            return
        if len(self._frames) >= MAX_PENDING_EVENT_COUNT:
            # The client fetches what it missed when it reconnects.
            self._frames.clear()
            self.close(CloseCode.TRY_AGAIN_LATER)
        else:
            self._frames.append(frame)
            self._has_update.set()

    def close(self, code: CloseCode) -> None:
        self._close_code = self._close_code or code
        self._has_update.set()

    async def take_next(self) -> str | CloseCode:
        """Returns the next frame or, after the last one, the close code."""
        while not self._frames:
            if self._close_code is not None:
                return self._close_code
            self._has_update.clear()
            await self._has_update.wait()
        return self._frames.popleft()


async def receive_message(subscription: PubSub) -> dict[str, Any]:
    """Returns the next message. An idle connection is pinged, so that message can be the pong."""
    message = await subscription.get_message(timeout=SUBSCRIPTION_PING_INTERVAL_SECONDS)
    if message is None:
        await subscription.ping()
        message = await subscription.get_message(timeout=SUBSCRIPTION_PING_INTERVAL_SECONDS)
    if message is None:
        raise RedisError("Redis did not answer a ping")
    return dict(message)


class SocketHub:
    def __init__(self, redis: RedisNamespace) -> None:
        self._redis = redis
        self._outboxes_by_user_id: dict[UUID, list[Outbox]] = {}
        self.is_subscribed = False

    def add_outbox(self, outbox: Outbox) -> None:
        outboxes = self._outboxes_by_user_id.setdefault(outbox.user_id, [])
        outboxes.append(outbox)
        if not self.is_subscribed:
            outbox.close(CloseCode.TRY_AGAIN_LATER)
        # The oldest sockets are the most likely to belong to connections that have already dropped.
        for old_outbox in outboxes[:-MAX_SOCKETS_PER_USER]:
            old_outbox.close(CloseCode.LIMIT_EXCEEDED)

    def remove_outbox(self, outbox: Outbox) -> None:
        outboxes = self._outboxes_by_user_id[outbox.user_id]
        outboxes.remove(outbox)
        if not outboxes:
            del self._outboxes_by_user_id[outbox.user_id]

    def route_envelope(self, envelope: Envelope) -> None:
        for user_id in envelope.user_ids:
            for outbox in self._outboxes_by_user_id.get(user_id, ()):
                if envelope.session_id in (None, outbox.session_id):
                    outbox.add_frame(envelope.event_json)
                    if envelope.is_final:
                        outbox.close(CloseCode.SESSION_EXPIRED)

    async def forward_events_forever(self) -> None:
        while True:
            try:
                await self._forward_events()
            except RedisError as error:
                logger.warning("The event subscription failed: %s", type(error).__name__)
            except Exception:
                # If this task ended, the process would stay ready and deliver no event.
                logger.exception("Event forwarding failed")
            self._close_sockets()
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _close_sockets(self) -> None:
        """Makes clients reconnect and refetch, because they may have missed events."""
        self.is_subscribed = False
        for outboxes in self._outboxes_by_user_id.values():
            for outbox in outboxes:
                outbox.close(CloseCode.TRY_AGAIN_LATER)

    async def _forward_events(self) -> None:
        """Raises `RedisError` if the connection fails, or if Redis does not answer a ping."""
        async with self._redis.client.pubsub() as subscription:
            await subscription.subscribe(build_event_channel(self._redis))
            while True:
                message = await receive_message(subscription)
                if message["type"] == "message":
                    self.route_envelope(Envelope.model_validate_json(message["data"]))
                elif message["type"] == "subscribe":
                    # redis-py also subscribes again by itself, after it has lost the connection.
                    self._close_sockets()
                    self.is_subscribed = True
