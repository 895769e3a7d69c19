"""Calls every route under `/groups/{groupId}` as every kind of caller."""

import pytest

from forkroll.app import create_api
from tests.support.clients import create_id, encode_image, fetch_status, read_json
from tests.support.fakes import KNOWN_LINK
from tests.support.guests import add_guest, build_meal_path
from tests.support.plans import build_start_time, create_plan, post_plan
from tests.support.routines import EMPTY_CRITERIA, ROUTINE_BODY, create_filter, create_routine

PREFIX = "/groups/{groupId}"
ROLES = ("signed_out", "non_member", "requester", "removed_member", "member", "owner")


def allow_members(status):
    return (401, 404, 404, 404, status, status)


def allow_owner(status):
    return (401, 404, 404, 404, 403, status)


# The statuses are in the order of ROLES. The owner created the restaurant, message, poll and plan.
EXPECTED_STATUSES = {
    "PATCH ": allow_owner(200),
    "DELETE ": allow_owner(204),
    "PUT /owner": allow_owner(204),
    "GET /members": allow_members(200),
    "DELETE /members/{userId}": allow_owner(204),
    "DELETE /membership": (401, 404, 404, 404, 204, 409),
    "GET /invite": allow_owner(200),
    "POST /invite": allow_owner(200),
    "POST /join-request": (401, 204, 409, 204, 409, 409),
    "DELETE /join-request": (401, 404, 204, 404, 404, 404),
    "GET /join-requests": allow_owner(200),
    "POST /join-requests/approve": allow_owner(204),
    "POST /join-requests/{requestId}/approve": allow_owner(204),
    "POST /join-requests/{requestId}/reject": allow_owner(204),
    "GET /bars": allow_owner(200),
    "PUT /bars/{userId}": allow_owner(204),
    "DELETE /bars/{userId}": allow_owner(204),
    "POST /reports": allow_members(204),
    "GET /places": allow_members(200),
    "POST /places/resolve-link": allow_members(200),
    "POST /places/draft": allow_members(200),
    "GET /changes": allow_members(200),
    "GET /restaurants": allow_members(200),
    "GET /restaurants/ratings": allow_members(200),
    "GET /restaurants/removed": allow_members(200),
    "POST /restaurants": allow_members(201),
    "PATCH /restaurants/{restaurantId}": allow_members(200),
    "DELETE /restaurants/{restaurantId}": allow_owner(204),
    "POST /restaurants/{restaurantId}/restore": allow_members(200),
    "PATCH /restaurants/{restaurantId}/facts": allow_members(200),
    "PUT /restaurants/{restaurantId}/note": allow_members(200),
    "GET /restaurants/{restaurantId}/reviews": allow_members(200),
    "PUT /restaurants/{restaurantId}/review": allow_members(204),
    "DELETE /restaurants/{restaurantId}/review": allow_members(204),
    "DELETE /restaurants/{restaurantId}/reviews/{handle}": allow_owner(204),
    "GET /restaurants/{restaurantId}/visits": allow_members(200),
    "PUT /restaurants/{restaurantId}/visits/{visitedOn}": allow_members(200),
    "PATCH /restaurants/{restaurantId}/visits/{visitedOn}/attendees": allow_members(204),
    "GET /history": allow_members(200),
    "DELETE /restaurants/{restaurantId}/visits/{visitedOn}": allow_members(200),
    "POST /imports/preview": allow_members(200),
    "POST /imports": allow_members(200),
    "POST /imports/copy": allow_members(200),
    "DELETE /imports/{importId}": allow_owner(204),
    "GET /export": allow_members(200),
    "GET /messages": allow_members(200),
    "GET /messages/newer": allow_members(200),
    "GET /messages/search": allow_members(200),
    "PUT /messages/{messageId}/reaction": allow_members(200),
    "PUT /mute": allow_members(204),
    "DELETE /mute": allow_members(204),
    "POST /messages": allow_members(200),
    "POST /messages/photo": (401, 404, 404, 404, 404, 200),
    "DELETE /messages/{messageId}": allow_owner(204),
    "POST /photos": allow_members(201),
    "DELETE /photos/{photoKey}": allow_owner(204),
    "GET /restaurants/{restaurantId}/photos": allow_members(200),
    "POST /restaurants/{restaurantId}/photos": (401, 404, 404, 404, 404, 200),
    "DELETE /restaurants/{restaurantId}/photos/{photoKey}": allow_members(200),
    "PUT /restaurants/{restaurantId}/cover": allow_members(200),
    "POST /picks": allow_members(200),
    "POST /polls": allow_members(200),
    "GET /polls/{pollId}": allow_members(200),
    "PUT /polls/{pollId}/votes": allow_members(200),
    "PUT /polls/{pollId}/veto": allow_members(200),
    "POST /polls/{pollId}/close": allow_owner(200),
    "PUT /meals/{mealId}/guest-link": allow_members(200),
    "DELETE /meals/{mealId}/guest-link": allow_members(204),
    "GET /meals/{mealId}/guests": allow_members(200),
    "DELETE /meals/{mealId}/guests/{guestId}": allow_owner(204),
    "POST /plans": allow_members(200),
    "GET /plans/{planId}": allow_members(200),
    "PATCH /plans/{planId}": allow_owner(200),
    "POST /plans/{planId}/cancel": allow_owner(200),
    "PUT /plans/{planId}/rsvp": allow_members(200),
    "PUT /plans/{planId}/outcome": allow_members(200),
    "GET /plans/{planId}/calendar": allow_members(200),
    "PUT /filters/{filterId}": allow_members(200),
    "DELETE /filters/{filterId}": allow_members(204),
    "PUT /routines/{routineId}": allow_owner(200),
    "DELETE /routines/{routineId}": allow_owner(204),
    "PUT /routines/{routineId}/pause": allow_members(200),
    "PUT /routines/{routineId}/skips/{runDate}": allow_members(200),
}
NESTED_ID_NAMES = (
    "{restaurantId}",
    "{messageId}",
    "{photoKey}",
    "{importId}",
    "{mealId}",
    "{pollId}",
    "{planId}",
    "{filterId}",
    "{routineId}",
    "{requestId}",
    "{userId}",
)


@pytest.fixture
async def callers(server, group, owner, member, non_member):
    requester, removed_member = await server.create_user(), await server.create_user()
    await group.add_member(removed_member)
    await group.remove_member(removed_member)
    await group.request_to_join(requester)
    headers = [user.headers for user in (non_member, requester, removed_member, member, owner)]
    return dict(zip(ROLES, [{}, *headers], strict=True))


@pytest.fixture
async def call_route(server, group, owner, member, callers):
    restaurant_ids = await group.save_restaurants(owner, 2)
    await owner.put(f"{group.path}/restaurants/{restaurant_ids[0]}/visits/2024-05-01")
    [join_request] = await owner.fetch_json(f"{group.path}/join-requests")
    restaurant_path = f"{group.path}/restaurants/{restaurant_ids[0]}"
    await member.put(f"{restaurant_path}/review", rating=1)
    [review] = (await owner.fetch_json(f"{restaurant_path}/reviews"))["otherReviews"]
    photo_key = (await group.send_photo(owner))["photos"][0]["photoKey"]
    await owner.post(f"{restaurant_path}/photos", photoKeys=[photo_key])
    meal_path = build_meal_path(await create_plan(group, owner))
    path_values = {
        "photoKey": photo_key,
        "handle": review["handle"],
        "mealId": meal_path.rpartition("/")[2],
        "guestId": await add_guest(owner, meal_path),
        "userId": member.id,
        "requestId": join_request["id"],
        "restaurantId": restaurant_ids[0],
        "importId": (await group.import_rows(owner, [{"place": {"name": "Soba"}}]))["importId"],
        "filterId": await create_filter(group, owner),
        "routineId": (await create_routine(group, owner)).rpartition("/")[2],
        "runDate": build_start_time(days=3)[:10],
        "visitedOn": "2024-05-01",
        "messageId": (await group.send_text(owner))["id"],
        "pollId": read_json(await group.post_poll(owner, restaurant_ids))["pollId"],
        "planId": read_json(await post_plan(group, owner, startsAt=build_start_time()))["id"],
    }
    # A route ignores the fields that it does not declare, so one body serves them all.
    body = {
        "userId": member.id,
        "text": KNOWN_LINK,
        "requestIds": [join_request["id"]],
        "rating": 4,
        "emoji": "👍",
        "isSelected": True,
        "rows": [{"place": {"name": "Udon"}}],
        "sourceGroupId": group.id,
        "photoKey": photo_key,
        "photoKeys": [read_json(await group.post_photo(owner))["photoKey"]],
        "restaurantId": restaurant_ids[0],
        "restaurantIds": restaurant_ids,
        "startsAt": build_start_time(),
        "status": "going",
        "moveCount": 0,
        "targetType": "message",
        "targetId": path_values["messageId"],
        "reason": "spam",
        "isVisited": False,
        "isPaused": False,
        "isSkipped": True,
    }

    async def call_route(route, role, group_path=group.path):
        method, path = route.split(" ")
        options = {"json": {**body, "clientMessageId": create_id(), "place": {"name": role}}}
        if path in ("/filters/{filterId}", "/routines/{routineId}"):
            # A `name` in the shared body would rename the restaurant, which a member cannot.
            options = {"json": {**ROUTINE_BODY, "criteria": EMPTY_CRITERIA}}
        if path == "/photos":
            options = {"files": {"file": encode_image()}}
        if path == "/imports/preview":
            options = {"files": {"file": b"Udon"}}
        return await server.http.request(
            method,
            group_path + path.format(**path_values),
            params={"query": "ramen", "after": 0},
            headers=callers[role],
            **options,
        )

    return call_route


def test_table_lists_every_group_route():
    routes = {
        f"{method.upper()} {path.removeprefix(PREFIX)}"
        for path, operations in create_api().openapi()["paths"].items()
        for method in operations
        if path.startswith(PREFIX)
    }

    assert routes == set(EXPECTED_STATUSES)


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
async def test_each_role_gets_its_status(call_route, route):
    statuses = {role: await fetch_status(call_route(route, role)) for role in ROLES}

    assert statuses == dict(zip(ROLES, EXPECTED_STATUSES[route], strict=True))


@pytest.mark.parametrize(
    "route", [route for route in EXPECTED_STATUSES if any(map(route.count, NESTED_ID_NAMES))]
)
async def test_id_from_another_group_is_not_found(call_route, owner, route):
    other_group = await owner.create_group()

    assert await fetch_status(call_route(route, "owner", other_group.path)) == 404
