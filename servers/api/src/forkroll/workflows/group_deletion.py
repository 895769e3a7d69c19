from sqlalchemy import delete, select

from forkroll.groups.join_notices import add_join_notices
from forkroll.membership.access import GroupAccess
from forkroll.membership.models import IS_PENDING, Group, JoinRequest
from forkroll.photos.models import Photo
from forkroll.photos.service import discard_photos
from forkroll.schemas.events import GroupDeletedEvent
from forkroll.schemas.join_requests import JoinNoticeReason


async def delete_group(access: GroupAccess) -> None:
    """Foreign keys delete the group's rows, and the worker deletes its photo files."""
    is_open_request = (JoinRequest.group_id == access.group_id) & IS_PENDING
    requester_ids = await access.session.scalars(select(JoinRequest.user_id).where(is_open_request))
    await add_join_notices(access.session, JoinNoticeReason.GROUP_DELETED, is_open_request)
    await discard_photos(access.work, Photo.group_id == access.group_id)
    await access.session.execute(delete(Group).where(Group.id == access.group_id))
    access.work.add_event(
        [*access.member_ids, *requester_ids], GroupDeletedEvent(group_id=access.group_id)
    )
