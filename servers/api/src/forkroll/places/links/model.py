"""The result and the errors of reading a map link."""

from dataclasses import dataclass
from typing import Literal, NamedTuple

LinkService = Literal[
    "google",
    "apple",
    "amap",
    "baidu",
    "tencent",
    "naver",
    "kakao",
    "yahoo",
    "osm",
    "geo",
    "tabelog",
    "dianping",
]


class Coordinate(NamedTuple):
    lat: float
    lng: float


@dataclass(frozen=True)
class ParsedLink:
    """One place, with at least an identifier, a coordinate, or a name and an address."""

    service: LinkService
    url: str
    """The link as shared (a short link stays short), with an http, https or geo scheme."""
    name: str | None = None
    address: str | None = None
    lat: float | None = None
    """WGS-84; `lat` and `lng` are both set or both None."""
    lng: float | None = None
    external_id: str | None = None
    """Unique only within `service`."""
    is_approximate: bool = False
    """The coordinate is the map center, because the link has no pin."""
    alternate_coordinate: Coordinate | None = None
    """The WGS-84 position under the other datum, when the link's datum is uncertain."""
    estimated_coordinate: Coordinate | None = None
    """The position of a Google feature id. It can be kilometers off, so it is never a pin."""
    link_id: str | None = None
    """`service:identifier`. Google's `cid`, `ludocid` and feature id give the same value."""

    @property
    def coordinate(self) -> Coordinate | None:
        return None if self.lat is None or self.lng is None else Coordinate(self.lat, self.lng)


class UnreadableLinkError(Exception):
    """The text does not identify exactly one place; a retry gives the same result."""


class ListLinkError(UnreadableLinkError):
    """The link is to a Google Maps list."""


class LinkUnavailableError(Exception):
    """A short link's server failed or timed out; a retry may succeed."""
