"""Group search, invites and join requests."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from forkroll.accounts.authentication import CurrentUser
from forkroll.core.injection import AppSettings, Limiter, Work
from forkroll.core.rate_limits import INVITE_LOOKUPS_PER_USER, JOIN_REQUESTS_PER_USER
from forkroll.groups import invites, join_notices, join_requests, listing, search
from forkroll.groups.schemas import (
    ApproveJoinRequestsRequest,
    CreateJoinRequestRequest,
    GroupPreviewResponse,
    InviteResponse,
    JoinNoticeResponse,
    JoinRequestResponse,
    TypedInviteCode,
)
from forkroll.groups.search import GroupQuery, GroupSearchResponse
from forkroll.membership.access import (
    GROUP_WRITE_QUEUE,
    GroupId,
    MemberAccess,
    OwnerAccess,
    OwnerWriteAccess,
)
from forkroll.membership.models import JoinNotice

router = APIRouter(tags=["joining"])

RequestId = Annotated[UUID, Path(alias="requestId")]


@router.get("/group-search")
async def search_groups(
    work: Work,
    user: CurrentUser,
    city_id: Annotated[UUID, Query(alias="cityId")],
    query: GroupQuery,
) -> GroupSearchResponse:
    return await search.search_groups(work.session, user.id, city_id, query)


@router.get("/invites/{code}")
async def get_invited_group(
    work: Work, user: CurrentUser, limiter: Limiter, code: TypedInviteCode
) -> GroupPreviewResponse:
    await limiter.enforce_limit(INVITE_LOOKUPS_PER_USER, user.id)
    return await listing.get_invited_group(work.session, user.id, code)


@router.get("/groups/{groupId}/invite")
async def get_invite(access: MemberAccess, settings: AppSettings) -> InviteResponse:
    """For the owner, and for every member if the group has `canMembersInvite`."""
    return await invites.get_invite(access, settings)


@router.post("/groups/{groupId}/invite")
async def regenerate_invite(access: OwnerWriteAccess, settings: AppSettings) -> InviteResponse:
    return await invites.regenerate_invite(access, settings)


@router.post("/groups/{groupId}/join-request", status_code=204, dependencies=[GROUP_WRITE_QUEUE])
async def create_join_request(
    work: Work,
    user: CurrentUser,
    limiter: Limiter,
    group_id: GroupId,
    body: CreateJoinRequestRequest,
) -> None:
    await limiter.enforce_limit(JOIN_REQUESTS_PER_USER, user.id)
    await join_requests.create_join_request(work, user.id, group_id, body.invite_code)


@router.delete("/groups/{groupId}/join-request", status_code=204, dependencies=[GROUP_WRITE_QUEUE])
async def cancel_join_request(work: Work, user: CurrentUser, group_id: GroupId) -> None:
    await join_requests.cancel_join_request(work, user.id, group_id)


@router.get("/groups/{groupId}/join-requests")
async def list_join_requests(access: OwnerAccess) -> list[JoinRequestResponse]:
    return await join_requests.list_join_requests(access)


@router.post("/groups/{groupId}/join-requests/approve", status_code=204)
async def approve_join_requests(access: OwnerWriteAccess, body: ApproveJoinRequestsRequest) -> None:
    """Approves none if they would exceed the member limit."""
    await join_requests.approve_join_requests(access, body.request_ids)


@router.post("/groups/{groupId}/join-requests/{requestId}/approve", status_code=204)
async def approve_join_request(access: OwnerWriteAccess, request_id: RequestId) -> None:
    await join_requests.approve_join_request(access, request_id)


@router.post("/groups/{groupId}/join-requests/{requestId}/reject", status_code=204)
async def reject_join_request(access: OwnerWriteAccess, request_id: RequestId) -> None:
    await join_requests.reject_join_request(access, request_id)


@router.get("/join-notices")
async def list_join_notices(work: Work, user: CurrentUser) -> list[JoinNoticeResponse]:
    """Why the caller's join requests of the last 30 days ended without a membership."""
    return await join_notices.list_join_notices(work.session, user.id)


@router.delete("/join-notices/{noticeId}", status_code=204)
async def dismiss_join_notice(
    work: Work, user: CurrentUser, notice_id: Annotated[UUID, Path(alias="noticeId")]
) -> None:
    await join_notices.delete_join_notices(work.session, user.id, JoinNotice.id == notice_id)
