"""The job that runs routines.

A run and the advance of its schedule share one transaction under the group's lock, so a second
worker finds nothing due.
"""

from contextlib import suppress
from datetime import UTC, datetime, timedelta
from random import SystemRandom
from uuid import UUID

from sqlalchemy import exists, func, select

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.posting import post_message
from forkroll.core.errors import NotFoundError
from forkroll.core.retries import RowQueue, process_due_rows
from forkroll.core.unit_of_work import UnitOfWorkFactory
from forkroll.filters.matching import list_matches
from forkroll.filters.service import load_criteria
from forkroll.membership.access import GroupContext, lock_group
from forkroll.picks.service import draw_next_pick
from forkroll.plans.models import Plan, PlanStatus, Rsvp, RsvpStatus
from forkroll.plans.service import insert_plan
from forkroll.polls.models import Poll, PollVote
from forkroll.restaurants.visits.models import ChoiceMethod
from forkroll.routines.models import Routine, RoutineAction, RoutineStatus
from forkroll.routines.schedule import claim_due_run
from forkroll.routines.service import load_zone
from forkroll.schemas.messages import (
    MessageRestaurant,
    PickContent,
    PickDecision,
    PollContent,
    RoutineNoticeContent,
    RoutineNoticeType,
    SystemMessageType,
)

MAX_IDLE_RUN_COUNT = 3
POLL_OPTION_COUNT = 3
POLL_END_BEFORE_MEAL = timedelta(minutes=5)
MIN_POLL_DURATION = timedelta(minutes=2)
TURNOUT_CHECK_AFTER_MEAL = timedelta(hours=2)

DUE_ROUTINES = RowQueue(
    "routines",
    Routine.id,
    (Routine.next_run_at <= func.now()) | (Routine.turnout_check_at <= func.now()),
    Routine.next_run_at,
)


async def post_notice(group: GroupContext, routine: Routine, notice: RoutineNoticeType) -> None:
    content = RoutineNoticeContent(system_type=notice, routine_name=routine.name)
    await post_message(group, None, content)


async def roll_dice(
    group: GroupContext, routine: Routine, plan: Plan, candidate_ids: list[UUID]
) -> None:
    restaurant = await draw_next_pick(group, candidate_ids)
    plan.restaurant_id = restaurant.id
    plan.choice_method = ChoiceMethod.DICE
    content = PickContent(
        restaurant=MessageRestaurant.model_validate(restaurant),
        pick_decision=PickDecision.DICE,
        plan_id=plan.id,
        routine_name=routine.name,
    )
    await post_message(group, None, content)


async def start_poll(
    group: GroupContext, routine: Routine, plan: Plan, candidate_ids: list[UUID]
) -> None:
    option_count = min(POLL_OPTION_COUNT, len(candidate_ids))
    poll = Poll(
        group_id=group.group_id,
        creator_id=plan.organizer_id,
        title=routine.name,
        restaurant_ids=SystemRandom().sample(candidate_ids, option_count),
        closes_at=max(plan.starts_at - POLL_END_BEFORE_MEAL, datetime.now(UTC) + MIN_POLL_DURATION),
    )
    group.session.add(poll)
    await group.session.flush()
    plan.poll_id = routine.last_poll_id = poll.id
    await record_change(group, EntityType.POLL, poll.id)
    content = PollContent(poll_id=poll.id, text=poll.title, routine_name=routine.name)
    await post_message(group, None, content)


async def start_run(group: GroupContext, routine: Routine, meal_time: datetime) -> None:
    routine.last_plan_id = routine.last_poll_id = None
    routine.turnout_check_at = meal_time + TURNOUT_CHECK_AFTER_MEAL
    criteria = await load_criteria(group, routine.filter_id) if routine.filter_id else None
    candidate_ids = [match.id for match in await list_matches(group, criteria, meal_time)]
    if not candidate_ids:
        await post_notice(group, routine, SystemMessageType.ROUTINE_UNMATCHED)
        return
    organizer_id = routine.creator_id if routine.creator_id in group.member_ids else None
    plan = Plan(group_id=group.group_id, organizer_id=organizer_id, starts_at=meal_time)
    await insert_plan(group, plan)
    routine.last_plan_id = plan.id
    is_poll = routine.action is RoutineAction.POLL and len(candidate_ids) > 1
    await (start_poll if is_poll else roll_dice)(group, routine, plan, candidate_ids)


async def has_turnout(group: GroupContext, routine: Routine, plan: Plan) -> bool:
    if plan.status is PlanStatus.VISITED or plan.move_count > 0:
        return True
    has_rsvp = exists().where(
        Rsvp.plan_id == plan.id, Rsvp.status.in_([RsvpStatus.GOING, RsvpStatus.MAYBE])
    )
    has_vote = exists().where(PollVote.poll_id == routine.last_poll_id)
    return bool(await group.session.scalar(select(has_rsvp | has_vote)))


async def check_turnout(group: GroupContext, routine: Routine) -> None:
    routine.turnout_check_at = None
    plan = await group.session.get(Plan, routine.last_plan_id) if routine.last_plan_id else None
    if plan and await has_turnout(group, routine, plan):
        routine.idle_run_count = 0
        return
    if plan and plan.status is PlanStatus.SCHEDULED:
        # Otherwise the app would ask everyone whether the group went.
        plan.status = PlanStatus.SKIPPED
        await record_change(group, EntityType.PLAN, plan.id)
    routine.idle_run_count += 1
    if routine.idle_run_count >= MAX_IDLE_RUN_COUNT and routine.status is RoutineStatus.ACTIVE:
        routine.status = RoutineStatus.IDLE
        routine.next_run_at = None
        await post_notice(group, routine, SystemMessageType.ROUTINE_PAUSED)


async def advance_routine(group: GroupContext, routine: Routine, now: datetime) -> None:
    """`routine` must have been read under the group's lock."""
    if routine.turnout_check_at is not None and routine.turnout_check_at <= now:
        await check_turnout(group, routine)
    if meal_time := claim_due_run(routine, await load_zone(group), now):
        await start_run(group, routine, meal_time)
    await record_change(group, EntityType.GROUP, group.group_id)


async def run_due_routines(work_factory: UnitOfWorkFactory) -> None:
    async def run_routine(routine_id: UUID) -> None:
        # The group can have been deleted since the routine was selected.
        with suppress(NotFoundError):
            async with work_factory.begin() as work:
                select_group_id = select(Routine.group_id).filter_by(id=routine_id)
                if (group_id := await work.session.scalar(select_group_id)) is None:
                    return
                group = await lock_group(work, group_id)
                # The database's clock decides what is due, so the schedule advances by it too.
                result = await work.session.execute(
                    select(Routine, func.now()).where(Routine.id == routine_id, DUE_ROUTINES.is_due)
                )
                if row := result.first():
                    await advance_routine(group, *row)

    await process_due_rows(work_factory, DUE_ROUTINES, run_routine)
