"""The JSON frames of the socket.

A new message travels in its event. Every other change of a group only announces its revision, and
the client fetches it from the change feed, because resources differ by viewer.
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
    revision: int


class ChatPosition(Schema):
    """A group's revision, and how far one member had read its chat at that revision."""

    group_id: UUID
    revision: int
    last_sequence_number: int
    read_sequence_number: int
    unread_count: int


class UnreadChangedEvent(ChatPosition):
    type: Literal["unread:changed"] = "unread:changed"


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
    """The group was created, or has reached `revision`."""

    type: Literal["group:changed"] = "group:changed"
    revision: int


class InviteChangedEvent(GroupScopedEvent):
    """Sent to the owner."""

    type: Literal["invite:changed"] = "invite:changed"


class GroupDeletedEvent(GroupScopedEvent):
    type: Literal["group:deleted"] = "group:deleted"


class NoteChangedEvent(GroupScopedEvent):
    """Sent to the note's writer."""

    type: Literal["note:changed"] = "note:changed"


class AccountChangedEvent(Schema):
    type: Literal["account:changed"] = "account:changed"


class NotificationNewEvent(Schema):
    type: Literal["notification:new"] = "notification:new"
    notification: NotificationResponse


class SessionRevokedEvent(Schema):
    """The socket closes after this event."""

    type: Literal["session:revoked"] = "session:revoked"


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
    sequence_number: SequenceNumber | None = None
    """The newest message that the client shows. By default, the newest one of the chat."""


class ChatReadEvent(GroupScopedEvent):
    """Marks the chat read up to a message that arrived while it was visible."""

    type: Literal["chat:read"]
    sequence_number: SequenceNumber


class ChatCloseEvent(Schema):
    type: Literal["chat:close"]


ServerEvent = TypeAliasType(
    "ServerEvent",
    MessageNewEvent
    | UnreadChangedEvent
    | RequestNewEvent
    | RequestDecidedEvent
    | MemberRemovedEvent
    | GroupChangedEvent
    | GroupDeletedEvent
    | InviteChangedEvent
    | NoteChangedEvent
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
