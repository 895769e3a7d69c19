"""Which users have a group's chat on screen. An entry expires unless pings renew it."""

import time
from uuid import UUID

from forkroll.core.redis import RedisNamespace

PRESENCE_LIFETIME_SECONDS = 60


def build_presence_key(redis: RedisNamespace, group_id: UUID) -> str:
    """Names a sorted set of `user_id:socket_id` entries, scored by their expiry time."""
    return redis.build_key("presence", group_id)


async def add_presence(
    redis: RedisNamespace, group_id: UUID, user_id: UUID, socket_id: UUID
) -> None:
    key = build_presence_key(redis, group_id)
    now = time.time()
    async with redis.client.pipeline() as pipeline:
        pipeline.zremrangebyscore(key, "-inf", now)
        pipeline.zadd(key, {f"{user_id}:{socket_id}": now + PRESENCE_LIFETIME_SECONDS})
        pipeline.expire(key, PRESENCE_LIFETIME_SECONDS)
        await pipeline.execute()


async def remove_presence(
    redis: RedisNamespace, group_id: UUID, user_id: UUID, socket_id: UUID
) -> None:
    await redis.client.zrem(build_presence_key(redis, group_id), f"{user_id}:{socket_id}")


async def list_present_user_ids(redis: RedisNamespace, group_id: UUID) -> set[UUID]:
    key = build_presence_key(redis, group_id)
    entries = await redis.client.zrangebyscore(key, time.time(), "+inf")
    return {UUID(str(entry).partition(":")[0]) for entry in entries}
