from fastapi import APIRouter

from forkroll.membership.access import MemberWriteAccess
from forkroll.plans.router import PlanId
from forkroll.plans.schemas import PlanResponse, UpdatePlanRequest
from forkroll.workflows import plan_changes

router = APIRouter(prefix="/groups/{groupId}/plans", tags=["plans"])


@router.patch("/{planId}")
async def update_plan(
    access: MemberWriteAccess, plan_id: PlanId, body: UpdatePlanRequest
) -> PlanResponse:
    """Another time or restaurant resets every RSVP except the caller's."""
    return await plan_changes.update_plan(access, plan_id, body)


@router.post("/{planId}/cancel")
async def cancel_plan(access: MemberWriteAccess, plan_id: PlanId) -> PlanResponse:
    return await plan_changes.cancel_plan(access, plan_id)
