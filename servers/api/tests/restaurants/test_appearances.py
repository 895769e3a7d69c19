import pytest

from forkroll.places.cuisines import KEYS_BY_LABEL
from forkroll.restaurants.appearances import APPEARANCES, get_appearance

# Ranges in which Unicode 9.0 had assigned every code point (DerivedAge.txt). Android 7 draws
# Unicode 9.0, and iOS 16.4 draws Unicode 15.0.
UNICODE_9_RANGES = [
    (0x2600, 0x26FF),
    (0x1F300, 0x1F5FF),
    (0x1F680, 0x1F6D2),
    (0x1F940, 0x1F94B),
    (0x1F950, 0x1F95E),
    (0x1F980, 0x1F991),
    (0x1F9C0, 0x1F9C0),
]


def is_unicode_9_emoji(emoji):
    base = emoji.removesuffix("\N{VARIATION SELECTOR-16}")
    return len(base) == 1 and any(first <= ord(base) <= last for first, last in UNICODE_9_RANGES)


def test_the_oldest_supported_phones_can_draw_every_emoji():
    assert [emoji for emoji, _ in APPEARANCES.values() if not is_unicode_9_emoji(emoji)] == []


def test_every_cuisine_of_the_catalog_has_an_appearance():
    assert set(KEYS_BY_LABEL.values()) - set(APPEARANCES) == {"kosher", "gluten_free"}


def test_the_cuisine_selects_the_appearance_before_any_tag():
    assert get_appearance("sushi", ["pizza"]).emoji == "🍣"


@pytest.mark.parametrize("cuisine", [None, "restaurant", "finnish"])
def test_without_a_known_cuisine_the_first_known_tag_selects_the_appearance(cuisine):
    assert get_appearance(cuisine, ["cozy", "pizza", "bar"]).emoji == "🍕"


def test_without_a_known_cuisine_or_tag_the_appearance_is_generic():
    assert get_appearance("finnish", ["cozy"]) == APPEARANCES["restaurant"]
