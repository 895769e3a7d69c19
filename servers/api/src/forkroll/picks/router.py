from fastapi import APIRouter

from forkroll.membership.access import MemberWriteAccess
from forkroll.picks import service
from forkroll.picks.schemas import PickRequest
from forkroll.schemas.messages import MessageResponse

router = APIRouter(tags=["picks"])


@router.post("/groups/{groupId}/picks")
async def pick_restaurant(access: MemberWriteAccess, body: PickRequest) -> MessageResponse:
    """Draws a restaurant, and returns the pick message that it posted to the chat."""
    return await service.pick_restaurant(access, body)
