from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from itertools import zip_longest
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.catalog import load_places_by_city
from dev.seed.content import GroupContent, RestaurantContent
from forkroll.accounts.models import User
from forkroll.core.database import Base
from forkroll.membership.models import Group
from forkroll.restaurants.facts.catalog import copy_catalog_facts
from forkroll.restaurants.models import PersonalNote, Restaurant
from forkroll.restaurants.reviews.models import Review
from forkroll.restaurants.visits.models import ChoiceMethod, Visit, VisitAttendee

SAVE_INTERVAL = timedelta(hours=4)
REVIEW_INTERVAL = timedelta(days=4)


def list_restaurant_contents(content: GroupContent) -> list[RestaurantContent]:
    random = Random(content.name)
    names = {place.name for place in load_places_by_city()[content.city]}
    other_names = sorted(names - {restaurant.name for restaurant in content.restaurants})
    return content.restaurants + [
        RestaurantContent(
            name=name,
            saver=random.choice(content.members),
            price_band=len(name) % 4 or None,
            ratings=random.choices([3, 4, 4, 5], k=random.randrange(4)),
        )
        for name in random.sample(other_names, content.restaurant_count - len(content.restaurants))
    ]


def build_dependent_rows(
    content: RestaurantContent, restaurant: Restaurant, members: dict[str, User]
) -> Iterator[Base]:
    now = datetime.now(UTC)
    for key, text in content.notes.items():
        yield PersonalNote(user_id=members[key].id, restaurant_id=restaurant.id, text=text)
    reviews = zip(members.values(), zip_longest(content.ratings, content.comments), strict=False)
    for index, (author, (rating, comment)) in enumerate(reviews, start=1):
        written_at = max(now - index * REVIEW_INTERVAL, restaurant.created_at)
        yield Review(
            restaurant_id=restaurant.id,
            author_id=author.id,
            rating=rating,
            comment=comment or None,
            created_at=written_at,
            updated_at=written_at,
        )


async def seed_visits(
    session: AsyncSession, content: RestaurantContent, restaurant: Restaurant, members: list[User]
) -> None:
    for days_ago in content.visit_days_ago:
        visit = Visit(
            restaurant_id=restaurant.id,
            visited_on=(datetime.now(UTC) - timedelta(days_ago)).date(),
            choice_method=ChoiceMethod.POLL if days_ago % 2 else ChoiceMethod.DICE,
        )
        session.add(visit)
        await session.flush()
        attendees = members[: max(2, len(members) - days_ago % 3)]
        session.add_all(VisitAttendee(visit_id=visit.id, user_id=user.id) for user in attendees)


async def seed_restaurants(
    session: AsyncSession, content: GroupContent, group: Group, users: dict[str, User]
) -> dict[str, Restaurant]:
    """Returns the group's restaurants by name."""
    places = {place.name: place for place in load_places_by_city()[content.city]}
    restaurant_contents = list_restaurant_contents(content)
    newest_saved_at = datetime.now(UTC) - timedelta(days=content.newest_save_days_ago)
    restaurants = {}
    for index, restaurant_content in enumerate(restaurant_contents):
        place = places[restaurant_content.name]
        restaurants[place.name] = Restaurant(
            group_id=group.id,
            city_id=group.city_id,
            place_id=place.place_id,
            name=place.name,
            name_en=place.name_en,
            address=place.address,
            area=place.area,
            cuisine=place.cuisines[0],
            lat=place.lat,
            lng=place.lng,
            tags=restaurant_content.tags,
            price_band=restaurant_content.price_band,
            tip=restaurant_content.tip,
            added_by_id=users[restaurant_content.saver].id,
            created_at=newest_saved_at - index * SAVE_INTERVAL,
        )
    session.add_all(restaurants.values())
    await session.flush()
    await copy_catalog_facts(session, Restaurant.group_id == group.id)
    members = {key: users[key] for key in content.members}
    for restaurant_content in restaurant_contents:
        restaurant = restaurants[restaurant_content.name]
        session.add_all(build_dependent_rows(restaurant_content, restaurant, members))
        await seed_visits(session, restaurant_content, restaurant, list(members.values()))
    return restaurants
