"""The notifications that a device has yet to acknowledge.

Toggles, membership, muting and read state are checked each time that a notification is read from
here, so one that has become irrelevant since it was written is never shown.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.blocks import build_block_condition
from forkroll.accounts.models import User
from forkroll.chat.models import Message
from forkroll.chat.muting import IS_MENTIONED, PASSES_MUTE
from forkroll.chat.queries import find_messages, select_display_name
from forkroll.core.i18n import translate_text
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.membership.models import IS_PENDING, Group, JoinRequest, Membership
from forkroll.notification_queue.models import NotificationType
from forkroll.notifications.gateway import PushPayload
from forkroll.notifications.mail_schedule import MAILED_CHANNELS, cancel_mail
from forkroll.notifications.models import DeviceNotification, DeviceToken
from forkroll.notifications.text import describe_message
from forkroll.schemas.notifications import (
    NotificationChannel,
    NotificationResponse,
    NotificationTarget,
)

NOTIFICATION_LIFETIME = timedelta(days=3)

TOGGLES = {
    NotificationChannel.ACTIVITY: User.notify_activity,
    NotificationChannel.REQUESTS: User.notify_requests,
    NotificationChannel.MESSAGES: User.notify_messages,
    NotificationChannel.PLANS: User.notify_plans,
}
TARGETS = {
    NotificationType.MESSAGE: NotificationTarget.CHAT,
    NotificationType.REQUEST_NEW: NotificationTarget.MEMBERS,
    NotificationType.REQUEST_APPROVED: NotificationTarget.RESTAURANTS,
    NotificationType.REQUEST_REJECTED: NotificationTarget.GROUPS,
    NotificationType.WITHDRAWAL: NotificationTarget.GROUPS,
}
IS_RELEVANT = or_(
    and_(
        Message.created_at > Membership.last_read_at,
        ~Message.is_deleted,
        ~build_block_condition(Message.sender_id),
        PASSES_MUTE,
    ),
    and_(
        DeviceNotification.type == NotificationType.REQUEST_NEW,
        IS_PENDING,
        Group.owner_id == User.id,
    ),
    and_(
        DeviceNotification.type == NotificationType.REQUEST_APPROVED,
        Membership.user_id.is_not(None),
    ),
    DeviceNotification.type == NotificationType.REQUEST_REJECTED,
)
SELECT_NOTIFICATIONS = (
    select(
        DeviceNotification.__table__,
        DeviceToken.user_id,
        DeviceToken.session_id,
        DeviceToken.locale,
        User.language,
        Group.name.label("group_name"),
        IS_MENTIONED.label("is_mentioned"),
        select_display_name(JoinRequest.user_id).label("requester_name"),
    )
    .select_from(DeviceNotification)
    .join(DeviceToken)
    .join(User, User.id == DeviceToken.user_id)
    .join(Group, Group.id == DeviceNotification.group_id)
    .outerjoin(Membership, (Membership.group_id == Group.id) & (Membership.user_id == User.id))
    .outerjoin(Message, Message.id == DeviceNotification.message_id)
    .outerjoin(JoinRequest, JoinRequest.id == DeviceNotification.join_request_id)
    .where(
        ~DeviceNotification.is_acknowledged,
        DeviceNotification.created_at > func.now() - NOTIFICATION_LIFETIME,
        or_(
            case(TOGGLES, value=DeviceNotification.channel) & IS_RELEVANT,
            DeviceNotification.type == NotificationType.WITHDRAWAL,
        ),
    )
    .order_by(DeviceNotification.created_at)
)


async def find_pushes(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[tuple[UUID, PushPayload]]:
    """Returns each relevant notification with its recipient's user id, oldest first."""
    rows = (await session.execute(SELECT_NOTIFICATIONS.where(condition))).all()
    messages = await find_messages(session, Message.id.in_({row.message_id for row in rows}))
    messages_by_id = {message.id: message for message in messages}
    pushes = []
    for row in rows:
        language = row.language.resolve_language(row.locale)
        if row.type is NotificationType.WITHDRAWAL:
            body = ""
        elif row.type is not NotificationType.MESSAGE:
            body = translate_text(
                language, f"notification.{row.type}", requester=row.requester_name
            )
        elif message := messages_by_id.get(row.message_id):
            body = describe_message(message, language, is_mentioned=bool(row.is_mentioned))
        else:
            # The group was deleted between the two queries.
            continue
        notification = NotificationResponse(
            id=row.id,
            group_id=row.group_id,
            channel=row.channel,
            plan_id=row.plan_id,
            target=NotificationTarget.PLAN if row.plan_id else TARGETS[row.type],
            title=row.group_name,
            body=body,
            is_withdrawn=row.type is NotificationType.WITHDRAWAL,
        )
        pushes.append((row.user_id, PushPayload(row.device_token, row.session_id, notification)))
    return pushes


async def list_notifications(session: AsyncSession, session_id: UUID) -> list[NotificationResponse]:
    pushes = await find_pushes(session, DeviceToken.session_id == session_id)
    return [payload.notification for _, payload in pushes]


async def acknowledge_notifications(
    work: UnitOfWork, session_id: UUID, notification_ids: list[UUID]
) -> None:
    """Updates one row per transaction, because delivery locks these rows in no fixed order."""
    own_rows = await work.session.execute(
        select(DeviceNotification.id, DeviceNotification.channel)
        .join(DeviceToken)
        .where(DeviceNotification.id.in_(notification_ids), DeviceToken.session_id == session_id)
    )
    for notification_id, channel in own_rows.all():
        if channel in MAILED_CHANNELS:
            await cancel_mail(work.session, notification_id)
            await work.commit()
        await work.session.execute(
            update(DeviceNotification)
            .where(DeviceNotification.id == notification_id)
            .values(is_sent=True, is_acknowledged=True)
        )
        await work.commit()
