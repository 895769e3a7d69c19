from sqlalchemy import delete, select

from forkroll.groups.join_notices import add_join_notices
from forkroll.membership.access import GroupContext
from forkroll.membership.models import IS_PENDING, Group, JoinRequest
from forkroll.photos.models import Photo
from forkroll.photos.service import discard_photos
from forkroll.schemas.events import GroupDeletedEvent
from forkroll.schemas.join_requests import JoinNoticeReason


async def delete_group(group: GroupContext) -> None:
    """Foreign keys delete the group's rows, and the worker deletes its photo files."""
    is_open_request = (JoinRequest.group_id == group.group_id) & IS_PENDING
    requester_ids = await group.session.scalars(select(JoinRequest.user_id).where(is_open_request))
    await add_join_notices(group.session, JoinNoticeReason.GROUP_DELETED, is_open_request)
    await discard_photos(group.work, Photo.group_id == group.group_id)
    await group.session.execute(delete(Group).where(Group.id == group.group_id))
    group.work.add_event(
        [*group.member_ids, *requester_ids], GroupDeletedEvent(group_id=group.group_id)
    )
