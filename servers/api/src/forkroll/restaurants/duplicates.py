"""Decides whether a place is one that the group already has."""

import hashlib

from sqlalchemy import select

from forkroll.core.geo import compute_distance_meters
from forkroll.core.search_text import compact_search_text
from forkroll.membership.access import GroupAccess
from forkroll.restaurants.models import Restaurant
from forkroll.restaurants.schemas import PlaceInput

MAX_DUPLICATE_DISTANCE_METERS = 50


def build_comparison_key(text: str | None) -> str:
    """Text with no letter or digit, such as an emoji, is its own key."""
    return compact_search_text(text or "") or text or ""


def derive_place_id(place: PlaceInput) -> str:
    if place.place_id is not None:
        return place.place_id
    if place.link_id is not None:
        return f"link:{place.link_id}"
    if place.lat is not None:
        location = f"{place.lat:.4f},{place.lng:.4f}"
    else:
        location = build_comparison_key(place.address)
    digest = hashlib.sha256(f"{build_comparison_key(place.name)}@{location}".encode())
    return f"custom:{digest.hexdigest()[:32]}"


def has_same_identifier(restaurant: Restaurant, place: PlaceInput) -> bool:
    has_same_link = place.link_id is not None and restaurant.link_id == place.link_id
    return has_same_link or restaurant.place_id == derive_place_id(place)


def has_same_location(restaurant: Restaurant, place: PlaceInput) -> bool:
    if restaurant.lat is None or restaurant.lng is None or place.lat is None or place.lng is None:
        address_key = build_comparison_key(place.address)
        return address_key != "" and address_key == build_comparison_key(restaurant.address)
    distance = compute_distance_meters(restaurant.lat, restaurant.lng, place.lat, place.lng)
    return distance <= MAX_DUPLICATE_DISTANCE_METERS


async def find_existing_restaurant(access: GroupAccess, place: PlaceInput) -> Restaurant | None:
    """Returns the entry for `place`, and prefers a saved entry to a removed one."""
    is_similar = (Restaurant.place_id == derive_place_id(place)) | (
        Restaurant.search_name == build_comparison_key(place.name)
    )
    if place.link_id is not None:
        is_similar |= Restaurant.link_id == place.link_id
    candidates = await access.session.scalars(
        select(Restaurant)
        .where(Restaurant.group_id == access.group_id, is_similar)
        .order_by(Restaurant.removed_at.desc().nulls_first())
    )
    for restaurant in candidates:
        if has_same_identifier(restaurant, place) or has_same_location(restaurant, place):
            return restaurant
    return None
