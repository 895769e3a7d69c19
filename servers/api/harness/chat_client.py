"""A member's device that follows the app's recovery protocol over unreliable API processes."""

import asyncio
import json
from contextlib import suppress
from random import Random
from typing import Any
from uuid import UUID

import httpx
from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import WebSocketException

from harness.accounts import Account
from harness.processes import ApiProcess
from harness.waiting import TIMEOUT_SECONDS, wait_until

RETRY_DELAY_SECONDS = 0.2
PING_INTERVAL_SECONDS = 2


class RetryingClient:
    """Sends each attempt to a random API process, and repeats it until the outage ends."""

    def __init__(self, http: httpx.AsyncClient, apis: list[ApiProcess], random: Random) -> None:
        self.http = http
        self.apis = apis
        self.random = random
        self.responses: list[httpx.Response] = []

    async def send_request(
        self, account: Account, method: str, path: str, body: object = None
    ) -> httpx.Response:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                url = self.random.choice(self.apis).url + path
                with suppress(httpx.NetworkError, httpx.RemoteProtocolError):
                    response = await self.http.request(
                        method, url, json=body, headers=account.headers
                    )
                    self.responses.append(response)
                    if response.status_code != httpx.codes.SERVICE_UNAVAILABLE:
                        return response
                await asyncio.sleep(RETRY_DELAY_SECONDS)


class ChatClient:
    def __init__(self, client: RetryingClient, account: Account, group_id: UUID) -> None:
        self.account = account
        self.messages: list[dict[str, Any]] = []
        self._client = client
        self._path = f"/groups/{group_id}/messages"
        self._socket: ClientConnection | None = None

    def drop_connection(self) -> None:
        if self._socket is not None:
            self._socket.transport.abort()

    async def follow_chat_forever(self) -> None:
        while True:
            url = self._client.random.choice(self._client.apis).socket_url
            with suppress(OSError, WebSocketException):
                async with connect(
                    url, additional_headers=self.account.headers, proxy=None
                ) as socket:
                    self._socket = socket
                    await self._receive_events(socket)
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def wait_for_message_count(self, count: int) -> None:
        async def has_every_message() -> bool:
            return len(self.messages) >= count

        await wait_until(has_every_message)

    async def _receive_events(self, socket: ClientConnection) -> None:
        while True:
            try:
                # On Python 3.11, `wait_for` drops a cancellation that coincides with a frame.
                async with asyncio.timeout(PING_INTERVAL_SECONDS):
                    event = json.loads(await socket.recv())
            except TimeoutError:
                await socket.send('{"type": "ping"}')
                continue
            if event["type"] == "heartbeat":
                [chat] = event["chats"]
                await self._fetch_through(chat["lastSequenceNumber"])
            elif event["type"] == "message:new":
                sequence_number = event["message"]["sequenceNumber"]
                if sequence_number == len(self.messages) + 1:
                    self.messages.append(event["message"])
                await self._fetch_through(sequence_number)

    async def _fetch_through(self, sequence_number: int) -> None:
        while len(self.messages) < sequence_number:
            path = f"{self._path}/newer?after={len(self.messages)}"
            response = await self._client.send_request(self.account, "GET", path)
            self.messages.extend(response.raise_for_status().json()["messages"])
