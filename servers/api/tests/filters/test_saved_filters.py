import pytest

from forkroll.filters.service import MAX_FILTER_COUNT
from tests.support.clients import create_id, fetch_error, fetch_status
from tests.support.routines import EMPTY_CRITERIA, create_filter, create_routine, put_filter

NEAR_ME = {"meters": 500, "center": None}


async def list_filters(group):
    return (await group.find_card(group.owner))["savedFilters"]


async def test_other_members_see_a_saved_filter(group, member):
    filter_id = await create_filter(group, member, tags=["ramen"])

    assert await list_filters(group) == [
        {"id": filter_id, "name": "Quick lunch", "criteria": EMPTY_CRITERIA | {"tags": ["ramen"]}}
    ]


async def test_saving_advances_the_revision(group, member):
    revision = (await group.find_card(member))["revision"]

    await create_filter(group, member)

    assert (await group.find_card(member))["revision"] > revision


async def test_repeated_request_saves_one_filter(group, member):
    filter_id = create_id()

    for _ in range(2):
        await put_filter(group, member, filter_id)

    assert len(await list_filters(group)) == 1


async def test_name_that_differs_only_in_case_is_refused(group, member):
    await create_filter(group, member)

    error = await fetch_error(put_filter(group, member, name=" QUICK lunch"))

    assert error == (409, "filter_name_taken")


async def test_filter_past_the_limit_is_refused(group, member):
    for index in range(MAX_FILTER_COUNT):
        await create_filter(group, member, name=f"Filter {index}")

    assert await fetch_error(put_filter(group, member)) == (409, "filter_limit_reached")


@pytest.mark.parametrize(
    "criteria",
    [{"priceBands": [5]}, {"unvisitedDayCount": 0}, {"radius": {"meters": 1, "center": None}}],
)
async def test_invalid_criteria_are_refused(group, member, criteria):
    assert await fetch_status(put_filter(group, member, **criteria)) == 422


async def test_deleting_twice_succeeds(group, member):
    path = f"{group.path}/filters/{await create_filter(group, member)}"

    for _ in range(2):
        await member.delete(path)

    assert await list_filters(group) == []


async def test_filter_of_a_routine_cannot_be_deleted(group, member):
    filter_id = await create_filter(group, member)
    await create_routine(group, member, filterId=filter_id)

    error = await fetch_error(member.delete(f"{group.path}/filters/{filter_id}"))

    assert error == (409, "filter_in_use")


async def test_routine_refuses_a_filter_around_the_members_position(group, member):
    filter_id = await create_filter(group, member, radius=NEAR_ME)

    error = await fetch_error(create_routine(group, member, filterId=filter_id))

    assert error == (409, "filter_needs_position")


async def test_filter_of_a_routine_cannot_change_to_the_members_position(group, member):
    filter_id = await create_filter(group, member)
    await create_routine(group, member, filterId=filter_id)

    error = await fetch_error(put_filter(group, member, filter_id, radius=NEAR_ME))

    assert error == (409, "filter_needs_position")


async def test_routine_refuses_the_filter_of_another_group(group, owner):
    filter_id = await create_filter(await owner.create_group(), owner)

    error = await fetch_error(create_routine(group, owner, filterId=filter_id))

    assert error == (404, "filter_not_found")
