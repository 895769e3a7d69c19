from collections.abc import Mapping
from typing import Generic, Self, TypeVar
from uuid import UUID

from forkroll.core.schemas import Schema
from forkroll.groups.schemas import GroupResponse, MemberResponse
from forkroll.plans.schemas import PlanResponse
from forkroll.polls.schemas import PollResponse
from forkroll.restaurants.schemas import RestaurantResponse
from forkroll.schemas.messages import MessagePhoto, MessageResponse

Entity = TypeVar("Entity")


class EntityChanges(Schema, Generic[Entity]):
    updated: list[Entity]
    """The current state of each entity that was created or edited, in no particular order."""
    removed_ids: list[UUID]

    @classmethod
    def from_entities(cls, changed_ids: set[UUID], entities: Mapping[UUID, Entity]) -> Self:
        """A changed id that is not in `entities` counts as removed."""
        return cls(updated=list(entities.values()), removed_ids=sorted(changed_ids - set(entities)))


class UserNameResponse(Schema):
    id: UUID
    display_name: str


class ChangedEntities(Schema):
    """A field is null if no entity of its type changed."""

    members: EntityChanges[MemberResponse] | None = None
    messages: EntityChanges[MessageResponse] | None = None
    photos: EntityChanges[MessagePhoto] | None = None
    plans: EntityChanges[PlanResponse] | None = None
    polls: EntityChanges[PollResponse] | None = None
    restaurants: EntityChanges[RestaurantResponse] | None = None
    users: EntityChanges[UserNameResponse] | None = None


class ChangesResponse(Schema):
    group: GroupResponse
    """Its `revision` is the `after` of the next request."""
    entities: ChangedEntities | None
    """Null if the caller is too far behind, and must load its data again."""
