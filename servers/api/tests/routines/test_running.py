import asyncio
from datetime import datetime, timedelta

import pytest

from forkroll.core.jobs import Job
from forkroll.plans.service import MAX_ACTIVE_PLAN_COUNT
from forkroll.routines.running import MAX_IDLE_RUN_COUNT
from tests.support.plans import post_plan, set_rsvp
from tests.support.polls import cast_votes, expire_poll
from tests.support.routines import (
    check_turnout,
    create_filter,
    create_routine,
    fetch_routine,
    list_routine_messages,
    make_due,
    run_routine,
)


@pytest.fixture
async def routine_path(group, member, restaurant):
    return await create_routine(group, member)


async def fetch_plans(group):
    return (await group.find_card(group.owner))["plans"]


async def run_idle_days(server, group, day_count):
    for _ in range(day_count):
        await run_routine(server, group)
        await check_turnout(server, group)


async def test_roll_posts_a_pick_with_a_plan(server, group, restaurant, routine_path):
    await run_routine(server, group)

    [message], [plan] = await list_routine_messages(group), await fetch_plans(group)
    assert (message["kind"], message["planId"]) == ("pick", plan["id"])
    assert plan["restaurant"]["id"] == restaurant["id"]


async def test_meal_starts_after_the_lead_time(server, group, routine_path):
    run_time = await run_routine(server, group, minutes_ago=4)

    [plan] = await fetch_plans(group)
    assert datetime.fromisoformat(plan["startsAt"]) == run_time + timedelta(minutes=15)


async def test_notification_names_the_routine(server, group, member, restaurant, routine_path):
    await member.register_device()

    await run_routine(server, group)

    push = (await server.deliver_pushes(member))[-1]
    assert push.body == f"Team lunch: {restaurant['name']}. Are you in?"


async def test_concurrent_workers_run_an_occurrence_once(server, group, routine_path):
    await make_due(server, group)

    await asyncio.gather(*(server.run_job(Job.RUN_DUE_ROUTINES) for _ in range(3)))

    assert len(await list_routine_messages(group)) == 1


async def test_outage_of_days_runs_only_the_current_occurrence(server, group, routine_path):
    await run_routine(server, group, minutes_ago=5, missed_day_count=3)
    await server.run_job(Job.RUN_DUE_ROUTINES)

    assert len(await list_routine_messages(group)) == 1


async def test_occurrence_whose_meal_has_started_is_dropped(server, group, routine_path):
    await run_routine(server, group, minutes_ago=20)

    assert await list_routine_messages(group) == []


async def test_routine_runs_in_a_group_at_its_plan_limit(server, group, member, routine_path):
    for _ in range(MAX_ACTIVE_PLAN_COUNT):
        await post_plan(group, member)

    await run_routine(server, group)

    assert len(await list_routine_messages(group)) == 1


async def test_only_matching_restaurants_are_options(server, group, member):
    ramen_ids = [
        (await group.save_restaurant(member, f"Noodles {index}", tags=["ramen"]))["id"]
        for index in range(2)
    ]
    await group.save_restaurants(member, 3)
    filter_id = await create_filter(group, member, tags=["ramen"])
    await create_routine(group, member, action="poll", filterId=filter_id)

    await run_routine(server, group)

    [message] = await list_routine_messages(group)
    poll = await member.fetch_json(f"{group.path}/polls/{message['pollId']}")
    assert {option["restaurant"]["id"] for option in poll["options"]} == set(ramen_ids)


async def test_winner_of_the_poll_becomes_the_plans_restaurant(server, group, member):
    restaurant_ids = await group.save_restaurants(member, 3)
    await create_routine(group, member, action="poll")
    await run_routine(server, group)
    [plan] = await fetch_plans(group)

    await cast_votes(member, f"{group.path}/polls/{plan['pollId']}", restaurant_ids[1])
    await expire_poll(server, group)
    await server.run_job(Job.CLOSE_DUE_POLLS)

    assert (await fetch_plans(group))[0]["restaurant"]["id"] == restaurant_ids[1]


async def test_poll_with_one_candidate_is_a_roll(server, group, member, restaurant):
    await create_routine(group, member, action="poll")

    await run_routine(server, group)

    assert [message["kind"] for message in await list_routine_messages(group)] == ["pick"]


async def test_no_match_posts_a_notice(server, group, member, restaurant):
    await create_routine(group, member, filterId=await create_filter(group, member, tags=["x"]))

    await run_routine(server, group)

    [message] = await list_routine_messages(group)
    assert message["systemType"] == "routine_unmatched"


async def test_routine_pauses_after_consecutive_runs_without_turnout(server, group, routine_path):
    await run_idle_days(server, group, MAX_IDLE_RUN_COUNT)

    notices = [message.get("systemType") for message in await list_routine_messages(group)]
    assert notices.count("routine_paused") == 1
    assert (await fetch_routine(group))["status"] == "idle"


@pytest.mark.parametrize(("status", "expected"), [("going", "active"), ("declined", "idle")])
async def test_only_joining_resets_the_idle_count(
    server, group, member, routine_path, status, expected
):
    await run_idle_days(server, group, MAX_IDLE_RUN_COUNT - 1)
    await run_routine(server, group)
    [plan] = await fetch_plans(group)

    await set_rsvp(member, f"{group.path}/plans/{plan['id']}", status)
    await check_turnout(server, group)
    await run_idle_days(server, group, 1)

    assert (await fetch_routine(group))["status"] == expected


async def test_plan_without_turnout_is_closed(server, group, routine_path):
    await run_idle_days(server, group, 1)

    assert await fetch_plans(group) == []


async def test_resumed_routine_gets_a_new_idle_count(server, group, member, routine_path):
    await run_idle_days(server, group, MAX_IDLE_RUN_COUNT)

    await member.put(f"{routine_path}/pause", isPaused=False)
    await run_idle_days(server, group, 1)

    assert (await fetch_routine(group))["status"] == "active"


async def test_routine_outlives_its_creators_account(server, group, member, routine_path):
    await member.delete_account()

    await run_routine(server, group)

    assert len(await fetch_plans(group)) == 1
