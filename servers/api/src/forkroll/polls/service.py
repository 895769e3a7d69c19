"""Starting a poll, voting and vetoing."""

from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.posting import MessageContent, find_original_message, post_message
from forkroll.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from forkroll.membership.access import GroupAccess
from forkroll.polls.closing import post_poll_result
from forkroll.polls.models import Poll, PollVeto, PollVote
from forkroll.polls.schemas import CreatePollRequest, PollResponse
from forkroll.polls.tally import tally_poll
from forkroll.restaurants.models import IS_SAVED, Restaurant
from forkroll.schemas.messages import MessageKind, MessageResponse


async def create_poll(access: GroupAccess, request: CreatePollRequest) -> MessageResponse:
    if original := await find_original_message(access, request.client_message_id):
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
    content = MessageContent(
        kind=MessageKind.POLL,
        client_message_id=request.client_message_id,
        poll_id=poll.id,
        text=poll.title,
    )
    return await post_message(access, access.user.id, content)


async def require_poll(access: GroupAccess, poll_id: UUID) -> Poll:
    poll = await access.session.get(Poll, poll_id)
    if poll is None or poll.group_id != access.group_id:
        raise NotFoundError(ErrorCode.POLL_NOT_FOUND, f"Poll {poll_id} was not found")
    return poll


async def require_open_poll(access: GroupAccess, poll_id: UUID, option_ids: Iterable[UUID]) -> Poll:
    poll = await require_poll(access, poll_id)
    # The deadline holds even while the worker, which posts the result, is down.
    if poll.closed_at is not None or poll.closes_at <= datetime.now(UTC):
        raise ConflictError(ErrorCode.POLL_CLOSED, f"Poll {poll_id} is closed")
    if unknown_ids := set(option_ids) - set(poll.restaurant_ids):
        raise NotFoundError(
            ErrorCode.POLL_OPTION_NOT_FOUND, f"Restaurant {unknown_ids.pop()} is not an option"
        )
    return poll


async def describe_poll(access: GroupAccess, poll: Poll) -> PollResponse:
    options, voter_count = await tally_poll(access.session, poll, access.user.id)
    return PollResponse(
        id=poll.id,
        title=poll.title,
        closes_at=poll.closes_at,
        is_closed=poll.closed_at is not None,
        winner_id=poll.winner_id,
        options=options,
        voter_count=voter_count,
        can_close=poll.closed_at is None and access.can_manage(poll.creator_id),
    )


async def get_poll(access: GroupAccess, poll_id: UUID) -> PollResponse:
    return await describe_poll(access, await require_poll(access, poll_id))


async def set_votes(access: GroupAccess, poll_id: UUID, restaurant_ids: set[UUID]) -> PollResponse:
    poll = await require_open_poll(access, poll_id, restaurant_ids)
    await access.session.execute(
        delete(PollVote).where(PollVote.poll_id == poll_id, PollVote.user_id == access.user.id)
    )
    access.session.add_all(
        PollVote(poll_id=poll_id, user_id=access.user.id, restaurant_id=restaurant_id)
        for restaurant_id in restaurant_ids
    )
    await record_change(access, EntityType.POLL, poll_id)
    return await describe_poll(access, poll)


async def set_veto(access: GroupAccess, poll_id: UUID, restaurant_id: UUID | None) -> PollResponse:
    poll = await require_open_poll(access, poll_id, [restaurant_id] if restaurant_id else [])
    await access.session.execute(
        delete(PollVeto).where(PollVeto.poll_id == poll_id, PollVeto.user_id == access.user.id)
    )
    if restaurant_id is not None:
        access.session.add(
            PollVeto(poll_id=poll_id, user_id=access.user.id, restaurant_id=restaurant_id)
        )
    response = await describe_poll(access, poll)
    if restaurant_id is not None and not any(option.can_win for option in response.options):
        raise ConflictError(ErrorCode.LAST_OPTION_VETO, "The last option cannot be vetoed")
    await record_change(access, EntityType.POLL, poll_id)
    return response


async def close_poll(access: GroupAccess, poll_id: UUID) -> PollResponse:
    poll = await require_poll(access, poll_id)
    if not access.can_manage(poll.creator_id):
        raise ForbiddenError(
            ErrorCode.POLL_CREATOR_REQUIRED, f"The caller did not create poll {poll_id}"
        )
    await post_poll_result(access, poll, access.user.id)
    return await describe_poll(access, poll)
