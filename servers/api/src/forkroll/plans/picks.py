"""The links between a plan and the dice roll or poll that chooses its restaurant."""

from uuid import UUID

from sqlalchemy import select, update

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.models import Message
from forkroll.core.errors import ConflictError, ErrorCode, NotFoundError
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.membership.group_rows import find_group_row
from forkroll.plans.models import Plan
from forkroll.plans.publishing import record_plan_edit
from forkroll.plans.queries import reject_closed_plan, require_managed_plan
from forkroll.restaurants.visits.models import ChoiceMethod
from forkroll.schemas.messages import MessageKind, MessageRestaurant, PickDecision


async def link_pick(group: GroupContext, plan: Plan, message_id: UUID) -> None:
    message = await find_group_row(group, Message, message_id)
    if (
        message is None
        or message.kind is not MessageKind.PICK
        or MessageRestaurant.model_validate(message.restaurant).id != plan.restaurant_id
    ):
        raise NotFoundError(
            ErrorCode.MESSAGE_NOT_FOUND,
            f"Message {message_id} is not a pick of restaurant {plan.restaurant_id}",
        )
    if message.plan_id is not None:
        raise ConflictError(
            ErrorCode.PLAN_ALREADY_EXISTS, f"Message {message_id} has plan {message.plan_id}"
        )
    message.plan_id = plan.id
    is_dice = message.pick_decision is PickDecision.DICE
    plan.choice_method = ChoiceMethod.DICE if is_dice else ChoiceMethod.POLL
    await record_change(group, EntityType.MESSAGE, message_id)


async def unlink_pick(group: GroupContext, plan: Plan) -> None:
    """Lets the result that led to `plan` start another one."""
    message_id = await group.session.scalar(
        update(Message)
        .where(
            Message.group_id == group.group_id,
            Message.kind == MessageKind.PICK,
            Message.plan_id == plan.id,
        )
        .values(plan_id=None)
        .returning(Message.id)
    )
    if message_id is not None:
        await record_change(group, EntityType.MESSAGE, message_id)


async def link_poll(access: GroupAccess, plan_id: UUID, poll_id: UUID) -> None:
    plan = await require_managed_plan(access, plan_id)
    reject_closed_plan(plan)
    if plan.restaurant_id or plan.poll_id:
        raise ConflictError(
            ErrorCode.PLAN_ALREADY_DECIDED, f"Plan {plan_id} has a restaurant or an open poll"
        )
    plan.poll_id = poll_id
    await record_change(access, EntityType.PLAN, plan_id)


async def apply_poll_result(
    group: GroupContext, poll_id: UUID, winner_id: UUID | None
) -> UUID | None:
    """Gives the winner to the plan that waits for `poll_id`, if any, and returns that plan's id."""
    plan = await group.session.scalar(
        select(Plan).where(Plan.group_id == group.group_id, Plan.poll_id == poll_id)
    )
    if plan is None:
        return None
    plan.poll_id = None
    if winner_id is not None:
        plan.restaurant_id = winner_id
        plan.choice_method = ChoiceMethod.POLL
    await record_plan_edit(group, plan)
    return plan.id
