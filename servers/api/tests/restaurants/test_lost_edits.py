"""No action overwrites what a member has corrected or added."""

import pytest

from tests.support.clients import (
    create_id,
    fetch_error,
    fetch_response,
    fetch_status,
    read_error,
    read_json,
)

KOHARU = {
    "placeId": "osm:node/1",
    "name": "こはる",
    "nameEn": "Koharu",
    "address": "渋谷区恵比寿1-8-4",
    "area": "恵比寿",
    "lat": 35.6467,
    "lng": 139.7101,
}
DAY = "2024-06-01"


@pytest.fixture
async def path(group, member):
    restaurant = await group.save_restaurant(member, **KOHARU, tags=["cheap"])
    return group.build_restaurant_path(restaurant)


async def test_saving_a_removed_place_keeps_its_corrections(group, owner, member, path):
    correction = {"name": "麺屋", "address": "港区芝2-1-1", "coordinate": {"lat": 35.6, "lng": 139}}
    corrected = read_json(await member.patch(path, **correction))
    read_json(await member.delete(path))

    restored = await group.save_restaurant(owner, **KOHARU)

    fields = ["id", "name", "nameEn", "address", "area", "lat", "tags", "addedById", "createdAt"]
    assert [restored[field] for field in fields] == [corrected[field] for field in fields]


async def test_saving_a_removed_place_adds_the_new_tags(group, owner, member, path):
    read_json(await member.delete(path))

    restored = await group.save_restaurant(owner, **KOHARU, tags=["date"])

    assert restored["tags"] == ["cheap", "date"]


async def test_saving_a_removed_place_fills_its_missing_pin(group, member, restaurant):
    read_json(await member.delete(group.build_restaurant_path(restaurant)))

    restored = await group.save_restaurant(member, restaurant["name"], lat=35.6, lng=139.7)

    assert (restored["id"], restored["lat"]) == (restaurant["id"], 35.6)


async def test_neighboring_branch_does_not_restore_a_removed_one(group, member, path):
    read_json(await member.delete(path))

    saved = await group.save_restaurant(member, **{**KOHARU, "placeId": "osm:node/2"})

    assert saved["placeId"] == "osm:node/2"


async def test_removed_places_are_listed_latest_first(group, owner, member, restaurant, path):
    read_json(await member.delete(path))
    read_json(await member.delete(group.build_restaurant_path(restaurant)))

    removed = await owner.fetch_json(f"{group.path}/restaurants/removed")

    assert [entry["name"] for entry in removed] == [restaurant["name"], KOHARU["name"]]


async def test_repeated_removal_succeeds(member, path):
    read_json(await member.delete(path))

    assert await fetch_status(member.delete(path)) == 204


async def test_renaming_clears_the_translated_names(member, path):
    assert read_json(await member.patch(path, name="大黒"))["nameEn"] is None


async def test_respelling_keeps_the_translated_names(member, path):
    assert read_json(await member.patch(path, name="コハル"))["nameEn"] == "Koharu"


@pytest.mark.parametrize("field", ["nameEn", "nameZh", "nameJa", "branch", "area"])
@pytest.mark.parametrize(("value", "expected_value"), [("Daikoku", "Daikoku"), ("", None)])
async def test_saver_edits_a_detail(member, path, field, value, expected_value):
    restaurant = read_json(await member.patch(path, name="大黒", **{field: value}))

    assert restaurant[field] == expected_value


async def test_other_member_cannot_edit_the_area(owner, path):
    assert await fetch_error(owner.patch(path, area="Ginza")) == (403, "saver_required")


@pytest.mark.parametrize(("lat", "expected_area"), [(35.6468, "恵比寿"), (35.7, None)])
async def test_distant_pin_clears_the_area(member, path, lat, expected_area):
    restaurant = read_json(await member.patch(path, coordinate={"lat": lat, "lng": 139.7101}))

    assert restaurant["area"] == expected_area


async def test_concurrent_tag_edits_are_merged(owner, member, path):
    read_json(await owner.patch(path, previousTags=["cheap"], tags=["date"]))

    response = await member.patch(path, previousTags=["cheap"], tags=["cheap", "spicy"])

    assert read_json(response)["tags"] == ["date", "spicy"]


async def test_merged_tags_over_the_limit_are_refused(owner, member, path):
    read_json(await owner.patch(path, tags=list("abcdefghij")))

    response = await fetch_response(
        member.patch(path, previousTags=["cheap"], tags=["cheap", "spicy"])
    )

    assert read_error(response) == (409, "tag_limit_reached")


@pytest.mark.parametrize("typed_tag", ["cheap, quick", "cheap，quick", "cheap、quick,"])
async def test_comma_separates_tags(group, member, typed_tag):
    restaurant = await group.save_restaurant(member, "Daikoku", tags=[typed_tag])

    assert restaurant["tags"] == ["cheap", "quick"]


async def send_recording(user, method, path, recording_id):
    params = {"recordingId": recording_id}
    return read_json(await user.request(method, f"{path}/visits/{DAY}", params=params))


async def test_undo_keeps_a_visit_that_another_member_recorded(owner, member, path):
    recording_id = create_id()
    await send_recording(member, "PUT", path, recording_id)
    await send_recording(owner, "PUT", path, create_id())

    restaurant = await send_recording(member, "DELETE", path, recording_id)

    assert restaurant["lastVisitedOn"] == DAY


async def test_undo_deletes_a_visit_that_was_recorded_with_a_retry(member, path):
    recording_id = create_id()
    for _ in range(2):
        await send_recording(member, "PUT", path, recording_id)

    restaurant = await send_recording(member, "DELETE", path, recording_id)

    assert restaurant["lastVisitedOn"] is None
