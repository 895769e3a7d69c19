"""Reading a group's restaurants, as one member sees them."""

from typing import Annotated, Any
from uuid import UUID

from fastapi import Path
from sqlalchemy import (
    ColumnElement,
    Float,
    Select,
    SQLColumnExpression,
    func,
    select,
    true,
)

from forkroll.chat.queries import select_display_name
from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.membership.access import GroupAccess
from forkroll.places.romanization import romanize_area_at
from forkroll.restaurants.models import IS_SAVED, PersonalNote, Restaurant
from forkroll.restaurants.reviews.models import Review
from forkroll.restaurants.schemas import RestaurantResponse
from forkroll.restaurants.visits.models import Visit

RestaurantId = Annotated[UUID, Path(alias="restaurantId")]

RATINGS = (
    select(
        func.avg(Review.rating.cast(Float)).label("average_rating"),
        func.count().label("rating_count"),
    )
    .where(Review.restaurant_id == Restaurant.id)
    .lateral()
)
LAST_VISITED_ON = select(func.max(Visit.visited_on)).where(Visit.restaurant_id == Restaurant.id)
RESPONSE_COLUMNS = (
    *Restaurant.__table__.columns,
    select_display_name(Restaurant.added_by_id).label("added_by_name"),
    LAST_VISITED_ON.label("last_visited_on"),
)


def select_restaurant_rows(
    access: GroupAccess, *columns: SQLColumnExpression[Any]
) -> Select[*tuple[Any, ...]]:
    """Selects `columns`, the rating and the caller's note of each saved restaurant."""
    is_own_note = (PersonalNote.restaurant_id == Restaurant.id) & (
        PersonalNote.user_id == access.user.id
    )
    return (
        select(*columns, RATINGS, PersonalNote.text.label("note"))
        .select_from(Restaurant)
        .join(RATINGS, true())
        .outerjoin(PersonalNote, is_own_note)
        .where(Restaurant.group_id == access.group_id, IS_SAVED)
    )


async def list_restaurants(
    access: GroupAccess, *conditions: ColumnElement[bool]
) -> list[RestaurantResponse]:
    """Returns the saved restaurants that meet `conditions`, newest first."""
    result = await access.session.execute(
        select_restaurant_rows(access, *RESPONSE_COLUMNS)
        .where(*conditions)
        .order_by(Restaurant.created_at.desc(), Restaurant.id)
    )
    # `Row._asdict()` is several times slower.
    column_names = list(result.keys())
    return [
        RestaurantResponse(
            **dict(zip(column_names, row, strict=True)),
            area_en=romanize_area_at(row.area, row.lat, row.lng, row.city_id),
            can_manage=access.can_manage(row.added_by_id),
        )
        for row in result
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
