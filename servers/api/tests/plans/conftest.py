import pytest

from tests.support.plans import create_plan


@pytest.fixture
async def plan_path(group, member, restaurant):
    """A plan for tomorrow that `member` organizes."""
    return await create_plan(group, member, restaurantId=restaurant["id"])
