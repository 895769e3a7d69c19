"""Recording, after a plan's start, whether the group went."""

from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.core.errors import ConflictError, ErrorCode
from forkroll.membership.access import GroupAccess
from forkroll.notification_queue.plans import queue_rating_invitations
from forkroll.plans.models import Plan, PlanStatus
from forkroll.plans.publishing import get_time_zone, post_plan_message
from forkroll.plans.queries import get_plan, reject_closed_plan, require_plan
from forkroll.plans.schemas import PlanResponse, RecordOutcomeRequest
from forkroll.restaurants.visits.service import add_attendees, store_visit
from forkroll.schemas.messages import SystemMessageType

# The app asks from the start time by the device's clock, which can be ahead.
CLOCK_TOLERANCE = timedelta(minutes=5)


async def record_plan_visit(access: GroupAccess, plan: Plan, request: RecordOutcomeRequest) -> None:
    if plan.restaurant_id is None:
        raise ConflictError(ErrorCode.PLAN_UNDECIDED, f"Plan {plan.id} has no restaurant")
    visited_on = plan.starts_at.astimezone(ZoneInfo(await get_time_zone(access))).date()
    visit = await store_visit(access, plan.restaurant_id, visited_on, plan.id)
    visit.choice_method = plan.choice_method
    await add_attendees(access, visit, request.member_ids, request.guest_count)
    plan.status = PlanStatus.VISITED
    plan.visit_id = visit.id
    message = await post_plan_message(access, plan, access.user.id, SystemMessageType.PLAN_VISITED)
    attendee_ids = set(request.member_ids) & set(access.member_ids)
    queue_rating_invitations(access.work, message, plan.id, attendee_ids - {access.user.id})


async def record_outcome(
    access: GroupAccess, plan_id: UUID, request: RecordOutcomeRequest
) -> PlanResponse:
    """The first member's outcome holds, except that a skipped plan can still become a visit."""
    plan = await require_plan(access, plan_id)
    if plan.effective_status is (PlanStatus.VISITED if request.is_visited else PlanStatus.SKIPPED):
        return await get_plan(access, plan_id)
    if plan.effective_status is not PlanStatus.SKIPPED:
        reject_closed_plan(plan)
    if plan.starts_at > datetime.now(UTC) + CLOCK_TOLERANCE:
        raise ConflictError(ErrorCode.PLAN_NOT_STARTED, f"Plan {plan_id} has not started")
    await record_change(access, EntityType.PLAN, plan_id)
    if request.is_visited:
        await record_plan_visit(access, plan, request)
    else:
        plan.status = PlanStatus.SKIPPED
        plan.poll_id = None
    return await get_plan(access, plan_id)
