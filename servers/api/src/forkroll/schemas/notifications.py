from enum import StrEnum, auto
from uuid import UUID

from forkroll.core.schemas import Schema


class NotificationChannel(StrEnum):
    """Each channel has one toggle in the user's settings."""

    ACTIVITY = auto()
    REQUESTS = auto()
    MESSAGES = auto()
    PLANS = auto()


class NotificationTarget(StrEnum):
    """The screen that a tap opens."""

    GROUPS = auto()
    RESTAURANTS = auto()
    CHAT = auto()
    MEMBERS = auto()
    PLAN = auto()


class NotificationResponse(Schema):
    """It replaces a displayed notification with the same `groupId`, `channel` and `planId`."""

    id: UUID
    group_id: UUID
    channel: NotificationChannel
    plan_id: UUID | None
    """Set on the plans channel only."""
    target: NotificationTarget
    title: str
    body: str
    is_withdrawn: bool
    """If true, the displayed notification is only removed, and `body` is empty."""
