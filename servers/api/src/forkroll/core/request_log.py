"""Gives each request an id, logs one line for it, and records its metrics."""

import logging
import secrets
import time

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

from forkroll.core.request_metrics import OPEN_SOCKET_COUNT, record_request

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Logs the route's name instead of the URL, which can hold a token, a code or a query."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            await self._handle_request(scope, receive, send)
        elif scope["type"] == "websocket":
            with OPEN_SOCKET_COUNT.track_inprogress():
                await self._app(scope, receive, send)
        else:
            await self._app(scope, receive, send)

    async def _handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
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
            route_name = getattr(scope.get("route"), "name", None)
            duration_seconds = time.perf_counter() - start_time
            record_request(route_name, status, duration_seconds)
            fields = {
                "route": route_name,
                "status": status,
                "duration_ms": round(duration_seconds * 1000, 1),
            }
            logger.info("request", extra={"fields": fields})
