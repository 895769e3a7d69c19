"""Saving, editing and removing restaurants."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.posting import post_message
from forkroll.core.errors import ConflictError, ErrorCode, ForbiddenError
from forkroll.membership.access import GroupAccess
from forkroll.places.areas import parse_area
from forkroll.restaurants.duplicates import (
    build_comparison_key,
    derive_place_id,
    find_existing_restaurant,
)
from forkroll.restaurants.models import IS_SAVED, Restaurant
from forkroll.restaurants.notes import write_note
from forkroll.restaurants.queries import describe_restaurant, require_restaurant
from forkroll.restaurants.schemas import (
    RestaurantResponse,
    SaveRestaurantRequest,
    UpdateRestaurantRequest,
)
from forkroll.restaurants.tags import unify_group_tags
from forkroll.schemas.messages import MessageRestaurant, RestaurantSavedContent

MAX_RESTAURANTS_PER_GROUP = 2000


def require_manager(access: GroupAccess, restaurant: Restaurant) -> None:
    if not access.can_manage(restaurant.added_by_id):
        raise ForbiddenError(
            ErrorCode.SAVER_REQUIRED, f"The caller did not save restaurant {restaurant.id}"
        )


async def enforce_restaurant_limit(access: GroupAccess) -> None:
    result = await access.session.execute(
        select(func.count()).where(Restaurant.group_id == access.group_id, IS_SAVED)
    )
    if result.scalar_one() >= MAX_RESTAURANTS_PER_GROUP:
        raise ConflictError(
            ErrorCode.RESTAURANT_LIMIT_REACHED,
            f"A group has at most {MAX_RESTAURANTS_PER_GROUP} restaurants",
        )


async def save_restaurant(
    access: GroupAccess, request: SaveRestaurantRequest
) -> RestaurantResponse:
    """Saving a removed place restores its entry, with everyone's notes and reviews."""
    place = request.place
    restaurant = await find_existing_restaurant(access, place)
    if restaurant is not None and restaurant.removed_at is None:
        raise ConflictError(
            ErrorCode.RESTAURANT_ALREADY_SAVED,
            "Already saved in this group",
            restaurant_id=restaurant.id,
        )
    await enforce_restaurant_limit(access)
    tags = await unify_group_tags(access, request.tags or (restaurant.tags if restaurant else []))

    if restaurant is None:
        restaurant = Restaurant(
            group_id=access.group_id, city_id=access.city_id, place_id=derive_place_id(place)
        )
        access.session.add(restaurant)
    for name, value in place.model_dump(exclude={"place_id"}, by_alias=False).items():
        if value not in (None, ""):
            setattr(restaurant, name, value)
    restaurant.search_name = build_comparison_key(place.name)
    restaurant.area = restaurant.area or parse_area(restaurant.address or "")
    restaurant.tags = tags
    restaurant.added_by_id = access.user.id
    restaurant.created_at = datetime.now(UTC)
    restaurant.removed_at = None
    await access.session.flush()

    if request.note:
        await write_note(access, restaurant.id, request.note)
    response = await describe_restaurant(access, restaurant.id)
    await record_change(access, EntityType.RESTAURANT, restaurant.id)
    content = RestaurantSavedContent(restaurant=MessageRestaurant.model_validate(response))
    await post_message(access, access.user.id, content)
    return response


async def update_restaurant(
    access: GroupAccess, restaurant_id: UUID, request: UpdateRestaurantRequest
) -> RestaurantResponse:
    """Any member can edit tags and set a missing pin. Other changes are the saver's."""
    restaurant = await require_restaurant(access, restaurant_id)
    if request.name is not None:
        require_manager(access, restaurant)
        restaurant.name = request.name
        restaurant.search_name = build_comparison_key(request.name)
    if request.address is not None:
        require_manager(access, restaurant)
        if request.address != restaurant.address:
            restaurant.area = parse_area(request.address) or restaurant.area
        restaurant.address = request.address or None
    if request.coordinate is not None:
        if restaurant.lat is not None:
            require_manager(access, restaurant)
        restaurant.lat = request.coordinate.lat
        restaurant.lng = request.coordinate.lng
    if request.tags is not None:
        restaurant.tags = await unify_group_tags(access, request.tags, restaurant_id)
    await record_change(access, EntityType.RESTAURANT, restaurant_id)
    return await describe_restaurant(access, restaurant_id)


async def remove_restaurant(access: GroupAccess, restaurant_id: UUID) -> None:
    restaurant = await require_restaurant(access, restaurant_id)
    require_manager(access, restaurant)
    restaurant.removed_at = datetime.now(UTC)
    await record_change(access, EntityType.RESTAURANT, restaurant_id)


async def restore_restaurant(access: GroupAccess, restaurant_id: UUID) -> RestaurantResponse:
    restaurant = await require_restaurant(access, restaurant_id, include_removed=True)
    if restaurant.removed_at is not None:
        require_manager(access, restaurant)
        await enforce_restaurant_limit(access)
        restaurant.removed_at = None
        await record_change(access, EntityType.RESTAURANT, restaurant_id)
    return await describe_restaurant(access, restaurant_id)
