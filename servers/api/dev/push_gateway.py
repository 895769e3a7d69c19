from uuid import UUID

from forkroll.notifications.gateway import PushGateway, PushPayload


class LoggingPushGateway:
    """Prints each call, then passes it on so that the app still receives the notification."""

    def __init__(self, gateway: PushGateway) -> None:
        self._gateway = gateway

    async def register(self, token: str) -> None:
        print(f"Push: registered device {token[:8]}")
        await self._gateway.register(token)

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        print(f"Push to user {user_id}: {payload.notification.model_dump_json()}")
        await self._gateway.send(user_id, payload)
