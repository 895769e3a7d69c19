import pytest


async def list_notices(user):
    notices = await user.fetch_json("/join-notices")
    return [(notice["groupName"], notice["reason"]) for notice in notices]


@pytest.fixture
async def requester(server, group):
    user = await server.create_user()
    await group.request_to_join(user)
    return user


@pytest.fixture
async def notice_path(group, owner, requester):
    [request] = await owner.fetch_json(f"{group.path}/join-requests")
    await owner.post(f"{group.path}/join-requests/{request['id']}/reject")
    [notice] = await requester.fetch_json("/join-notices")
    return f"/join-notices/{notice['id']}"


@pytest.mark.usefixtures("notice_path")
async def test_rejection_leaves_a_notice(requester):
    assert await list_notices(requester) == [("Friday Ramen Club", "rejected")]


async def test_group_deletion_leaves_a_notice(group, owner, requester):
    await owner.delete(group.path)

    assert await list_notices(requester) == [("Friday Ramen Club", "group_deleted")]


async def test_cancelled_request_leaves_no_notice(group, owner, requester):
    await requester.delete(f"{group.path}/join-request")
    await owner.delete(group.path)

    assert await list_notices(requester) == []


async def test_notice_can_be_dismissed_twice(requester, notice_path):
    for _ in range(2):
        await requester.delete(notice_path)

    assert await list_notices(requester) == []


async def test_another_user_cannot_dismiss_a_notice(owner, requester, notice_path):
    await owner.delete(notice_path)

    assert len(await list_notices(requester)) == 1


@pytest.mark.usefixtures("notice_path")
async def test_new_request_replaces_the_notice(group, requester):
    await group.request_to_join(requester)

    assert await list_notices(requester) == []
