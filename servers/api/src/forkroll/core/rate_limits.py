"""Fixed-window rate limits, counted in Redis."""

import hashlib
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from forkroll.core.errors import ErrorCode, RateLimitedError
from forkroll.core.redis import RedisNamespace

MINUTE_SECONDS = 60
HOUR_SECONDS = 3600
DAY_SECONDS = 24 * HOUR_SECONDS

# Returns the count of the current window and the seconds until that window ends.
COUNT_SCRIPT = """
local count = redis.call('INCR', KEYS[1])
if count == 1 then redis.call('EXPIRE', KEYS[1], ARGV[1]) end
return {count, redis.call('TTL', KEYS[1])}
"""
# DECR would create an expired counter again, with no expiry.
REFUND_SCRIPT = "if redis.call('EXISTS', KEYS[1]) == 1 then redis.call('DECR', KEYS[1]) end"


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window_seconds: int


REQUESTS_PER_USER = RateLimit("requests", 1200, MINUTE_SECONDS)
SOCKET_FRAMES_PER_SESSION = RateLimit("socket-frames", 1200, MINUTE_SECONDS)
# Bounds the CPU time of one client address to about one core.
LOGINS_PER_CLIENT = RateLimit("logins", 1000, 5 * MINUTE_SECONDS)
FAILED_LOGINS_PER_CLIENT = RateLimit("client-failures", 100, 5 * MINUTE_SECONDS)
FAILED_LOGINS_PER_CLIENT_AND_EMAIL = RateLimit("client-email-failures", 15, 5 * MINUTE_SECONDS)
FAILED_LOGINS_PER_EMAIL = RateLimit("email-failures", 200, HOUR_SECONDS)
FAILED_PASSWORD_CHECKS_PER_USER = RateLimit("password-failures", 10, 5 * MINUTE_SECONDS)
PASSWORD_CHANGES_PER_USER = RateLimit("password-changes", 20, HOUR_SECONDS)
EXPORTS_PER_USER = RateLimit("exports", 10, HOUR_SECONDS)
MAILS_PER_CLIENT = RateLimit("client-mails", 60, HOUR_SECONDS)
MAILS_PER_EMAIL = RateLimit("email-mails", 5, 15 * MINUTE_SECONDS)
NOTIFICATION_MAILS_PER_USER_AND_CHANNEL = RateLimit("notification-mails", 5, DAY_SECONDS)
REPORTS_PER_USER = RateLimit("reports", 20, HOUR_SECONDS)
INVITE_LOOKUPS_PER_USER = RateLimit("invite-lookups", 30, 10 * MINUTE_SECONDS)
FAILED_INVITE_PAGES_PER_CLIENT = RateLimit("invite-page-failures", 30, 10 * MINUTE_SECONDS)
GUEST_PAGES_PER_CLIENT = RateLimit("guest-pages", 300, MINUTE_SECONDS)
GUEST_ANSWERS_PER_CLIENT = RateLimit("client-guest-answers", 60, 10 * MINUTE_SECONDS)
GUEST_ANSWERS_PER_LINK = RateLimit("link-guest-answers", 120, 10 * MINUTE_SECONDS)
JOIN_REQUESTS_PER_USER = RateLimit("join-requests", 20, HOUR_SECONDS)
LINK_LOOKUPS_PER_USER = RateLimit("link-lookups", 60, MINUTE_SECONDS)
IMPORTS_PER_USER = RateLimit("imports", 30, 10 * MINUTE_SECONDS)
UPLOADS_PER_USER = RateLimit("uploads", 100, 10 * MINUTE_SECONDS)


class RateLimiter:
    def __init__(self, redis: RedisNamespace, multiplier: int) -> None:
        self._redis = redis
        self._multiplier = multiplier
        self._count_script = redis.client.register_script(COUNT_SCRIPT)
        self._refund_script = redis.client.register_script(REFUND_SCRIPT)

    def _build_key(self, name: str, subject: object) -> str:
        # The digest keeps email and IP addresses out of Redis.
        subject_digest = hashlib.sha256(str(subject).encode()).hexdigest()
        return self._redis.build_key("rate-limit", name, subject_digest)

    def _refuse_excess(self, limit: RateLimit, count: int, remaining_seconds: int) -> None:
        max_count = limit.max_count * self._multiplier
        if count > max_count:
            raise RateLimitedError(
                ErrorCode.RATE_LIMITED,
                f"The {limit.name} limit is {max_count} per {limit.window_seconds} seconds",
                retry_after_seconds=max(remaining_seconds, 1),
            )

    async def enforce_limit(self, limit: RateLimit, subject: object) -> None:
        """Counts one use by `subject`, and raises `RateLimitedError` past the limit."""
        key = self._build_key(limit.name, subject)
        count, remaining_seconds = await self._count_script([key], [limit.window_seconds])
        self._refuse_excess(limit, count, remaining_seconds)

    async def check_limit(self, limit: RateLimit, subject: object) -> None:
        """Raises `RateLimitedError` if `subject` has no use left, and counts nothing."""
        key = self._build_key(limit.name, subject)
        if count := await self._redis.client.get(key):
            self._refuse_excess(limit, int(count) + 1, await self._redis.client.ttl(key))

    @asynccontextmanager
    async def limit_failures(self, limit: RateLimit, subject: object) -> AsyncIterator[None]:
        """Counts a block that raises. A running block counts too, to limit parallel attempts."""
        await self.enforce_limit(limit, subject)
        yield
        await self._refund_script([self._build_key(limit.name, subject)])

    async def add_exemption(self, limit: RateLimit, subject: object, seconds: int) -> None:
        await self._redis.client.set(self._build_key(f"{limit.name}-exempt", subject), 1, seconds)

    async def has_exemption(self, limit: RateLimit, subject: object) -> bool:
        key = self._build_key(f"{limit.name}-exempt", subject)
        return bool(await self._redis.client.exists(key))
