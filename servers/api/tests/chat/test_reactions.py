import pytest

from tests.support.clients import fetch_error, fetch_status, read_json


@pytest.fixture
async def message(group, owner):
    return await group.send_text(owner)


@pytest.fixture
def set_reaction(group, message):
    async def set_reaction(user, emoji="👍", is_selected=True):
        path = f"{group.path}/messages/{message['id']}/reaction"
        return read_json(await user.put(path, emoji=emoji, isSelected=is_selected))

    return set_reaction


async def test_reactions_name_their_users_oldest_first(owner, member, set_reaction):
    await set_reaction(member, "🍜")

    assert (await set_reaction(owner, "❤️"))["reactions"] == [
        {"emoji": "🍜", "userId": member.id, "userName": "Kenji"},
        {"emoji": "❤️", "userId": owner.id, "userName": "Mei"},
    ]


async def test_retry_changes_nothing(member, set_reaction):
    assert await set_reaction(member) == await set_reaction(member)


async def test_removal_keeps_the_other_reactions(owner, member, set_reaction):
    await set_reaction(owner)
    expected = await set_reaction(member, "🍜")
    await set_reaction(member)

    assert await set_reaction(member, is_selected=False) == expected


async def test_feed_carries_a_reaction(group, owner, member, set_reaction):
    revision = (await group.find_card(owner))["revision"]

    expected = await set_reaction(member)

    changes = await owner.fetch_json(f"{group.path}/changes", after=revision)
    assert changes["entities"]["messages"]["updated"] == [expected]


async def test_reaction_is_not_unread(group, owner, member, set_reaction):
    expected = (await group.find_card(owner))["unreadCount"]

    await set_reaction(member)

    assert (await group.find_card(owner))["unreadCount"] == expected


async def test_deleted_message_loses_its_reactions(group, owner, member, message, set_reaction):
    await set_reaction(member)

    await owner.delete(f"{group.path}/messages/{message['id']}")

    assert "reactions" not in (await group.list_messages(owner))[-1]


async def test_deleted_message_takes_no_reaction(group, owner, member, message, set_reaction):
    await owner.delete(f"{group.path}/messages/{message['id']}")

    assert await fetch_error(set_reaction(member)) == (404, "message_not_found")


async def test_deleted_account_loses_its_reactions(group, owner, member, set_reaction):
    await set_reaction(member)

    await member.delete_account()

    assert not any("reactions" in message for message in await group.list_messages(owner))


async def test_unlisted_emoji_is_refused(member, set_reaction):
    assert await fetch_status(set_reaction(member, "🫠")) == 422
