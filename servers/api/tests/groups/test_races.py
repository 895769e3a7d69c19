"""Concurrent requests leave one consistent result, whichever of them runs first."""

import asyncio

import pytest

from forkroll.groups import invites
from tests.support.clients import fetch_error, fetch_response, fetch_responses
from tests.support.locks import LOCK_GROUP, hold_locks

repeat_race = pytest.mark.parametrize("round_index", range(5))


def list_statuses(responses):
    return sorted(response.status_code for response in responses)


async def test_concurrent_requests_create_one(group, owner, non_member):
    responses = await fetch_responses(
        *(non_member.post(f"{group.path}/join-request") for _ in range(8))
    )

    assert list_statuses(responses) == [204] + [409] * 7
    assert len(await owner.fetch_json(f"{group.path}/join-requests")) == 1


async def test_double_approval_posts_one_message(group, owner, non_member):
    request_path = await group.request_to_join(non_member)

    responses = await fetch_responses(*(owner.post(f"{request_path}/approve") for _ in range(4)))

    assert list_statuses(responses) == [204, 404, 404, 404]
    subject_ids = [message["subjectId"] for message in await group.list_messages(owner)]
    assert subject_ids.count(non_member.id) == 1


@repeat_race
async def test_approval_and_cancellation_have_one_winner(group, owner, non_member, round_index):
    request_path = await group.request_to_join(non_member)

    approval, cancellation = await fetch_responses(
        owner.post(f"{request_path}/approve"), non_member.delete(f"{group.path}/join-request")
    )

    assert list_statuses([approval, cancellation]) == [204, 404]
    assert (non_member.id in await group.list_member_ids()) == approval.is_success


@repeat_race
async def test_transfer_and_leaving_keep_an_owner(group, owner, member, round_index):
    transfer, leaving = await fetch_responses(
        owner.put(f"{group.path}/owner", userId=member.id),
        member.delete(f"{group.path}/membership"),
    )

    assert transfer.is_success != leaving.is_success
    assert (await group.find_card(owner))["ownerId"] in await group.list_member_ids()


@repeat_race
async def test_no_message_follows_its_senders_removal(group, owner, member, round_index):
    await asyncio.gather(
        *(fetch_response(group.post_text(member)) for _ in range(4)), group.remove_member(member)
    )

    assert (await group.list_messages(owner))[-1]["systemType"] == "member_removed"


async def test_write_sees_a_removal_that_commits_during_its_wait(server, group, member):
    async with hold_locks(server, LOCK_GROUP, id=group.id) as transaction:
        write = await transaction.start_blocked_request(group.post_text(member))
        await transaction.execute_sql("DELETE FROM memberships WHERE user_id = :id", id=member.id)

    assert await fetch_error(write) == (404, "group_not_found")


async def test_poll_of_a_group_deleted_during_the_read_is_not_found(server, group, owner):
    poll_path = await group.create_poll(owner, await group.save_restaurants(owner, 2))

    async with hold_locks(server, "LOCK TABLE poll_votes") as transaction:
        read = await transaction.start_blocked_request(owner.get(poll_path))
        await transaction.execute_sql("DELETE FROM groups WHERE id = :id", id=group.id)

    assert await fetch_error(read) == (404, "poll_not_found")


async def test_invite_of_a_group_deleted_during_the_read_is_not_found(group, owner, monkeypatch):
    get_invite = invites.get_invite

    async def delete_then_get_invite(access, settings):
        await owner.delete(group.path)
        return await get_invite(access, settings)

    monkeypatch.setattr(invites, "get_invite", delete_then_get_invite)

    assert await fetch_error(owner.get(f"{group.path}/invite")) == (404, "not_found")
