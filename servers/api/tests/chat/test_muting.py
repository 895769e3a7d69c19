from datetime import UTC, datetime, timedelta

import pytest

from tests.support.clients import fetch_status
from tests.support.plans import create_plan


@pytest.fixture(autouse=True)
async def mute_member(server, group, member):
    await server.deliver_pushes(member)
    await member.register_device()
    await member.put(f"{group.path}/mute", durationHours=1)


@pytest.fixture
def list_bodies(server):
    async def list_bodies(user):
        await server.deliver_pushes(user)
        return [item["body"] for item in await user.fetch_json("/notifications")]

    return list_bodies


@pytest.fixture
def expire_mute(server, group):
    async def expire_mute():
        statement = "UPDATE memberships SET muted_until = now() WHERE group_id = :group_id"
        await server.execute_sql(statement, group_id=group.id)

    return expire_mute


async def test_text_does_not_notify(group, owner, member, list_bodies):
    await group.send_text(owner)

    assert await list_bodies(member) == []


async def test_activity_does_not_notify(group, owner, member, list_bodies):
    await group.save_restaurant(owner, "Koharu")

    assert await list_bodies(member) == []


async def test_text_is_still_unread(group, owner, member):
    before = (await group.find_card(member))["unreadCount"]

    await group.send_text(owner)

    assert (await group.find_card(member))["unreadCount"] == before + 1


async def test_mention_notifies_despite_a_later_text(group, owner, member, list_bodies):
    await group.send_text(owner, "@Kenji coming?")
    await group.send_text(owner, "We leave at 7")

    assert await list_bodies(member) == ["Mei mentioned you: @Kenji coming?"]


async def test_mention_of_another_member_does_not_notify(group, owner, member, list_bodies):
    await group.send_text(owner, "@Mei is paying")

    assert await list_bodies(member) == []


async def test_earlier_mention_replaces_a_deleted_one(group, owner, member, list_bodies):
    await group.send_text(owner, "@Kenji first")
    await group.send_text(owner, "Silent")
    deleted = await group.send_text(owner, "@Kenji second")
    await list_bodies(member)

    await owner.delete(f"{group.path}/messages/{deleted['id']}")

    assert await list_bodies(member) == ["Mei mentioned you: @Kenji first"]


async def test_plan_notifies(group, owner, member, list_bodies):
    await create_plan(group, owner)

    assert len(await list_bodies(member)) == 1


async def test_becoming_the_owner_notifies(group, owner, member, list_bodies):
    await owner.put(f"{group.path}/owner", userId=member.id)

    assert await list_bodies(member) == ["Mei made you the owner of the group"]


async def test_only_texts_after_the_expiry_notify(group, owner, member, list_bodies, expire_mute):
    await group.send_text(owner, "During")
    await expire_mute()
    assert await list_bodies(member) == []

    await group.send_text(owner, "After")

    assert await list_bodies(member) == ["Mei: After"]


async def test_unmuting_restores_notifications(group, owner, member, list_bodies):
    await member.delete(f"{group.path}/mute")
    await group.send_text(owner, "Hello")

    assert await list_bodies(member) == ["Mei: Hello"]


async def test_group_shows_the_end_of_the_mute(group, member):
    ends_at = datetime.fromisoformat((await group.find_card(member))["mute"]["endsAt"])

    assert timedelta(minutes=55) < ends_at - datetime.now(UTC) <= timedelta(hours=1)


async def test_mute_without_a_duration_has_no_end(group, member):
    await member.put(f"{group.path}/mute", durationHours=None)

    assert (await group.find_card(member))["mute"] == {"endsAt": None}


async def test_group_omits_an_expired_mute(group, member, expire_mute):
    await expire_mute()

    assert "mute" not in await group.find_card(member)


async def test_other_members_do_not_see_the_mute(group, owner):
    assert "mute" not in await group.find_card(owner)


@pytest.mark.parametrize("hours", [0, -1, 10**9])
async def test_duration_out_of_range_is_refused(group, member, hours):
    assert await fetch_status(member.put(f"{group.path}/mute", durationHours=hours)) == 422
