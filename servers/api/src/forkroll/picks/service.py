"""Drawing a random restaurant."""

from collections.abc import Sequence
from random import Random, SystemRandom
from uuid import UUID

from sqlalchemy import select

from forkroll.chat.models import Message
from forkroll.chat.posting import find_original_message, post_message
from forkroll.core.errors import ConflictError, ErrorCode
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.picks.schemas import PickRequest
from forkroll.restaurants.models import IS_SAVED, Restaurant
from forkroll.schemas.messages import (
    MessageKind,
    MessageResponse,
    MessageRestaurant,
    PickContent,
    PickDecision,
)


def draw_restaurant(
    candidate_ids: Sequence[UUID], previous_id: UUID | None, random: Random
) -> UUID:
    """Draws uniformly, and repeats `previous_id` only if it is the only candidate."""
    other_ids = [candidate_id for candidate_id in candidate_ids if candidate_id != previous_id]
    return random.choice(other_ids or candidate_ids)


async def find_previous_pick(group: GroupContext) -> UUID | None:
    restaurant = await group.session.scalar(
        select(Message.restaurant)
        .where(Message.group_id == group.group_id, Message.kind == MessageKind.PICK)
        .order_by(Message.sequence_number.desc())
        .limit(1)
    )
    return MessageRestaurant.model_validate(restaurant).id if restaurant else None


async def draw_next_pick(group: GroupContext, candidate_ids: Sequence[UUID]) -> Restaurant:
    picked_id = draw_restaurant(candidate_ids, await find_previous_pick(group), SystemRandom())
    return await group.session.get_one(Restaurant, picked_id)


async def pick_restaurant(access: GroupAccess, request: PickRequest) -> MessageResponse:
    if original := await find_original_message(access, request.client_message_id):
        return original
    select_saved_ids = select(Restaurant.id).where(Restaurant.group_id == access.group_id, IS_SAVED)
    candidate_ids = set(await access.session.scalars(select_saved_ids))
    if request.candidate_ids is not None:
        candidate_ids &= set(request.candidate_ids)
    if not candidate_ids:
        raise ConflictError(ErrorCode.NO_CANDIDATES, "No saved restaurant is a candidate")

    restaurant = await draw_next_pick(access, list(candidate_ids))
    content = PickContent(
        restaurant=MessageRestaurant.model_validate(restaurant),
        pick_decision=PickDecision.DICE,
    )
    return await post_message(access, access.user.id, content, request.client_message_id)
