from harness.cities import SHANGHAI_ID
from tests.support.clients import create_id, fetch_error


async def test_members_see_the_corrected_city(group, owner, member):
    await owner.patch(group.path, cityId=SHANGHAI_ID)
    assert (await group.find_card(member))["city"]["timeZone"] == "Asia/Shanghai"


async def test_restaurants_move_with_their_group(server, group, owner):
    await group.save_restaurant(owner, "Koharu")

    await owner.patch(group.path, cityId=SHANGHAI_ID)

    rows = await server.execute_sql(
        "SELECT city_id::text FROM restaurants WHERE group_id = :group_id", group_id=group.id
    )
    assert list(rows) == [(SHANGHAI_ID,)]


async def test_unknown_city_is_refused(group, owner):
    assert await fetch_error(owner.patch(group.path, cityId=create_id())) == (404, "city_not_found")
