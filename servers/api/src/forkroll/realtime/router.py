"""The WebSocket endpoint."""

import asyncio
from contextlib import suppress
from typing import cast

from fastapi import APIRouter, HTTPException, WebSocket, WebSocketDisconnect
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import TypeAdapter, ValidationError
from redis import RedisError

from forkroll.accounts.authentication import decode_session_id, load_session_user
from forkroll.core.batching import Batcher
from forkroll.core.error_handlers import OUTAGE_ERRORS
from forkroll.core.errors import RateLimitedError, UnauthorizedError
from forkroll.core.injection import AppSettings, Limiter, WorkFactory
from forkroll.realtime.client_events import ClientEventHandler
from forkroll.realtime.hub import CloseCode, Outbox, SocketHub
from forkroll.schemas.events import ClientEvent, SocketFrames

router = APIRouter(tags=["realtime"])

BEARER_SUBPROTOCOL = "bearer"
IDLE_TIMEOUT_SECONDS = 70
CLOSE_TIMEOUT_SECONDS = 5
CLIENT_EVENT_ADAPTER: TypeAdapter[ClientEvent] = TypeAdapter(ClientEvent)


def read_handshake_token(socket: WebSocket) -> tuple[str, str | None]:
    """Returns the access token and the subprotocol to accept.

    A client that cannot set headers offers the subprotocols `bearer` and the token instead.
    """
    offered = socket.headers.get("sec-websocket-protocol", "").replace(" ", "").split(",")
    if offered[0] == BEARER_SUBPROTOCOL:
        return offered[-1], BEARER_SUBPROTOCOL
    return get_authorization_scheme_param(socket.headers.get("authorization"))[1], None


async def send_frames(socket: WebSocket, outbox: Outbox) -> None:
    # Uvicorn raises RuntimeError between its own close frame and the end of the connection.
    with suppress(WebSocketDisconnect, RuntimeError):
        while isinstance(item := await outbox.take_next(), str):
            await socket.send_text(item)
        await socket.close(item)


async def receive_frames(
    socket: WebSocket, outbox: Outbox, handler: ClientEventHandler
) -> CloseCode | None:
    """Returns the code with which to close the socket, or None if the client disconnected."""
    try:
        while True:
            async with asyncio.timeout(IDLE_TIMEOUT_SECONDS):
                frame = await socket.receive()
            if frame["type"] == "websocket.disconnect":
                return None
            if outbox.is_closed:
                return CloseCode.TRY_AGAIN_LATER
            await handler.handle_event(CLIENT_EVENT_ADAPTER.validate_json(frame.get("text") or ""))
    except ValidationError:
        return CloseCode.MALFORMED_FRAME
    except RateLimitedError:
        return CloseCode.LIMIT_EXCEEDED
    except OUTAGE_ERRORS:
        return CloseCode.TRY_AGAIN_LATER
    except TimeoutError:
        return CloseCode.IDLE_TIMEOUT


@router.websocket("/socket")
async def serve_socket(
    socket: WebSocket, settings: AppSettings, work_factory: WorkFactory, limiter: Limiter
) -> None:
    access_token, subprotocol = read_handshake_token(socket)
    # A refusal before the handshake completes would reach the client without its close code.
    await socket.accept(subprotocol)
    try:
        session_id = decode_session_id(settings.secret_key, access_token)
        async with work_factory.begin() as work:
            user = await load_session_user(work.session, session_id)
    except (UnauthorizedError, *OUTAGE_ERRORS) as error:
        is_expired = isinstance(error, UnauthorizedError)
        with suppress(WebSocketDisconnect):
            await socket.close(
                CloseCode.SESSION_EXPIRED if is_expired else CloseCode.TRY_AGAIN_LATER
            )
        return

    hub = cast(SocketHub, socket.app.state.socket_hub)
    heartbeat_batcher = cast(Batcher[Outbox], socket.app.state.heartbeat_batcher)
    outbox = Outbox(user.id, user.session_id)
    handler = ClientEventHandler(work_factory, limiter, heartbeat_batcher, outbox)
    hub.add_outbox(outbox)
    heartbeat_batcher.add_item(outbox)
    try:
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(send_frames(socket, outbox))
            if close_code := await receive_frames(socket, outbox, handler):
                outbox.close(close_code)
                # A send never returns if the client has stopped reading.
                await asyncio.wait([sender], timeout=CLOSE_TIMEOUT_SECONDS)
            sender.cancel()
    finally:
        hub.remove_outbox(outbox)
        with suppress(RedisError):
            await handler.close_chat()


@router.get("/socket", status_code=101, responses={"1XX": {"model": SocketFrames}})
async def open_socket() -> None:
    """Upgrades to a WebSocket. Send the bearer token in the handshake, never in the URL.

    Close codes: 1013 retry later, 4400 malformed frame, 4401 session expired, 4408 idle timeout,
    4429 too many frames or sockets.
    """
    raise HTTPException(426, "This route needs a WebSocket upgrade", {"Upgrade": "websocket"})
