"""Calls any GET route of the OpenAPI document, so that a new route is covered automatically."""

from forkroll.app import create_api
from harness.cities import TOKYO_ID
from tests.support.guests import build_meal_path, share_meal

SKIPPED_PATHS = {
    # They are not JSON resources of a signed-in user.
    "/socket",
    "/photos/{photoKey}",
    # It has a timestamp and one statement per section. test_data_export.py checks what it holds.
    "/account/export",
}


def list_read_paths():
    paths = create_api().openapi()["paths"]
    return [path for path in paths if "get" in paths[path] and path not in SKIPPED_PATHS]


async def read_route(path, group, restaurant_id, poll_path):
    """Reads as the group's owner. The group must have a plan."""
    values = {
        "groupId": group.id,
        "restaurantId": restaurant_id,
        "pollId": poll_path.rpartition("/")[2],
    }
    if "{code}" in path:
        values["code"] = (await group.owner.fetch_json(f"{group.path}/invite"))["code"]
    if "{planId}" in path:
        values["planId"] = (await group.find_card(group.owner))["plans"][0]["id"]
    if "{mealId}" in path:
        values["mealId"] = values["pollId"]
    if "{token}" in path:
        values["token"] = await share_meal(group.owner, build_meal_path(poll_path))
    return await group.owner.get(path.format(**values), query="Ramen", after=0, cityId=TOKYO_ID)
