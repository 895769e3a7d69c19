"""Reading groups: the caller's own, and previews of those that they can ask to join."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, case, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from forkroll.chat.models import Message
from forkroll.chat.muting import describe_mute
from forkroll.chat.queries import (
    find_messages,
    select_last_sequence_number,
    select_read_sequence_number,
    select_unread_count,
)
from forkroll.cities.models import City
from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.filters.models import SavedFilter
from forkroll.filters.service import list_saved_filters
from forkroll.groups.invite_codes import normalize_invite_code
from forkroll.groups.schemas import (
    GroupListResponse,
    GroupPreviewResponse,
    GroupRelation,
    GroupResponse,
)
from forkroll.membership.models import IS_PENDING, Group, JoinRequest, Membership
from forkroll.plans.models import IS_ACTIVE, Plan
from forkroll.plans.queries import list_active_plans
from forkroll.polls.models import Poll
from forkroll.polls.summaries import list_open_polls
from forkroll.restaurants.models import IS_SAVED, Restaurant
from forkroll.routines.models import Routine
from forkroll.routines.service import list_routines

GROUP_CITY = aliased(City, name="city")
ANY_MEMBERSHIP = aliased(Membership)


def select_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).correlate(Group).scalar_subquery()


MEMBER_COUNT = select_count(ANY_MEMBERSHIP.group_id == Group.id).label("member_count")
SELECT_GROUPS = (
    select(
        Group.id,
        Group.name,
        GROUP_CITY,
        Group.owner_id,
        Group.is_searchable,
        Group.can_members_invite,
        Group.created_at,
        Group.revision,
        Membership.muted_until,
        MEMBER_COUNT,
        select_count(Restaurant.group_id == Group.id, IS_SAVED).label("restaurant_count"),
        select_unread_count().label("unread_count"),
        select_read_sequence_number().label("read_sequence_number"),
        select_last_sequence_number(Group.id).label("last_sequence_number"),
        case(
            (
                Group.owner_id == Membership.user_id,
                select_count(JoinRequest.group_id == Group.id, IS_PENDING),
            ),
            else_=0,
        ).label("pending_request_count"),
        exists().where(Plan.group_id == Group.id, IS_ACTIVE).label("has_plans"),
        exists().where(Poll.group_id == Group.id, Poll.closed_at.is_(None)).label("has_polls"),
        exists().where(SavedFilter.group_id == Group.id).label("has_filters"),
        exists().where(Routine.group_id == Group.id).label("has_routines"),
    )
    .select_from(Membership)
    .join(Group)
    .join(GROUP_CITY)
    .order_by(Group.created_at, Group.id)
)


async def find_groups(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> list[GroupResponse]:
    statement = SELECT_GROUPS.where(Membership.user_id == user_id, *conditions)
    rows = (await session.execute(statement)).all()
    # `revision`, the counts and `last_sequence_number` come from one snapshot, so the client can
    # tell whether the count already includes a message that it receives as an event.
    latest_positions = [(row.id, row.last_sequence_number) for row in rows]
    latest_messages = await find_messages(
        session, tuple_(Message.group_id, Message.sequence_number).in_(latest_positions)
    )
    messages_by_group_id = {message.group_id: message for message in latest_messages}
    plans = await list_active_plans(session, user_id, [row.id for row in rows if row.has_plans])
    polls = await list_open_polls(session, user_id, [row.id for row in rows if row.has_polls])
    filters = await list_saved_filters(session, [row.id for row in rows if row.has_filters])
    routines = await list_routines(session, [row.id for row in rows if row.has_routines])
    return [
        GroupResponse(
            **row._asdict(),
            mute=describe_mute(row.muted_until),
            latest_message=messages_by_group_id.get(row.id),
            plans=plans[row.id],
            open_polls=polls[row.id],
            saved_filters=filters[row.id],
            routines=routines[row.id],
        )
        for row in rows
    ]


async def get_group(session: AsyncSession, user_id: UUID, group_id: UUID) -> GroupResponse:
    [group] = await find_groups(session, user_id, Membership.group_id == group_id)
    return group


async def find_previews(
    session: AsyncSession,
    user_id: UUID,
    *conditions: ColumnElement[bool],
    ranking: Sequence[ColumnElement[Any]] = (),
    limit: int | None = None,
) -> list[GroupPreviewResponse]:
    is_member = exists().where(Membership.group_id == Group.id, Membership.user_id == user_id)
    has_request = exists().where(
        JoinRequest.group_id == Group.id, JoinRequest.user_id == user_id, IS_PENDING
    )
    relation = case(
        (is_member, GroupRelation.MEMBER.value),
        (has_request, GroupRelation.PENDING.value),
        else_=GroupRelation.NONE.value,
    )
    rows = await session.execute(
        select(Group.id, Group.name, GROUP_CITY, MEMBER_COUNT, relation.label("relation"))
        .join_from(Group, GROUP_CITY)
        .where(*conditions)
        .order_by(*ranking, Group.search_name)
        .limit(limit)
    )
    return [GroupPreviewResponse.model_validate(row) for row in rows]


async def list_groups(session: AsyncSession, user_id: UUID) -> GroupListResponse:
    pending_group_ids = select(JoinRequest.group_id).where(
        JoinRequest.user_id == user_id, IS_PENDING
    )
    return GroupListResponse(
        groups=await find_groups(session, user_id),
        pending_groups=await find_previews(session, user_id, Group.id.in_(pending_group_ids)),
    )


async def get_invited_group(
    session: AsyncSession, user_id: UUID, typed_code: str
) -> GroupPreviewResponse:
    code = normalize_invite_code(typed_code)
    previews = await find_previews(session, user_id, Group.invite_code == code)
    if not previews:
        raise NotFoundError(ErrorCode.INVITE_NOT_FOUND, "No group has this invite code")
    return previews[0]
