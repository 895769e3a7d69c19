"""Reading a group's restaurants, as one member sees them."""

from collections.abc import Iterable
from typing import Annotated, Any
from uuid import UUID

from fastapi import Path
from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ARRAY,
    Boolean,
    Float,
    Select,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    case,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by

from forkroll.chat.queries import select_display_name
from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.membership.access import GroupAccess
from forkroll.membership.group_rows import find_group_row
from forkroll.photos.models import Photo
from forkroll.restaurants.models import IS_SAVED, PersonalNote, Restaurant
from forkroll.restaurants.reviews.models import Review
from forkroll.restaurants.schemas import RestaurantResponse
from forkroll.restaurants.visits.models import Visit

RestaurantId = Annotated[UUID, Path(alias="restaurantId")]

RATINGS = (
    select(
        func.avg(Review.rating.cast(Float)).label("averageRating"),
        func.count().label("ratingCount"),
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
# `build_viewer_parameters` applies `GroupAccess.can_manage` to each member and to a non-member.
CAN_MANAGE = case(
    (Restaurant.added_by_id == any_(bindparam("managed_ids", type_=ARRAY(Uuid))), True),
    (Restaurant.added_by_id == any_(bindparam("member_ids", type_=ARRAY(Uuid))), False),
    else_=bindparam("can_manage_others", type_=Boolean),
)
RESPONSE_COLUMNS = (
    *(
        column.label(to_camel(column.name))
        for column in Restaurant.__table__.columns
        if column.name in RestaurantResponse.model_fields and column.name != "created_at"
    ),
    func.to_char(Restaurant.created_at, 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"').label("createdAt"),
    select_display_name(Restaurant.added_by_id).label("addedByName"),
    CAN_MANAGE.label("canManage"),
    LAST_VISITED_ON.label("lastVisitedOn"),
    COVER.label("cover"),
)


def build_viewer_parameters(access: GroupAccess) -> dict[str, object]:
    return {
        "group_id": access.group_id,
        "viewer_id": access.user.id,
        "member_ids": access.member_ids,
        "managed_ids": list(filter(access.can_manage, access.member_ids)),
        "can_manage_others": access.can_manage(None),
    }


def select_restaurant_rows(*columns: SQLColumnExpression[Any]) -> Select[*tuple[Any, ...]]:
    """Selects `columns`, the rating and the viewer's note of each saved restaurant.

    Execute it with `build_viewer_parameters`.
    """
    is_own_note = (PersonalNote.restaurant_id == Restaurant.id) & (
        PersonalNote.user_id == bindparam("viewer_id")
    )
    return (
        select(*columns, RATINGS, PersonalNote.text.label("note"))
        .select_from(Restaurant)
        .join(RATINGS, true())
        .outerjoin(PersonalNote, is_own_note)
        .where(Restaurant.group_id == bindparam("group_id"), IS_SAVED)
    )


RESPONSE_ROWS = select_restaurant_rows(*RESPONSE_COLUMNS)
SELECT_BY_IDS = RESPONSE_ROWS.where(Restaurant.id == any_(bindparam("ids", type_=ARRAY(Uuid))))
LIST_ROWS = RESPONSE_ROWS.subquery()
NEWEST_FIRST = (LIST_ROWS.c.createdAt.collate("C").desc(), LIST_ROWS.c.id)
SELECT_LIST_JSON = select(
    func.json_agg(aggregate_order_by(LIST_ROWS.table_valued(), *NEWEST_FIRST)).cast(Text)
)


async def fetch_list_json(access: GroupAccess) -> str:
    """Returns every `RestaurantResponse` of the group as a JSON array, newest first.

    PostgreSQL writes it, because a Python object for each restaurant halves the request rate.
    """
    return await access.session.scalar(SELECT_LIST_JSON, build_viewer_parameters(access)) or "[]"


async def find_restaurants(access: GroupAccess, ids: Iterable[UUID]) -> list[RestaurantResponse]:
    """Skips an id that the group has not saved, or has removed."""
    parameters = {**build_viewer_parameters(access), "ids": list(ids)}
    result = await access.session.execute(SELECT_BY_IDS, parameters)
    return [RestaurantResponse.model_validate(row) for row in result.mappings()]


async def describe_restaurant(access: GroupAccess, restaurant_id: UUID) -> RestaurantResponse:
    """Returns a restaurant that the current transaction has just written."""
    await access.session.flush()
    [restaurant] = await find_restaurants(access, [restaurant_id])
    return restaurant


async def require_restaurant(
    access: GroupAccess, restaurant_id: UUID, *, include_removed: bool = False
) -> Restaurant:
    restaurant = await find_group_row(access, Restaurant, restaurant_id)
    if restaurant is None or (restaurant.removed_at is not None and not include_removed):
        raise NotFoundError(
            ErrorCode.RESTAURANT_NOT_FOUND, f"Restaurant {restaurant_id} was not found"
        )
    return restaurant
