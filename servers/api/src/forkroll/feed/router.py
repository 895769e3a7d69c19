from typing import Annotated

from fastapi import APIRouter
from pydantic import Field

from forkroll.feed import service
from forkroll.feed.schemas import ChangesResponse
from forkroll.membership.access import MemberAccess

router = APIRouter(prefix="/groups/{groupId}/changes", tags=["feed"])

Revision = Annotated[int, Field(ge=0, lt=2**53)]


@router.get("")
async def list_changes(access: MemberAccess, after: Revision) -> ChangesResponse:
    """Returns the current state of everything that changed after the revision `after`."""
    return await service.list_changes(access, after)
