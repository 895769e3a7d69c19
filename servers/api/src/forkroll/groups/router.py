from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from forkroll.accounts.authentication import CurrentUser
from forkroll.core.injection import Work
from forkroll.groups import listing, members, service
from forkroll.groups.access import MemberAccess, MemberWriteAccess, OwnerWriteAccess
from forkroll.groups.schemas import (
    CreateGroupRequest,
    GroupListResponse,
    GroupResponse,
    MemberResponse,
    TransferOwnershipRequest,
    UpdateGroupRequest,
)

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


@router.delete("/{groupId}", status_code=204)
async def delete_group(access: OwnerWriteAccess) -> None:
    await service.delete_group(access)


@router.put("/{groupId}/owner", status_code=204)
async def transfer_ownership(access: OwnerWriteAccess, body: TransferOwnershipRequest) -> None:
    await members.transfer_ownership(access, body.user_id)


@router.get("/{groupId}/members")
async def list_members(access: MemberAccess) -> list[MemberResponse]:
    return await members.list_members(access)


@router.delete("/{groupId}/members/{userId}", status_code=204)
async def remove_member(
    access: OwnerWriteAccess, user_id: Annotated[UUID, Path(alias="userId")]
) -> None:
    await members.remove_member(access, user_id)


@router.delete("/{groupId}/membership", status_code=204)
async def leave_group(access: MemberWriteAccess) -> None:
    await members.leave_group(access)
