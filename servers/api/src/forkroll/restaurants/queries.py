"""Reading a group's restaurants, as one member sees them."""

from typing import Annotated
from uuid import UUID

from fastapi import Path
from sqlalchemy import ColumnElement, Float, bindparam, func, select, true

from forkroll.accounts.models import User
from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.groups.access import GroupAccess
from forkroll.restaurants.models import PersonalNote, Restaurant
from forkroll.restaurants.schemas import RestaurantResponse
from forkroll.reviews.models import Review
from forkroll.visits.models import Visit

RestaurantId = Annotated[UUID, Path(alias="restaurantId")]

IS_SAVED = Restaurant.removed_at.is_(None)

RATINGS = (
    select(
        func.avg(Review.rating).cast(Float).label("average_rating"),
        func.count().label("rating_count"),
    )
    .where(Review.restaurant_id == Restaurant.id)
    .lateral()
)
SELECT_RESTAURANTS = (
    select(
        Restaurant.__table__,
        User.display_name.label("added_by_name"),
        RATINGS,
        select(func.max(Visit.visited_on))
        .where(Visit.restaurant_id == Restaurant.id)
        .label("last_visited_on"),
        PersonalNote.text.label("note"),
    )
    .select_from(Restaurant)
    .join(RATINGS, true())
    .outerjoin(User, User.id == Restaurant.added_by_id)
    .outerjoin(
        PersonalNote,
        (PersonalNote.restaurant_id == Restaurant.id)
        & (PersonalNote.user_id == bindparam("viewer_id")),
    )
    .where(Restaurant.group_id == bindparam("group_id"), IS_SAVED)
    .order_by(Restaurant.created_at.desc(), Restaurant.id)
)


async def list_restaurants(
    access: GroupAccess, *conditions: ColumnElement[bool]
) -> list[RestaurantResponse]:
    rows = await access.session.execute(
        SELECT_RESTAURANTS.where(*conditions),
        {"group_id": access.group_id, "viewer_id": access.user.id},
    )
    return [
        RestaurantResponse(**row._asdict(), can_manage=access.can_manage(row.added_by_id))
        for row in rows
    ]


async def describe_restaurant(access: GroupAccess, restaurant_id: UUID) -> RestaurantResponse:
    """Returns a restaurant that the current transaction has just written."""
    await access.session.flush()
    [restaurant] = await list_restaurants(access, Restaurant.id == restaurant_id)
    return restaurant


async def require_restaurant(
    access: GroupAccess, restaurant_id: UUID, *, include_removed: bool = False
) -> Restaurant:
    restaurant = await access.session.get(Restaurant, restaurant_id)
    if (
        restaurant is None
        or restaurant.group_id != access.group_id
        or (restaurant.removed_at is not None and not include_removed)
    ):
        raise NotFoundError(
            ErrorCode.RESTAURANT_NOT_FOUND, f"Restaurant {restaurant_id} was not found"
        )
    return restaurant
