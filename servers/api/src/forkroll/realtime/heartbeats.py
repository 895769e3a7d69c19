"""Answers pings in batches. One query for each ping would saturate a process of idle sockets."""

import logging
from functools import partial
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select

from forkroll.accounts.models import UserSession
from forkroll.chat.read_state import POSITION_COLUMNS
from forkroll.core.batching import Batcher
from forkroll.core.error_handlers import OUTAGE_ERRORS
from forkroll.core.unit_of_work import UnitOfWorkFactory
from forkroll.membership.models import Group, Membership
from forkroll.realtime.hub import CloseCode, Outbox
from forkroll.schemas.events import ChatPosition, HeartbeatEvent

logger = logging.getLogger(__name__)

MIN_BATCH_INTERVAL_SECONDS = 0.1

SELECT_CHAT_POSITIONS = (
    select(UserSession.id.label("session_id"), *POSITION_COLUMNS)
    .outerjoin_from(UserSession, Membership, Membership.user_id == UserSession.user_id)
    .outerjoin(Group, Group.id == Membership.group_id)
    .where(
        UserSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))),
        UserSession.expires_at > func.now(),
    )
)


async def load_chat_positions(
    work_factory: UnitOfWorkFactory, session_ids: list[UUID]
) -> dict[UUID, list[ChatPosition]]:
    """Omits the sessions that are revoked or expired."""
    async with work_factory.begin() as work:
        rows = await work.session.execute(SELECT_CHAT_POSITIONS, {"session_ids": session_ids})
    chats_by_session_id: dict[UUID, list[ChatPosition]] = {}
    for row in rows:
        chats = chats_by_session_id.setdefault(row.session_id, [])
        if row.group_id is not None:
            chats.append(ChatPosition.model_validate(row._asdict()))
    return chats_by_session_id


async def send_heartbeats(work_factory: UnitOfWorkFactory, outboxes: set[Outbox]) -> None:
    """Each outbox gets a heartbeat, or closes if its session has ended or the query fails."""
    session_ids = [outbox.session_id for outbox in outboxes]
    try:
        chats_by_session_id = await load_chat_positions(work_factory, session_ids)
    except Exception as error:
        level = logging.WARNING if isinstance(error, OUTAGE_ERRORS) else logging.ERROR
        logger.log(level, "Heartbeats failed", exc_info=error)
        for outbox in outboxes:
            outbox.close(CloseCode.TRY_AGAIN_LATER)
        return

    for outbox in outboxes:
        if outbox.session_id in chats_by_session_id:
            heartbeat = HeartbeatEvent(chats=chats_by_session_id[outbox.session_id])
            outbox.add_frame(heartbeat.model_dump_json())
        else:
            outbox.close(CloseCode.SESSION_EXPIRED)


def create_heartbeat_batcher(work_factory: UnitOfWorkFactory) -> Batcher[Outbox]:
    return Batcher(partial(send_heartbeats, work_factory), MIN_BATCH_INTERVAL_SECONDS)
