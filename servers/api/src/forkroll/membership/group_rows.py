"""Reads the rows of a table that has `id` and `group_id`."""

from collections import defaultdict
from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.core.database import Base
from forkroll.core.schemas import Schema
from forkroll.membership.access import GroupContext


class GroupRow(Protocol):
    @property
    def group_id(self) -> UUID: ...


Row = TypeVar("Row", bound=GroupRow)
Response = TypeVar("Response", bound=Schema)


async def find_group_row(group: GroupContext, model: type[Row], row_id: UUID) -> Row | None:
    """Returns None for another group's row, as for an unknown id."""
    row = await group.session.get(model, row_id)
    return row if row is not None and row.group_id == group.group_id else None


async def list_group_rows(
    session: AsyncSession, model: type[Base], response_class: type[Response], group_ids: list[UUID]
) -> defaultdict[UUID, list[Response]]:
    """Returns the rows by group id, in the order of `created_at`."""
    responses_by_group_id = defaultdict(list)
    if group_ids:
        columns = model.__table__.columns
        for group_id, row in await session.execute(
            select(columns.group_id, model)
            .where(columns.group_id.in_(group_ids))
            .order_by(columns.created_at, columns.id)
        ):
            responses_by_group_id[group_id].append(response_class.model_validate(row))
    return responses_by_group_id
