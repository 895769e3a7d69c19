"""Reads the link of each entry, and follows a limited number of short links."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass

from forkroll.imports.columns import Column
from forkroll.imports.limits import MAX_SHORT_LINK_COUNT
from forkroll.imports.reading.entries import ListEntry
from forkroll.imports.schemas import RowReason
from forkroll.places.links.extraction import find_urls
from forkroll.places.links.hosts import is_google_list, is_map_link, is_short_link, parse_place_url
from forkroll.places.links.model import (
    LinkUnavailableError,
    ListLinkError,
    ParsedLink,
    UnreadableLinkError,
)
from forkroll.places.links.resolver import parse_link
from forkroll.places.links.urls import LinkUrl, parse_url
from forkroll.places.provider import PlaceProvider

MAX_CONCURRENT_REQUEST_COUNT = 10


@dataclass
class EntryLink:
    url: LinkUrl | None = None
    place: ParsedLink | None = None
    failure: RowReason | None = None
    """Why `url` gives no place."""


def _find_url(entry: ListEntry) -> LinkUrl | None:
    """People also paste a link into the name, address or website column."""
    if text := entry.get_value(Column.URL):
        return parse_url(text) or next((found.url for found in find_urls(text)), None)
    for column in (Column.NAME, Column.ADDRESS):
        if url := parse_url(entry.get_value(column)):
            del entry.values[column]
            return url
    if (url := parse_url(entry.get_value(Column.WEBSITE))) and is_map_link(url):
        del entry.values[Column.WEBSITE]
        return url
    return None


def _parse_entry_link(entry: ListEntry) -> EntryLink:
    url = _find_url(entry)
    if url is None:
        # A coordinate or a Plus Code can stand in place of a name.
        if entry.get_value(Column.PLACE_ID) or not (
            pin := parse_link(entry.get_value(Column.NAME))
        ):
            return EntryLink()
        del entry.values[Column.NAME]
        return EntryLink(place=pin)
    if is_short_link(url):
        return EntryLink(url, failure=RowReason.TOO_MANY_SHORT_LINKS)
    if place := parse_place_url(url):
        return EntryLink(url, place)
    return EntryLink(
        url, failure=RowReason.LIST_LINK if is_google_list(url) else RowReason.NOT_A_PLACE
    )


async def _follow_short_link(
    provider: PlaceProvider, url: LinkUrl, semaphore: asyncio.Semaphore
) -> EntryLink:
    try:
        async with semaphore:
            return EntryLink(url, await provider.read_link(url.text))
    except ListLinkError:
        return EntryLink(url, failure=RowReason.LIST_LINK)
    except UnreadableLinkError:
        return EntryLink(url, failure=RowReason.NOT_A_PLACE)
    except LinkUnavailableError:
        return EntryLink(url, failure=RowReason.LINK_UNAVAILABLE)


async def read_links(provider: PlaceProvider, entries: Sequence[ListEntry]) -> list[EntryLink]:
    """Returns one link for each entry. Call it with no transaction open."""
    links = await asyncio.to_thread(lambda: [_parse_entry_link(entry) for entry in entries])
    # An exported row is complete, and a row without a name needs its link the most.
    short_links = sorted(
        (
            (Column.NAME in entry.values, index, link.url)
            for index, (entry, link) in enumerate(zip(entries, links, strict=True))
            if link.url and is_short_link(link.url) and Column.PLACE_ID not in entry.values
        ),
        key=lambda item: item[0],
    )[:MAX_SHORT_LINK_COUNT]
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUEST_COUNT)
    followed_links = await asyncio.gather(
        *(_follow_short_link(provider, url, semaphore) for _, _, url in short_links)
    )
    for (_, index, _), link in zip(short_links, followed_links, strict=True):
        links[index] = link
    return links
