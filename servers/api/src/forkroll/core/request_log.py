"""Gives each request an id, and logs one line for it."""

import logging
import secrets
import time

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Logs the route's name instead of the URL, which can hold a token, a code or a query."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        # It stays bound after this call, for the log record of an unhandled exception.
        bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "route": getattr(scope.get("route"), "name", None),
                "status": status,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("request", extra={"fields": fields})
