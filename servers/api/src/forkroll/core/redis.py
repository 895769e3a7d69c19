"""The Redis client and the prefix that lets deployments share a Redis server."""

from dataclasses import dataclass

from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from forkroll.config import Settings

TIMEOUT_SECONDS = 2


@dataclass(frozen=True)
class RedisNamespace:
    client: Redis
    prefix: str

    def build_key(self, *parts: object) -> str:
        return ":".join(map(str, (self.prefix, *parts)))


def create_redis(settings: Settings) -> RedisNamespace:
    pool = BlockingConnectionPool.from_url(
        settings.redis_url,
        timeout=TIMEOUT_SECONDS,
        socket_timeout=TIMEOUT_SECONDS,
        socket_connect_timeout=TIMEOUT_SECONDS,
        # One retry replaces a pooled connection that a Redis restart closed.
        retry=Retry(NoBackoff(), retries=1),
        decode_responses=True,
    )
    return RedisNamespace(Redis.from_pool(pool), settings.redis_key_prefix)
