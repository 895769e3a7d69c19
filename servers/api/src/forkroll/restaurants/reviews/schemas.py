from datetime import date
from typing import Annotated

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


class ReviewListResponse(Schema):
    own_review: ReviewResponse | None
    other_reviews: list[ReviewResponse]
    """Newest day first."""
