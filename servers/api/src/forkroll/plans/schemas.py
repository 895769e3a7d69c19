from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from forkroll.chat.schemas import PostingRequest
from forkroll.core.schemas import MULTILINE, Schema, Text
from forkroll.plans.models import PlanStatus, RsvpStatus
from forkroll.restaurants.visits.schemas import AttendeeIds, GuestCount
from forkroll.schemas.messages import MessageRestaurant

PlanNote = Annotated[Text, Field(max_length=300), MULTILINE]


class CreatePlanRequest(PostingRequest):
    """A retry with other values edits the plan that the first request created."""

    starts_at: AwareDatetime
    restaurant_id: UUID | None = None
    """Null leaves the choice to a later poll or edit."""
    pick_message_id: UUID | None = None
    """The dice or poll result that names `restaurantId`. It can have one plan."""
    note: PlanNote = ""

    @model_validator(mode="after")
    def require_restaurant_for_pick(self) -> Self:
        if self.pick_message_id and not self.restaurant_id:
            raise ValueError("pickMessageId requires restaurantId")
        return self


class UpdatePlanRequest(Schema):
    """A field that is absent or null keeps its value."""

    starts_at: AwareDatetime | None = None
    restaurant_id: UUID | None = None
    note: PlanNote | None = None


class SetRsvpRequest(Schema):
    status: RsvpStatus
    companion_count: Annotated[int, Field(ge=0, le=9)] | None = None
    """Null keeps the earlier value."""
    move_count: int
    """The plan's value as the caller saw it. An answer to an earlier time or place is refused."""


class RecordOutcomeRequest(Schema):
    is_visited: bool
    member_ids: AttendeeIds = Field(default_factory=list)
    """The members who came. An id of a non-member is ignored."""
    guest_count: GuestCount = 0
    """The guests and companions who came."""


class InviteeResponse(Schema):
    id: UUID
    """A member's user id, or the id of a guest's RSVP."""
    name: str
    is_guest: bool
    status: RsvpStatus | None
    """Null until they answer, and again after a move."""
    companion_count: int


class PlanSummary(Schema):
    id: UUID
    status: PlanStatus
    starts_at: datetime
    move_count: int
    restaurant: MessageRestaurant | None
    poll_id: UUID | None
    """The open poll that chooses the restaurant."""
    going_count: int
    """It includes guests and companions, as does `maybeCount`."""
    maybe_count: int
    first_going: list[InviteeResponse]
    """The first three who answered Going."""
    own_status: RsvpStatus | None


class PlanVisitResponse(Schema):
    member_ids: list[UUID]
    guest_count: int


class PlanResponse(PlanSummary):
    organizer_id: UUID | None
    note: str | None
    can_manage: bool
    invitees: list[InviteeResponse]
    """Every member and guest: Going, Maybe, Can't, and then those without an answer."""
    visit: PlanVisitResponse | None
