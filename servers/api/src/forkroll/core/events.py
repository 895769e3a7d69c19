"""Publishes socket events to every API process through Redis."""

from collections.abc import Iterable
from uuid import UUID

from pydantic import BaseModel

from forkroll.core.redis import RedisNamespace


class Envelope(BaseModel):
    """An event and its recipients."""

    user_ids: list[UUID]
    session_id: UUID | None = None
    """If set, only the sockets of this session receive the event."""
    event_json: str
    is_final: bool = False
    """If true, the sockets close after the event."""


def build_event_channel(redis: RedisNamespace) -> str:
    return redis.build_key("events")


async def publish_envelopes(redis: RedisNamespace, envelopes: Iterable[Envelope]) -> None:
    channel = build_event_channel(redis)
    for envelope in envelopes:
        await redis.client.publish(channel, envelope.model_dump_json())
