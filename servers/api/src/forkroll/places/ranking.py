"""Decides whether a candidate matches a query, and how well."""

from collections.abc import Sequence
from enum import IntEnum, auto

from rapidfuzz.distance import OSA

from forkroll.places.cuisines import KEYS_BY_LABEL
from forkroll.places.query import PlaceQuery, allows_typo, get_cuisine_term
from forkroll.places.terms import list_suffixes


class MatchRank(IntEnum):
    """From best to worst."""

    EXACT_NAME = auto()
    NAME_PREFIX = auto()
    NAME_SUBSTRING = auto()
    NAME_WORDS = auto()
    EXACT_READING = auto()
    READING_PREFIX = auto()
    NAME_AND_DETAILS = auto()
    DETAILS = auto()
    CUISINE_AS_TEXT = auto()
    """A cuisine's word occurs only in a reading or an address: "sushi" is the pinyin of 素食."""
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


def contains_half(text: str, typed: str) -> bool:
    """A cheap test: one edit leaves the part before or after the middle character intact."""
    middle = len(typed) // 2
    return typed[:middle] in text or typed[middle + 1 :] in text


def _contains_with_typo(names: Sequence[str], typed: str) -> bool:
    return any(
        _starts_with_typo(suffix, typed)
        for name in names
        if contains_half(name.replace(" ", ""), typed)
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


def _rank_name_match(query: PlaceQuery, names: Sequence[str], readings: str) -> MatchRank | None:
    """`names` have no spaces."""
    phrase = query.phrase
    if phrase in names:
        return MatchRank.EXACT_NAME
    all_names = f" {' '.join(names)}"
    if f" {phrase}" in all_names:
        return MatchRank.NAME_PREFIX
    if phrase in all_names:
        return MatchRank.NAME_SUBSTRING
    if all(word in all_names for word in query.words):
        return MatchRank.NAME_WORDS
    if phrase not in KEYS_BY_LABEL and f" {phrase}" in f" {readings}":
        return MatchRank.EXACT_READING if phrase in readings.split() else MatchRank.READING_PREFIX
    return None


def _rank_detail_match(query: PlaceQuery, names: Sequence[str], search_text: str) -> MatchRank:
    name_words = " ".join(names).split()
    for word in query.words:
        is_missing_cuisine = word in KEYS_BY_LABEL and get_cuisine_term(word) not in search_text
        if is_missing_cuisine and word not in "".join(name_words):
            return MatchRank.CUISINE_AS_TEXT
    has_name_word = any(word in name_words for word in query.words)
    return MatchRank.NAME_AND_DETAILS if has_name_word else MatchRank.DETAILS


def _rank_misspelling(
    query: PlaceQuery, names: Sequence[str], readings: str, missing_words: list[str]
) -> MatchRank | None:
    phrase = query.phrase
    compact_names = [name.replace(" ", "") for name in names]
    if any(_is_one_edit_away(phrase, name) for name in [*compact_names, *readings.split()]):
        return MatchRank.MISSPELLED_NAME
    if any(_starts_with_typo(name, phrase) for name in compact_names):
        return MatchRank.MISSPELLED_PREFIX
    if _contains_with_typo(names, phrase):
        return MatchRank.MISSPELLED_WORD
    if len(missing_words) == 1 < len(query.words):
        [word] = missing_words
        if allows_typo(word) and word in query.plain_words and _contains_with_typo(names, word):
            return MatchRank.MISSPELLED_WORD
    return None


def rank_match(
    query: PlaceQuery, names: Sequence[str], search_text: str, readings: str
) -> MatchRank | None:
    """The last three arguments are a place's search columns. Returns None if it does not match."""
    compact_names = [name.replace(" ", "") for name in names]
    if rank := _rank_name_match(query, compact_names, readings):
        return rank
    if any(_joins_name_and_detail(query.phrase, name, search_text) for name in compact_names):
        return MatchRank.NAME_AND_DETAILS
    missing_words = [word for word in query.words if not _matches_word(word, search_text)]
    if not missing_words or get_cuisine_term(query.phrase) in search_text:
        return _rank_detail_match(query, names, search_text)
    return _rank_misspelling(query, names, readings, missing_words) if query.may_have_typo else None
