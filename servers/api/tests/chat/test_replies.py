import pytest

from tests.support.clients import create_id, fetch_error, read_json


@pytest.fixture
async def original(group, owner):
    return await group.send_text(owner, "Which exit?")


async def send_reply(group, user, original, client_message_id=None):
    body = {"replyToId": original["id"], "clientMessageId": client_message_id or create_id()}
    return read_json(await user.post(f"{group.path}/messages", text="West", **body))


async def test_reply_quotes_the_original(group, owner, member, original):
    reply = await send_reply(group, member, original)

    assert reply["quote"] == {
        "sequenceNumber": original["sequenceNumber"],
        "senderId": owner.id,
        "senderName": "Mei",
        "kind": "text",
        "text": "Which exit?",
        "isDeleted": False,
    }


async def test_retry_returns_the_same_reply(group, member, original):
    client_message_id = create_id()
    reply = await send_reply(group, member, original, client_message_id)

    assert await send_reply(group, member, original, client_message_id) == reply


async def test_quote_of_a_long_text_is_cut(group, member):
    original = await group.send_text(member, "麺" * 2000)

    assert (await send_reply(group, member, original))["quote"]["text"] == "麺" * 200


async def test_feed_erases_the_quotes_of_a_deleted_original(group, owner, member, original):
    await send_reply(group, member, original)
    revision = (await group.find_card(member))["revision"]

    await owner.delete(f"{group.path}/messages/{original['id']}")

    response = await member.get(f"{group.path}/changes", after=revision)
    assert len(response.json()["entities"]["messages"]["updated"]) == 2
    assert "Which exit?" not in response.text


async def test_reply_to_a_deleted_original_is_sent(group, owner, member, original):
    await owner.delete(f"{group.path}/messages/{original['id']}")

    quote = (await send_reply(group, member, original))["quote"]

    assert (quote["text"], quote["isDeleted"]) == (None, True)


async def test_notification_omits_the_quote(server, group, owner, member, original):
    await owner.register_device()
    await send_reply(group, member, original)

    await server.deliver_pushes(owner)

    notifications = await owner.fetch_json("/notifications")
    assert [item["body"] for item in notifications if item["channel"] == "messages"] == [
        "Kenji: West"
    ]


async def test_original_from_another_group_is_not_found(group, member):
    original = await (await member.create_group()).send_text(member)

    assert await fetch_error(send_reply(group, member, original)) == (404, "message_not_found")
