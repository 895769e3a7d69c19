"""Decides whether a candidate matches a query, and how well."""

from collections.abc import Sequence
from enum import IntEnum, auto

from rapidfuzz.distance import OSA

from forkroll.places.query import PlaceQuery, allows_typo, get_cuisine_term
from forkroll.places.terms import list_suffixes


class MatchRank(IntEnum):
    """From best to worst."""

    EXACT_NAME = auto()
    NAME_PREFIX = auto()
    NAME_SUBSTRING = auto()
    NAME_WORDS = auto()
    NAME_AND_DETAILS = auto()
    DETAILS = auto()
    MISSPELLED_NAME = auto()
    MISSPELLED_PREFIX = auto()
    MISSPELLED_WORD = auto()


def _is_one_edit_away(typed: str, text: str) -> bool:
    return OSA.distance(typed, text, score_cutoff=1) <= 1


def _starts_with_typo(text: str, typed: str) -> bool:
    # A cheap test first: one edit cannot remove both of the first two characters.
    return (typed[0] in text[:2] or typed[1] in text[:2]) and any(
        _is_one_edit_away(typed, text[: len(typed) + extra]) for extra in (-1, 0, 1)
    )


def _contains_with_typo(names: Sequence[str], typed: str) -> bool:
    # One edit leaves the text before or after the middle character intact.
    head, tail = typed[: len(typed) // 2], typed[len(typed) // 2 + 1 :]
    return any(
        _starts_with_typo(suffix, typed)
        for name in names
        if head in (compact_name := name.replace(" ", "")) or tail in compact_name
        for suffix in list_suffixes(name)
    )


def _matches_word(word: str, search_text: str) -> bool:
    # Cuisine terms end the text, and a part of one ("tea" in #steak_house#) is no match.
    return word in search_text.partition("#")[0] or get_cuisine_term(word) in search_text


def _joins_name_and_detail(phrase: str, name: str, search_text: str) -> bool:
    """A name and its branch or area are adjacent in a query and apart in `search_text`."""
    if phrase.startswith(name):
        return f" {phrase.removeprefix(name)}" in search_text
    return phrase.endswith(name) and f" {phrase.removesuffix(name)}" in search_text


def rank_match(query: PlaceQuery, names: Sequence[str], search_text: str) -> MatchRank | None:
    """`names` and `search_text` are a place's columns. Returns None if it does not match."""
    phrase = query.phrase
    compact_names = [name.replace(" ", "") for name in names]
    if phrase in compact_names:
        return MatchRank.EXACT_NAME
    if any(name.startswith(phrase) for name in compact_names):
        return MatchRank.NAME_PREFIX
    if any(phrase in name for name in compact_names):
        return MatchRank.NAME_SUBSTRING
    if all(any(word in name for name in compact_names) for word in query.words):
        return MatchRank.NAME_WORDS
    missing_words = [word for word in query.words if not _matches_word(word, search_text)]
    if any(_joins_name_and_detail(phrase, name, search_text) for name in compact_names):
        return MatchRank.NAME_AND_DETAILS
    if not missing_words or get_cuisine_term(phrase) in search_text:
        has_name_word = any(word in name.split() for word in query.words for name in names)
        return MatchRank.NAME_AND_DETAILS if has_name_word else MatchRank.DETAILS
    if not allows_typo(phrase):
        return None
    if any(_is_one_edit_away(phrase, name) for name in compact_names):
        return MatchRank.MISSPELLED_NAME
    if any(_starts_with_typo(name, phrase) for name in compact_names):
        return MatchRank.MISSPELLED_PREFIX
    has_one_wrong_word = len(missing_words) == 1 < len(query.words) and allows_typo(
        missing_words[0]
    )
    if _contains_with_typo(names, phrase) or (
        has_one_wrong_word and _contains_with_typo(names, missing_words[0])
    ):
        return MatchRank.MISSPELLED_WORD
    return None
