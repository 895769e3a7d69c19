"""The interface through which notifications reach devices."""

from dataclasses import dataclass
from typing import Annotated, Protocol, cast
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection

from forkroll.core.events import Envelope, publish_envelopes
from forkroll.core.redis import RedisNamespace
from forkroll.schemas.events import NotificationNewEvent
from forkroll.schemas.notifications import NotificationResponse


@dataclass(frozen=True)
class PushPayload:
    device_token: str
    session_id: UUID
    notification: NotificationResponse


class PushGateway(Protocol):
    async def register(self, token: str) -> None: ...

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        """If this raises, the notification is sent again later."""
        ...


class SocketPushGateway:
    """Sends over the device's socket. A device without one fetches the notification later."""

    def __init__(self, redis: RedisNamespace) -> None:
        self._redis = redis

    async def register(self, token: str) -> None:
        """A socket is addressed by its session, so the token needs no registration elsewhere."""

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        event = NotificationNewEvent(notification=payload.notification)
        envelope = Envelope(
            user_ids=[user_id], session_id=payload.session_id, event_json=event.model_dump_json()
        )
        await publish_envelopes(self._redis, [envelope])


async def get_push_gateway(connection: HTTPConnection) -> PushGateway:
    return cast(PushGateway, connection.app.state.dependencies.push_gateway)


AppPushGateway = Annotated[PushGateway, Depends(get_push_gateway)]
