from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from forkroll.chat.schemas import PostingRequest
from forkroll.cities.schemas import CityResponse
from forkroll.core.schemas import Schema
from forkroll.places.schemas import PlaceResponse
from forkroll.restaurants.facts.schemas import RestaurantFacts
from forkroll.restaurants.schemas import SaveRestaurantRequest
from forkroll.restaurants.service import MAX_RESTAURANTS_PER_GROUP


class RowStatus(StrEnum):
    READY = auto()
    NEEDS_NAME = auto()
    OTHER_CITY = auto()
    ALREADY_SAVED = auto()
    SKIPPED = auto()


class RowReason(StrEnum):
    """Why a row is already saved or skipped."""

    SAVED = auto()
    LIKELY_SAVED = auto()
    REPEAT = auto()
    LIKELY_REPEAT = auto()
    NOT_A_PLACE = auto()
    SHAPE = auto()
    LIST_LINK = auto()
    LINK_UNAVAILABLE = auto()
    TOO_MANY_SHORT_LINKS = auto()


class ImportRow(Schema):
    place: PlaceResponse
    note: str
    tags: list[str]
    facts: RestaurantFacts | None = None
    status: RowStatus
    reason: RowReason | None = None
    list_names: list[str]
    """The name of the file, or of each list in an archive that has the place."""
    source_text: str | None = None
    """What a skipped row without a name holds, such as its URL."""
    city: CityResponse | None = None
    """Set if the place is in another city."""
    restaurant_id: UUID | None = None
    """The entry that the place is, or resembles."""
    is_incomplete: bool = False
    """Whether a value was too long or invalid, and was shortened or left out."""


class ImportPreviewResponse(Schema):
    rows: list[ImportRow]
    """In the order of the file."""
    free_slot_count: int
    """How many more restaurants the group can save."""


class SaveImportRequest(PostingRequest):
    rows: Annotated[
        list[SaveRestaurantRequest], Field(min_length=1, max_length=MAX_RESTAURANTS_PER_GROUP)
    ]


class CopyRestaurantsRequest(PostingRequest):
    source_group_id: UUID
    restaurant_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_RESTAURANTS_PER_GROUP)]


class ImportResponse(Schema):
    import_id: UUID | None
    """Also the id of the chat card. Null if the group had every place already."""
    saved_count: int


class ExportFormat(StrEnum):
    CSV = auto()
    KML = auto()
