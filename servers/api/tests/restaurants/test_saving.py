import pytest

from forkroll.restaurants import service
from tests.support.clients import (
    fetch_error,
    fetch_response,
    fetch_responses,
    fetch_status,
    read_error,
    read_json,
)
from tests.support.fakes import KNOWN_LINK, UNAVAILABLE_LINK

EBISU = {"lat": 35.6467, "lng": 139.7101}
EBISU_PLUS_30_METERS = {"lat": 35.64697, "lng": 139.7101}
EBISU_PLUS_100_METERS = {"lat": 35.6476, "lng": 139.7101}


async def test_resolved_link_can_be_saved_as_it_is(group, member):
    place = read_json(await group.post_link(member, KNOWN_LINK))

    restaurant = await group.save_restaurant(member, **place)

    assert (restaurant["placeId"], restaurant["sourceUrl"]) == ("fake:koharu", KNOWN_LINK)


async def test_unreadable_link_is_unprocessable(group, member):
    assert await fetch_error(group.post_link(member, "dinner?")) == (422, "link_unreadable")


async def test_unreachable_link_can_be_retried(group, member):
    assert await fetch_error(group.post_link(member, UNAVAILABLE_LINK)) == (
        503,
        "link_unavailable",
    )


async def test_place_without_coordinates_is_saved(group, member):
    restaurant = await group.save_restaurant(member, "Koharu", address="1-8-4 Ebisu")

    assert (restaurant["lat"], restaurant["address"]) == (None, "1-8-4 Ebisu")


async def test_typed_address_gives_the_area(group, member):
    restaurant = await group.save_restaurant(member, "Koharu", address="東京都渋谷区恵比寿1-8-4")

    assert restaurant["area"] == "恵比寿"


@pytest.mark.parametrize(
    "place", [{"lat": 35.6}, {"lat": 91, "lng": 0}, {"sourceUrl": "javascript:alert(1)"}]
)
async def test_invalid_place_is_refused(group, member, place):
    response = await fetch_response(group.post_restaurant(member, "Koharu", **place))

    assert read_error(response) == (422, "invalid_request")


async def test_saving_posts_a_card_to_the_chat(group, owner, restaurant):
    message = (await group.list_messages(owner))[-1]

    assert (message["systemType"], message["restaurant"]["id"]) == (
        "restaurant_saved",
        restaurant["id"],
    )


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ({"name": "A", "placeId": "osm:1"}, {"name": "B", "placeId": "osm:1"}),
        (
            {"name": "A", "placeId": "osm:1", "linkId": "google:7"},
            {"name": "B", "linkId": "google:7"},
        ),
        ({"name": "麺屋 コハル", **EBISU}, {"name": "麺屋こはる", **EBISU_PLUS_30_METERS}),
        (
            {"name": "Café Uno", "address": "1-8-4 Ebisu", **EBISU},
            {"name": "CAFE UNO", "address": "１－８－４ Ebisu", "linkId": "google:7"},
        ),
        ({"name": "Koharu"}, {"name": " koharu "}),
    ],
    ids=["place id", "link id", "name and distance", "name and address", "name alone"],
)
async def test_duplicate_names_the_existing_entry(group, owner, member, first, second):
    existing = await group.save_restaurant(owner, **first)

    response = await fetch_response(group.post_restaurant(member, **second))

    assert read_error(response) == (409, "restaurant_already_saved")
    assert response.json()["restaurantId"] == existing["id"]


@pytest.mark.parametrize(
    "second",
    [{"name": "Koharu", **EBISU_PLUS_100_METERS}, {"name": "Daikoku", **EBISU}],
    ids=["another branch", "a neighbor"],
)
async def test_different_place_is_not_a_duplicate(group, member, second):
    await group.save_restaurant(member, "Koharu", **EBISU)

    assert await fetch_status(group.post_restaurant(member, **second)) == 201


async def test_same_place_can_be_saved_in_another_group(group, owner):
    await group.save_restaurant(owner, "Koharu", placeId="osm:1")
    other_group = await owner.create_group()

    assert await fetch_status(other_group.post_restaurant(owner, "Koharu", placeId="osm:1")) == 201


async def test_twenty_concurrent_saves_create_one_row(group, member):
    responses = await fetch_responses(
        *(group.post_restaurant(member, "Koharu", **EBISU) for _ in range(20))
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert len(await group.list_restaurants(member)) == 1


async def test_tags_take_the_groups_existing_spelling(group, owner, member):
    await group.save_restaurant(owner, "Koharu", tags=["Rooftop"])

    restaurant = await group.save_restaurant(
        member, "Daikoku", tags=["ＲＯＯＦＴＯＰ", " rooftop", "ﾗﾝﾁ"]
    )

    assert restaurant["tags"] == ["Rooftop", "ランチ"]


async def test_tag_length_is_counted_after_width_normalization(group, member):
    response = await fetch_response(group.post_restaurant(member, "Koharu", tags=["㍿" * 7]))

    assert response.json()["fields"] == [{"field": "tags.0", "code": "string_too_long"}]


async def test_more_than_ten_tags_are_refused(group, member):
    response = await fetch_response(
        group.post_restaurant(member, "Koharu", tags=list("abcdefghijk"))
    )

    assert response.json()["fields"] == [{"field": "tags", "code": "too_long"}]


async def test_restaurants_are_limited(group, member, restaurant, monkeypatch):
    monkeypatch.setattr(service, "MAX_RESTAURANTS_PER_GROUP", 1)

    response = await fetch_response(group.post_restaurant(member, "Koharu"))

    assert read_error(response) == (409, "restaurant_limit_reached")


async def test_list_holds_what_saving_returned_newest_first(group, member):
    saved = [
        await group.save_restaurant(member, 'The "Q" \\ 麺', tags=["a,b"], note="1\n2", **EBISU),
        await group.save_restaurant(member, "Daikoku"),
    ]

    assert await group.list_restaurants(member) == saved[::-1]
