"""Reads the rows that several groups own in one table."""

from collections import defaultdict
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.core.database import Base
from forkroll.core.schemas import Schema

Response = TypeVar("Response", bound=Schema)


async def list_group_rows(
    session: AsyncSession, model: type[Base], response_class: type[Response], group_ids: list[UUID]
) -> defaultdict[UUID, list[Response]]:
    """Returns the rows by group id, oldest first. `model` has `id`, `group_id` and `created_at`."""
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
