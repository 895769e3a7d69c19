"""How far each member has read."""

from uuid import UUID

from sqlalchemy import func, select, update

from forkroll.chat.models import Message
from forkroll.chat.queries import (
    select_last_sequence_number,
    select_read_sequence_number,
    select_unread_count,
)
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.membership.models import Group, Membership
from forkroll.schemas.events import UnreadChangedEvent

# The fields of `ChatPosition`, for a statement that joins `Membership` and `Group`.
POSITION_COLUMNS = (
    Membership.group_id,
    Group.revision,
    select_last_sequence_number(Membership.group_id).label("last_sequence_number"),
    select_read_sequence_number().label("read_sequence_number"),
    select_unread_count().label("unread_count"),
)


async def mark_chat_read(
    work: UnitOfWork, user_id: UUID, group_id: UUID, sequence_number: int | None
) -> bool:
    """Marks messages read up to `sequence_number`, or up to the newest one if it is None.

    `last_read_at` takes a message's `created_at`, not the current time, so a message that is
    still being committed stays unread. Returns False if the user is not a member.
    """
    select_read_at = select(func.max(Message.created_at)).where(Message.group_id == group_id)
    if sequence_number is not None:
        select_read_at = select_read_at.where(Message.sequence_number == sequence_number)
    is_membership = (Membership.group_id == group_id) & (Membership.user_id == user_id)
    await work.session.execute(
        update(Membership)
        .where(is_membership, Membership.last_read_at < select_read_at.scalar_subquery())
        .values(last_read_at=select_read_at.scalar_subquery())
        .execution_options(synchronize_session=False)
    )

    result = await work.session.execute(
        select(*POSITION_COLUMNS).join_from(Membership, Group).where(is_membership)
    )
    row = result.first()
    if row is not None:
        work.add_event([user_id], UnreadChangedEvent.model_validate(row))
    return row is not None
