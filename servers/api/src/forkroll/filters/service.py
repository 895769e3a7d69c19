"""A group's named filters, which every member can change."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.core.errors import ConflictError, ErrorCode, NotFoundError
from forkroll.filters.models import SavedFilter
from forkroll.filters.schemas import FilterCriteria, SavedFilterResponse, SaveFilterRequest
from forkroll.membership.access import GroupContext
from forkroll.membership.group_rows import list_group_rows

MAX_FILTER_COUNT = 12


async def list_saved_filters(
    session: AsyncSession, group_ids: list[UUID]
) -> defaultdict[UUID, list[SavedFilterResponse]]:
    """Returns the filters by group id, oldest first."""
    return await list_group_rows(session, SavedFilter, SavedFilterResponse, group_ids)


def build_filter_not_found_error(filter_id: UUID) -> NotFoundError:
    return NotFoundError(ErrorCode.FILTER_NOT_FOUND, f"Filter {filter_id} was not found")


async def find_filter(group: GroupContext, filter_id: UUID) -> SavedFilter | None:
    """Returns None for an unused id, and raises for another group's."""
    saved_filter = await group.session.get(SavedFilter, filter_id)
    if saved_filter is not None and saved_filter.group_id != group.group_id:
        raise build_filter_not_found_error(filter_id)
    return saved_filter


async def load_criteria(group: GroupContext, filter_id: UUID) -> FilterCriteria:
    if (saved_filter := await find_filter(group, filter_id)) is None:
        raise build_filter_not_found_error(filter_id)
    return FilterCriteria.model_validate(saved_filter.criteria)


async def save_filter(
    group: GroupContext, filter_id: UUID, request: SaveFilterRequest
) -> SavedFilterResponse:
    saved_filter = await find_filter(group, filter_id)
    result = await group.session.scalars(
        select(SavedFilter.name).where(
            SavedFilter.group_id == group.group_id, SavedFilter.id != filter_id
        )
    )
    other_names = [name.casefold() for name in result]
    if request.name.casefold() in other_names:
        raise ConflictError(
            ErrorCode.FILTER_NAME_TAKEN, "Another filter of the group has this name"
        )
    if len(other_names) >= MAX_FILTER_COUNT:
        raise ConflictError(
            ErrorCode.FILTER_LIMIT_REACHED, f"A group has at most {MAX_FILTER_COUNT} filters"
        )
    saved_filter = saved_filter or SavedFilter(id=filter_id, group_id=group.group_id)
    saved_filter.name = request.name
    saved_filter.criteria = request.criteria.model_dump(mode="json")
    group.session.add(saved_filter)
    await record_change(group, EntityType.GROUP, group.group_id)
    return SavedFilterResponse.model_validate(saved_filter)


async def delete_filter(group: GroupContext, filter_id: UUID) -> None:
    if saved_filter := await find_filter(group, filter_id):
        await group.session.delete(saved_filter)
        await record_change(group, EntityType.GROUP, group.group_id)
