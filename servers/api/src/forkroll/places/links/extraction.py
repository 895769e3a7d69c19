"""Finds URLs in text, where they may lack a scheme or adjoin prose."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass

from forkroll.places.links.fields import sanitize_text
from forkroll.places.links.hosts import is_short_link
from forkroll.places.links.urls import LinkUrl, parse_url

MAX_URL_COUNT = 20

_FULL_WIDTH_URL = re.compile(r"ｈｔｔｐ[！-～]+|https?[:：][/／]{2}", re.IGNORECASE)
_URL_START = re.compile(
    r"(?P<scheme>https?://|(?<![a-z0-9])geo:(?=[-+]?\d))"
    r"|(?<![\w@/-])(?<!\w\.)(?=(?:[a-z0-9-]{1,63}\.){1,5}[a-z]{2,10}[/?])",
    re.IGNORECASE | re.ASCII,
)
_SHORT_LINK = re.compile(r"(?:https?://)?[\w.:-]+/[\w./~-]*(?:\?[\w=&%.~-]*)?", re.ASCII | re.I)
_APPLE_TOKEN = re.compile(r"(?:https?://)?maps\.apple/p/[\w.~-]{14}(?=\.*$)", re.ASCII | re.I)
# A second URL, unless it is the value of a parameter.
_NEXT_URL = re.compile(r"(?<=[^=])https?://", re.IGNORECASE)

_DECIMAL_PAIR = r"-?\d{1,3}\.\d{1,20}(?:,|%2C)-?\d{1,3}\.\d{1,20}"
_FINAL_TEXT = r"(?:（[^\s（）]{0,50}）|[^\s<>\"&。，、！？；（）「」『』【】“”])*+"
# Non-ASCII characters end a URL except in the components that hold a name or an address.
# Each alternative is bounded or possessive, so matching does not backtrack.
_LONG_URL = re.compile(
    rf"""(?:
        # A coordinate with an optional label in parentheses.
        [?&]q={_DECIMAL_PAIR}(?:\+?\((?:[^()\n]|\([^()\n]{{0,50}}\)){{0,200}}+\))?(?![,%\d])
        # A parameter, name segment or data field that more of the URL follows.
      | [?&]\w{{1,30}}=[^\s<>"&]{{0,1000}}+(?=&\w)
      | (?:/maps)?/(?:place|search|poi)/[^\s<>/?]{{0,1000}}+(?=/(?:@|data=|place/)|\?\w)
      | !2s[^\s!]{{0,300}}+(?=!\d)
        # A name that a coordinate follows.
      | (?:/link/map/|[?&]q=)[^\s<>"&]{{1,300}}?(?:@|%40|(?<!\d),){_DECIMAL_PAIR}
      | /link/map/[^\s<>"&]{{1,300}}?,{_DECIMAL_PAIR}
        # A final name or address, which ends at sentence punctuation.
      | (?:/maps/place/|/poi/)(?:(?![/?])[^\s<>"。，、！？；）」』】])*+
      | [?&](?:q|query|name|title|content|addr|address|p|marker)={_FINAL_TEXT}
        # Printable ASCII except the double quote and angle brackets.
      | [!#-;=?-~]
    )*+""",
    re.VERBOSE,
)
_TRAILING_PUNCTUATION = ".,;:!?'*([{"
_OPENING_BRACKETS = {")": "(", "]": "[", "}": "{"}


@dataclass(frozen=True)
class FoundUrl:
    url: LinkUrl
    text_before: str
    """The text between the previous URL and this one."""


def find_urls(text: str) -> Iterator[FoundUrl]:
    """Yields the first MAX_URL_COUNT URLs in `text`, except those nested in a parameter."""
    text = sanitize_text(text).replace("&amp;", "&")
    text = _FULL_WIDTH_URL.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
    index = 0
    for _ in range(MAX_URL_COUNT):
        start = _URL_START.search(text, index)
        if start is None:
            return
        scheme = "" if start["scheme"] else "https://"
        url_text = _extract_url(text[start.start() :], scheme)
        if url := parse_url(scheme + url_text):
            yield FoundUrl(url, text[index : start.start()])
        index = start.start() + max(len(url_text), 1)


def _extract_url(text: str, scheme: str) -> str:
    """Returns the URL at the start of `text`, which needs the prefix `scheme` to be parsed."""
    if next_url := _NEXT_URL.search(text):
        text = text[: next_url.start()]
    short_link = _SHORT_LINK.match(text)
    if short_link and (url := parse_url(scheme + short_link[0])) and is_short_link(url):
        # An Apple token has 14 characters, and the last may be a period.
        apple_link = _APPLE_TOKEN.match(short_link[0])
        return apple_link[0] if apple_link else short_link[0].rstrip(".?")
    long_url = _LONG_URL.match(text)
    return _strip_punctuation(long_url[0] if long_url else "")


def _strip_punctuation(url_text: str) -> str:
    while url_text := url_text.rstrip(_TRAILING_PUNCTUATION):
        opening = _OPENING_BRACKETS.get(url_text[-1])
        if opening is None or url_text.count(opening) >= url_text.count(url_text[-1]):
            break
        url_text = url_text[:-1]
    return url_text
