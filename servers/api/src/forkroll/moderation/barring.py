"""The owner's exclusion of a user from a group."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from forkroll.accounts.models import User
from forkroll.groups.join_requests import reject_join_request
from forkroll.groups.members import require_known_user
from forkroll.membership.access import GroupAccess
from forkroll.membership.models import IS_PENDING, Bar, JoinRequest
from forkroll.moderation.schemas import ExcludedUserResponse
from forkroll.workflows.departure import remove_member

SELECT_EXCLUDED_USERS = select(User.id.label("user_id"), User.display_name).order_by(
    User.display_name, User.id
)


async def list_barred_users(access: GroupAccess) -> list[ExcludedUserResponse]:
    rows = await access.session.execute(
        SELECT_EXCLUDED_USERS.join(Bar).where(Bar.group_id == access.group_id)
    )
    return [ExcludedUserResponse.model_validate(row) for row in rows]


async def reject_pending_request(access: GroupAccess, user_id: UUID) -> None:
    request_id = await access.session.scalar(
        select(JoinRequest.id).where(
            JoinRequest.group_id == access.group_id, JoinRequest.user_id == user_id, IS_PENDING
        )
    )
    if request_id is not None:
        await reject_join_request(access, request_id)


async def bar_user(access: GroupAccess, user_id: UUID) -> None:
    await require_known_user(access, user_id)
    if user_id in access.member_ids:
        await remove_member(access, user_id)
    await reject_pending_request(access, user_id)
    await access.session.execute(
        insert(Bar).values(group_id=access.group_id, user_id=user_id).on_conflict_do_nothing()
    )


async def unbar_user(access: GroupAccess, user_id: UUID) -> None:
    await require_known_user(access, user_id)
    await access.session.execute(delete(Bar).filter_by(group_id=access.group_id, user_id=user_id))
