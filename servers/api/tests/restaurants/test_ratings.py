from uuid import UUID

from forkroll.restaurants.ratings import compute_digest
from forkroll.restaurants.schemas import RestaurantRatingResponse


async def fetch_ratings(group, user, **params):
    return (await user.fetch_json(f"{group.path}/restaurants/ratings", **params))["restaurants"]


async def test_ratings_hold_the_average_and_only_the_own_note(group, owner, member, restaurant):
    await group.save_restaurant(member, "Koharu", note="Yuzu")
    await member.put(f"{group.build_restaurant_path(restaurant)}/review", rating=4)

    assert await fetch_ratings(group, owner) == [
        {"id": restaurant["id"], "averageRating": 4, "ratingCount": 1, "note": None}
    ]


async def test_known_ratings_are_not_sent_again(group, member, restaurant):
    await member.put(f"{group.build_restaurant_path(restaurant)}/review", rating=4)
    ratings = [RestaurantRatingResponse(**item) for item in await fetch_ratings(group, member)]

    assert await fetch_ratings(group, member, digest=str(compute_digest(ratings))) is None


def test_digest_is_the_one_that_the_app_computes():
    rating = RestaurantRatingResponse(
        id=UUID(int=1), average_rating=13 / 3, rating_count=3, note="柚子 🍜"
    )

    # apps/mobile/src/services/feed/syncGroup.test.ts has the same value.
    assert compute_digest([rating]) == UUID("51661952-dd30-5ddb-bdf3-268e4a15e6e9")
