"""Ending a membership."""

from uuid import UUID

from sqlalchemy import delete

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.posting import post_member_change
from forkroll.core.errors import ConflictError, ErrorCode
from forkroll.groups.members import require_member
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.membership.models import Membership
from forkroll.plans.rsvps import withdraw_rsvps
from forkroll.polls.service import withdraw_votes
from forkroll.schemas.events import MemberRemovedEvent
from forkroll.schemas.messages import SystemMessageType


async def end_membership(group: GroupContext, user_id: UUID, *, is_voluntary: bool) -> None:
    """The user's messages, reviews and vetoes stay. Their open votes and RSVPs do not."""
    require_member(group, user_id)
    if user_id == group.owner_id:
        raise ConflictError(
            ErrorCode.OWNER_CANNOT_LEAVE, "The owner must first transfer or delete the group"
        )
    await group.session.execute(
        delete(Membership).where(
            Membership.group_id == group.group_id, Membership.user_id == user_id
        )
    )
    group.broadcast_event(
        MemberRemovedEvent(group_id=group.group_id, user_id=user_id, is_voluntary=is_voluntary)
    )
    group.member_ids.remove(user_id)
    await record_change(group, EntityType.MEMBER, user_id)
    await withdraw_votes(group, user_id)
    await withdraw_rsvps(group, user_id)


async def leave_group(access: GroupAccess) -> None:
    await end_membership(access, access.user.id, is_voluntary=True)
    await post_member_change(access, SystemMessageType.MEMBER_LEFT, access.user.id)


async def remove_member(access: GroupAccess, user_id: UUID) -> None:
    await end_membership(access, user_id, is_voluntary=False)
    await post_member_change(access, SystemMessageType.MEMBER_REMOVED, user_id)
