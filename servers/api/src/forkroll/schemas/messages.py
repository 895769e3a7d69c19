"""A chat message: a union on `kind`, and on `systemType` within the system kind.

A `Content` class holds what its author posts. The matching `Message` class adds `MessageBase`, and
is what responses and events carry. Each content field is the `messages` column of the same name.
"""

from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from typing_extensions import TypeAliasType

from forkroll.core.schemas import Schema, create_optional_field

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
    PLACES_IMPORTED = auto()
    POLL_CANCELLED = auto()
    PLAN_CREATED = auto()
    PLAN_MOVED = auto()
    PLAN_DECIDED = auto()
    PLAN_CANCELLED = auto()
    PLAN_VISITED = auto()
    ROUTINE_UNMATCHED = auto()
    ROUTINE_PAUSED = auto()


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
    blurhash: str | None = None
    """Null until the server has made the thumbnail."""
    restaurant_id: UUID | None = None
    """The restaurant whose gallery has the photo."""


class MessageRestaurant(Schema):
    """The restaurant when the message was posted. It holds no note and no rating."""

    id: UUID
    name: str
    branch: str | None = None
    area: str | None
    area_en: str | None = None
    cuisine: str | None
    tags: list[str]


class MessageImport(Schema):
    saved_count: int
    restaurants: list[MessageRestaurant]
    """The first few."""


class PlanTime(Schema):
    starts_at: datetime
    time_zone: str
    """The IANA zone of the group's city."""


class MessageBase(Schema):
    id: UUID
    group_id: UUID
    sequence_number: int
    created_at: datetime
    sender_id: UUID | None
    sender_name: str | None
    client_message_id: UUID | None
    is_deleted: bool


class Mention(Schema):
    """`start` and `end` count the code points of the message's text, and include the at sign."""

    user_id: UUID
    start: int
    end: int


class Quote(Schema):
    """The current state of the message that a reply answers."""

    sequence_number: int
    sender_id: UUID | None
    sender_name: str | None
    kind: MessageKind
    text: str | None
    """Its first 200 code points."""
    is_deleted: bool


class Reaction(Schema):
    emoji: str
    user_id: UUID
    user_name: str


class BubbleContent(Schema):
    """A bubble is a message that a member wrote: a text or photos."""

    reply_to_id: UUID | None = Field(default=None, exclude=True)
    mentions: list[Mention] | None = create_optional_field()


class BubbleBase(MessageBase):
    quote: Quote | None = create_optional_field()
    reactions: list[Reaction] | None = create_optional_field()
    """Oldest first."""


class TextContent(BubbleContent):
    kind: Literal[MessageKind.TEXT] = MessageKind.TEXT
    text: str | None
    """Null once the message is deleted."""
    has_map_link: bool


class TextMessage(TextContent, BubbleBase):
    pass


class PhotoContent(BubbleContent):
    kind: Literal[MessageKind.PHOTO] = MessageKind.PHOTO
    photos: list[MessagePhoto] | None
    """Null once the message is deleted, and never empty."""
    text: str | None
    """The caption."""


class PhotoMessage(PhotoContent, BubbleBase):
    pass


class PickContent(Schema):
    kind: Literal[MessageKind.PICK] = MessageKind.PICK
    restaurant: MessageRestaurant
    pick_decision: PickDecision
    poll_id: UUID | None = None
    """Null for a dice roll."""
    text: str | None = None
    """The poll's title."""
    plan_id: UUID | None = None
    """The plan that goes to this result. It is null again once that plan no longer does."""
    routine_name: str | None = None
    """The routine that posted it, in place of a sender."""


class PickMessage(PickContent, MessageBase):
    pass


class PollContent(Schema):
    kind: Literal[MessageKind.POLL] = MessageKind.POLL
    poll_id: UUID
    text: str | None
    """The poll's title."""
    routine_name: str | None = None
    """The routine that posted it, in place of a sender."""


class PollMessage(PollContent, MessageBase):
    pass


class SystemContent(Schema):
    kind: Literal[MessageKind.SYSTEM] = MessageKind.SYSTEM


MemberChangeType = Literal[
    SystemMessageType.MEMBER_JOINED,
    SystemMessageType.MEMBER_LEFT,
    SystemMessageType.MEMBER_REMOVED,
    SystemMessageType.OWNER_CHANGED,
]


class MemberChangeContent(SystemContent):
    system_type: MemberChangeType
    subject_id: UUID | None
    """The member whom the message is about. Null once their account is deleted."""


class MemberChangeMessage(MemberChangeContent, MessageBase):
    subject_name: str | None


class GroupRenamedContent(SystemContent):
    system_type: Literal[SystemMessageType.GROUP_RENAMED] = SystemMessageType.GROUP_RENAMED
    text: str
    """The new name."""


class GroupRenamedMessage(GroupRenamedContent, MessageBase):
    pass


class RestaurantSavedContent(SystemContent):
    system_type: Literal[SystemMessageType.RESTAURANT_SAVED] = SystemMessageType.RESTAURANT_SAVED
    restaurant: MessageRestaurant


class RestaurantSavedMessage(RestaurantSavedContent, MessageBase):
    pass


class PlacesImportedContent(SystemContent):
    system_type: Literal[SystemMessageType.PLACES_IMPORTED] = SystemMessageType.PLACES_IMPORTED
    place_import: MessageImport


class PlacesImportedMessage(PlacesImportedContent, MessageBase):
    """`isDeleted` means that the import was undone."""


class PollCancelledContent(SystemContent):
    system_type: Literal[SystemMessageType.POLL_CANCELLED] = SystemMessageType.POLL_CANCELLED
    poll_id: UUID
    text: str | None
    """The poll's title."""


class PollCancelledMessage(PollCancelledContent, MessageBase):
    pass


PlanEventType = Literal[
    SystemMessageType.PLAN_CREATED,
    SystemMessageType.PLAN_MOVED,
    SystemMessageType.PLAN_DECIDED,
    SystemMessageType.PLAN_CANCELLED,
    SystemMessageType.PLAN_VISITED,
]


class PlanContent(SystemContent):
    """The time and restaurant are those at the time of posting."""

    system_type: PlanEventType
    plan_id: UUID
    plan_time: PlanTime
    restaurant: MessageRestaurant | None


class PlanMessage(PlanContent, MessageBase):
    pass


RoutineNoticeType = Literal[SystemMessageType.ROUTINE_UNMATCHED, SystemMessageType.ROUTINE_PAUSED]


class RoutineNoticeContent(SystemContent):
    system_type: RoutineNoticeType
    routine_name: str


class RoutineNoticeMessage(RoutineNoticeContent, MessageBase):
    pass


MessageContent = (
    TextContent
    | PhotoContent
    | PickContent
    | PollContent
    | MemberChangeContent
    | GroupRenamedContent
    | RestaurantSavedContent
    | PlacesImportedContent
    | PollCancelledContent
    | PlanContent
    | RoutineNoticeContent
)
SystemMessage = TypeAliasType(
    "SystemMessage",
    Annotated[
        MemberChangeMessage
        | GroupRenamedMessage
        | RestaurantSavedMessage
        | PlacesImportedMessage
        | PollCancelledMessage
        | PlanMessage
        | RoutineNoticeMessage,
        Field(discriminator="system_type"),
    ],
)
MessageResponse = TypeAliasType(
    "MessageResponse",
    Annotated[
        TextMessage | PhotoMessage | PickMessage | PollMessage | SystemMessage,
        Field(discriminator="kind"),
    ],
)
