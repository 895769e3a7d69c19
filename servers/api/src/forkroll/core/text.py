"""Normalization of typed text."""

import unicodedata


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_width(text: str) -> str:
    """Maps full-width Latin characters and half-width kana to their usual forms."""
    return unicodedata.normalize("NFKC", text)


def normalize_search_text(text: str) -> str:
    """Returns the form in which names are compared and searched."""
    return collapse_whitespace(normalize_width(text).casefold())
