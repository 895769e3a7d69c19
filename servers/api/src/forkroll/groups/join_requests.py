"""Join requests, which are the only way to become a member."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, update

from forkroll.accounts.blocks import build_block_condition
from forkroll.accounts.locking import lock_user
from forkroll.accounts.models import User
from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.posting import post_member_change
from forkroll.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.groups.invite_codes import normalize_invite_code
from forkroll.groups.join_notices import add_join_notices, delete_join_notices
from forkroll.groups.limits import enforce_group_limit, enforce_member_limit, enforce_request_limit
from forkroll.groups.schemas import JoinRequestResponse
from forkroll.membership.access import (
    GroupAccess,
    GroupContext,
    build_group_not_found_error,
    lock_group,
)
from forkroll.membership.models import IS_PENDING, Bar, Group, JoinNotice, JoinRequest, Membership
from forkroll.notification_queue.models import NotificationType
from forkroll.notification_queue.service import queue_request_notification
from forkroll.notification_queue.withdrawals import (
    withdraw_decision_notification,
    withdraw_request_notification,
)
from forkroll.schemas.events import RequestDecidedEvent, RequestNewEvent
from forkroll.schemas.join_requests import JoinNoticeReason, JoinRequestSource, JoinRequestStatus
from forkroll.schemas.messages import SystemMessageType


async def list_join_requests(access: GroupAccess) -> list[JoinRequestResponse]:
    rows = await access.session.execute(
        select(JoinRequest.__table__, User.display_name)
        .join(User)
        .where(JoinRequest.group_id == access.group_id, IS_PENDING)
        .order_by(JoinRequest.created_at)
    )
    return [JoinRequestResponse.model_validate(row) for row in rows]


def authorize_request_source(group: Group, typed_code: str | None) -> JoinRequestSource:
    if typed_code is None:
        if not group.is_searchable:
            raise build_group_not_found_error(group.id)
        return JoinRequestSource.SEARCH
    if normalize_invite_code(typed_code) != group.invite_code:
        raise NotFoundError(ErrorCode.INVITE_NOT_FOUND, "inviteCode is not this group's code")
    return JoinRequestSource.INVITE


async def refuse_excluded_user(group: GroupContext, user_id: UUID) -> None:
    """A bar and the owner's block give the same error, so that it does not reveal a block."""
    is_barred = exists().where(Bar.group_id == group.group_id, Bar.user_id == user_id)
    is_blocked = exists().where(User.id == group.owner_id, build_block_condition(user_id))
    if await group.session.scalar(select(is_barred | is_blocked)):
        raise ForbiddenError(ErrorCode.REQUEST_NOT_ALLOWED, "The caller cannot join this group")


async def create_join_request(
    work: UnitOfWork, user_id: UUID, group_id: UUID, typed_code: str | None
) -> None:
    await lock_user(work.session, user_id)
    group = await lock_group(work, group_id)
    if user_id in group.member_ids:
        raise ConflictError(ErrorCode.ALREADY_MEMBER, "The caller is already a member")
    select_requesters = select(JoinRequest.user_id).where(
        JoinRequest.group_id == group_id, IS_PENDING
    )
    requester_ids = (await work.session.scalars(select_requesters)).all()
    if user_id in requester_ids:
        raise ConflictError(ErrorCode.REQUEST_ALREADY_PENDING, "The caller has a pending request")
    source = authorize_request_source(await work.session.get_one(Group, group_id), typed_code)
    await refuse_excluded_user(group, user_id)
    enforce_member_limit(group)
    enforce_request_limit(len(requester_ids))
    await enforce_group_limit(work.session, user_id)

    await delete_join_notices(work.session, user_id, JoinNotice.group_id == group_id)
    request = JoinRequest(group_id=group_id, user_id=user_id, source=source)
    work.session.add(request)
    await work.session.flush()
    work.add_event([group.owner_id, user_id], RequestNewEvent(group_id=group_id))
    withdraw_decision_notification(work, request)
    await queue_request_notification(work, request, NotificationType.REQUEST_NEW, group.owner_id)


async def decide_request(
    group: GroupContext, condition: ColumnElement[bool], status: JoinRequestStatus
) -> JoinRequest:
    request = await group.session.scalar(
        update(JoinRequest)
        .where(JoinRequest.group_id == group.group_id, IS_PENDING, condition)
        .values(status=status, decided_at=func.now())
        .returning(JoinRequest)
    )
    if request is None:
        raise NotFoundError(ErrorCode.REQUEST_NOT_PENDING, "No such join request is pending")
    group.work.add_event(
        [group.owner_id, request.user_id],
        RequestDecidedEvent(group_id=group.group_id, user_id=request.user_id, status=status),
    )
    withdraw_request_notification(group.work, request)
    return request


async def approve_join_request(access: GroupAccess, request_id: UUID) -> None:
    request = await decide_request(access, JoinRequest.id == request_id, JoinRequestStatus.APPROVED)
    enforce_member_limit(access)
    await record_change(access, EntityType.MEMBER, request.user_id)
    message = await post_member_change(access, SystemMessageType.MEMBER_JOINED, request.user_id)
    # A new member can read the history, and none of it counts as unread.
    access.session.add(
        Membership(
            group_id=access.group_id, user_id=request.user_id, last_read_at=message.created_at
        )
    )
    await queue_request_notification(
        access.work, request, NotificationType.REQUEST_APPROVED, request.user_id
    )


async def approve_join_requests(access: GroupAccess, request_ids: list[UUID]) -> None:
    """Ignores an id that is not pending, so a retry or a cancelled request causes no error."""
    requests = await access.session.execute(
        select(JoinRequest.id, JoinRequest.user_id)
        .where(JoinRequest.group_id == access.group_id, JoinRequest.id.in_(request_ids), IS_PENDING)
        .order_by(JoinRequest.created_at)
    )
    for request_id, user_id in requests.all():
        await approve_join_request(access, request_id)
        access.member_ids.append(user_id)


async def reject_join_request(access: GroupAccess, request_id: UUID) -> None:
    request = await decide_request(access, JoinRequest.id == request_id, JoinRequestStatus.REJECTED)
    await add_join_notices(access.session, JoinNoticeReason.REJECTED, JoinRequest.id == request.id)
    await queue_request_notification(
        access.work, request, NotificationType.REQUEST_REJECTED, request.user_id
    )


async def cancel_join_request(work: UnitOfWork, user_id: UUID, group_id: UUID) -> None:
    group = await lock_group(work, group_id)
    await decide_request(group, JoinRequest.user_id == user_id, JoinRequestStatus.CANCELLED)
