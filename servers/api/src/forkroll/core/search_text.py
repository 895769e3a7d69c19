"""The normalized form in which names are compared and searched."""

import re
import unicodedata
from functools import cache

from opencc import OpenCC

from forkroll.core.text import collapse_whitespace, normalize_width

_TO_SIMPLIFIED = OpenCC("t2s")
_FROM_JAPANESE = OpenCC("jp2t")
_HAN_CHARACTER = re.compile(r"[\u3400-\u9fff\U00020000-\U0003134f]")
_CJK_CHARACTER = re.compile(rf"[\u3005\u3040-\u30ff\uac00-\ud7a3]|{_HAN_CHARACTER.pattern}")
# Accents, zero-width characters and variation selectors. Kana voicing marks stay.
_IGNORED_CHARACTER = re.compile(r"[\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufe00-\ufe0f\ufeff]")
_APOSTROPHES = str.maketrans(dict.fromkeys("’‘ʼ`´", "'"))
_KATAKANA_OFFSET = ord("ア") - ord("あ")
_LETTER_VARIANTS = {
    **{code: chr(code - _KATAKANA_OFFSET) for code in range(ord("ァ"), ord("ヶ") + 1)},
    # Letters that have no Unicode decomposition, and Han variants that OpenCC lacks.
    **str.maketrans({"ø": "o", "đ": "d", "ł": "l", "ı": "i", "æ": "ae", "œ": "oe"}),
    **str.maketrans({"ヶ": "け", "ゖ": "け", "髙": "高", "﨑": "崎", "渋": "涩", "澁": "涩"}),
}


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
