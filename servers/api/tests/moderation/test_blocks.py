import pytest

from forkroll.moderation import blocking
from tests.support.clients import create_id, fetch_error
from tests.support.plans import post_plan


async def block_user(blocker, user):
    await blocker.put(f"/account/blocks/{user.id}")


@pytest.fixture
async def blocker(server, group, owner, member):
    """The owner, who has a device and has blocked `member`."""
    await server.deliver_pushes(owner)
    await owner.register_device()
    await block_user(owner, member)
    return owner


async def test_repeated_block_is_listed_once(blocker, member):
    await block_user(blocker, member)

    assert await blocker.fetch_json("/account/blocks") == [
        {"userId": member.id, "displayName": "Kenji"}
    ]
    assert (await blocker.fetch_json("/account"))["blockedUserIds"] == [member.id]


async def test_blocked_user_causes_no_notification(server, group, blocker, member):
    await group.send_text(member)
    await group.send_photo(member)
    await post_plan(group, member)

    assert await server.deliver_pushes(blocker) == []


async def test_blocked_users_messages_are_not_unread(group, blocker, member):
    await group.send_text(member)

    assert (await group.find_card(blocker))["unreadCount"] == 0


async def test_blocked_users_messages_are_unread_for_others(group, blocker, member, non_member):
    await group.add_member(non_member)

    await group.send_text(member)

    assert (await group.find_card(non_member))["unreadCount"] == 1


async def test_blocked_users_reply_and_mention_cause_no_notification(
    server, group, blocker, member
):
    message = await group.send_text(blocker)

    await member.post(
        f"{group.path}/messages",
        text="@Mei hello",
        replyToId=message["id"],
        clientMessageId=create_id(),
    )

    assert await server.deliver_pushes(blocker) == []


async def test_other_members_are_still_notified(server, group, blocker, member, non_member):
    await group.add_member(non_member)
    await non_member.register_device()
    await server.deliver_pushes(non_member)

    await group.send_text(member, "Hello")

    assert [push.body for push in await server.deliver_pushes(non_member)] == ["Kenji: Hello"]


async def test_block_hides_a_notification_that_is_still_waiting(server, group, owner, member):
    await owner.register_device()
    await group.send_text(member)
    await server.deliver_pushes(owner)

    await block_user(owner, member)

    assert [item for item in await owner.fetch_json("/notifications") if item["body"]] == []


async def test_deleted_message_is_not_replaced_by_a_blocked_one(
    server, group, blocker, member, non_member
):
    await group.add_member(non_member)
    await group.send_text(member, "Blocked text")
    message = await group.send_text(non_member)
    await server.deliver_pushes(blocker)

    await non_member.delete(f"{group.path}/messages/{message['id']}")

    assert [push.is_withdrawn for push in await server.deliver_pushes(blocker)] == [True]


async def test_unblocking_restores_notifications(server, group, blocker, member):
    await blocker.delete(f"/account/blocks/{member.id}")

    await group.send_text(member, "Hello")

    assert [push.body for push in await server.deliver_pushes(blocker)] == ["Kenji: Hello"]


async def test_block_hides_no_review(group, owner, member, restaurant):
    path = group.build_restaurant_path(restaurant)
    await member.put(f"{path}/review", rating=1, comment="Cold")
    reviews = await owner.fetch_json(f"{path}/reviews")

    await block_user(owner, member)

    assert await owner.fetch_json(f"{path}/reviews") == reviews


async def test_blocked_user_cannot_ask_to_join_an_owned_group(group, owner, non_member):
    await block_user(owner, non_member)

    request = non_member.post(f"{group.path}/join-request")

    assert await fetch_error(request) == (403, "request_not_allowed")


async def test_block_by_a_member_does_not_reveal_their_membership(group, member, non_member):
    await block_user(member, non_member)

    assert (await non_member.post(f"{group.path}/join-request")).status_code == 204


async def test_block_rejects_a_pending_request(group, owner, non_member):
    await group.request_to_join(non_member)

    await block_user(owner, non_member)

    assert await owner.fetch_json(f"{group.path}/join-requests") == []


async def test_blocked_user_gets_no_event(server, group, owner, member):
    socket = await server.connect_socket(member)

    await block_user(owner, member)

    assert await socket.drain_events() == []


async def test_only_another_user_can_be_blocked(owner):
    for user_id in (owner.id, create_id()):
        request = owner.put(f"/account/blocks/{user_id}")
        assert await fetch_error(request) == (404, "member_not_found")


async def test_block_past_the_limit_is_refused(monkeypatch, blocker, non_member):
    monkeypatch.setattr(blocking, "MAX_BLOCK_COUNT", 1)

    assert await fetch_error(block_user(blocker, non_member)) == (409, "block_limit_reached")


async def test_deleted_account_does_not_count_toward_the_limit(
    monkeypatch, blocker, member, non_member
):
    monkeypatch.setattr(blocking, "MAX_BLOCK_COUNT", 1)
    await member.delete_account()

    await block_user(blocker, non_member)

    assert (await blocker.fetch_json("/account"))["blockedUserIds"] == [non_member.id]
