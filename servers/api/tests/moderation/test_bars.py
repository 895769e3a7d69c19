from tests.support.clients import fetch_error


async def bar_user(group, user):
    await group.owner.put(f"{group.path}/bars/{user.id}")


async def test_bar_removes_a_member(group, owner, member):
    await bar_user(group, member)

    assert await group.list_member_ids() == [owner.id]


async def test_bar_rejects_a_pending_request(group, non_member):
    await group.request_to_join(non_member)

    await bar_user(group, non_member)

    assert [notice["reason"] for notice in await non_member.fetch_json("/join-notices")] == [
        "rejected"
    ]


async def test_barred_user_cannot_ask_even_with_the_invite(group, owner, member):
    await bar_user(group, member)
    invite = await owner.fetch_json(f"{group.path}/invite")

    request = member.post(f"{group.path}/join-request", inviteCode=invite["code"])

    assert await fetch_error(request) == (403, "request_not_allowed")


async def test_bar_applies_to_one_group(group, owner, member):
    await bar_user(group, member)
    other_group = await owner.create_group()

    await other_group.add_member(member)

    assert member.id in await other_group.list_member_ids()


async def test_repeated_bar_changes_nothing(group, owner, member):
    await bar_user(group, member)
    messages = await group.list_messages(owner)

    await bar_user(group, member)

    assert await group.list_messages(owner) == messages
    assert await owner.fetch_json(f"{group.path}/bars") == [
        {"userId": member.id, "displayName": "Kenji"}
    ]


async def test_lifted_bar_allows_a_new_request(group, owner, member):
    await bar_user(group, member)

    await owner.delete(f"{group.path}/bars/{member.id}")

    await group.add_member(member)
    assert member.id in await group.list_member_ids()


async def test_owner_cannot_be_barred(group, owner):
    assert await fetch_error(bar_user(group, owner)) == (409, "owner_cannot_leave")


async def test_user_unknown_to_the_group_cannot_be_barred(group, non_member):
    assert await fetch_error(bar_user(group, non_member)) == (404, "member_not_found")
