"""Turns references into places that can be saved."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.cities.models import City
from forkroll.places.areas import parse_area
from forkroll.places.matching import match_references
from forkroll.places.models import Place
from forkroll.places.references import PlaceReference
from forkroll.places.romanization import romanize_area_at
from forkroll.places.schemas import MAX_LINK_TEXT_LENGTH, PlaceResponse, ResolvedPlace
from forkroll.places.search import list_searched_city_ids


def _get_distant_city_name(reference: PlaceReference, city: City) -> str | None:
    other_city = reference.locate_city()
    is_distant = other_city and other_city.id not in list_searched_city_ids(city)
    return other_city.name_en if other_city and is_distant else None


def _describe_place(reference: PlaceReference, place: Place | None, city: City) -> PlaceResponse:
    link = reference.link
    if place:
        response = PlaceResponse.model_validate(place)
    else:
        response = PlaceResponse(place_id=None, name=reference.name)
        if coordinate := reference.coordinate or (link and link.coordinate):
            response.lat, response.lng = coordinate
    # A map service's address is more complete than most in the catalog.
    response.address = reference.address or response.address
    response.area = response.area or parse_area(reference.address or "")
    if response.area is None and response.lat is None:
        # Without an area, the app would name the group's city.
        response.area = _get_distant_city_name(reference, city)
    response.area_en = romanize_area_at(response.area, response.lat, response.lng, city.id)
    if link:
        # Percent-encoding can make a URL longer than the text that held it.
        response.source_url = link.url if len(link.url) <= MAX_LINK_TEXT_LENGTH else None
        response.link_id = link.link_id
    return response


async def resolve_references(
    session: AsyncSession, references: Sequence[PlaceReference], city: City
) -> list[ResolvedPlace]:
    """Returns each reference's catalog place, or else its own fields with any suggestions."""
    references = [reference.merge_link() for reference in references]
    matches = await match_references(session, references, city)
    return [
        ResolvedPlace(
            **dict(_describe_place(reference, match.place, city)),
            suggestions=[
                # Suggestions keep their own addresses, which tell them apart.
                _describe_place(PlaceReference(link=reference.link), place, city)
                for place in match.suggestions
            ],
        )
        for reference, match in zip(references, matches, strict=True)
    ]
