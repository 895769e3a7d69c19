"""Turns typed text into the term prefixes to look up."""

from dataclasses import dataclass
from functools import cached_property
from itertools import takewhile
from string import ascii_lowercase

from forkroll.core.search_text import contains_cjk, split_search_words
from forkroll.places.cuisines import KEYS_BY_LABEL
from forkroll.places.name_parts import (
    BRANCH_SUFFIX,
    is_distinctive,
    list_name_parts,
    list_word_runs,
    split_branch,
)
from forkroll.places.terms import MAX_TERM_LENGTH, NAME_START, format_cuisine_term

# Shorter text is one edit away from too many names.
MIN_TYPO_LENGTH = 4
MIN_CJK_TYPO_LENGTH = 3
# The other words of a longer query find the place, as a partial match.
MAX_TYPO_WORD_COUNT = 3
# Before a later typo, the correct text is long enough to be a selective prefix by itself.
EDITED_POSITION_COUNT = 5
MAX_PROBED_WORD_COUNT = 4
MAX_NAME_PART_COUNT = 80
BRANCH_AREA_LENGTH = 2
# They accompany a cuisine, and names spell "and" as "&", which is punctuation.
OPTIONAL_WORDS = {"and", "food", "in", "me", "near", "nearby"}
POSSESSIVE_PARTICLES = "の的"


@dataclass(frozen=True)
class PlaceQuery:
    phrase: str
    """The whole normalized text, without spaces."""
    words: tuple[str, ...]
    """Each must occur in a place's `search_text`, itself or as the cuisine that it names."""
    typed_words: tuple[str, ...]

    @cached_property
    def plain_words(self) -> list[str]:
        """The words that name no cuisine."""
        return [word for word in self.words if word not in KEYS_BY_LABEL]

    @cached_property
    def may_have_typo(self) -> bool:
        """A known cuisine or diet is spelled as meant: "halal" is not a typo of "hall"."""
        is_short = len(self.typed_words) <= MAX_TYPO_WORD_COUNT
        return is_short and allows_typo(self.phrase) and bool(self.plain_words)

    @cached_property
    def name_parts(self) -> list[str]:
        """What the restaurant's own name can be, if the query has further words."""
        parts = list_name_parts(split_branch(self.typed_words)[0])
        return [part for part in parts if part != self.phrase][:MAX_NAME_PART_COUNT]

    @cached_property
    def word_runs(self) -> set[str]:
        """The parts that may occur within a longer name. A third, last word is often the area."""
        words, _ = split_branch(self.typed_words)
        return set(list_word_runs(words)) - set(words[2:][-1:])

    def list_hints(self, name: str) -> list[str]:
        """Returns the words beside `name`, which can tell namesakes apart. The area comes last."""
        branch = split_branch(self.typed_words)[1]
        if not branch and contains_cjk(name):
            branch = self.phrase.partition(name)[2]
        # A branch's name usually starts with its area.
        words = [*self.plain_words, branch[:BRANCH_AREA_LENGTH]]
        return [word for word in dict.fromkeys(words) if word not in name and name not in word]


def get_cuisine_term(word: str) -> str:
    """A word that is no known label can still be a rare cuisine's own key."""
    return format_cuisine_term(KEYS_BY_LABEL.get(word, word))


def allows_typo(text: str) -> bool:
    return len(text) >= (MIN_CJK_TYPO_LENGTH if contains_cjk(text) else MIN_TYPO_LENGTH)


def _split_trailing_cuisine(word: str) -> list[str]:
    """Chinese and Japanese put no space before the cuisine, as in 渋谷ラーメン or 静安的咖啡."""
    if contains_cjk(word) and word not in KEYS_BY_LABEL:
        for index in range(2, len(word) - 1):
            if word[index:] in KEYS_BY_LABEL:
                area = word[:index].rstrip(POSSESSIVE_PARTICLES)
                return [area, word[index:]] if area else [word]
    return [word]


def parse_query(text: str) -> PlaceQuery:
    typed_words = split_search_words(text)
    words: list[str] = []
    for word in typed_words:
        if words and words[-1] + word in KEYS_BY_LABEL:
            words[-1] += word
        elif words and len(word) > BRANCH_AREA_LENGTH and word not in KEYS_BY_LABEL:
            # 渋谷店 also finds a branch that has only 渋谷 as its area.
            words += _split_trailing_cuisine(word.removesuffix(BRANCH_SUFFIX))
        else:
            words += _split_trailing_cuisine(word)
    required_words = [word for word in words if word not in OPTIONAL_WORDS] or words
    return PlaceQuery("".join(typed_words), tuple(required_words), tuple(typed_words))


def _select_key_words(query: PlaceQuery) -> list[str]:
    """Returns the two words that are likely to be rare: the first, then the longest."""
    by_length = sorted(query.words[1:], key=len, reverse=True)
    return sorted([query.words[0], *by_length], key=KEYS_BY_LABEL.__contains__)[:2]


def _truncate_prefixes(prefixes: list[str]) -> list[str]:
    return list(dict.fromkeys(prefix[:MAX_TERM_LENGTH] for prefix in prefixes))


def list_prefixes(query: PlaceQuery) -> list[str]:
    """Returns the prefixes for a correctly spelled query, the best matches first."""
    words = query.words[:MAX_PROBED_WORD_COUNT]
    rotations = ["".join(words[index:] + words[:index]) for index in range(len(words))]
    key_words = _select_key_words(query)
    return [
        NAME_START + query.phrase[:MAX_TERM_LENGTH],
        *_truncate_prefixes([query.phrase, *rotations, "".join(words[::-1]), *key_words]),
        *map(get_cuisine_term, dict.fromkeys([query.phrase, *key_words])),
    ]


def _list_edits(phrase: str) -> list[str]:
    edits = []
    for index in range(min(len(phrase), EDITED_POSITION_COUNT)):
        head, character, tail = phrase[:index], phrase[index], phrase[index + 1 :]
        edits += [head + tail, head + tail[:1] + character + tail[1:]]
        # An edit of the last character needs no alphabet: `head` is a prefix of each result.
        if tail and character.isascii():
            edits += [head + letter + tail for letter in ascii_lowercase]
            edits += [head + letter + character + tail for letter in ascii_lowercase]
    return edits


def list_typo_prefixes(query: PlaceQuery) -> list[str]:
    """Returns the spellings with an early typo corrected, then parts that a typo leaves intact.

    The parts also cover scripts whose characters are too many to try, and words in another order.
    """
    phrase = query.phrase[: 2 * MAX_TERM_LENGTH]
    words = query.plain_words[:MAX_PROBED_WORD_COUNT]
    parts = [*words, *(word[: len(word) // 2 + 1] for word in words)]
    if phrase.isascii():
        parts += [phrase[:end] for end in range(EDITED_POSITION_COUNT, len(phrase), 2)]
    else:
        parts += [
            part for index in range(1, len(phrase)) for part in (phrase[:index], phrase[index:])
        ]
    parts.sort(key=lambda part: len(part.encode()), reverse=True)
    if sum(map(is_distinctive, words)) > 1:
        # One typo leaves one of these words intact, and its prefix finds the place.
        return _truncate_prefixes(parts)
    # Leading words that name a cuisine are spelled correctly.
    edited_text = phrase.removeprefix("".join(takewhile(KEYS_BY_LABEL.__contains__, query.words)))
    return _truncate_prefixes(
        _list_edits(edited_text if allows_typo(edited_text) else phrase) + parts
    )
