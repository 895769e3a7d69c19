"""Outcomes that a member must hear of although they post only a system message."""

import pytest


@pytest.fixture
async def deliver_bodies(server):
    async def deliver_bodies(user):
        return [notification.body for notification in await server.deliver_pushes(user)]

    return deliver_bodies


async def test_new_owner_is_notified(group, owner, member, deliver_bodies):
    await deliver_bodies(member)
    await member.register_device()

    await owner.put(f"{group.path}/owner", userId=member.id)

    [body] = await deliver_bodies(member)
    assert body.endswith("made you the owner of the group")


async def test_other_members_are_not_told_that_they_own_the_group(
    group, owner, member, non_member, deliver_bodies
):
    await group.add_member(non_member)
    await deliver_bodies(member)
    await member.register_device()

    await owner.put(f"{group.path}/owner", userId=non_member.id)

    assert await deliver_bodies(member) == []


async def test_poll_without_an_option_left_notifies_the_members(
    group, owner, member, deliver_bodies
):
    option_ids = await group.save_restaurants(owner, 2)
    poll_path = await group.create_poll(owner, option_ids)
    for option_id in option_ids:
        await owner.delete(f"{group.path}/restaurants/{option_id}")
    await deliver_bodies(member)
    await member.register_device()

    await owner.post(f"{poll_path}/close")

    assert await deliver_bodies(member) == ["The vote ended with no place left to choose"]
