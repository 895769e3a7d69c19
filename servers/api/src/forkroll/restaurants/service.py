"""Editing, removing and restoring restaurants."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.core.errors import ConflictError, ErrorCode, ForbiddenError
from forkroll.core.geo import compute_distance_meters
from forkroll.core.schemas import Coordinate
from forkroll.membership.access import GroupAccess
from forkroll.places.areas import parse_area
from forkroll.restaurants.identity.names import build_text_key
from forkroll.restaurants.models import IS_SAVED, Restaurant
from forkroll.restaurants.queries import describe_restaurant, require_restaurant
from forkroll.restaurants.schemas import (
    RemovedRestaurantResponse,
    RestaurantResponse,
    UpdateRestaurantRequest,
)
from forkroll.restaurants.tags import edit_tags

MAX_RESTAURANTS_PER_GROUP = 2000
SAME_AREA_METERS = 1000
SAVER_TEXT_FIELDS = {"name", "name_en", "name_zh", "name_ja", "branch", "address", "area"}


def require_manager(access: GroupAccess, restaurant: Restaurant) -> None:
    if not access.can_manage(restaurant.added_by_id):
        raise ForbiddenError(
            ErrorCode.SAVER_REQUIRED, f"The caller did not save restaurant {restaurant.id}"
        )


async def count_free_slots(access: GroupAccess) -> int:
    """Returns how many more restaurants the group can save."""
    result = await access.session.execute(
        select(func.count()).where(Restaurant.group_id == access.group_id, IS_SAVED)
    )
    return max(MAX_RESTAURANTS_PER_GROUP - result.scalar_one(), 0)


async def enforce_restaurant_limit(access: GroupAccess, added_count: int) -> None:
    if added_count > await count_free_slots(access):
        raise ConflictError(
            ErrorCode.RESTAURANT_LIMIT_REACHED,
            f"A group has at most {MAX_RESTAURANTS_PER_GROUP} restaurants",
        )


def _move_pin(access: GroupAccess, restaurant: Restaurant, pin: Coordinate) -> None:
    if restaurant.lat is not None and restaurant.lng is not None:
        require_manager(access, restaurant)
        meters = compute_distance_meters(restaurant.lat, restaurant.lng, pin.lat, pin.lng)
        if meters > SAME_AREA_METERS:
            restaurant.area = None
    restaurant.lat, restaurant.lng = pin.lat, pin.lng


def _edit_texts(restaurant: Restaurant, texts: dict[str, str]) -> None:
    """Values that depend on the old name or address follow it, unless `texts` sets them."""
    if "name" in texts and build_text_key(texts["name"]) != build_text_key(restaurant.name):
        restaurant.name_en = restaurant.name_zh = restaurant.name_ja = None
    if "address" in texts and texts["address"] != restaurant.address:
        restaurant.area = parse_area(texts["address"]) or restaurant.area
    for name, text in texts.items():
        setattr(restaurant, name, text or None)


async def update_restaurant(
    access: GroupAccess, restaurant_id: UUID, request: UpdateRestaurantRequest
) -> RestaurantResponse:
    """Any member can edit tags and set a missing pin. Other changes are the saver's."""
    restaurant = await require_restaurant(access, restaurant_id)
    if request.coordinate is not None:
        _move_pin(access, restaurant, request.coordinate)
    if texts := request.model_dump(include=SAVER_TEXT_FIELDS, exclude_none=True, by_alias=False):
        require_manager(access, restaurant)
        _edit_texts(restaurant, texts)
    if request.tags is not None:
        await edit_tags(access, restaurant, request.tags, request.previous_tags)
    await record_change(access, EntityType.RESTAURANT, restaurant_id)
    return await describe_restaurant(access, restaurant_id)


async def remove_restaurant(access: GroupAccess, restaurant_id: UUID) -> None:
    restaurant = await require_restaurant(access, restaurant_id, include_removed=True)
    require_manager(access, restaurant)
    if restaurant.removed_at is None:
        restaurant.removed_at = datetime.now(UTC)
        await record_change(access, EntityType.RESTAURANT, restaurant_id)


async def restore_restaurant(access: GroupAccess, restaurant_id: UUID) -> RestaurantResponse:
    restaurant = await require_restaurant(access, restaurant_id, include_removed=True)
    if restaurant.removed_at is not None:
        require_manager(access, restaurant)
        await enforce_restaurant_limit(access, 1)
        restaurant.removed_at = None
        await record_change(access, EntityType.RESTAURANT, restaurant_id)
    return await describe_restaurant(access, restaurant_id)


async def list_removed_restaurants(access: GroupAccess) -> list[RemovedRestaurantResponse]:
    restaurants = await access.session.scalars(
        select(Restaurant)
        .where(Restaurant.group_id == access.group_id, ~IS_SAVED)
        .order_by(Restaurant.removed_at.desc(), Restaurant.created_at.desc())
        .limit(MAX_RESTAURANTS_PER_GROUP)
    )
    return [
        RemovedRestaurantResponse(
            **vars(restaurant), can_manage=access.can_manage(restaurant.added_by_id)
        )
        for restaurant in restaurants
    ]
