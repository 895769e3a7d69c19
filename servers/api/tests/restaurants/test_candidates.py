"""The duplicate lookup loads only the candidates, and finds what comparing every row finds."""

from random import Random
from uuid import UUID

import pytest
from sqlalchemy import select

from forkroll.membership.access import load_group
from forkroll.restaurants.duplicates import load_candidates
from forkroll.restaurants.identity import index
from forkroll.restaurants.identity.comparison import (
    PlaceDescription,
    build_place_keys,
    compare_places,
)
from forkroll.restaurants.identity.match_keys import collect_searched_keys, list_own_keys
from forkroll.restaurants.models import Restaurant
from tests.support.clients import fetch_response, read_json

NAMES = [
    *(
        "一蘭",
        "一蘭 渋谷店",
        "一蘭新宿店",
        "一兰",
        "Ichiran",
        "ICHIRAN Shibuya",
        "Ichiran Ueno East",
    ),
    *("Ichiran Ueno", "Daikoku", "Daikoku 2", "Café Moss", "Cafe", "店", "🍜", '"\\', "{,}"),
]
VALUES_BY_FIELD = {
    "place_id": [None, None, "osm:1", "osm:2", "link:google:1"],
    "link_id": [None, None, None, "google:1", "google:2", "tabelog:1"],
    "name": NAMES,
    "name_en": [None] * 30 + NAMES,
    "name_zh": [None] * 60 + NAMES,
    "name_ja": [None] * 60 + NAMES,
    "branch": [None, None, "渋谷店", "Shinjuku"],
    "address": [None, None, "神南一丁目22-7", "1-22-7 Jinnan", "新宿3-34-11", "Ebisu"],
    "lat": [None, None, 35.6599, 35.6601, 35.662, 35.7],
}
EMPTY_PLACE = PlaceDescription._make([None] * len(PlaceDescription._fields))


def generate_place(random):
    values = {field: random.choice(values) for field, values in VALUES_BY_FIELD.items()}
    return PlaceDescription(**values, lng=values["lat"] and 139.7)


def compare_every_row(restaurants, place):
    keys = build_place_keys(place)
    return {
        restaurant.id: likelihood
        for restaurant in restaurants
        if (
            likelihood := compare_places(
                keys, build_place_keys(PlaceDescription.from_attributes(restaurant))
            )
        )
    }


async def find_duplicate_id(group, user, name, **place):
    response = await fetch_response(group.post_restaurant(user, name, **place))
    return response.json().get("restaurantId")


@pytest.fixture
async def context(server, group):
    async with server.work_factory.begin() as work:
        yield await load_group(work, UUID(group.id))


@pytest.mark.parametrize("seed", range(3))
async def test_candidates_match_as_every_row_does(context, seed):
    random = Random(seed)
    context.session.add_all(
        Restaurant(
            **generate_place(random)._replace(place_id=f"osm:{number}")._asdict(),
            group_id=context.group_id,
            city_id=context.city_id,
        )
        for number in range(100)
    )
    result = await context.session.scalars(select(Restaurant).filter_by(group_id=context.group_id))
    restaurants = result.all()
    places = [generate_place(random) for _ in range(100)]

    for place in places + [place._replace(name=None) for place in places[:20]]:
        candidates = await load_candidates(context, collect_searched_keys([place]))

        matches = {match.item: match.likelihood for match in candidates.saved.list_matches(place)}
        assert matches == compare_every_row(restaurants, place)


async def test_save_compares_only_the_candidates(group, member, monkeypatch):
    await group.save_restaurants(member, 3)
    await group.save_restaurant(member, "Ichiran Ueno", address="Ueno")
    await group.save_restaurant(member, "Ichiran", address="Ebisu")
    compared_names = []
    monkeypatch.setattr(
        index, "compare_places", lambda _, saved: compared_names.append(saved.place.name)
    )

    await group.save_restaurant(member, "Ichiran Shibuya")

    assert compared_names == ["Ichiran"]


@pytest.mark.parametrize("field", ["name", "nameEn", "nameZh", "nameJa"])
async def test_edited_name_is_found(group, member, restaurant, field):
    read_json(await member.patch(group.build_restaurant_path(restaurant), **{field: "Tipo Bar"}))

    assert await find_duplicate_id(group, member, "Tipo Bar") == restaurant["id"]


async def test_link_id_that_a_restored_entry_gained_is_found(group, member, restaurant):
    await member.delete(group.build_restaurant_path(restaurant))
    await group.save_restaurant(member, restaurant["name"], linkId="google:1")

    assert await find_duplicate_id(group, member, "Tipo", linkId="google:1") == restaurant["id"]


def test_keys_equal_those_already_stored():
    """If this fails, add a migration that recomputes `restaurants.match_keys`."""
    place = EMPTY_PLACE._replace(
        place_id="osm:1", link_id="google:2", name="一蘭渋谷店", name_en="Café Ramen O'Hara 2"
    )

    assert list_own_keys(place) == [
        *("id:google:2", "id:osm:1", "name:caferamenohara2", "name:一兰涩谷"),
        *("stem:caferamen", "stem:一兰", "stem:一兰涩"),
    ]
