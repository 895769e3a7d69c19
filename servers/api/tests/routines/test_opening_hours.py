from tests.support.routines import create_filter, create_routine, list_routine_messages, run_routine

ALWAYS_CLOSED = "off;=;=;=;=;=;="


async def close_restaurant(group, restaurant):
    await group.owner.patch(
        f"{group.path}/restaurants/{restaurant['id']}/facts", hours=ALWAYS_CLOSED
    )


async def list_system_types(group):
    return [message.get("systemType") for message in await list_routine_messages(group)]


async def test_routine_without_a_filter_excludes_a_closed_restaurant(
    server, group, member, restaurant
):
    await close_restaurant(group, restaurant)
    await create_routine(group, member)

    await run_routine(server, group)

    assert await list_system_types(group) == ["routine_unmatched"]


async def test_routine_with_a_filter_excludes_a_closed_restaurant(
    server, group, member, restaurant
):
    await close_restaurant(group, restaurant)
    await create_routine(group, member, filterId=await create_filter(group, member, isUntried=True))

    await run_routine(server, group)

    assert await list_system_types(group) == ["routine_unmatched"]
