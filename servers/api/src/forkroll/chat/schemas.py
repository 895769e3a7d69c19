from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from forkroll.chat.models import MessageKind, PickDecision, SystemMessageType
from forkroll.core.schemas import Schema, Text

SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]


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


class MessageWindowResponse(Schema):
    messages: list[MessageResponse]
    """Oldest first."""
    has_more: bool
    next_before: datetime | None
    """The `before` value of the next window that has a message."""
    previous_sequence_number: int
    """The newest message that is older than this window, or 0."""


class NewerMessagesResponse(Schema):
    messages: list[MessageResponse]
    """Oldest first."""
    has_more: bool


class PostingRequest(Schema):
    client_message_id: UUID
    """A retry with the same value returns the original message."""


class SendTextRequest(PostingRequest):
    text: Annotated[Text, Field(min_length=1, max_length=2000)]


class SendPhotoRequest(PostingRequest):
    photo_key: UUID
