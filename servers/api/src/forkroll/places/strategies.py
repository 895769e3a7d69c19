"""The ways to answer a query: which places each one fetches, and how it ranks them."""

from collections.abc import Callable, Sequence
from typing import NamedTuple
from uuid import UUID

from forkroll.places.candidates import Candidate, Limits, Lookup
from forkroll.places.cuisines import KEYS_BY_LABEL
from forkroll.places.partial_ranking import score_partial_match
from forkroll.places.query import (
    PlaceQuery,
    get_cuisine_term,
    list_prefixes,
    list_typo_prefixes,
)
from forkroll.places.ranking import contains_half, rank_match
from forkroll.places.schemas import SEARCH_PAGE_SIZE
from forkroll.places.terms import MAX_TERM_LENGTH, format_name_term

# One place more than a page shows that there is a next page.
NARROW_LIMITS = Limits(terms_per_probe=500, places_per_probe=SEARCH_PAGE_SIZE + 1, places=45)
# Few places for each part, so that a common part leaves room for the others.
PARTIAL_LIMITS = Limits(terms_per_probe=5, places_per_probe=5, places=45)

# Lower is better, and None is no match.
PlaceRank = tuple[int, ...] | None


class Strategy(NamedTuple):
    lookup: Lookup
    limits: Limits
    rank_place: Callable[[Candidate], PlaceRank]


def _rank_complete_match(query: PlaceQuery, place: Candidate) -> PlaceRank:
    """Shorter names win ties. All branches of a chain tie, so that distance orders them."""
    rank = rank_match(query, place.search_names, place.search_text, place.search_readings)
    if rank is None:
        return None
    lengths = [len(name) for name in place.search_names for word in query.words if word in name]
    return rank, min(lengths, default=0)


def _rank_typo_match(query: PlaceQuery, place: Candidate) -> PlaceRank:
    """Most candidates share only a common word with the query, and are rejected unranked."""
    for word in query.plain_words:
        if not contains_half(place.search_text, word):
            return None
    return _rank_complete_match(query, place)


def _rank_partial_match(query: PlaceQuery, place: Candidate) -> PlaceRank:
    names = [*place.search_names, *place.search_readings.split()]
    score = score_partial_match(query, names, place.search_text)
    return (-score,) if score else None


def build_exact_strategy(query: PlaceQuery, city_ids: Sequence[UUID]) -> Strategy | None:
    """Finds the places that have every word as it is typed."""
    if not query.phrase:
        return None
    lookup = Lookup(city_ids, prefixes=list_prefixes(query))
    # The prefixes already match a single word, and a name joined to its branch would fail.
    if len(query.words) > 1:
        lookup = lookup._replace(required_words=query.plain_words)
        if labels := [word for word in query.words if word in KEYS_BY_LABEL]:
            label = labels[-1]
            lookup = lookup._replace(cuisine_word=label, cuisine_term=get_cuisine_term(label))
    return Strategy(lookup, NARROW_LIMITS, lambda place: _rank_complete_match(query, place))


def build_typo_strategy(query: PlaceQuery, city_ids: Sequence[UUID]) -> Strategy | None:
    """Finds the places that match after one edit."""
    if not query.may_have_typo:
        return None
    lookup = Lookup(
        city_ids,
        prefixes=list_typo_prefixes(query),
        required_words=query.plain_words,
        allows_typo=True,
    )
    return Strategy(lookup, NARROW_LIMITS, lambda place: _rank_typo_match(query, place))


def build_partial_strategy(query: PlaceQuery, city_ids: Sequence[UUID]) -> Strategy | None:
    """Finds the places whose name is a part of the query, or contains some of its words."""
    word_runs = [part for part in query.name_parts if part in query.word_runs]
    if not query.name_parts:
        return None
    lookup = Lookup(
        city_ids,
        terms=list(dict.fromkeys(map(format_name_term, query.name_parts))),
        prefixes=list(dict.fromkeys(run[:MAX_TERM_LENGTH] for run in word_runs)),
    )
    return Strategy(lookup, PARTIAL_LIMITS, lambda place: _rank_partial_match(query, place))
