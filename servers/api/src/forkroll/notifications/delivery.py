"""The worker job that expands queued notifications to devices and sends them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, true, update
from sqlalchemy.dialects.postgresql import insert

from forkroll.accounts.blocks import build_block_condition
from forkroll.accounts.models import User
from forkroll.chat.models import Message
from forkroll.chat.muting import PASSES_MUTE
from forkroll.chat.presence import list_present_user_ids
from forkroll.core.retries import RowQueue, process_due_batch, process_due_batches
from forkroll.core.unit_of_work import UnitOfWork, UnitOfWorkFactory
from forkroll.membership.models import Group, Membership
from forkroll.notification_queue.models import (
    COPIED_COLUMN_NAMES,
    NotificationType,
    QueuedNotification,
    list_copied_values,
)
from forkroll.notifications.gateway import PushGateway
from forkroll.notifications.inbox import TOGGLES, find_pushes
from forkroll.notifications.mail_schedule import schedule_mail
from forkroll.notifications.models import REPLACEMENT_INDEX, DeviceNotification, DeviceToken
from forkroll.notifications.withdrawal import apply_withdrawal

BATCH_SIZE = 500
# One worker at a time delivers, so that a newer notification always replaces an older one.
DELIVERY_LOCK_ID = 1
QUEUED_NOTIFICATIONS = RowQueue(
    "notification_expansion", QueuedNotification.id, true(), QueuedNotification.id
)
UNSENT_NOTIFICATIONS = RowQueue(
    "notification_sending",
    DeviceNotification.id,
    ~DeviceNotification.is_sent,
    DeviceNotification.created_at,
)


async def lock_delivery(work: UnitOfWork) -> None:
    await work.session.execute(select(func.pg_advisory_xact_lock(DELIVERY_LOCK_ID)))


async def build_recipient_condition(
    work: UnitOfWork, queued: QueuedNotification
) -> ColumnElement[bool]:
    """Selects the `User` rows that get `queued`, on their devices or by mail."""
    if queued.recipient_id is not None:
        is_recipient = User.id == queued.recipient_id
    else:
        is_recipient = User.id.in_(
            select(Membership.user_id)
            .join(Message, Message.id == queued.message_id)
            .where(
                Membership.group_id == queued.group_id,
                Membership.last_read_at < Message.created_at,
                PASSES_MUTE,
                Membership.user_id.is_distinct_from(queued.actor_id),
                Membership.user_id.not_in(await list_present_user_ids(work.redis, queued.group_id)),
            )
        )
    # The key lock keeps an insert from failing on a group that is being deleted.
    locked_group = (
        select(Group.id)
        .where(Group.id == queued.group_id)
        .with_for_update(read=True, key_share=True)
    )
    is_blocked = build_block_condition(queued.actor_id)
    return and_(locked_group.exists(), is_recipient, TOGGLES[queued.channel], ~is_blocked)


async def write_device_notifications(
    work: UnitOfWork, queued: QueuedNotification, is_recipient: ColumnElement[bool]
) -> None:
    # A batch shares one transaction, in which `now()` would not keep its notifications in order.
    created_at = func.clock_timestamp()
    # A device that is being deleted is skipped. Waiting for it could deadlock with the revocation
    # of several sessions.
    select_rows = (
        select(func.gen_random_uuid(), created_at, DeviceToken.token, *list_copied_values(queued))
        .join(User, User.id == DeviceToken.user_id)
        .where(is_recipient)
        .with_for_update(read=True, key_share=True, of=DeviceToken, skip_locked=True)
    )
    statement = insert(DeviceNotification).from_select(
        ["id", "created_at", "device_token", *COPIED_COLUMN_NAMES], select_rows
    )
    # The replacement has a new id, so a late acknowledgement of the old one does not apply to it.
    await work.session.execute(
        statement.on_conflict_do_update(constraint=REPLACEMENT_INDEX, set_=dict(statement.excluded))
    )


async def expand_queued_batch(work: UnitOfWork, batch_ids: Sequence[int]) -> None:
    await lock_delivery(work)
    result = await work.session.scalars(
        delete(QueuedNotification)
        .where(QueuedNotification.id.in_(batch_ids))
        .returning(QueuedNotification)
    )
    batch = sorted(result, key=lambda queued: queued.id)
    # A notification replaces the earlier ones that have the same audience, so they are skipped.
    newest_by_audience = {
        (
            queued.group_id,
            queued.channel,
            queued.plan_id,
            queued.actor_id,
            queued.recipient_id,
        ): queued
        for queued in batch
        if queued.type is not NotificationType.WITHDRAWAL
    }
    newest = set(newest_by_audience.values())
    # A mention has a wider audience than a later message, which members who muted do not get.
    mentioning_ids = set(
        await work.session.scalars(
            select(Message.id).where(
                Message.id.in_({queued.message_id for queued in batch if queued not in newest}),
                Message.mentions.is_not(None),
            )
        )
    )
    for queued in batch:
        if queued.type is NotificationType.WITHDRAWAL:
            await apply_withdrawal(work, queued)
        elif queued in newest or queued.message_id in mentioning_ids:
            is_recipient = await build_recipient_condition(work, queued)
            await write_device_notifications(work, queued, is_recipient)
            await schedule_mail(work.session, queued, is_recipient)


async def send_unsent_batch(
    work: UnitOfWork, gateway: PushGateway, batch_ids: Sequence[UUID]
) -> None:
    await lock_delivery(work)
    is_in_batch = DeviceNotification.id.in_(batch_ids) & UNSENT_NOTIFICATIONS.is_due
    for user_id, payload in await find_pushes(work.session, is_in_batch):
        await gateway.send(user_id, payload)
    # A locked row is being acknowledged or deleted, and waiting for it could deadlock.
    unlocked_ids = (
        select(DeviceNotification.id).where(is_in_batch).with_for_update(skip_locked=True)
    )
    await work.session.execute(
        update(DeviceNotification)
        .where(DeviceNotification.id.in_(unlocked_ids))
        .values(is_sent=True)
    )


async def deliver_notifications(work_factory: UnitOfWorkFactory, gateway: PushGateway) -> None:
    async def send_batch(batch_ids: Sequence[UUID]) -> None:
        async with work_factory.begin() as work:
            await send_unsent_batch(work, gateway, batch_ids)

    async def expand_batch(batch_ids: Sequence[int]) -> None:
        async with work_factory.begin() as work:
            await expand_queued_batch(work, batch_ids)

    # Rows are committed before they are sent, so that an acknowledgement finds them.
    has_backlog = True
    while has_backlog:
        has_backlog = await process_due_batch(
            work_factory, QUEUED_NOTIFICATIONS, expand_batch, batch_size=BATCH_SIZE
        )
        await process_due_batches(
            work_factory, UNSENT_NOTIFICATIONS, send_batch, batch_size=BATCH_SIZE
        )
