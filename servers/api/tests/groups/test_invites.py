"""The invite page, sharing by members, and approving several requests."""

import pytest

from forkroll.groups import limits
from tests.support.clients import fetch_error, fetch_response, fetch_status
from tests.support.guests import read_preview_tags, read_text


@pytest.fixture
async def page_path(group, owner):
    return f"/join/{(await owner.fetch_json(f'{group.path}/invite'))['code']}"


async def test_page_links_to_the_app(server, page_path):
    page = await server.http.get(page_path.lower())

    assert f'href="forkroll:/{page_path}"' in page.text


async def test_page_names_the_group_in_the_browser_language(server, page_path):
    page = await server.http.get(page_path, headers={"Accept-Language": "fr,zh-TW;q=0.8"})

    assert "朋友邀请你加入“Friday Ramen Club”" in read_text(page)


async def test_preview_has_the_group_name_as_text(server, group, owner, page_path):
    await owner.patch(group.path, name='"><i>R&D')

    page = await server.http.get(page_path)

    assert read_preview_tags(page)["title"] == "You're invited to \"><i>R&D"


async def test_replaced_code_names_no_group(server, group, owner, page_path):
    await owner.post(f"{group.path}/invite")

    page = await fetch_response(server.http.get(page_path))

    assert (page.status_code, "Ramen" in page.text) == (404, False)


async def test_unknown_codes_are_rate_limited(server, page_path, use_production_limits):
    statuses = {await fetch_status(server.http.get("/join/K7PM")) for _ in range(30)}

    assert (statuses, await fetch_status(server.http.get(page_path))) == ({404}, 429)


@pytest.mark.parametrize(("method", "status"), [("GET", 200), ("POST", 403)])
async def test_members_may_read_but_not_replace_a_shared_invite(group, member, method, status):
    await group.owner.patch(group.path, canMembersInvite=True)

    assert await fetch_status(member.request(method, f"{group.path}/invite")) == status


@pytest.mark.parametrize("can_members_invite", [True, False])
async def test_members_hear_of_a_new_code_if_they_share(server, group, member, can_members_invite):
    await group.owner.patch(group.path, canMembersInvite=can_members_invite)
    socket = await server.connect_socket(member)

    await group.owner.post(f"{group.path}/invite")

    event_types = [event["type"] for event in await socket.drain_events()]
    assert ("invite:changed" in event_types) == can_members_invite


@pytest.fixture
async def request_ids(server, group):
    paths = [await group.request_to_join(await server.create_user()) for _ in range(3)]
    return [path.rpartition("/")[2] for path in paths]


async def approve_requests(group, request_ids):
    return await group.owner.post(f"{group.path}/join-requests/approve", requestIds=request_ids)


async def test_only_the_listed_requests_are_approved(group, request_ids):
    await approve_requests(group, request_ids[:2])

    pending_requests = await group.owner.fetch_json(f"{group.path}/join-requests")
    assert [request["id"] for request in pending_requests] == request_ids[2:]


async def test_repeated_approval_adds_each_member_once(group, request_ids):
    for _ in range(2):
        await approve_requests(group, request_ids)

    assert len(await group.list_member_ids()) == 5


async def test_none_is_approved_past_the_member_limit(group, request_ids, monkeypatch):
    monkeypatch.setattr(limits, "MAX_MEMBERS_PER_GROUP", 4)

    assert await fetch_error(approve_requests(group, request_ids)) == (409, "member_limit_reached")
    assert len(await group.list_member_ids()) == 2


async def test_requests_of_another_group_are_ignored(group, request_ids, non_member):
    await approve_requests(await non_member.create_group(), request_ids)

    assert len(await group.owner.fetch_json(f"{group.path}/join-requests")) == 3
