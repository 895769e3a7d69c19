"""Reading and regenerating a group's invite."""

from forkroll.config import Settings
from forkroll.groups.invite_codes import build_deep_link, generate_invite_code
from forkroll.groups.schemas import (
    InviteResponse,
)
from forkroll.membership.access import GroupAccess
from forkroll.membership.models import Group
from forkroll.schemas.events import InviteChangedEvent


async def get_invite(access: GroupAccess, settings: Settings) -> InviteResponse:
    code = (await access.session.get_one(Group, access.group_id)).invite_code
    return InviteResponse(
        code=code, deep_link=build_deep_link(code), url=f"{settings.public_url}/join/{code}"
    )


async def regenerate_invite(access: GroupAccess, settings: Settings) -> InviteResponse:
    group = await access.session.get_one(Group, access.group_id)
    group.invite_code = generate_invite_code()
    access.work.add_event([access.owner_id], InviteChangedEvent(group_id=group.id))
    return await get_invite(access, settings)
