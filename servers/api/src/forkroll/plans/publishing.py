"""Telling a group about a plan. Every function requires the group's lock."""

from datetime import UTC, datetime
from uuid import UUID

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.posting import post_message
from forkroll.cities.models import City
from forkroll.membership.access import GroupContext
from forkroll.plans.models import Plan
from forkroll.restaurants.models import Restaurant
from forkroll.schemas.messages import (
    MessageResponse,
    MessageRestaurant,
    PlanContent,
    PlanEventType,
    PlanTime,
)


async def get_time_zone(group: GroupContext) -> str:
    return (await group.session.get_one(City, group.city_id)).time_zone


async def find_plan_restaurant(group: GroupContext, plan: Plan) -> Restaurant | None:
    return await group.session.get(Restaurant, plan.restaurant_id) if plan.restaurant_id else None


async def record_plan_edit(group: GroupContext, plan: Plan) -> None:
    """Call it after changing anything that the calendar event shows."""
    plan.sequence_number += 1
    plan.updated_at = datetime.now(UTC)
    await record_change(group, EntityType.PLAN, plan.id)


async def post_plan_message(
    group: GroupContext,
    plan: Plan,
    sender_id: UUID | None,
    system_type: PlanEventType,
    client_message_id: UUID | None = None,
) -> MessageResponse:
    restaurant = await find_plan_restaurant(group, plan)
    content = PlanContent(
        system_type=system_type,
        plan_id=plan.id,
        plan_time=PlanTime(starts_at=plan.starts_at, time_zone=await get_time_zone(group)),
        restaurant=MessageRestaurant.model_validate(restaurant) if restaurant else None,
    )
    return await post_message(group, sender_id, content, client_message_id)
