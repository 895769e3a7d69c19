"""Listing members, ending a membership and transferring ownership."""

from uuid import UUID

from sqlalchemy import delete, select, update

from forkroll.accounts.models import User
from forkroll.chat.models import SystemMessageType
from forkroll.chat.posting import post_system_message
from forkroll.core.errors import ConflictError, ErrorCode, NotFoundError
from forkroll.groups.access import GroupAccess, GroupContext
from forkroll.groups.models import Group, Membership
from forkroll.groups.schemas import MemberResponse
from forkroll.polls.models import Poll, PollVote
from forkroll.realtime.events import GroupChangedEvent, MemberRemovedEvent


async def list_members(access: GroupAccess) -> list[MemberResponse]:
    is_owner = (Membership.user_id == access.owner_id).label("is_owner")
    rows = await access.session.execute(
        select(Membership.user_id, User.display_name, is_owner, Membership.joined_at)
        .join(User)
        .where(Membership.group_id == access.group_id)
        .order_by(is_owner.desc(), Membership.joined_at)
    )
    return [MemberResponse.model_validate(row) for row in rows]


def require_member(group: GroupContext, user_id: UUID) -> None:
    if user_id not in group.member_ids:
        raise NotFoundError(ErrorCode.MEMBER_NOT_FOUND, f"User {user_id} is not a member")


async def end_membership(group: GroupContext, user_id: UUID, *, is_voluntary: bool) -> None:
    """The user's messages, reviews and vetoes stay. Their votes in open polls do not."""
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
    open_poll_ids = select(Poll.id).where(Poll.group_id == group.group_id, Poll.closed_at.is_(None))
    await group.session.execute(
        delete(PollVote).where(PollVote.user_id == user_id, PollVote.poll_id.in_(open_poll_ids))
    )
    group.broadcast_event(
        MemberRemovedEvent(group_id=group.group_id, user_id=user_id, is_voluntary=is_voluntary)
    )
    group.member_ids.remove(user_id)


async def leave_group(access: GroupAccess) -> None:
    await end_membership(access, access.user.id, is_voluntary=True)
    await post_system_message(access, SystemMessageType.MEMBER_LEFT, subject_id=access.user.id)


async def remove_member(access: GroupAccess, user_id: UUID) -> None:
    await end_membership(access, user_id, is_voluntary=False)
    await post_system_message(access, SystemMessageType.MEMBER_REMOVED, subject_id=user_id)


async def transfer_ownership(access: GroupAccess, user_id: UUID) -> None:
    require_member(access, user_id)
    if user_id == access.owner_id:
        return
    await access.session.execute(
        update(Group).where(Group.id == access.group_id).values(owner_id=user_id)
    )
    await post_system_message(access, SystemMessageType.OWNER_CHANGED, subject_id=user_id)
    access.broadcast_event(GroupChangedEvent(group_id=access.group_id))
