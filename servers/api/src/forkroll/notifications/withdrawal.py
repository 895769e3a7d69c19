"""Replaces a device's notification whose subject is gone with the previous one, or with nothing."""

from sqlalchemy import ColumnElement, case, func, select, update

from forkroll.accounts.blocks import build_block_condition
from forkroll.accounts.models import User
from forkroll.chat.models import Message
from forkroll.chat.muting import PASSES_MUTE
from forkroll.chat.queries import BUBBLE_KINDS
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.membership.models import IS_PENDING, JoinRequest, Membership
from forkroll.notification_queue.models import NotificationType, QueuedNotification
from forkroll.notifications.models import DeviceNotification, DeviceToken
from forkroll.schemas.notifications import NotificationChannel

NEWEST_UNREAD_MESSAGE_ID = (
    select(Message.id)
    .join(Membership, Membership.group_id == Message.group_id)
    .join(DeviceToken, DeviceToken.user_id == Membership.user_id)
    .join(User, User.id == Membership.user_id)
    .where(
        DeviceToken.token == DeviceNotification.device_token,
        DeviceNotification.channel == NotificationChannel.MESSAGES,
        Message.group_id == DeviceNotification.group_id,
        Message.created_at > Membership.last_read_at,
        Message.sender_id.is_distinct_from(Membership.user_id),
        Message.kind.in_(BUBBLE_KINDS),
        ~Message.is_deleted,
        ~build_block_condition(Message.sender_id),
        PASSES_MUTE,
    )
    .order_by(Message.created_at.desc())
    .limit(1)
    .correlate(DeviceNotification)
    .scalar_subquery()
)
NEWEST_PENDING_REQUEST_ID = (
    select(JoinRequest.id)
    .where(JoinRequest.group_id == DeviceNotification.group_id, IS_PENDING)
    .order_by(JoinRequest.created_at.desc())
    .limit(1)
    .correlate(DeviceNotification)
    .scalar_subquery()
)


async def apply_withdrawal(work: UnitOfWork, withdrawal: QueuedNotification) -> None:
    """Leaves alone a device whose notification is about something else by now."""
    is_affected: ColumnElement[bool]
    if withdrawal.message_id is not None:
        is_affected = DeviceNotification.message_id == withdrawal.message_id
        message_id, request_id = NEWEST_UNREAD_MESSAGE_ID, None
    elif withdrawal.join_request_id is not None:
        is_affected = (DeviceNotification.join_request_id == withdrawal.join_request_id) & (
            DeviceNotification.type == NotificationType.REQUEST_NEW
        )
        message_id, request_id = None, NEWEST_PENDING_REQUEST_ID
    else:
        is_affected = DeviceNotification.device_token.in_(
            select(DeviceToken.token).where(DeviceToken.user_id == withdrawal.recipient_id)
        )
        message_id, request_id = None, None

    has_replacement = func.num_nonnulls(message_id, request_id) > 0
    await work.session.execute(
        update(DeviceNotification)
        .where(
            DeviceNotification.group_id == withdrawal.group_id,
            DeviceNotification.channel == withdrawal.channel,
            DeviceNotification.type != NotificationType.WITHDRAWAL,
            is_affected,
        )
        .values(
            id=func.gen_random_uuid(),
            type=case(
                (has_replacement, DeviceNotification.type), else_=NotificationType.WITHDRAWAL.value
            ),
            message_id=message_id,
            join_request_id=request_id,
            is_sent=False,
            is_acknowledged=False,
            created_at=func.now(),
        )
        .execution_options(synchronize_session=False)
    )
