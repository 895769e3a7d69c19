"""Reads the place that pasted text refers to."""

import httpx

from forkroll.places.links.model import ParsedLink


async def resolve_link(text: str, client: httpx.AsyncClient) -> ParsedLink:
    raise NotImplementedError


def contains_map_link(text: str) -> bool:
    return False
