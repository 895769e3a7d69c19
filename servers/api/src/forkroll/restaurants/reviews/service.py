"""Anonymous reviews. They cause no message, event or notification, which would time them."""

from uuid import UUID

from sqlalchemy import Date, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from forkroll.cities.models import City
from forkroll.membership.access import GroupAccess
from forkroll.restaurants.queries import require_restaurant
from forkroll.restaurants.reviews.models import Review
from forkroll.restaurants.reviews.schemas import (
    ReviewListResponse,
    ReviewResponse,
    SetReviewRequest,
)


async def list_reviews(access: GroupAccess, restaurant_id: UUID) -> ReviewListResponse:
    await require_restaurant(access, restaurant_id)
    # The writer's or the reader's own zone would reveal who wrote a review, or at what time.
    time_zone = select(City.time_zone).where(City.id == access.city_id).scalar_subquery()
    local_time = func.timezone(time_zone, Review.updated_at)
    written_on = local_time.cast(Date).label("written_on")
    result = await access.session.execute(
        select(Review.rating, Review.comment, written_on, Review.author_id)
        .where(Review.restaurant_id == restaurant_id)
        # Ids are random, so the order within a day reveals nothing.
        .order_by(written_on.desc(), Review.id)
    )
    reviews = {row.author_id: ReviewResponse.model_validate(row) for row in result}
    own_review = reviews.pop(access.user.id, None)
    return ReviewListResponse(own_review=own_review, other_reviews=list(reviews.values()))


async def set_review(access: GroupAccess, restaurant_id: UUID, request: SetReviewRequest) -> None:
    await require_restaurant(access, restaurant_id)
    values = {"rating": request.rating, "comment": request.comment or None}
    await access.session.execute(
        insert(Review)
        .values(restaurant_id=restaurant_id, author_id=access.user.id, **values)
        .on_conflict_do_update(
            index_elements=[Review.restaurant_id, Review.author_id],
            set_={**values, "updated_at": func.now()},
        )
    )


async def delete_review(access: GroupAccess, restaurant_id: UUID) -> None:
    await require_restaurant(access, restaurant_id)
    await access.session.execute(
        delete(Review).where(
            Review.restaurant_id == restaurant_id, Review.author_id == access.user.id
        )
    )
