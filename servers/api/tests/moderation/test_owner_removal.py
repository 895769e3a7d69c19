from tests.support.clients import fetch_status


async def test_owner_removes_a_former_members_message(group, owner, member):
    message = await group.send_text(member)
    await group.remove_member(member)

    await owner.delete(f"{group.path}/messages/{message['id']}")

    assert [item["id"] for item in await group.list_messages(owner) if item["isDeleted"]] == [
        message["id"]
    ]


async def test_owner_removes_a_members_photo(group, owner, member):
    [photo] = (await group.send_photo(member))["photos"]

    await owner.delete(f"{group.path}/photos/{photo['photoKey']}")

    assert (await group.list_messages(owner))[-1]["isDeleted"]


async def test_owner_cannot_remove_a_system_message(group, owner):
    [message] = await group.list_messages(owner)

    assert await fetch_status(owner.delete(f"{group.path}/messages/{message['id']}")) == 403
