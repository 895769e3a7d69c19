"""The changes of a plan that can leave its open poll with nothing to choose."""

from uuid import UUID

from forkroll.membership.access import GroupAccess
from forkroll.plans import service
from forkroll.plans.queries import require_plan
from forkroll.plans.schemas import PlanResponse, UpdatePlanRequest
from forkroll.polls.closing import close_without_result


async def update_plan(
    access: GroupAccess, plan_id: UUID, request: UpdatePlanRequest
) -> PlanResponse:
    poll_id = (await require_plan(access, plan_id)).poll_id
    plan = await service.update_plan(access, plan_id, request)
    if poll_id and plan.restaurant:
        await close_without_result(access, poll_id)
    return plan


async def cancel_plan(access: GroupAccess, plan_id: UUID) -> PlanResponse:
    poll_id = (await require_plan(access, plan_id)).poll_id
    plan = await service.cancel_plan(access, plan_id)
    if poll_id:
        await close_without_result(access, poll_id)
    return plan
