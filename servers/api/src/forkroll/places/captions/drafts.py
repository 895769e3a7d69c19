"""Builds a draft from text that the link parser could not read. No page is fetched."""

import re

from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.cities.models import City
from forkroll.places.captions.fields import find_marked_fields
from forkroll.places.captions.prices import parse_price_band
from forkroll.places.captions.slugs import parse_slug_name
from forkroll.places.links.extraction import find_urls
from forkroll.places.links.fields import clean_address, clean_name, sanitize_text
from forkroll.places.links.hosts import is_map_host
from forkroll.places.links.parsers.google import parse_google_query
from forkroll.places.links.share_text import parse_own_share_text
from forkroll.places.match_rules import MAX_SUGGESTION_COUNT
from forkroll.places.provider import PlaceProvider
from forkroll.places.schemas import (
    MAX_LINK_TEXT_LENGTH,
    PlaceDraftResponse,
    PlaceResponse,
    ResolvedPlace,
)

_URL_TEXT = re.compile(r"https?://[^\s。，、！？；]+", re.IGNORECASE)


def parse_caption(text: str, city: City) -> PlaceResponse | None:
    """Returns None if `text` has neither a marked field nor a link to a web page."""
    caption = _URL_TEXT.sub("\n", sanitize_text(text))
    # A map service's link that the parser refused is a route or one of several places.
    url = next((found.url for found in find_urls(text) if not is_map_host(found.url)), None)
    name, address = parse_own_share_text(caption) or find_marked_fields(caption)
    place = PlaceResponse(
        place_id=None,
        name=clean_name(name or (parse_slug_name(url, city.name_en) if url else "")),
        address=clean_address(address),
        price_band=parse_price_band(caption, city.country_code),
        source_url=url.text if url and len(url.text) <= MAX_LINK_TEXT_LENGTH else None,
    )
    return place if place.name or place.address or place.source_url else None


async def build_draft(
    session: AsyncSession, place_provider: PlaceProvider, text: str, city: City
) -> PlaceDraftResponse:
    place = parse_caption(text, city)
    if place is None:
        queries = (clean_name(parse_google_query(found.url)) for found in find_urls(text))
        return PlaceDraftResponse(search_query=next(filter(None, queries), None))

    suggestions = []
    if place.name:
        results = await place_provider.search_places(session, place.name, city, None, 0)
        shared_fields = {"source_url": place.source_url, "price_band": place.price_band}
        suggestions = [
            result.model_copy(update=shared_fields)
            for result in results.places[:MAX_SUGGESTION_COUNT]
        ]
    return PlaceDraftResponse(place=ResolvedPlace(**dict(place), suggestions=suggestions))
