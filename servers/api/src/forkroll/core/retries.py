"""The loop of every job: it processes due rows, and keeps a failing row from delaying the others.

A row whose processing raises or times out is retried after each of `RETRY_DELAYS`, and then set
aside. `process` must make a row stop being due, and must tolerate a row that another worker has
processed since it was selected.
"""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, Generic, TypeVar

from redis import RedisError
from sqlalchemy import ColumnElement, Text, cast, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute, Mapped, mapped_column

from forkroll.core.database import Base
from forkroll.core.mail import MailUnavailableError
from forkroll.core.unit_of_work import UnitOfWorkFactory

logger = logging.getLogger(__name__)

# From 10 seconds to 11 hours, and 23 hours in total.
RETRY_DELAYS = tuple(timedelta(seconds=10 * 2**exponent) for exponent in range(13))
PROCESSING_TIMEOUT_SECONDS = 30
ROW_PAGE_SIZE = 100
# These fail every row alike, so they end the run and count against no row. A database outage does
# the same, because the failure cannot be recorded.
SERVICE_ERRORS = (RedisError, MailUnavailableError)

RowId = TypeVar("RowId")


class RowFailure(Base):
    """The consecutive failures of one row of one queue."""

    __tablename__ = "row_failures"

    queue_name: Mapped[str] = mapped_column(primary_key=True)
    row_id: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    error_type: Mapped[str]
    failed_at: Mapped[datetime]
    # Null once the row is set aside.
    retry_at: Mapped[datetime | None]


@dataclass(frozen=True)
class RowQueue(Generic[RowId]):
    """The rows of one table that a job has to process."""

    name: str
    id_column: InstrumentedAttribute[RowId]
    is_due: ColumnElement[bool]
    order_column: InstrumentedAttribute[Any]

    @property
    def is_own_failure(self) -> ColumnElement[bool]:
        has_row_id = RowFailure.row_id == cast(self.id_column, Text)
        return (RowFailure.queue_name == self.name) & has_row_id

    @property
    def is_deferred(self) -> ColumnElement[bool]:
        """True for a row that is waiting for its retry or is set aside."""
        is_blocking = RowFailure.retry_at.is_(None) | (RowFailure.retry_at > func.now())
        return exists().where(self.is_own_failure, is_blocking)

    @property
    def is_ready(self) -> ColumnElement[bool]:
        return self.is_due & ~self.is_deferred


async def record_failure(
    work_factory: UnitOfWorkFactory, queue_name: str, row_id: str, count: int, error: Exception
) -> None:
    """`count` includes this failure."""
    is_set_aside = count > len(RETRY_DELAYS)
    values = {
        "failure_count": count,
        "error_type": type(error).__name__,
        "failed_at": func.now(),
        "retry_at": None if is_set_aside else func.now() + RETRY_DELAYS[count - 1],
    }
    async with work_factory.begin() as work:
        await work.session.execute(
            insert(RowFailure)
            .values(queue_name=queue_name, row_id=row_id, **values)
            .on_conflict_do_update(index_elements=["queue_name", "row_id"], set_=values)
        )
    level = logging.ERROR if is_set_aside else logging.WARNING
    outcome = "is set aside" if is_set_aside else "will be retried"
    logger.log(level, "Row %s of %s %s", row_id, queue_name, outcome, exc_info=error)


async def capture_row_error(processing: Awaitable[None]) -> Exception | None:
    try:
        await asyncio.wait_for(processing, PROCESSING_TIMEOUT_SECONDS)
    except SERVICE_ERRORS:
        raise
    except Exception as error:
        return error
    return None


async def fetch_failure_counts(
    work_factory: UnitOfWorkFactory, queue: RowQueue[RowId], limit: int
) -> dict[RowId, int]:
    """Returns the first `limit` ready rows, each with the number of its earlier failures."""
    stored_count = select(RowFailure.failure_count).where(queue.is_own_failure).scalar_subquery()
    async with work_factory.begin() as work:
        rows = await work.session.execute(
            select(queue.id_column, stored_count)
            .where(queue.is_ready)
            .order_by(queue.order_column)
            .limit(limit)
        )
    return {row_id: failure_count or 0 for row_id, failure_count in rows}


async def process_separately(
    work_factory: UnitOfWorkFactory,
    queue_name: str,
    failure_counts: dict[RowId, int],
    process: Callable[[RowId], Awaitable[None]],
) -> None:
    """Rows that have failed before go last, because they can time out again."""
    for row_id, failure_count in sorted(failure_counts.items(), key=lambda item: item[1]):
        if error := await capture_row_error(process(row_id)):
            await record_failure(work_factory, queue_name, str(row_id), failure_count + 1, error)
        elif failure_count > 0:
            async with work_factory.begin() as work:
                await work.session.execute(
                    delete(RowFailure).filter_by(queue_name=queue_name, row_id=str(row_id))
                )


async def process_due_rows(
    work_factory: UnitOfWorkFactory,
    queue: RowQueue[RowId],
    process: Callable[[RowId], Awaitable[None]],
) -> None:
    """Calls `process` for one row at a time, with no transaction open."""
    has_backlog = True
    while has_backlog:
        failure_counts = await fetch_failure_counts(work_factory, queue, ROW_PAGE_SIZE)
        has_backlog = len(failure_counts) == ROW_PAGE_SIZE
        await process_separately(work_factory, queue.name, failure_counts, process)


async def process_due_batch(
    work_factory: UnitOfWorkFactory,
    queue: RowQueue[RowId],
    process: Callable[[Sequence[RowId]], Awaitable[None]],
    *,
    batch_size: int,
) -> bool:
    """Tries one batch together, and row by row if that fails. Returns whether it was full."""
    failure_counts = await fetch_failure_counts(work_factory, queue, batch_size)
    is_full = len(failure_counts) == batch_size
    batch_ids = [row_id for row_id, count in failure_counts.items() if count == 0]
    if len(batch_ids) > 1 and await capture_row_error(process(batch_ids)) is None:
        failure_counts = {row_id: count for row_id, count in failure_counts.items() if count > 0}
    await process_separately(
        work_factory, queue.name, failure_counts, lambda row_id: process([row_id])
    )
    return is_full


async def process_due_batches(
    work_factory: UnitOfWorkFactory,
    queue: RowQueue[RowId],
    process: Callable[[Sequence[RowId]], Awaitable[None]],
    *,
    batch_size: int,
) -> None:
    """Like `process_due_rows`, for a job that is faster with many rows at a time."""
    has_backlog = True
    while has_backlog:
        has_backlog = await process_due_batch(work_factory, queue, process, batch_size=batch_size)
