from typing import Annotated

from pydantic import Field

from forkroll.core.schemas import Schema, Text

MAX_NAME_LENGTH = 200
MAX_ADDRESS_LENGTH = 300
MAX_LINK_TEXT_LENGTH = 4000
MAX_IDENTIFIER_LENGTH = 300
SEARCH_PAGE_SIZE = 20
MAX_SEARCH_OFFSET = 2_000


class PlaceResponse(Schema):
    """A search result or a resolved link. The app sends it back to save a restaurant."""

    place_id: str | None
    """Null if the place is not in the catalog."""
    name: str | None
    """Null if the link has no name; the app then asks for one."""
    name_en: str | None = None
    name_zh: str | None = None
    name_ja: str | None = None
    branch: str | None = None
    address: str | None = None
    area: str | None = None
    area_en: str | None = None
    """`area` in Latin letters, if it is in Japanese or Chinese."""
    landmark: str | None = None
    """The nearest station, or else the street."""
    landmark_en: str | None = None
    cuisine: str | None = None
    lat: float | None = None
    lng: float | None = None
    source_url: str | None = None
    link_id: str | None = None
    """The link's own identifier, as `service:identifier`."""
    price_band: int | None = None
    """From a price in the shared text."""


class ResolvedPlace(PlaceResponse):
    suggestions: list[PlaceResponse] = Field(default_factory=list)
    """Catalog places that may be the one meant. Empty if `place_id` is set."""


class PlaceSearchResponse(Schema):
    places: list[PlaceResponse]
    has_catalog: bool
    """False if no place has been imported for the city."""
    attributions: list[str]
    is_partial: bool = False
    """No place has every word of the query, so these have only some."""
    next_offset: int | None = None
    """Null on the last page."""


class ResolveLinkRequest(Schema):
    text: Annotated[Text, Field(min_length=1, max_length=MAX_LINK_TEXT_LENGTH)]


class PlaceDraftResponse(Schema):
    """Both fields are null if the text says nothing about a place."""

    place: ResolvedPlace | None = None
    """Its name is a guess, which the user can correct."""
    search_query: str | None = None
    """The query of a Google link that holds only a search."""
