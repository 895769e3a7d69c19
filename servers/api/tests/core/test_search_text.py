import pytest
from hypothesis import given
from hypothesis import strategies as st

from forkroll.core.search_text import compact_search_text, normalize_search_text, split_search_words

KATAKANA = st.text(st.characters(min_codepoint=ord("ァ"), max_codepoint=ord("ン")))
HAN_TEXT = st.text(st.characters(min_codepoint=0x4E00, max_codepoint=0x9FFF))
ASCII_TEXT = st.text(st.characters(min_codepoint=ord("!"), max_codepoint=ord("~")))


@pytest.mark.parametrize(
    ("typed", "stored"),
    [
        ("cafe creme", "Café CRÈME"),
        ("pho dat", "Phở Đất"),
        ("olhus", "Ølhus"),
        ("strasse", "Straße"),
        ("miller's", "Miller’s"),
        ("ﾊﾟｽﾀ", "パスタ"),
        ("らーめん", "ラーメン"),
        ("拉面", "拉麺"),
        ("燒餅", "烧饼"),
        ("涩谷", "渋谷"),
        ("廣島", "広島"),
        ("a b", " a\u3000\u200bb "),
    ],
)
def test_variants_have_one_form(typed, stored):
    assert normalize_search_text(typed) == normalize_search_text(stored)


def test_kana_voicing_marks_are_significant():
    assert len({normalize_search_text(text) for text in ("ハン", "バン", "パン")}) == 3


def test_punctuation_separates_words_except_an_apostrophe():
    assert split_search_words("Miller's Fish&Chips・本店") == ["millers", "fish", "chips", "本店"]


@given(KATAKANA)
def test_hiragana_equals_katakana(katakana):
    hiragana = "".join(chr(ord(character) - 0x60) for character in katakana)
    assert normalize_search_text(hiragana) == normalize_search_text(katakana)


@given(ASCII_TEXT)
def test_full_width_equals_ascii(text):
    full_width = "".join(chr(ord(character) + 0xFEE0) for character in text)
    assert compact_search_text(full_width) == compact_search_text(text)


@given(HAN_TEXT, HAN_TEXT)
def test_han_form_does_not_depend_on_context(first, second):
    expected = normalize_search_text(first) + normalize_search_text(second)
    assert normalize_search_text(first + second) == expected


@given(st.text())
def test_compact_text_has_no_pattern_or_separator_character(text):
    assert set(compact_search_text(text)).isdisjoint(" %_\\#^\x00")
