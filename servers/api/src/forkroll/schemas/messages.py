"""A chat message, as responses and events carry it."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from forkroll.core.schemas import Schema

SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


class MessageKind(StrEnum):
    TEXT = auto()
    PHOTO = auto()
    PICK = auto()
    POLL = auto()
    SYSTEM = auto()


class SystemMessageType(StrEnum):
    MEMBER_JOINED = auto()
    MEMBER_LEFT = auto()
    MEMBER_REMOVED = auto()
    OWNER_CHANGED = auto()
    GROUP_RENAMED = auto()
    RESTAURANT_SAVED = auto()
    POLL_CANCELLED = auto()


class PickDecision(StrEnum):
    """How a pick was decided. Every value except `DICE` is the result of a poll."""

    DICE = auto()
    MOST_VOTES = auto()
    TIE_BREAK = auto()
    NO_VOTES = auto()
    # Every option with a vote was vetoed or removed.
    FAVORITES_EXCLUDED = auto()
    LAST_OPTION = auto()


class MessagePhoto(Schema):
    photo_key: UUID
    width: int
    height: int


class MessageRestaurant(Schema):
    """The restaurant when the message was posted. It holds no note and no rating."""

    id: UUID
    name: str
    branch: str | None = None
    area: str | None
    cuisine: str | None
    tags: list[str]


class MessageResponse(Schema):
    id: UUID
    group_id: UUID
    sequence_number: int
    created_at: datetime
    sender_id: UUID | None
    sender_name: str | None
    client_message_id: UUID | None
    kind: MessageKind
    system_type: SystemMessageType | None
    subject_id: UUID | None
    subject_name: str | None
    text: str | None
    """The message text, a poll's title, or the new name of a renamed group."""
    has_map_link: bool
    photo: MessagePhoto | None
    restaurant: MessageRestaurant | None
    poll_id: UUID | None
    pick_decision: PickDecision | None
    is_deleted: bool
