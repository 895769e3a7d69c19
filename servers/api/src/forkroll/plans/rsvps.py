"""Answering a plan. Every function requires the group's lock."""

from uuid import UUID

from sqlalchemy import delete, select, update

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.core.errors import ConflictError, ErrorCode
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.plans.models import IS_ACTIVE, Plan, Rsvp
from forkroll.plans.queries import get_plan, reject_closed_plan, require_plan
from forkroll.plans.schemas import PlanResponse, SetRsvpRequest


async def store_rsvp(group: GroupContext, plan: Plan, rsvp: Rsvp, request: SetRsvpRequest) -> None:
    """`rsvp` is a member's or a guest's, and can be new."""
    reject_closed_plan(plan)
    if request.move_count != plan.move_count:
        raise ConflictError(
            ErrorCode.PLAN_MOVED, f"moveCount is {plan.move_count}, not {request.move_count}"
        )
    rsvp.status = request.status
    if request.companion_count is not None:
        rsvp.companion_count = request.companion_count
    group.session.add(rsvp)
    await record_change(group, EntityType.PLAN, plan.id)


async def set_rsvp(access: GroupAccess, plan_id: UUID, request: SetRsvpRequest) -> PlanResponse:
    plan = await require_plan(access, plan_id)
    key = {"plan_id": plan_id, "user_id": access.user.id}
    rsvp = await access.session.scalar(select(Rsvp).filter_by(**key)) or Rsvp(**key)
    await store_rsvp(access, plan, rsvp, request)
    return await get_plan(access, plan_id)


async def reset_rsvps(access: GroupAccess, plan: Plan) -> None:
    """Asks everyone again, except the caller, who chose the new time or restaurant."""
    plan.move_count += 1
    await access.session.execute(
        update(Rsvp)
        .where(Rsvp.plan_id == plan.id, Rsvp.user_id.is_distinct_from(access.user.id))
        .values(status=None)
    )


async def withdraw_rsvps(group: GroupContext, user_id: UUID) -> None:
    """Deletes a former member's RSVPs to active plans."""
    select_plan_ids = select(Plan.id).where(Plan.group_id == group.group_id, IS_ACTIVE)
    plan_ids = await group.session.scalars(
        delete(Rsvp)
        .where(Rsvp.user_id == user_id, Rsvp.plan_id.in_(select_plan_ids))
        .returning(Rsvp.plan_id)
    )
    if changed_ids := plan_ids.all():
        await record_change(group, EntityType.PLAN, *changed_ids)
