import re
from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, model_validator

from forkroll.core.schemas import (
    MULTILINE,
    SINGLE_LINE,
    Coordinate,
    Latitude,
    Longitude,
    Schema,
    Text,
    build_text_normalizer,
)
from forkroll.core.text import normalize_width
from forkroll.places.links.hosts import is_map_link
from forkroll.places.links.urls import parse_url
from forkroll.places.schemas import (
    MAX_ADDRESS_LENGTH,
    MAX_IDENTIFIER_LENGTH,
    MAX_LINK_TEXT_LENGTH,
    MAX_NAME_LENGTH,
)
from forkroll.restaurants.facts.schemas import (
    PriceBand,
    RestaurantFacts,
    UpdateFactsRequest,
)

MAX_NOTE_LENGTH = 300
MAX_TAG_LENGTH = 24
MAX_TAG_COUNT = 10
# A comma between digits, as in "1,000円", separates nothing.
_TAG_SEPARATOR = re.compile(r"(?<!\d)[,，]|[,，](?!\d)|[、､]")


def split_tags(text: str) -> list[str]:
    return [tag.strip() for tag in _TAG_SEPARATOR.split(text) if tag.strip()]


def split_typed_tags(value: object) -> object:
    """Leaves a value that is no list of text, and a blank tag, for the validation to refuse."""
    if not isinstance(value, list) or not all(isinstance(text, str) for text in value):
        return value
    return [tag for text in value for tag in split_tags(text) or [""]]


def require_openable_url(text: str) -> str:
    """Other members open this URL, so it is a web page with a plain host, or a position."""
    url = parse_url(text)
    if url is None or not (url.host or is_map_link(url)):
        raise ValueError("sourceUrl is not an http or https URL, or a geo URI")
    return url.text


Name = Annotated[Text, Field(min_length=1, max_length=MAX_NAME_LENGTH), SINGLE_LINE]
ClearableName = Annotated[Text, Field(max_length=MAX_NAME_LENGTH), SINGLE_LINE]
Address = Annotated[Text, Field(max_length=MAX_ADDRESS_LENGTH), SINGLE_LINE]
Identifier = Annotated[Text, Field(min_length=1, max_length=MAX_IDENTIFIER_LENGTH)]
SourceUrl = Annotated[
    Text, Field(max_length=MAX_LINK_TEXT_LENGTH), AfterValidator(require_openable_url)
]
NoteText = Annotated[Text, Field(max_length=MAX_NOTE_LENGTH), MULTILINE]
Tag = Annotated[
    Text,
    Field(min_length=1, max_length=MAX_TAG_LENGTH),
    SINGLE_LINE,
    build_text_normalizer(normalize_width),
]
Tags = Annotated[list[Tag], Field(max_length=MAX_TAG_COUNT), BeforeValidator(split_typed_tags)]


class PlaceInput(Schema):
    """A `PlaceResponse`, or a place that the user typed. It never enters the catalog."""

    place_id: Identifier | None = None
    name: Name
    name_en: Name | None = None
    name_zh: Name | None = None
    name_ja: Name | None = None
    branch: Name | None = None
    address: Address | None = None
    area: Name | None = None
    cuisine: Name | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    source_url: SourceUrl | None = None
    link_id: Identifier | None = None
    price_band: PriceBand | None = None

    @model_validator(mode="after")
    def require_whole_coordinate(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class SaveRestaurantRequest(Schema):
    place: PlaceInput
    tags: Tags = Field(default_factory=list)
    note: NoteText = ""
    facts: UpdateFactsRequest | None = None
    """Without a fact, the restaurant takes the catalog's."""
    is_different_place: bool = False
    """Saves the place although it resembles a saved one. A certain duplicate is still refused."""


class UpdateRestaurantRequest(Schema):
    """A field that is absent or null keeps its value. Empty text clears it."""

    name: Name | None = None
    """Another name clears the translated names that the request does not set."""
    name_en: ClearableName | None = None
    name_zh: ClearableName | None = None
    name_ja: ClearableName | None = None
    branch: ClearableName | None = None
    address: Address | None = None
    area: ClearableName | None = None
    coordinate: Coordinate | None = None
    tags: Tags | None = None
    previous_tags: Annotated[list[Text], Field(max_length=MAX_TAG_COUNT)] | None = None
    """The tags that the user started from. With them, another member's edit is kept."""


class SetNoteRequest(Schema):
    text: NoteText
    """Empty text deletes the note."""


class CoverResponse(Schema):
    photo_key: UUID
    blurhash: str | None
    author_id: UUID | None


class RestaurantResponse(RestaurantFacts):
    id: UUID
    place_id: str
    name: str
    name_en: str | None
    name_zh: str | None
    name_ja: str | None
    branch: str | None
    address: str | None
    area: str | None
    """If null, the app shows the name of the group's city in the user's language."""
    area_en: str | None
    """`area` in Latin letters, if it is in Japanese or Chinese."""
    cuisine: str | None
    lat: float | None
    lng: float | None
    source_url: str | None
    tags: list[str]
    added_by_id: UUID | None
    added_by_name: str | None
    created_at: datetime
    can_manage: bool
    """Whether the caller can correct and remove the restaurant."""
    average_rating: float | None
    rating_count: int
    last_visited_on: date | None
    note: str | None
    """The caller's own note."""
    cover: CoverResponse | None = None
    """The photo that a member chose, or else the oldest one."""


class RemovedRestaurantResponse(Schema):
    id: UUID
    name: str
    branch: str | None
    area: str | None
    cuisine: str | None
    tags: list[str]
    removed_at: datetime
    can_manage: bool
    """Whether the caller can restore it. Any member can save the place again."""


class SavedPlacesResponse(Schema):
    same_restaurant_ids: list[list[UUID]]
    """For each place that several of the caller's groups have saved, the ids of its entries."""


class RestaurantRatingResponse(Schema):
    """The fields of a `RestaurantResponse` that change without a revision."""

    id: UUID
    average_rating: float | None
    rating_count: int
    note: str | None


class RatingsResponse(Schema):
    restaurants: list[RestaurantRatingResponse] | None
    """Those that have a rating or the caller's note. Null if `digest` matches."""
