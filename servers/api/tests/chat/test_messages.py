import asyncio

import pytest

from tests.support.clients import create_id, fetch_response, fetch_status, read_error


@pytest.mark.parametrize(
    ("text", "expected_status"), [("🍜" * 2000, 200), ("a" * 2001, 422), (" \n ", 422)]
)
async def test_text_has_1_to_2000_code_points(group, member, text, expected_status):
    assert await fetch_status(group.post_text(member, text)) == expected_status


async def test_text_is_stored_as_typed(group, owner, member):
    text = "<b>Ｒａｍｅｎ</b>\n\n  {sender} 100% 'ok'"

    await group.send_text(member, text)

    assert (await group.list_messages(owner))[-1]["text"] == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [("How about https://maps.app.goo.gl/4kQx7TzR2mWb ?", True), ("https://example.com", False)],
)
async def test_message_says_whether_it_has_a_map_link(group, member, text, expected):
    assert (await group.send_text(member, text))["hasMapLink"] is expected


async def test_retry_returns_the_original_message(group, member):
    client_message_id = create_id()

    messages = await asyncio.gather(
        *(group.send_text(member, "Ramen?", client_message_id) for _ in range(4))
    )

    assert messages == [messages[0]] * 4


async def test_retry_causes_no_second_event(server, group, owner, member):
    socket = await server.connect_socket(owner)
    client_message_id = create_id()

    for _ in range(2):
        await group.send_text(member, "Ramen?", client_message_id)

    assert len(await socket.drain_events("message:new")) == 1


async def test_retry_causes_no_second_push(server, group, owner, member):
    await owner.register_device()
    client_message_id = create_id()
    push_counts = []

    for _ in range(2):
        await group.send_text(member, "Ramen?", client_message_id)
        pushes = await server.deliver_pushes(owner)
        push_counts.append(sum(push.body == "Kenji: Ramen?" for push in pushes))

    assert push_counts == [1, 0]


async def test_client_message_id_is_scoped_to_its_sender(group, owner, member):
    client_message_id = create_id()
    await group.send_text(owner, "Ramen?", client_message_id)

    assert (await group.send_text(member, "Sushi?", client_message_id))["text"] == "Sushi?"


async def test_concurrent_messages_have_gapless_numbers_in_time_order(group, owner, member):
    await asyncio.gather(*(group.send_text(user) for user in [owner, member] * 15))

    messages = await group.list_messages(owner)

    assert [message["sequenceNumber"] for message in messages] == list(range(1, 32))
    assert len({message["createdAt"] for message in messages}) == 31


async def test_time_order_survives_a_clock_that_steps_back(server, group, member):
    await server.execute_sql(
        "UPDATE messages SET created_at = now() + interval '1 hour' WHERE group_id = :id",
        id=group.id,
    )

    message = await group.send_text(member)

    assert (await group.list_messages(member))[-1] == message


async def test_deleted_message_stays_without_its_text(group, owner, member):
    message = await group.send_text(member)

    await member.delete(f"{group.path}/messages/{message['id']}")

    assert (await group.list_messages(owner))[-1] == {**message, "text": None, "isDeleted": True}


async def test_pick_cannot_be_deleted(group, member, restaurant):
    message = await group.pick_restaurant(member)

    response = await fetch_response(member.delete(f"{group.path}/messages/{message['id']}"))

    assert read_error(response) == (403, "sender_required")
