"""The production `PlaceProvider`: the imported catalog and the link parser."""

from collections.abc import Sequence

import httpx
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.cities.models import City
from forkroll.places.links.model import Coordinate
from forkroll.places.links.resolver import resolve_link
from forkroll.places.references import PlaceReference
from forkroll.places.resolving import resolve_references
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
        self, session: AsyncSession, query: str, city: City
    ) -> PlaceSearchResponse:
        places, has_catalog = await search_catalog(session, query, city)
        sources = sorted({place.place_id.partition(":")[0] for place in places})
        return PlaceSearchResponse(
            places=[PlaceResponse.model_validate(place._asdict()) for place in places],
            has_catalog=has_catalog,
            attributions=[
                text for source in sources for text in ATTRIBUTIONS_BY_SOURCE.get(source, [])
            ],
        )

    async def resolve_link(self, session: AsyncSession, text: str, city: City) -> ResolvedPlace:
        link = await resolve_link(text, self._client, Coordinate(city.lat, city.lng))
        [place] = await self.resolve_references(session, [PlaceReference(link=link)], city)
        return place

    async def resolve_references(
        self, session: AsyncSession, references: Sequence[PlaceReference], city: City
    ) -> list[ResolvedPlace]:
        return await resolve_references(session, references, city)
