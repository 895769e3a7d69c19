from typing import Annotated
from uuid import UUID

from pydantic import Field

from forkroll.chat.schemas import PostingRequest
from forkroll.restaurants.service import MAX_RESTAURANTS_PER_GROUP


class PickRequest(PostingRequest):
    candidate_ids: Annotated[list[UUID], Field(max_length=MAX_RESTAURANTS_PER_GROUP)] | None = None
    """The restaurants that pass the app's filters. If null, all of the group's restaurants."""
