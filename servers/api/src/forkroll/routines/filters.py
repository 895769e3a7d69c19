"""Keeps a routine's filter usable: it must exist, and the server has no member's position."""

from uuid import UUID

from sqlalchemy import exists, select

from forkroll.core.errors import ConflictError, ErrorCode
from forkroll.filters import service
from forkroll.filters.schemas import FilterCriteria, SavedFilterResponse, SaveFilterRequest
from forkroll.membership.access import GroupContext
from forkroll.routines.models import Routine


def reject_own_position(criteria: FilterCriteria) -> None:
    if criteria.needs_position:
        raise ConflictError(
            ErrorCode.FILTER_NEEDS_POSITION, "A routine's filter needs a radius.center"
        )


async def is_filter_in_use(group: GroupContext, filter_id: UUID) -> bool:
    is_used = exists().where(Routine.group_id == group.group_id, Routine.filter_id == filter_id)
    return bool(await group.session.scalar(select(is_used)))


async def save_filter(
    group: GroupContext, filter_id: UUID, request: SaveFilterRequest
) -> SavedFilterResponse:
    if await is_filter_in_use(group, filter_id):
        reject_own_position(request.criteria)
    return await service.save_filter(group, filter_id, request)


async def delete_filter(group: GroupContext, filter_id: UUID) -> None:
    if await is_filter_in_use(group, filter_id):
        raise ConflictError(ErrorCode.FILTER_IN_USE, f"A routine uses filter {filter_id}")
    await service.delete_filter(group, filter_id)
