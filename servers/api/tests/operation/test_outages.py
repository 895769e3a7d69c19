"""The API with one dependency unreachable. `npm run test:faults` kills real ones."""

from contextlib import asynccontextmanager
from dataclasses import replace

import httpx
import pytest

from forkroll.app import create_app
from forkroll.core.database import create_engine
from forkroll.core.redis import create_redis
from harness.processes import ApiProcess, find_free_port
from tests.support.clients import create_id, fetch_error, fetch_response, fetch_status, read_error
from tests.support.sockets import SocketClient


@asynccontextmanager
async def open_client(server, user, **replacements):
    app = create_app(server.settings, replace(server.dependencies, **replacements))
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(
        transport=transport, base_url="http://forkroll.example", headers=user.headers
    ) as client:
        yield client


@pytest.fixture
async def without_database(server, owner):
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/forkroll"
    engine = create_engine(server.settings.model_copy(update={"database_url": database_url}))
    async with open_client(server, owner, engine=engine) as client:
        yield client


@pytest.fixture
async def without_redis(server, owner):
    redis_url = f"redis://127.0.0.1:{find_free_port()}"
    redis = create_redis(server.settings.model_copy(update={"redis_url": redis_url}))
    async with open_client(server, owner, redis=redis) as client:
        yield client


async def test_healthy_server_is_ready(server):
    assert await fetch_status(server.http.get("/health/ready")) == 204


async def test_server_without_its_database_is_live_but_not_ready(without_database):
    responses = [await without_database.get(f"/health/{probe}") for probe in ("live", "ready")]

    assert [response.status_code for response in responses] == [204, 503]


async def test_request_without_the_database_is_unavailable(without_database):
    assert await fetch_error(without_database.get("/groups")) == (503, "service_unavailable")


async def test_message_is_stored_without_redis(without_redis, group, member):
    body = {"text": "Ramen?", "clientMessageId": create_id()}

    response = await without_redis.post(f"{group.path}/messages", json=body)

    assert response.json() == (await group.list_messages(member))[-1]


async def test_login_is_refused_while_it_cannot_be_rate_limited(without_redis, owner):
    response = await fetch_response(
        without_redis.post("/auth/login", json={"email": owner.email, "password": "x"})
    )

    assert read_error(response) == (503, "service_unavailable")


async def test_shutdown_tells_sockets_to_reconnect(server, owner, tmp_path):
    with ApiProcess(server.settings, tmp_path) as api:
        await api.wait_until_ready()
        connection = await server.open_connection(api.socket_url, additional_headers=owner.headers)
        socket = SocketClient(server, owner, connection)
        await socket.receive_until("heartbeat")

        api.process.terminate()

        assert await socket.wait_for_close_code() == 1012
