from string import ascii_lowercase

from hypothesis import given
from hypothesis import strategies as st

from forkroll.cities.table import locate_city
from forkroll.places.query import list_prefixes, list_typo_prefixes, parse_query
from forkroll.places.ranking import MatchRank, rank_match
from forkroll.places.records import PlaceRecord
from forkroll.places.terms import build_search_entry, compute_signature

LATIN_WORD = st.text(ascii_lowercase, min_size=5, max_size=12)
WORDS = st.lists(
    LATIN_WORD | st.text("麺屋寿司アイウ", min_size=1, max_size=6), min_size=1, max_size=4
)


def build_entry(name):
    record = PlaceRecord(place_id="test:1", name=name, lat=0, lng=0)
    return build_search_entry(record, locate_city(0, 0))


def rank_name(text, name):
    entry = build_entry(name)
    return rank_match(parse_query(text), entry.names, entry.text, entry.readings)


def is_reachable(prefixes, name):
    return any(term.startswith(prefix) for term in build_entry(name).terms for prefix in prefixes)


@st.composite
def draw_misspelling(draw):
    word = draw(LATIN_WORD)
    index = draw(st.integers(0, len(word) - 1))
    letter = draw(st.sampled_from(ascii_lowercase))
    head, character, tail = word[:index], word[index], word[index + 1 :]
    endings = [tail, letter + tail, letter + character + tail, tail[:1] + character + tail[1:]]
    return word, head + draw(st.sampled_from(endings))


@given(WORDS)
def test_exact_name_outranks_prefix_and_prefix_outranks_substring(words):
    text = " ".join(words)
    assert rank_name(text, text) < rank_name(text, f"{text} 1") < rank_name(text, f"1 {text}")


@given(WORDS, st.data())
def test_words_match_in_any_order(words, data):
    text = " ".join(data.draw(st.permutations(words)))
    assert rank_name(text, " ".join(words)) <= MatchRank.NAME_WORDS


@given(WORDS, st.data())
def test_index_reaches_a_name_from_its_words_in_any_order(words, data):
    query = parse_query(" ".join(data.draw(st.permutations(words))))
    assert is_reachable(list_prefixes(query), " ".join(words))


@given(draw_misspelling())
def test_one_typo_matches(spellings):
    name, typed = spellings
    assert rank_name(typed, name) is not None


@given(draw_misspelling())
def test_index_reaches_a_name_despite_one_typo(spellings):
    name, typed = spellings
    assert is_reachable(list_typo_prefixes(parse_query(typed)), name)


@given(st.text(), st.text(), st.text())
def test_signature_admits_every_substring(before, substring, after):
    assert compute_signature(substring) & ~compute_signature(before + substring + after) == 0


def test_two_typos_do_not_match():
    assert rank_name("lamtorn", "Lantern") is None
