import asyncio

import pytest

from forkroll.groups import limits
from harness.cities import SHANGHAI_ID, TOKYO_ID
from tests.support.clients import (
    create_id,
    fetch_error,
    fetch_response,
    fetch_status,
    read_error,
    read_json,
)


async def test_new_user_has_no_groups(owner):
    assert await owner.fetch_json("/groups") == {"groups": [], "pendingGroups": []}


async def test_creator_becomes_the_owner(owner):
    group = read_json(await owner.post_group())

    assert (group["ownerId"], group["memberCount"]) == (owner.id, 1)


@pytest.mark.parametrize(
    ("name", "expected_status"),
    [("a", 422), (" a ", 422), ("麺麺", 201), ("🍜" * 40, 201), ("a" * 41, 422)],
)
async def test_name_has_2_to_40_code_points(owner, name, expected_status):
    assert await fetch_status(owner.post_group(name)) == expected_status


async def test_unknown_city_is_refused(owner):
    response = await fetch_response(owner.post_group(cityId=create_id()))

    assert read_error(response) == (404, "city_not_found")


async def test_concurrent_retries_create_one_group(owner):
    client_group_id = create_id()

    groups = await asyncio.gather(
        *(owner.create_group(clientGroupId=client_group_id) for _ in range(4))
    )

    [card] = (await owner.fetch_json("/groups"))["groups"]
    assert [group.id for group in groups] == [card["id"]] * 4


async def test_retry_applies_an_edited_name_and_city(owner):
    client_group_id = create_id()
    await owner.create_group("Lnuch", clientGroupId=client_group_id)

    await owner.create_group("Lunch", clientGroupId=client_group_id, cityId=SHANGHAI_ID)

    [card] = (await owner.fetch_json("/groups"))["groups"]
    assert (card["name"], card["city"]["id"]) == ("Lunch", SHANGHAI_ID)


async def test_retry_does_not_change_a_group_in_use(owner):
    client_group_id = create_id()
    group = await owner.create_group("Lunch", clientGroupId=client_group_id)
    await group.save_restaurant(owner, "Koharu")

    await owner.create_group("Dinner", clientGroupId=client_group_id, cityId=SHANGHAI_ID)

    [card] = (await owner.fetch_json("/groups"))["groups"]
    assert (card["name"], card["city"]["id"]) == ("Lunch", TOKYO_ID)


async def test_retry_succeeds_at_the_group_limit(owner, monkeypatch):
    monkeypatch.setattr(limits, "MAX_GROUPS_PER_USER", 1)
    client_group_id = create_id()
    await owner.create_group(clientGroupId=client_group_id)

    assert await fetch_status(owner.post_group(clientGroupId=client_group_id)) == 201


async def test_client_group_id_is_scoped_to_its_user(owner, non_member):
    client_group_id = create_id()

    groups = [
        await user.create_group(clientGroupId=client_group_id) for user in (owner, non_member)
    ]

    assert groups[0].id != groups[1].id


async def test_card_counts_members_and_saved_restaurants(group, owner, member, restaurant):
    await group.save_restaurants(owner, 2)
    await member.delete(group.build_restaurant_path(restaurant))

    card = await group.find_card(owner)

    assert (card["memberCount"], card["restaurantCount"]) == (2, 2)


async def test_each_card_has_its_own_latest_message(group, owner):
    other_group = await owner.create_group()
    messages = [
        await group.send_text(owner, "Ramen?"),
        await other_group.send_text(owner, "Sushi?"),
    ]

    cards = (await owner.fetch_json("/groups"))["groups"]

    assert [card["latestMessage"] for card in cards] == messages


async def test_rename_is_announced_in_the_chat(group, owner, member):
    await owner.patch(group.path, name="Saturday Soba")

    card = await group.find_card(member)
    assert card["name"] == card["latestMessage"]["text"] == "Saturday Soba"


async def test_transfer_makes_the_member_the_owner(group, owner, member):
    await owner.put(f"{group.path}/owner", userId=member.id)

    members = await owner.fetch_json(f"{group.path}/members")
    assert [(item["userId"], item["isOwner"]) for item in members] == [
        (member.id, True),
        (owner.id, False),
    ]


async def test_transfer_to_a_non_member_is_refused(group, owner, non_member):
    response = await fetch_response(owner.put(f"{group.path}/owner", userId=non_member.id))

    assert read_error(response) == (404, "member_not_found")


async def test_former_owner_can_leave(group, owner, member):
    await owner.put(f"{group.path}/owner", userId=member.id)

    await owner.delete(f"{group.path}/membership")

    assert await group.find_card(owner) is None


async def test_owner_cannot_remove_themselves(group, owner):
    response = await fetch_response(owner.delete(f"{group.path}/members/{owner.id}"))

    assert read_error(response) == (409, "owner_cannot_leave")


async def test_messages_of_a_removed_member_stay(group, owner, member):
    message = await group.send_text(member)

    await group.remove_member(member)

    assert message in await group.list_messages(owner)


@pytest.mark.parametrize(
    "table", ["restaurants", "messages", "join_requests", "memberships", "polls"]
)
async def test_deleting_a_group_deletes_its_rows(server, group, owner, table):
    await group.create_poll(owner, await group.save_restaurants(owner, 2))
    select_rows = f"SELECT 1 FROM {table} WHERE group_id = :id"
    assert await server.execute_sql(select_rows, id=group.id)

    await owner.delete(group.path)

    assert await server.execute_sql(select_rows, id=group.id) == []


async def test_group_limit_counts_pending_requests(group, non_member, monkeypatch):
    await group.request_to_join(non_member)
    monkeypatch.setattr(limits, "MAX_GROUPS_PER_USER", 1)

    response = await fetch_response(non_member.post_group())

    assert read_error(response) == (409, "group_limit_reached")


async def test_full_group_cannot_approve(group, owner, non_member, monkeypatch):
    request_path = await group.request_to_join(non_member)
    monkeypatch.setattr(limits, "MAX_MEMBERS_PER_GROUP", 2)

    assert await fetch_error(owner.post(f"{request_path}/approve")) == (409, "member_limit_reached")


async def test_pending_requests_are_limited(server, group, non_member, monkeypatch):
    await group.request_to_join(await server.create_user())
    monkeypatch.setattr(limits, "MAX_PENDING_REQUESTS_PER_GROUP", 1)

    response = await fetch_response(non_member.post(f"{group.path}/join-request"))

    assert read_error(response) == (409, "request_limit_reached")
