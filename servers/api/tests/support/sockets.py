import asyncio
import json
from uuid import UUID

from forkroll.core.events import Envelope, publish_envelopes
from harness.waiting import TIMEOUT_SECONDS


class SocketClient:
    def __init__(self, server, user, connection):
        self.server = server
        self.user = user
        self.connection = connection

    async def receive_event(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return json.loads(await self.connection.recv())

    async def receive_until(self, event_type):
        events = [await self.receive_event()]
        while events[-1]["type"] != event_type:
            events.append(await self.receive_event())
        return events

    async def drain_events(self, event_type=None):
        """Returns the events published so far. A marker that is published last delimits them."""
        marker = Envelope(user_ids=[UUID(self.user.id)], event_json='{"type": "marker"}')
        marker.session_id = self.user.session_id
        await publish_envelopes(self.server.dependencies.redis, [marker])
        events = (await self.receive_until("marker"))[:-1]
        return [event for event in events if event_type in (None, event["type"])]

    async def send_event(self, event_type, **fields):
        """Returns the events up to the heartbeat which shows that the server has handled it."""
        await self.connection.send(json.dumps({"type": event_type, **fields}))
        if event_type != "ping":
            await self.connection.send('{"type": "ping"}')
        return await self.receive_until("heartbeat")

    async def wait_for_close_code(self):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            await self.connection.wait_closed()
        return self.connection.close_code
