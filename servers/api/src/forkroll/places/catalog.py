"""The production `PlaceProvider`: the imported catalog and the link parser."""

import httpx
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.cities.models import City
from forkroll.places.areas import parse_area
from forkroll.places.links.resolver import resolve_link
from forkroll.places.matching import match_link
from forkroll.places.schemas import MAX_LINK_TEXT_LENGTH, PlaceResponse, PlaceSearchResponse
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

    async def resolve_link(self, session: AsyncSession, text: str, city: City) -> PlaceResponse:
        link = await resolve_link(text, self._client)
        if place := await match_link(session, link, city):
            response = PlaceResponse.model_validate(place)
        else:
            response = PlaceResponse(place_id=None, name=link.name, lat=link.lat, lng=link.lng)
        # A map service's address is more complete than most in the catalog.
        response.address = link.address or response.address
        response.area = response.area or parse_area(link.address or "")
        # Percent-encoding can make a URL longer than the text that held it.
        response.source_url = link.url if len(link.url) <= MAX_LINK_TEXT_LENGTH else None
        response.link_id = link.external_id and f"{link.service}:{link.external_id}"
        return response
