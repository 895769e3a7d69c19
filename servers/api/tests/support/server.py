"""Runs the API on a loopback port inside the test's event loop."""

import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

import httpx
from sqlalchemy import text
from websockets.asyncio.client import connect

from forkroll.accounts.models import User
from forkroll.accounts.passwords import hash_password
from forkroll.accounts.sessions import start_session
from forkroll.app import create_app
from forkroll.core.jobs import Job
from forkroll.core.serving import create_server
from forkroll.worker import run_job
from harness.waiting import TIMEOUT_SECONDS, wait_until
from tests.support.clients import PASSWORD, UserClient, raise_for_error_status
from tests.support.sockets import SocketClient


def create_email():
    return f"{uuid4().hex}@example.com"


class RunningServer:
    def __init__(self, app, http):
        self.app = app
        self.http = http
        self.settings = app.state.settings
        self.dependencies = app.state.dependencies
        self.work_factory = app.state.work_factory
        self.connections = []

    async def create_user(self, display_name="Yuna"):
        async with self.work_factory.begin() as work:
            user = User(
                email=create_email(),
                password_hash=await hash_password(PASSWORD),
                display_name=display_name,
                is_verified=True,
            )
            work.session.add(user)
            await work.session.flush()
            login = await start_session(work, self.settings, user)
        return UserClient(self, login.model_dump(mode="json"))

    async def log_in(self, email, password=PASSWORD):
        return await self.http.post("/auth/login", json={"email": email, "password": password})

    async def create_second_device(self, user):
        return UserClient(self, (await self.log_in(user.email)).json())

    async def open_connection(self, url=None, **options):
        url = url or self.http.base_url.copy_with(scheme="ws", path="/socket")
        connection = await connect(str(url), proxy=None, max_queue=None, **options)
        self.connections.append(connection)
        return connection

    async def connect_socket(self, user):
        connection = await self.open_connection(additional_headers=user.headers)
        socket = SocketClient(self, user, connection)
        await socket.receive_until("heartbeat")
        # An event of an earlier request can still be in transit from Redis.
        await socket.drain_events()
        return socket

    async def close_sockets(self):
        while self.connections:
            await self.connections.pop().close()

    async def run_job(self, job):
        await run_job(job, self.settings, self.dependencies, self.work_factory)

    async def execute_sql(self, statement, **parameters):
        async with self.dependencies.engine.begin() as connection:
            result = await connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else None

    async def deliver_mail(self, recipient):
        await self.run_job(Job.DELIVER_MAIL)
        return [mail for mail in self.dependencies.mailer.messages if mail["To"] == recipient]

    async def deliver_pushes(self, user):
        """Returns the notifications that this run of the job sent to `user`."""
        pushes = self.dependencies.push_gateway.pushes
        pushes.clear()
        await self.run_job(Job.DELIVER_NOTIFICATIONS)
        return [payload.notification for user_id, payload in pushes if user_id == user.id]


@asynccontextmanager
async def start_server(settings, dependencies):
    app = create_app(settings, dependencies)
    server = create_server(app, "127.0.0.1", 0)
    task = asyncio.create_task(server.serve())

    async def is_ready():
        return server.started and app.state.socket_hub.is_subscribed

    await wait_until(is_ready)
    port = server.servers[0].sockets[0].getsockname()[1]
    try:
        async with httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{port}",
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            event_hooks={"response": [raise_for_error_status]},
        ) as http:
            yield RunningServer(app, http)
    finally:
        server.should_exit = True
        await task
