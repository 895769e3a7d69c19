"""Reads the name that review and booking sites put in their URLs."""

import re
from urllib.parse import unquote

from forkroll.places.links.urls import LinkUrl

_DOMAIN_SUFFIX = r"\.(?:com?\.)?[a-z]{2,3}"
# Each is matched against the host and the path.
_SLUG_PATTERNS = [
    re.compile(rf"(?:[\w-]+\.)*{pattern}")
    for pattern in (
        rf"yelp{_DOMAIN_SUFFIX}/biz/([^/]+?)(?:-\d{{1,2}})?/?$",
        rf"tripadvisor{_DOMAIN_SUFFIX}/Restaurant_Review-g\d+-d\d+-Reviews-(?:or\d+-)?([^-]+)-",
        rf"opentable{_DOMAIN_SUFFIX}/r/([^/]+?)(?:-\d{{1,2}})?/?$",
        r"resy\.com/cities/[^/]+/(?:venues/)?(?!venues\b|search\b|list\b)([^/]+)/?$",
        r"guide\.michelin\.com/.*/restaurante?/([^/]+?)(?:-\d{4,})?/?$",
    )
]


def parse_slug_name(url: LinkUrl, city_name: str) -> str:
    """Returns "" if `url` holds no name. Yelp and OpenTable append the city, which is removed."""
    for pattern in _SLUG_PATTERNS:
        if match := pattern.match(url.host + url.path):
            words = re.sub(r"[-_+]+", " ", unquote(match[1]))
            name = re.sub(rf" {re.escape(city_name)}$", "", words, flags=re.IGNORECASE)
            return " ".join(word[:1].upper() + word[1:] for word in name.split())
    return ""
