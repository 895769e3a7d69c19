"""Compares addresses by their numbers, which survive a change of language or spelling."""

import re
from typing import NamedTuple

from forkroll.core.text import normalize_width

_KANJI_DIGITS = {character: value for value, character in enumerate("一二三四五六七八九", start=1)}
_KANJI_BLOCK = re.compile(
    r"(?:([二三四]?)(十))?([一二三四五六七八九]?)(?<=[一二三四五六七八九十])(?=丁目)"
)
_POSTAL_CODE = re.compile(
    r"〒? ?(?<![\d-])\d{3}-\d{4}|^\d{3,6}(?=[\u4e00-\u9fff])|(?<=\D )\d{5,6}(?= ?,|$)"
)
_FLOOR = re.compile(r"\bB\d{1,2}F?\b|(?<!\d)\d{1,3}(?:/?F\b|[階层層楼樓층])", re.IGNORECASE)
_STREET_NUMBER = re.compile(
    r"\d+(?:(?:[-−‐ーの]|丁目 ?|番地?| Chome[-− ])\d+)*(?!\d|st|nd|rd|th)", re.IGNORECASE
)


class AddressNumbers(NamedTuple):
    street_number: frozenset[str]
    """The parts of the first number, such as 1, 22 and 7 for 一丁目22-7. Empty if there is none."""
    all_numbers: frozenset[str]


def _convert_kanji_block(match: re.Match[str]) -> str:
    tens = _KANJI_DIGITS.get(match[1], 1) if match[2] else 0
    return str(tens * 10 + _KANJI_DIGITS.get(match[3], 0)) if match[0] else ""


def parse_address_numbers(address: str) -> AddressNumbers:
    """Ignores postal codes and floors, which one spelling of an address often omits."""
    text = _KANJI_BLOCK.sub(_convert_kanji_block, normalize_width(address))
    text = _FLOOR.sub(" ", _POSTAL_CODE.sub(" ", text))
    street_number = _STREET_NUMBER.search(text)
    return AddressNumbers(
        frozenset(re.findall(r"\d+", street_number[0]) if street_number else ()),
        frozenset(re.findall(r"\d+", text)),
    )


def compare_street_numbers(first: AddressNumbers, second: AddressNumbers) -> bool | None:
    """Returns whether the addresses agree, or None if either has no street number."""
    if not first.street_number or not second.street_number:
        return None
    return first.street_number <= second.all_numbers or second.street_number <= first.all_numbers
