import asyncio

import pytest

from forkroll.core.jobs import Job
from tests.support.clients import (
    create_id,
    fetch_error,
    fetch_response,
    fetch_responses,
    read_error,
    read_json,
)
from tests.support.polls import (
    cast_veto,
    cast_votes,
    close_and_read_result,
    expire_poll,
    list_option_values,
    list_results,
)


@pytest.mark.parametrize("indexes", [[0], [0, 0], [0, 1, 2, 3, 4, 5]])
async def test_poll_needs_2_to_5_distinct_options(group, member, indexes):
    restaurant_ids = await group.save_restaurants(member, 6)

    response = await fetch_response(
        group.post_poll(member, [restaurant_ids[index] for index in indexes])
    )

    assert read_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("minutes", "expected_status"), [(1, 422), (2, 200), (10080, 200), (10081, 422)]
)
async def test_deadline_is_2_minutes_to_7_days(group, member, option_ids, minutes, expected_status):
    response = await fetch_response(group.post_poll(member, option_ids, durationMinutes=minutes))

    assert response.status_code == expected_status


async def test_options_must_be_saved_in_the_group(owner, option_ids):
    other_group = await owner.create_group()

    response = await fetch_response(other_group.post_poll(owner, option_ids))

    assert read_error(response) == (404, "restaurant_not_found")


async def test_retry_returns_the_original_poll(group, member, option_ids):
    client_message_id = create_id()

    responses = [
        await group.post_poll(member, option_ids, clientMessageId=client_message_id)
        for _ in range(2)
    ]

    assert read_json(responses[0]) == read_json(responses[1])


async def test_turnout_counts_a_member_once(owner, poll_path, option_ids):
    poll = read_json(await cast_votes(owner, poll_path, *option_ids[:2]))

    assert poll["voterCount"] == 1


async def test_new_votes_replace_earlier_ones(owner, poll_path, option_ids):
    await cast_votes(owner, poll_path, option_ids[0], option_ids[1])
    await cast_votes(owner, poll_path, option_ids[1], option_ids[2])

    assert await list_option_values(owner, poll_path, "voteCount") == [0, 1, 1]


async def test_vote_for_a_non_option_is_refused(owner, poll_path, restaurant):
    response = await fetch_response(cast_votes(owner, poll_path, restaurant["id"]))

    assert read_error(response) == (404, "poll_option_not_found")


async def test_member_has_one_veto(owner, poll_path, option_ids):
    await cast_veto(owner, poll_path, option_ids[0])
    await cast_veto(owner, poll_path, option_ids[1])

    assert await list_option_values(owner, poll_path, "isVetoed") == [False, True, False]


async def test_veto_can_be_withdrawn(owner, poll_path, option_ids):
    await cast_veto(owner, poll_path, option_ids[0])
    await cast_veto(owner, poll_path, None)

    assert await list_option_values(owner, poll_path, "isVetoed") == [False] * 3


async def test_concurrent_vetoes_leave_the_last_option(group, owner, member, option_ids):
    poll_path = await group.create_poll(member, option_ids[:2])

    responses = await fetch_responses(
        cast_veto(owner, poll_path, option_ids[0]), cast_veto(member, poll_path, option_ids[1])
    )

    assert [read_error(item) for item in responses if item.is_error] == [(409, "last_option_veto")]
    assert sorted(await list_option_values(owner, poll_path, "isVetoed")) == [False, True]


async def test_most_votes_wins(group, owner, member, poll_path, option_ids):
    await cast_votes(owner, poll_path, option_ids[0], option_ids[1])
    await cast_votes(member, poll_path, option_ids[1])

    assert await close_and_read_result(group, member, poll_path) == (option_ids[1], "most_votes")


async def test_dice_breaks_a_tie_among_the_leaders(group, owner, member, poll_path, option_ids):
    await cast_votes(owner, poll_path, option_ids[0], option_ids[1])

    result = await close_and_read_result(group, member, poll_path)

    assert result in [(option_ids[0], "tie_break"), (option_ids[1], "tie_break")]


async def test_dice_decides_a_poll_without_votes(group, member, poll_path, option_ids):
    result = await close_and_read_result(group, member, poll_path)

    assert result in [(option_id, "no_votes") for option_id in option_ids]


async def test_vetoed_or_removed_option_cannot_win(group, owner, member, poll_path, option_ids):
    await cast_votes(member, poll_path, option_ids[0], option_ids[1])
    await cast_veto(owner, poll_path, option_ids[0])
    await member.delete(f"{group.path}/restaurants/{option_ids[1]}")

    assert await close_and_read_result(group, member, poll_path) == (option_ids[2], "last_option")


async def test_poll_is_cancelled_when_no_option_is_left(group, member, poll_path, option_ids):
    for option_id in option_ids:
        await member.delete(f"{group.path}/restaurants/{option_id}")

    await member.post(f"{poll_path}/close")

    assert (await group.list_messages(member))[-1]["systemType"] == "poll_cancelled"


async def test_poll_can_repeat_the_previous_pick(group, member, poll_path, option_ids):
    await group.pick_restaurant(member, candidateIds=option_ids[:1])
    await cast_votes(member, poll_path, option_ids[0])

    assert read_json(await member.post(f"{poll_path}/close"))["winnerId"] == option_ids[0]


async def test_removed_members_votes_stop_counting(group, owner, member, poll_path, option_ids):
    await cast_votes(member, poll_path, option_ids[0])

    await group.remove_member(member)

    assert await list_option_values(owner, poll_path, "voteCount") == [0, 0, 0]


async def test_owner_closes_only_after_the_creator_has_left(group, owner, member, poll_path):
    assert await fetch_error(owner.post(f"{poll_path}/close")) == (403, "poll_creator_required")

    await group.remove_member(member)

    assert read_json(await owner.post(f"{poll_path}/close"))["isClosed"]


async def test_vote_after_the_deadline_is_refused(server, group, owner, poll_path, option_ids):
    await expire_poll(server, group)

    assert await fetch_error(cast_votes(owner, poll_path, option_ids[0])) == (409, "poll_closed")


async def test_worker_leaves_a_poll_open_before_its_deadline(server, owner, poll_path):
    await server.run_job(Job.CLOSE_DUE_POLLS)

    assert not (await owner.fetch_json(poll_path))["isClosed"]


async def test_worker_that_was_down_at_the_deadline_closes_the_poll(server, group, poll_path):
    await expire_poll(server, group)

    await server.run_job(Job.CLOSE_DUE_POLLS)

    assert len(await list_results(group)) == 1


@pytest.mark.parametrize("round_index", range(5))
async def test_creator_and_deadline_close_the_poll_once(
    server, group, member, poll_path, round_index
):
    await expire_poll(server, group)

    await asyncio.gather(
        member.post(f"{poll_path}/close"),
        server.run_job(Job.CLOSE_DUE_POLLS),
        server.run_job(Job.CLOSE_DUE_POLLS),
    )

    assert len(await list_results(group)) == 1
