"""Finds a restaurant's own name within the longer one that a map service lists.

"天然とんこつラーメン 一蘭 渋谷店" is a description, a name and a branch. Words are normalized.
"""

from collections.abc import Sequence

from forkroll.core.search_text import contains_cjk
from forkroll.places.cuisines import KEYS_BY_LABEL

BRANCH_SUFFIX = "店"
VENUE_WORDS = {
    *("bistro", "brasserie", "cuisine", "dining", "food", "house", "kitchen", "shop"),
    *("料理", "食堂", "酒场", "酒家", "饭店", "美食"),
}
MAX_WORD_COUNT = 10
MAX_AFFIX_LENGTH = 12
# One CJK character has three bytes, so this requires two of them, or four Latin letters.
MIN_DISTINCTIVE_BYTE_COUNT = 4


def split_branch(words: Sequence[str]) -> tuple[list[str], str]:
    """Returns the words other than the branch, and the branch without its suffix, or ""."""
    for index, word in enumerate(words):
        if index > 0 and word.endswith(BRANCH_SUFFIX) and word not in KEYS_BY_LABEL:
            return [*words[:index], *words[index + 1 :]], word.removesuffix(BRANCH_SUFFIX)
    return list(words), ""


def is_distinctive(text: str) -> bool:
    """Whether `text` can identify a restaurant, unlike "Cafe" or "The"."""
    is_generic = text in KEYS_BY_LABEL or text in VENUE_WORDS
    return len(text.encode()) >= MIN_DISTINCTIVE_BYTE_COUNT and not is_generic


def list_word_runs(words: Sequence[str]) -> list[str]:
    """Returns each distinctive sequence of adjacent words, without spaces."""
    words = words[:MAX_WORD_COUNT]
    runs = (
        "".join(words[start:end])
        for start in range(len(words))
        for end in range(start + 1, len(words) + 1)
    )
    return list(filter(is_distinctive, runs))


def list_name_parts(words: Sequence[str]) -> list[str]:
    """Returns the word runs, and the start and end of each CJK word, the longest first."""
    affixes = (
        affix
        for word in filter(contains_cjk, words[:MAX_WORD_COUNT])
        for length in range(1, min(len(word), MAX_AFFIX_LENGTH + 1))
        for affix in (word[:length], word[-length:])
    )
    parts = dict.fromkeys([*list_word_runs(words), *filter(is_distinctive, affixes)])
    return sorted(parts, key=lambda part: len(part.encode()), reverse=True)
