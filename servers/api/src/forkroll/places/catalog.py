"""The production `PlaceProvider`: the imported catalog and the link parser."""

from collections.abc import Sequence

import httpx
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.cities.models import City
from forkroll.places.captions.prices import parse_price_band
from forkroll.places.links.model import Coordinate, ParsedLink
from forkroll.places.links.resolver import resolve_link
from forkroll.places.references import PlaceReference
from forkroll.places.resolving import resolve_references
from forkroll.places.romanization import romanize_area
from forkroll.places.schemas import PlaceResponse, PlaceSearchResponse, ResolvedPlace
from forkroll.places.search import search_catalog

ATTRIBUTIONS_BY_SOURCE = {
    "osm": ["© OpenStreetMap contributors"],
    "overture": ["Overture Maps Foundation", "Foursquare"],
}


class CatalogPlaceProvider:
    def __init__(self, transport: httpx.AsyncBaseTransport | None = None) -> None:
        """`transport` carries the requests that follow short links."""
        self._client = httpx.AsyncClient(transport=transport)

    async def search_places(
        self,
        session: AsyncSession,
        query: str,
        city: City,
        position: Coordinate | None = None,
        offset: int = 0,
    ) -> PlaceSearchResponse:
        page = await search_catalog(session, query, city, position, offset)
        sources = sorted({place.place_id.partition(":")[0] for place in page.places})
        return PlaceSearchResponse(
            places=[
                PlaceResponse(**place._asdict(), area_en=romanize_area(place.area, place.city_id))
                for place in page.places
            ],
            has_catalog=page.has_catalog,
            is_partial=page.is_partial,
            next_offset=offset + len(page.places) if page.has_more else None,
            attributions=[
                text for source in sources for text in ATTRIBUTIONS_BY_SOURCE.get(source, [])
            ],
        )

    async def resolve_link(self, session: AsyncSession, text: str, city: City) -> ResolvedPlace:
        link = await resolve_link(text, self._client, Coordinate(city.lat, city.lng))
        [place] = await self.resolve_references(session, [PlaceReference(link=link)], city)
        price_band = parse_price_band(text, city.country_code)
        for candidate in (place, *place.suggestions):
            candidate.price_band = price_band
        return place

    async def read_link(self, text: str) -> ParsedLink:
        return await resolve_link(text, self._client)

    async def resolve_references(
        self, session: AsyncSession, references: Sequence[PlaceReference], city: City
    ) -> list[ResolvedPlace]:
        return await resolve_references(session, references, city)
