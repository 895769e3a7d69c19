"""Reading plans, as one member sees them."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, ScalarSelect, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.models import User
from forkroll.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.membership.group_rows import find_group_row
from forkroll.membership.models import Membership
from forkroll.plans.models import IS_ACTIVE, Plan, PlanStatus, Rsvp, RsvpStatus
from forkroll.plans.schemas import InviteeResponse, PlanResponse, PlanSummary, PlanVisitResponse
from forkroll.restaurants.models import Restaurant
from forkroll.restaurants.visits.models import Visit, VisitAttendee
from forkroll.schemas.messages import MessageRestaurant

FIRST_GOING_COUNT = 3
STATUS_ORDER = [*RsvpStatus, None]
SELECT_RSVPS = (
    select(
        Rsvp.plan_id,
        func.coalesce(Rsvp.user_id, Rsvp.id).label("id"),
        func.coalesce(User.display_name, Rsvp.guest_name).label("name"),
        Rsvp.user_id.is_(None).label("is_guest"),
        Rsvp.status,
        Rsvp.companion_count,
    )
    .outerjoin_from(Rsvp, User)
    .order_by(Rsvp.created_at, Rsvp.id)
)
ATTENDEE_IDS = func.array(
    select(VisitAttendee.user_id)
    .where(VisitAttendee.visit_id == Plan.visit_id)
    .order_by(VisitAttendee.user_id)
    .scalar_subquery()
)


def select_headcount(status: RsvpStatus) -> ScalarSelect[int]:
    headcount = func.coalesce(func.sum(1 + Rsvp.companion_count), 0)
    return select(headcount).where(Rsvp.plan_id == Plan.id, Rsvp.status == status).scalar_subquery()


def select_plans(user_id: UUID, *conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    own_status = select(Rsvp.status).where(Rsvp.plan_id == Plan.id, Rsvp.user_id == user_id)
    return (
        select(
            Plan,
            Restaurant,
            select_headcount(RsvpStatus.GOING).label("going_count"),
            select_headcount(RsvpStatus.MAYBE).label("maybe_count"),
            own_status.label("own_status"),
        )
        .outerjoin_from(Plan, Restaurant)
        .where(*conditions)
        .order_by(Plan.starts_at, Plan.id)
    )


def select_first_going_ids(plan_ids: list[UUID]) -> Select[UUID]:
    rank = func.row_number().over(partition_by=Rsvp.plan_id, order_by=(Rsvp.created_at, Rsvp.id))
    going = (
        select(Rsvp.id, rank.label("rank"))
        .where(Rsvp.plan_id.in_(plan_ids), Rsvp.status == RsvpStatus.GOING)
        .subquery()
    )
    return select(going.c.id).where(going.c.rank <= FIRST_GOING_COUNT)


def build_plan_not_found_error(plan_id: UUID) -> NotFoundError:
    return NotFoundError(ErrorCode.PLAN_NOT_FOUND, f"Plan {plan_id} was not found")


async def require_plan(group: GroupContext, plan_id: UUID) -> Plan:
    plan = await find_group_row(group, Plan, plan_id)
    if plan is None:
        raise build_plan_not_found_error(plan_id)
    return plan


def can_manage_plan(access: GroupAccess, plan: Plan) -> bool:
    return access.is_author_or_owner(plan.organizer_id)


async def require_managed_plan(access: GroupAccess, plan_id: UUID) -> Plan:
    plan = await require_plan(access, plan_id)
    if not can_manage_plan(access, plan):
        raise ForbiddenError(
            ErrorCode.PLAN_ORGANIZER_REQUIRED,
            f"The caller is neither the organizer of plan {plan_id} nor the group's owner",
        )
    return plan


def reject_closed_plan(plan: Plan) -> None:
    if plan.status is not PlanStatus.SCHEDULED:
        raise ConflictError(ErrorCode.PLAN_CLOSED, f"Plan {plan.id} is {plan.status}")


async def list_rsvps(
    session: AsyncSession, condition: ColumnElement[bool]
) -> defaultdict[UUID, list[InviteeResponse]]:
    """Returns the members' and guests' RSVPs by plan id, oldest first."""
    rsvps_by_plan_id = defaultdict(list)
    for row in await session.execute(SELECT_RSVPS.where(condition)):
        rsvps_by_plan_id[row.plan_id].append(InviteeResponse(**row._asdict()))
    return rsvps_by_plan_id


def summarize_plan(row: Row[*tuple[Any, ...]], rsvps: list[InviteeResponse]) -> PlanSummary:
    """`row` is from `select_plans`. `rsvps` includes the first who answered Going."""
    plan, restaurant = row.Plan, row.Restaurant
    return PlanSummary(
        id=plan.id,
        status=plan.effective_status,
        starts_at=plan.starts_at,
        move_count=plan.move_count,
        restaurant=MessageRestaurant.model_validate(restaurant) if restaurant else None,
        poll_id=plan.poll_id,
        going_count=row.going_count,
        maybe_count=row.maybe_count,
        first_going=[rsvp for rsvp in rsvps if rsvp.status is RsvpStatus.GOING][:FIRST_GOING_COUNT],
        own_status=row.own_status,
    )


async def list_active_plans(
    session: AsyncSession, user_id: UUID, group_ids: list[UUID]
) -> defaultdict[UUID, list[PlanSummary]]:
    """Returns the plans by group id, earliest first."""
    summaries_by_group_id: defaultdict[UUID, list[PlanSummary]] = defaultdict(list)
    if not group_ids:
        return summaries_by_group_id
    statement = select_plans(user_id, Plan.group_id.in_(group_ids), IS_ACTIVE)
    rows = (await session.execute(statement)).all()
    first_going_ids = select_first_going_ids([row.Plan.id for row in rows])
    rsvps = await list_rsvps(session, Rsvp.id.in_(first_going_ids))
    for row in rows:
        summaries_by_group_id[row.Plan.group_id].append(summarize_plan(row, rsvps[row.Plan.id]))
    return summaries_by_group_id


async def list_members(group: GroupContext) -> list[InviteeResponse]:
    """Returns every member as an invitee without an answer."""
    members = await group.session.execute(
        select(User.id, User.display_name)
        .join_from(Membership, User)
        .where(Membership.group_id == group.group_id)
        .order_by(Membership.joined_at, User.id)
    )
    return [
        InviteeResponse(id=user_id, name=name, is_guest=False, status=None, companion_count=0)
        for user_id, name in members
    ]


def sort_invitees(
    rsvps: list[InviteeResponse], members: list[InviteeResponse]
) -> list[InviteeResponse]:
    answered_ids = {rsvp.id for rsvp in rsvps}
    invitees = rsvps + [member for member in members if member.id not in answered_ids]
    return sorted(invitees, key=lambda invitee: STATUS_ORDER.index(invitee.status))


async def list_plans(access: GroupAccess, plan_ids: list[UUID]) -> list[PlanResponse]:
    result = await access.session.execute(
        select_plans(access.user.id, Plan.id.in_(plan_ids), Plan.group_id == access.group_id)
        .add_columns(ATTENDEE_IDS.label("attendee_ids"), Visit.guest_count)
        .outerjoin(Visit, Visit.id == Plan.visit_id)
    )
    rsvps = await list_rsvps(access.session, Rsvp.plan_id.in_(plan_ids))
    members = await list_members(access)
    return [
        PlanResponse(
            **dict(summarize_plan(row, rsvps[row.Plan.id])),
            organizer_id=row.Plan.organizer_id,
            note=row.Plan.note,
            can_manage=can_manage_plan(access, row.Plan),
            invitees=sort_invitees(rsvps[row.Plan.id], members),
            visit=PlanVisitResponse(member_ids=row.attendee_ids, guest_count=row.guest_count)
            if row.Plan.visit_id
            else None,
        )
        for row in result
    ]


async def get_plan(access: GroupAccess, plan_id: UUID) -> PlanResponse:
    if not (plans := await list_plans(access, [plan_id])):
        raise build_plan_not_found_error(plan_id)
    return plans[0]
