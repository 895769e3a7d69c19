import asyncio
from unittest.mock import Mock
from uuid import UUID, uuid4

import pytest
from fastapi import WebSocket

from forkroll.core.events import build_event_channel
from forkroll.realtime import router
from forkroll.realtime.hub import MAX_PENDING_EVENT_COUNT, MAX_SOCKETS_PER_USER, CloseCode, Outbox
from harness.waiting import wait_until
from tests.support.clients import fetch_status
from tests.support.sockets import SocketClient


async def open_socket(server, **options):
    return SocketClient(server, None, await server.open_connection(**options))


async def test_token_can_be_offered_as_a_subprotocol(server, owner):
    socket = await open_socket(server, subprotocols=["bearer", owner.access_token])

    assert (await socket.receive_event())["type"] == "heartbeat"


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
async def test_socket_without_a_valid_token_is_closed(server, headers):
    socket = await open_socket(server, additional_headers=headers)

    assert await socket.wait_for_close_code() == CloseCode.SESSION_EXPIRED


async def test_sign_out_closes_only_its_own_socket(server, owner):
    phone_socket = await server.connect_socket(owner)
    tablet_socket = await server.connect_socket(await server.create_second_device(owner))

    await owner.post("/auth/logout")

    assert await phone_socket.wait_for_close_code() == CloseCode.SESSION_EXPIRED
    assert await tablet_socket.drain_events() == []


async def test_ping_rechecks_the_session(server, owner):
    socket = await server.connect_socket(owner)
    await server.execute_sql("DELETE FROM user_sessions WHERE user_id = :id", id=owner.id)

    await socket.connection.send('{"type": "ping"}')

    assert await socket.wait_for_close_code() == CloseCode.SESSION_EXPIRED


async def test_heartbeat_reports_the_newest_message_of_each_group(server, group, owner):
    message = await group.send_text(owner)
    socket = await server.connect_socket(owner)

    [heartbeat] = await socket.send_event("ping")

    assert [(chat["groupId"], chat["lastSequenceNumber"]) for chat in heartbeat["chats"]] == [
        (group.id, message["sequenceNumber"])
    ]


@pytest.mark.parametrize(
    "frame",
    [
        "",
        "{",
        "[" * 2000,
        b"\xff\x00",
        '{"type": "dance"}',
        '{"type": "chat:open", "groupId": "\\ud800"}',
        f'{{"type": "chat:read", "groupId": "{uuid4()}", "sequenceNumber": {2**40}}}',
    ],
    ids=["empty", "cut", "nested", "binary", "unknown type", "surrogate", "huge number"],
)
async def test_malformed_frame_closes_the_socket(server, owner, frame):
    socket = await server.connect_socket(owner)

    await socket.connection.send(frame)

    assert await socket.wait_for_close_code() == CloseCode.MALFORMED_FRAME


async def test_oversized_frame_closes_the_socket(server, owner):
    socket = await server.connect_socket(owner)

    await socket.connection.send("x" * 5000)

    assert await socket.wait_for_close_code() == 1009


async def test_idle_socket_is_closed(server, owner, monkeypatch):
    monkeypatch.setattr(router, "IDLE_TIMEOUT_SECONDS", 0)

    socket = await open_socket(server, additional_headers=owner.headers)

    assert await socket.wait_for_close_code() == CloseCode.IDLE_TIMEOUT


async def test_socket_past_the_limit_replaces_the_oldest(server, owner):
    sockets = [await server.connect_socket(owner) for _ in range(MAX_SOCKETS_PER_USER + 1)]

    assert await sockets[0].wait_for_close_code() == CloseCode.LIMIT_EXCEEDED


async def test_rest_responds_with_more_sockets_than_database_connections(server, owner):
    for _ in range(server.settings.database_pool_size * 2):
        await server.connect_socket(await server.create_user())

    assert await fetch_status(owner.get("/groups")) == 200


async def test_outbox_of_a_slow_client_closes_instead_of_growing():
    outbox = Outbox(uuid4(), uuid4())

    for _ in range(MAX_PENDING_EVENT_COUNT + 1):
        outbox.add_frame("{}")

    assert await outbox.take_next() is CloseCode.TRY_AGAIN_LATER


async def test_socket_of_a_client_that_stops_reading_is_released(server, owner, monkeypatch):
    async def block_forever(socket, frame):
        await asyncio.Event().wait()

    async def is_closed():
        return outbox.is_closed

    async def is_released():
        return UUID(owner.id) not in outboxes_by_user_id

    socket = await server.connect_socket(owner)
    outboxes_by_user_id = server.app.state.socket_hub._outboxes_by_user_id
    [outbox] = outboxes_by_user_id[UUID(owner.id)]
    monkeypatch.setattr(router, "CLOSE_TIMEOUT_SECONDS", 0)
    # A send blocks in this way while the connection's write buffer is full.
    monkeypatch.setattr(WebSocket, "send_text", block_forever)

    await owner.post("/auth/logout")
    await wait_until(is_closed)
    await socket.connection.send('{"type": "ping"}')

    await wait_until(is_released)
    assert await socket.wait_for_close_code() is not None


async def test_send_after_the_close_frame_is_not_an_error():
    socket = Mock(WebSocket)
    socket.send_text.side_effect = RuntimeError("Unexpected ASGI message 'websocket.send'")
    outbox = Outbox(uuid4(), uuid4())
    outbox.add_frame("{}")

    await router.send_frames(socket, outbox)

    socket.close.assert_not_called()


async def test_session_revoked_before_registration_closes_the_socket(server, owner, monkeypatch):
    load_session_user = router.load_session_user

    async def load_then_sign_out(session, session_id):
        user = await load_session_user(session, session_id)
        await owner.post("/auth/logout")
        return user

    monkeypatch.setattr(router, "load_session_user", load_then_sign_out)

    socket = await open_socket(server, additional_headers=owner.headers)

    assert await socket.wait_for_close_code() == CloseCode.SESSION_EXPIRED


async def test_events_resume_after_an_invalid_envelope(server, group, owner):
    async def is_subscribed():
        return server.app.state.socket_hub.is_subscribed

    redis = server.dependencies.redis
    first_socket = await server.connect_socket(owner)

    await redis.client.publish(build_event_channel(redis), "{}")

    assert await first_socket.wait_for_close_code() == CloseCode.TRY_AGAIN_LATER
    await wait_until(is_subscribed)
    second_socket = await server.connect_socket(owner)
    await group.send_text(owner)
    assert len(await second_socket.drain_events("message:new")) == 1


async def test_non_member_learns_nothing_by_opening_a_chat(server, group, non_member):
    socket = await server.connect_socket(non_member)

    events = await socket.send_event("chat:open", groupId=group.id) + await socket.drain_events()

    assert events == [{"type": "heartbeat", "chats": []}]


async def test_simultaneous_pings_get_their_own_heartbeats(server, group, owner, non_member):
    sockets = [await server.connect_socket(user) for user in (owner, non_member)]

    replies = await asyncio.gather(*(socket.send_event("ping") for socket in sockets))

    assert [len(heartbeat["chats"]) for [heartbeat] in replies] == [1, 0]
