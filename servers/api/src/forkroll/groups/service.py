"""Creating and changing a group."""

from uuid import UUID

from sqlalchemy import exists, select, update

from forkroll.accounts.locking import lock_user
from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.models import Message
from forkroll.chat.posting import post_message
from forkroll.cities.models import City
from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.core.search_text import normalize_search_text
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.groups.invite_codes import generate_invite_code
from forkroll.groups.limits import enforce_group_limit
from forkroll.groups.listing import get_group
from forkroll.groups.schemas import (
    CreateGroupRequest,
    GroupResponse,
    UpdateGroupRequest,
)
from forkroll.membership.access import GroupAccess, load_group
from forkroll.membership.models import Group, Membership
from forkroll.restaurants.models import Restaurant
from forkroll.routines.service import reschedule_routines
from forkroll.schemas.messages import GroupRenamedContent


async def require_city(work: UnitOfWork, city_id: UUID) -> None:
    if await work.session.get(City, city_id) is None:
        raise NotFoundError(ErrorCode.CITY_NOT_FOUND, f"City {city_id} was not found")


async def create_group(
    work: UnitOfWork, user_id: UUID, request: CreateGroupRequest
) -> GroupResponse:
    await require_city(work, request.city_id)
    await lock_user(work.session, user_id)
    values = {
        "name": request.name,
        "search_name": normalize_search_text(request.name),
        "city_id": request.city_id,
    }
    group = await work.session.scalar(
        select(Group)
        .where(Group.owner_id == user_id, Group.client_group_id == request.client_group_id)
        .with_for_update(key_share=True)
    )
    if group is None:
        await enforce_group_limit(work.session, user_id)
        group = Group(
            owner_id=user_id,
            client_group_id=request.client_group_id,
            invite_code=generate_invite_code(),
            **values,
        )
        work.session.add(group)
        await work.session.flush()
        work.session.add(Membership(group_id=group.id, user_id=user_id))
        await work.session.flush()
    else:
        # Joining, saving and renaming each post a message, so a group without one is unused.
        is_unused = ~exists().where(Message.group_id == group.id)
        await work.session.execute(
            update(Group).where(Group.id == group.id, is_unused).values(values)
        )
    await record_change(await load_group(work, group.id), EntityType.GROUP, group.id)
    return await get_group(work.session, user_id, group.id)


async def update_group(access: GroupAccess, request: UpdateGroupRequest) -> GroupResponse:
    group = await access.session.get_one(Group, access.group_id)
    if request.is_searchable is not None:
        group.is_searchable = request.is_searchable
    if request.can_members_invite is not None:
        group.can_members_invite = request.can_members_invite
    if request.city_id is not None:
        await require_city(access.work, request.city_id)
        access.city_id = group.city_id = request.city_id
        await reschedule_routines(access)
        await access.session.execute(
            update(Restaurant).where(Restaurant.group_id == group.id).values(city_id=group.city_id)
        )
    if request.name is not None and request.name != group.name:
        group.name = request.name
        group.search_name = normalize_search_text(request.name)
        await post_message(access, access.user.id, GroupRenamedContent(text=request.name))
    await access.session.flush()
    await record_change(access, EntityType.GROUP, group.id)
    return await get_group(access.session, access.user.id, group.id)
