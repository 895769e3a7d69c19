"""What a device is sent when the subject of its notification is deleted or settled."""

import pytest

WITHDRAWN = None


@pytest.fixture(autouse=True)
async def device_token(server, group, owner):
    await server.deliver_pushes(owner)
    return await owner.register_device()


@pytest.fixture
def receive_bodies(server):
    """Fetches and acknowledges, as a device does."""

    async def receive_bodies(user):
        await server.deliver_pushes(user)
        notifications = await user.fetch_json("/notifications")
        ids = [notification["id"] for notification in notifications]
        await user.post("/notifications/acknowledgements", notificationIds=ids)
        return [WITHDRAWN if item["isWithdrawn"] else item["body"] for item in notifications]

    return receive_bodies


async def delete_message(group, sender, message):
    await sender.delete(f"{group.path}/messages/{message['id']}")


async def test_deleted_message_is_withdrawn(group, owner, member, receive_bodies):
    message = await group.send_text(member, "Secret")
    await receive_bodies(owner)

    await delete_message(group, member, message)

    assert await receive_bodies(owner) == [WITHDRAWN]


async def test_earlier_unread_message_replaces_a_deleted_one(group, owner, member, receive_bodies):
    await group.send_text(member, "dinner at 7")

    await delete_message(group, member, await group.send_text(member, "typo"))

    assert await receive_bodies(owner) == ["Kenji: dinner at 7"]


async def test_read_message_does_not_replace_a_deleted_one(
    server, group, owner, member, receive_bodies
):
    message = await group.send_text(member, "dinner at 7")
    socket = await server.connect_socket(owner)
    await socket.send_event("chat:read", groupId=group.id, sequenceNumber=message["sequenceNumber"])

    await delete_message(group, member, await group.send_text(member, "typo"))

    assert await receive_bodies(owner) == [WITHDRAWN]


async def test_deleting_an_earlier_message_keeps_the_later_notification(
    group, owner, member, receive_bodies
):
    message = await group.send_text(member, "typo")
    await group.send_text(member, "dinner at 7")
    await receive_bodies(owner)

    await delete_message(group, member, message)

    assert await receive_bodies(owner) == []


async def test_undone_import_is_withdrawn(group, owner, member, receive_bodies):
    await group.send_text(member, "dinner at 7")
    result = await group.import_rows(member, [{"place": {"name": "Soba Hana"}}])
    await receive_bodies(owner)

    await member.delete(f"{group.path}/imports/{result['importId']}")

    assert await receive_bodies(owner) == [WITHDRAWN]


async def test_cancelled_request_is_withdrawn(group, owner, non_member, receive_bodies):
    await group.request_to_join(non_member)
    await receive_bodies(owner)

    await non_member.delete(f"{group.path}/join-request")

    assert await receive_bodies(owner) == [WITHDRAWN]


async def test_request_of_a_deleted_account_is_withdrawn(group, owner, non_member, receive_bodies):
    await group.request_to_join(non_member)
    await receive_bodies(owner)

    await non_member.delete_account()

    assert await receive_bodies(owner) == [WITHDRAWN]


async def test_pending_request_replaces_a_cancelled_one(
    server, group, owner, non_member, receive_bodies
):
    await group.request_to_join(await server.create_user())
    first_bodies = await receive_bodies(owner)
    await group.request_to_join(non_member)
    await receive_bodies(owner)

    await non_member.delete(f"{group.path}/join-request")

    assert await receive_bodies(owner) == first_bodies


async def test_new_request_withdraws_the_earlier_rejection(
    group, owner, non_member, receive_bodies
):
    await non_member.register_device()
    await owner.post(f"{await group.request_to_join(non_member)}/reject")
    await receive_bodies(non_member)

    await group.request_to_join(non_member)

    assert await receive_bodies(non_member) == [WITHDRAWN]
