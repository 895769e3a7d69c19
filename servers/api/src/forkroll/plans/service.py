"""Creating, editing and cancelling a plan."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.posting import find_original_message
from forkroll.core.errors import ConflictError, ErrorCode, UnprocessableError
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.plans.models import IS_ACTIVE, Plan, PlanStatus, Rsvp, RsvpStatus
from forkroll.plans.picks import link_pick, unlink_pick
from forkroll.plans.publishing import post_plan_message, record_plan_edit
from forkroll.plans.queries import get_plan, reject_closed_plan, require_managed_plan
from forkroll.plans.rsvps import reset_rsvps
from forkroll.plans.schemas import CreatePlanRequest, PlanResponse, UpdatePlanRequest
from forkroll.restaurants.queries import require_restaurant
from forkroll.restaurants.visits.models import ChoiceMethod
from forkroll.schemas.messages import PlanMessage, SystemMessageType

MAX_ACTIVE_PLAN_COUNT = 20
MAX_LEAD_TIME = timedelta(days=366)
# Covers a plan for "now" that was slow to send, or whose sender has a slow clock.
MAX_START_DELAY = timedelta(hours=1)


def validate_start_time(starts_at: datetime) -> datetime:
    """Returns `starts_at` in UTC."""
    now = datetime.now(UTC)
    if not now - MAX_START_DELAY <= starts_at <= now + MAX_LEAD_TIME:
        raise UnprocessableError(
            ErrorCode.PLAN_TIME_INVALID,
            f"startsAt is in the past or more than {MAX_LEAD_TIME.days} days ahead",
        )
    return starts_at.astimezone(UTC)


async def enforce_plan_limit(group: GroupContext) -> None:
    """A routine's plan is exempt, because the number of routines bounds those."""
    active_count = await group.session.execute(
        select(func.count()).where(Plan.group_id == group.group_id, IS_ACTIVE)
    )
    if active_count.scalar_one() >= MAX_ACTIVE_PLAN_COUNT:
        raise ConflictError(
            ErrorCode.PLAN_LIMIT_REACHED,
            f"A group has at most {MAX_ACTIVE_PLAN_COUNT} active plans",
        )


async def insert_plan(group: GroupContext, plan: Plan) -> None:
    """Requires the group's lock. The caller posts the message that announces `plan`."""
    group.session.add(plan)
    await group.session.flush()
    await record_change(group, EntityType.PLAN, plan.id)


async def create_plan(access: GroupAccess, request: CreatePlanRequest) -> PlanResponse:
    if original := await find_original_message(access, request.client_message_id):
        if not isinstance(original, PlanMessage):
            raise ConflictError(
                ErrorCode.CONFLICT,
                f"clientMessageId {request.client_message_id} belongs to another message",
            )
        return await update_plan(
            access, original.plan_id, UpdatePlanRequest.model_validate(request)
        )
    if request.restaurant_id:
        await require_restaurant(access, request.restaurant_id)
    plan = Plan(
        group_id=access.group_id,
        organizer_id=access.user.id,
        starts_at=validate_start_time(request.starts_at),
        restaurant_id=request.restaurant_id,
        choice_method=ChoiceMethod.MANUAL if request.restaurant_id else None,
        note=request.note or None,
    )
    await enforce_plan_limit(access)
    await insert_plan(access, plan)
    if request.pick_message_id:
        await link_pick(access, plan, request.pick_message_id)
    access.session.add(Rsvp(plan_id=plan.id, user_id=access.user.id, status=RsvpStatus.GOING))
    await post_plan_message(
        access, plan, access.user.id, SystemMessageType.PLAN_CREATED, request.client_message_id
    )
    return await get_plan(access, plan.id)


async def update_plan(
    access: GroupAccess, plan_id: UUID, request: UpdatePlanRequest
) -> PlanResponse:
    """A new time, or a restaurant in place of another, is a move. The first restaurant is not."""
    plan = await require_managed_plan(access, plan_id)
    reject_closed_plan(plan)
    has_new_time = request.starts_at not in (None, plan.starts_at)
    has_new_restaurant = request.restaurant_id not in (None, plan.restaurant_id)
    has_new_note = request.note not in (None, plan.note or "")
    is_move = has_new_time or (has_new_restaurant and plan.restaurant_id is not None)

    if request.starts_at and has_new_time:
        plan.starts_at = validate_start_time(request.starts_at)
    if request.restaurant_id and has_new_restaurant:
        plan.restaurant_id = (await require_restaurant(access, request.restaurant_id)).id
        plan.choice_method = ChoiceMethod.MANUAL
        plan.poll_id = None
        await unlink_pick(access, plan)
    if has_new_note:
        plan.note = request.note or None

    if has_new_time or has_new_restaurant or has_new_note:
        await record_plan_edit(access, plan)
    if is_move:
        await reset_rsvps(access, plan)
        await post_plan_message(access, plan, access.user.id, SystemMessageType.PLAN_MOVED)
    elif has_new_restaurant:
        await post_plan_message(access, plan, access.user.id, SystemMessageType.PLAN_DECIDED)
    return await get_plan(access, plan_id)


async def cancel_plan(access: GroupAccess, plan_id: UUID) -> PlanResponse:
    plan = await require_managed_plan(access, plan_id)
    if plan.status is not PlanStatus.CANCELLED:
        reject_closed_plan(plan)
        plan.status = PlanStatus.CANCELLED
        plan.poll_id = None
        await unlink_pick(access, plan)
        await record_plan_edit(access, plan)
        await post_plan_message(access, plan, access.user.id, SystemMessageType.PLAN_CANCELLED)
    return await get_plan(access, plan_id)
