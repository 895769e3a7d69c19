import asyncio

import pytest
from redis import RedisError

from forkroll.chat import presence
from harness.waiting import TIMEOUT_SECONDS, wait_until
from tests.support.locks import hold_locks


@pytest.fixture(autouse=True)
async def device_token(server, group, owner):
    await server.deliver_pushes(owner)
    return await owner.register_device()


async def deliver_bodies(server, user):
    return [notification.body for notification in await server.deliver_pushes(user)]


async def fetch_bodies(server, user):
    await server.deliver_pushes(user)
    notifications = await user.fetch_json("/notifications")
    return [item["body"] for item in notifications if not item["isWithdrawn"]]


async def test_push_reaches_only_the_devices_own_socket(server, group, owner, member):
    phone_socket = await server.connect_socket(owner)
    tablet_socket = await server.connect_socket(await server.create_second_device(owner))
    await group.send_text(member, "Ramen?")

    await server.deliver_pushes(owner)

    [event] = await phone_socket.drain_events("notification:new")
    assert event["notification"]["body"] == "Kenji: Ramen?"
    assert await tablet_socket.drain_events("notification:new") == []


async def test_push_is_sent_once(server, group, owner, member):
    await group.send_text(member)

    assert [len(await server.deliver_pushes(owner)) for _ in range(2)] == [1, 0]


async def test_push_is_sent_again_after_a_gateway_failure(
    server, group, owner, member, monkeypatch
):
    async def fail_to_send(user_id, payload):
        raise RedisError

    await group.send_text(member, "Ramen?")
    with monkeypatch.context() as patch:
        patch.setattr(server.dependencies.push_gateway, "send", fail_to_send)
        with pytest.raises(RedisError):
            await server.deliver_pushes(owner)

    assert await deliver_bodies(server, owner) == ["Kenji: Ramen?"]


@pytest.mark.parametrize(
    ("setting", "locale", "expected_body"),
    [
        ("system", "zh-Hant-TW", "Kenji 发来一张照片"),
        ("system", "fr-FR,ja_JP", "Kenjiさんが写真を送信しました"),
        ("system", "fr-FR", "Kenji sent a photo"),
        ("ja", "en-US", "Kenjiさんが写真を送信しました"),
    ],
)
async def test_push_is_in_the_users_language(
    server, group, owner, member, setting, locale, expected_body
):
    await owner.patch("/account", language=setting)
    await owner.register_device(locale=locale)

    await group.send_photo(member)

    assert await deliver_bodies(server, owner) == [expected_body]


async def test_newer_notification_replaces_the_older(server, group, owner, member):
    await group.send_text(member, "Ramen?")
    await server.deliver_pushes(owner)

    await group.send_text(member, "Sushi?")

    assert await fetch_bodies(server, owner) == ["Kenji: Sushi?"]


async def test_thirty_saves_cause_one_push(server, group, owner, member):
    await group.save_restaurants(member, 30)

    assert await deliver_bodies(server, owner) == ["Kenji saved Diner 29"]


async def test_own_later_message_does_not_hide_a_push(server, group, owner, member):
    await group.send_text(member, "Ramen?")
    await group.send_text(owner, "Sushi?")

    assert await deliver_bodies(server, owner) == ["Kenji: Ramen?"]


async def test_approval_causes_one_push_for_the_new_member(server, group, non_member):
    await non_member.register_device()

    await group.add_member(non_member)

    assert await deliver_bodies(server, non_member) == ["You're in! Your request was approved."]


async def test_acknowledged_notification_is_not_fetched(server, group, owner, member):
    await group.send_text(member)
    [notification] = await server.deliver_pushes(owner)

    await owner.post("/notifications/acknowledgements", notificationIds=[str(notification.id)])

    assert await fetch_bodies(server, owner) == []


async def test_late_acknowledgement_keeps_the_replacement(server, group, owner, member):
    await group.send_text(member, "Ramen?")
    [notification] = await server.deliver_pushes(owner)
    await group.send_text(member, "Sushi?")
    await server.deliver_pushes(owner)

    await owner.post("/notifications/acknowledgements", notificationIds=[str(notification.id)])

    assert await fetch_bodies(server, owner) == ["Kenji: Sushi?"]


async def test_notification_is_dropped_once_read(server, group, owner, member):
    await group.send_text(member)
    await server.deliver_pushes(owner)

    await (await server.connect_socket(owner)).send_event("chat:open", groupId=group.id)

    assert await fetch_bodies(server, owner) == []


async def test_notification_is_dropped_with_its_message(server, group, owner, member):
    message = await group.send_text(member)
    await server.deliver_pushes(owner)

    await member.delete(f"{group.path}/messages/{message['id']}")

    assert await fetch_bodies(server, owner) == []


async def test_notification_is_dropped_when_the_member_is_removed(server, group, owner, member):
    await member.register_device()
    await group.send_text(owner)
    await server.deliver_pushes(member)

    await group.remove_member(member)

    assert await fetch_bodies(server, member) == []


async def test_notification_is_dropped_when_its_request_is_cancelled(
    server, group, owner, non_member
):
    await group.request_to_join(non_member)
    await server.deliver_pushes(owner)

    await non_member.delete(f"{group.path}/join-request")

    assert await fetch_bodies(server, owner) == []


async def test_notification_expires(server, group, owner, member):
    await group.send_text(member)
    await server.deliver_pushes(owner)

    await server.execute_sql(
        "UPDATE device_notifications SET created_at = now() - interval '4 days'"
    )

    assert await fetch_bodies(server, owner) == []


async def test_deleted_group_sends_nothing(server, group, owner, member):
    await group.send_text(member)

    await owner.delete(group.path)

    assert await deliver_bodies(server, owner) == []


async def test_sign_out_in_progress_does_not_block_other_pushes(server, group, owner, member):
    await member.register_device()
    await group.send_text(owner)
    await group.send_text(member, "Ramen?")
    sign_out = "DELETE FROM user_sessions WHERE user_id = :id"

    async with hold_locks(server, sign_out, id=member.id), asyncio.timeout(TIMEOUT_SECONDS):
        assert await deliver_bodies(server, owner) == ["Kenji: Ramen?"]


async def test_sign_out_stops_pushes(server, group, owner, member):
    await owner.post("/auth/logout")

    await group.send_text(member)

    assert await deliver_bodies(server, owner) == []


async def test_token_moves_to_the_account_that_registers_it(
    server, group, owner, member, non_member, device_token
):
    await non_member.register_device(device_token)

    await group.send_text(member)

    assert await deliver_bodies(server, owner) == []


async def test_closing_the_chat_resumes_pushes(server, group, owner, member):
    socket = await server.connect_socket(owner)
    await socket.send_event("chat:open", groupId=group.id)
    await socket.send_event("chat:close")

    await group.send_text(member, "Ramen?")

    assert await deliver_bodies(server, owner) == ["Kenji: Ramen?"]


async def test_another_open_chat_does_not_silence_pushes(server, group, owner, member):
    other_group = await owner.create_group()
    socket = await server.connect_socket(owner)
    await socket.send_event("chat:open", groupId=group.id)
    await socket.send_event("chat:open", groupId=other_group.id)

    await group.send_text(member, "Ramen?")

    assert await deliver_bodies(server, owner) == ["Kenji: Ramen?"]


async def test_disconnecting_ends_presence(server, group, owner):
    async def is_chat_empty():
        return not await presence.list_present_user_ids(server.dependencies.redis, group.id)

    socket = await server.connect_socket(owner)
    await socket.send_event("chat:open", groupId=group.id)
    assert not await is_chat_empty()

    await socket.connection.close()

    await wait_until(is_chat_empty)


async def test_presence_expires_without_pings(server, group, owner, member, monkeypatch):
    monkeypatch.setattr(presence, "PRESENCE_LIFETIME_SECONDS", 0)
    await (await server.connect_socket(owner)).send_event("chat:open", groupId=group.id)

    await group.send_text(member, "Ramen?")

    assert await deliver_bodies(server, owner) == ["Kenji: Ramen?"]
