"""Listing members and transferring ownership."""

from uuid import UUID

from sqlalchemy import select, update

from forkroll.accounts.models import User
from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.posting import post_member_change
from forkroll.core.errors import ErrorCode, NotFoundError
from forkroll.groups.schemas import MemberResponse
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.membership.models import Group, Membership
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


async def transfer_ownership(access: GroupAccess, user_id: UUID) -> None:
    require_member(access, user_id)
    if user_id == access.owner_id:
        return
    await access.session.execute(
        update(Group).where(Group.id == access.group_id).values(owner_id=user_id)
    )
    await record_change(access, EntityType.MEMBER, access.owner_id, user_id)
    await post_member_change(access, SystemMessageType.OWNER_CHANGED, user_id)
