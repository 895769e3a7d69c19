"""Cleaning of text that is stored and shown."""

import re
import unicodedata

# Control characters other than NUL and whitespace, and invisible formatting characters.
# Joiners are kept between non-ASCII characters, where emoji and some scripts need them.
_INVISIBLE_CHARACTER = re.compile(
    r"[\x01-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\xad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069"
    r"\ufeff\ufffc]|(?<![^\x00-\x7f])[\u200c\u200d]+|[\u200c\u200d](?![^\x00-\x7f])"
)
_BLANK_CATEGORIES = {"Cf", "Me", "Mn", "Zs"}
# The Hangul fillers and the empty Braille pattern are letters and a symbol that draw nothing.
_BLANK_CHARACTERS = "\u115f\u1160\u3164\uffa0\u2800"
_UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def remove_invisible_characters(text: str) -> str:
    return _INVISIBLE_CHARACTER.sub("", text)


def remove_unstorable_characters(text: str) -> str:
    """Removes NUL and lone surrogates, which PostgreSQL rejects."""
    return _UNSTORABLE_CHARACTER.sub("", text)


def is_blank(line: str) -> bool:
    return all(
        character in _BLANK_CHARACTERS or unicodedata.category(character) in _BLANK_CATEGORIES
        for character in line
    )


def clean_line(text: str) -> str:
    """Returns one line without invisible characters, or "" if `text` would draw nothing."""
    line = collapse_whitespace(remove_invisible_characters(text))
    return "" if is_blank(line) else line


def normalize_width(text: str) -> str:
    """Maps full-width Latin characters and half-width kana to their usual forms."""
    return unicodedata.normalize("NFKC", text)
