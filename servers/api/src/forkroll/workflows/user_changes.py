"""Records a changed or deleted user in every group that shows their name."""

from uuid import UUID

from sqlalchemy import CompoundSelect, func, select, union

from forkroll.changes.models import EntityType
from forkroll.changes.recording import advance_revisions
from forkroll.chat.models import Message
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.membership.models import IS_PENDING, Group, JoinRequest, Membership
from forkroll.schemas.events import GroupChangedEvent


def select_naming_group_ids(user_id: UUID) -> CompoundSelect[UUID]:
    """A former member is still named by their messages and reactions.

    The system message of their departure finds that group, so their messages need no scan.
    """
    return union(
        select(Membership.group_id).where(Membership.user_id == user_id),
        select(Message.group_id).where(Message.subject_id == user_id),
    )


async def lock_related_groups(work: UnitOfWork, user_id: UUID) -> list[UUID]:
    """Locks the groups that name the user or that they ask to join, and returns their ids."""
    related_ids = union(
        select_naming_group_ids(user_id),
        select(JoinRequest.group_id).where(JoinRequest.user_id == user_id, IS_PENDING),
    )
    # A fixed lock order prevents a deadlock between two users who share groups.
    locked_ids = await work.session.scalars(
        select(Group.id)
        .where(Group.id.in_(related_ids))
        .order_by(Group.id)
        .with_for_update(key_share=True)
    )
    return list(locked_ids)


async def record_user_change(work: UnitOfWork, user_id: UUID) -> None:
    """Requires the locks of `lock_related_groups`."""
    result = await work.session.execute(
        select(Membership.group_id, func.array_agg(Membership.user_id).label("member_ids"))
        .where(Membership.group_id.in_(select_naming_group_ids(user_id)))
        .group_by(Membership.group_id)
    )
    member_ids_by_group_id = {row.group_id: row.member_ids for row in result}
    revisions = await advance_revisions(
        work.session, list(member_ids_by_group_id), EntityType.USER, [user_id]
    )
    for group_id, revision in revisions.items():
        event = GroupChangedEvent(group_id=group_id, revision=revision)
        work.add_event(member_ids_by_group_id[group_id], event)
