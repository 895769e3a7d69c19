"""Converts a price in shared text to a band from 1 to 4."""

import re
from bisect import bisect_right

from forkroll.core.text import normalize_width

# The price per person at which the bands 2, 3 and 4 start. China and Japan both write "¥".
_BAND_LIMITS_BY_COUNTRY = {"CN": (50, 150, 400), "JP": (1500, 4000, 10_000), "US": (20, 50, 100)}
_AMOUNT = r"(\d[\d,]{0,8})(?:\.\d+)?"
_PRICE_PER_PERSON = re.compile(
    rf"(?:人均|予算)(?:消费)?\s?:?\s?[~〜]?[¥$]?\s?{_AMOUNT}"
    rf"|(?<![\d,.]){_AMOUNT}\s?[元円]?\s?(?:/\s?(?:人|person)|per person|pp\b)"
)
_SYMBOLS = re.compile(r"(?<!\S)([$¥€£])\1{1,3}(?!\S)")


def parse_price_band(text: str, country_code: str) -> int | None:
    """An amount is read in the currency of `country_code`, if that has band limits."""
    text = normalize_width(text)
    if symbols := _SYMBOLS.search(text):
        return len(symbols[0])
    limits = _BAND_LIMITS_BY_COUNTRY.get(country_code)
    price = _PRICE_PER_PERSON.search(text)
    if limits is None or price is None:
        return None
    return 1 + bisect_right(limits, int((price[1] or price[2]).replace(",", "")))
