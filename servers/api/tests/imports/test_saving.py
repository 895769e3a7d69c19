import asyncio

import pytest

from forkroll.restaurants import service
from tests.support.clients import create_id, fetch_error

NAMES = ["Soba Hana", "Curry Kobo", "Green Table"]
ROWS = [{"place": {"name": name}, "note": f"Try {name}"} for name in NAMES]


async def list_names(group, user):
    return [restaurant["name"] for restaurant in await group.list_restaurants(user)]


async def list_cards(group, user):
    return [message for message in await group.list_messages(user) if "placeImport" in message]


@pytest.fixture
async def import_path(group, member):
    return f"{group.path}/imports/{(await group.import_rows(member, ROWS))['importId']}"


async def test_import_keeps_the_order_of_the_file(group, owner, import_path):
    assert await list_names(group, owner) == NAMES


async def test_import_posts_one_card(group, owner, import_path):
    _, card = await group.list_messages(owner)

    assert (card["systemType"], card["placeImport"]["savedCount"]) == ("places_imported", 3)


async def test_notes_are_the_importers_own(group, owner, member, import_path):
    notes = [(await group.list_restaurants(user))[0]["note"] for user in (member, owner)]

    assert notes == ["Try Soba Hana", None]


async def test_retries_return_the_first_result(group, member):
    client_message_id = create_id()

    results = await asyncio.gather(
        *(group.import_rows(member, ROWS, client_message_id) for _ in range(3))
    )

    [card] = await list_cards(group, member)
    assert results == [{"importId": card["id"], "savedCount": 3}] * 3


async def test_import_of_saved_places_posts_no_card(group, owner, import_path):
    assert await group.import_rows(owner, ROWS) == {"importId": None, "savedCount": 0}


async def test_repeated_row_is_saved_once(group, member):
    assert (await group.import_rows(member, ROWS + ROWS))["savedCount"] == 3


@pytest.mark.parametrize(("is_different_place", "expected_count"), [(False, 0), (True, 1)])
async def test_likely_duplicate_needs_a_confirmation(
    group, member, import_path, is_different_place, expected_count
):
    row = {"place": {"name": "Soba Hana Ebisu"}, "isDifferentPlace": is_different_place}

    assert (await group.import_rows(member, [row]))["savedCount"] == expected_count


async def test_import_over_the_groups_limit_saves_nothing(group, member, monkeypatch):
    monkeypatch.setattr(service, "MAX_RESTAURANTS_PER_GROUP", 2)

    error = await fetch_error(group.import_rows(member, ROWS))

    assert (error, await list_names(group, member)) == ((409, "restaurant_limit_reached"), [])


async def test_preview_tells_the_free_slots(group, member, import_path):
    assert (await group.preview_import(member, "Udon"))["freeSlotCount"] == 1997


async def test_full_group_is_saved_in_one_request(group, member):
    rows = [{"place": {"name": f"Diner {index}"}, "note": "麺" * 300} for index in range(2000)]

    assert (await group.import_rows(member, rows))["savedCount"] == 2000


async def test_two_rows_of_one_removed_place_restore_it_once(group, member):
    restaurant = await group.save_restaurant(member, "Soba", placeId="osm:1", linkId="google:7")
    await member.delete(group.build_restaurant_path(restaurant))
    places = [{"name": "A", "linkId": "google:7"}, {"name": "B", "placeId": "osm:1"}]

    await group.import_rows(member, [{"place": place} for place in places])

    assert await list_names(group, member) == ["Soba"]


async def test_undo_removes_only_the_imported_places(group, member, restaurant, import_path):
    await member.delete(import_path)

    assert await list_names(group, member) == [restaurant["name"]]


async def test_undo_marks_the_card(group, owner, member, import_path):
    await member.delete(import_path)

    assert [card["isDeleted"] for card in await list_cards(group, owner)] == [True]


async def test_undo_reaches_the_change_feed(group, owner, member, import_path):
    revision = (await group.find_card(owner))["revision"]

    await member.delete(import_path)

    changes = await owner.fetch_json(f"{group.path}/changes", after=revision)
    assert len(changes["entities"]["restaurants"]["removedIds"]) == 3


async def test_repeated_undo_keeps_a_place_that_was_saved_again(group, member, import_path):
    await member.delete(import_path)
    await group.save_restaurant(member, NAMES[0])

    await member.delete(import_path)

    assert await list_names(group, member) == NAMES[:1]


async def test_import_after_an_undo_restores_the_reviews(group, owner, member, import_path):
    path = group.build_restaurant_path((await group.list_restaurants(owner))[0])
    await owner.put(f"{path}/review", rating=4)
    await member.delete(import_path)

    await group.import_rows(member, ROWS)

    assert (await group.list_restaurants(owner))[0]["averageRating"] == 4


async def test_row_that_resembles_a_removed_place_is_kept_beside_that_place(group, member):
    restaurant = await group.save_restaurant(member, "Soba", placeId="osm:1")
    await member.delete(group.build_restaurant_path(restaurant))
    places = [{"name": "Soba", "address": "1-8-4 Ebisu"}, {"name": "Soba", "placeId": "osm:1"}]

    result = await group.import_rows(member, [{"place": place} for place in places])

    assert result["savedCount"] == 2


@pytest.mark.parametrize(
    ("edited_note", "expected_note"),
    [
        ("Window seat", "Try Soba Hana\nWindow seat"),
        ("Try Soba Hana, cold", "Try Soba Hana, cold"),
    ],
)
async def test_import_after_an_undo_keeps_an_edited_note(
    group, member, import_path, edited_note, expected_note
):
    path = group.build_restaurant_path((await group.list_restaurants(member))[0])
    await member.put(f"{path}/note", text=edited_note)
    await member.delete(import_path)

    await group.import_rows(member, ROWS)

    assert (await group.list_restaurants(member))[0]["note"] == expected_note
