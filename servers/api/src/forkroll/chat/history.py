"""Reading a chat: backward in 3-day windows, and forward from a sequence number."""

from datetime import UTC, datetime, timedelta

from forkroll.chat.models import Message
from forkroll.chat.queries import SELECT_MESSAGES, build_message_response
from forkroll.chat.schemas import MessageWindowResponse, NewerMessagesResponse
from forkroll.membership.access import GroupAccess

WINDOW_DURATION = timedelta(days=3)
MAX_PAGE_SIZE = 100


def find_window_end(window_start: datetime, older_created_at: datetime) -> datetime:
    """Steps back from `window_start` to the end of the window that holds `older_created_at`."""
    empty_window_count = (window_start - older_created_at - timedelta.resolution) // WINDOW_DURATION
    return window_start - empty_window_count * WINDOW_DURATION


async def list_message_window(
    access: GroupAccess, before: datetime | None
) -> MessageWindowResponse:
    statement = SELECT_MESSAGES.where(Message.group_id == access.group_id)
    if before is not None:
        statement = statement.where(Message.created_at < before)
    result = await access.session.execute(
        statement.order_by(Message.created_at.desc()).limit(MAX_PAGE_SIZE + 1)
    )
    rows = result.all()

    window_start = (before or datetime.now(UTC)) - WINDOW_DURATION
    page_rows = [row for row in rows[:MAX_PAGE_SIZE] if row.created_at >= window_start]
    older_row = rows[len(page_rows)] if len(rows) > len(page_rows) else None
    if older_row is None:
        next_before = None
    elif older_row.created_at >= window_start:
        next_before = page_rows[-1].created_at
    else:
        next_before = find_window_end(window_start, older_row.created_at)

    return MessageWindowResponse(
        messages=[build_message_response(row) for row in reversed(page_rows)],
        has_more=older_row is not None,
        next_before=next_before,
        previous_sequence_number=older_row.sequence_number if older_row else 0,
    )


async def list_newer_messages(access: GroupAccess, after: int) -> NewerMessagesResponse:
    result = await access.session.execute(
        SELECT_MESSAGES.where(Message.group_id == access.group_id, Message.sequence_number > after)
        .order_by(Message.sequence_number)
        .limit(MAX_PAGE_SIZE + 1)
    )
    rows = result.all()
    return NewerMessagesResponse(
        messages=[build_message_response(row) for row in rows[:MAX_PAGE_SIZE]],
        has_more=len(rows) > MAX_PAGE_SIZE,
    )
