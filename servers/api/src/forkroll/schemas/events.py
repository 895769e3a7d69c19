"""The JSON frames of the socket.

Messages and unread counts travel in their events. The other events only name what changed, and the
client fetches it, because those resources differ by viewer.
"""

from typing import Literal
from uuid import UUID

from typing_extensions import TypeAliasType

from forkroll.core.schemas import Schema
from forkroll.schemas.join_requests import JoinRequestStatus
from forkroll.schemas.messages import MessageResponse, SequenceNumber
from forkroll.schemas.notifications import NotificationResponse


class GroupScopedEvent(Schema):
    group_id: UUID


class MessageNewEvent(Schema):
    type: Literal["message:new"] = "message:new"
    message: MessageResponse


class MessageDeletedEvent(GroupScopedEvent):
    type: Literal["message:deleted"] = "message:deleted"
    message_id: UUID


class UnreadChangedEvent(GroupScopedEvent):
    """`unreadCount` covers the messages up to `lastSequenceNumber`."""

    type: Literal["unread:changed"] = "unread:changed"
    unread_count: int
    last_sequence_number: int


class RequestNewEvent(GroupScopedEvent):
    """Sent to the owner and the requester."""

    type: Literal["request:new"] = "request:new"


class RequestDecidedEvent(GroupScopedEvent):
    """Sent to the owner and the requester, also when the requester cancels."""

    type: Literal["request:decided"] = "request:decided"
    user_id: UUID
    status: JoinRequestStatus


class MemberRemovedEvent(GroupScopedEvent):
    """The last event of this group that `userId` receives."""

    type: Literal["member:removed"] = "member:removed"
    user_id: UUID
    is_voluntary: bool


class GroupChangedEvent(GroupScopedEvent):
    """The group was created, or its settings, owner, members, requests or invite changed."""

    type: Literal["group:changed"] = "group:changed"


class GroupDeletedEvent(GroupScopedEvent):
    type: Literal["group:deleted"] = "group:deleted"


class RestaurantChangedEvent(GroupScopedEvent):
    """The restaurant was saved, edited, visited, removed or restored."""

    type: Literal["restaurant:changed"] = "restaurant:changed"
    restaurant_id: UUID


class PollChangedEvent(GroupScopedEvent):
    type: Literal["poll:changed"] = "poll:changed"
    poll_id: UUID


class UserChangedEvent(Schema):
    """A fellow member changed their display name, or deleted their account if it is null."""

    type: Literal["user:changed"] = "user:changed"
    user_id: UUID
    display_name: str | None


class AccountChangedEvent(Schema):
    type: Literal["account:changed"] = "account:changed"


class NotificationNewEvent(Schema):
    type: Literal["notification:new"] = "notification:new"
    notification: NotificationResponse


class SessionRevokedEvent(Schema):
    """The socket closes after this event."""

    type: Literal["session:revoked"] = "session:revoked"


class ChatPosition(Schema):
    group_id: UUID
    last_sequence_number: int


class HeartbeatEvent(Schema):
    """The first event of a socket, and the reply to each ping. It lists all the user's groups."""

    type: Literal["heartbeat"] = "heartbeat"
    chats: list[ChatPosition]


class PingEvent(Schema):
    """The client sends one every 25 seconds. The server closes a socket after 70 silent ones."""

    type: Literal["ping"]


class ChatOpenEvent(GroupScopedEvent):
    """Marks the chat read and silences its notifications. A socket has one open chat at most."""

    type: Literal["chat:open"]


class ChatReadEvent(GroupScopedEvent):
    """Marks the chat read up to a message that arrived while it was visible."""

    type: Literal["chat:read"]
    sequence_number: SequenceNumber


class ChatCloseEvent(Schema):
    type: Literal["chat:close"]


ServerEvent = TypeAliasType(
    "ServerEvent",
    MessageNewEvent
    | MessageDeletedEvent
    | UnreadChangedEvent
    | RequestNewEvent
    | RequestDecidedEvent
    | MemberRemovedEvent
    | GroupChangedEvent
    | GroupDeletedEvent
    | RestaurantChangedEvent
    | PollChangedEvent
    | UserChangedEvent
    | AccountChangedEvent
    | NotificationNewEvent
    | SessionRevokedEvent
    | HeartbeatEvent,
)
ClientEvent = TypeAliasType(
    "ClientEvent", PingEvent | ChatOpenEvent | ChatReadEvent | ChatCloseEvent
)


class SocketFrames(Schema):
    """Puts the frame types into the OpenAPI document."""

    server_event: ServerEvent
    client_event: ClientEvent
