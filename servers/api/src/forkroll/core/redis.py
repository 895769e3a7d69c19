"""The Redis client and the prefix that lets deployments share a Redis server."""

from dataclasses import dataclass
from typing import Any

from redis import exceptions
from redis.asyncio import BlockingConnectionPool, Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from forkroll.config import Settings
from forkroll.core.circuit_breaker import CircuitBreaker

TIMEOUT_SECONDS = 2


class CircuitBreakingRedis(Redis):
    """A request keeps its database connection during a command, so timeouts must be rare."""

    def __init__(self, **options: Any) -> None:
        super().__init__(**options)
        self._breaker = CircuitBreaker(exceptions.TimeoutError)

    async def execute_command(self, *args: Any, **options: Any) -> Any:
        with self._breaker.guard_call():
            return await super().execute_command(*args, **options)  # type: ignore[no-untyped-call]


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
        retry=Retry(NoBackoff(), retries=1, supported_errors=(exceptions.ConnectionError,)),
        decode_responses=True,
    )
    return RedisNamespace(CircuitBreakingRedis.from_pool(pool), settings.redis_key_prefix)
