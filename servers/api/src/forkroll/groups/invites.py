"""Reading and regenerating a group's invite."""

from forkroll.config import Settings
from forkroll.groups.invite_codes import build_deep_link, generate_invite_code
from forkroll.groups.schemas import (
    InviteResponse,
)
from forkroll.membership.access import GroupAccess, require_ownership
from forkroll.membership.models import Group
from forkroll.schemas.events import InviteChangedEvent


def build_invite_url(settings: Settings, code: str) -> str:
    return f"{settings.public_url}/join/{code}"


async def get_invite(access: GroupAccess, settings: Settings) -> InviteResponse:
    group = await access.session.get_one(Group, access.group_id)
    if not group.can_members_invite:
        require_ownership(access)
    code = group.invite_code
    return InviteResponse(
        code=code, deep_link=build_deep_link(code), url=build_invite_url(settings, code)
    )


async def regenerate_invite(access: GroupAccess, settings: Settings) -> InviteResponse:
    group = await access.session.get_one(Group, access.group_id)
    group.invite_code = generate_invite_code()
    reader_ids = access.member_ids if group.can_members_invite else [access.owner_id]
    access.work.add_event(reader_ids, InviteChangedEvent(group_id=group.id))
    return await get_invite(access, settings)
