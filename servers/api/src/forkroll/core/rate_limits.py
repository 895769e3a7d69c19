"""Fixed-window rate limits, counted in Redis."""

import hashlib
from dataclasses import dataclass

from forkroll.core.errors import ErrorCode, RateLimitedError
from forkroll.core.redis import RedisNamespace

MINUTE_SECONDS = 60
HOUR_SECONDS = 3600

# Returns the count of the current window and the seconds until that window ends.
COUNT_SCRIPT = """
local count = redis.call('INCR', KEYS[1])
if count == 1 then redis.call('EXPIRE', KEYS[1], ARGV[1]) end
return {count, redis.call('TTL', KEYS[1])}
"""


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window_seconds: int


REQUESTS_PER_USER = RateLimit("requests", 1200, MINUTE_SECONDS)
SOCKET_FRAMES_PER_SESSION = RateLimit("socket-frames", 1200, MINUTE_SECONDS)
PASSWORD_HASHES_PER_CLIENT = RateLimit("password-hashes", 100, 5 * MINUTE_SECONDS)
LOGINS_PER_CLIENT_AND_EMAIL = RateLimit("client-logins", 15, 5 * MINUTE_SECONDS)
LOGINS_PER_EMAIL = RateLimit("email-logins", 200, HOUR_SECONDS)
PASSWORD_CHECKS_PER_USER = RateLimit("password-checks", 10, 5 * MINUTE_SECONDS)
MAILS_PER_CLIENT = RateLimit("client-mails", 60, HOUR_SECONDS)
MAILS_PER_EMAIL = RateLimit("email-mails", 5, 15 * MINUTE_SECONDS)
INVITE_LOOKUPS_PER_USER = RateLimit("invite-lookups", 30, 10 * MINUTE_SECONDS)
JOIN_REQUESTS_PER_USER = RateLimit("join-requests", 20, HOUR_SECONDS)
LINK_LOOKUPS_PER_USER = RateLimit("link-lookups", 60, MINUTE_SECONDS)
UPLOADS_PER_USER = RateLimit("uploads", 100, 10 * MINUTE_SECONDS)


class RateLimiter:
    def __init__(self, redis: RedisNamespace, multiplier: int) -> None:
        self._redis = redis
        self._multiplier = multiplier
        self._count_script = redis.client.register_script(COUNT_SCRIPT)

    async def enforce_limit(self, limit: RateLimit, subject: object) -> None:
        """Counts one use by `subject`, and raises `RateLimitedError` past the limit."""
        # The digest keeps email and IP addresses out of Redis.
        subject_digest = hashlib.sha256(str(subject).encode()).hexdigest()
        key = self._redis.build_key("rate-limit", limit.name, subject_digest)
        count, remaining_seconds = await self._count_script([key], [limit.window_seconds])
        max_count = limit.max_count * self._multiplier
        if count > max_count:
            raise RateLimitedError(
                ErrorCode.RATE_LIMITED,
                f"The {limit.name} limit is {max_count} per {limit.window_seconds} seconds",
                retry_after_seconds=max(remaining_seconds, 1),
            )
