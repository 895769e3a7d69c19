"""Starting a poll, voting and vetoing."""

from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.posting import find_original_message, post_message
from forkroll.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from forkroll.membership.access import GroupAccess, GroupContext
from forkroll.membership.group_rows import find_group_row
from forkroll.plans.picks import link_poll
from forkroll.polls.closing import post_poll_result
from forkroll.polls.countdown import update_countdown
from forkroll.polls.models import Poll, PollVeto, PollVote
from forkroll.polls.queries import describe_polls
from forkroll.polls.schemas import CreatePollRequest, PollResponse
from forkroll.polls.tally import count_ballots
from forkroll.restaurants.models import IS_SAVED, Restaurant
from forkroll.schemas.messages import (
    MessageResponse,
    PollContent,
    PollMessage,
)


async def reject_edited_retry(
    access: GroupAccess, request: CreatePollRequest, original: MessageResponse
) -> None:
    """Returning `original` for a different `request` would imply that the edits were applied."""
    if isinstance(original, PollMessage):
        poll = await access.session.get_one(Poll, original.poll_id)
        duration = (poll.original_closes_at or poll.closes_at) - original.created_at
        if (
            poll.restaurant_ids == request.restaurant_ids
            and poll.title == (request.title or None)
            and round(duration / timedelta(minutes=1)) == request.duration_minutes
        ):
            return
    raise ConflictError(
        ErrorCode.POLL_ALREADY_STARTED,
        f"clientMessageId {request.client_message_id} was already used with other values",
    )


async def create_poll(access: GroupAccess, request: CreatePollRequest) -> MessageResponse:
    if original := await find_original_message(access, request.client_message_id):
        await reject_edited_retry(access, request, original)
        return original
    saved_ids = await access.session.scalars(
        select(Restaurant.id).where(
            Restaurant.id.in_(request.restaurant_ids),
            Restaurant.group_id == access.group_id,
            IS_SAVED,
        )
    )
    if missing_ids := set(request.restaurant_ids) - set(saved_ids):
        raise NotFoundError(
            ErrorCode.RESTAURANT_NOT_FOUND, f"Restaurant {missing_ids.pop()} was not found"
        )
    poll = Poll(
        group_id=access.group_id,
        creator_id=access.user.id,
        title=request.title or None,
        restaurant_ids=request.restaurant_ids,
        closes_at=datetime.now(UTC) + timedelta(minutes=request.duration_minutes),
    )
    access.session.add(poll)
    await access.session.flush()
    if request.plan_id:
        await link_poll(access, request.plan_id, poll.id)
    await record_change(access, EntityType.POLL, poll.id)
    content = PollContent(
        poll_id=poll.id,
        text=poll.title,
    )
    return await post_message(access, access.user.id, content, request.client_message_id)


async def require_poll(access: GroupAccess, poll_id: UUID) -> Poll:
    poll = await find_group_row(access, Poll, poll_id)
    if poll is None:
        raise NotFoundError(ErrorCode.POLL_NOT_FOUND, f"Poll {poll_id} was not found")
    return poll


async def require_open_poll(access: GroupAccess, poll_id: UUID, option_ids: Iterable[UUID]) -> Poll:
    poll = await require_poll(access, poll_id)
    if not poll.is_open:
        raise ConflictError(ErrorCode.POLL_CLOSED, f"Poll {poll_id} is closed")
    if unknown_ids := set(option_ids) - set(poll.restaurant_ids):
        raise NotFoundError(
            ErrorCode.POLL_OPTION_NOT_FOUND, f"Restaurant {unknown_ids.pop()} is not an option"
        )
    return poll


async def describe_poll(access: GroupAccess, poll: Poll) -> PollResponse:
    if not (responses := await describe_polls(access, [poll])):
        raise NotFoundError(ErrorCode.POLL_NOT_FOUND, f"Poll {poll.id} was deleted")
    return responses[0]


async def get_poll(access: GroupAccess, poll_id: UUID) -> PollResponse:
    return await describe_poll(access, await require_poll(access, poll_id))


async def delete_votes(group: GroupContext, poll_id: UUID, user_id: UUID) -> None:
    await group.session.execute(
        delete(PollVote).where(PollVote.poll_id == poll_id, PollVote.user_id == user_id)
    )


async def set_votes(access: GroupAccess, poll_id: UUID, restaurant_ids: set[UUID]) -> PollResponse:
    poll = await require_open_poll(access, poll_id, restaurant_ids)
    await delete_votes(access, poll_id, access.user.id)
    access.session.add_all(
        PollVote(poll_id=poll_id, user_id=access.user.id, restaurant_id=restaurant_id)
        for restaurant_id in restaurant_ids
    )
    await update_countdown(access, poll)
    await record_change(access, EntityType.POLL, poll_id)
    return await describe_poll(access, poll)


async def withdraw_votes(group: GroupContext, user_id: UUID) -> None:
    """Deletes a former member's votes in open polls. `group.member_ids` must not hold `user_id`."""
    open_polls = await group.session.scalars(
        select(Poll).where(Poll.group_id == group.group_id, Poll.closed_at.is_(None))
    )
    for poll in open_polls:
        await delete_votes(group, poll.id, user_id)
        await update_countdown(group, poll)
        await record_change(group, EntityType.POLL, poll.id)


async def set_veto(access: GroupAccess, poll_id: UUID, restaurant_id: UUID | None) -> PollResponse:
    poll = await require_open_poll(access, poll_id, [restaurant_id] if restaurant_id else [])
    await access.session.execute(
        delete(PollVeto).where(PollVeto.poll_id == poll_id, PollVeto.user_id == access.user.id)
    )
    if restaurant_id is not None:
        access.session.add(
            PollVeto(poll_id=poll_id, user_id=access.user.id, restaurant_id=restaurant_id)
        )
        tally = await count_ballots(access.session, poll)
        if not any(option.can_win for option in tally.options):
            raise ConflictError(ErrorCode.LAST_OPTION_VETO, "The last option cannot be vetoed")
    await record_change(access, EntityType.POLL, poll_id)
    return await describe_poll(access, poll)


async def close_poll(access: GroupAccess, poll_id: UUID) -> PollResponse:
    poll = await require_poll(access, poll_id)
    if not access.can_manage(poll.creator_id):
        raise ForbiddenError(
            ErrorCode.POLL_CREATOR_REQUIRED, f"The caller did not create poll {poll_id}"
        )
    await post_poll_result(access, poll, access.user.id)
    return await describe_poll(access, poll)
