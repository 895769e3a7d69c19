"""Records, under a group's lock, that something which its members can see has changed."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Text, Uuid, any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.changes.models import Change, EntityType
from forkroll.membership.access import GroupContext
from forkroll.membership.models import Group
from forkroll.schemas.events import GroupChangedEvent

NEXT_REVISIONS = (
    update(Group)
    .where(Group.id == any_(bindparam("group_ids", type_=ARRAY(Uuid))))
    .values(revision=Group.revision + 1)
    .returning(Group.id, Group.revision)
    .cte("next_revisions")
)
INSERT_CHANGES = insert(Change).from_select(
    ["group_id", "revision", "entity_type", "entity_id"],
    select(
        NEXT_REVISIONS,
        bindparam("changed_type", type_=Text),
        func.unnest(bindparam("changed_ids", type_=ARRAY(Uuid))),
    ),
)
UPSERT_CHANGES = INSERT_CHANGES.on_conflict_do_update(
    constraint="pk_changes", set_={"revision": INSERT_CHANGES.excluded.revision}
)
ADVANCE_REVISIONS = select(NEXT_REVISIONS).add_cte(UPSERT_CHANGES.cte("new_changes"))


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
    connection = await session.connection()
    return {row.id: row.revision for row in await connection.execute(ADVANCE_REVISIONS, parameters)}


async def record_change(group: GroupContext, entity_type: EntityType, *entity_ids: UUID) -> None:
    """Call it after creating, editing or deleting entities. Any number takes one revision."""
    revisions = await advance_revisions(group.session, [group.group_id], entity_type, entity_ids)
    group.broadcast_event(
        GroupChangedEvent(group_id=group.group_id, revision=revisions[group.group_id])
    )
