"""Normalization of typed text."""

import re
import unicodedata
from functools import cache

from opencc import OpenCC

_TO_SIMPLIFIED = OpenCC("t2s")
_FROM_JAPANESE = OpenCC("jp2t")
_HAN_CHARACTER = re.compile(r"[\u3400-\u9fff\U00020000-\U0003134f]")
_CJK_CHARACTER = re.compile(rf"[\u3005\u3040-\u30ff\uac00-\ud7a3]|{_HAN_CHARACTER.pattern}")
# Accents, zero-width characters and variation selectors. Kana voicing marks stay.
_IGNORED_CHARACTER = re.compile(r"[\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufe00-\ufe0f\ufeff]")
# Control characters other than NUL and whitespace, and invisible formatting characters.
# Joiners are kept between non-ASCII characters, where emoji and some scripts need them.
_INVISIBLE_CHARACTER = re.compile(
    r"[\x01-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\xad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069"
    r"\ufeff\ufffc]|(?<![^\x00-\x7f])[\u200c\u200d]+|[\u200c\u200d](?![^\x00-\x7f])"
)
_BLANK_CATEGORIES = {"Cf", "Me", "Mn", "Zs"}
# The Hangul fillers and the empty Braille pattern are letters and a symbol that draw nothing.
_BLANK_CHARACTERS = "\u115f\u1160\u3164\uffa0\u2800"
_UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")
_APOSTROPHES = str.maketrans(dict.fromkeys("’‘ʼ`´", "'"))
_KATAKANA_OFFSET = ord("ア") - ord("あ")
_LETTER_VARIANTS = {
    **{code: chr(code - _KATAKANA_OFFSET) for code in range(ord("ァ"), ord("ヶ") + 1)},
    # Letters that have no Unicode decomposition, and Han variants that OpenCC lacks.
    **str.maketrans({"ø": "o", "đ": "d", "ł": "l", "ı": "i", "æ": "ae", "œ": "oe"}),
    **str.maketrans({"ヶ": "け", "ゖ": "け", "髙": "高", "﨑": "崎", "渋": "涩", "澁": "涩"}),
}


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def remove_invisible_characters(text: str) -> str:
    return _INVISIBLE_CHARACTER.sub("", text)


def remove_unstorable_characters(text: str) -> str:
    """Removes NUL and lone surrogates, which PostgreSQL rejects."""
    return _UNSTORABLE_CHARACTER.sub("", text)


def is_blank(line: str) -> bool:
    return all(
        character in _BLANK_CHARACTERS or unicodedata.category(character) in _BLANK_CATEGORIES
        for character in line
    )


def clean_line(text: str) -> str:
    """Returns one line without invisible characters, or "" if `text` would draw nothing."""
    line = collapse_whitespace(remove_invisible_characters(text))
    return "" if is_blank(line) else line


def normalize_width(text: str) -> str:
    """Maps full-width Latin characters and half-width kana to their usual forms."""
    return unicodedata.normalize("NFKC", text)


@cache
def _simplify_character(character: str) -> str:
    # One character at a time: OpenCC's phrase rules would convert a name and a substring of it
    # differently. The first step covers forms that `jp2t` maps to a rare variant, such as 餅.
    simplified = _TO_SIMPLIFIED.convert(character)
    return str(_TO_SIMPLIFIED.convert(_FROM_JAPANESE.convert(simplified)))


def normalize_search_text(text: str) -> str:
    """Returns the form in which names are compared and searched.

    It ignores case, width, accents, katakana against hiragana, and traditional or Japanese Han
    forms against simplified ones. The result is a key, not text to show.
    """
    folded = normalize_width(text.translate(_APOSTROPHES)).casefold()
    unaccented = _IGNORED_CHARACTER.sub("", unicodedata.normalize("NFKD", folded))
    letters = normalize_width(unaccented).translate(_APOSTROPHES).translate(_LETTER_VARIANTS)
    simplified = _HAN_CHARACTER.sub(lambda match: _simplify_character(match[0]), letters)
    return collapse_whitespace(simplified)


def split_search_words(text: str) -> list[str]:
    """Returns the normalized words without punctuation. An apostrophe does not end a word."""
    return "".join(
        character if unicodedata.category(character)[0] in "LMN" else " "
        for character in normalize_search_text(text).replace("'", "")
    ).split()


def compact_search_text(text: str) -> str:
    """Returns the normalized letters and digits, so that "Hot Pot" equals "hotpot"."""
    return "".join(split_search_words(text))


def contains_cjk(text: str) -> bool:
    return _CJK_CHARACTER.search(text) is not None
