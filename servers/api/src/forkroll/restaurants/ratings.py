"""Ratings and the caller's notes, which change without a revision so that nobody can time them."""

from uuid import UUID, uuid5

from sqlalchemy import or_

from forkroll.membership.access import GroupAccess
from forkroll.restaurants.models import PersonalNote, Restaurant
from forkroll.restaurants.queries import RATINGS, build_viewer_parameters, select_restaurant_rows
from forkroll.restaurants.schemas import RatingsResponse, RestaurantRatingResponse

DIGEST_NAMESPACE = UUID(int=0)


def compute_digest(ratings: list[RestaurantRatingResponse]) -> UUID:
    """The app computes the same value from its stored list. See docs/realtime.md."""
    lines = [
        f"{rating.id} {rating.rating_count} "
        f"{round((rating.average_rating or 0) * rating.rating_count)} {rating.note or ''}"
        for rating in ratings
    ]
    return uuid5(DIGEST_NAMESPACE, "\n".join(sorted(lines)))


async def list_ratings(access: GroupAccess, known_digest: UUID | None) -> RatingsResponse:
    result = await access.session.execute(
        select_restaurant_rows(Restaurant.id).where(
            or_(RATINGS.c.ratingCount > 0, PersonalNote.text.is_not(None))
        ),
        build_viewer_parameters(access),
    )
    ratings = [RestaurantRatingResponse.model_validate(row) for row in result.mappings()]
    return RatingsResponse(restaurants=None if compute_digest(ratings) == known_digest else ratings)
