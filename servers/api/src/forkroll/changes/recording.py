"""Records, under a group's lock, that something which its members can see has changed."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.changes.models import Change, EntityType
from forkroll.core.database import execute_prebuilt
from forkroll.membership.access import GroupContext
from forkroll.membership.models import Group
from forkroll.schemas.events import GroupChangedEvent


def select_next_revisions(
    is_changed_group: ColumnElement[bool],
    entity_type: ColumnElement[str],
    entity_id: ColumnElement[UUID],
) -> Select[UUID, int]:
    """Advances each group's revision, records the change under it, and returns id and revision."""
    next_revisions = (
        update(Group)
        .where(is_changed_group)
        .values(revision=Group.revision + 1)
        .returning(Group.id, Group.revision)
        .cte("next_revisions")
    )
    insert_changes = insert(Change).from_select(
        ["group_id", "revision", "entity_type", "entity_id"],
        select(next_revisions, entity_type, entity_id),
    )
    upsert_changes = insert_changes.on_conflict_do_update(
        constraint="pk_changes", set_={"revision": insert_changes.excluded.revision}
    )
    return select(next_revisions).add_cte(upsert_changes.cte("new_changes"))


ADVANCE_REVISIONS = select_next_revisions(
    Group.id == any_(bindparam("group_ids", type_=ARRAY(Uuid))),
    bindparam("changed_type", type_=Text),
    func.unnest(bindparam("changed_ids", type_=ARRAY(Uuid))),
)


async def advance_revisions(
    session: AsyncSession,
    group_ids: list[UUID],
    entity_type: EntityType,
    entity_ids: Iterable[UUID],
) -> dict[UUID, int]:
    """Returns the new revision of each group. The caller sends the events."""
    parameters = {
        "group_ids": group_ids,
        "changed_type": entity_type.value,
        "changed_ids": list(set(entity_ids)),
    }
    rows = await execute_prebuilt(session, ADVANCE_REVISIONS, parameters)
    return {row.id: row.revision for row in rows}


async def record_change(group: GroupContext, entity_type: EntityType, *entity_ids: UUID) -> None:
    """Call it after creating, editing or deleting entities. Any number takes one revision."""
    revisions = await advance_revisions(group.session, [group.group_id], entity_type, entity_ids)
    group.broadcast_event(
        GroupChangedEvent(group_id=group.group_id, revision=revisions[group.group_id])
    )
