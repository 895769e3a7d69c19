import pytest

from tests.support.clients import read_json
from tests.support.guests import GuestBrowser, build_meal_path, list_guests, read_text, share_meal
from tests.support.plans import create_plan
from tests.support.polls import (
    cast_veto,
    cast_votes,
    close_and_read_result,
    expire_poll,
    list_option_values,
)


async def test_guest_votes_add_to_those_of_members(voter, owner, poll_path, option_ids):
    await cast_votes(owner, poll_path, option_ids[0])
    await voter.submit_answer(restaurant_ids=option_ids[:2])

    assert await list_option_values(owner, poll_path, "voteCount") == [2, 1, 0]


async def test_guest_is_counted_apart_from_the_turnout(voter, owner, poll_path, option_ids):
    await cast_votes(owner, poll_path, option_ids[0])
    await voter.submit_answer(restaurant_ids=option_ids[:2])

    poll = await owner.fetch_json(poll_path)

    assert (poll["voterCount"], poll["guestCount"], poll["isClosingEarly"]) == (1, 1, False)


async def test_new_votes_replace_earlier_ones(voter, owner, poll_path, option_ids):
    await voter.submit_answer(restaurant_ids=option_ids[:2])
    await voter.submit_answer(restaurant_ids=option_ids[2:] * 2)

    assert await list_option_values(owner, poll_path, "voteCount") == [0, 0, 1]


async def test_first_answer_needs_a_vote_for_an_option(voter, restaurant):
    page = await voter.submit_answer(restaurant_ids=[restaurant["id"]])

    assert "Choose at least one place." in read_text(page)


async def test_guest_votes_alone_decide(voter, group, member, poll_path, option_ids):
    await voter.submit_answer(restaurant_ids=option_ids[1])

    assert await close_and_read_result(group, member, poll_path) == (option_ids[1], "most_votes")


async def test_page_shows_the_result(voter, member, poll_path, option_ids):
    await voter.submit_answer(restaurant_ids=option_ids[1])
    await member.post(f"{poll_path}/close")

    assert "The vote chose 🍽️ Diner 1" in await voter.read_page()


async def test_vetoed_option_is_ruled_out(voter, owner, poll_path, option_ids):
    await cast_veto(owner, poll_path, option_ids[0])

    assert "Diner 0 Ruled out" in await voter.read_page()


async def test_deadline_holds_before_the_worker_runs(server, group, voter, poll_path, option_ids):
    await voter.open_page()
    await expire_poll(server, group)

    await voter.submit_answer(restaurant_ids=option_ids)

    assert await list_option_values(group.owner, poll_path, "voteCount") == [0, 0, 0]


async def test_removal_withdraws_the_votes(voter, member, poll_path, option_ids):
    meal_path = build_meal_path(poll_path)
    await voter.submit_answer(restaurant_ids=option_ids)
    [guest] = await list_guests(member, meal_path)

    await member.delete(f"{meal_path}/guests/{guest['id']}")

    assert await list_option_values(member, poll_path, "voteCount") == [0, 0, 0]


@pytest.fixture
async def plan_with_poll(group, member, option_ids):
    """Returns the paths of a plan and of the poll that chooses its restaurant."""
    plan_path = await create_plan(group, member)
    poll = await group.post_poll(member, option_ids, planId=plan_path.rpartition("/")[2])
    return plan_path, f"{group.path}/polls/{read_json(poll)['pollId']}"


async def test_plan_and_its_poll_share_one_link(member, plan_with_poll):
    tokens = {await share_meal(member, build_meal_path(path)) for path in plan_with_poll}

    assert len(tokens) == 1


async def test_late_votes_do_not_lose_the_rsvp(server, member, plan_with_poll, option_ids):
    plan_path, poll_path = plan_with_poll
    browser = GuestBrowser(server, await share_meal(member, build_meal_path(plan_path)))
    await browser.open_page()
    await member.post(f"{poll_path}/close")

    page = await browser.submit_answer(restaurant_ids=option_ids)

    assert "the vote had ended" in read_text(page)
    assert (await member.fetch_json(plan_path))["goingCount"] == 2


async def test_closed_poll_of_a_plan_lists_the_plan_guests(
    server, member, plan_with_poll, option_ids
):
    plan_path, poll_path = plan_with_poll
    browser = GuestBrowser(server, await share_meal(member, build_meal_path(plan_path)))
    await browser.submit_answer(restaurant_ids=option_ids)
    await member.post(f"{poll_path}/close")

    assert len(await list_guests(member, build_meal_path(poll_path))) == 1


async def test_page_explains_the_wait_for_the_result(server, group, voter):
    await expire_poll(server, group)

    assert "will be ready in a moment. See the result" in await voter.read_page()
