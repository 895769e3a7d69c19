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
