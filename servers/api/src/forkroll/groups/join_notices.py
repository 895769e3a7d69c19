"""Telling a requester, inside the app, why their join request ended without a membership."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.groups.schemas import JoinNoticeResponse
from forkroll.membership.models import Group, JoinNotice, JoinRequest
from forkroll.schemas.join_requests import JoinNoticeReason


async def add_join_notices(
    session: AsyncSession, reason: JoinNoticeReason, *request_conditions: ColumnElement[bool]
) -> None:
    """Adds a notice for the author of each join request that meets `request_conditions`."""
    select_rows = (
        select(
            func.gen_random_uuid(), JoinRequest.user_id, Group.id, Group.name, literal(reason.value)
        )
        .join_from(JoinRequest, Group)
        .where(*request_conditions)
    )
    column_names = ["id", "user_id", "group_id", "group_name", "reason"]
    await session.execute(insert(JoinNotice).from_select(column_names, select_rows))


async def list_join_notices(session: AsyncSession, user_id: UUID) -> list[JoinNoticeResponse]:
    notices = await session.scalars(
        select(JoinNotice).filter_by(user_id=user_id).order_by(JoinNotice.created_at.desc())
    )
    return [JoinNoticeResponse.model_validate(notice) for notice in notices]


async def delete_join_notices(
    session: AsyncSession, user_id: UUID, condition: ColumnElement[bool]
) -> None:
    await session.execute(delete(JoinNotice).where(JoinNotice.user_id == user_id, condition))
