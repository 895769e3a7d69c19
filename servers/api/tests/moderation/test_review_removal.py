import pytest

from tests.support.clients import fetch_error


@pytest.fixture
def path(group, restaurant):
    return group.build_restaurant_path(restaurant)


async def list_other_reviews(user, path):
    return (await user.fetch_json(f"{path}/reviews"))["otherReviews"]


async def test_owner_removes_a_former_members_review(group, owner, member, path):
    await member.put(f"{path}/review", rating=1, comment="Abuse")
    await group.remove_member(member)
    [review] = await list_other_reviews(owner, path)

    await owner.delete(f"{path}/reviews/{review['handle']}")

    assert await list_other_reviews(owner, path) == []


async def test_removal_causes_no_event(server, owner, member, path):
    await member.put(f"{path}/review", rating=1)
    [review] = await list_other_reviews(owner, path)
    socket = await server.connect_socket(owner)

    await owner.delete(f"{path}/reviews/{review['handle']}")

    assert await socket.drain_events() == []


async def test_handle_does_not_follow_an_edited_review(owner, member, path):
    await member.put(f"{path}/review", rating=1, comment="Abuse")
    [review] = await list_other_reviews(owner, path)
    await member.put(f"{path}/review", rating=1, comment="Too salty")

    request = owner.delete(f"{path}/reviews/{review['handle']}")

    assert await fetch_error(request) == (404, "review_not_found")


async def test_repeated_removal_keeps_an_equal_review(group, owner, member, non_member, path):
    await group.add_member(non_member)
    for author in (member, non_member):
        await author.put(f"{path}/review", rating=1)
    removal_path = f"{path}/reviews/{(await list_other_reviews(owner, path))[0]['handle']}"
    await owner.delete(removal_path)

    assert await fetch_error(owner.delete(removal_path)) == (404, "review_not_found")
    assert len(await list_other_reviews(owner, path)) == 1


async def test_only_reviews_in_former_groups_are_listed(group, member, restaurant, path):
    await member.put(f"{path}/review", rating=2, comment="Cold")
    assert await member.fetch_json("/account/reviews") == []

    await member.delete(f"{group.path}/membership")

    [review] = await member.fetch_json("/account/reviews")
    assert (review["restaurantName"], review["comment"]) == (restaurant["name"], "Cold")


async def test_former_member_deletes_only_their_review(group, owner, member, restaurant, path):
    await owner.put(f"{path}/review", rating=5)
    await member.put(f"{path}/review", rating=2)
    await group.remove_member(member)

    await member.delete(f"/account/reviews/{restaurant['id']}")

    reviews = await owner.fetch_json(f"{path}/reviews")
    assert (reviews["ownReview"]["rating"], reviews["otherReviews"]) == (5, [])
