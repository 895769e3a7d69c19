import pytest


@pytest.fixture
async def option_ids(group, member):
    return await group.save_restaurants(member, 3)


@pytest.fixture
async def poll_path(group, member, option_ids):
    return await group.create_poll(member, option_ids)
