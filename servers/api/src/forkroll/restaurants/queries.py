"""Reading a group's restaurants, as one member sees them."""

from typing import Annotated, Any
from uuid import UUID

from fastapi import Path
from pydantic.alias_generators import to_camel
from sqlalchemy import Boolean, Float, Text, Uuid, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by

from forkroll.chat.queries import select_display_name
from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.membership.access import GroupAccess
from forkroll.restaurants.models import IS_SAVED, PersonalNote, Restaurant
from forkroll.restaurants.reviews.models import Review
from forkroll.restaurants.schemas import RestaurantResponse
from forkroll.restaurants.visits.models import Visit

RestaurantId = Annotated[UUID, Path(alias="restaurantId")]

RATINGS = (
    select(func.avg(Review.rating.cast(Float)).label("average"), func.count().label("review_count"))
    .where(Review.restaurant_id == Restaurant.id)
    .lateral()
)
# Looks up the result of `GroupAccess.can_manage` for the saver.
CAN_MANAGE = func.coalesce(
    bindparam("can_manage_by_member_id", type_=JSONB)[
        Restaurant.added_by_id.cast(Text)
    ].as_boolean(),
    bindparam("can_manage_for_non_member", type_=Boolean),
)
COLUMNS: dict[str, Any] = {
    **Restaurant.__table__.columns,
    # Pydantic's format, which the other routes return.
    "created_at": func.to_char(Restaurant.created_at, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'),
    "added_by_name": select_display_name(Restaurant.added_by_id),
    "can_manage": CAN_MANAGE,
    "average_rating": RATINGS.c.average,
    "rating_count": RATINGS.c.review_count,
    "last_visited_on": select(func.max(Visit.visited_on)).where(
        Visit.restaurant_id == Restaurant.id
    ),
    "note": PersonalNote.text,
}
# One column for each field of `RestaurantResponse`, under its JSON name.
RESTAURANT_ROWS = (
    select(*(COLUMNS[name].label(to_camel(name)) for name in RestaurantResponse.model_fields))
    .select_from(Restaurant)
    .join(RATINGS, true())
    .outerjoin(
        PersonalNote,
        (PersonalNote.restaurant_id == Restaurant.id)
        & (PersonalNote.user_id == bindparam("viewer_id", type_=Uuid)),
    )
    .where(Restaurant.group_id == bindparam("group_id"), IS_SAVED)
    .subquery("restaurant")
)
SELECT_RESTAURANT = select(RESTAURANT_ROWS).where(
    RESTAURANT_ROWS.c.id == bindparam("restaurant_id")
)
SELECT_RESTAURANTS_JSON = select(
    func.json_agg(
        aggregate_order_by(
            RESTAURANT_ROWS.table_valued(), RESTAURANT_ROWS.c.createdAt.collate("C").desc()
        )
    ).cast(Text)
)


def build_viewer_parameters(access: GroupAccess) -> dict[str, object]:
    return {
        "group_id": access.group_id,
        "viewer_id": access.user.id,
        "can_manage_by_member_id": {
            str(member_id): access.can_manage(member_id) for member_id in access.member_ids
        },
        "can_manage_for_non_member": access.can_manage(None),
    }


async def render_restaurant_list(access: GroupAccess) -> str:
    """Returns a JSON array of `RestaurantResponse`, newest first.

    PostgreSQL writes the JSON, which is several times faster than a Python object for each row.
    """
    parameters = build_viewer_parameters(access)
    return await access.session.scalar(SELECT_RESTAURANTS_JSON, parameters) or "[]"


async def describe_restaurant(access: GroupAccess, restaurant_id: UUID) -> RestaurantResponse:
    """Returns a restaurant that the current transaction has just written."""
    await access.session.flush()
    parameters = {**build_viewer_parameters(access), "restaurant_id": restaurant_id}
    result = await access.session.execute(SELECT_RESTAURANT, parameters)
    return RestaurantResponse.model_validate(result.one())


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
