from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from forkroll.core.schemas import MULTILINE, Schema, Text
from forkroll.photos.schemas import AlbumRequest
from forkroll.schemas.messages import MessageResponse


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
    text: Annotated[Text, Field(min_length=1, max_length=2000), MULTILINE]


class SendPhotoRequest(PostingRequest, AlbumRequest):
    pass
