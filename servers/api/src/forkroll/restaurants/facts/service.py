"""A member's edits of a restaurant's price band, hours, contact details, diets and tip."""

from uuid import UUID

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.core.errors import ErrorCode, ForbiddenError
from forkroll.membership.access import GroupAccess
from forkroll.places.models import Place
from forkroll.restaurants.facts.catalog import CATALOG_FACTS
from forkroll.restaurants.facts.schemas import UpdateFactsRequest
from forkroll.restaurants.models import Restaurant
from forkroll.restaurants.queries import describe_restaurant, require_restaurant
from forkroll.restaurants.schemas import RestaurantResponse


def _authorize_tip(access: GroupAccess, restaurant: Restaurant, tip: str | None) -> None:
    """A tip shows the saver's name, so the owner can only delete that of a saver who has left."""
    is_saver = restaurant.added_by_id == access.user.id
    if not is_saver and (tip or not access.can_manage(restaurant.added_by_id)):
        raise ForbiddenError(
            ErrorCode.SAVER_REQUIRED, f"The caller did not save restaurant {restaurant.id}"
        )


def add_initial_facts(
    access: GroupAccess, restaurant: Restaurant, facts: UpdateFactsRequest, place: Place | None
) -> None:
    """Sets the facts that an imported or restored entry lacks. `place` is its catalog place."""
    for name in facts.model_fields_set.difference(restaurant.edited_facts):
        value = getattr(facts, name) or None
        is_others_tip = name == "tip" and restaurant.added_by_id != access.user.id
        if getattr(restaurant, name) is not None or is_others_tip:
            continue
        setattr(restaurant, name, value)
        # A value that equals the catalog's keeps following it.
        if name in CATALOG_FACTS and value != (getattr(place, name, None) or None):
            restaurant.edited_facts = sorted([*restaurant.edited_facts, name])


async def update_facts(
    access: GroupAccess, restaurant_id: UUID, request: UpdateFactsRequest
) -> RestaurantResponse:
    restaurant = await require_restaurant(access, restaurant_id)
    names = request.model_fields_set
    if "tip" in names:
        _authorize_tip(access, restaurant, request.tip)
    for name in names:
        setattr(restaurant, name, getattr(request, name) or None)
    restaurant.edited_facts = sorted({*restaurant.edited_facts, *names.intersection(CATALOG_FACTS)})
    await record_change(access, EntityType.RESTAURANT, restaurant_id)
    return await describe_restaurant(access, restaurant_id)
