from typing import Annotated
from uuid import UUID

from pydantic import Field

from forkroll.core.schemas import SINGLE_LINE, Coordinate, Schema, Text
from forkroll.places.facts import Diet
from forkroll.restaurants.facts.schemas import PriceBand
from forkroll.restaurants.schemas import Name

# A cuisine counts as a tag, and can be as long as a name.
Names = Annotated[list[Name], Field(max_length=30)]


class Radius(Schema):
    meters: Annotated[int, Field(ge=100, le=50_000)]
    center: Coordinate | None
    """A point that a member chose. Null stands for the position of whoever applies the filter."""


class FilterCriteria(Schema):
    """A restaurant must meet every criterion. An empty list or null is no criterion."""

    tags: Names
    requires_all_tags: bool
    """If false, one of `tags` is enough."""
    excluded_tags: Names
    diets: Annotated[list[Diet], Field(max_length=len(Diet))]
    price_bands: Annotated[list[PriceBand], Field(max_length=4)]
    areas: Names
    radius: Radius | None
    is_open: bool
    """Excludes what is known to be closed at the time of the meal."""
    is_untried: bool
    unvisited_day_count: Annotated[int, Field(ge=1, le=365)] | None
    """Excludes what the group visited this many days ago, or since."""

    @property
    def needs_position(self) -> bool:
        return self.radius is not None and self.radius.center is None


class SaveFilterRequest(Schema):
    name: Annotated[Text, Field(min_length=1, max_length=30), SINGLE_LINE]
    criteria: FilterCriteria


class SavedFilterResponse(Schema):
    id: UUID
    name: str
    criteria: FilterCriteria
