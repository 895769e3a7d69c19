"""Muting a group's notifications."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import Text, cast, func, or_, update

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.models import Message
from forkroll.chat.schemas import MuteResponse
from forkroll.membership.access import GroupAccess
from forkroll.membership.models import Membership

NO_END = datetime(9999, 1, 1, tzinfo=UTC)

# Both conditions are for a statement that joins a `Message` with a `Membership` of its group.
IS_MENTIONED = Message.mentions.contains(
    func.jsonb_build_array(func.jsonb_build_object(cast("userId", Text), Membership.user_id))
)
# A message that was sent during a mute stays silent after the mute has expired.
PASSES_MUTE = or_(
    Membership.muted_until.is_(None),
    Membership.muted_until <= Message.created_at,
    IS_MENTIONED,
    Message.plan_id.is_not(None),
    Message.subject_id == Membership.user_id,
)


def describe_mute(muted_until: datetime | None) -> MuteResponse | None:
    if muted_until is None or muted_until <= datetime.now(UTC):
        return None
    return MuteResponse(ends_at=None if muted_until == NO_END else muted_until)


async def _store_mute(access: GroupAccess, muted_until: datetime | None) -> None:
    await access.session.execute(
        update(Membership)
        .where(Membership.group_id == access.group_id, Membership.user_id == access.user.id)
        .values(muted_until=muted_until)
    )
    # The revision reaches the member's other devices. Only their own group response differs.
    await record_change(access, EntityType.GROUP, access.group_id)


async def mute_group(access: GroupAccess, duration_hours: int | None) -> None:
    if duration_hours is None:
        await _store_mute(access, NO_END)
    else:
        await _store_mute(access, datetime.now(UTC) + timedelta(hours=duration_hours))


async def unmute_group(access: GroupAccess) -> None:
    await _store_mute(access, None)
