from datetime import UTC, datetime, timedelta

import pytest

from forkroll.core.jobs import Job
from tests.support.clients import read_json
from tests.support.polls import cast_veto, cast_votes, expire_poll, list_results


@pytest.fixture
async def countdown_poll(owner, member, poll_path, option_ids):
    await cast_votes(owner, poll_path, option_ids[0])
    return read_json(await cast_votes(member, poll_path, option_ids[1]))


async def test_last_members_vote_starts_the_countdown(countdown_poll):
    remaining_time = datetime.fromisoformat(countdown_poll["closesAt"]) - datetime.now(UTC)

    assert countdown_poll["isClosingEarly"]
    assert timedelta(0) < remaining_time <= timedelta(seconds=30)


async def test_veto_does_not_count_as_a_vote(owner, member, poll_path, option_ids):
    await cast_votes(owner, poll_path, option_ids[0])

    poll = read_json(await cast_veto(member, poll_path, option_ids[1]))

    assert not poll["isClosingEarly"]


async def test_veto_of_a_members_only_choice_keeps_the_countdown(
    owner, poll_path, option_ids, countdown_poll
):
    poll = read_json(await cast_veto(owner, poll_path, option_ids[1]))

    assert poll["closesAt"] == countdown_poll["closesAt"]


async def test_changed_vote_does_not_extend_the_countdown(
    owner, poll_path, option_ids, countdown_poll
):
    poll = read_json(await cast_votes(owner, poll_path, *option_ids))

    assert poll["closesAt"] == countdown_poll["closesAt"]


async def test_withdrawn_vote_restores_the_deadline(owner, member, poll_path, option_ids):
    expected = read_json(await cast_votes(owner, poll_path, option_ids[0]))
    await cast_votes(member, poll_path, option_ids[0])

    poll = read_json(await cast_votes(member, poll_path))

    assert (poll["closesAt"], poll["isClosingEarly"]) == (expected["closesAt"], False)


async def test_countdown_never_postpones_the_deadline(
    server, group, owner, member, poll_path, option_ids
):
    await server.execute_sql(
        "UPDATE polls SET closes_at = now() + interval '29 seconds' WHERE group_id = :id",
        id=group.id,
    )
    expected = read_json(await cast_votes(owner, poll_path, option_ids[0]))

    poll = read_json(await cast_votes(member, poll_path, option_ids[0]))

    assert poll["closesAt"] == expected["closesAt"]


async def test_departure_of_the_last_non_voter_starts_the_countdown(
    group, owner, member, poll_path, option_ids
):
    await cast_votes(owner, poll_path, option_ids[0])

    await group.remove_member(member)

    assert (await owner.fetch_json(poll_path))["isClosingEarly"]


@pytest.mark.usefixtures("countdown_poll")
async def test_worker_closes_the_poll_after_the_countdown(server, group):
    await expire_poll(server, group)

    await server.run_job(Job.CLOSE_DUE_POLLS)

    assert len(await list_results(group)) == 1
