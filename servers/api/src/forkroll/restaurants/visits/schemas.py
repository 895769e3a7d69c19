from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from forkroll.core.schemas import Schema
from forkroll.restaurants.gallery.schemas import GalleryPhotoResponse
from forkroll.restaurants.visits.models import ChoiceMethod
from forkroll.schemas.messages import MessageRestaurant

AttendeeIds = Annotated[list[UUID], Field(max_length=200)]
GuestCount = Annotated[int, Field(ge=0, le=999)]


class EditAttendeesRequest(Schema):
    """Holds only the difference, which keeps another member's concurrent edit."""

    added_ids: AttendeeIds = Field(default_factory=list)
    """An id of a non-member is ignored."""
    removed_ids: AttendeeIds = Field(default_factory=list)
    guest_count: GuestCount | None = None
    """Null keeps the number."""


class AttendeeResponse(Schema):
    id: UUID
    name: str


class VisitResponse(Schema):
    id: UUID
    restaurant: MessageRestaurant
    visited_on: date
    choice_method: ChoiceMethod | None
    attendees: list[AttendeeResponse]
    """Includes former members."""
    guest_count: int
    photos: list[GalleryPhotoResponse]
    """Oldest first."""
    is_rating_invited: bool
    """Whether the caller has not rated the restaurant, and this is their latest visit to it."""


class HistoryResponse(Schema):
    visits: list[VisitResponse]
    next_before: date | None
    """The `before` of the next page, or null on the last page."""
    visit_count: int
    restaurant_count: int
    """Like `visit_count`, it covers all pages."""
