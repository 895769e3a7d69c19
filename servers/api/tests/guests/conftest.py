import pytest

from tests.support.guests import GuestBrowser, build_meal_path, share_meal
from tests.support.plans import create_plan


@pytest.fixture
async def plan_path(group, member, restaurant):
    """A plan for tomorrow that `member` organizes."""
    return await create_plan(group, member, restaurantId=restaurant["id"], note="private plan note")


@pytest.fixture
def meal_path(plan_path):
    return build_meal_path(plan_path)


@pytest.fixture
async def browser(server, member, meal_path):
    """A visitor with the link of `member` to the plan."""
    return GuestBrowser(server, await share_meal(member, meal_path))


@pytest.fixture
async def option_ids(group, owner):
    return await group.save_restaurants(owner, 3)


@pytest.fixture
async def poll_path(group, member, option_ids):
    return await group.create_poll(member, option_ids)


@pytest.fixture
async def voter(server, member, poll_path):
    """A visitor with the link of `member` to a poll without a plan."""
    return GuestBrowser(server, await share_meal(member, build_meal_path(poll_path)))
