import pytest

from tests.support.clients import fetch_response, fetch_status, read_error, read_json

JINNAN = {"lat": 35.6611, "lng": 139.7010}
JINNAN_PLUS_49_METERS = {"lat": 35.66154, "lng": 139.7010}
SHINJUKU = {"lat": 35.6905, "lng": 139.7027}
ICHIRAN = {
    "placeId": "osm:node/1",
    "name": "一蘭",
    "nameEn": "Ichiran",
    "branch": "渋谷店",
    "address": "東京都渋谷区神南一丁目22-7",
    **JINNAN,
}
LIKELY_DUPLICATES = {
    "name alone": {"name": "一蘭"},
    "pin only": {"name": "一蘭", **JINNAN},
    "respelled address": {"name": "一蘭", "address": "渋谷区神南1-22-7"},
    "romanized address": {"name": "Ichiran", "address": "1 Chome-22-7 Jinnan, Tokyo 150-0041"},
    "address with a floor": {"name": "一蘭", "address": "〒150-0041 神南１丁目２２−７ B1F"},
    "translated name": {"name": "ICHIRAN"},
    "name with the branch": {"name": "一蘭 渋谷店"},
    "name joined to the branch": {"name": "一蘭渋谷店"},
    "translated name with the branch": {"name": "Ichiran Shibuya"},
    "Tabelog link": {"name": "一蘭 渋谷店", "linkId": "tabelog:13001762"},
    "branch 49 m away": {**ICHIRAN, "placeId": "osm:node/2", **JINNAN_PLUS_49_METERS},
}
OTHER_PLACES = {
    "distant pin": {"name": "一蘭", **SHINJUKU},
    "other street number": {"name": "一蘭", "address": "新宿区新宿3-34-11"},
    "other branch": {"name": "一蘭 新宿店"},
    "name that only starts alike": {"name": "Ichiranya"},
    "neighbor": {"name": "Daikoku", **JINNAN, "address": ICHIRAN["address"]},
}


async def post_different_place(group, user, place):
    return await user.post(f"{group.path}/restaurants", place=place, isDifferentPlace=True)


@pytest.mark.parametrize("case", LIKELY_DUPLICATES)
async def test_likely_duplicate_names_the_existing_entry(group, member, case):
    saved = await group.save_restaurant(member, **ICHIRAN)

    response = await fetch_response(group.post_restaurant(member, **LIKELY_DUPLICATES[case]))

    assert read_error(response) == (409, "restaurant_already_saved")
    assert (response.json()["restaurantId"], response.json()["isCertain"]) == (saved["id"], False)


@pytest.mark.parametrize("case", LIKELY_DUPLICATES)
async def test_likely_duplicate_is_found_in_the_other_order(group, member, case):
    await group.save_restaurant(member, **LIKELY_DUPLICATES[case])

    assert await fetch_status(group.post_restaurant(member, **ICHIRAN)) == 409


@pytest.mark.parametrize("case", OTHER_PLACES)
async def test_other_place_is_saved(group, member, case):
    await group.save_restaurant(member, **ICHIRAN)

    assert await fetch_status(group.post_restaurant(member, **OTHER_PLACES[case])) == 201


@pytest.mark.parametrize(
    ("first", "second"),
    [
        ({"name": "Doutor", "linkId": "google:1"}, {"name": "Doutor", "linkId": "google:2"}),
        ({"name": "Doutor", "address": "Ebisu"}, {"name": "Doutor", "address": "Ginza"}),
        ({"name": "Ramen"}, {"name": "Ramen Koharu"}),
        ({"name": "Pier"}, {"name": "Pier 39"}),
    ],
    ids=["two listings of one service", "two areas", "generic first word", "number"],
)
async def test_similar_name_alone_is_not_a_duplicate(group, member, first, second):
    await group.save_restaurant(member, **first)

    assert await fetch_status(group.post_restaurant(member, **second)) == 201


async def test_likely_duplicate_is_saved_as_a_different_place(group, member):
    await group.save_restaurant(member, **ICHIRAN)

    response = await post_different_place(group, member, LIKELY_DUPLICATES["branch 49 m away"])

    assert response.status_code == 201


async def test_retry_of_a_different_place_is_a_certain_duplicate(group, member):
    await group.save_restaurant(member, **ICHIRAN)
    saved = read_json(await post_different_place(group, member, {"name": "一蘭"}))

    error = (await fetch_response(post_different_place(group, member, {"name": "一蘭"}))).json()

    assert (error["restaurantId"], error["isCertain"]) == (saved["id"], True)


async def test_former_name_of_a_renamed_place_is_free(group, member):
    restaurant = await group.save_restaurant(member, "Typo Cafe", nameJa="タイポカフェ")
    read_json(await member.patch(group.build_restaurant_path(restaurant), name="Tipo Bar"))

    assert await fetch_status(group.post_restaurant(member, "Typo Cafe")) == 201


async def list_same_places(user):
    sets = (await user.fetch_json("/saved-places"))["sameRestaurantIds"]
    return [set(restaurant_ids) for restaurant_ids in sets]


@pytest.mark.parametrize("case", ["name alone", "respelled address", "Tabelog link"])
async def test_saved_merges_duplicates_across_groups(group, member, case):
    first = await group.save_restaurant(member, **ICHIRAN)
    second = await (await member.create_group()).save_restaurant(member, **LIKELY_DUPLICATES[case])

    assert await list_same_places(member) == [{first["id"], second["id"]}]


async def test_saved_keeps_a_groups_different_places_apart(group, member):
    other_group = await member.create_group()
    places = [ICHIRAN, LIKELY_DUPLICATES["branch 49 m away"]]
    expected_sets = [
        {
            read_json(await post_different_place(target, member, place))["id"]
            for target in (group, other_group)
        }
        for place in places
    ]

    assert await list_same_places(member) == expected_sets


async def test_saved_does_not_join_two_branches_through_a_bare_name(member):
    for place in [{"name": "一蘭"}, ICHIRAN, OTHER_PLACES["distant pin"]]:
        await (await member.create_group()).save_restaurant(member, **place)

    assert [len(restaurant_ids) for restaurant_ids in await list_same_places(member)] == [2]


async def test_saved_omits_other_peoples_groups(group, owner, member):
    await group.save_restaurant(member, **ICHIRAN)
    await (await owner.create_group()).save_restaurant(owner, **ICHIRAN)

    assert await list_same_places(member) == []
