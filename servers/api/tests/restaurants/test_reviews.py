import pytest

from tests.support.clients import fetch_status


@pytest.fixture
def path(group, restaurant):
    return group.build_restaurant_path(restaurant)


async def read_rating(group, user):
    [restaurant] = await group.list_restaurants(user)
    return restaurant["averageRating"], restaurant["ratingCount"]


async def test_restaurant_without_reviews_has_no_average(group, owner, restaurant):
    assert await read_rating(group, owner) == (None, 0)


async def test_average_covers_every_member(group, owner, member, path):
    await owner.put(f"{path}/review", rating=4)
    await member.put(f"{path}/review", rating=5)

    assert await read_rating(group, owner) == (4.5, 2)


async def test_second_review_replaces_the_first(group, owner, path):
    await owner.put(f"{path}/review", rating=4)
    await owner.put(f"{path}/review", rating=2)

    assert await read_rating(group, owner) == (2, 1)


async def test_deleting_a_review_keeps_the_others(group, owner, member, path):
    await owner.put(f"{path}/review", rating=4)
    await member.put(f"{path}/review", rating=5)

    await member.delete(f"{path}/review")

    assert await read_rating(group, owner) == (4, 1)


async def test_own_review_is_listed_apart(owner, member, path):
    await owner.put(f"{path}/review", rating=4, comment="Mine")
    await member.put(f"{path}/review", rating=5, comment="Theirs")

    reviews = await owner.fetch_json(f"{path}/reviews")

    assert reviews["ownReview"]["comment"] == "Mine"
    assert [review["comment"] for review in reviews["otherReviews"]] == ["Theirs"]


async def test_review_stays_when_its_author_leaves(group, owner, member, path):
    await member.put(f"{path}/review", rating=5)

    await member.delete(f"{group.path}/membership")

    assert await read_rating(group, owner) == (5, 1)


@pytest.mark.parametrize(
    "review", [{"rating": 0}, {"rating": 6}, {"rating": 3.5}, {"rating": 3, "comment": "x" * 501}]
)
async def test_invalid_review_is_refused(owner, path, review):
    assert await fetch_status(owner.put(f"{path}/review", **review)) == 422


async def test_review_has_the_date_of_the_groups_city(server, owner, restaurant, path):
    await owner.put(f"{path}/review", rating=4)
    await server.execute_sql(
        "UPDATE reviews SET updated_at = '2026-03-01 23:00Z' WHERE restaurant_id = :restaurant_id",
        restaurant_id=restaurant["id"],
    )

    reviews = await owner.fetch_json(f"{path}/reviews")

    assert reviews["ownReview"]["writtenOn"] == "2026-03-02"


async def test_review_date_follows_the_time_zone_and_not_the_longitude(server, owner):
    [madrid, *_] = await owner.fetch_json("/cities", query="Madrid")
    group = await owner.create_group(cityId=madrid["id"])
    restaurant = await group.save_restaurant(owner, "Casa Lucio")
    path = f"{group.path}/restaurants/{restaurant['id']}"
    await owner.put(f"{path}/review", rating=4)
    await server.execute_sql(
        "UPDATE reviews SET updated_at = '2026-07-01 22:30Z' WHERE restaurant_id = :restaurant_id",
        restaurant_id=restaurant["id"],
    )

    reviews = await owner.fetch_json(f"{path}/reviews")

    assert reviews["ownReview"]["writtenOn"] == "2026-07-02"
