"""Reads the place that pasted text refers to."""

import asyncio
from dataclasses import replace

import httpx

from forkroll.core.geo import compute_distance_meters
from forkroll.places.links.extraction import FoundUrl, find_urls
from forkroll.places.links.fields import clean_address, clean_name, sanitize_text
from forkroll.places.links.hosts import is_google_list, is_map_link, parse_place_url
from forkroll.places.links.model import (
    Coordinate,
    LinkUnavailableError,
    ListLinkError,
    ParsedLink,
    UnreadableLinkError,
)
from forkroll.places.links.redirects import expand_short_link
from forkroll.places.links.share_text import parse_own_share_text, parse_share_text
from forkroll.places.links.typed_positions import parse_typed_position
from forkroll.places.links.urls import LinkUrl
from forkroll.places.schemas import MAX_LINK_TEXT_LENGTH

MAX_LINK_COUNT = 3
TIMEOUT_SECONDS = 8.0

_SAME_PLACE_METERS = 50


async def resolve_link(
    text: str, client: httpx.AsyncClient, origin: Coordinate | None = None
) -> ParsedLink:
    """Returns the one place that the links in `text` identify, or the position that `text` is.

    `origin` completes a short Plus Code.
    Raises UnreadableLinkError if they identify none or several, and LinkUnavailableError if a
    short link's server fails or the requests together exceed TIMEOUT_SECONDS.
    """
    if len(text) > MAX_LINK_TEXT_LENGTH:
        raise UnreadableLinkError(
            f"text has {len(text)} characters; the limit is {MAX_LINK_TEXT_LENGTH}"
        )
    if typed_link := _parse_typed_link(text, origin):
        return typed_link
    candidates = _find_map_links(text)
    if not candidates and any(is_google_list(found.url) for found in find_urls(text)):
        raise ListLinkError("text has a link to a list")
    if len(candidates) > MAX_LINK_COUNT:
        raise UnreadableLinkError(
            f"text has {len(candidates)} links; the limit is {MAX_LINK_COUNT}"
        )
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            links = [link for found in candidates if (link := await _read_link(found, client))]
    except TimeoutError as error:
        raise LinkUnavailableError(f"redirects exceeded {TIMEOUT_SECONDS} seconds") from error

    return _select_link(links)


def parse_link(text: str, origin: Coordinate | None = None) -> ParsedLink | None:
    """Like `resolve_link`, but makes no request and returns None in place of an error.

    A short link therefore gives None.
    """
    if len(text) > MAX_LINK_TEXT_LENGTH:
        return None
    links = [link for found in find_urls(text) if (link := _build_link(found, found.url))]
    try:
        return _parse_typed_link(text, origin) or _select_link(links)
    except UnreadableLinkError:
        return None


def _parse_typed_link(text: str, origin: Coordinate | None) -> ParsedLink | None:
    position = parse_typed_position(sanitize_text(text), "mainland_probably_wgs84", origin)
    if position is None:
        return None
    lat, lng = position.coordinate
    url = f"geo:{lat:.6f},{lng:.6f}"
    return ParsedLink("geo", url, lat=lat, lng=lng, alternate_coordinate=position.alternate)


def _select_link(links: list[ParsedLink]) -> ParsedLink:
    if not links:
        raise UnreadableLinkError("text has no link to a place")
    if not all(_is_same_place(links[0], other) for other in links[1:]):
        raise UnreadableLinkError("text has links to different places")
    return max(links, key=lambda link: (link.name is not None, link.lat is not None))


def contains_map_link(text: str) -> bool:
    """Whether `text` has a place link or an allow-listed short link. Makes no request."""
    return len(text) <= MAX_LINK_TEXT_LENGTH and bool(_find_map_links(text))


def _find_map_links(text: str) -> list[FoundUrl]:
    found_by_url: dict[str, FoundUrl] = {}
    for found in find_urls(text):
        if is_map_link(found.url):
            found_by_url.setdefault(found.url.text, found)
    return list(found_by_url.values())


async def _read_link(found: FoundUrl, client: httpx.AsyncClient) -> ParsedLink | None:
    target = await expand_short_link(found.url, client)
    if target and is_google_list(target):
        raise ListLinkError("the short link leads to a list")
    return _build_link(found, target) if target else None


def _build_link(found: FoundUrl, target: LinkUrl) -> ParsedLink | None:
    link = parse_place_url(target)
    if link is None:
        return None
    if own_fields := parse_own_share_text(found.text_before):
        # A member may have corrected the name that the link holds.
        name, address = own_fields
        return replace(
            link, url=found.url.text, name=clean_name(name), address=clean_address(address)
        )
    name, address = parse_share_text(found.text_before, link.service, link.name)
    return replace(
        link,
        url=found.url.text,
        name=link.name or clean_name(name),
        address=link.address or clean_address(address),
    )


def _is_same_place(first: ParsedLink, second: ParsedLink) -> bool:
    if first.service == second.service and first.link_id and second.link_id:
        return first.link_id == second.link_id
    if (first.name or "").casefold() != (second.name or "").casefold():
        return False
    if first.lat is None or first.lng is None or second.lat is None or second.lng is None:
        return bool(first.name and first.address) and first.address == second.address
    distance_meters = compute_distance_meters(first.lat, first.lng, second.lat, second.lng)
    return distance_meters <= _SAME_PLACE_METERS
