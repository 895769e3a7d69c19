from datetime import UTC, datetime, timedelta

import pytest

from tests.support.clients import fetch_error, fetch_response, fetch_status, read_error, read_json

PIN = {"lat": 35.6, "lng": 139.7}


@pytest.fixture
def path(group, restaurant):
    return group.build_restaurant_path(restaurant)


async def test_saver_corrects_the_name(member, path):
    assert read_json(await member.patch(path, name="Forno Grande"))["name"] == "Forno Grande"


async def test_empty_address_clears_it(member, path):
    await member.patch(path, address="1-8-4 Ebisu")

    assert read_json(await member.patch(path, address=""))["address"] is None


@pytest.mark.parametrize(
    ("address", "expected_area"),
    [
        ("東京都港区六本木7-14-1", "六本木"),
        ("7-14-1 Roppongi", "Ebisu"),
        ("東京都渋谷区恵比寿1-8-4", "Ebisu"),
    ],
    ids=["another area", "no recognizable area", "unchanged address"],
)
async def test_area_follows_a_corrected_address(group, member, address, expected_area):
    restaurant = await group.save_restaurant(
        member, "Koharu", address="東京都渋谷区恵比寿1-8-4", area="Ebisu"
    )

    response = await member.patch(group.build_restaurant_path(restaurant), address=address)

    assert read_json(response)["area"] == expected_area


@pytest.mark.parametrize("change", [{"name": "Forno Grande"}, {"address": "1-8-4 Ebisu"}])
async def test_other_member_cannot_correct(owner, path, change):
    assert await fetch_error(owner.patch(path, **change)) == (403, "saver_required")


async def test_any_member_edits_tags(owner, path):
    assert read_json(await owner.patch(path, tags=["date"]))["tags"] == ["date"]


async def test_edit_corrects_the_case_of_a_tag_that_no_other_entry_has(member, path):
    await member.patch(path, tags=["bbq"])

    assert read_json(await member.patch(path, tags=["BBQ"]))["tags"] == ["BBQ"]


async def test_any_member_sets_a_missing_pin(owner, path):
    assert read_json(await owner.patch(path, coordinate=PIN))["lat"] == PIN["lat"]


async def test_other_member_cannot_move_a_pin(owner, member, path):
    await member.patch(path, coordinate=PIN)

    response = await fetch_response(owner.patch(path, coordinate={"lat": 1, "lng": 1}))

    assert read_error(response) == (403, "saver_required")


async def test_owner_cannot_remove_while_the_saver_is_a_member(owner, path):
    assert await fetch_error(owner.delete(path)) == (403, "saver_required")


async def test_owner_removes_after_the_saver_has_left(group, owner, member, path):
    await member.delete(f"{group.path}/membership")

    await owner.delete(path)

    assert await group.list_restaurants(owner) == []


async def test_list_says_who_can_manage(group, owner, member, restaurant):
    assert [(await group.list_restaurants(user))[0]["canManage"] for user in (member, owner)] == [
        True,
        False,
    ]


async def test_list_gives_a_former_members_entry_to_the_owner(
    group, owner, member, non_member, path
):
    await group.add_member(non_member)

    await group.remove_member(member)

    entries = [(await group.list_restaurants(user))[0] for user in (owner, non_member)]
    assert [entry["canManage"] for entry in entries] == [True, False]


async def test_chat_card_keeps_the_name_after_removal(group, member, path):
    await member.delete(path)

    assert (await group.list_messages(member))[-1]["restaurant"]["name"] == "Forno Piccolo"


async def test_undo_restores_the_entry_unchanged(group, owner, member, path):
    await owner.put(f"{path}/note", text="Window seat")
    await owner.put(f"{path}/review", rating=4)
    restaurants = await group.list_restaurants(owner)
    await member.delete(path)

    await member.post(f"{path}/restore")

    assert await group.list_restaurants(owner) == restaurants


async def test_other_member_cannot_undo_a_removal(owner, member, path):
    await member.delete(path)

    assert await fetch_error(owner.post(f"{path}/restore")) == (403, "saver_required")


async def test_saving_again_restores_notes_and_reviews(group, owner, member, path):
    await owner.put(f"{path}/note", text="Window seat")
    await owner.put(f"{path}/review", rating=4)
    await member.delete(path)

    restaurant = await group.save_restaurant(owner, "Forno Piccolo")

    assert (restaurant["note"], restaurant["averageRating"]) == ("Window seat", 4)


async def test_empty_note_deletes_it(member, path):
    await member.put(f"{path}/note", text="Window seat")

    assert read_json(await member.put(f"{path}/note", text=" "))["note"] is None


@pytest.mark.parametrize(("length", "expected_status"), [(300, 200), (301, 422)])
async def test_note_has_at_most_300_characters(member, path, length, expected_status):
    assert await fetch_status(member.put(f"{path}/note", text="🍕" * length)) == expected_status


async def test_list_shows_the_latest_visit(group, owner, member, path):
    await member.put(f"{path}/visits/2024-06-01")
    await member.put(f"{path}/visits/2024-05-01")

    assert (await group.list_restaurants(owner))[0]["lastVisitedOn"] == "2024-06-01"


async def test_two_members_record_one_visit_for_a_day(owner, member, path):
    for user in (owner, member):
        await user.put(f"{path}/visits/2024-06-01")

    assert await member.fetch_json(f"{path}/visits") == ["2024-06-01"]


async def test_undoing_a_visit_restores_the_previous_one(member, path):
    await member.put(f"{path}/visits/2024-05-01")
    await member.put(f"{path}/visits/2024-06-01")

    restaurant = read_json(await member.delete(f"{path}/visits/2024-06-01"))

    assert restaurant["lastVisitedOn"] == "2024-05-01"


async def test_future_visit_is_refused(member, path):
    future_date = (datetime.now(UTC) + timedelta(days=2)).date()

    assert await fetch_error(member.put(f"{path}/visits/{future_date}")) == (422, "invalid_request")


async def test_area_in_latin_letters_follows_an_edit(member, path):
    edited = read_json(await member.patch(path, area="渋谷区"))

    assert edited["areaEn"] == "Shibuya"
