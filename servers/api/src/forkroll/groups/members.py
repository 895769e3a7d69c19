"""Listing members and transferring ownership."""

from uuid import UUID

from sqlalchemy import exists, or_, select, update

from forkroll.accounts.models import User
from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.models import Message
from forkroll.chat.posting import post_member_change
from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.groups.schemas import MemberResponse
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.membership.models import Group, JoinRequest, Membership
from forkroll.schemas.messages import SystemMessageType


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


async def require_known_user(access: GroupAccess, user_id: UUID) -> User:
    """Accepts a current or former member, and for the owner also anyone who has asked to join."""
    is_named = (Message.sender_id == user_id) | (Message.subject_id == user_id)
    conditions = [exists().where(Message.group_id == access.group_id, is_named)]
    if access.user.id == access.owner_id:
        conditions.append(
            exists().where(JoinRequest.group_id == access.group_id, JoinRequest.user_id == user_id)
        )
    if user_id not in access.member_ids and not await access.session.scalar(
        select(or_(*conditions))
    ):
        raise NotFoundError(ErrorCode.MEMBER_NOT_FOUND, f"User {user_id} is unknown to the group")
    return await access.session.get_one(User, user_id)


async def transfer_ownership(access: GroupAccess, user_id: UUID) -> None:
    require_member(access, user_id)
    if user_id == access.owner_id:
        return
    await access.session.execute(
        update(Group).where(Group.id == access.group_id).values(owner_id=user_id)
    )
    await record_change(access, EntityType.MEMBER, access.owner_id, user_id)
    await post_member_change(access, SystemMessageType.OWNER_CHANGED, user_id)
