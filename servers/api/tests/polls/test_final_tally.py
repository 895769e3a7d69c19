from tests.support.polls import cast_veto, cast_votes, close_and_read_result, list_option_values


async def test_result_says_when_every_favorite_was_excluded(
    group, owner, member, poll_path, option_ids
):
    await cast_votes(member, poll_path, option_ids[0])
    await cast_veto(owner, poll_path, option_ids[0])

    _, decision = await close_and_read_result(group, member, poll_path)

    assert decision == "favorites_excluded"


async def test_second_veto_outlasts_the_first(owner, member, poll_path, option_ids):
    await cast_veto(owner, poll_path, option_ids[0])
    await cast_veto(member, poll_path, option_ids[0])

    await cast_veto(owner, poll_path, None)

    assert await list_option_values(owner, poll_path, "isVetoed") == [True, False, False]


async def test_leader_restored_after_closing_stays_excluded(group, member, poll_path, option_ids):
    leader_path = f"{group.path}/restaurants/{option_ids[0]}"
    await cast_votes(member, poll_path, option_ids[0])
    await member.delete(leader_path)
    await member.post(f"{poll_path}/close")

    await member.post(f"{leader_path}/restore")

    assert await list_option_values(member, poll_path, "isRemoved") == [True, False, False]


async def test_option_removed_after_closing_keeps_its_votes(group, member, poll_path, option_ids):
    await member.post(f"{poll_path}/close")

    await member.delete(f"{group.path}/restaurants/{option_ids[0]}")

    assert await list_option_values(member, poll_path, "isRemoved") == [False] * 3


async def test_account_deletion_leaves_a_closed_poll_unchanged(
    owner, member, poll_path, option_ids
):
    await cast_votes(member, poll_path, option_ids[0])
    await member.post(f"{poll_path}/close")
    expected = await owner.fetch_json(poll_path)

    await member.delete_account()

    assert await owner.fetch_json(poll_path) == expected
