from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from forkroll.membership.access import MemberWriteAccess, OwnerWriteAccess
from forkroll.workflows import departure, group_deletion

router = APIRouter(prefix="/groups", tags=["groups"])


@router.delete("/{groupId}", status_code=204)
async def delete_group(access: OwnerWriteAccess) -> None:
    await group_deletion.delete_group(access)


@router.delete("/{groupId}/members/{userId}", status_code=204)
async def remove_member(
    access: OwnerWriteAccess, user_id: Annotated[UUID, Path(alias="userId")]
) -> None:
    await departure.remove_member(access, user_id)


@router.delete("/{groupId}/membership", status_code=204)
async def leave_group(access: MemberWriteAccess) -> None:
    await departure.leave_group(access)
