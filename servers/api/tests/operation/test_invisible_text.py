import pytest

from tests.support.clients import fetch_response, read_error, read_json

INVISIBLE_NAMES = [
    "\u200b\u200b",
    "\u202e\u2066",
    "\u3164\u3164",
    "\u2800 \u2800",
    "\ufe0f\u0301",
    "\x01\x7f",
]


@pytest.mark.parametrize("name", INVISIBLE_NAMES, ids=ascii)
async def test_invisible_display_name_is_refused(owner, name):
    response = await fetch_response(owner.patch("/account", displayName=name))

    assert read_error(response) == (422, "invalid_request")


async def test_invisible_character_does_not_count_toward_a_name(owner):
    response = await fetch_response(owner.post_group("A\u200b"))

    assert response.json()["fields"] == [{"field": "name", "code": "string_too_short"}]


async def test_direction_override_is_removed_from_a_name(owner):
    account = read_json(await owner.patch("/account", displayName="\u202eMei"))

    assert account["displayName"] == "Mei"


@pytest.mark.parametrize(
    "name", ["👩\u200d🍳", "❤\ufe0f", "می\u200cخواهم", "\U0001fae9"], ids=ascii
)
async def test_joined_or_new_characters_stay_in_a_name(owner, name):
    assert read_json(await owner.patch("/account", displayName=name))["displayName"] == name


@pytest.mark.parametrize("text", [*INVISIBLE_NAMES, "\u200b\n\u200d"], ids=ascii)
async def test_invisible_message_is_refused(group, member, text):
    response = await fetch_response(group.post_text(member, text))

    assert response.json()["fields"] == [{"field": "text", "code": "string_too_short"}]


async def test_visible_message_keeps_its_invisible_characters(group, member):
    text = "\u200fשלום\u200b\n\nramen"

    assert (await group.send_text(member, text))["text"] == text


async def test_invisible_note_is_empty(group, member):
    restaurant = await group.save_restaurant(member, "Koharu", note="\u200b\u3164")

    assert not restaurant["note"]


async def test_invisible_review_comment_is_empty(group, member, restaurant):
    path = group.build_restaurant_path(restaurant)

    await member.put(f"{path}/review", rating=4, comment="\u200b\u3164")

    assert not (await member.fetch_json(f"{path}/reviews"))["ownReview"]["comment"]
