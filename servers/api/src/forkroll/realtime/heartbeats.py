"""Answers pings in batches. One query for each ping would saturate a process of idle sockets."""

import asyncio
import logging
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select

from forkroll.accounts.models import UserSession
from forkroll.chat.queries import select_last_sequence_number
from forkroll.core.error_handlers import OUTAGE_ERRORS
from forkroll.core.unit_of_work import UnitOfWorkFactory
from forkroll.groups.models import Membership
from forkroll.realtime.events import ChatPosition, HeartbeatEvent
from forkroll.realtime.hub import CloseCode, Outbox

logger = logging.getLogger(__name__)

MIN_BATCH_INTERVAL_SECONDS = 0.1

SELECT_CHAT_POSITIONS = (
    select(
        UserSession.id.label("session_id"),
        Membership.group_id,
        select_last_sequence_number(Membership.group_id).label("last_sequence_number"),
    )
    .outerjoin_from(UserSession, Membership, Membership.user_id == UserSession.user_id)
    .where(
        UserSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))),
        UserSession.expires_at > func.now(),
    )
)


class HeartbeatSender:
    def __init__(self, work_factory: UnitOfWorkFactory) -> None:
        self._work_factory = work_factory
        self._waiting_outboxes: set[Outbox] = set()
        self._has_requests = asyncio.Event()

    def request_heartbeat(self, outbox: Outbox) -> None:
        """The outbox gets a heartbeat, or closes if its session has ended."""
        self._waiting_outboxes.add(outbox)
        self._has_requests.set()

    async def send_forever(self) -> None:
        while True:
            await self._has_requests.wait()
            self._has_requests.clear()
            outboxes, self._waiting_outboxes = self._waiting_outboxes, set()
            try:
                await self._send_batch(outboxes)
            except Exception as error:
                level = logging.WARNING if isinstance(error, OUTAGE_ERRORS) else logging.ERROR
                logger.log(level, "Heartbeats failed", exc_info=error)
                for outbox in outboxes:
                    outbox.close(CloseCode.TRY_AGAIN_LATER)
            await asyncio.sleep(MIN_BATCH_INTERVAL_SECONDS)

    async def _send_batch(self, outboxes: set[Outbox]) -> None:
        session_ids = [outbox.session_id for outbox in outboxes]
        async with self._work_factory.begin() as work:
            rows = await work.session.execute(SELECT_CHAT_POSITIONS, {"session_ids": session_ids})
        chats_by_session_id: dict[UUID, list[ChatPosition]] = {}
        for row in rows:
            chats = chats_by_session_id.setdefault(row.session_id, [])
            if row.group_id is not None:
                chats.append(ChatPosition.model_validate(row))

        for outbox in outboxes:
            if outbox.session_id in chats_by_session_id:
                heartbeat = HeartbeatEvent(chats=chats_by_session_id[outbox.session_id])
                outbox.add_frame(heartbeat.model_dump_json())
            else:
                outbox.close(CloseCode.SESSION_EXPIRED)
