import pytest

from tests.support.clients import fetch_error, read_json
from tests.support.plans import build_start_time, create_plan, set_start_time
from tests.support.polls import list_results


@pytest.fixture
async def started_path(server, group, plan_path):
    await set_start_time(server, group, build_start_time(hours=-3))
    return plan_path


async def record_visit(user, plan_path, **body):
    return await user.put(f"{plan_path}/outcome", isVisited=True, **body)


async def list_visits(group, restaurant):
    return await group.owner.fetch_json(f"{group.build_restaurant_path(restaurant)}/visits")


async def test_visit_has_the_members_who_came(owner, member, non_member, started_path):
    response = await record_visit(
        owner, started_path, memberIds=[member.id, non_member.id], guestCount=2
    )

    assert read_json(response)["visit"] == {"memberIds": [member.id], "guestCount": 2}


async def test_visit_is_dated_in_the_zone_of_the_city(server, group, owner, restaurant, plan_path):
    await set_start_time(server, group, "2024-05-01T16:00:00Z")

    await record_visit(owner, plan_path)

    assert await list_visits(group, restaurant) == ["2024-05-02"]


async def test_second_outcome_changes_nothing(owner, member, started_path):
    await record_visit(owner, started_path, guestCount=2)

    response = await record_visit(member, started_path, guestCount=5)

    assert read_json(response)["visit"]["guestCount"] == 2


async def test_skipped_plan_records_no_visit(group, owner, restaurant, started_path):
    await owner.put(f"{started_path}/outcome", isVisited=False)

    assert await list_visits(group, restaurant) == []


async def test_skipped_plan_can_become_a_visit(owner, started_path):
    await owner.put(f"{started_path}/outcome", isVisited=False)

    assert read_json(await record_visit(owner, started_path))["status"] == "visited"


async def test_visited_plan_cannot_be_skipped(owner, started_path):
    await record_visit(owner, started_path)

    request = owner.put(f"{started_path}/outcome", isVisited=False)

    assert await fetch_error(request) == (409, "plan_closed")


async def delete_visit(group, restaurant):
    [visited_on] = await list_visits(group, restaurant)
    await group.owner.delete(f"{group.build_restaurant_path(restaurant)}/visits/{visited_on}")


async def test_plan_whose_visit_was_deleted_is_skipped(group, owner, restaurant, started_path):
    await record_visit(owner, started_path)

    await delete_visit(group, restaurant)

    assert (await owner.fetch_json(started_path))["status"] == "skipped"


async def test_deleted_visit_can_be_recorded_again(group, owner, restaurant, started_path):
    await record_visit(owner, started_path)
    await delete_visit(group, restaurant)

    response = await record_visit(owner, started_path, memberIds=[owner.id])

    assert read_json(response)["visit"] == {"memberIds": [owner.id], "guestCount": 0}


async def test_outcome_before_the_start_is_refused(owner, plan_path):
    assert await fetch_error(record_visit(owner, plan_path)) == (409, "plan_not_started")


async def test_visit_without_a_restaurant_is_refused(group, owner):
    path = await create_plan(group, owner, startsAt=build_start_time())

    assert await fetch_error(record_visit(owner, path)) == (409, "plan_undecided")


async def test_rating_does_not_change_the_plan(group, owner, member, restaurant, started_path):
    before = read_json(await record_visit(owner, started_path, memberIds=[owner.id, member.id]))

    await member.put(f"{group.build_restaurant_path(restaurant)}/review", rating=2)

    assert await owner.fetch_json(started_path) == before


async def test_deleted_account_leaves_the_visit(owner, member, started_path):
    await record_visit(owner, started_path, memberIds=[owner.id, member.id])

    await member.delete_account()

    assert (await owner.fetch_json(started_path))["visit"]["memberIds"] == [owner.id]


@pytest.mark.parametrize("expected_method", ["dice", "poll", "manual"])
async def test_visit_has_the_choice_method(server, group, owner, expected_method):
    restaurant_ids = await group.save_restaurants(owner, 2)
    body = {"restaurantId": restaurant_ids[0], "startsAt": build_start_time()}
    if expected_method != "manual":
        if expected_method == "dice":
            await group.pick_restaurant(owner)
        else:
            await owner.post(f"{await group.create_poll(owner, restaurant_ids)}/close")
        [result] = await list_results(group)
        body |= {"restaurantId": result["restaurant"]["id"], "pickMessageId": result["id"]}

    await record_visit(owner, await create_plan(group, owner, **body))

    rows = await server.execute_sql(
        "SELECT choice_method FROM visits WHERE restaurant_id = :id", id=body["restaurantId"]
    )
    assert list(rows) == [(expected_method,)]
