"""Saving one restaurant or many, and bringing a removed one back in place of a new row."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.posting import post_message
from forkroll.core.errors import ConflictError, ErrorCode
from forkroll.membership.access import GroupAccess
from forkroll.places.areas import parse_area
from forkroll.places.models import Place
from forkroll.restaurants.duplicates import Candidates, load_candidates
from forkroll.restaurants.facts.catalog import copy_catalog_facts
from forkroll.restaurants.facts.service import add_initial_facts
from forkroll.restaurants.identity.comparison import Likelihood, PlaceDescription
from forkroll.restaurants.identity.index import Match
from forkroll.restaurants.identity.match_keys import collect_searched_keys
from forkroll.restaurants.models import Restaurant
from forkroll.restaurants.notes import join_notes, load_notes, write_notes
from forkroll.restaurants.queries import describe_restaurant
from forkroll.restaurants.schemas import (
    MAX_NOTE_LENGTH,
    MAX_TAG_COUNT,
    PlaceInput,
    RestaurantResponse,
    SaveRestaurantRequest,
)
from forkroll.restaurants.service import enforce_restaurant_limit
from forkroll.restaurants.tags import load_tag_spellings
from forkroll.schemas.messages import MessageRestaurant, RestaurantSavedContent

# What saving a removed place adds to its entry, if the entry lacks it.
COMPLETED_FIELDS = ("address", "area", "cuisine", "lat", "lng", "link_id", "source_url")


def find_duplicate(candidates: Candidates, request: SaveRestaurantRequest) -> Match[UUID] | None:
    """Returns the saved entry that prevents saving `request`."""
    match = candidates.saved.find_match(PlaceDescription.from_attributes(request.place))
    if match and request.is_different_place and match.likelihood < Likelihood.CERTAIN:
        return None
    return match


def _match_removed(candidates: Candidates, request: SaveRestaurantRequest) -> Match[UUID] | None:
    match = candidates.removed.find_match(PlaceDescription.from_attributes(request.place))
    min_likelihood = Likelihood.CERTAIN if request.is_different_place else Likelihood.LIKELY
    return match if match and match.likelihood >= min_likelihood else None


def _assign_removed_ids(
    candidates: Candidates, requests: Sequence[SaveRestaurantRequest]
) -> list[UUID | None]:
    """Returns the removed entry that each request restores.

    Several branches can resemble one entry. It goes to a certain match, or else to the first.
    """
    matches = [_match_removed(candidates, request) for request in requests]
    taken_ids = {
        match.item for match in matches if match and match.likelihood is Likelihood.CERTAIN
    }
    removed_ids: list[UUID | None] = []
    for match in matches:
        if match and (match.likelihood is Likelihood.CERTAIN or match.item not in taken_ids):
            taken_ids.add(match.item)
            removed_ids.append(match.item)
        else:
            removed_ids.append(None)
    return removed_ids


async def _load_restaurants(access: GroupAccess, ids: list[UUID]) -> dict[UUID, Restaurant]:
    if not ids:
        return {}
    rows = await access.session.scalars(select(Restaurant).where(Restaurant.id.in_(ids)))
    return {restaurant.id: restaurant for restaurant in rows}


async def _load_catalog_places(
    access: GroupAccess, requests: Sequence[SaveRestaurantRequest]
) -> dict[str, Place]:
    """Returns the catalog places of the requests that have facts."""
    place_ids = [request.place.place_id for request in requests if request.facts]
    if not any(place_ids):
        return {}
    rows = await access.session.scalars(select(Place).where(Place.place_id.in_(place_ids)))
    return {place.place_id: place for place in rows}


def _build_restaurant(access: GroupAccess, place: PlaceInput, created_at: datetime) -> Restaurant:
    restaurant_id = uuid4()
    values = {name: None if value == "" else value for name, value in place}
    # An id that derived from the name would still claim that name after a renaming.
    own_place_id = f"link:{place.link_id}" if place.link_id else f"custom:{restaurant_id}"
    values["place_id"] = place.place_id or own_place_id
    values["area"] = place.area or parse_area(place.address or "")
    return Restaurant(
        **values,
        id=restaurant_id,
        group_id=access.group_id,
        city_id=access.city_id,
        tags=[],
        edited_facts=[],
        added_by_id=access.user.id,
        created_at=created_at,
    )


def _restore_entry(removed: Restaurant, new: Restaurant) -> Restaurant:
    """Keeps the entry's saver and whatever members have corrected."""
    for name in COMPLETED_FIELDS:
        if getattr(removed, name) is None:
            setattr(removed, name, getattr(new, name))
    removed.removed_at = None
    return removed


async def store_restaurants(
    access: GroupAccess, candidates: Candidates, requests: Sequence[SaveRestaurantRequest]
) -> list[Restaurant]:
    """Saves `requests`, none of which is a duplicate, in a constant number of statements."""
    await enforce_restaurant_limit(access, len(requests))
    removed_ids = _assign_removed_ids(candidates, requests)
    removed_by_id = await _load_restaurants(access, list(filter(None, removed_ids)))
    notes = await load_notes(access, list(removed_by_id))
    catalog_places = await _load_catalog_places(access, requests)
    spellings = await load_tag_spellings(access)

    now = datetime.now(UTC)
    restaurants: dict[UUID, Restaurant] = {}
    for index, (request, removed_id) in enumerate(zip(requests, removed_ids, strict=True)):
        # The list is newest first, so earlier times keep the order of `requests`. The app compares
        # whole milliseconds.
        restaurant = _build_restaurant(access, request.place, now - timedelta(milliseconds=index))
        if removed_id:
            restaurant = _restore_entry(removed_by_id[removed_id], restaurant)
        restaurant.tags = spellings.unify_tags(restaurant.tags + request.tags)[:MAX_TAG_COUNT]
        if request.facts:
            catalog_place = catalog_places.get(restaurant.place_id)
            add_initial_facts(access, restaurant, request.facts, catalog_place)
        restaurants[restaurant.id] = restaurant
        if request.note:
            note = join_notes(request.note, notes.get(restaurant.id, ""))
            notes[restaurant.id] = note[:MAX_NOTE_LENGTH].rstrip()
    access.session.add_all(restaurants.values())
    await access.session.flush()
    await copy_catalog_facts(access.session, Restaurant.id.in_(restaurants))
    await write_notes(access, notes)
    await record_change(access, EntityType.RESTAURANT, *restaurants)
    return list(restaurants.values())


async def save_restaurant(
    access: GroupAccess, request: SaveRestaurantRequest
) -> RestaurantResponse:
    candidates = await load_candidates(access, collect_searched_keys([request.place]))
    if duplicate := find_duplicate(candidates, request):
        raise ConflictError(
            ErrorCode.RESTAURANT_ALREADY_SAVED,
            "Already saved in this group",
            restaurant_id=duplicate.item,
            is_certain=duplicate.likelihood is Likelihood.CERTAIN,
        )
    [restaurant] = await store_restaurants(access, candidates, [request])
    response = await describe_restaurant(access, restaurant.id)
    content = RestaurantSavedContent(restaurant=MessageRestaurant.model_validate(response))
    await post_message(access, access.user.id, content)
    return response
