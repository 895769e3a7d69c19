"""Clients that keep writing during the faults, and the record of what the server acknowledged."""

import asyncio
from dataclasses import dataclass
from itertools import count
from uuid import UUID, uuid4

import httpx

from harness.accounts import Account
from harness.chat_client import RetryingClient

WRITE_INTERVAL_SECONDS = 0.15
OUTBOX_INTERVAL_SECONDS = 1


@dataclass(frozen=True)
class Recipient:
    """An account that gets one mail, and one notification as the owner of `group_id`."""

    account: Account
    group_id: UUID


class Workload:
    def __init__(self, client: RetryingClient, group_id: UUID) -> None:
        self.client = client
        self.group_path = f"/groups/{group_id}"
        self.is_running = True
        self.client_message_ids: list[str] = []
        self.restaurant_names: list[str] = []
        self.recipients: list[Recipient] = []

    async def write_once(self, account: Account, path: str, body: object) -> None:
        """409 means that an attempt whose response was lost had succeeded."""
        response = await self.client.send_request(account, "POST", path, body)
        if response.status_code != httpx.codes.CONFLICT:
            response.raise_for_status()

    async def post_message(self, account: Account, path: str, **fields: str) -> None:
        client_message_id = str(uuid4())
        body = {"clientMessageId": client_message_id, **fields}
        response = await self.client.send_request(account, "POST", self.group_path + path, body)
        response.raise_for_status()
        self.client_message_ids.append(client_message_id)

    async def run_member(self, account: Account) -> None:
        for index in count():
            if not self.is_running:
                return
            name = f"Diner {account.id} {index}"
            await self.write_once(
                account, f"{self.group_path}/restaurants", {"place": {"name": name}}
            )
            self.restaurant_names.append(name)
            await self.post_message(account, "/picks")
            for _ in range(4):
                await asyncio.sleep(WRITE_INTERVAL_SECONDS)
                await self.post_message(account, "/messages", text="Ramen tonight?")

    async def run_outbox(self, recipients: list[Recipient], requesters: list[Account]) -> None:
        for recipient, requester in zip(recipients, requesters, strict=True):
            if not self.is_running:
                return
            body = {"email": recipient.account.email, "language": "en"}
            await self.write_once(requester, "/auth/forgot-password", body)
            await self.write_once(requester, f"/groups/{recipient.group_id}/join-request", {})
            self.recipients.append(recipient)
            await asyncio.sleep(OUTBOX_INTERVAL_SECONDS)
