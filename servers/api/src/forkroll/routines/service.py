"""Editing routines. Every write requires the group's lock."""

from collections import defaultdict
from datetime import UTC, date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.core.errors import (
    ConflictError,
    ErrorCode,
    ForbiddenError,
    NotFoundError,
    UnprocessableError,
)
from forkroll.filters.service import load_criteria
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.membership.group_rows import find_group_row, list_group_rows
from forkroll.plans.publishing import get_time_zone
from forkroll.routines.filters import reject_own_position
from forkroll.routines.models import Routine, RoutineStatus
from forkroll.routines.schedule import get_run_time, schedule_next_run
from forkroll.routines.schemas import RoutineResponse, SaveRoutineRequest

MAX_ROUTINE_COUNT = 5
MAX_SKIP_LEAD_TIME = timedelta(days=90)


async def list_routines(
    session: AsyncSession, group_ids: list[UUID]
) -> defaultdict[UUID, list[RoutineResponse]]:
    """Returns the routines by group id, oldest first."""
    return await list_group_rows(session, Routine, RoutineResponse, group_ids)


async def load_zone(group: GroupContext) -> ZoneInfo:
    return ZoneInfo(await get_time_zone(group))


def build_routine_not_found_error(routine_id: UUID) -> NotFoundError:
    return NotFoundError(ErrorCode.ROUTINE_NOT_FOUND, f"Routine {routine_id} was not found")


async def require_routine(group: GroupContext, routine_id: UUID) -> Routine:
    routine = await find_group_row(group, Routine, routine_id)
    if routine is None:
        raise build_routine_not_found_error(routine_id)
    return routine


async def require_managed_routine(access: GroupAccess, routine_id: UUID) -> Routine:
    routine = await require_routine(access, routine_id)
    if not access.is_author_or_owner(routine.creator_id):
        raise ForbiddenError(
            ErrorCode.ROUTINE_CREATOR_REQUIRED,
            f"The caller is neither the creator of routine {routine_id} nor the group's owner",
        )
    return routine


async def record_routine_edit(group: GroupContext, routine: Routine) -> RoutineResponse:
    # An edit must not drop a run that is due and waits for the worker.
    now = datetime.now(UTC)
    schedule_next_run(routine, await load_zone(group), min(routine.next_run_at or now, now))
    group.session.add(routine)
    await record_change(group, EntityType.GROUP, group.group_id)
    return RoutineResponse.model_validate(routine)


async def build_routine(access: GroupAccess, routine_id: UUID) -> Routine:
    routine_count = await access.session.execute(
        select(func.count()).where(Routine.group_id == access.group_id)
    )
    if routine_count.scalar_one() >= MAX_ROUTINE_COUNT:
        raise ConflictError(
            ErrorCode.ROUTINE_LIMIT_REACHED, f"A group has at most {MAX_ROUTINE_COUNT} routines"
        )
    return Routine(
        id=routine_id,
        group_id=access.group_id,
        creator_id=access.user.id,
        status=RoutineStatus.ACTIVE,
        skipped_dates=[],
    )


async def save_routine(
    access: GroupAccess, routine_id: UUID, request: SaveRoutineRequest
) -> RoutineResponse:
    if await access.session.get(Routine, routine_id):
        routine = await require_managed_routine(access, routine_id)
    else:
        routine = await build_routine(access, routine_id)
    if request.filter_id:
        reject_own_position(await load_criteria(access, request.filter_id))
    routine.name = request.name
    routine.action = request.action
    routine.filter_id = request.filter_id
    routine.weekdays = sorted(set(request.weekdays))
    routine.minute_of_day = request.minute_of_day
    routine.lead_minutes = request.lead_minutes
    return await record_routine_edit(access, routine)


async def delete_routine(access: GroupAccess, routine_id: UUID) -> None:
    if await access.session.get(Routine, routine_id):
        await access.session.delete(await require_managed_routine(access, routine_id))
        await record_change(access, EntityType.GROUP, access.group_id)


async def set_paused(group: GroupContext, routine_id: UUID, *, is_paused: bool) -> RoutineResponse:
    routine = await require_routine(group, routine_id)
    routine.status = RoutineStatus.PAUSED if is_paused else RoutineStatus.ACTIVE
    routine.idle_run_count = 0
    return await record_routine_edit(group, routine)


async def set_skipped(
    group: GroupContext, routine_id: UUID, day: date, *, is_skipped: bool
) -> RoutineResponse:
    routine = await require_routine(group, routine_id)
    zone = await load_zone(group)
    now = datetime.now(zone)
    today = now.date()
    if not today <= day <= today + MAX_SKIP_LEAD_TIME or get_run_time(routine, day, zone) <= now:
        raise UnprocessableError(
            ErrorCode.ROUTINE_DATE_INVALID,
            f"The run on {day} is in the past or more than {MAX_SKIP_LEAD_TIME.days} days ahead",
        )
    other_dates = [other for other in routine.skipped_dates if other >= today and other != day]
    routine.skipped_dates = sorted([*other_dates, day]) if is_skipped else other_dates
    return await record_routine_edit(group, routine)


async def reschedule_routines(group: GroupContext) -> None:
    """Call it after a change of the group's city, with the new `group.city_id`."""
    zone = await load_zone(group)
    for routine in await group.session.scalars(select(Routine).filter_by(group_id=group.group_id)):
        schedule_next_run(routine, zone, datetime.now(UTC))
