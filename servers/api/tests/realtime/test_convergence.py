"""Eight members send at once over two API processes, with disconnects and repeated requests."""

import asyncio
from random import Random
from types import SimpleNamespace

import httpx
import pytest

from harness.accounts import create_accounts, create_group
from harness.chat_client import ChatClient, RetryingClient
from harness.processes import ApiProcess
from tests.support.clients import create_id

# Different counts give each member a different unread count, all below the cap of 100.
SEND_COUNTS = range(8, 16)


async def send_messages(client, chat, group_id, count):
    texts = [create_id() for _ in range(count)]
    for text in texts:
        body = {"text": text, "clientMessageId": text}
        attempts = [
            client.send_request(chat.account, "POST", f"/groups/{group_id}/messages", body)
            for _ in range(client.random.choice([1, 1, 2, 3]))
        ]
        for response in await asyncio.gather(*attempts):
            response.raise_for_status()
        if client.random.random() < 0.3:
            chat.drop_connection()
    return texts


async def run_chat(client, accounts, group_id):
    chats = [ChatClient(client, account, group_id) for account in accounts]
    async with asyncio.TaskGroup() as tasks:
        followers = [tasks.create_task(chat.follow_chat_forever()) for chat in chats]
        texts_by_sender = await asyncio.gather(
            *(
                send_messages(client, chat, group_id, count)
                for chat, count in zip(chats, SEND_COUNTS, strict=True)
            )
        )
        for chat, follower in zip(chats, followers, strict=True):
            await chat.wait_for_message_count(sum(SEND_COUNTS))
            follower.cancel()
    listings = [await client.send_request(account, "GET", "/groups") for account in accounts]
    return SimpleNamespace(
        chats=chats,
        sent_texts=[text for texts in texts_by_sender for text in texts],
        unread_counts=[listing.json()["groups"][0]["unreadCount"] for listing in listings],
    )


@pytest.fixture(scope="module")
async def result(settings, tmp_path_factory):
    accounts = await create_accounts(settings, len(SEND_COUNTS))
    group_id = await create_group(settings, accounts)
    log_directory = tmp_path_factory.mktemp("logs")
    with (
        ApiProcess(settings, log_directory) as first,
        ApiProcess(settings, log_directory) as second,
    ):
        await first.wait_until_ready()
        await second.wait_until_ready()
        async with httpx.AsyncClient(timeout=60, trust_env=False) as http:
            client = RetryingClient(http, [first, second], Random(1))
            return await run_chat(client, accounts, group_id)


def test_every_client_has_each_message_once(result):
    for chat in result.chats:
        assert sorted(message["text"] for message in chat.messages) == sorted(result.sent_texts)


def test_every_client_has_the_same_order(result):
    assert [chat.messages for chat in result.chats] == [result.chats[0].messages] * 8


def test_every_client_has_the_right_unread_count(result):
    assert result.unread_counts == [sum(SEND_COUNTS) - count for count in SEND_COUNTS]
