"""The number of SQL statements of a request does not depend on how many rows there are."""

from collections import Counter

import pytest
from sqlalchemy import event
from structlog.contextvars import get_contextvars

from tests.support.plans import create_plan, set_rsvp
from tests.support.reads import list_read_paths, read_route

MAX_READ_STATEMENT_COUNT = 4
# The feed reads each changed entity type separately.
MAX_COUNTS_BY_PATH = {
    # Two of them run only if the search index is behind.
    "/groups/{groupId}/messages/search": 6,
    "/groups/{groupId}/changes": 24,
    # Three of them run only if a group has a plan or an open poll.
    "/groups": 7,
    "/groups/{groupId}/history": 5,
    "/groups/{groupId}/plans/{planId}": 5,
    # A meal is looked up among the plans, and then among the polls.
    "/groups/{groupId}/meals/{mealId}/guests": 6,
    "/guest-links/{token}": 5,
}


async def build_group(server, size):
    """Returns a group with `size` of everything, and the values of its path parameters."""
    owner = await server.create_user()
    await owner.register_device()
    group = await owner.create_group()
    restaurant_ids = await group.save_restaurants(owner, size + 1)
    poll_path = await group.create_poll(owner, restaurant_ids)
    restaurant_path = f"{group.path}/restaurants/{restaurant_ids[0]}"
    for index in range(size):
        member = await server.create_user()
        await group.add_member(member)
        await group.send_photo(member)
        await member.put(f"{restaurant_path}/review", rating=4)
        await member.put(f"{restaurant_path}/visits/2024-05-0{index + 1}")
        await member.put(f"{poll_path}/votes", restaurantIds=restaurant_ids)
        plan_path = await create_plan(group, owner, restaurantId=restaurant_ids[0])
        await set_rsvp(member, plan_path, "going")
        await group.request_to_join(await server.create_user())
        await (await member.create_group()).request_to_join(owner)
        await (await owner.create_group()).send_text(owner)
    await server.deliver_pushes(owner)
    return group, restaurant_ids[0], poll_path


@pytest.fixture(scope="module")
async def groups(running_server):
    return [await build_group(running_server, size) for size in (1, 4)]


@pytest.fixture
def count_statements(server):
    counts = Counter()

    def record_statement(*arguments):
        counts[get_contextvars().get("request_id")] += 1

    def count_statements(response):
        return counts[response.headers["X-Request-ID"]]

    engine = server.dependencies.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    yield count_statements
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.mark.parametrize("path", list_read_paths())
async def test_read_takes_a_constant_and_small_number(groups, count_statements, path):
    small, large = [count_statements(await read_route(path, *group)) for group in groups]

    assert 0 < small == large <= MAX_COUNTS_BY_PATH.get(path, MAX_READ_STATEMENT_COUNT)


async def test_feed_reads_any_number_of_polls_together(group, owner, count_statements):
    restaurant_ids = await group.save_restaurants(owner, 2)
    counts = []
    for _ in range(2):
        await group.create_poll(owner, restaurant_ids)
        counts.append(count_statements(await owner.get(f"{group.path}/changes", after=0)))

    assert 0 < counts[0] == counts[1]


@pytest.mark.parametrize(
    "write",
    [
        lambda group, poll_path: group.post_text(group.owner),
        lambda group, poll_path: group.post_pick(group.owner),
        lambda group, poll_path: group.post_restaurant(
            group.owner, "Koharu", tags=["date"], note="Yuzu"
        ),
        lambda group, poll_path: group.owner.patch(group.path, name="Saturday Soba"),
        lambda group, poll_path: group.owner.patch("/account", displayName="Mei"),
        lambda group, poll_path: group.owner.post(f"{poll_path}/close"),
    ],
    ids=["send", "pick", "save", "rename group", "rename user", "close poll"],
)
async def test_write_takes_a_constant_number(groups, count_statements, write):
    small, large = [count_statements(await write(group, path)) for group, _, path in groups]

    assert 0 < small == large
