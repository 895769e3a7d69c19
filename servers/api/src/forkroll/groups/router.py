from fastapi import APIRouter

from forkroll.accounts.authentication import CurrentUser
from forkroll.chat import muting
from forkroll.chat.schemas import MuteGroupRequest
from forkroll.core.injection import Work
from forkroll.groups import listing, members, service
from forkroll.groups.schemas import (
    CreateGroupRequest,
    GroupListResponse,
    GroupResponse,
    MemberResponse,
    TransferOwnershipRequest,
    UpdateGroupRequest,
)
from forkroll.membership.access import MemberAccess, MemberWriteAccess, OwnerWriteAccess

router = APIRouter(prefix="/groups", tags=["groups"])


@router.get("")
async def list_groups(work: Work, user: CurrentUser) -> GroupListResponse:
    return await listing.list_groups(work.session, user.id)


@router.post("", status_code=201)
async def create_group(work: Work, user: CurrentUser, body: CreateGroupRequest) -> GroupResponse:
    return await service.create_group(work, user.id, body)


@router.patch("/{groupId}")
async def update_group(access: OwnerWriteAccess, body: UpdateGroupRequest) -> GroupResponse:
    return await service.update_group(access, body)


@router.put("/{groupId}/owner", status_code=204)
async def transfer_ownership(access: OwnerWriteAccess, body: TransferOwnershipRequest) -> None:
    await members.transfer_ownership(access, body.user_id)


@router.get("/{groupId}/members")
async def list_members(access: MemberAccess) -> list[MemberResponse]:
    return await members.list_members(access)


@router.put("/{groupId}/mute", status_code=204)
async def mute_group(access: MemberWriteAccess, body: MuteGroupRequest) -> None:
    """Mentions, plans and join requests still notify the caller."""
    await muting.mute_group(access, body.duration_hours)


@router.delete("/{groupId}/mute", status_code=204)
async def unmute_group(access: MemberWriteAccess) -> None:
    await muting.unmute_group(access)
