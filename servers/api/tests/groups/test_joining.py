import pytest
from hypothesis import given
from hypothesis import strategies as st

from forkroll.groups.invite_codes import INVITE_CODE_ALPHABET, normalize_invite_code
from harness.cities import SHANGHAI_ID, TOKYO_ID
from tests.support.clients import create_id, fetch_error, fetch_response, fetch_status, read_error


@pytest.fixture
async def invite_code(group, owner):
    return (await owner.fetch_json(f"{group.path}/invite"))["code"]


async def search_group_ids(user, query, city_id=TOKYO_ID):
    result = await user.fetch_json("/group-search", cityId=city_id, query=query)
    return [group["id"] for group in result["groups"]]


async def test_search_ignores_case_width_and_kana_script(owner, non_member):
    suffix = create_id()[:8]
    group = await owner.create_group(f"ラーメン Club {suffix}")

    assert await search_group_ids(non_member, f"ＣＬＵＢ らーめん {suffix}") == [group.id]


async def test_search_is_limited_to_the_city(owner, non_member):
    name = create_id()
    await owner.create_group(name)

    assert await search_group_ids(non_member, name, SHANGHAI_ID) == []


async def test_search_treats_wildcards_as_text(group, non_member):
    assert await search_group_ids(non_member, "Friday%Club") == []


async def test_hidden_group_is_not_found_by_search(owner, non_member):
    name = create_id()
    group = await owner.create_group(name)

    await owner.patch(group.path, isSearchable=False)

    assert await search_group_ids(non_member, name) == []


async def test_hidden_group_needs_its_invite_code(group, owner, non_member, invite_code):
    await owner.patch(group.path, isSearchable=False)
    path = f"{group.path}/join-request"

    assert await fetch_error(non_member.post(path)) == (404, "group_not_found")
    assert await fetch_status(non_member.post(path, inviteCode=invite_code)) == 204


async def test_invite_reveals_only_name_city_and_size(non_member, invite_code):
    preview = await non_member.fetch_json(f"/invites/{invite_code}")

    assert set(preview) == {"id", "name", "city", "memberCount", "relation"}


async def test_invite_preview_tells_the_callers_relation(
    server, group, member, non_member, invite_code
):
    await group.request_to_join(non_member)
    users = [member, non_member, await server.create_user()]

    relations = [(await user.fetch_json(f"/invites/{invite_code}"))["relation"] for user in users]

    assert relations == ["member", "pending", "none"]


async def test_regenerating_invalidates_the_old_code(group, owner, non_member, invite_code):
    await owner.post(f"{group.path}/invite")

    lookup = await fetch_response(non_member.get(f"/invites/{invite_code}"))
    request = await fetch_response(
        non_member.post(f"{group.path}/join-request", inviteCode=invite_code)
    )
    assert read_error(lookup) == read_error(request) == (404, "invite_not_found")


@given(
    code=st.text(INVITE_CODE_ALPHABET, min_size=8, max_size=8),
    separator=st.sampled_from(["", " ", "-", "\u3000", "ー"]),
    width_offset=st.sampled_from([0, 0xFEE0]),
    change_case=st.sampled_from([str.lower, str.upper]),
)
def test_typed_code_normalizes_to_the_code(code, separator, width_offset, change_case):
    typed = "".join(chr(ord(character) + width_offset) for character in change_case(code))

    assert normalize_invite_code(f" {typed[:4]}{separator}{typed[4:]} ") == code


async def test_owner_sees_how_each_request_came(server, group, owner, non_member, invite_code):
    await non_member.post(f"{group.path}/join-request", inviteCode=invite_code)
    await group.request_to_join(await server.create_user())

    requests = await owner.fetch_json(f"{group.path}/join-requests")

    assert [request["source"] for request in requests] == ["invite", "search"]


async def test_only_the_owner_sees_the_pending_count(group, owner, member, non_member):
    await group.request_to_join(non_member)

    counts = [(await group.find_card(user))["pendingRequestCount"] for user in (owner, member)]

    assert counts == [1, 0]


async def test_requester_sees_the_group_as_pending(group, non_member):
    await group.request_to_join(non_member)

    listing = await non_member.fetch_json("/groups")

    assert (listing["groups"], [item["id"] for item in listing["pendingGroups"]]) == (
        [],
        [group.id],
    )


async def test_approval_posts_a_system_message(group, non_member):
    await group.add_member(non_member)

    message = (await group.list_messages(non_member))[-1]

    assert (message["systemType"], message["subjectName"]) == ("member_joined", "Sora")


async def test_rejection_ends_the_request(group, owner, non_member):
    await owner.post(f"{await group.request_to_join(non_member)}/reject")

    assert await non_member.fetch_json("/groups") == {"groups": [], "pendingGroups": []}


async def test_cancelled_request_cannot_be_approved(group, owner, non_member):
    request_path = await group.request_to_join(non_member)

    await non_member.delete(f"{group.path}/join-request")

    assert await fetch_error(owner.post(f"{request_path}/approve")) == (404, "request_not_pending")


async def test_repeated_request_is_refused(group, non_member):
    await group.request_to_join(non_member)

    response = await fetch_response(non_member.post(f"{group.path}/join-request"))

    assert read_error(response) == (409, "request_already_pending")


async def test_member_cannot_request_to_join(group, member):
    assert await fetch_error(member.post(f"{group.path}/join-request")) == (409, "already_member")
