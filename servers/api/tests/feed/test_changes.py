import pytest

from forkroll.feed import service


@pytest.fixture
def record_changes(group, owner):
    """Returns the owner's changes from just before an action."""

    async def record_changes(action):
        revision = (await group.find_card(owner))["revision"]
        await action
        return await owner.fetch_json(f"{group.path}/changes", after=revision)

    return record_changes


async def test_unchanged_group_has_no_entities(group, owner, restaurant, record_changes):
    changes = await record_changes(owner.get("/groups"))

    assert not any(changes["entities"].values())


async def test_edit_returns_only_that_restaurant(group, member, restaurant, record_changes):
    await group.save_restaurants(member, 3)

    changes = await record_changes(
        member.patch(group.build_restaurant_path(restaurant), name="Forno Grande")
    )

    assert [item["name"] for item in changes["entities"]["restaurants"]["updated"]] == [
        "Forno Grande"
    ]


async def test_deleted_message_has_no_text(group, member, record_changes):
    message = await group.send_text(member, "Secret")

    changes = await record_changes(member.delete(f"{group.path}/messages/{message['id']}"))

    assert "Secret" not in str(changes)
    assert changes["entities"]["messages"]["updated"][0]["isDeleted"]


async def test_deleted_message_is_not_unread(group, owner, member):
    unread_count = (await group.find_card(owner))["unreadCount"]
    message = await group.send_text(member)

    await member.delete(f"{group.path}/messages/{message['id']}")

    assert (await group.find_card(owner))["unreadCount"] == unread_count


async def test_deleted_account_of_a_former_member_is_a_change(group, member, record_changes):
    await group.remove_member(member)

    changes = await record_changes(member.delete_account())

    assert changes["entities"]["users"]["removedIds"] == [member.id]


async def test_name_of_a_member_who_left_is_a_change(group, member, record_changes):
    await group.send_text(member)
    await member.delete(f"{group.path}/membership")

    changes = await record_changes(member.patch("/account", displayName="Sora"))

    assert changes["entities"]["users"]["updated"] == [{"id": member.id, "displayName": "Sora"}]


async def test_name_of_a_requester_is_no_change(group, non_member, record_changes):
    await group.request_to_join(non_member)

    changes = await record_changes(non_member.patch("/account", displayName="Sora"))

    assert changes["entities"]["users"] is None


@pytest.mark.parametrize(("path", "body"), [("review", {"rating": 4}), ("note", {"text": "Yuzu"})])
async def test_private_write_takes_no_revision(group, owner, member, restaurant, path, body):
    revision = (await group.find_card(owner))["revision"]

    await member.put(f"{group.build_restaurant_path(restaurant)}/{path}", **body)

    assert (await group.find_card(owner))["revision"] == revision


async def test_departure_does_not_reveal_a_veto(group, owner, member, record_changes):
    option_ids = await group.save_restaurants(owner, 2)
    poll_paths = [await group.create_poll(owner, option_ids) for _ in range(2)]
    await member.put(f"{poll_paths[0]}/veto", restaurantId=option_ids[0])

    changes = await record_changes(member.delete_account())

    assert len(changes["entities"]["polls"]["updated"]) == len(poll_paths)


async def test_each_changed_poll_has_its_own_options_and_ballots(group, owner, member):
    first_id, second_id, third_id = await group.save_restaurants(owner, 3)
    poll_paths = [
        await group.create_poll(owner, option_ids)
        for option_ids in ([first_id, second_id], [third_id, second_id, first_id])
    ]
    await owner.put(f"{poll_paths[0]}/votes", restaurantIds=[first_id])
    await owner.put(f"{poll_paths[1]}/veto", restaurantId=first_id)
    await member.put(f"{poll_paths[1]}/votes", restaurantIds=[second_id, third_id])

    changes = await owner.fetch_json(f"{group.path}/changes", after=0)

    polls = sorted(changes["entities"]["polls"]["updated"], key=lambda poll: len(poll["options"]))
    assert polls == [await owner.fetch_json(path) for path in poll_paths]


async def test_client_that_is_too_far_behind_must_reload(group, owner, record_changes, monkeypatch):
    monkeypatch.setattr(service, "MAX_CHANGE_COUNT", 3)

    assert (await record_changes(group.save_restaurants(owner, 2)))["entities"] is None


async def test_client_that_is_ahead_must_reload(group, owner):
    assert (await owner.fetch_json(f"{group.path}/changes", after=1000))["entities"] is None


async def test_opening_a_chat_reads_only_up_to_the_shown_message(server, group, owner, member):
    shown = await group.send_text(member)
    await group.send_text(member)
    socket = await server.connect_socket(owner)

    await socket.send_event("chat:open", groupId=group.id, sequenceNumber=shown["sequenceNumber"])

    assert (await group.find_card(owner))["unreadCount"] == 1


async def test_changed_restaurant_equals_its_item_in_the_list(group, owner, member, record_changes):
    changes = await record_changes(
        group.save_restaurant(member, "こはる", area="渋谷", tags=["date"])
    )

    assert changes["entities"]["restaurants"]["updated"] == await group.list_restaurants(owner)
