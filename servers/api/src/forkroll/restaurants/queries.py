"""Reading a group's restaurants, as one member sees them."""

from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from fastapi import Path
from pydantic.alias_generators import to_camel
from pydantic_core import from_json
from sqlalchemy import (
    ColumnElement,
    Float,
    Select,
    SQLColumnExpression,
    Text,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from forkroll.chat.queries import select_display_name
from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.membership.access import GroupAccess
from forkroll.photos.models import Photo
from forkroll.places.romanization import romanize_area_at
from forkroll.restaurants.facts.schemas import RestaurantFacts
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
# A BlurHash of one component, which is the average color. The nine components of 500 covers would
# add 9 KB to the compressed list.
COVER_BLURHASH = "00" + func.substr(Photo.blurhash, 3, 4, type_=Text)
COVER = (
    select(
        func.json_build_object(
            "photoKey", Photo.key, "blurhash", COVER_BLURHASH, "authorId", Photo.uploader_id
        )
    )
    .where(Photo.restaurant_id == Restaurant.id)
    .order_by(Photo.is_cover.desc(), Photo.created_at, Photo.key)
    .limit(1)
)
RESPONSE_COLUMNS = (
    *(
        column.label(to_camel(column.name))
        for column in Restaurant.__table__.columns
        if column.name in RestaurantResponse.model_fields
    ),
    select_display_name(Restaurant.added_by_id).label("addedByName"),
    LAST_VISITED_ON.label("lastVisitedOn"),
    COVER.label("cover"),
)
# A response omits these fields when they are null.
OPTIONAL_FIELD_NAMES = ["cover", *map(to_camel, RestaurantFacts.model_fields)]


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


async def fetch_restaurant_items(
    access: GroupAccess, *conditions: ColumnElement[bool]
) -> list[dict[str, Any]]:
    """Returns the saved restaurants that meet `conditions`, newest first, by JSON field name."""
    rows = select_restaurant_rows(access, *RESPONSE_COLUMNS).where(*conditions).subquery()
    # The driver decodes one JSON value four times as fast as a row for each restaurant.
    array = func.json_agg(
        aggregate_order_by(rows.table_valued(), rows.c.createdAt.desc(), rows.c.id)
    )
    items: list[dict[str, Any]] = from_json(
        await access.session.scalar(select(array.cast(Text))) or "[]"
    )

    can_manage_by_saver = {str(saver): access.can_manage(saver) for saver in access.member_ids}
    can_manage_others = access.can_manage(None)
    for item in items:
        item["areaEn"] = romanize_area_at(item["area"], item["lat"], item["lng"], access.city_id)
        item["averageRating"] = item.pop("average_rating")
        item["ratingCount"] = item.pop("rating_count")
        item["canManage"] = can_manage_by_saver.get(item["addedById"], can_manage_others)
        item["createdAt"] = datetime.fromisoformat(item["createdAt"])
        for name in OPTIONAL_FIELD_NAMES:
            if item[name] is None:
                del item[name]
    return items


async def list_restaurants(
    access: GroupAccess, *conditions: ColumnElement[bool]
) -> list[RestaurantResponse]:
    items = await fetch_restaurant_items(access, *conditions)
    return [RestaurantResponse.model_validate(item) for item in items]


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
