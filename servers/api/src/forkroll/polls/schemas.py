from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from forkroll.chat.schemas import PostingRequest
from forkroll.core.schemas import SINGLE_LINE, Schema, Text
from forkroll.schemas.messages import MessageRestaurant

MAX_OPTION_COUNT = 5


def reject_repeated_ids(restaurant_ids: list[UUID]) -> list[UUID]:
    if len(set(restaurant_ids)) < len(restaurant_ids):
        raise ValueError("restaurantIds holds an id twice")
    return restaurant_ids


class CreatePollRequest(PostingRequest):
    restaurant_ids: Annotated[
        list[UUID],
        Field(min_length=2, max_length=MAX_OPTION_COUNT),
        AfterValidator(reject_repeated_ids),
    ]
    title: Annotated[Text, Field(max_length=60), SINGLE_LINE] = ""
    duration_minutes: Annotated[int, Field(ge=2, le=7 * 24 * 60)] = 60
    plan_id: UUID | None = None
    """A plan without a restaurant, which gets the winner."""


class SetVotesRequest(Schema):
    restaurant_ids: Annotated[list[UUID], Field(max_length=MAX_OPTION_COUNT)]
    """Every option that the caller accepts. It replaces their earlier votes."""


class SetVetoRequest(Schema):
    restaurant_id: UUID | None
    """It replaces the caller's earlier veto. Null withdraws that veto."""


class PollOptionResponse(Schema):
    restaurant: MessageRestaurant
    vote_count: int
    is_vetoed: bool
    is_removed: bool
    has_own_vote: bool
    has_own_veto: bool


class PollSummary(Schema):
    id: UUID
    title: str | None
    closes_at: datetime
    has_own_vote: bool


class PollResponse(Schema):
    id: UUID
    title: str | None
    closes_at: datetime
    is_closing_early: bool
    """Every member has voted, so `closesAt` is the end of a short countdown."""
    is_closed: bool
    winner_id: UUID | None
    """Null while the poll is open, and if no option was left or its plan no longer needed it."""
    options: list[PollOptionResponse]
    voter_count: int
    """The members with at least one vote. A veto is not counted, to keep it anonymous."""
    guest_count: int
    """The guests with at least one vote."""
    can_close: bool
