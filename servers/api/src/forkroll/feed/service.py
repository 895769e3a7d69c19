"""Reads what changed in a group after a revision, as one member sees it now."""

from collections import defaultdict
from typing import assert_never
from uuid import UUID

from sqlalchemy import ColumnElement, select

from forkroll.accounts.models import User
from forkroll.changes.models import Change, EntityType
from forkroll.chat.models import Message
from forkroll.chat.queries import find_messages
from forkroll.feed.schemas import ChangedEntities, ChangesResponse, EntityChanges, UserNameResponse
from forkroll.groups.listing import find_groups
from forkroll.groups.members import list_members
from forkroll.membership.access import (
    GroupAccess,
    build_group_not_found_error,
    load_group,
    require_membership,
)
from forkroll.membership.models import Membership
from forkroll.plans.queries import list_plans
from forkroll.polls.queries import find_polls
from forkroll.restaurants.models import IS_SAVED, Restaurant
from forkroll.restaurants.queries import find_restaurants

MAX_CHANGE_COUNT = 500

ChangedIds = defaultdict[EntityType, set[UUID]]


async def list_changes(access: GroupAccess, after: int) -> ChangesResponse:
    # The revision is read first, so every entity is at least as new as it.
    groups = await find_groups(
        access.session, access.user.id, Membership.group_id == access.group_id
    )
    if not groups:
        raise build_group_not_found_error(access.group_id)
    [group] = groups
    if after == group.revision:
        return ChangesResponse(group=group, entities=ChangedEntities())

    result = await access.session.execute(
        select(Change.entity_type, Change.entity_id)
        .where(Change.group_id == access.group_id, Change.revision > after)
        .limit(MAX_CHANGE_COUNT + 1)
    )
    rows = result.all()
    # A client is ahead after the database has been restored from a backup.
    if len(rows) > MAX_CHANGE_COUNT or after > group.revision:
        return ChangesResponse(group=group, entities=None)

    changed_ids: ChangedIds = defaultdict(set)
    for entity_type, entity_id in rows:
        changed_ids[entity_type].add(entity_id)
    # The members and the owner that `access` holds can be older than the revision.
    access = require_membership(await load_group(access.work, access.group_id), access.user)
    await add_dependent_ids(access, changed_ids)
    entities = ChangedEntities()
    for entity_type, ids in changed_ids.items():
        if ids:
            await load_entities(access, entity_type, ids, entities)
    return ChangesResponse(group=group, entities=entities)


async def add_dependent_ids(access: GroupAccess, changed_ids: ChangedIds) -> None:
    """Adds the entities whose response shows a changed user's name or depends on their role."""
    changed_ids[EntityType.MEMBER] |= changed_ids[EntityType.USER]
    if user_ids := changed_ids[EntityType.MEMBER]:
        is_affected: ColumnElement[bool] = Restaurant.added_by_id.in_(user_ids)
        if access.owner_id in user_ids:
            # The owner manages what former members saved.
            is_affected = is_affected | Restaurant.added_by_id.not_in(access.member_ids)
        if access.owner_id in user_ids or changed_ids[EntityType.USER]:
            is_affected = is_affected | Restaurant.added_by_id.is_(None)
        changed_ids[EntityType.RESTAURANT].update(
            await access.session.scalars(
                select(Restaurant.id).where(
                    Restaurant.group_id == access.group_id, IS_SAVED, is_affected
                )
            )
        )


async def load_entities(
    access: GroupAccess, entity_type: EntityType, ids: set[UUID], entities: ChangedEntities
) -> None:
    """Sets the field of `entities` that belongs to `entity_type`."""
    match entity_type:
        case EntityType.GROUP:
            pass  # Every response has the group.
        case EntityType.MEMBER:
            members = await list_members(access)
            entities.members = EntityChanges.from_entities(
                ids, {member.user_id: member for member in members if member.user_id in ids}
            )
        case EntityType.MESSAGE:
            messages = await find_messages(access.session, Message.id.in_(ids))
            entities.messages = EntityChanges.from_entities(
                ids, {message.id: message for message in messages}
            )
        case EntityType.PLAN:
            plans = await list_plans(access, list(ids))
            entities.plans = EntityChanges.from_entities(ids, {plan.id: plan for plan in plans})
        case EntityType.POLL:
            polls = await find_polls(access, ids)
            entities.polls = EntityChanges.from_entities(ids, {poll.id: poll for poll in polls})
        case EntityType.PHOTO:
            entities.photos = EntityChanges.from_entities(ids, {})
        case EntityType.RESTAURANT:
            restaurants = await find_restaurants(access, ids)
            entities.restaurants = EntityChanges.from_entities(
                ids, {restaurant.id: restaurant for restaurant in restaurants}
            )
        case EntityType.USER:
            users = await access.session.execute(
                select(User.id, User.display_name).where(User.id.in_(ids))
            )
            entities.users = EntityChanges.from_entities(
                ids, {user.id: UserNameResponse.model_validate(user) for user in users}
            )
        case _:
            assert_never(entity_type)
