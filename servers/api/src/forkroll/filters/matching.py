"""Applies a filter on the server. The app applies it offline in `utils/filters/matching.ts`.

`tests/filters/cases.json` holds both to the same results.
"""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from forkroll.cities.models import City
from forkroll.core.geo import compute_distance_meters
from forkroll.filters.schemas import FilterCriteria, Radius
from forkroll.membership.access import GroupContext
from forkroll.places.facts import Diet
from forkroll.places.hours import OpeningState, get_opening_state
from forkroll.restaurants.models import IS_SAVED, Restaurant
from forkroll.restaurants.queries import LAST_VISITED_ON


def _matches_tags(restaurant: Restaurant, criteria: FilterCriteria) -> bool:
    tags = {restaurant.cuisine, *restaurant.tags}
    combine = all if criteria.requires_all_tags or not criteria.tags else any
    return combine(tag in tags for tag in criteria.tags) and tags.isdisjoint(criteria.excluded_tags)


def _matches_diets(restaurant: Restaurant, diets: list[Diet]) -> bool:
    labels = {restaurant.cuisine, *restaurant.tags, *(restaurant.diets or ())}
    if Diet.VEGAN in labels:
        labels.add(Diet.VEGETARIAN)
    return labels.issuperset(diets)


def _matches_radius(restaurant: Restaurant, radius: Radius | None) -> bool:
    if radius is None or (center := radius.center) is None:
        return True
    if restaurant.lat is None or restaurant.lng is None:
        return False
    distance = compute_distance_meters(center.lat, center.lng, restaurant.lat, restaurant.lng)
    return distance <= radius.meters


def _matches_visit(last_visited_on: date | None, criteria: FilterCriteria, meal_date: date) -> bool:
    if last_visited_on is None:
        return True
    day_count = criteria.unvisited_day_count
    is_recent = day_count is not None and (meal_date - last_visited_on).days <= day_count
    return not (criteria.is_untried or is_recent)


def _is_closed(restaurant: Restaurant, city: City, meal_time: datetime) -> bool:
    return get_opening_state(restaurant.hours, city, meal_time) is OpeningState.CLOSED


def matches_criteria(
    restaurant: Restaurant,
    last_visited_on: date | None,
    criteria: FilterCriteria,
    city: City,
    meal_time: datetime,
) -> bool:
    meal_date = meal_time.astimezone(ZoneInfo(city.time_zone)).date()
    return (
        _matches_tags(restaurant, criteria)
        and _matches_diets(restaurant, criteria.diets)
        and (not criteria.price_bands or restaurant.price_band in criteria.price_bands)
        and (not criteria.areas or restaurant.area in criteria.areas)
        and _matches_radius(restaurant, criteria.radius)
        and _matches_visit(last_visited_on, criteria, meal_date)
        and not (criteria.is_open and _is_closed(restaurant, city, meal_time))
    )


async def list_matches(
    group: GroupContext, criteria: FilterCriteria | None, meal_time: datetime
) -> list[Restaurant]:
    """Excludes restaurants that are closed at `meal_time`, with or without `criteria`."""
    city = await group.session.get_one(City, group.city_id)
    rows = await group.session.execute(
        select(Restaurant, LAST_VISITED_ON.scalar_subquery()).where(
            Restaurant.group_id == group.group_id, IS_SAVED
        )
    )
    return [
        restaurant
        for restaurant, last_visited_on in rows
        if not _is_closed(restaurant, city, meal_time)
        and (
            criteria is None
            or matches_criteria(restaurant, last_visited_on, criteria, city, meal_time)
        )
    ]
