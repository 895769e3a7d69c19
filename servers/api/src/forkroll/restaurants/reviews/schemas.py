from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from forkroll.core.schemas import MULTILINE, Schema, Text

MAX_RATING = 5


class SetReviewRequest(Schema):
    rating: Annotated[int, Field(ge=1, le=MAX_RATING)]
    comment: Annotated[Text, Field(max_length=500), MULTILINE] = ""


class ReviewResponse(Schema):
    """It has no id, author or time of day, any of which could identify the writer."""

    rating: int
    comment: str | None
    written_on: date


class OtherReviewResponse(ReviewResponse):
    handle: UUID
    """Names the review in a report or a removal. It is a hash of what the caller can read."""


class FormerReviewResponse(ReviewResponse):
    restaurant_id: UUID
    restaurant_name: str


class ReviewListResponse(Schema):
    own_review: ReviewResponse | None
    other_reviews: list[OtherReviewResponse]
    """Newest day first."""
