"""The forms of a place's names that `compare_places` needs."""

from functools import lru_cache
from typing import NamedTuple

from forkroll.core.search_text import split_search_words
from forkroll.places.name_parts import BRANCH_SUFFIX, is_distinctive

MAX_STEM_COUNT = 12


class NameKeys(NamedTuple):
    key: str
    remainders_by_stem: dict[str, str]
    """Each way to read the name as a shorter name and a branch: 一蘭 and 渋谷 for 一蘭 渋谷店."""


def _join_words(words: list[str], text: str) -> str:
    """Text with no letter or digit, such as an emoji, is its own key."""
    key = "".join(words) or text
    return key.removesuffix(BRANCH_SUFFIX) or key


def build_text_key(text: str) -> str:
    return _join_words(split_search_words(text), text) if text else ""


def _list_stems(words: list[str]) -> list[str]:
    if len(words) == 1 and words[0].endswith(BRANCH_SUFFIX):
        # Chinese and Japanese put no space before the branch, so it can start anywhere.
        return [words[0][:length] for length in range(1, len(words[0]) - 1)]
    return ["".join(words[:count]) for count in range(1, len(words))]


@lru_cache(maxsize=20_000)
def build_name_keys(name: str) -> NameKeys:
    """Cached, because a name is read for the lookup, the comparison and the stored keys."""
    words = split_search_words(name)
    key = _join_words(words, name)
    remainders_by_stem = {
        stem: key.removeprefix(stem)
        for stem in _list_stems(words)[:MAX_STEM_COUNT]
        if is_distinctive(stem) and not key.removeprefix(stem).isdigit()
    }
    return NameKeys(key, remainders_by_stem)
