from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from forkroll.membership.access import MemberAccess, MemberWriteAccess
from forkroll.polls import service
from forkroll.polls.schemas import CreatePollRequest, PollResponse, SetVetoRequest, SetVotesRequest
from forkroll.schemas.messages import MessageResponse

router = APIRouter(prefix="/groups/{groupId}/polls", tags=["polls"])

PollId = Annotated[UUID, Path(alias="pollId")]


@router.post("")
async def create_poll(access: MemberWriteAccess, body: CreatePollRequest) -> MessageResponse:
    """Starts a poll, and returns the message that shows it in the chat."""
    return await service.create_poll(access, body)


@router.get("/{pollId}")
async def get_poll(access: MemberAccess, poll_id: PollId) -> PollResponse:
    return await service.get_poll(access, poll_id)


@router.put("/{pollId}/votes")
async def set_votes(
    access: MemberWriteAccess, poll_id: PollId, body: SetVotesRequest
) -> PollResponse:
    return await service.set_votes(access, poll_id, set(body.restaurant_ids))


@router.put("/{pollId}/veto")
async def set_veto(
    access: MemberWriteAccess, poll_id: PollId, body: SetVetoRequest
) -> PollResponse:
    return await service.set_veto(access, poll_id, body.restaurant_id)


@router.post("/{pollId}/close")
async def close_poll(access: MemberWriteAccess, poll_id: PollId) -> PollResponse:
    return await service.close_poll(access, poll_id)
