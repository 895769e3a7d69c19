from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from forkroll.chat.schemas import MuteResponse
from forkroll.cities.schemas import CityResponse
from forkroll.core.schemas import SINGLE_LINE, Schema, Text, create_optional_field
from forkroll.filters.schemas import SavedFilterResponse
from forkroll.groups.limits import MAX_PENDING_REQUESTS_PER_GROUP
from forkroll.plans.schemas import PlanSummary
from forkroll.polls.schemas import PollSummary
from forkroll.routines.schemas import RoutineResponse
from forkroll.schemas.join_requests import JoinNoticeReason, JoinRequestSource
from forkroll.schemas.messages import MessageResponse

GroupName = Annotated[Text, Field(min_length=2, max_length=40), SINGLE_LINE]
TypedInviteCode = Annotated[Text, Field(min_length=1, max_length=40)]


class GroupRelation(StrEnum):
    NONE = auto()
    PENDING = auto()
    MEMBER = auto()


class GroupPreviewResponse(Schema):
    """All that a non-member learns about a group."""

    id: UUID
    name: str
    city: CityResponse
    member_count: int
    relation: GroupRelation


class GroupResponse(Schema):
    id: UUID
    name: str
    city: CityResponse
    owner_id: UUID
    is_searchable: bool
    can_members_invite: bool
    created_at: datetime
    revision: int
    """This response includes every change up to it."""
    member_count: int
    restaurant_count: int
    unread_count: int
    """At most 100."""
    read_sequence_number: int
    """The last message that the caller has read, or 0."""
    pending_request_count: int
    """Always 0 for a member who is not the owner."""
    mute: MuteResponse | None = create_optional_field()
    """Present while the caller has muted the group."""
    latest_message: MessageResponse | None
    plans: list[PlanSummary]
    """Those that are upcoming or recently started without an outcome, earliest first."""
    open_polls: list[PollSummary]
    """The one that closes first comes first."""
    saved_filters: list[SavedFilterResponse]
    routines: list[RoutineResponse]


class GroupListResponse(Schema):
    groups: list[GroupResponse]
    pending_groups: list[GroupPreviewResponse]
    """The groups in which the caller has a pending join request."""


class JoinNoticeResponse(Schema):
    id: UUID
    group_name: str
    reason: JoinNoticeReason


class CreateGroupRequest(Schema):
    client_group_id: UUID
    """A retry with the same value returns the same group.

    The group takes the retry's `name` and `cityId`, unless its chat already has a message.
    """
    name: GroupName
    city_id: UUID


class UpdateGroupRequest(Schema):
    """A field that is absent or null keeps its value."""

    name: GroupName | None = None
    is_searchable: bool | None = None
    can_members_invite: bool | None = None
    city_id: UUID | None = None


class TransferOwnershipRequest(Schema):
    user_id: UUID


class MemberResponse(Schema):
    user_id: UUID
    display_name: str
    is_owner: bool
    joined_at: datetime


class InviteResponse(Schema):
    code: str
    deep_link: str
    """For the QR code."""
    url: str
    """For shared text, because messengers do not link custom schemes."""


class CreateJoinRequestRequest(Schema):
    invite_code: TypedInviteCode | None = None


class ApproveJoinRequestsRequest(Schema):
    request_ids: list[UUID] = Field(max_length=MAX_PENDING_REQUESTS_PER_GROUP)
    """The requests that the owner saw, so that a later one is not approved unseen."""


class JoinRequestResponse(Schema):
    id: UUID
    user_id: UUID
    display_name: str
    source: JoinRequestSource
    created_at: datetime
