import pytest

from forkroll.core.jobs import Job
from forkroll.polls.closing import close_due_polls
from tests.support.clients import fetch_error, fetch_responses, read_json
from tests.support.plans import create_plan, post_plan
from tests.support.polls import cast_votes, expire_poll, list_results


@pytest.fixture
async def pick_body(group, member, restaurant):
    pick = await group.pick_restaurant(member)
    return {"restaurantId": restaurant["id"], "pickMessageId": pick["id"]}


@pytest.fixture
async def option_ids(group, member):
    return await group.save_restaurants(member, 2)


@pytest.fixture
async def undecided_plan(group, member):
    return read_json(await post_plan(group, member))


@pytest.fixture
async def poll_path(group, member, option_ids, undecided_plan):
    message = read_json(await group.post_poll(member, option_ids, planId=undecided_plan["id"]))
    return f"{group.path}/polls/{message['pollId']}"


async def test_result_names_its_plan(group, member, pick_body):
    plan = read_json(await post_plan(group, member, **pick_body))

    assert [result["planId"] for result in await list_results(group)] == [plan["id"]]


async def test_two_members_make_one_plan_from_a_result(group, owner, member, pick_body):
    responses = await fetch_responses(
        post_plan(group, owner, **pick_body), post_plan(group, member, **pick_body)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_cancellation_unlinks_the_result(group, member, pick_body):
    await member.post(f"{await create_plan(group, member, **pick_body)}/cancel")

    assert [result["planId"] for result in await list_results(group)] == [None]


async def test_result_of_another_restaurant_is_refused(group, member, pick_body, option_ids):
    request = post_plan(group, member, **{**pick_body, "restaurantId": option_ids[0]})

    assert await fetch_error(request) == (404, "message_not_found")


async def test_winner_becomes_the_restaurant(group, member, option_ids, poll_path):
    await cast_votes(member, poll_path, option_ids[1])

    await member.post(f"{poll_path}/close")

    [plan] = (await group.find_card(member))["plans"]
    assert (plan["restaurant"]["id"], plan["pollId"]) == (option_ids[1], None)


async def test_result_at_the_deadline_names_the_plan(server, group, undecided_plan, poll_path):
    await expire_poll(server, group)

    await close_due_polls(server.work_factory)

    assert [result["planId"] for result in await list_results(group)] == [undecided_plan["id"]]


async def test_restaurant_chosen_by_hand_outlasts_the_poll(
    group, member, restaurant, undecided_plan, poll_path
):
    await member.patch(f"{group.path}/plans/{undecided_plan['id']}", restaurantId=restaurant["id"])

    await member.post(f"{poll_path}/close")

    assert (await group.find_card(member))["plans"][0]["restaurant"]["id"] == restaurant["id"]


async def test_restaurant_chosen_by_hand_ends_the_poll(
    group, member, restaurant, undecided_plan, poll_path
):
    await member.patch(f"{group.path}/plans/{undecided_plan['id']}", restaurantId=restaurant["id"])

    poll = await member.fetch_json(poll_path)
    assert (poll["isClosed"], poll["winnerId"]) == (True, None)


async def test_poll_of_a_cancelled_plan_posts_no_result(
    server, group, member, undecided_plan, poll_path
):
    await member.post(f"{group.path}/plans/{undecided_plan['id']}/cancel")

    await expire_poll(server, group)
    await server.run_job(Job.CLOSE_DUE_POLLS)

    assert await list_results(group) == []


async def test_note_edit_keeps_the_poll_open(group, member, undecided_plan, poll_path):
    await member.patch(f"{group.path}/plans/{undecided_plan['id']}", note="Bring cash")

    assert not (await member.fetch_json(poll_path))["isClosed"]


async def test_second_poll_is_refused(group, member, option_ids, undecided_plan, poll_path):
    request = group.post_poll(member, option_ids, planId=undecided_plan["id"])

    assert await fetch_error(request) == (409, "plan_already_decided")


async def test_only_a_manager_starts_the_poll(group, owner, member, option_ids):
    plan = read_json(await post_plan(group, owner))

    request = group.post_poll(member, option_ids, planId=plan["id"])

    assert await fetch_error(request) == (403, "plan_organizer_required")


async def test_group_summary_tells_who_has_voted(group, owner, member, option_ids, poll_path):
    await cast_votes(member, poll_path, option_ids[0])

    polls = [(await group.find_card(user))["openPolls"][0] for user in (owner, member)]

    assert [poll["hasOwnVote"] for poll in polls] == [False, True]


async def test_group_summary_omits_a_closed_poll(group, member, poll_path):
    await member.post(f"{poll_path}/close")

    assert (await group.find_card(member))["openPolls"] == []
