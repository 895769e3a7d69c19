"""Anonymous reviews. They cause no message, event or notification, which would time them."""

import json
from collections import Counter
from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import Date, Row, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.cities.models import City
from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.membership.access import GroupAccess
from forkroll.membership.models import Membership
from forkroll.restaurants.models import Restaurant
from forkroll.restaurants.queries import require_restaurant
from forkroll.restaurants.reviews.models import Review
from forkroll.restaurants.reviews.schemas import (
    FormerReviewResponse,
    OtherReviewResponse,
    ReviewListResponse,
    ReviewResponse,
    SetReviewRequest,
)

# The writer's or the reader's own zone would reveal who wrote a review, or at what time.
WRITTEN_ON = func.timezone(City.time_zone, Review.updated_at).cast(Date).label("written_on")
SELECT_REVIEWS = (
    select(Review.__table__, WRITTEN_ON)
    .join_from(Review, Restaurant)
    .join(City, City.id == Restaurant.city_id)
    # Ids are random, so the order within a day reveals nothing.
    .order_by(WRITTEN_ON.desc(), Review.id)
)

ReviewRow = Row[*tuple[Any, ...]]


def index_by_handle(restaurant_id: UUID, rows: Sequence[ReviewRow]) -> dict[UUID, ReviewRow]:
    """A handle is computed from what the list shows, so it cannot reveal anything more.

    The handles of equal reviews include their count. A repeated removal therefore finds nothing,
    and does not remove the next of them.
    """
    contents = [json.dumps([row.rating, row.comment, str(row.written_on)]) for row in rows]
    total_counts, seen_counts = Counter(contents), Counter[str]()
    rows_by_handle = {}
    for row, content in zip(rows, contents, strict=True):
        seen_counts[content] += 1
        name = f"{seen_counts[content]}/{total_counts[content]} {content}"
        rows_by_handle[uuid5(restaurant_id, name)] = row
    return rows_by_handle


async def load_reviews(
    access: GroupAccess, restaurant_id: UUID
) -> tuple[ReviewRow | None, dict[UUID, ReviewRow]]:
    """Returns the caller's review, and the others by handle."""
    await require_restaurant(access, restaurant_id)
    result = await access.session.execute(SELECT_REVIEWS.where(Restaurant.id == restaurant_id))
    rows = {row.author_id: row for row in result}
    own_row = rows.pop(access.user.id, None)
    return own_row, index_by_handle(restaurant_id, list(rows.values()))


async def list_reviews(access: GroupAccess, restaurant_id: UUID) -> ReviewListResponse:
    own_row, other_rows = await load_reviews(access, restaurant_id)
    return ReviewListResponse(
        own_review=ReviewResponse.model_validate(own_row) if own_row else None,
        other_reviews=[
            OtherReviewResponse(handle=handle, **row._asdict())
            for handle, row in other_rows.items()
        ],
    )


async def require_review(access: GroupAccess, restaurant_id: UUID, handle: UUID) -> ReviewRow:
    _, other_rows = await load_reviews(access, restaurant_id)
    if handle not in other_rows:
        raise NotFoundError(ErrorCode.REVIEW_NOT_FOUND, f"Review {handle} has changed or is gone")
    return other_rows[handle]


async def remove_review(access: GroupAccess, restaurant_id: UUID, handle: UUID) -> None:
    row = await require_review(access, restaurant_id, handle)
    await access.session.execute(delete(Review).where(Review.id == row.id))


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
    await delete_own_review(access.session, access.user.id, restaurant_id)


async def delete_own_review(session: AsyncSession, user_id: UUID, restaurant_id: UUID) -> None:
    await session.execute(delete(Review).filter_by(restaurant_id=restaurant_id, author_id=user_id))


async def list_former_reviews(session: AsyncSession, user_id: UUID) -> list[FormerReviewResponse]:
    is_member = exists().where(
        Membership.group_id == Restaurant.group_id, Membership.user_id == user_id
    )
    rows = await session.execute(
        SELECT_REVIEWS.add_columns(Restaurant.name.label("restaurant_name")).where(
            Review.author_id == user_id, ~is_member
        )
    )
    return [FormerReviewResponse.model_validate(row) for row in rows]
