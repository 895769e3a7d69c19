"""Calls every route that takes a guest token as every kind of caller."""

import pytest

from forkroll.guests import pages
from forkroll.guests.links import generate_token
from tests.support.guests import GuestBrowser, build_meal_path, list_guests, share_meal
from tests.support.plans import create_plan

ROLES = (
    "unknown_link",
    "revoked_link",
    "expired_link",
    "removed_guest",
    "visitor",
    "guest",
    "non_member",
    "member",
)


def allow_link_holders(status):
    """A bearer token gives no more than the link does."""
    return (404, 404, 410, 403, status, status, status, status)


# The statuses are in the order of ROLES.
EXPECTED_STATUSES = {
    "GET /meal/{token}": allow_link_holders(200),
    "HEAD /meal/{token}": allow_link_holders(200),
    "POST /meal/{token}": allow_link_holders(303),
    "GET /guest/{token}": allow_link_holders(200),
    "HEAD /guest/{token}": allow_link_holders(200),
    "POST /guest/{token}": allow_link_holders(303),
    "GET /guest/{token}/calendar.ics": allow_link_holders(200),
    "GET /guest-links/{token}": (401, 401, 401, 401, 401, 401, 404, 200),
}


@pytest.fixture
async def browsers(server, group, member, non_member):
    browsers, meal_paths = {}, {}
    for role in ROLES:
        meal_paths[role] = build_meal_path(await create_plan(group, member))
        browsers[role] = GuestBrowser(server, await share_meal(member, meal_paths[role]))
        await browsers[role].open_page()
    for role in ("revoked_link", "expired_link", "removed_guest", "guest"):
        await browsers[role].submit_answer()

    browsers["unknown_link"].token = generate_token()
    await member.delete(f"{meal_paths['revoked_link']}/guest-link")
    await server.execute_sql(
        "UPDATE plans SET starts_at = now() - interval '1 day' WHERE id = :id",
        id=meal_paths["expired_link"].rpartition("/")[2],
    )
    [guest] = await list_guests(member, meal_paths["removed_guest"])
    await member.delete(f"{meal_paths['removed_guest']}/guests/{guest['id']}")
    browsers["non_member"].headers.update(non_member.headers)
    browsers["member"].headers.update(member.headers)
    return browsers


def test_table_lists_every_page_route():
    routes = {f"{method} {route.path}" for route in pages.router.routes for method in route.methods}

    assert routes == set(EXPECTED_STATUSES) - {"GET /guest-links/{token}"}


@pytest.mark.parametrize("route", EXPECTED_STATUSES)
async def test_each_role_gets_its_status(browsers, route):
    method, path = route.split(" ")
    data = {"name": "Tom", "status": "going"} if method == "POST" else None

    statuses = {
        role: (
            await browser.request(method, path.format(token=browser.token), data=data)
        ).status_code
        for role, browser in browsers.items()
    }

    assert statuses == dict(zip(ROLES, EXPECTED_STATUSES[route], strict=True))


async def test_guest_credentials_open_no_group_route(browser, plan_path):
    await browser.submit_answer()
    browser.headers["Authorization"] = f"Bearer {browser.token}"

    assert (await browser.request("GET", plan_path)).status_code == 401
