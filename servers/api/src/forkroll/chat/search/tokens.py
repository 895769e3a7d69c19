"""Splits a message or a query into tokens, and tokens into index terms.

A query token matches the start of a word, or any part of a run of CJK characters.
"""

from itertools import groupby

from forkroll.core.search_text import contains_cjk, split_search_words

PREFIX_LENGTHS = (2, 4, 6)


def split_tokens(text: str) -> list[str]:
    """Returns the normalized words, also split where CJK characters meet other ones."""
    return [
        "".join(characters)
        for word in split_search_words(text)
        for _, characters in groupby(word, contains_cjk)
    ]


def _list_bigrams(token: str) -> list[str]:
    return [token[index : index + 2] for index in range(len(token) - 1)]


def _list_prefixes(token: str) -> list[str]:
    return [token[:length] for length in PREFIX_LENGTHS if length <= len(token)]


def list_index_terms(tokens: list[str]) -> set[str]:
    return {
        term
        for token in tokens
        for term in (
            [*token, *_list_bigrams(token)] if contains_cjk(token) else _list_prefixes(token)
        )
    }


def list_query_terms(tokens: list[str]) -> set[str]:
    """Every message that matches `tokens` has all of these terms."""
    return {
        term
        for token in tokens
        for term in (
            _list_bigrams(token) or [token] if contains_cjk(token) else _list_prefixes(token)[-1:]
        )
    }


def build_search_text(tokens: list[str]) -> str:
    return "".join(f" {token}" for token in tokens)


def build_search_fragment(token: str) -> str:
    """Returns the substring of a search text that `token` matches."""
    return token if contains_cjk(token) else f" {token}"
