from datetime import datetime
from enum import StrEnum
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


class MessageSearchResponse(Schema):
    messages: list[MessageResponse]
    """Newest first."""
    next_before: int | None
    """The `before` value of the next page."""


class PostingRequest(Schema):
    client_message_id: UUID
    """A retry with the same value returns the original message."""


class BubbleRequest(PostingRequest):
    reply_to_id: UUID | None = None
    """A text or photo message of the same group."""


class SendTextRequest(BubbleRequest):
    text: Annotated[Text, Field(min_length=1, max_length=2000), MULTILINE]


class SendPhotoRequest(BubbleRequest, AlbumRequest):
    pass


class ReactionEmoji(StrEnum):
    """All are in Unicode 8, which Android 7 and iOS 16.4 draw."""

    THUMBS_UP = "👍"
    HEART = "❤️"
    LAUGHING = "😂"
    YUM = "😋"
    SURPRISED = "😮"
    CRYING = "😢"
    THANKS = "🙏"
    PARTY = "🎉"
    FIRE = "🔥"
    NOODLES = "🍜"
    CHEERS = "🍻"
    EYES = "👀"


class SetReactionRequest(Schema):
    emoji: ReactionEmoji
    is_selected: bool


class MuteGroupRequest(Schema):
    duration_hours: Annotated[int, Field(ge=1, le=365 * 24)] | None = None
    """Null mutes the group until the member unmutes it."""


class MuteResponse(Schema):
    ends_at: datetime | None
