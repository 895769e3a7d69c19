"""The order of a chain's branches, and paging."""

import random

import pytest

from forkroll.places.links.model import Coordinate

BRANCH_COUNT = 70
CHAIN_QUERIES = ["スターバックス", "starb", "starbuks", "星巴克", "Starbucks Coffee Riverside"]


@pytest.fixture
async def latitudes(add_places, tokyo):
    """Stores a chain along a line from the city center; returns its latitudes, nearest first."""
    latitudes = [tokyo.lat + index / 2000 for index in range(BRANCH_COUNT)]
    shuffled = random.Random(1).sample(latitudes, BRANCH_COUNT)
    await add_places(
        *({"name": "スターバックス", "lat": lat, "lng": tokyo.lng} for lat in shuffled)
    )
    return latitudes


@pytest.fixture
def fetch_all_pages(search_places):
    async def fetch_all_pages(query, **options):
        places, offset = [], 0
        while offset is not None:
            page = await search_places(query, offset=offset, **options)
            places += page.places
            offset = page.next_offset
        return places

    return fetch_all_pages


@pytest.mark.parametrize("query", CHAIN_QUERIES)
async def test_pages_list_every_branch_from_the_city_center(latitudes, fetch_all_pages, query):
    assert [place.lat for place in await fetch_all_pages(query)] == latitudes


async def test_branches_are_ordered_from_the_user(latitudes, fetch_all_pages, tokyo):
    places = await fetch_all_pages("starbucks", position=Coordinate(latitudes[-1], tokyo.lng))
    assert [place.lat for place in places] == latitudes[::-1]


async def test_position_in_a_distant_city_is_ignored(latitudes, fetch_all_pages):
    places = await fetch_all_pages("starbucks", position=Coordinate(43.06, 141.35))
    assert [place.lat for place in places] == latitudes


async def test_branch_in_the_neighboring_city_of_the_user_comes_first(add_places, search_places):
    await add_places({"name": "Lantern"}, {"name": "Lantern", "lat": 35.52, "lng": 139.717})
    response = await search_places("lantern", position=Coordinate(35.52, 139.72))
    assert [place.place_id for place in response.places] == ["osm:node/2", "osm:node/1"]


async def test_pages_list_each_place_of_a_cuisine_once(add_places, fetch_all_pages):
    names = [f"Place {index:02}" for index in range(65)]
    await add_places(*({"name": name, "cuisines": ("ramen",)} for name in names))
    assert sorted(place.name for place in await fetch_all_pages("ramen")) == names


async def test_full_last_page_has_no_next_offset(add_places, search_places):
    await add_places(*[{"name": "Lantern"}] * 20)
    assert (await search_places("lantern")).next_offset is None
