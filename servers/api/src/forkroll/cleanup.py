"""The worker job that deletes expired rows."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import partial
from typing import Any

from sqlalchemy import delete, func
from sqlalchemy.orm import InstrumentedAttribute

from forkroll.accounts.models import MailToken, QueuedMail, UserSession
from forkroll.core.retries import RowFailure, RowQueue, process_due_batches
from forkroll.core.unit_of_work import UnitOfWorkFactory
from forkroll.membership.models import JoinNotice
from forkroll.notifications.inbox import NOTIFICATION_LIFETIME
from forkroll.notifications.models import DeviceNotification, NotificationMail
from forkroll.reports.models import Report

QUEUED_MAIL_LIFETIME = timedelta(days=3)
JOIN_NOTICE_LIFETIME = timedelta(days=30)
RESOLVED_REPORT_LIFETIME = timedelta(days=180)
# After this, a row that was set aside and still exists starts its retries again.
ROW_FAILURE_LIFETIME = timedelta(days=7)
DELETION_BATCH_SIZE = 1000


def build_expiry_queue(
    id_column: InstrumentedAttribute[Any],
    time_column: InstrumentedAttribute[datetime | None],
    lifetime: timedelta = timedelta(0),
) -> RowQueue[Any]:
    name = f"{id_column.class_.__tablename__}_expiry"
    return RowQueue(name, id_column, time_column < func.now() - lifetime, time_column)


EXPIRY_QUEUES = (
    build_expiry_queue(MailToken.token_hash, MailToken.expires_at),
    build_expiry_queue(UserSession.id, UserSession.expires_at),
    build_expiry_queue(QueuedMail.id, QueuedMail.created_at, QUEUED_MAIL_LIFETIME),
    build_expiry_queue(JoinNotice.id, JoinNotice.created_at, JOIN_NOTICE_LIFETIME),
    build_expiry_queue(Report.id, Report.resolved_at, RESOLVED_REPORT_LIFETIME),
    build_expiry_queue(DeviceNotification.id, DeviceNotification.created_at, NOTIFICATION_LIFETIME),
    build_expiry_queue(NotificationMail.id, NotificationMail.created_at, NOTIFICATION_LIFETIME),
)


async def delete_rows(
    work_factory: UnitOfWorkFactory, queue: RowQueue[Any], row_ids: Sequence[Any]
) -> None:
    async with work_factory.begin() as work:
        await work.session.execute(
            delete(queue.id_column.class_).where(queue.id_column.in_(row_ids), queue.is_due)
        )


async def delete_expired_records(work_factory: UnitOfWorkFactory) -> None:
    async with work_factory.begin() as work:
        await work.session.execute(
            delete(RowFailure).where(RowFailure.failed_at < func.now() - ROW_FAILURE_LIFETIME)
        )
    for queue in EXPIRY_QUEUES:
        delete_batch = partial(delete_rows, work_factory, queue)
        await process_due_batches(work_factory, queue, delete_batch, batch_size=DELETION_BATCH_SIZE)
