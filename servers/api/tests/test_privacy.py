"""Searches everything that `owner` can read or receives for what `member` keeps private."""

import json
import re

import pytest

from tests.support.plans import post_plan
from tests.support.reads import list_read_paths, read_route

SECRET_NOTE = "Ask for the secret yuzu menu"


def read_body(response):
    is_json = response.headers.get("Content-Type") == "application/json"
    return response.json() if is_json else response.text


@pytest.fixture
async def option_ids(group, owner, restaurant):
    return [restaurant["id"], *await group.save_restaurants(owner, 2)]


@pytest.fixture
async def poll_path(group, owner, option_ids):
    return await group.create_poll(owner, option_ids)


@pytest.fixture
async def collect_observation(server, group, owner, restaurant, poll_path):
    """Returns a function that collects every GET response, and the new events and pushes."""
    await owner.register_device()
    await post_plan(group, owner, restaurantId=restaurant["id"])
    socket = await server.connect_socket(owner)
    paths = list_read_paths()

    async def collect_observation():
        await server.deliver_pushes(owner)
        responses = {
            path: read_body(await read_route(path, group, restaurant["id"], poll_path))
            for path in paths
        }
        # The signature changes with the time.
        responses["/photo-access"] = None
        return {"responses": responses, "events": await socket.drain_events()}

    await collect_observation()
    return collect_observation


async def test_note_reaches_no_other_member(
    group, member, restaurant, poll_path, collect_observation
):
    await group.save_restaurant(member, "Koharu", note=SECRET_NOTE)
    await member.put(f"{group.build_restaurant_path(restaurant)}/note", text=SECRET_NOTE)
    await group.pick_restaurant(member, candidateIds=[restaurant["id"]])

    assert SECRET_NOTE in json.dumps(await group.list_restaurants(member))
    assert SECRET_NOTE not in json.dumps(await collect_observation())


async def test_writing_a_note_changes_nothing_for_others(
    group, member, restaurant, collect_observation
):
    observation = await collect_observation()

    await member.put(f"{group.build_restaurant_path(restaurant)}/note", text=SECRET_NOTE)

    assert await collect_observation() == observation


async def test_review_looks_the_same_whoever_wrote_it(
    group, member, non_member, restaurant, collect_observation
):
    await group.add_member(non_member)
    await collect_observation()
    review_path = f"{group.build_restaurant_path(restaurant)}/review"
    observations = []

    for author in (member, non_member):
        await author.put(review_path, rating=4, comment="Great crust")
        observations.append(await collect_observation())
        await author.delete(review_path)

    assert "Great crust" in json.dumps(observations[0])
    assert observations[0] == observations[1]


async def test_review_causes_no_event(group, member, restaurant, collect_observation):
    await member.put(f"{group.build_restaurant_path(restaurant)}/review", rating=4)

    assert (await collect_observation())["events"] == []


async def test_veto_looks_the_same_whoever_cast_it(
    group, member, non_member, poll_path, option_ids, collect_observation
):
    await group.add_member(non_member)
    observations = []

    for voter in (member, non_member):
        await collect_observation()
        await voter.put(f"{poll_path}/veto", restaurantId=option_ids[0])
        observations.append(await collect_observation())
        await voter.put(f"{poll_path}/veto", restaurantId=None)

    assert '"isVetoed": true' in json.dumps(observations[0])
    # The second veto is later, so only its revision differs.
    first, second = (re.sub(r'"revision": \d+', "", json.dumps(item)) for item in observations)
    assert first == second


async def test_veto_stays_when_its_author_leaves(group, owner, member, poll_path, option_ids):
    await member.put(f"{poll_path}/veto", restaurantId=option_ids[0])
    poll = await owner.fetch_json(poll_path)

    await member.delete(f"{group.path}/membership")

    assert await owner.fetch_json(poll_path) == poll


async def test_email_address_reaches_no_other_member(member, collect_observation):
    assert member.email not in json.dumps(await collect_observation())
