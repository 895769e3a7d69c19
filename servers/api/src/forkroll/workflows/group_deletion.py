from sqlalchemy import delete, select

from forkroll.membership.access import GroupAccess
from forkroll.membership.models import IS_PENDING, Group, JoinRequest
from forkroll.photos.models import Photo
from forkroll.photos.service import discard_photos
from forkroll.schemas.events import GroupDeletedEvent


async def delete_group(access: GroupAccess) -> None:
    """Foreign keys delete the group's rows, and the worker deletes its photo files."""
    requester_ids = await access.session.scalars(
        select(JoinRequest.user_id).where(JoinRequest.group_id == access.group_id, IS_PENDING)
    )
    await discard_photos(access.work, Photo.group_id == access.group_id)
    await access.session.execute(delete(Group).where(Group.id == access.group_id))
    access.work.add_event(
        [*access.member_ids, *requester_ids], GroupDeletedEvent(group_id=access.group_id)
    )
