"""Which users receive which events."""

import pytest

from tests.support.clients import fetch_error


@pytest.fixture
async def request_path(group, non_member):
    return await group.request_to_join(non_member)


@pytest.fixture
def record_events(server, group, owner, member, non_member):
    """Returns the event types that the owner, the member and a non-member get from an action."""

    async def record_events(action):
        sockets = [await server.connect_socket(user) for user in (owner, member, non_member)]
        await action
        return [[event["type"] for event in await socket.drain_events()] for socket in sockets]

    return record_events


async def test_message_event_equals_the_fetched_message(server, group, owner, member):
    socket = await server.connect_socket(owner)

    await group.send_photo(member)

    [event] = await socket.drain_events()
    assert event["message"] == (await group.list_messages(owner))[-1]


async def test_message_reaches_members_only(group, member, request_path, record_events):
    assert await record_events(group.send_text(member)) == [["message:new"], ["message:new"], []]


async def test_refused_write_sends_no_event(group, member, restaurant, record_events):
    duplicate_save = fetch_error(group.post_restaurant(member, restaurant["name"]))

    assert await record_events(duplicate_save) == [[], [], []]


async def test_new_request_reaches_the_owner_and_the_requester(group, non_member, record_events):
    events = await record_events(group.request_to_join(non_member))

    assert events == [["request:new"], [], ["request:new"]]


async def test_approval_reaches_everyone(owner, request_path, record_events):
    assert await record_events(owner.post(f"{request_path}/approve")) == [
        ["request:decided", "group:changed", "message:new"],
        ["group:changed", "message:new"],
        ["request:decided"],
    ]


async def test_removal_is_the_last_event_of_the_removed_member(group, owner, member, record_events):
    async def remove_and_send():
        await group.remove_member(member)
        await group.send_text(owner)

    assert (await record_events(remove_and_send()))[1] == ["member:removed"]


async def test_group_deletion_also_reaches_requesters(group, owner, request_path, record_events):
    assert await record_events(owner.delete(group.path)) == [["group:deleted"]] * 3


async def test_restaurant_removal_reaches_members(group, member, restaurant, record_events):
    events = await record_events(member.delete(group.build_restaurant_path(restaurant)))

    assert events == [["group:changed"], ["group:changed"], []]


async def test_vote_reaches_members(group, member, record_events):
    option_ids = await group.save_restaurants(member, 2)
    poll_path = await group.create_poll(member, option_ids)

    events = await record_events(member.put(f"{poll_path}/votes", restaurantIds=option_ids))

    assert events == [["group:changed"], ["group:changed"], []]


async def test_new_display_name_reaches_fellow_members(member, record_events):
    events = await record_events(member.patch("/account", displayName="健二"))

    assert events == [["group:changed"], ["group:changed", "account:changed"], []]


async def test_account_deletion_reaches_fellow_members(server, group, owner, member):
    socket = await server.connect_socket(owner)

    await member.delete_account()

    assert [event["type"] for event in await socket.drain_events()] == [
        "group:changed",
        "member:removed",
        "group:changed",
    ]
